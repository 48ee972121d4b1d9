import { registerRootComponent } from 'expo';
import App from './App';
import { catchUp } from './src/sync/session/catchUp';
import { createStores } from './src/sync/session/createStores';

export function launch(services, overlay = null) {
  // The screens and the background task share these stores, so each queue has a single sender.
  const stores = createStores(services);
  services.backgroundTask.define(() => catchUp(services, stores));

  registerRootComponent(() => (
    <App services={services} stores={stores}>
      {overlay}
    </App>
  ));
}
