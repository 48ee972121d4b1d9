import { isOverdue } from '../spraying/clashes.js';
import { isDoneSpray, runningBans } from '../spraying/intervals.js';
import { addHours, instantOf } from '../time/days.js';
import { HOUR_MS } from '../time/hours.js';
import { targetsOf } from './cover.js';
import { doubtAbout, isUnconfirmed } from './heldRisk.js';
import { isInBloom, modelsLackingDates } from './modelChoice.js';
import { HIGH_RISK } from './risk.js';

// A need is `{ type, key, at, ... }`. Plots whose needs have the same type and key share a card,
// and the need with the earliest `at` is the most pressing of its type.

/** The types of need, the most urgent first. */
export const NEED_TYPES = [
  'spray',
  'missed',
  'overThreshold',
  'noEntry',
  'entryUnknown',
  'washOff',
  'traps',
  'overdue',
  'unknown',
  'unwatched',
  'undated',
  'nothing',
];

/** The types that a spray answers. */
export const SPRAY_NEEDS = ['spray', 'missed', 'overThreshold'];

/** Few labels keep people out for longer, so a blank interval is worth a warning for this long. */
const LIKELY_BAN_HOURS = 48;
/** A need that is already here counts as planned for by a spray within the forecast's week. */
const SOON_HOURS = 7 * 24;
/** A plan with no start time is too late for an infection in the small hours of its day. */
const LIKELY_START_TIME = '08:00';

const soon = ({ now }) => addHours(now, SOON_HOURS);
const dayIn = ({ days }, instant) =>
  (days.find(({ endsAt }) => instant < endsAt) ?? days.at(-1)).day;
const distinct = (values) => [...new Set(values)];
const keyOf = (targets, ...others) => [...[...targets].sort(), ...others].join();

export const unknownNeed = (why) => ({ type: 'unknown', key: why, why });

/** The sprays against `targets` planned to start by `deadline`: their first day, and what they leave. */
function plansAgainst(targets, { plot, operations, today }, deadline) {
  const isInTime = ({ plannedFor, startTime }) =>
    plannedFor >= today &&
    instantOf(plannedFor, startTime ?? LIKELY_START_TIME, plot.timeZone) <= deadline;
  const plans = operations.filter(
    (work) => work.status === 'planned' && work.type === 'spray' && isInTime(work),
  );
  const actsOn = ({ products }, target) => products.flatMap(targetsOf).includes(target);
  const days = plans
    .filter((plan) => targets.some((target) => actsOn(plan, target)))
    .map(({ plannedFor }) => plannedFor);
  return {
    plannedFor: days.sort()[0] ?? null,
    unplanned: targets.filter((target) => !plans.some((plan) => actsOn(plan, target))),
  };
}

function sprayNeed(due, facts) {
  const day = dayIn(facts.risk, due.by);
  const urgent = due.by <= facts.now;
  const targets = due.reasons.map(({ model }) => model);
  const { plannedFor, unplanned } = plansAgainst(targets, facts, urgent ? soon(facts) : due.by);
  const key = keyOf(targets, day, urgent, facts.risk.trusted, plannedFor, keyOf(unplanned));
  return { type: 'spray', key, at: due.by, due, dueDay: day, targets, plannedFor, unplanned };
}

function missedNeed(infections, facts) {
  const targets = infections.map(({ model }) => model);
  const sure = infections.some(({ cover }) => cover === 'uncovered');
  const { plannedFor, unplanned } = plansAgainst(targets, facts, soon(facts));
  const at = infections[0].startsAt;
  const utcDay = at.slice(0, 'YYYY-MM-DD'.length);
  const key = keyOf(targets, utcDay, sure, facts.risk.trusted, plannedFor, keyOf(unplanned));
  const unconfirmed = isUnconfirmed(infections[0], facts.risk);
  return { type: 'missed', key, at, infections, sure, unconfirmed, targets, plannedFor, unplanned };
}

function thresholdNeed(targets, facts) {
  const { plannedFor, unplanned } = plansAgainst(targets, facts, soon(facts));
  const key = keyOf(targets, facts.risk?.trusted, plannedFor, keyOf(unplanned));
  return { type: 'overThreshold', key, targets, plannedFor, unplanned };
}

