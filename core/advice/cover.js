import { isDoneSpray, workPeriod } from '../spraying/intervals.js';
import { addHours } from '../time/days.js';
import { HOUR_MS } from '../time/hours.js';
import { rainBetween, whenRainReaches } from '../weather/rainSeries.js';

const COVER_DAYS = { usual: 7, systemic: 10 };
const WASH_OFF_MM = { usual: 20, copperOrUnknown: 10 };
/** A translaminar or systemic product is in the leaf after this long, where rain cannot reach it. */
const UPTAKE_HOURS = 12;
/** This much rain on a spray that has not dried removes it, whatever the product. */
const DRYING = { hours: 2, rainMm: 2 };
/** Headlands and tracks make a treated area smaller than the plot, but not by this much. */
const LEAST_TREATED_SHARE = 0.75;
const UNNAMED_PRODUCT = {};

export const DRYING_HOURS = DRYING.hours;
export const HARMLESS_RAIN_MM = DRYING.rainMm;

/** Either may be missing. */
const earlier = (first, second) => (first && second && second < first ? second : first || second);

const coverHoursOf = ({ coverDays, action }) =>
  24 * (coverDays ?? (action === 'systemic' ? COVER_DAYS.systemic : COVER_DAYS.usual));

function washOffMmOf({ washOffMm, action, copperPct }) {
  return washOffMm ?? (copperPct > 0 || !action ? WASH_OFF_MM.copperOrUnknown : WASH_OFF_MM.usual);
}

/** A product that states its own wash-off rain is never taken to be out of the rain's reach. */
const isTakenUp = ({ action, washOffMm }) =>
  ['translaminar', 'systemic'].includes(action) && !washOffMm;

/** What a product was sprayed against, and all else that its label names on the crop. */
export const targetsOf = ({ target, targets = [] }) => (target ? [target, ...targets] : targets);

/** When a spray went on. Without its times, rain on its day may have come before it or after. */
function applicationOf(spray, rain, { timeZone, areaHa }) {
  const { start, end, startKnown } = workPeriod(spray, timeZone);
  const isTimed = startKnown && Boolean(spray.endTime);
  const rainIsUnplaced = !isTimed && whenRainReaches(rain, DRYING.rainMm, start, end) !== null;
  const isPartial = (spray.treatedAreaHa ?? areaHa) < areaHa * LEAST_TREATED_SHARE;
  const dryAt = addHours(end, DRYING.hours);
  return {
    start,
    end,
    doubt: (isPartial && 'area') || (rainIsUnplaced && 'time') || null,
    rainFrom: rainIsUnplaced && !startKnown ? end : start,
    voidedAt: whenRainReaches(rain, DRYING.rainMm, rainIsUnplaced ? end : start, dryAt),
  };
}

function periodOf(product, application, rain) {
  const { start, end, rainFrom, voidedAt } = application;
  const expiresAt = addHours(start, coverHoursOf(product));
  const rainUntil = earlier(expiresAt, isTakenUp(product) && addHours(end, UPTAKE_HOURS));
  const soakedAt = whenRainReaches(rain, washOffMmOf(product), rainFrom, rainUntil);
  const washedOffAt = earlier(voidedAt, soakedAt);
  const until = washedOffAt ?? expiresAt;

  const targets = targetsOf(product);
  const doubt = targets.length === 0 ? 'target' : application.doubt;
  const { unknownFrom } = rainBetween(rain, rainFrom, rainUntil);
  return {
    targets,
    start,
    end,
    until,
    ending: washedOffAt ? 'washedOff' : 'expired',
    sureUntil: doubt ? start : earlier(until, unknownFrom),
    doubt: doubt ?? 'rain',
    mayCure: product.action !== 'contact' && doubt !== 'area' && !voidedAt,
  };
}

/**
 * The cover of each product of a plot's done sprays. It was applied from `start` to `end`, and
 * lasts `until` its `ending`. After `sureUntil` it is unknown, for the reason in `doubt`. `mayCure`
 * is false if it cannot have stopped an earlier infection. Cover that ended by `since` is left out.
 */
export function coverPeriods({ plot, operations, rain, since }) {
  const sinceMs = since ? Date.parse(since) : -Infinity;
  const periods = [];
  for (const spray of operations.filter(isDoneSpray)) {
    const ageHours = (sinceMs - Date.parse(spray.doneAt)) / HOUR_MS;
    const products = spray.products.length > 0 ? spray.products : [UNNAMED_PRODUCT];
    const lasting = products.filter((product) => ageHours < coverHoursOf(product));
    if (lasting.length === 0) continue;
    const application = applicationOf(spray, rain, plot);
    periods.push(...lasting.map((product) => periodOf(product, application, rain)));
  }
  return periods;
}

/** The periods of products that act on a model's disease, or that may: some name no target. */
export const periodsAgainst = (periods, modelId) =>
  periods.filter(({ targets }) => targets.length === 0 || targets.includes(modelId));

const lastToEnd = (periods) =>
  periods.reduce((last, period) => (last?.until >= period.until ? last : period), null);

/**
 * One disease's cover at an instant. Its `state` is 'covered', 'unknown', 'washedOff', 'expired' or
 * 'none', and `period` is the one that decides it.
 */
export function coverAt(periods, instant) {
  const begun = periods.filter(({ start }) => start <= instant);
  const sure = lastToEnd(begun.filter(({ sureUntil }) => instant < sureUntil));
  if (sure) return { state: 'covered', period: sure };
  const doubtful = lastToEnd(begun.filter(({ until }) => instant < until));
  if (doubtful) return { state: 'unknown', period: doubtful };
  const ended = lastToEnd(begun.filter(({ targets }) => targets.length > 0));
  return { state: ended?.ending ?? 'none', period: ended };
}

/**
 * An infection is 'covered' by a spray that was finished before the leaves got wet and lasted until
 * the conditions were met. No product is credited with acting backwards.
 */
export function coverOfInfection(periods, { startsAt, metAt }) {
  if (periods.some(({ end, sureUntil }) => end <= startsAt && metAt < sureUntil)) return 'covered';
  const mayCover = ({ start, until }) => start <= startsAt && metAt < until;
  return periods.some(mayCover) ? 'unknown' : 'uncovered';
}
