import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export function connectFirebase({ config, region, persistence, name }) {
  const app = initializeApp(config, name);
  // The mirror is the phone's copy, so Firestore need not hold what nobody is listening to.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, { localCache }),
    functions: getFunctions(app, region),
  };
}
