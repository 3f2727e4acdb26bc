import { spawnSync } from 'node:child_process'
import request from 'supertest'
import { CLI_SCRIPT, startReader } from '../../../__scripts/readerProcess'
import { samplePath } from '../samples'
import { SCRATCH_DIR, scratchFile } from '../terminal/scratch'
import { postPhoto } from './postPhoto'

// The OCR workers take this computer for an Intel Mac, for which ONNX Runtime has no build.
const INTEL_MAC = scratchFile('intelMac.cjs', `require('node:worker_threads').isMainThread
  || Object.defineProperties(process, { platform: { value: 'darwin' }, arch: { value: 'x64' } })`)
const settings = { NODE_OPTIONS: `--require ${JSON.stringify(INTEL_MAC)}`, CTC_READER_THREADS: '1', CTC_PORT: '0' }

test('the app is still served, and a photo is answered with the remedy', async () => {
  scratchFile('index.html', 'The app')
  const server = await startReader({ webDir: SCRATCH_DIR, settings: { ...settings, CTC_LOG_LEVEL: 'error' } })
  try {
    await request(server.url).get('/').expect(200, 'The app')
    const { body } = await postPhoto(server.url, samplePath('stats')).expect(501)
    expect(body.error).toEqual({ code: 'NO_READER', message: expect.stringMatching(/It needs .* by its name\.$/) })
    expect(body.error.message).not.toContain('onnxruntime')
  } finally {
    await server.stop()
  }
})

test.each(['serve', 'tune'])('%s stops with the remedy, and no stack trace', (command) => {
  const env = { ...process.env, ...settings }
  const { status, stdout, stderr } = spawnSync(process.execPath, [CLI_SCRIPT, command], { env, timeout: 50_000 })
  expect([status, String(stdout)]).toEqual([1, ''])
  expect(String(stderr)).toMatch(/It needs .*\nThe system said: .*onnxruntime_binding.*\n$/)
  expect(String(stderr)).not.toMatch(/^\s+at /m)
})
