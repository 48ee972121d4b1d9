import { heldRisk } from '@leafwall/core/advice/heldRisk.js';
import { riskSummary } from '@leafwall/core/advice/riskSummary.js';
import { sprayAdvice } from '@leafwall/core/advice/sprayAdvice.js';
import { dayOf } from '@leafwall/core/time/days.js';
import { useMemo } from 'react';
import { useRecords } from '../data/useRecords';

/**
 * The open plot's `advice` and the `facts` behind it, worked out as Today's are but from its full
 * forecast. Cover means nothing until `spraysKnown`.
 */
export function usePlotAdvice(plot, { weather, risks, now }) {
  const { records: operations, loading, failure } = useRecords('operations', plot.id);
  const { records: gaugeReadings } = useRecords('gaugeReadings', plot.id);

  const worked = useMemo(() => {
    const risk = heldRisk(riskSummary(plot, weather, risks.models, now), plot, now);
    const facts = { plot, risk, operations, gaugeReadings, now, today: dayOf(now, plot.timeZone) };
    return { facts, advice: sprayAdvice(facts) };
  }, [plot, weather, risks, operations, gaugeReadings, now]);

  return { ...worked, spraysKnown: !loading && !failure };
}
