import {
  meetsBloom,
  protectionNeeds,
  quietState,
  SPRAY_NEEDS,
  unknownNeed,
} from '@leafwall/core/advice/plotNeeds.js';
import { windowFor } from '@leafwall/core/advice/windowFor.js';
import { trapsToCheck } from '@leafwall/core/traps/trapsToCheck.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/buttons/ActionButton';
import Words from '../../../components/content/Words';
import Panel from '../../../components/layout/Panel';
import { useRole } from '../../../hooks/account/useRole';
import { useRecords } from '../../../hooks/data/useRecords';
import { usePlot } from '../../../hooks/plots/usePlot';
import { useTraps } from '../../../hooks/traps/useTraps';
import { useForecast } from '../../../hooks/weather/useForecast';
import { usePlotAdvice } from '../../../hooks/weather/usePlotAdvice';
import HarvestAheadNotice from '../../Operations/HarvestAheadNotice';
import NeedHeading from '../../Today/NeedHeading';
import { sprayPlan } from '../../Today/sprayPlan';
import WindowBox from '../../Today/WindowBox';
import ForecastAge from '../ForecastAge';
import ForecastOrigin from '../ForecastOrigin';
import NoForecast from '../NoForecast';
import AdviceLine from './AdviceLine';
import CoverLines from './CoverLines';

function NothingDue({ state }) {
  const { t } = useTranslation();
  return (
    <AdviceLine
      icon="shield-checkmark-outline"
      tone={state === 'clear' ? 'good' : 'info'}
      title={t(`risk.state.${state}.title`)}
      detail={t(`risk.state.${state}.detail`)}
    />
  );
}

/** The window for `need` or, without one, the next good window, and the way to plan a spray in it. */
function WindowAndPlan({ need, facts: { plot, risk, operations, now, today } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit } = useRole();
  const { records: sprayers } = useRecords('sprayers');
  const rows = [{ plot, risk, operations, inBloom: meetsBloom(plot, need, today) }];
  const offer = windowFor({ need, rows, sprayers, now });
  const plan = sprayPlan(need, offer.window, plot.timeZone);
  return (
    <>
      <WindowBox offer={offer} timeZone={plot.timeZone} now={now} />
      {plan.plannedFor && <HarvestAheadNotice day={plan.plannedFor} />}
      {canEdit && need?.unplanned.length !== 0 && (
        <ActionButton
          kind={need ? 'solid' : 'tinted'}
          icon="flask-outline"
          label={need ? t('today.plan', { count: 1 }) : t('today.planAnyway')}
          onPress={() => navigation.navigate('Dose', { plotId: plot.id, ...plan })}
        />
      )}
    </>
  );
}

function Advice({ forecast }) {
  const { t } = useTranslation();
  const plot = usePlot();
  const { advice, facts, spraysKnown } = usePlotAdvice(plot, forecast);
  const { traps, counts, loading, failure } = useTraps(plot);
  const isAllOnPhone = spraysKnown && !loading && !failure;
  const needs = isAllOnPhone
    ? protectionNeeds(advice, { ...facts, trapChecks: trapsToCheck(traps, counts, facts.today) })
    : [unknownNeed('notOnPhone')];
  // The forecast's age already heads the panel.
  const [first, ...others] = needs.filter(({ why }) => why !== 'old');
  const headingOf = (need) => (
    <NeedHeading key={need.type} need={need} timeZone={plot.timeZone} now={facts.now} />
  );

  return (
    <>
      <ForecastAge forecast={forecast} />
      {first && headingOf(first)}
      {needs.length === 0 && <NothingDue state={quietState(advice, facts)} />}
      <WindowAndPlan need={SPRAY_NEEDS.includes(first?.type) ? first : null} facts={facts} />
      {others.map(headingOf)}
      {spraysKnown && <CoverLines diseases={advice.diseases} timeZone={plot.timeZone} />}
      <Words variant="caption">{t('weather.labelPrevails')}</Words>
      <ForecastOrigin weather={forecast.weather} />
    </>
  );
}

export default function AdvicePanel() {
  const forecast = useForecast(usePlot());
  return (
    <Panel>
      {forecast.weather && forecast.risks ? (
        <Advice forecast={forecast} />
      ) : (
        <NoForecast forecast={forecast} />
      )}
    </Panel>
  );
}
