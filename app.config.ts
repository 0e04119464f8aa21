import type { ExpoConfig } from 'expo/config';

/** The Gala theme's background. Every native surface that shows before React has this color. */
const LAUNCH_BACKGROUND_COLOR = '#080A16';

/** At most 12 characters each, so that no launcher truncates them. */
const HOME_SCREEN_NAMES = {
  en: 'Spinlight',
  de: 'Glücksrad',
  es: 'Ruleta',
  fr: 'La Roue',
  hi: 'लकी व्हील',
  it: 'La Ruota',
  ja: 'ルーレット',
  ko: '돌림판',
  nl: 'Draairad',
  pl: 'Koło losu',
  pt: 'Roleta',
  ru: 'Колесо удачи',
  sv: 'Lyckohjul',
  th: 'วงล้อสุ่ม',
  tr: 'Şans Çarkı',
  vi: 'Vòng quay',
  'zh-Hans': '幸运转盘',
  'zh-Hant': '幸運轉盤',
};

const config: ExpoConfig = {
  name: 'Spinlight',
  slug: 'spinlight',
  scheme: 'spinlight',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: LAUNCH_BACKGROUND_COLOR,
  icon: './assets/brand/icon.png',
  locales: Object.fromEntries(
    Object.entries(HOME_SCREEN_NAMES).map(([language, name]) => [
      language,
      { ios: { CFBundleDisplayName: name }, android: { app_name: name } },
    ]),
  ),
  ios: {
    bundleIdentifier: 'app.spinlight',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'app.spinlight',
    allowBackup: false,
    // Presenter and the Editor intercept the back button in JavaScript.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      backgroundImage: './assets/brand/adaptive-background.png',
      monochromeImage: './assets/brand/adaptive-monochrome.png',
      backgroundColor: LAUNCH_BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Spinlight uses the camera to scan the QR code of a shared wheel.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Spinlight reads the QR code of a shared wheel from a photo you choose.',
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportsRTL: false }],
    ['expo-navigation-bar', { style: 'light', enforceContrast: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash.png',
        imageWidth: 200,
        backgroundColor: LAUNCH_BACKGROUND_COLOR,
      },
    ],
    ['expo-status-bar', { style: 'light' }],
    ['./plugins/withAppLinks.ts', { shareUrl: process.env.EXPO_PUBLIC_SHARE_URL }],
    // 100,000 draws take about 30 MB, and Android's default limit is 6 MB.
    ['./plugins/withAsyncStorageSize.ts', { sizeInMb: 256 }],
    './plugins/withExternalDisplay.ts',
    './plugins/withLeftToRightLayout.ts',
    './plugins/withOptionalCamera.ts',
  ],
};

export default config;
