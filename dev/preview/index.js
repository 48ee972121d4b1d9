import { launch } from '@leafwall/frontend/launch';
import { basics } from '@leafwall/frontend/src/services/device/basics';
import CloudSurface from '@leafwall/frontend/src/services/device/CloudSurface';
import { createFirebaseServices } from '@leafwall/frontend/src/services/firebase/createFirebaseServices';
import { createSignedUrlStore } from '@leafwall/frontend/src/services/media/createSignedUrlStore';
import { Asset } from 'expo-asset';
import { browserLocalPersistence } from 'firebase/auth';
import closeUp from '../samples/close-ups/leaf.jpg';
import { sampleWalkUris } from '../samples/sampleWalk';
import { createBrowserFiles } from '../stand-ins/browserFiles';
import { browserLocale } from '../stand-ins/browserLocale';
import { createBrowserPhotos } from '../stand-ins/browserPhotos';
import BrowserWhenPicker from '../stand-ins/BrowserWhenPicker';
import { connectEmulators } from '../stand-ins/connectEmulators';
import FaultPanel from '../stand-ins/FaultPanel';
import { createFaults, withFaults } from '../stand-ins/faults';
import { createMemoryNotifier } from '../stand-ins/memoryNotifier';
import { mendEmulatorStream } from '../stand-ins/mendEmulatorStream';
import { createSampleCamera } from '../stand-ins/sampleCamera';
import { createSamplePosition } from '../stand-ins/samplePosition';
import { privacyPolicyUrl } from '../stand-ins/samplePrivacyPolicy';
import { steadyNetwork } from '../stand-ins/steadyNetwork';
import SvgMap from '../stand-ins/SvgMap';
import { browserStorage } from './browserStorage';

const firebase = connectEmulators({ persistence: browserLocalPersistence });
const server = mendEmulatorStream(createFirebaseServices(firebase));
const faults = createFaults(firebase);
const files = createBrowserFiles();

const services = {
  ...basics,
  ...server,
  media: createSignedUrlStore({ callables: server.callables, files }),
  backgroundTask: { define() {} },
  camera: createSampleCamera({ uris: sampleWalkUris(), closeUpUri: Asset.fromModule(closeUp).uri }),
  dialogs: {
    confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    shareText: async (message) => window.alert(message),
  },
  files,
  locale: { ...basics.locale, ...browserLocale },
  network: steadyNetwork,
  notifier: createMemoryNotifier(),
  photos: createBrowserPhotos(),
  position: createSamplePosition(),
  privacyPolicyUrl,
  storage: browserStorage,
  CloudSurface,
  MapSurface: SvgMap,
  WhenPicker: BrowserWhenPicker,
};

// The tour, or someone at the browser's console, steers the stand-ins through this.
window.leafwall = { ...services, faults };

launch(withFaults(services, faults), <FaultPanel faults={faults} />);
