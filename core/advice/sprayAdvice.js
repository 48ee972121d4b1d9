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
import { HIGH_RISK } from './risk.js';

/** No curative product reaches further back than this. */
const RECENT_INFECTION_HOURS = 96;
/** What falls due within this time of the first need goes into the same tank. */
const ONE_SPRAY_HOURS = 72;
/** Their index says to look at the traps. Only a count says to spray. */
const PEST_KINDS = ['insect', 'degreeDays'];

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

/** A new spray is no better than a whole one that only the infection's own rain will wash off. */
function sprayWouldHelp({ periods }, { cover, startsAt }, rain) {
  if (cover === 'covered') return false;
  const isWholeUntilThen = ({ start, sureUntil, ending }) =>
    ending === 'washedOff' &&
    sureUntil >= startsAt &&
    rainBetween(rain, start, startsAt).totalMm < HARMLESS_RAIN_MM;
  return !periods.some(isWholeUntilThen);
}

/** The first moment of high pressure without cover. Cover that rain will end is renewed after it. */
function pressureDueAt({ indexes, cover: { state, period } }, days, now) {
  if (state === 'covered' && period.ending === 'washedOff') return null;
  const uncoveredFrom = state === 'covered' ? period.until : now;
  const first = days.findIndex(
    ({ endsAt }, ahead) => indexes[ahead] >= HIGH_RISK && endsAt > uncoveredFrom,
  );
  if (first === -1) return null;
  return [uncoveredFrom, days[first - 1]?.endsAt ?? now].sort()[1];
}

function dueAt(disease, { days, rain, now }) {
  if (disease.kind === 'pressure') return pressureDueAt(disease, days, now);
  const coming = disease.infections.find(
    (infection) => infection.startsAt > now && sprayWouldHelp(disease, infection, rain),
  );
  return coming?.startsAt ?? null;
}

function dueSpray(diseases, facts) {
  const reasons = diseases
    .map((disease) => ({ model: disease.id, kind: disease.kind, at: dueAt(disease, facts) }))
    .filter(({ at }) => at)
    .sort(byInstant('at'));
  if (reasons.length === 0) return null;
  const by = reasons[0].at;
  return { by, reasons: reasons.filter(({ at }) => hoursBetween(by, at) <= ONE_SPRAY_HOURS) };
}

/** The oldest recent infection with no cover and no spray since. A cure has to reach that far back. */
function missedInfection({ id, periods, cover, infections }, now, recentFrom) {
  const isRecent = ({ startsAt, endsAt }) => startsAt <= now && endsAt >= recentFrom;
  const isHeldOff = (infection) =>
    infection.cover === 'covered' || (infection.metAt > now && cover.state === 'covered');
  const isTreated = ({ startsAt }) =>
    periods.some(
      ({ start, until, targets }) => start > startsAt && until > start && targets.includes(id),
    );
  return infections.find((each) => isRecent(each) && !isHeldOff(each) && !isTreated(each)) ?? [];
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
 * - `pests`: the ids of the insects that are active today and not sprayed against.
 * - `complete`: whether every model has an index on every day.
 *
 * `recentOnly` gives the same needs sooner, by leaving out cover that ended too early to matter.
 */
export function sprayAdvice({ plot, risk, operations, gaugeReadings, now, recentOnly }) {
  const rain = rainOf(risk, gaugeReadings, plot.timeZone);
  const recentFrom = addHours(now, -RECENT_INFECTION_HOURS);
  const since = recentOnly && firstWetting(risk.models, recentFrom, now);
  const periods = coverPeriods({ plot, operations, rain, since });
  const diseases = risk.models
    .filter(({ outOfSeason }) => !outOfSeason)
    .map((model) => withCover(model, periods, now));
  const isActivePest = ({ kind, indexes, cover }) =>
    PEST_KINDS.includes(kind) && indexes[0] >= HIGH_RISK && cover.state !== 'covered';

  return {
    rain,
    diseases,
    coverOf: (target) => coverAt(periodsAgainst(periods, target), now),
    due: dueSpray(diseases, { days: risk.days, rain, now }),
    missed: diseases
      .flatMap((disease) => missedInfection(disease, now, recentFrom))
      .sort(byInstant('startsAt')),
    pests: diseases.filter(isActivePest).map(({ id }) => id),
    complete: diseases.every(({ indexes }) => !indexes.includes(null)),
  };
}
