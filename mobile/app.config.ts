import type { ExpoConfig } from 'expo/config'
import { version } from '../package.json'

const APP_ID = 'app.cartuningcalculator'
const BRAND_ORANGE = '#c74f08'
const CAMERA_REASON = 'The camera photographs the game\'s stats and tuning pages so that you need not type them.'
const LOCAL_NETWORK_REASON = 'The app hears the game\'s telemetry, and can reach a photo reader, on your Wi-Fi.'

const {
  CTC_READER_URL: readerUrl,
  CTC_PORT: readerPort,
  CTC_BUILD_NUMBER: buildNumber = '1',
} = process.env as Record<string, string | undefined>

if (readerUrl && !(/^https?:\/\/\S+$/i.test(readerUrl) && URL.canParse(readerUrl))) {
  throw new Error(`CTC_READER_URL must be a whole address, such as https://reader.example.com, not "${readerUrl}".`)
}

if (!/^[1-9]\d{0,8}$/.test(buildNumber)) {
  throw new Error(`CTC_BUILD_NUMBER must be a whole number from 1 to 999999999, not "${buildNumber}".`)
}

const config: ExpoConfig = {
  name: 'Car Tuning Calculator',
  slug: 'car-tuning-calculator',
  scheme: 'cartuningcalculator',
  version,
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber,
    infoPlist: { NSLocalNetworkUsageDescription: LOCAL_NETWORK_REASON },
  },
  android: {
    package: APP_ID,
    versionCode: Number(buildNumber),
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_ORANGE },
    // Automatic backup would copy the garage to a cloud account.
    allowBackup: false,
    blockedPermissions: ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'ACCESS_MEDIA_LOCATION'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { favicon: './assets/icon.png' },
  plugins: [
    // iOS 27 stops an app at launch unless it has a scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        // Leaves out Google's ML Kit, provided that package.json has this module built from source.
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
    // The wording is English and the game's sliders run left to right. Mirrored, the throttle would run backwards.
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
    './plugins/withUploadKey.ts',
    // expo-audio's plugin is left out: it would add the microphone, background audio and a foreground service.
  ],
  extra: { readerUrl, readerPort },
}

export default config
