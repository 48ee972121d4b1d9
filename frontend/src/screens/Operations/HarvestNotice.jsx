import { hasBlank } from '@leafwall/core/spraying/intervals.js';
import ClashNotice from './ClashNotice';
import HarvestAheadNotice from './HarvestAheadNotice';

/** How an operation stands with the harvest: a known clash, or one that a blank interval may hide. */
export default function HarvestNotice({ operation, clash }) {
  const { type, status, plannedFor } = operation;
  if (clash) return <ClashNotice clash={clash} />;
  const unchecked =
    type === 'spray' && status === 'planned' && hasBlank(operation, 'preHarvestDays');
  return unchecked && <HarvestAheadNotice day={plannedFor} />;
}
