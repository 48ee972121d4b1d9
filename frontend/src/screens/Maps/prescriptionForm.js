import { mapRecipeSchema, spraySchema } from '@leafwall/core/records/schemas/map.js';
import { doseFormSchema } from '../Dose/doseForm';
import { firstValues } from '../Dose/firstValues';
import { planOfForm } from '../Dose/planOfForm';

// A prescription's base dose is the dose calculator's plan for one product on the map's mean canopy.

export const prescriptionFormSchema = doseFormSchema
  .pick(['sprayerType', 'waterLHa', 'productIds', 'choices', 'typedProducts'])
  .shape({ variable: mapRecipeSchema.fields.variable });

/** The calculator's request. It repeats the spray of the `previous` map, even an outdated one. */
export function prescriptionRequest(plot, previous) {
  if (!previous) return { plotId: plot.id, repeated: [] };
  const { sprayerType, waterLHa, product } = spraySchema.cast(previous.spray);
  const spray = { sprayer: { type: sprayerType }, waterLHa, products: [product] };
  return { plotId: plot.id, repeated: [{ ...spray, plotId: plot.id, waterSetByUser: true }] };
}

export const firstPrescriptionValues = (previous, context) => ({
  ...firstValues(context),
  variable: previous?.variable ?? 'trv',
});

export function prescriptionPlan(values, canopy, context) {
  const { plotId } = context.request;
  const canopies = { [plotId]: { ...canopy, source: 'typed' } };
  return planOfForm({ ...values, plotIds: [plotId], canopies }, context);
}

/** What the server builds the map from. `plan` has no problems. */
export const recipeOf = ({ variable, sprayerType, waterLHa }, plan) => ({
  kind: 'prescription',
  variable,
  spray: { sprayerType, waterLHa, product: plan.lines[0].entry },
});
