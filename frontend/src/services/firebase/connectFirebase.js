import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

export function connectFirebase({ config, region, persistence, name }) {
  const app = initializeApp(config, name);
  // The mirror is the phone's copy, so Firestore need not hold what nobody is listening to.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, { localCache }),
    // In the full SDK, a commit that gets no answer blocks every later write, read and listener.
    writeDb: getLiteFirestore(app),
    functions: getFunctions(app, region),
  };
}
