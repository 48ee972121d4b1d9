import { registerRootComponent } from 'expo';
import App from './App';
import { catchUp } from './src/sync/session/catchUp';
import { createStores } from './src/sync/session/createStores';

function logUncaughtErrors(errorLog) {
  const crash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await errorLog.record(error, 'uncaught');
    crash(error, isFatal);
  });
}

export function launch(services, overlay = null) {
  logUncaughtErrors(services.errorLog);

  // The screens and the background task share these stores, so each queue has a single sender.
  const stores = createStores(services);
  services.backgroundTask.define(() => catchUp(services, stores));

  registerRootComponent(() => (
    <App services={services} stores={stores}>
      {overlay}
    </App>
  ));
}
