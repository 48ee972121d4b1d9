import { useEffect, useRef, useState } from 'react';
import { deliverAlerts } from '../../services/alerts/deliverAlerts';
import { visibleList } from '../../sync/visibleRecords';
import { usePreferences } from '../account/usePreferences';
import { useProfile } from '../account/useProfile';
import { useSyncState } from '../data/useSyncState';
import { useUserData } from '../data/useUserData';
import { useUserState } from '../data/useUserState';
import { useNow } from '../useNow';
import { useServices } from '../useServices';

/** The server refreshes plots one by one. Waiting for a lull puts them in one notification. */
const LULL_MS = 2000;

const selectPlotLists = (state) =>
  (state.workspaces ?? []).map(({ id }) => visibleList(state, id, 'plots'));

/** The answer can change in the phone's settings, unannounced. */
function usePermission() {
  const { notifier } = useServices();
  const now = useNow();
  const [permission, setPermission] = useState(null);
  useEffect(() => {
    notifier.permission().then(setPermission);
  }, [notifier, now]);
  return permission;
}

/**
 * Keeps the phone's notifications in step with the user's alerts while the app is open.
 * `moreToCome` says that other plots are still being assessed.
 */
export function useAlertDelivery({ moreToCome }) {
  const services = useServices();
  const { userId, keys: userKeys } = useUserData();
  const { language } = usePreferences();
  const { online } = useSyncState();
  const riskAlerts = useProfile().profile?.riskAlerts;
  const plotLists = useUserState(selectPlotLists);
  const permission = usePermission();
  const [writtenAt, setWrittenAt] = useState(null);
  const answer = useRef(null);

  useEffect(
    () => (userId ? services.records.watchNewestAlert(userId, setWrittenAt) : undefined),
    [services, userId],
  );

  useEffect(() => {
    if (!userId || riskAlerts === undefined) return undefined;
    const askPermission = () => (answer.current ??= services.notifier.requestPermission());

    function deliver() {
      const plotNames = new Map(plotLists.flat().map(({ id, name }) => [id, name]));
      const user = { userId, userKeys, language, riskAlerts };
      deliverAlerts({ services, ...user, plotNames, moreToCome, askPermission }).catch((error) => {
        // The server refuses a read that a sign-out has overtaken.
        if (userKeys.isOpen()) throw error;
      });
    }
    const timer = setTimeout(deliver, LULL_MS);
    return () => clearTimeout(timer);
  }, [
    services,
    userId,
    userKeys,
    language,
    riskAlerts,
    plotLists,
    moreToCome,
    writtenAt,
    permission,
    online,
  ]);
}
