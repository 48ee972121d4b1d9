import { formOf } from '@leafwall/core/canopy/plotForm.js';

const filledIn = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));

/** What a form for many plots sets on one. A blank field sets nothing, but a species goes with its crop. */
export function plantingChanges(plot, values) {
  const changes = filledIn(values);
  const hasNewCrop = changes.crop && changes.crop !== plot.crop;
  return hasNewCrop ? { species: null, ...changes } : changes;
}

/** Whether a form's values would change the canopy that a plot has on a hectare. */
export function changesCanopy(plot, values) {
  const edited = { ...plot, ...filledIn(values) };
  return (
    edited.rowSpacingM !== plot.rowSpacingM ||
    formOf(edited) !== formOf(plot) ||
    (formOf(plot) === 'trees' && edited.plantSpacingM !== plot.plantSpacingM)
  );
}
