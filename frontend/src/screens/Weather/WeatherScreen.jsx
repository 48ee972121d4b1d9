import { isTrusted } from '@leafwall/core/advice/heldRisk.js';
import { hasPassed, splitIntoDays } from '@leafwall/core/time/hours.js';
import { shownDays } from '@leafwall/core/weather/forecast.js';
import { rateHours } from '@leafwall/core/weather/sprayWindow.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import ScrollPage from '../../components/layout/ScrollPage';
import { usePlot } from '../../hooks/plots/usePlot';
import { useFormat } from '../../hooks/useFormat';
import { useForecast } from '../../hooks/weather/useForecast';
import DayHours from './DayHours';
import DayRow from './DayRow';
import ForecastAge from './ForecastAge';
import ForecastOrigin from './ForecastOrigin';
import NoForecast from './NoForecast';
import NowBanner from './NowBanner';
import { distrusted } from './ratings';
import SprayCautions from './SprayCautions';
import StripLegend from './StripLegend';

const WIND_HEIGHT_M = 10;

function Week({ weather, now, timeZone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosenDay, setChosenDay] = useState(null);
  const trusted = isTrusted(weather, now);
  const hoursOn = useMemo(() => {
    const rated = rateHours(weather.hours);
    const days = splitIntoDays(trusted ? rated : rated.map(distrusted), timeZone);
    return new Map(days.map(({ day, hours }) => [day, hours]));
  }, [weather.hours, trusted, timeZone]);

  const week = shownDays(now, timeZone);
  const presentHour = hoursOn.get(week[0])?.find((hour) => !hasPassed(hour, now));
  const dayProps = (day) => ({
    name: day === week[0] ? t('weather.today') : format.day(day, 'withWeekday'),
    hours: hoursOn.get(day),
    now,
  });

  return (
    <>
      {presentHour && <NowBanner hour={presentHour} />}
      <ForecastOrigin weather={weather} />
      <Panel icon="time-outline" title={t('weather.windows')}>
        <StripLegend trusted={trusted} />
        <SprayCautions today={week[0]} />
        {week.map((day) => (
          <DayRow key={day} {...dayProps(day)} onPress={() => setChosenDay(day)} />
        ))}
      </Panel>
      <Words variant="caption">
        {t('weather.footnote', {
          updated: format.dateTime(weather.fetchedAt, timeZone, 'short'),
          height: format.measure('distance', WIND_HEIGHT_M),
        })}
      </Words>
      {hoursOn.has(chosenDay) && (
        <DayHours {...dayProps(chosenDay)} timeZone={timeZone} onClose={() => setChosenDay(null)} />
      )}
    </>
  );
}

export default function WeatherScreen() {
  const plot = usePlot();
  const forecast = useForecast(plot);
  const { weather, now } = forecast;
  return (
    <ScrollPage>
      {weather ? (
        <>
          <ForecastAge forecast={forecast} />
          <Week weather={weather} now={now} timeZone={plot.timeZone} />
        </>
      ) : (
        <NoForecast forecast={forecast} />
      )}
    </ScrollPage>
  );
}
