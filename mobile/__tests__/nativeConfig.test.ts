import { execFileSync } from 'node:child_process'
import path from 'node:path'

const expoConfig = (type: string, settings = {}) =>
  JSON.parse(
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', type, '--json'], {
      cwd: path.join(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
      encoding: 'utf8',
      stdio: 'pipe',
    }),
  )

const { ios, android } = expoConfig('introspect')._internal.modResults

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

test.each(['reader.example.com', 'localhost:4730', 'https://', 'https://reader.example.com:port'])(
  'CTC_READER_URL=%s fails the build',
  (CTC_READER_URL) => expect(() => expoConfig('public', { CTC_READER_URL })).toThrow(/must be a whole address/),
)

test('a whole CTC_READER_URL is built in', () => {
  const CTC_READER_URL = 'https://example.com/reader'
  expect(expoConfig('public', { CTC_READER_URL }).extra.readerUrl).toBe(CTC_READER_URL)
})
