import { wasAssessedToday } from '@leafwall/core/advice/heldRisk.js';
import { seasonBasis } from '@leafwall/core/advice/modelChoice.js';
import { riskBasis } from '@leafwall/core/advice/risk.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { delay } from '../../utils/delay';
import { useRecordsOfEveryWorkspace } from '../data/useRecordsOfEveryWorkspace';
import { useSyncState } from '../data/useSyncState';
import { useUserData } from '../data/useUserData';
import { useNow } from '../useNow';
import { useServices } from '../useServices';

/** Beyond this many, plots wait for the server's schedule or for someone to open them. */
const MOST_PLOTS_AN_HOUR = 100;
/** After the first few plots the work slows down, so that it never holds up the open screen. */
const PLOTS_WITHOUT_PAUSE = 10;
const PAUSE_MS = 2000;

/**
 * Asks for the forecast of each plot, in any workspace, that was not assessed today, one at a time:
 * new and edited plots, and those that the server's schedule skips because alerts are off.
 */
export function useDailyRiskRefresh() {
  const now = useNow();
  const { callables } = useServices();
  const { mirror } = useUserData();
  const { online } = useSyncState();
  const plots = useRecordsOfEveryWorkspace('plots');
  const summaries = useRecordsOfEveryWorkspace('summaries');
  const [attempts, setAttempts] = useState([]);

  const hour = now.slice(0, 'YYYY-MM-DDTHH'.length);
  const made = attempts.filter((attempt) => attempt.startsWith(hour));
  const attemptFor = (plot) => `${hour} ${plot.id} ${riskBasis(plot)} ${seasonBasis(plot)}`;

  function waitingIn({ records, loading }, position) {
    if (loading || summaries[position].loading) return [];
    const riskOf = new Map(summaries[position].records.map(({ plotId, risk }) => [plotId, risk]));
    return records.filter(
      (plot) =>
        !plot.unsent &&
        !wasAssessedToday(riskOf.get(plot.id), plot, now) &&
        !made.includes(attemptFor(plot)),
    );
  }
  const [plot, following] =
    online && made.length < MOST_PLOTS_AN_HOUR ? plots.flatMap(waitingIn) : [];
  const { id: plotId, workspaceId } = plot ?? {};
  const attempt = plot && attemptFor(plot);
  const pauseMs = made.length < PLOTS_WITHOUT_PAUSE ? 0 : PAUSE_MS;

  const moveOn = useEffectEvent((ended) => {
    setAttempts((earlier) => [...earlier.slice(-MOST_PLOTS_AN_HOUR), ended]);
    // Only the current workspace's summaries arrive by themselves.
    if (following?.workspaceId !== workspaceId) mirror.fetchOthers({ olderThanMs: 0 });
  });

  useEffect(() => {
    if (!attempt) return undefined;
    // A plot that fails keeps no badge, and says why when it is opened.
    const end = () => moveOn(attempt);
    return delay(pauseMs, () =>
      callables.call('refreshForecast', { workspaceId, plotId }).then(end, end),
    );
  }, [attempt, workspaceId, plotId, pauseMs, callables]);

  return { refreshing: Boolean(attempt) };
}
