const { flattenCatalogue, readCatalogue } = require('@perron/locales/catalogueFiles');
const { LANGUAGE_TAGS } = require('@perron/locales/languages');
const { version } = require('./package.json');

const API_URL = process.env.API_URL ?? '';
const APP_ID = process.env.APP_ID || 'nl.perron.app';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
const SENTRY_DSN = process.env.SENTRY_DSN;

const GREEN = '#15803D';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const ADAPTIVE_ICON = './assets/adaptive-icon.png';

if (!/^https?:\/\/\S+$/.test(API_URL)) {
  throw new Error('API_URL must be the http(s) address of the server. See mobile/.env.example.');
}

function getLocationPrompt(tag) {
  return flattenCatalogue(readCatalogue(tag)).get('device.locationPrompt');
}

// Android writes its own permission prompts; iOS shows the app's text.
const locales = Object.fromEntries(
  LANGUAGE_TAGS.map((tag) => [
    tag,
    { ios: { NSLocationWhenInUseUsageDescription: getLocationPrompt(tag) } },
  ]),
);

// expo-brightness has no entry, because its plugin would request WRITE_SETTINGS.
const plugins = [
  '@react-native-community/datetimepicker',
  'expo-web-browser',
  ['expo-secure-store', { faceIDPermission: false }],
  // The app sets its own layout direction, which follows its language and not the phone's.
  ['expo-localization', { supportedLocales: LANGUAGE_TAGS, supportsRTL: false }],
  ['expo-notifications', { icon: NOTIFICATION_ICON, color: GREEN }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: getLocationPrompt('en'),
      // Guidance starts in the foreground, so it needs no "always" permission.
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: NOTIFICATION_ICON,
    },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 112,
      backgroundColor: '#F9FAFB',
      dark: { backgroundColor: '#0B1210' },
    },
  ],
  ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  SENTRY_DSN && [
    '@sentry/react-native/expo',
    { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
  ],
].filter(Boolean);

module.exports = {
  name: 'Perron',
  slug: 'perron',
  scheme: 'perron',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: GREEN,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // The app's storage holds tickets and names.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: ADAPTIVE_ICON,
      monochromeImage: ADAPTIVE_ICON,
      backgroundColor: GREEN,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.VIBRATE'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  locales,
  plugins,
  extra: {
    apiUrl: API_URL.replace(/\/$/, ''),
    sentryDsn: SENTRY_DSN,
    hasAndroidMapKey: Boolean(GOOGLE_MAPS_API_KEY),
  },
};
