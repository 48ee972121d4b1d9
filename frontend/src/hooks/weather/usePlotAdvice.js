import { heldRisk } from '@leafwall/core/advice/heldRisk.js';
import { riskSummary } from '@leafwall/core/advice/riskSummary.js';
import { sprayAdvice } from '@leafwall/core/advice/sprayAdvice.js';
import { dayOf } from '@leafwall/core/time/days.js';
import { useMemo } from 'react';
import { useRecords } from '../data/useRecords';

/**
 * The open plot's `advice` and the `facts` behind it, worked out as Today's are but from its full
 * forecast. Cover means nothing until `spraysKnown`: they and the gauge's rain are on the phone.
 */
export function usePlotAdvice(plot, { weather, risks, now }) {
  const { records: operations, ...ofOperations } = useRecords('operations', plot.id);
  const { records: gaugeReadings, ...ofReadings } = useRecords('gaugeReadings', plot.id);

  const worked = useMemo(() => {
    const summary = riskSummary(plot, weather, risks.models, now);
    const risk = heldRisk({ ...summary, seasonBasis: risks.seasonBasis }, plot, now);
    const facts = { plot, risk, operations, gaugeReadings, now, today: dayOf(now, plot.timeZone) };
    return { facts, advice: sprayAdvice(facts) };
  }, [plot, weather, risks, operations, gaugeReadings, now]);

  const isMissing = ({ loading, failure }) => loading || failure;
  return { ...worked, spraysKnown: ![ofOperations, ofReadings].some(isMissing) };
}
