import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import sharp from 'sharp'
import { SAMPLE_LABELS } from '../../../__scripts/pages/sample'
import { CLI_SCRIPT } from '../../../__scripts/readerProcess'
import { samplePath } from '../samples'
import { SCRATCH_DIR, scratchFile } from './scratch'

jest.setTimeout(120_000)

const read = (...args: string[]) => spawnSync(process.execPath, [CLI_SCRIPT, 'read', ...args], {
  encoding: 'utf8',
  env: { ...process.env, INIT_CWD: SCRATCH_DIR },
})

const pixelsOf = async (file: string, [red, green, blue]: number[]) => {
  const { data, info } = await sharp(path.join(SCRATCH_DIR, file))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  return data
    .subarray(0, 3 * info.width * (info.height - 40))
    .filter((level, at) => at % 3 === 0 && level === red && data[at + 1] === green && data[at + 2] === blue).length
}

test('prints the readout, and marks the values on a picture', async () => {
  const { status, stdout } = read(samplePath('tires'), '--explain', 'tires.png')
  expect(status).toBe(0)
  expect(JSON.parse(stdout).fields.tirePressureFront.value).toBe(SAMPLE_LABELS.tires.fields.tirePressureFront)
  expect(await pixelsOf('tires.png', [0x35, 0xe6, 0x5a])).toBeGreaterThan(500)
})

test('prints a refusal with its cause, and still draws the photo', async () => {
  const photo = scratchFile('soft.jpg', await sharp(samplePath('tires')).blur(6).jpeg().toBuffer())
  const { status, stdout } = read(photo, '--explain', 'soft.png')
  expect(status).toBe(1)
  expect(JSON.parse(stdout).error).toMatchObject({ code: 'UNKNOWN_PAGE', cause: 'blurred' })
  expect(fs.existsSync(path.join(SCRATCH_DIR, 'soft.png'))).toBe(true)
})

test('never draws over the photo', () => {
  const photo = scratchFile('mine.png', 'my photo')
  expect(read(photo, '--explain', 'mine.png')).toMatchObject({ status: 1, stderr: expect.stringContaining('replace') })
  expect(fs.readFileSync(photo, 'utf8')).toBe('my photo')
})
