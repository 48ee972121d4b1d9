export const UNREACHABLE = 'common.unreachable';
export const UNEXPECTED = 'common.unexpected';

/**
 * A failure that may pass by itself, so a queue keeps the work and tries again later.
 * Like a Refusal, which is final, it has a `reason` and `values` for the phone to word.
 */
export class TemporaryFailure extends Error {
  constructor(reason = UNREACHABLE, values = {}, options) {
    super(reason, options);
    this.name = 'TemporaryFailure';
    this.reason = reason;
    this.values = values;
  }
}
