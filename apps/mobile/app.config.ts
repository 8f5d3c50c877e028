import type { ExpoConfig } from 'expo/config';

// A club's own values. docs/phones.md explains them.
const { APP_ID, EAS_PROJECT_ID, EXPO_PUBLIC_SERVER_URL, GOOGLE_SERVICES_JSON } = process.env;
const appId = APP_ID || 'app.carmeetmap';

const SHARE_PATHS = ['/u/', '/m/', '/r/', '/c/'];
const [NIGHT, AMBER] = ['#0B0E13', '#FFC53D'];

/** Phones hand a link to the app only for an HTTPS host that vouches for it. */
function linkHosts(): string[] {
  if (!EXPO_PUBLIC_SERVER_URL) {
    if (!process.env.EAS_BUILD) return [];
    throw new Error('Set EXPO_PUBLIC_SERVER_URL in the EAS environment of this build profile.');
  }
  if (!/^https?:\/\/[^/]+\/?$/.test(EXPO_PUBLIC_SERVER_URL)) {
    throw new Error('EXPO_PUBLIC_SERVER_URL must be an address like https://club.example.com');
  }
  const { protocol, hostname } = new URL(EXPO_PUBLIC_SERVER_URL);
  return protocol === 'https:' ? [hostname] : [];
}

const config: ExpoConfig = {
  name: 'Car Meet Map',
  slug: 'car-meet-map',
  scheme: 'carmeetmap',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkHosts().map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/android-foreground.png',
      backgroundImage: './assets/android-background.png',
      monochromeImage: './assets/android-monochrome.png',
    },
    intentFilters: linkHosts().map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: SHARE_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    // The app's files hold privacy zones and viewed tiles, which must not go to a cloud backup.
    allowBackup: false,
    blockedPermissions: ['android.permission.ACCESS_BACKGROUND_LOCATION'],
  },
  extra: { eas: { projectId: EAS_PROJECT_ID } },
  web: { output: 'single' },
  // Set by the web build alone: a phone's links have no prefix.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    // With a script per screen, Metro puts whatever two of them share into the one that sign-in loads.
    ['expo-router', { asyncRoutes: false }],
    'expo-font',
    'expo-localization',
    '@rnmapbox/maps',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: NIGHT },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: AMBER }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location shows you on the map. Others see it only while you are live and the app is open.',
        locationFullAccuracyPermission: 'A precise location puts your pin on the right street.',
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
