import { useTranslation } from 'react-i18next';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/content/Icon';
import Panel from '../../components/layout/Panel';
import StatusPill from '../../components/status/StatusPill';
import { palette } from '../../constants/colors';
import { useFormat } from '../../hooks/useFormat';
import RiskBars from './RiskBars';

export default function ModelCard({ model: { id, days, experimental, outOfSeason }, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = t(`infection.model.${id}`);

  if (outOfSeason) {
    return (
      <Panel title={name}>
        <StatusPill tone="neutral" icon="moon-outline" label={t('risk.outOfSeason')} />
      </Panel>
    );
  }

  const spokenDays = days.map(
    ({ day, index }) => `${format.day(day, 'weekday')} ${index ?? t('risk.noData')}`,
  );
  const label = [name, experimental && t('risk.experimental'), ...spokenDays].filter(Boolean);
  return (
    <Touchable label={label.join(', ')} onPress={onPress}>
      <Panel title={name} badge={<Icon name="chevron-forward" color={palette.outline} />}>
        {experimental && (
          <StatusPill tone="caution" icon="flask-outline" label={t('risk.experimental')} />
        )}
        <RiskBars days={days} />
      </Panel>
    </Touchable>
  );
}
