import { colourText } from '@leafwall/core/wording/sprayerSettingText.js';
import { useTranslation } from 'react-i18next';
import CardActions from '../../components/buttons/CardActions';
import FactRow from '../../components/content/FactRow';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import { useFormat } from '../../hooks/useFormat';

export default function SprayerCard({ sprayer, onEdit, onJugTest }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, type, tankL, registration, speedKmH, nozzleSeries, nozzleColours } = sprayer;
  const facts = [t(`terms.sprayer.${type}`), format.measure('water', tankL), registration];
  const fact = (field, value) => <FactRow name={t(`sprayers.field.${field}`)} value={value} />;
  const colours = nozzleColours.map((colour) => colourText(nozzleSeries, colour, t));
  const edit = {
    label: t('common.edit'),
    'aria-label': `${t('common.edit')}: ${name}`,
    onPress: onEdit,
  };

  return (
    <Panel icon="speedometer-outline" title={name} link={onEdit && edit}>
      <Words variant="caption">{facts.filter(Boolean).join(' · ')}</Words>
      {fact('rowsPerPass', format.plain(sprayer.rowsPerPass))}
      {fact('speedKmH', speedKmH ? format.measure('speed', speedKmH) : t('sprayers.byCrop'))}
      {fact('nozzleCount', sprayer.nozzleCount)}
      {nozzleSeries && fact('nozzleSeries', t(`sprayers.series.${nozzleSeries}`))}
      {colours.length > 0 && fact('nozzleColours', colours.join(', '))}
      {nozzleSeries && (
        <CardActions
          subject={name}
          actions={[{ label: t('sprayers.jug.title'), onPress: onJugTest }]}
        />
      )}
    </Panel>
  );
}
