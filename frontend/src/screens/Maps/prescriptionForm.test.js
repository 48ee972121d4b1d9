import { productSchema } from '@leafwall/core/records/schemas/product.js';
import {
  firstPrescriptionValues,
  prescriptionFormSchema,
  prescriptionPlan,
  prescriptionRequest,
  recipeOf,
} from './prescriptionForm';

const plot = { id: 'plot', crop: 'vine', areaHa: 1, timeZone: 'Europe/Rome' };
const use = { basis: 'concentration', labelUnit: 'g/hL', labelDose: 0.3, maxPerHa: 4 };
const mapOf = (spray) => ({ variable: 'lai', spray: { sprayerType: 'tower', ...spray } });

/** The recipe that Build again sends if nothing is touched. */
function builtAgain(previous, products = []) {
  const none = () => [];
  const records = { plots: [plot], products, sprayers: [], sprays: [], doses: [] };
  const context = {
    planner: { ...records, scansOf: none, dosesOf: none },
    request: prescriptionRequest(plot, previous),
    units: 'metric',
    now: '2026-06-16T08:00:00.000Z',
    t: String,
  };
  const form = firstPrescriptionValues(previous, context);
  const values = prescriptionFormSchema.validateSync(form, { stripUnknown: true });
  return recipeOf(values, prescriptionPlan(values, { trvM3Ha: 6400, lwaM2Ha: 16000 }, context));
}

test('Build again keeps a typed label, the chosen dose and the water', () => {
  const product = { ...use, name: 'Sulphur', doseChoice: 'own', ownDose: 0.25 };
  const previous = mapOf({ waterLHa: 400, product });
  expect(builtAgain(previous)).toMatchObject(previous);
});

test('Build again takes a saved product as its label is now', () => {
  const saved = productSchema.cast({ id: 's', name: 'Sulphur', uses: [{ ...use, maxPerHa: 3 }] });
  const previous = mapOf({ product: { ...use, productId: 's' } });
  expect(builtAgain(previous, [saved]).spray.product.maxPerHa).toBe(3);
});

test('Build again keeps the label of a map of format 1', () => {
  const previous = mapOf({ productName: 'Copper', productUnit: 'kg', labelDosePerHa: 2 });
  expect(builtAgain(previous).spray.product).toMatchObject({
    name: 'Copper',
    labelUnit: 'kg/ha',
    labelDose: 2,
  });
});
