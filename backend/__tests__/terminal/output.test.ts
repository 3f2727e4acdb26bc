import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import { text } from 'node:stream/consumers'
import { CLI_SCRIPT } from '../../../__scripts/readerProcess'
import { samplePath } from '../samples'
import { CAR, scratchFile } from './scratch'

const typedCar = ['tune', '--car', scratchFile('car.json', JSON.stringify(CAR))]
const start = (args: string[]) => spawn(process.execPath, [CLI_SCRIPT, ...args])

test('the tune still comes when nobody reads the progress', async () => {
  const child = start(['tune', samplePath('stats'), samplePath('tires'), samplePath('brakes')])
  child.stderr.destroy()
  const [tune, exit] = await Promise.all([text(child.stdout), once(child, 'exit')])

  expect(exit).toEqual([0, null])
  expect(tune).toContain('Silvia')
}, 60_000)

test('a closed pipe fails quietly', async () => {
  const child = start(typedCar)
  child.stdout.destroy()
  expect(await Promise.all([text(child.stderr), once(child, 'exit')])).toEqual(['', [1, null]])
})

test.each([[typedCar], [['--help']]])('output that cannot be written fails, and says so', (args) => {
  const readOnly = fs.openSync(scratchFile('tune.txt', ''), 'r')
  const { status, stderr } = spawnSync(process.execPath, [CLI_SCRIPT, ...args], { stdio: ['ignore', readOnly, 'pipe'] })
  fs.closeSync(readOnly)

  expect([status, String(stderr)]).toEqual([1, expect.stringMatching(/^Cannot write to standard output/)])
})
