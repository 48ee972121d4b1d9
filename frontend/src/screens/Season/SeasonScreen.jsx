import { isTrusted } from '@leafwall/core/advice/heldRisk.js';
import { inThisSeason, isModelOn, modelsOf } from '@leafwall/core/advice/modelChoice.js';
import { isRiskOf } from '@leafwall/core/advice/risk.js';
import { dayOf } from '@leafwall/core/time/days.js';
import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import ScrollPage from '../../components/layout/ScrollPage';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { usePlot } from '../../hooks/plots/usePlot';
import { useForecast } from '../../hooks/weather/useForecast';
import ForecastAge from '../Weather/ForecastAge';
import ForecastOrigin from '../Weather/ForecastOrigin';
import AscosporeCard from './AscosporeCard';
import BloomCard from './BloomCard';
import InsectCard from './InsectCard';
import ModelSwitches from './ModelSwitches';

function NotComputed({ forecast: { online, failure, retry } }) {
  const { t } = useTranslation();
  if (!online) return <NoticeBox tone="caution" message={t('season.offline')} />;
  return <FailureNotice failure={failure} action={{ label: t('common.retry'), onPress: retry }} />;
}

export default function SeasonScreen() {
  const storedPlot = usePlot();
  const forecast = useForecast(storedPlot);
  const today = dayOf(forecast.now, storedPlot.timeZone);
  const plot = inThisSeason(storedPlot, today);
  // Figures from before a date was changed would stand beside the new date as if they were its own.
  const risks = isRiskOf(storedPlot, forecast.risks) ? forecast.risks : null;
  const trusted = risks !== null && isTrusted(risks, forecast.now);
  const models = modelsOf(plot).filter(({ id }) => isModelOn(plot, id));
  const has = (modelId) => models.some(({ id }) => id === modelId);
  const season = { plot, today, risks };

  return (
    <ScrollPage>
      <Words variant="title">{plot.name}</Words>
      {risks && forecast.weather ? (
        <ForecastAge forecast={forecast} />
      ) : (
        <NotComputed forecast={forecast} />
      )}
      <ModelSwitches />
      {models
        .filter(({ needs }) => needs === 'firstCatch')
        .map(({ id }) => (
          <InsectCard key={id} pest={id} trusted={trusted} {...season} />
        ))}
      <BloomCard withFireBlight={has('fireBlight')} {...season} />
      {has('appleScab') && <AscosporeCard {...season} />}
      {forecast.weather && <ForecastOrigin weather={forecast.weather} />}
    </ScrollPage>
  );
}
