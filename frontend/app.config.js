const { version } = require('./package.json');
const withLargeStorage = require('./plugins/withLargeStorage');
const privacyManifests = require('./privacyManifest');
const en = require('./src/i18n/en/permissions.json');
const es = require('./src/i18n/es/permissions.json');
const it = require('./src/i18n/it/permissions.json');

const APP_ID = 'app.leafwall';
const FOREST = '#012B13';

// Absolute, so that the development build in another folder can reuse this configuration.
const icon = require.resolve('./assets/icon.png');
const adaptiveIcon = require.resolve('./assets/adaptive-icon.png');
const mark = require.resolve('./assets/mark.png');

// Apple rejects a binary that links the microphone or motion API with no purpose text, even if the
// app never calls it. expo-camera links the first and expo-location the second.
const cameraTexts = {
  cameraPermission: en.NSCameraUsageDescription,
  microphonePermission: en.NSMicrophoneUsageDescription,
};

module.exports = {
  name: 'Leafwall',
  slug: 'leafwall',
  scheme: 'leafwall',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon,
  locales: { en: { ios: en }, it: { ios: it }, es: { ios: es } },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false }, privacyManifests },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: adaptiveIcon,
      monochromeImage: adaptiveIcon,
      backgroundColor: FOREST,
    },
    // A restored backup would replay another phone's queue.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    'expo-background-task',
    // Built with Xcode 27, an app without scenes crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { ...cameraTexts, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { ...cameraTexts, photosPermission: en.NSPhotoLibraryUsageDescription }],
    ['expo-localization', { supportedLocales: ['en', 'it', 'es'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: en.NSMotionUsageDescription,
      },
    ],
    ['expo-notifications', { icon: mark, color: FOREST }],
    ['expo-splash-screen', { image: mark, imageWidth: 140, backgroundColor: FOREST }],
    withLargeStorage,
  ],
};
