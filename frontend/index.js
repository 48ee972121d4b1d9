import { launch } from './launch';
import { createPhoneServices } from './src/services/createPhoneServices';
import { basics } from './src/services/device/basics';
import { createMapboxSurface } from './src/services/device/MapboxSurface';
import { connectFirebase } from './src/services/firebase/connectFirebase';
import { storedSession } from './src/services/firebase/storedSession';
import { requiredSettings } from './src/utils/requiredSettings';

// Expo builds a variable in only where it is written out in full.
const settings = requiredSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
  EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
});

const firebase = connectFirebase({
  config: {
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  },
  region: settings.EXPO_PUBLIC_FUNCTIONS_REGION,
  persistence: storedSession(basics.storage),
});

launch({
  ...createPhoneServices(firebase),
  MapSurface: createMapboxSurface(settings.EXPO_PUBLIC_MAPBOX_TOKEN),
  privacyPolicyUrl: settings.EXPO_PUBLIC_PRIVACY_POLICY_URL,
});
