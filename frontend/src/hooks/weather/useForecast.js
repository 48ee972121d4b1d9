import { isRiskOf, riskBasis } from '@leafwall/core/advice/risk.js';
import { forecastPlace, isFresh } from '@leafwall/core/weather/forecast.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useCallable } from '../data/useCallable';
import { useLiveRecord } from '../data/useLiveRecord';
import { useSyncState } from '../data/useSyncState';
import { useLoaded } from '../useLoaded';
import { useNow } from '../useNow';

const RETRY_EVERY_MS = 2 * 60 * 1000;

function useRefresh(plotId, due) {
  const call = useCallable();
  const refresh = useMemo(
    () => (due ? () => call('refreshForecast', { plotId }) : null),
    [due, call, plotId],
  );
  const { failure, retry } = useLoaded(refresh);

  const tryAgain = useEffectEvent(retry);
  useEffect(() => {
    if (!due) return undefined;
    const timer = setInterval(() => tryAgain(), RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [due]);

  return { failure, retry };
}

/**
 * A plot's `weather` and `risks`, refreshed while the screen is in front. Each is null until there
 * is one for the plot as it now is: an edit never leaves the old crop's or place's on show.
 */
export function useForecast(plot) {
  const now = useNow();
  const { online } = useSyncState();
  const focused = useIsFocused();
  const heldWeather = useLiveRecord('weather', plot.id);
  const heldRisks = useLiveRecord('risks', plot.id);

  const weather = heldWeather.record?.place === forecastPlace(plot) ? heldWeather.record : null;
  const risks = heldRisks.record?.basis === riskBasis(plot) ? heldRisks.record : null;
  const loading = heldWeather.loading || heldRisks.loading;
  const fresh = weather !== null && isFresh(weather, now, plot.timeZone);

  // The server can only work on a plot, or an edit, that has reached it.
  const canRefresh = online && focused && !loading && !plot.unsent;
  const refresh = useRefresh(plot.id, canRefresh && !(fresh && isRiskOf(plot, risks)));
  return { weather, risks, now, online, loading, fresh, ...refresh };
}
