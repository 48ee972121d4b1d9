import { recentWeatherFor } from '@leafwall/core/diagnosis/recentWeather.js';
import { dayOf } from '@leafwall/core/time/days.js';
import { usePlot } from '../plots/usePlot';
import { useForecast } from '../weather/useForecast';

/** Returns the function that says whether the plot's weather before a photo favoured a disease. */
export function useRecentWeather(capturedAt) {
  const plot = usePlot();
  const { risks } = useForecast(plot);
  const photoDay = dayOf(capturedAt, plot.timeZone);
  return (disease) => recentWeatherFor(disease, risks?.models ?? [], photoDay);
}
