import { useEffect, useState } from 'react';
import { deliverAlerts } from '../../services/alerts/deliverAlerts';
import { usePreferences } from '../account/usePreferences';
import { useProfile } from '../account/useProfile';
import { useSession } from '../account/useSession';
import { useNow } from '../useNow';
import { useServices } from '../useServices';

/** The server refreshes plots one by one. Waiting for a lull puts them in one notification. */
const LULL_MS = 2000;

/** Keeps the phone's notifications in step with the user's alerts while the app is open. */
export function useAlertDelivery() {
  const services = useServices();
  const userId = useSession().user?.uid;
  const { language } = usePreferences();
  const riskAlerts = useProfile().profile?.riskAlerts;
  const [alerts, setAlerts] = useState(null);
  const [permission, setPermission] = useState(null);

  useEffect(
    () => (userId ? services.records.watchAlerts(userId, setAlerts) : undefined),
    [services, userId],
  );

  // The system's question comes only once there is something to announce.
  const hasAlerts = alerts?.length > 0;
  useEffect(() => {
    if (hasAlerts) services.notifier.requestPermission().then(setPermission);
  }, [services, hasAlerts]);

  // The answer can change in the phone's settings, unannounced.
  const now = useNow();
  useEffect(() => {
    services.notifier.permission().then(setPermission);
  }, [services, now]);

  useEffect(() => {
    if (!userId || riskAlerts === undefined) return undefined;
    // Turning alerts off withdraws them even offline, when none could be read.
    if (!alerts && riskAlerts) return undefined;
    const timer = setTimeout(
      () => deliverAlerts({ services, userId, language, riskAlerts, alerts: alerts ?? [] }),
      LULL_MS,
    );
    return () => clearTimeout(timer);
  }, [services, userId, language, riskAlerts, alerts, permission]);
}
