import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createStore } from 'zustand';
import { TemporaryFailure } from '../../frontend/src/services/TemporaryFailure';
import { createFakeMediaStore } from './fakeMediaStore';

// Firestore's own switch stops its listeners and reads. These requests go round it.
const ACCOUNT_REQUESTS = [
  'signIn',
  'signUp',
  'resetPassword',
  'sendVerification',
  'reload',
  'confirmPassword',
  'remove',
];
const RECORD_REQUESTS = ['create', 'update', 'updateProfile'];

/**
 * Switches for trying the app in bad conditions: `offline`, and `media` ('normal', 'slow',
 * 'timeout' or 'refuse'), which applies to the keys that end in `mediaKeyEnding`.
 */
export function createFaults({ db }) {
  const store = createStore(() => ({ offline: false, media: 'normal', mediaKeyEnding: '' }));
  return {
    store,
    async set(changes) {
      const { offline = store.getState().offline } = changes;
      const switchNetwork = offline ? disableNetwork : enableNetwork;
      const switching = offline !== store.getState().offline && switchNetwork(db);
      store.setState(changes);
      await switching;
    },
  };
}

function switchedNetwork(network, store) {
  return {
    watch(onConnected) {
      let hasNetwork = true;
      const tell = () => onConnected(hasNetwork && !store.getState().offline);
      const stops = [
        store.subscribe(tell),
        network.watch((connected) => {
          hasNetwork = connected;
          tell();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

/** The same services, with the fake MediaStore, obeying the switches. */
export function withFaults(services, { store }) {
  function cutWhenOffline(service, requests = Object.keys(service)) {
    const guarded = requests.map((name) => [
      name,
      async (...args) => {
        if (store.getState().offline) throw new TemporaryFailure();
        return service[name](...args);
      },
    ]);
    return { ...service, ...Object.fromEntries(guarded) };
  }

  function modeOf(key) {
    const { media, mediaKeyEnding } = store.getState();
    return key.endsWith(mediaKeyEnding) ? media : 'normal';
  }

  const { account, records, callables, files, media, network } = services;
  return {
    ...services,
    account: cutWhenOffline(account, ACCOUNT_REQUESTS),
    records: cutWhenOffline(records, RECORD_REQUESTS),
    callables: cutWhenOffline(callables),
    media: cutWhenOffline(createFakeMediaStore({ files, server: media, modeOf })),
    network: switchedNetwork(network, store),
  };
}
