const { version } = require('./package.json');
const withLargeStorage = require('./plugins/withLargeStorage');
const en = require('./src/i18n/en/permissions.json');
const es = require('./src/i18n/es/permissions.json');
const it = require('./src/i18n/it/permissions.json');

const APP_ID = 'app.leafwall';
const FOREST = '#012B13';

// Absolute, so that the development build in another folder can reuse this configuration.
const icon = require.resolve('./assets/icon.png');
const adaptiveIcon = require.resolve('./assets/adaptive-icon.png');
const mark = require.resolve('./assets/mark.png');

const cameraWithoutSound = {
  cameraPermission: en.NSCameraUsageDescription,
  microphonePermission: false,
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
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: adaptiveIcon,
      monochromeImage: adaptiveIcon,
      backgroundColor: FOREST,
    },
    // A restored backup would replay another phone's queue.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    'expo-background-task',
    [
      'expo-camera',
      { ...cameraWithoutSound, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    [
      'expo-image-picker',
      { ...cameraWithoutSound, photosPermission: en.NSPhotoLibraryUsageDescription },
    ],
    ['expo-localization', { supportedLocales: ['en', 'it', 'es'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: mark, color: FOREST }],
    ['expo-splash-screen', { image: mark, imageWidth: 140, backgroundColor: FOREST }],
    withLargeStorage,
  ],
};
