import type { ExpoConfig } from 'expo/config'

const APP_ID = 'app.cartuningcalculator'
const BRAND_ORANGE = '#c74f08'
const CAMERA_REASON = 'The camera photographs the game\'s stats and tuning pages so that you need not type them.'

const { CTC_READER_URL: readerUrl, CTC_PORT: readerPort } = process.env as Record<string, string | undefined>

const config: ExpoConfig = {
  name: 'Car Tuning Calculator',
  slug: 'car-tuning-calculator',
  scheme: 'cartuningcalculator',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { NSLocalNetworkUsageDescription: 'The app listens for the game\'s telemetry on your Wi-Fi.' },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_ORANGE },
    // Automatic backup would copy the garage to a cloud account.
    allowBackup: false,
    blockedPermissions: ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'ACCESS_MEDIA_LOCATION'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_REASON,
        photosPermission: 'Pick photos or screenshots of the game\'s stats and tuning pages.',
        microphonePermission: false,
      },
    ],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND_ORANGE }],
    'expo-font',
    'expo-localization',
    'expo-sqlite',
  ],
  extra: { readerUrl, readerPort },
}

export default config
