import { createFormat } from '@leafwall/core/units/createFormat.js';
import { createTranslator } from '../../i18n/createTranslator';
import { phoneKeys } from '../../sync/userKeys';
import { oneAtATime } from '../../utils/oneAtATime';
import { heldAlerts } from './heldAlerts';
import { riskNotifications } from './riskNotifications';
import { scanNotifications } from './scanNotifications';

/** The user's list of the notifications that the last delivery showed or scheduled. */
const POSTED = 'postedNotifications';
/** The phone's list of those shown. It outlasts a sign-out, and holds only ids and times. */
const SHOWN = 'shownNotifications';

function stillNews(entries, now) {
  const shown = entries.filter(({ at, expiresAt }) => at <= now && expiresAt > now);
  return [...new Map(shown.map((entry) => [entry.keys.join(), entry])).values()];
}

function wantedNotifications(alerts, past, { language, riskAlerts = true, moreToCome }) {
  const { t } = createTranslator(language);
  const wording = { t, format: createFormat({ language, units: 'metric' }) };
  const known = { ...past, moreToCome, announced: new Set(past.shown.flatMap(({ keys }) => keys)) };
  return [
    ...scanNotifications(alerts, known, wording),
    ...(riskAlerts ? riskNotifications(alerts, known, wording) : []),
  ].map((wanted) => ({
    ...wanted,
    content: { ...wanted.content, channelName: t('alerts.channel') },
  }));
}

async function deliver(delivery) {
  const { services, userKeys, riskAlerts = true, askPermission } = delivery;
  const { notifier, storage, clock } = services;
  const isAllowed = (await notifier.permission()) === 'granted';
  if (!isAllowed && !askPermission) return;

  const alerts = await heldAlerts(delivery);
  if (!alerts && riskAlerts) return;
  const phone = phoneKeys(storage);
  const now = clock.now();
  const posted = (await userKeys.read(POSTED)) ?? [];
  const shown = stillNews([...((await phone.read(SHOWN)) ?? []), ...posted], now);
  const wanted = wantedNotifications(alerts ?? [], { shown, now }, delivery);
  if (!userKeys.isOpen()) return;
  // The system's question comes only once there is something to announce.
  if (!isAllowed && (wanted.length === 0 || (await askPermission()) !== 'granted')) return;

  const wantedIds = new Set(wanted.map(({ id }) => id));
  for (const { id, at } of posted) {
    if (at > now && !wantedIds.has(id)) await notifier.cancel(id);
  }
  for (const { id, at, content } of wanted) {
    await notifier.post({ id, ...content, at: at > now ? at : null });
  }
  const entries = wanted.map(({ content, ...entry }) => entry);
  await userKeys.write(POSTED, entries);
  await phone.write(SHOWN, stillNews([...shown, ...entries], now));
}

/**
 * Makes the phone's notifications match the user's alerts: shows what is due, schedules the coming
 * days and withdraws what no longer holds. The open app and the background task can both be at
 * work, so deliveries take turns.
 */
export const deliverAlerts = oneAtATime(deliver);