function washOffNeed(washOffs, { risk }) {
  const targets = washOffs.map(({ model }) => model);
  const [{ at }] = washOffs;
  return { type: 'washOff', key: keyOf(targets, dayIn(risk, at)), at, targets };
}

/** A pest that is not listed goes by its trap's name, as a product's target goes by typed text. */
const targetOf = ({ pest, name }) => (pest === 'otherPest' ? name : pest);

function pestNeeds(advice, facts) {
  const pestsThatAre = (wanted) =>
    facts.trapChecks.filter(({ reason }) => reason === wanted).map(({ trap }) => targetOf(trap));
  const isCovered = (pest) => advice?.coverOf(pest).state === 'covered';
  const toSpray = distinct(pestsThatAre('overThreshold')).filter((pest) => !isCovered(pest));
  const toCheck = distinct([...pestsThatAre('due'), ...(advice?.pests ?? [])]).filter(
    (pest) => !toSpray.includes(pest),
  );
  return [
    toSpray.length > 0 && thresholdNeed(toSpray, facts),
    toCheck.length > 0 && { type: 'traps', key: keyOf(toCheck), targets: toCheck },
  ];
}

/** Why the forecast cannot give the all-clear, if it cannot. */
function forecastNeed(risk, advice) {
  if (!advice) return unknownNeed('noForecast');
  if (advice.diseases.length === 0) {
    const why = risk.models.length === 0 ? 'noModel' : 'dormant';
    return { type: 'unwatched', key: why, why };
  }
  const doubt = doubtAbout(risk);
  return doubt && unknownNeed(doubt);
}

/** What the weather and the traps ask for. `advice` is null for a plot with no forecast. */
export const protectionNeeds = (advice, facts) =>
  [
    advice?.due && sprayNeed(advice.due, facts),
    advice?.missed.length > 0 && missedNeed(advice.missed, facts),
    ...pestNeeds(advice, facts),
    advice?.washOffs.length > 0 && washOffNeed(advice.washOffs, facts),
    forecastNeed(facts.risk, advice),
  ].filter(Boolean);

/** A running entry ban, or a recent spray that gives no interval. Null if there is neither. */
export function entryNeed(operations, timeZone, now) {
  const longestBan = ({ products }) =>
    Math.max(LIKELY_BAN_HOURS, ...products.map(({ reentryHours }) => reentryHours ?? 0));
  const nowMs = Date.parse(now);
  const recent = operations.filter(
    (work) => isDoneSpray(work) && nowMs - Date.parse(work.doneAt) < longestBan(work) * HOUR_MS,
  );
  if (recent.length === 0) return null;
  const { noEntryUntil: until, entryUnknownSince: unknownSince } = runningBans(
    recent,
    timeZone,
    now,
  );
  if (until)
    return { type: 'noEntry', key: `${until} ${unknownSince}`, at: until, until, unknownSince };
  return (
    unknownSince && { type: 'entryUnknown', key: unknownSince, at: unknownSince, unknownSince }
  );
}

export function overdueNeed(operations, today) {
  const late = operations.filter((work) => isOverdue(work, today));
  if (late.length === 0) return null;
  const kinds = distinct(late.map(({ type }) => type));
  const [day] = late.map(({ plannedFor }) => plannedFor).sort();
  return { type: 'overdue', key: keyOf(kinds), at: day, day, kinds };
}

/** The need of a plot that has no other. It is no all-clear while a model waits for its start date. */
export function quietNeed({ plot, today }) {
  const models = modelsLackingDates(plot, today).map(({ id }) => id);
  return { type: models.length > 0 ? 'undated' : 'nothing', key: keyOf(models), models };
}

/**
 * What can be said of a plot with no need: 'undated', 'clear' if the past week had no infection and
 * the coming one has no high risk of any kind, or else 'notDue'.
 */
export function quietState({ diseases }, facts) {
  if (quietNeed(facts).type === 'undated') return 'undated';
  const isClear = ({ infections, indexes }) =>
    infections.length === 0 && indexes.every((index) => index < HIGH_RISK);
  return diseases.every(isClear) ? 'clear' : 'notDue';
}

/** Whether a spray for `need`, or with none, could fall in the plot's bloom. */
export const meetsBloom = (plot, need, today) =>
  isInBloom(plot, today) || (Boolean(need?.dueDay) && isInBloom(plot, need.dueDay));
