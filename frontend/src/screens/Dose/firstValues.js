import { canopyAge } from '@leafwall/core/canopy/plotCanopy.js';
import { operationDay } from '@leafwall/core/spraying/intervals.js';
import { usesOn } from '@leafwall/core/spraying/labelUses.js';
import { addDays, dayOf } from '@leafwall/core/time/days.js';
import { labelUnitOf } from '@leafwall/core/units/product.js';
import { BLANK_USE, toProductForm } from '../../components/products/productForm';
import { phoneTimeZone } from '../../utils/phoneTimeZone';
import { sprayerValues, typedProduct } from './doseForm';
import { asEarlierEntry } from './earlierEntries';

/** What Repeat takes up: the spray asked for and, outside a plot, its plan's others of that mix. */
export function repeatedSprays({ sprays, products }, { repeatOf, plotId }) {
  const asked = sprays.find(({ id }) => id === repeatOf);
  if (!asked) return [];
  // Only a saved product can follow another line of its label on another crop.
  const labelOf = ({ productId, name, basis, labelDose }) =>
    products.some(({ id }) => id === productId) ? productId : [name, basis, labelDose];
  const mixOf = (spray) => JSON.stringify(spray.products.map(labelOf));
  const withIt = (spray) =>
    spray !== asked &&
    spray.batchId === asked.batchId &&
    mixOf(spray) === mixOf(asked) &&
    (spray.status === 'cancelled') === (asked.status === 'cancelled');
  return [asked, ...(asked.batchId && !plotId ? sprays.filter(withIt) : [])];
}

/** The sprayer of the repeated spray, else the last one used on these plots, else on any. */
function rememberedSprayer({ sprays, doses, sprayers }, plotIds, repeated) {
  const withSprayer = [...repeated, ...sprays].filter(({ sprayer }) => sprayer);
  const isHere = ({ plotId }) => plotIds.has(plotId);
  // Sprays of format 1 name their sprayer only in their dose record.
  const last = withSprayer.find(isHere) ?? doses.find(isHere) ?? withSprayer[0] ?? doses[0];
  const sprayerType = last?.sprayer?.type ?? last?.sprayerType ?? null;
  // A sprayer of that type that has been saved since is most likely the same machine.
  const savedSince = sprayers.filter(
    ({ type, createdAt }) => !last || (type === sprayerType && createdAt >= last.createdAt),
  );
  const named = sprayers.find(({ id }) => id === last?.sprayer?.id);
  return {
    sprayerType,
    tankL: repeated[0]?.tankL ?? last?.tankL ?? null,
    ...sprayerValues(named ?? (savedSince.length === 1 && savedSince[0])),
  };
}

/** A canopy that was typed for the last dose is offered again, until it has been outgrown. */
function rememberedCanopy(plot, [dose], now) {
  const { trvM3Ha, lwaM2Ha, trvTypedOn: typedOn } = dose ?? {};
  const isFresh = typedOn && !canopyAge(typedOn, plot, now).stale;
  return isFresh ? [[plot.id, { trvM3Ha, lwaM2Ha, typedOn }]] : [];
}

/** An entry whose product is not saved, or is no longer, comes back as a typed one. */
function retyped(entry, spray, units) {
  const use = { ...BLANK_USE, ...entry, productId: null, labelUnit: labelUnitOf(entry, units) };
  const form = toProductForm({ ...entry, uses: [use] });
  const target = entry.target ?? spray.target ?? '';
  return typedProduct({ ...form, target, repeatedName: entry.name });
}

function repeatedProducts([spray], { products, doses }, units) {
  const isSaved = ({ productId }) => products.some(({ id }) => id === productId);
  const typedProducts = spray.products
    .filter((entry) => !isSaved(entry))
    .map((entry) => retyped(asEarlierEntry(entry, spray, doses), spray, units));
  const keepsWater = spray.waterSetByUser || !spray.doseCalcId;
  return {
    productIds: [...new Set(spray.products.filter(isSaved).map(({ productId }) => productId))],
    typedProducts,
    waterLHa: keepsWater ? spray.waterLHa : null,
  };
}

function newProducts(products, plots, target) {
  const fits = (product) =>
    plots.length === 0 || plots.some((plot) => usesOn(product, plot).length > 0);
  const typedProducts = products.some(fits) ? [] : [typedProduct({ target: target ?? '' })];
  return { productIds: [], typedProducts, waterLHa: null };
}

/** Today, unless a label asks for more days after the sprays that are repeated. */
function firstAllowedDay(repeated, today) {
  const intervals = repeated.flatMap(({ products }) =>
    products.map((entry) => entry.minIntervalDays),
  );
  const days = Math.max(0, ...intervals.filter(Boolean));
  if (days === 0) return today;
  const allowed = addDays(repeated.map(operationDay).sort().at(-1), days);
  return allowed > today ? allowed : today;
}

/** The form as it opens, for a `request`: the route's params, with the `repeated` sprays. */
export function firstValues({ planner, request, units, now }) {
  const { target, repeated } = request;
  const asked = request.plotIds ?? [request.plotId];
  const plotIds = new Set(repeated.length > 0 ? repeated.map(({ plotId }) => plotId) : asked);
  const plots = planner.plots.filter(({ id }) => plotIds.has(id));
  const today = dayOf(now, plots[0]?.timeZone ?? phoneTimeZone());
  return {
    plotIds: plots.map(({ id }) => id),
    canopies: Object.fromEntries(
      planner.plots.flatMap((plot) => rememberedCanopy(plot, planner.dosesOf(plot.id), now)),
    ),
    ...rememberedSprayer(planner, plotIds, repeated),
    ...(repeated.length > 0
      ? repeatedProducts(repeated, planner, units)
      : newProducts(planner.products, plots, target)),
    choices: {},
    plannedFor: request.plannedFor ?? firstAllowedDay(repeated, today),
    startTime: request.startTime ?? null,
  };
}
