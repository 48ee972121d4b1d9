import { targetText } from '@leafwall/core/spraying/targets.js';
import { addDays, dayOf } from '@leafwall/core/time/days.js';
import { clockTimeOf, hoursBetween } from '@leafwall/core/time/hours.js';

export const NEED_LOOKS = {
  spray: { icon: 'flask-outline', tone: 'danger' },
  missed: { icon: 'warning-outline', tone: 'danger' },
  overThreshold: { icon: 'bug-outline', tone: 'danger' },
  noEntry: { icon: 'hand-left-outline', tone: 'danger' },
  entryUnknown: { icon: 'hand-left-outline', tone: 'caution' },
  washOff: { icon: 'rainy-outline', tone: 'caution' },
  traps: { icon: 'bug-outline', tone: 'caution' },
  overdue: { icon: 'calendar-outline', tone: 'caution' },
  unknown: { icon: 'help-circle-outline', tone: 'neutral' },
  unwatched: { icon: 'shield-outline', tone: 'neutral' },
  undated: { icon: 'flower-outline', tone: 'neutral' },
  nothing: { icon: 'checkmark-circle-outline', tone: 'good' },
};

/** One line for each distinct sentence, after the names of the models that share it. */
export function linesByModel(items, sentenceOf, t) {
  const namesBySentence = new Map();
  for (const item of items) {
    const sentence = sentenceOf(item);
    const names = namesBySentence.get(sentence) ?? [];
    namesBySentence.set(sentence, [...names, t(`infection.model.${item.model}`)]);
  }
  return [...namesBySentence].map(([sentence, names]) => ({ names: names.join(', '), sentence }));
}

const joined = (lines) => lines.map(({ names, sentence }) => `${names}: ${sentence}`);

/** "By Sunday, 00:00" is read as Sunday night, so midnight is the end of the day before. */
function deadlineText(by, { t, format, timeZone, when }) {
  if (clockTimeOf(by, timeZone) !== '00:00') return when(by);
  return `${format.day(addDays(dayOf(by, timeZone), -1), 'withWeekday')}, ${t('today.midnight')}`;
}

function sprayText({ due: { by, reasons } }, wording) {
  const { t, now, when } = wording;
  function reasonText({ kind, at }) {
    if (at <= now) return t('today.reason.pressureNow');
    const cause = kind === 'pressure' ? 'pressure' : 'infection';
    return at === by
      ? t(`today.reason.${cause}`)
      : t(`today.reasonFrom.${cause}`, { when: when(at) });
  }
  return {
    title:
      by <= now
        ? t('today.need.sprayNow')
        : t('today.need.sprayBy', { when: deadlineText(by, wording) }),
    lines: joined(linesByModel(reasons, reasonText, t)),
  };
}

function missedText({ infections, sure, unconfirmed }, { t, now }) {
  function sinceText({ startsAt, endsAt }) {
    const hours = Math.floor(hoursBetween(startsAt, now));
    if (unconfirmed) return t('today.reason.unconfirmed', { hours });
    return endsAt > now
      ? t('today.reason.underWay', { hours })
      : t('today.reason.began', { hours });
  }
  return {
    title: sure ? t('today.need.missed') : t('today.need.maybeMissed'),
    lines: [...joined(linesByModel(infections, sinceText, t)), t('today.curative')],
  };
}

const targetNames = (targets, t) => targets.map((target) => targetText(t, target)).join(', ');

const blankIntervalLines = ({ unknownSince }, { t, format }) =>
  unknownSince ? [t('today.entryUnknown', { day: format.day(unknownSince, 'short') })] : [];

const WRITERS = {
  spray: sprayText,
  missed: missedText,
  overThreshold: (need, { t }) => ({
    title: t('today.need.overThreshold'),
    lines: [targetNames(need.targets, t)],
  }),
  washOff: ({ at, targets }, { t, when }) => ({
    title: t('today.need.washOff', { when: when(at) }),
    lines: [targetNames(targets, t), t('today.afterWashOff')],
  }),
  traps: (need, { t }) => ({ title: t('today.need.traps'), lines: [targetNames(need.targets, t)] }),
  noEntry: (need, wording) => ({
    title: wording.t('today.need.noEntry', { when: wording.when(need.until) }),
    lines: blankIntervalLines(need, wording),
  }),
  entryUnknown: (need, wording) => ({
    title: wording.t('today.need.entryUnknown'),
    lines: blankIntervalLines(need, wording),
  }),
  overdue: ({ day, kinds }, { t, format }) => ({
    title: t('today.need.overdue', { day: format.day(day, 'withWeekday') }),
    lines: [kinds.map((kind) => t(`terms.operationType.${kind}`)).join(', ')],
  }),
  unknown: ({ why }, { t }) => ({
    title: t(`today.unknown.${why}.title`),
    lines: [t(`today.unknown.${why}.detail`)],
  }),
  unwatched: ({ why }, { t }) => ({
    title: t(`today.unwatched.${why}`),
    lines: [t(`risk.state.${why}.detail`)],
  }),
  undated: ({ models }, { t }) => ({
    title: t('today.need.undated'),
    lines: [t('season.waiting', { names: targetNames(models, t) })],
  }),
  nothing: (need, { t }) => ({ title: t('today.need.nothing'), lines: [] }),
};

/** A need as a `title` and some `lines`, for a card, a plot's Overview and a shared message. */
export function needText(need, { t, format, timeZone, now }) {
  const when = (instant) => format.dateTime(instant, timeZone, 'withWeekday');
  return WRITERS[need.type](need, { t, format, timeZone, now, when });
}

/** When a need's spray is planned and, if it answers only some targets, against which. */
export function plannedText({ targets, unplanned, plannedFor }, { t, format }) {
  const when = t('today.planned', { day: format.day(plannedFor, 'withWeekday') });
  const planned = targets.filter((target) => !unplanned.includes(target));
  return unplanned.length === 0 ? when : `${when}: ${targetNames(planned, t)}`;
}
