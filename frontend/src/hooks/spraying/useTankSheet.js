import { operationDay } from '@leafwall/core/spraying/intervals.js';
import { canBeMixed } from '@leafwall/core/spraying/tankMix.js';
import { useMemo } from 'react';
import { sortedByName } from '../../utils/ordering';
import { useRecords } from '../data/useRecords';

/** Plots of one plan that are already done, cancelled or moved to another day take no part. */
const isSprayedWith = (asked) => (other) =>
  other === asked ||
  (Boolean(asked.batchId) &&
    other.batchId === asked.batchId &&
    other.status === asked.status &&
    operationDay(other) === operationDay(asked));

/**
 * The `sprays` of an operation's tank sheet, each with its `plot` and `savedSprayer`, and those that
 * are `leftOut` because they lack a dose, the water or the tank. Opened from inside a plot, it is
 * for that plot.
 */
export function useTankSheet({ operationId, plotId: onlyPlotId }) {
  const { records: operations, loading } = useRecords('operations');
  const { records: plots } = useRecords('plots');
  const { records: sprayers } = useRecords('sprayers');

  return useMemo(() => {
    const asked = operations.find(({ id, status }) => id === operationId && status !== 'cancelled');
    const together = asked ? operations.filter(isSprayedWith(asked)) : [];
    const savedSprayerOf = ({ sprayer }) => sprayers.find(({ id }) => id === sprayer?.id);
    const all = sortedByName(plots.filter(({ id }) => id === (onlyPlotId ?? id))).flatMap((plot) =>
      together
        .filter(({ plotId }) => plotId === plot.id)
        .map((spray) => ({ ...spray, plot, savedSprayer: savedSprayerOf(spray) })),
    );
    return {
      loading,
      sprays: all.filter(canBeMixed),
      leftOut: all.filter((one) => !canBeMixed(one)),
    };
  }, [operations, plots, sprayers, operationId, onlyPlotId, loading]);
}
