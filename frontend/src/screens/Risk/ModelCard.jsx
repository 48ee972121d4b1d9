import { riskOnDays } from '@leafwall/core/advice/risk.js';
import { useTranslation } from 'react-i18next';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/content/Icon';
import Panel from '../../components/layout/Panel';
import NoticeBox from '../../components/status/NoticeBox';
import StatusPill from '../../components/status/StatusPill';
import { palette } from '../../constants/colors';
import { useFormat } from '../../hooks/useFormat';
import { COVER_LOOKS, coverText, missedInfectionText } from './coverText';
import RiskBars from './RiskBars';
import Timeline from './Timeline';

function noticesOf({ cover, infections }, risk, wording) {
  const missed = infections.filter(
    (infection) => infection.startsAt <= wording.now && infection.cover !== 'covered',
  );
  return [
    missed.length > 0 && {
      tone: missed.some((infection) => infection.cover === 'uncovered') ? 'danger' : 'caution',
      message: missed.map((infection) => missedInfectionText(infection, risk, wording)).join('\n'),
    },
    { ...COVER_LOOKS[cover.state], message: coverText(cover, wording) },
  ].filter(Boolean);
}

/** A model's week of indexes and, once `disease` gives its cover, its timeline. */
export default function ModelCard({ model, disease, week, timeline, facts, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { plot, risk, now } = facts;
  const name = t(`infection.model.${model.id}`);

  if (model.outOfSeason) {
    return (
      <Panel title={name}>
        <StatusPill tone="neutral" icon="moon-outline" label={t('risk.outOfSeason')} />
      </Panel>
    );
  }

  const days = riskOnDays(model, week);
  const wording = { t, format, timeZone: plot.timeZone, now };
  const notices = disease ? noticesOf(disease, risk, wording) : [];
  const spoken = [
    name,
    model.experimental && t('risk.experimental'),
    ...days.map(({ day, index }) => `${format.day(day, 'weekday')} ${index ?? t('risk.noData')}`),
    ...notices.map(({ message }) => message),
  ];
  return (
    <Touchable label={spoken.filter(Boolean).join(', ')} onPress={onPress}>
      <Panel title={name} badge={<Icon name="chevron-forward" color={palette.outline} />}>
        {model.experimental && (
          <StatusPill tone="caution" icon="flask-outline" label={t('risk.experimental')} />
        )}
        <RiskBars days={days} trusted={risk.trusted} />
        {notices.map((notice) => (
          <NoticeBox key={notice.message} {...notice} />
        ))}
        {disease && <Timeline disease={disease} riskDays={model.days} days={timeline} now={now} />}
      </Panel>
    </Touchable>
  );
}
