import { trvSources } from '@leafwall/core/canopy/trvSources.js';
import { dayOf } from '@leafwall/core/time/days.js';
import { useMemo, useState } from 'react';
import { compareText } from '../../utils/ordering';
import { useRecords } from '../data/useRecords';
import { useRecordWriter } from '../data/useRecordWriter';
import { useNow } from '../useNow';

export function useDosePlanner(plot, scanId) {
  const now = useNow();
  const { records: scans, loading, failure } = useRecords('scans', plot.id);
  const { records: doses, loading: loadingDoses } = useRecords('doses', plot.id);
  const { create } = useRecordWriter();
  const sources = useMemo(
    () => trvSources({ scans, plot, scanId, now }),
    [scans, plot, scanId, now],
  );

  // Records can go back to loading, which must not take a half-filled form away.
  const [loaded, setLoaded] = useState(false);
  if (!loaded && !loading && !loadingDoses) setLoaded(true);

  async function planSpray(dose, spray) {
    const doseCalcId = await create('doses', dose);
    await create('operations', { ...spray, doseCalcId });
  }

  return {
    loading: !loaded,
    failure,
    sources,
    today: dayOf(now, plot.timeZone),
    lastDose: [...doses].sort((a, b) => compareText(a.createdAt, b.createdAt)).pop(),
    planSpray,
  };
}
