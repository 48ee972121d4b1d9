import { HIGH_RISK } from '@leafwall/core/advice/risk.js';
import { useTranslation } from 'react-i18next';
import { usePlot } from '../../../hooks/plots/usePlot';
import { useFormat } from '../../../hooks/useFormat';
import AdviceLine from './AdviceLine';

const ONGOING_RISK_ICONS = { pressure: 'trending-up-outline', insect: 'bug-outline' };

function whyNoInfection(models, week) {
  if (models.length === 0) return 'noModel';
  const watched = models.filter(({ kind, outOfSeason }) => kind === 'wetPeriod' && !outOfSeason);
  if (watched.length === 0) return 'dormant';
  const isKnown = ({ days }) =>
    week.every((day) => days.some((risk) => risk.day === day && risk.index !== null));

  return watched.every(isKnown) ? 'clear' : 'partlyKnown';
}

function NoInfectionLine({ models, week }) {
  const { t } = useTranslation();
  const state = whyNoInfection(models, week);
  return (
    <AdviceLine
      icon={state === 'clear' ? 'shield-checkmark-outline' : 'shield-outline'}
      tone={state === 'clear' ? 'good' : 'neutral'}
      title={t(`risk.state.${state}.title`)}
      detail={t(`risk.state.${state}.detail`)}
    />
  );
}

/** The infections behind the advice, then the risks that no single window answers. */
export default function RiskLines({ advice: { underWay, next }, models, week }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = usePlot();

  const infectionLine = (titleKey, { startsAt, models: ids }) => (
    <AdviceLine
      icon="warning-outline"
      tone="danger"
      title={t(titleKey, { when: format.dateTime(startsAt, timeZone, 'withWeekday') })}
      detail={ids.map((id) => t(`infection.model.${id}`)).join(', ')}
    />
  );

  function ongoingRiskLine({ id, kind, days }) {
    const high = days.find(({ day, index }) => week.includes(day) && index >= HIGH_RISK);
    if (kind === 'wetPeriod' || !high) return null;
    const values = { model: t(`infection.model.${id}`), day: format.day(high.day, 'withWeekday') };
    const title =
      high.day === week[0]
        ? t('weather.advice.highToday', values)
        : t('weather.advice.highOn', values);
    return (
      <AdviceLine
        key={id}
        icon={ONGOING_RISK_ICONS[kind]}
        tone="caution"
        title={title}
        detail={t(`risk.whenHigh.${kind}`)}
      />
    );
  }

  return (
    <>
      {underWay && infectionLine('weather.advice.underWay', underWay)}
      {next && infectionLine('weather.advice.nextInfection', next)}
      {!underWay && !next && <NoInfectionLine models={models} week={week} />}
      {models.map(ongoingRiskLine)}
    </>
  );
}
