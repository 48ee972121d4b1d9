import { isDoneSpray, runningBans } from '../spraying/intervals.js';
import { HOUR_MS } from '../time/hours.js';
import { targetsOf } from './cover.js';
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
  'traps',
  'overdue',
  'unknown',
  'unwatched',
  'nothing',
];

/** The types that a spray answers. */
export const SPRAY_NEEDS = ['spray', 'missed', 'overThreshold'];

/** Few labels keep people out for longer, so a blank interval is worth a warning for this long. */
const LIKELY_BAN_HOURS = 48;

const distinct = (values) => [...new Set(values)];
const keyOf = (targets, ...others) => [...[...targets].sort(), ...others].join();

export const unknownNeed = (why) => ({ type: 'unknown', key: why, why });

/** The first day on which a spray against all of `targets` is planned, up to `lastDay`. */
function plannedDay(operations, targets, today, lastDay) {
  const actsOnAll = ({ products }) =>
    targets.every((target) => products.flatMap(targetsOf).includes(target));
  const days = operations
    .filter((work) => work.type === 'spray' && work.status === 'planned' && actsOnAll(work))
    .map(({ plannedFor }) => plannedFor)
    .filter((day) => day >= today && day <= lastDay);
  return days.sort()[0] ?? null;
}

function sprayNeed(due, { risk, operations, now, today }) {
  const { day } = risk.days.find(({ endsAt }) => due.by < endsAt) ?? risk.days.at(-1);
  const urgent = due.by <= now;
  const targets = due.reasons.map(({ model }) => model);
  const plannedFor = plannedDay(operations, targets, today, urgent ? risk.days.at(-1).day : day);
  const key = keyOf(targets, day, urgent, plannedFor, risk.trusted);
  return { type: 'spray', key, at: due.by, due, targets, plannedFor };
}

function missedNeed(infections, { risk, operations, today }) {
  const targets = infections.map(({ model }) => model);
  const sure = infections.some(({ cover }) => cover === 'uncovered');
  const plannedFor = plannedDay(operations, targets, today, risk.days.at(-1).day);
  const at = infections[0].startsAt;
  const key = keyOf(targets, at.slice(0, 'YYYY-MM-DD'.length), sure, plannedFor, risk.trusted);
  return { type: 'missed', key, at, infections, sure, targets, plannedFor };
}

const pestNeed = (type, pests) =>
  pests.length > 0 && { type, key: keyOf(distinct(pests)), targets: distinct(pests) };

function pestNeeds(advice, trapChecks) {
  const pestsThatAre = (wanted) =>
    trapChecks.filter(({ reason }) => reason === wanted).map(({ trap }) => trap.pest);
  const isCovered = (pest) => advice?.coverOf(pest).state === 'covered';
  const swarming = pestsThatAre('overThreshold').filter((pest) => !isCovered(pest));
  const toCheck = [...pestsThatAre('due'), ...(advice?.pests ?? [])];
  return [
    pestNeed('overThreshold', swarming),
    pestNeed(
      'traps',
      toCheck.filter((pest) => !swarming.includes(pest)),
    ),
  ];
}

/** Why the forecast cannot give the all-clear, if it cannot. */
function forecastNeed(risk, advice) {
  if (!advice) return unknownNeed('noForecast');
  if (advice.diseases.length === 0) {
    const why = risk.models.length === 0 ? 'noModel' : 'dormant';
    return { type: 'unwatched', key: why, why };
  }
  if (!risk.trusted) return unknownNeed('old');
  return !advice.complete && unknownNeed('incomplete');
}

/** What the weather and the traps ask for. `advice` is null for a plot with no forecast. */
export const protectionNeeds = (advice, facts) =>
  [
    advice?.due && sprayNeed(advice.due, facts),
    advice?.missed.length > 0 && missedNeed(advice.missed, facts),
    ...pestNeeds(advice, facts.trapChecks),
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
  const { noEntryUntil: until, entryUnknownSince: day } = runningBans(recent, timeZone, now);
  if (until) return { type: 'noEntry', key: until, at: until, until };
  return day && { type: 'entryUnknown', key: day, at: day, day };
}

export function overdueNeed(operations, today) {
  const late = operations.filter((work) => work.status === 'planned' && work.plannedFor < today);
  if (late.length === 0) return null;
  const kinds = distinct(late.map(({ type }) => type));
  const [day] = late.map(({ plannedFor }) => plannedFor).sort();
  return { type: 'overdue', key: keyOf(kinds), at: day, day, kinds };
}

/** Whether the past week had no infection, and the coming one has no high risk of any kind. */
export const isClear = ({ diseases }) =>
  diseases.every(
    ({ infections, indexes }) =>
      infections.length === 0 && indexes.every((index) => index < HIGH_RISK),
  );
