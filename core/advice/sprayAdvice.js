import { addHours } from '../time/days.js';
import { hoursBetween } from '../time/hours.js';
import { rainBetween, rainUntil, withGauge } from '../weather/rainSeries.js';
import {
  coverAt,
  coverOfInfection,
  coverPeriods,
  HARMLESS_RAIN_MM,
  periodsAgainst,
} from './cover.js';
import { TRUSTED_FOR_HOURS } from './heldRisk.js';
import { HIGH_RISK, PEST_KINDS, RECENT_INFECTION_DAYS } from './risk.js';

/** What falls due within this time of the first need goes into the same tank. */
const ONE_SPRAY_HOURS = 72;
/** Few labels allow another spray sooner. */
const FRESH_SPRAY_HOURS = 96;

const byInstant = (name) => (a, b) => Number(a[name] > b[name]) - Number(a[name] < b[name]);

function rainOf(risk, gaugeReadings, timeZone) {
  const forecast = risk.trusted
    ? risk.rain
    : rainUntil(risk.rain, addHours(risk.fetchedAt, TRUSTED_FOR_HOURS));
  return withGauge(forecast, gaugeReadings, timeZone);
}

function withCover({ id, kind, indexes, infections }, allPeriods, now) {
  const periods = periodsAgainst(allPeriods, id);
  const judged = infections.map(({ startsAt, metAt, endsAt }) => ({
    model: id,
    startsAt,
    metAt,
    endsAt,
    cover: coverOfInfection(periods, { startsAt, metAt }),
  }));
  return { id, kind, indexes, periods, infections: judged, cover: coverAt(periods, now) };
}

/** A fresh, whole spray is not repeated only because the infection's own rain will wash it off. */
function sprayWouldHelp({ periods }, { cover, startsAt }, rain) {
  if (cover === 'covered') return false;
  const isFreshUntilThen = ({ start, sureUntil, ending }) =>
    ending === 'washedOff' &&
    sureUntil >= startsAt &&
    hoursBetween(start, startsAt) <= FRESH_SPRAY_HOURS &&
    rainBetween(rain, start, startsAt).totalMm < HARMLESS_RAIN_MM;
  return !periods.some(isFreshUntilThen);
}

/** The first moment of high risk at or after `from`, or null. */
function highRiskFrom({ indexes }, days, from) {
  const first = days.findIndex(({ endsAt }, ahead) => indexes[ahead] >= HIGH_RISK && endsAt > from);
  if (first === -1) return null;
  const dayStartsAt = days[first - 1]?.endsAt;
  return dayStartsAt > from ? dayStartsAt : from;
}

const willWashOff = ({ state, period }) => state === 'covered' && period.ending === 'washedOff';

function dueAt(disease, { days, rain, now }) {
  const { kind, cover, infections } = disease;
  if (kind !== 'pressure') {
    const coming = infections.find(
      (infection) => infection.startsAt > now && sprayWouldHelp(disease, infection, rain),
    );
    return coming?.startsAt ?? null;
  }
  // Under steady pressure, cover that rain will end is renewed after the rain.
  if (willWashOff(cover)) return null;
  return highRiskFrom(disease, days, cover.state === 'covered' ? cover.period.until : now);
}

/** When rain will end a cover that is still needed, unless a spray is due before that need. */
function washOffAt(disease, facts) {
  const { kind, cover, infections } = disease;
  if (!willWashOff(cover)) return null;
  const { until } = cover.period;
  const neededFrom =
    kind === 'pressure'
      ? highRiskFrom(disease, facts.days, until)
      : infections.find(({ metAt }) => metAt >= until)?.startsAt;
  return neededFrom && neededFrom !== dueAt(disease, facts) ? until : null;
}

/** The diseases for which `whenOf` gives an instant, as `{ model, kind, at }` in order of time. */
const inOrderOf = (whenOf, diseases, facts) =>
  diseases
    .map((disease) => ({ model: disease.id, kind: disease.kind, at: whenOf(disease, facts) }))
    .filter(({ at }) => at)
    .sort(byInstant('at'));

function dueSpray(diseases, facts) {
  const reasons = inOrderOf(dueAt, diseases, facts);
  if (reasons.length === 0) return null;
  const by = reasons[0].at;
  return { by, reasons: reasons.filter(({ at }) => hoursBetween(by, at) <= ONE_SPRAY_HOURS) };
}

/** The oldest recent infection with no cover, and no spray since that may have cured it. */
function missedInfection({ id, periods, cover, infections }, now, recentFrom) {
  const isRecent = ({ startsAt, endsAt }) => startsAt <= now && endsAt >= recentFrom;
  const isHeldOff = (infection) =>
    infection.cover === 'covered' || (infection.metAt > now && cover.state === 'covered');
  const isTreated = ({ startsAt, metAt }) =>
    periods.some(({ start, end, sureUntil, mayCure, targets }) => {
      const cameInTime = end <= metAt && metAt < sureUntil;
      return start > startsAt && targets.includes(id) && (mayCure || cameInTime);
    });
  return infections.find((each) => isRecent(each) && !isHeldOff(each) && !isTreated(each));
}

/** When the oldest infection that lasted until `recentFrom` began, or else now. */
const firstWetting = (models, recentFrom, now) =>
  models
    .map(({ infections }) => infections.find(({ endsAt }) => endsAt >= recentFrom)?.startsAt)
    .reduce((first, startsAt) => (startsAt < first ? startsAt : first), now);

/**
 * What a plot's held `risk` and its sprays come to.
 * - `diseases`: each model in season, with its `cover` now, its cover `periods` and its `infections`.
 * - `coverOf(target)`: the cover now against any target, with a model or not.
 * - `due`: the next spray that is needed, `by` when and for which `reasons`, or null.
 * - `missed`: recent infections that had no cover, the oldest first.
 * - `washOffs`: the diseases whose cover forecast rain will end while it is needed, in order.
 * - `pests`: the ids of the insects that are active today and not sprayed against.
 *
 * `recentOnly` gives the same needs sooner, by leaving out cover that ended too early to matter.
 */
export function sprayAdvice({ plot, risk, operations, gaugeReadings, now, recentOnly }) {
  const rain = rainOf(risk, gaugeReadings, plot.timeZone);
  const recentFrom = addHours(now, -24 * RECENT_INFECTION_DAYS);
  const since = recentOnly && firstWetting(risk.models, recentFrom, now);
  const periods = coverPeriods({ plot, operations, rain, since });
  const diseases = risk.models
    .filter(({ outOfSeason }) => !outOfSeason)
    .map((model) => withCover(model, periods, now));
  const isActivePest = ({ kind, indexes, cover }) =>
    PEST_KINDS.includes(kind) && indexes[0] >= HIGH_RISK && cover.state !== 'covered';
  const facts = { days: risk.days, rain, now };

  return {
    rain,
    diseases,
    coverOf: (target) => coverAt(periodsAgainst(periods, target), now),
    due: dueSpray(diseases, facts),
    missed: diseases
      .map((disease) => missedInfection(disease, now, recentFrom))
      .filter(Boolean)
      .sort(byInstant('startsAt')),
    washOffs: inOrderOf(washOffAt, diseases, facts),
    pests: diseases.filter(isActivePest).map(({ id }) => id),
  };
}
