const APP_ID = process.env.APP_ID ?? 'app.gradlane';
const BACKGROUND_COLOR = '#000000';

// The e-mailed links that open the app. The web origin must serve the matching association files.
const LINK_HOST = process.env.WEB_ORIGIN ? new URL(process.env.WEB_ORIGIN).hostname : undefined;
const LINK_PATHS = ['/verify', '/reset-password'];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Gradlane',
  slug: 'gradlane',
  scheme: 'gradlane',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: LINK_HOST ? [`applinks:${LINK_HOST}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // The bearer token is in AsyncStorage, so it must stay out of device backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundImage: './assets/icon-background.png',
      monochromeImage: './assets/icon-foreground.png',
    },
    intentFilters: LINK_HOST
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINK_PATHS.map((path) => ({ scheme: 'https', host: LINK_HOST, path })),
          },
        ]
      : [],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: {
    output: 'single',
    lang: 'en-GB',
    favicon: './assets/favicon.png',
    themeColor: BACKGROUND_COLOR,
    description: 'A few minutes a day, from first CV to graduate offer.',
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 96, backgroundColor: BACKGROUND_COLOR }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#A855F7' }],
    [
      'expo-audio',
      {
        microphonePermission: 'Gradlane uses the microphone to transcribe your interview answers.',
        enableBackgroundPlayback: false,
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL },
};
