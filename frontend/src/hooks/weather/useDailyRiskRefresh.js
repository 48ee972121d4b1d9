import { riskBasis } from '@leafwall/core/advice/risk.js';
import { wasAssessedToday } from '@leafwall/core/advice/todaysRisk.js';
import { useEffect, useState } from 'react';
import { delay } from '../../utils/delay';
import { useCallable } from '../data/useCallable';
import { useRecords } from '../data/useRecords';
import { useSyncState } from '../data/useSyncState';
import { useNow } from '../useNow';

/** Beyond this many, plots wait for the server's schedule or for someone to open them. */
const MOST_PLOTS_AN_HOUR = 100;
/** After the first few plots the work slows down, so that it never holds up the open screen. */
const PLOTS_WITHOUT_PAUSE = 10;
const PAUSE_MS = 2000;

/**
 * Asks for the forecast of each plot without a badge from today, one plot at a time:
 * new and edited plots, and those that the server's schedule skips because alerts are off.
 */
export function useDailyRiskRefresh() {
  const now = useNow();
  const call = useCallable();
  const { online } = useSyncState();
  const plots = useRecords('plots');
  const summaries = useRecords('summaries');
  const [attempts, setAttempts] = useState([]);

  const hour = now.slice(0, 'YYYY-MM-DDTHH'.length);
  const made = attempts.filter((attempt) => attempt.startsWith(hour));
  const attemptFor = (plot) => `${hour} ${plot.id} ${riskBasis(plot)}`;

  function nextPlot() {
    if (!online || plots.loading || summaries.loading) return undefined;
    if (made.length >= MOST_PLOTS_AN_HOUR) return undefined;
    const summaryOf = new Map(summaries.records.map((summary) => [summary.plotId, summary]));
    return plots.records.find(
      (plot) =>
        !plot.unsent &&
        !wasAssessedToday(summaryOf.get(plot.id), plot, now) &&
        !made.includes(attemptFor(plot)),
    );
  }
  const plot = nextPlot();
  const plotId = plot?.id;
  const attempt = plot && attemptFor(plot);
  const pauseMs = made.length < PLOTS_WITHOUT_PAUSE ? 0 : PAUSE_MS;

  useEffect(() => {
    if (!attempt) return;
    // A plot that fails keeps no badge, and says why when it is opened.
    const moveOn = () => setAttempts((earlier) => [...earlier.slice(-MOST_PLOTS_AN_HOUR), attempt]);
    return delay(pauseMs, () => call('refreshForecast', { plotId }).then(moveOn, moveOn));
  }, [attempt, plotId, pauseMs, call]);

  return { refreshing: Boolean(attempt) };
}
