import { PEST_KINDS } from '@leafwall/core/advice/risk.js';
import { addHours } from '@leafwall/core/time/days.js';

/** iOS keeps only 64 scheduled notifications an app. Later ones follow as these pass. */
const MOST_NOTIFICATIONS = 60;
const MOST_PLOTS_NAMED = 4;
/** Risks that turn up soon after a notification wait this long, and share the next one. */
const QUIET_HOURS = 1;
const WAIT_FOR_OTHER_PLOTS_HOURS = 5 / 60;

const hasNews = ({ warnings }) => warnings.some(({ isNew }) => isNew);

function warningText({ model, kind, firstDay, lastDay, isNew }, { t, format }) {
  const [first, last] = [firstDay, lastDay].map((day) => format.day(day, 'short'));
  const values = {
    model: t(`infection.model.${model}`),
    dates: firstDay === lastDay ? first : `${first} – ${last}`,
  };
  if (PEST_KINDS.includes(kind)) return t('alerts.insect', values);
  return isNew ? t('alerts.newRisk', values) : t('alerts.continuingRisk', values);
}

const warningsText = (warnings, wording) =>
  [...warnings]
    .sort((a, b) => b.isNew - a.isNew)
    .map((warning) => warningText(warning, wording))
    .join(' ');

const aboutOnePlot = ({ workspaceId, plotId, plotName, warnings }, wording) => ({
  title: wording.t('alerts.riskTitle', { plot: plotName }),
  body: warningsText(warnings, wording),
  target: { workspaceId, plotId },
});

function aboutSeveralPlots(plotDays, wording) {
  const lines = [...plotDays]
    .sort((a, b) => hasNews(b) - hasNews(a))
    .slice(0, MOST_PLOTS_NAMED)
    .map((plotDay) => `${plotDay.plotName} · ${warningsText(plotDay.warnings, wording)}`);
  const unnamed = plotDays.length - lines.length;
  if (unnamed > 0) lines.push(wording.t('alerts.morePlots', { count: unnamed }));
  return {
    title: wording.t('alerts.severalTitle', { plots: plotDays.length }),
    body: lines.join('\n'),
    target: {},
  };
}

function earliestMoment({ shown, now, moreToCome }) {
  const quietUntil = shown
    .filter(({ id }) => id.startsWith('risk/'))
    .map(({ at }) => addHours(at, QUIET_HOURS));
  return [moreToCome ? addHours(now, WAIT_FOR_OTHER_PLOTS_HOURS) : now, ...quietUntil]
    .sort()
    .at(-1);
}

/** One notification a morning for all workspaces, about the plots not yet `announced` that day. */
export function riskNotifications(alerts, known, wording) {
  const { announced, now } = known;
  const earliest = earliestMoment(known);
  const groups = new Map();
  for (const { days, ...plot } of alerts.filter(({ kind }) => kind === 'risk')) {
    for (const { day, showAt, endsAt, warnings } of days) {
      const key = `${plot.plotId}/${day}`;
      if (announced.has(key) || endsAt <= now) continue;
      const at = showAt > earliest ? showAt : earliest;
      const id = `risk/${at}`;
      if (!groups.has(id)) groups.set(id, { id, at, plotDays: [] });
      groups.get(id).plotDays.push({ ...plot, key, endsAt, warnings });
    }
  }

  return [...groups.values()]
    .sort((a, b) => a.at.localeCompare(b.at))
    .slice(0, MOST_NOTIFICATIONS)
    .map(({ id, at, plotDays }) => ({
      id,
      at,
      keys: plotDays.map(({ key }) => key),
      expiresAt: plotDays.reduce((last, { endsAt }) => (endsAt > last ? endsAt : last), now),
      content:
        plotDays.length === 1
          ? aboutOnePlot(plotDays[0], wording)
          : aboutSeveralPlots(plotDays, wording),
    }));
}
