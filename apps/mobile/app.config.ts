import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Car Meet Map',
  slug: 'car-meet-map',
  scheme: 'carmeetmap',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.carmeetmap' },
  android: {
    package: 'app.carmeetmap',
    blockedPermissions: ['android.permission.ACCESS_BACKGROUND_LOCATION'],
  },
  web: { output: 'single' },
  // Set by the web build alone: a phone's links have no prefix.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    '@rnmapbox/maps',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location shows you on the map. Others see it only while you are live and the app is open.',
        // Left alone, this plugin asks for "Always" as well.
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos for your profile and your garage.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
