import { trvSources } from '@leafwall/core/agronomy/trvSources.js';
import { dayOf } from '@leafwall/core/time/days.js';
import { useMemo } from 'react';
import { compareText } from '../utils/ordering';
import { useNow } from './useNow';
import { useRecords } from './useRecords';
import { useRecordWriter } from './useRecordWriter';

export function useDosePlanner(plot, scanId) {
  const now = useNow();
  const { records: scans, loading } = useRecords('scans', plot.id);
  const { records: doses } = useRecords('doses', plot.id);
  const { create } = useRecordWriter();
  const sources = useMemo(
    () => trvSources({ scans, plot, scanId, now }),
    [scans, plot, scanId, now],
  );

  async function planSpray(dose, spray) {
    const doseCalcId = await create('doses', dose);
    await create('operations', { ...spray, doseCalcId });
  }

  return {
    loading,
    sources,
    today: dayOf(now, plot.timeZone),
    lastDose: [...doses].sort((a, b) => compareText(a.createdAt, b.createdAt)).pop(),
    planSpray,
  };
}
