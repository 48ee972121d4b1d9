import { createFormat } from '@leafwall/core/units/createFormat.js';
import { createTranslator } from '../../i18n/createTranslator';
import { oneAtATime } from '../../utils/oneAtATime';
import { userKeys } from '../../sync/userKeys';
import { riskNotifications } from './riskNotifications';
import { scanNotifications } from './scanNotifications';

/** Where the phone lists the notifications that it has shown or scheduled. */
const POSTED = 'postedNotifications';

async function deliver({ services, userId, language, riskAlerts = true }, alerts) {
  const { notifier, storage, clock } = services;
  if ((await notifier.permission()) !== 'granted') return;

  const kept = userKeys(storage, userId);
  const now = clock.now();
  const posted = (await kept.read(POSTED)) ?? [];
  const shown = posted.filter(({ at, expiresAt }) => at <= now && expiresAt > now);
  const known = { now, announced: new Set(shown.flatMap(({ keys }) => keys)) };

  const { t } = createTranslator(language);
  const wording = { t, format: createFormat({ language, units: 'metric' }) };
  const wanted = [
    ...scanNotifications(alerts, known, wording),
    ...(riskAlerts ? riskNotifications(alerts, known, wording) : []),
  ];

  const wantedIds = new Set(wanted.map(({ id }) => id));
  for (const { id, at } of posted) {
    if (at > now && !wantedIds.has(id)) await notifier.cancel(id);
  }
  const channelName = t('alerts.channel');
  for (const { id, at, content } of wanted) {
    await notifier.post({ id, ...content, channelName, at: at > now ? at : null });
  }
  await kept.write(POSTED, [...shown, ...wanted.map(({ content, ...entry }) => entry)]);
}

// The listener and the background task can both be at work, and must not show one alert twice.
const deliverInTurn = oneAtATime(deliver);

/**
 * Makes the phone's notifications match the user's alerts: shows what is due, schedules the coming
 * days and withdraws what no longer holds. Without `alerts` it fetches them.
 */
export async function deliverAlerts({ alerts, ...recipient }) {
  const current = alerts ?? (await recipient.services.records.fetchAlerts(recipient.userId));
  await deliverInTurn(recipient, current);
}
