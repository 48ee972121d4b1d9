import { todayCards } from '@leafwall/core/advice/todayCards.js';
import { SPRAY_NEEDS } from '@leafwall/core/advice/plotNeeds.js';
import { windowFor } from '@leafwall/core/advice/windowFor.js';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { sortedByName } from '../../utils/ordering';
import { useRecordsOfEveryWorkspace } from '../data/useRecordsOfEveryWorkspace';
import { useSyncState } from '../data/useSyncState';
import { useUserData } from '../data/useUserData';
import { useNow } from '../useNow';

const isWhole = ({ loading, failure }) => !loading && !failure;

/** Only the current workspace is live. The mirror decides how often the others are worth fetching. */
function useOtherWorkspacesFetched(now) {
  const { mirror } = useUserData();
  const { online } = useSyncState();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && online) mirror.fetchOthers();
  }, [mirror, focused, online, now]);
}

/**
 * Today's `cards` for all workspaces, from the phone's copy. `farms` are the workspaces that have
 * plots, `absent` those whose plots have not all arrived, and `offerFor(card)` gives a card's window.
 */
export function useToday() {
  const now = useNow();
  useOtherWorkspacesFetched(now);
  const plots = useRecordsOfEveryWorkspace('plots');
  const summaries = useRecordsOfEveryWorkspace('summaries');
  const operations = useRecordsOfEveryWorkspace('operations');
  const gaugeReadings = useRecordsOfEveryWorkspace('gaugeReadings');
  const traps = useRecordsOfEveryWorkspace('traps');
  const trapCounts = useRecordsOfEveryWorkspace('trapCounts');
  const sprayers = useRecordsOfEveryWorkspace('sprayers');

  const farms = useMemo(() => {
    const collections = Object.entries({ summaries, operations, gaugeReadings, traps, trapCounts });
    const withPlots = plots
      .map(({ workspace, records }, position) => ({
        workspace,
        name: workspace.name,
        plots: records,
        complete: collections.every(([, lists]) => isWhole(lists[position])),
        ...Object.fromEntries(collections.map(([name, lists]) => [name, lists[position].records])),
      }))
      .filter((farm) => farm.plots.length > 0);
    return sortedByName(withPlots);
  }, [plots, summaries, operations, gaugeReadings, traps, trapCounts]);

  const cards = useMemo(() => todayCards(farms, now), [farms, now]);
  const offerFor = useCallback(
    ({ workspace, need, rows }) => {
      if (!SPRAY_NEEDS.includes(need.type)) return null;
      const { records } = sprayers.find((list) => list.workspace.id === workspace.id);
      return windowFor({ need, rows, sprayers: records, now });
    },
    [sprayers, now],
  );

  return {
    cards,
    farms,
    absent: plots.filter((list) => !isWhole(list)).map(({ workspace }) => workspace),
    loading: plots.some(({ loading }) => loading),
    offerFor,
    now,
  };
}
