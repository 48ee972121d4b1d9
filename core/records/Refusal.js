/**
 * A failure that the user can understand and act on. `reason` is a code such as `scans.noMarker`,
 * which the phone words in the user's language with `values` filled in.
 */
export class Refusal extends Error {
  constructor(reason, values = {}, options) {
    super(reason, options);
    this.name = 'Refusal';
    this.reason = reason;
    this.values = values;
  }
}
