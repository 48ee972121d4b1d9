import { group } from 'd3-array';
import { useMemo, useState } from 'react';
import { compareText, sortedByName } from '../../utils/ordering';
import { useRecords } from '../data/useRecords';

const NONE = [];
const newestFirst = (records) => [...records].sort((a, b) => compareText(b.createdAt, a.createdAt));

function byPlot(records) {
  const groups = group(records, ({ plotId }) => plotId);
  return (plotId) => groups.get(plotId) ?? NONE;
}

/** The workspace's records that planning a spray draws on. Sprays and doses are newest first. */
export function useDosePlanner() {
  const plots = useRecords('plots');
  const products = useRecords('products');
  const sprayers = useRecords('sprayers');
  const scans = useRecords('scans');
  const operations = useRecords('operations');
  const doses = useRecords('doses');
  const balances = useRecords('copperBalances');
  const lists = [plots, products, sprayers, scans, operations, doses, balances];
  const failure = lists.find((list) => list.failure)?.failure;

  // Records can go back to loading, which must not take a half-filled form away.
  const [loaded, setLoaded] = useState(false);
  if (!loaded && !lists.some(({ loading }) => loading)) setLoaded(true);

  return useMemo(() => {
    const sortedDoses = newestFirst(doses.records);
    return {
      loading: !loaded,
      failure,
      plots: sortedByName(plots.records),
      products: sortedByName(products.records),
      sprayers: sortedByName(sprayers.records),
      sprays: newestFirst(operations.records.filter(({ type }) => type === 'spray')),
      doses: sortedDoses,
      scansOf: byPlot(scans.records),
      operationsOf: byPlot(operations.records),
      dosesOf: byPlot(sortedDoses),
      copperBalancesOf: byPlot(balances.records),
    };
  }, [
    loaded,
    failure,
    plots.records,
    products.records,
    sprayers.records,
    scans.records,
    operations.records,
    doses.records,
    balances.records,
  ]);
}
