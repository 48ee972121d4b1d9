import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

/** expo-location has no time limit of its own, and indoors a fix may never come. */
const FIX_TIMEOUT_MS = 15000;
const ONE_FIX = { accuracy: Accuracy.Highest };
const EVERY_STEP = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

const toFix = ({ coords }) => ({
  point: { type: 'Point', coordinates: [coords.longitude, coords.latitude] },
  accuracyM: coords.accuracy,
});

// Location that is switched off or not allowed is an everyday state: there is simply no fix.
const noFix = () => null;

/** Android first offers Google's network location, and fails if that is declined. GPS still works. */
const evenIfDeclined = (locate, options) =>
  locate(options).catch(() => locate({ ...options, mayShowUserSettingsDialog: false }));

export const position = {
  async requestAccess() {
    const { granted } = await requestForegroundPermissionsAsync();
    return granted;
  },

  current() {
    const fix = evenIfDeclined(getCurrentPositionAsync, ONE_FIX).then(toFix, noFix);
    const timeout = new Promise((resolve) => setTimeout(resolve, FIX_TIMEOUT_MS, null));
    return Promise.race([fix, timeout]);
  },

  watch(onFix) {
    const follow = (options) => watchPositionAsync(options, (found) => onFix(toFix(found)));
    const watching = evenIfDeclined(follow, EVERY_STEP).catch(noFix);
    return () => {
      watching.then((subscription) => subscription?.remove());
    };
  },
};
