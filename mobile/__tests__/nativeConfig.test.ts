import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

const APP_DIR = path.join(__dirname, '..')

const runExpo = (script: string, args: string[], settings = {}, cwd = APP_DIR) =>
  execFileSync(process.execPath, [require.resolve(`expo/bin/${script}`), ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    encoding: 'utf8',
    stdio: 'pipe',
  })

const expoConfig = (type: string, settings = {}) =>
  JSON.parse(runExpo('cli', ['config', '--type', type, '--json'], settings))

const { ios, android } = expoConfig('introspect', { CTC_BUILD_NUMBER: '42' })._internal.modResults

test('the app asks for the camera, and for no microphone, location or tracking', () => {
  const iosReasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'])

  expect(iosReasons.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])
  expect(androidPermissions).toContain('android.permission.CAMERA')
  expect(androidPermissions.filter((name) => /AUDIO|LOCATION|AD_ID/.test(name))).toEqual([])
})

test('iOS gets the scene manifest without which iOS 27 stops the app at launch', () => {
  const [scene] = ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication
  expect(scene.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate')
})

test('a right-to-left phone does not mirror the app', () => {
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false)
  expect(android.strings.resources.string).toContainEqual({
    $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
    _: 'false',
  })
})

test('Android builds the camera from source, without Google’s ML Kit', () => {
  const { configuration } = JSON.parse(runExpo('autolinking', ['resolve', '--platform', 'android', '--json']))

  expect(configuration.buildFromSource).toContain('expo-camera')
  expect(android.gradleProperties)
    .toContainEqual({ type: 'property', key: 'expo.camera.barcode-scanner-enabled', value: 'false' })
})

test('a newly generated project has the build number, and signs releases with the builder’s key', () => {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'ctc-prebuild-'))
  const app = path.join(root, 'mobile')
  try {
    for (const name of ['../package.json', 'package.json', 'app.config.ts', 'plugins', 'assets']) {
      fs.cpSync(path.join(APP_DIR, name), path.join(app, name), { recursive: true })
    }
    fs.symlinkSync(path.join(APP_DIR, '../node_modules'), path.join(root, 'node_modules'), 'junction')
    runExpo('cli', ['prebuild', '--platform', 'android', '--no-install'], { CTC_BUILD_NUMBER: '42' }, app)
    const gradle = fs.readFileSync(path.join(app, 'android/app/build.gradle'), 'utf8')

    expect(gradle).toMatch(/versionCode 42\b/)
    expect(gradle.match(/signingConfigs\.\w+/g).at(-1)).toBe('signingConfigs.upload')
    expect(ios.infoPlist.CFBundleVersion).toBe('42')
  } finally {
    fs.rmSync(root, { recursive: true })
  }
})

test('a build number that is no whole number fails the build', () => {
  expect(() => expoConfig('public', { CTC_BUILD_NUMBER: '1.2' })).toThrow(/must be a whole number/)
})

test.each(['reader.example.com', 'localhost:4730', 'https://', 'https://reader.example.com:port'])(
  'CTC_READER_URL=%s fails the build',
  (CTC_READER_URL) => expect(() => expoConfig('public', { CTC_READER_URL })).toThrow(/must be a whole address/),
)

test('a whole CTC_READER_URL is built in', () => {
  const CTC_READER_URL = 'https://example.com/reader'
  expect(expoConfig('public', { CTC_READER_URL }).extra.readerUrl).toBe(CTC_READER_URL)
})
