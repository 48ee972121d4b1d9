import { seasonStart } from '../advice/modelChoice.js';
import { operationDay } from './intervals.js';
import { isOutsideWaterRange, exceeds } from './labelFaults.js';
import { RESISTANCE_SCHEMES, rotatedGroups } from './resistanceGroups.js';
import { isSameProduct } from './sameProduct.js';

/** Regulation (EU) 2018/1981: kilograms of copper metal on a hectare in any seven years. */
const COPPER_LIMIT = { kgHa: 28, years: 7 };

const MS_PER_DAY = 24 * 60 * 60 * 1000;

const yearOf = (day) => Number(day.slice(0, 4));
const daysApart = (a, b) => Math.abs(Date.parse(a) - Date.parse(b)) / MS_PER_DAY;
const sum = (items, amountOf) => items.reduce((total, item) => total + (amountOf(item) ?? 0), 0);

const applicationsOf = (entry, sprays) =>
  sprays.flatMap((spray) =>
    spray.products
      .filter((other) => isSameProduct(entry, other))
      .map(({ dosePerHa }) => ({ day: operationDay(spray), dosePerHa })),
  );

function productLimits(entry, { day, plot, waterLHa, sprays }) {
  const { maxSpraysPerYear, maxPerHaPerYear, minIntervalDays } = entry;
  const applications = applicationsOf(entry, sprays);
  const start = seasonStart(plot, day);
  const thisYear = applications.filter((one) => seasonStart(plot, one.day) === start);
  const count = thisYear.length + 1;
  const amount = sum([entry, ...thisYear], ({ dosePerHa }) => dosePerHa);
  const gap = Math.min(...applications.map((one) => daysApart(one.day, day)));
  const limit = (kind, value, allowed, broken) => ({ kind, entry, value, allowed, broken });

  return [
    (maxSpraysPerYear || count > 1) &&
      limit('sprays', count, maxSpraysPerYear, exceeds(count, maxSpraysPerYear)),
    maxPerHaPerYear && limit('amount', amount, maxPerHaPerYear, exceeds(amount, maxPerHaPerYear)),
    minIntervalDays && limit('interval', gap, minIntervalDays, gap < minIntervalDays),
    isOutsideWaterRange(entry, waterLHa) && limit('water', waterLHa, null, true),
  ].filter(Boolean);
}

/** A spray that was entered without its copper content takes that of the same product in `known`. */
const copperPctOf = (entry, known) =>
  entry.copperPct ?? known.find((product) => isSameProduct(entry, product))?.copperPct ?? 0;

const copperKgHa = ({ products }, known) =>
  sum(products, (entry) => (entry.dosePerHa * copperPctOf(entry, known)) / 100);

/** The years that count towards the copper limit on `day`, the earliest first. */
export const copperYears = (day) =>
  Array.from({ length: COPPER_LIMIT.years }, (_, ago) => yearOf(day) - ago).reverse();

/** Two people can enter the same year while offline. The later entry then stands. */
export const balanceOfYear = (copperBalances, year) =>
  copperBalances
    .filter((balance) => balance.year === year)
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))[0];

function copperLimit(spray, { day, sprays, copperBalances, products }) {
  const known = [...spray.products, ...products]
    .filter(({ copperPct }) => copperPct)
    .map((product) => ({ productId: product.id, ...product }));
  if (copperKgHa(spray, known) === 0) return [];
  const years = copperYears(day);
  const counted = [spray, ...sprays].filter((one) => years.includes(yearOf(operationDay(one))));
  const value =
    sum(counted, (one) => copperKgHa(one, known)) +
    sum(years, (year) => balanceOfYear(copperBalances, year)?.kgHa);
  const allowed = COPPER_LIMIT.kgHa;
  return [{ kind: 'copper', value, allowed, broken: exceeds(value, allowed) }];
}

/** An insecticide between two fungicides of one group is no rotation, so schemes count apart. */
function repeatedGroups(spray, { day, sprays }) {
  const newestFirst = sprays
    .filter((other) => operationDay(other) <= day)
    .sort((a, b) => (operationDay(a) < operationDay(b) ? 1 : -1));
  return RESISTANCE_SCHEMES.flatMap((scheme) => {
    const groups = new Set(rotatedGroups(spray.products, scheme));
    if (groups.size === 0) return [];
    const last = newestFirst.find(({ products }) =>
      products.some(({ resistanceGroups }) =>
        resistanceGroups?.some((group) => group.startsWith(scheme)),
      ),
    );
    const lastGroups = rotatedGroups(last?.products ?? [], scheme);
    return [...groups]
      .filter((group) => lastGroups.includes(group))
      .map((group) => ({ kind: 'resistance', group, value: 0, broken: true }));
  });
}

/**
 * Where a spray stands against the limits that span a plot's season, counting its other done and
 * planned sprays. Each is `{ kind, value, allowed, broken }`, with the product's `entry` or the
 * resistance `group`. None keeps a plan from being saved. `products` are the saved ones.
 */
export function seasonLimits(spray, { plot, operations, copperBalances = [], products = [] }) {
  const day = operationDay(spray);
  const sprays = operations.filter(
    ({ id, type, status }) => type === 'spray' && status !== 'cancelled' && id !== spray.id,
  );
  const recent = sprays.filter((other) => Math.abs(yearOf(operationDay(other)) - yearOf(day)) <= 1);
  const season = { day, plot, waterLHa: spray.waterLHa, sprays: recent };
  return [
    ...spray.products.flatMap((entry) => productLimits(entry, season)),
    ...copperLimit(spray, { day, sprays, copperBalances, products }),
    ...repeatedGroups(spray, season),
  ];
}

/**
 * The limits of several plots, `{ plot, limits }`, with one for each kind and product: that of the
 * plot nearest to breaking it. `plots` names those that do break it.
 */
export function worstLimits(ofPlots) {
  const worst = new Map();
  for (const { plot, limits } of ofPlots) {
    for (const limit of limits) {
      const id = [limit.kind, limit.entry?.name, limit.group, limit.allowed].join(' ');
      const known = worst.get(id);
      const plots = known?.plots ?? [];
      if (limit.broken) plots.push(plot);
      const nearer =
        limit.kind === 'interval' ? limit.value < known?.value : limit.value > known?.value;
      if (!known || nearer) worst.set(id, { ...limit, id, plots });
    }
  }
  return [...worst.values()];
}
