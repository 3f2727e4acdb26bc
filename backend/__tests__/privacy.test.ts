import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { CLI_SCRIPT } from '../../__scripts/readerProcess'
import { samplePath } from './samples'
import { SCRATCH_DIR } from './terminal/scratch'

test('reading a photo, with nothing set, leaves no device id or queued event in the home folder', () => {
  // Not even CI, under which onnxruntime would keep quiet by itself.
  const env = { PATH: process.env.PATH, HOME: SCRATCH_DIR, TMPDIR: SCRATCH_DIR }
  const { status } = spawnSync(process.execPath, [CLI_SCRIPT, 'tune', samplePath('stats')], { env })

  expect(status).toBe(0)
  expect(fs.readdirSync(SCRATCH_DIR)).toEqual([])
})

// The Windows switch is in onnxruntime's source but not in its docs, so an upgrade could drop it unannounced.
test.each(['x64', 'arm64'])('onnxruntime for Windows on %s still knows the switch that we set', (arch) => {
  const binDir = path.join(require.resolve('onnxruntime-node'), '../../bin/napi-v6')
  expect(fs.readFileSync(path.join(binDir, 'win32', arch, 'onnxruntime.dll')).includes('ORT_RUNNING_UNIT_TESTS'))
    .toBe(true)
})
