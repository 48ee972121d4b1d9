import { SCAN_ALERT_HOURS } from '@leafwall/core/records/alerts.js';
import { addHours } from '@leafwall/core/time/days.js';

/** One notification for each finished scan that is still news and not yet `announced`. */
export const scanNotifications = (alerts, { announced, now }, { t }) =>
  alerts
    .filter(({ scanId }) => scanId)
    .map(({ kind, workspaceId, plotId, plotName, scanId, jobId, finishedAt }) => ({
      id: `scan/${scanId}`,
      at: now,
      // A retried scan is a new job, and news again.
      keys: [jobId],
      expiresAt: addHours(finishedAt, SCAN_ALERT_HOURS),
      content: {
        title: t(`alerts.title.${kind}`, { plot: plotName }),
        body: t(`alerts.body.${kind}`),
        target: { workspaceId, plotId, scanId },
      },
    }))
    .filter(({ keys, expiresAt }) => expiresAt > now && !announced.has(keys[0]));
