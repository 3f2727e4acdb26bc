import { execFileSync } from 'node:child_process'
import path from 'node:path'

const introspect = () =>
  JSON.parse(
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
      cwd: path.join(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    }),
  )._internal.modResults

test('the app asks for the camera, and for no microphone, location or tracking', () => {
  const { ios, android } = introspect()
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
