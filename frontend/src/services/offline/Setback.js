import { Refusal } from '@leafwall/core/records/Refusal.js';

export const UNREACHABLE = 'common.unreachable';
export const UNEXPECTED = 'common.unexpected';

/** A failure that may pass by itself. A queue keeps the work and tries again later. */
export class Setback extends Refusal {
  constructor(reason = UNREACHABLE, values = {}) {
    super(reason, values);
  }
}
