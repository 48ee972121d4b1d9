import { selectLanguage, selectProfile } from '../selectors';
import { deliverAlerts } from '../../services/alerts/deliverAlerts';

/** The background task: sends what is waiting, then shows the alerts that have arisen. */
export async function catchUp(services, stores) {
  const stop = stores.start({ inBackground: true });
  try {
    const { userId, keys: userKeys, store, sendAll } = await stores.restored();
    if (!userId) return;
    await sendAll();
    const language = selectLanguage(store.getState(), services.locale);
    const riskAlerts = selectProfile(store.getState())?.riskAlerts;
    await deliverAlerts({ services, userId, userKeys, language, riskAlerts });
  } catch (failure) {
    await services.errorLog.record(failure, 'background');
    throw failure;
  } finally {
    await stop();
  }
}
