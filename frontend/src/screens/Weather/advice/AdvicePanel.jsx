import { sprayAdvice } from '@leafwall/core/advice/sprayAdvice.js';
import { sinceLastSpray } from '@leafwall/core/spraying/sinceLastSpray.js';
import { instantOf } from '@leafwall/core/time/days.js';
import { shownDays } from '@leafwall/core/weather/forecast.js';
import { rateHours } from '@leafwall/core/weather/sprayWindow.js';
import { rainText } from '@leafwall/core/wording/driverText.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Panel from '../../../components/layout/Panel';
import { usePlot } from '../../../hooks/plots/usePlot';
import { useOperations } from '../../../hooks/spraying/useOperations';
import { useFormat } from '../../../hooks/useFormat';
import { useForecast } from '../../../hooks/weather/useForecast';
import ForecastAge from '../ForecastAge';
import ForecastOrigin from '../ForecastOrigin';
import NoForecast from '../NoForecast';
import SprayCautions from '../SprayCautions';
import AdviceLine from './AdviceLine';
import RiskLines from './RiskLines';
import WindowAdvice from './WindowAdvice';

function LastSprayLine({ since }) {
  const { t } = useTranslation();
  const format = useFormat();
  const line = (title, detail) => (
    <AdviceLine icon="rainy-outline" tone="info" title={title} detail={detail} />
  );
  if (!since) return line(t('weather.advice.noSpray'), t('weather.advice.noSprayHint'));

  const { days, atLeast } = since;
  const rain = rainText(since.rainMm, format);
  return line(
    days === 0 ? t('weather.advice.sprayedToday') : t('weather.advice.sprayedAgo', { count: days }),
    atLeast ? t('weather.advice.rainAtLeast', { rain }) : t('weather.advice.rainSince', { rain }),
  );
}

function Advice({ forecast }) {
  const plot = usePlot();
  const { operations, planned, loading, failure } = useOperations(plot);
  const { weather, risks, now } = forecast;
  const ratedHours = useMemo(() => rateHours(weather.hours), [weather.hours]);
  const week = shownDays(now, plot.timeZone);
  const advice = sprayAdvice({
    ratedHours,
    models: risks.models,
    fetchedAt: weather.fetchedAt,
    now,
    weekEndsAt: instantOf(week.at(-1), '24:00', plot.timeZone),
  });

  return (
    <>
      <ForecastAge forecast={forecast} />
      <WindowAdvice advice={advice} planned={planned} />
      <RiskLines advice={advice} models={risks.models} week={week} />
      {!loading && !failure && (
        <LastSprayLine since={sinceLastSpray(operations, weather.hours, now, plot.timeZone)} />
      )}
      <SprayCautions />
      <ForecastOrigin weather={weather} />
    </>
  );
}

export default function AdvicePanel() {
  const { t } = useTranslation();
  const forecast = useForecast(usePlot());
  return (
    <Panel icon="partly-sunny-outline" title={t('weather.advice.title')}>
      {forecast.weather && forecast.risks ? (
        <Advice forecast={forecast} />
      ) : (
        <NoForecast forecast={forecast} />
      )}
    </Panel>
  );
}
