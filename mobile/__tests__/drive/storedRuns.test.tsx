import { unpackSamples } from '@ctc/telemetry'
import { fireEvent, screen } from '@testing-library/react-native'
import { read } from '@/database/connection'
import { challenges } from '@/database/tables/challenges'
import { sampleChunks } from '@/database/tables/runs'
import * as ChallengeService from '@/services/ChallengeService'
import * as DynoRoomService from '@/services/DynoRoomService'
import * as RunService from '@/services/RunService'
import * as VerdictService from '@/services/VerdictService'
import { firstColumn, restoreDump, upgrade } from '../support/dumps'
import { rawDatabase, rowCount } from '../support/sqliteEngine'
import { addDrivenCar, addRun, openStep, press, recordOnly } from './support'

describe('a damaged run', () => {
  beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation())

  test.each([['summary', '{"car":'], ['verdict', '{}'], ['drivenCar', '7']])(
    'with %s as %s costs only itself, and can be deleted',
    async (column, json) => {
      const carId = await addDrivenCar()
      await addRun(carId)
      rawDatabase().run(`UPDATE runs SET ${column} = ? WHERE id = ?`, [json, await addRun(carId)])
      expect((await DynoRoomService.open(carId)).passes).toHaveLength(1)

      await openStep('Review')
      await screen.findByText('How did it feel?')
      const [latest] = await screen.findAllByRole('button', { name: /^Drag/ })
      fireEvent.press(latest)
      await press(/^Delete/)
      await press('Delete')
      await screen.findByText('Latest run')
      expect(rowCount('runs')).toBe(1)
    },
  )

  test('that was cut off does not hold up the others, and cut samples cost only their second', async () => {
    const carId = await addDrivenCar()
    rawDatabase().run('UPDATE runs SET drivenCar = \'{\' WHERE id = ?', [await recordOnly(carId)])
    const runId = await recordOnly(carId)
    rawDatabase().run('UPDATE sampleChunks SET samples = substr(samples, 1, length(samples) - 52)')
    rawDatabase().run('INSERT INTO sampleChunks VALUES (?, 1, \'cut\')', [runId])
    await VerdictService.finishInterrupted()

    expect(firstColumn('SELECT status FROM runs ORDER BY startedAt')).toEqual(['recording', 'saved'])
  })
})

test('a damaged challenge is set again', async () => {
  const carId = await addDrivenCar()
  await addRun(carId)
  const day = await ChallengeService.open({ carId, date: '2030-05-17' })
  rawDatabase().run('UPDATE challenges SET terms = \'{"model":\', saved = \'[]\'')

  expect(await ChallengeService.open({ carId, date: '2030-05-17' })).toEqual(day)
})

test('a run that format 2 left unfinished is summed up from its two seconds of samples', async () => {
  restoreDump(2)
  const [runId] = firstColumn('SELECT runId FROM sampleChunks') as string[]
  rawDatabase().run('UPDATE runs SET status = \'recording\', summary = NULL, verdict = NULL WHERE id = ?', [runId])
  await upgrade()

  expect((await RunService.load(runId)).summary).toMatchObject({ durationMs: 1983, topGear: 1, maxDriftDeg: 0 })
})

test('format 2\'s samples keep each wheel\'s figures, and have no boost', async () => {
  restoreDump(2)
  const stored = Buffer.from(firstColumn('SELECT samples FROM sampleChunks').at(-1), 'base64')
  const lastWheels = new Float32Array(new Uint8Array(stored).buffer).slice(-16)
  await upgrade()

  const last = unpackSamples((await read((db) => db.select().from(sampleChunks))).at(-1).samples).at(-1)
  expect([last.slipRatio, last.slipAngle, last.wheelRadS, last.travel, last.boostPsi].flat())
    .toEqual([...lastWheels, 0])
})

describe('format 1', () => {
  const stored = () => read((db) => db.select().from(challenges))

  test('keeps a run with its strip, its curve and the day\'s challenge', async () => {
    restoreDump(1)
    rawDatabase().run('UPDATE challenges SET bestMs = 18000')
    const [style] = firstColumn('SELECT style FROM setups WHERE id IN (SELECT setupId FROM runs)')
    await upgrade()

    const [{ carId, date }] = await stored()
    expect(await RunService.load(firstColumn('SELECT id FROM runs')[0] as string)).toMatchObject({
      run: { style },
      verdict: { result: { timeMs: 11_719 } },
      dyno: { peakPower: { rpm: 6750 } },
    })
    expect(await ChallengeService.open({ carId, date }))
      .toMatchObject({ challenge: { bestMs: 18_000, terms: { targetMs: 18_575 } } })
  })

  test.each([
    [3.42, 11_719],
    [3.47, null],
  ])('checks the proof of a final drive of %p again', async (finalDrive, provenMs) => {
    restoreDump(1)
    rawDatabase().run(`UPDATE challenges SET
      terms = json_set(terms, '$.stripM', 402.336), bestMs = 11000, savedGearing = '{"finalDrive":${finalDrive}}',
      savedSetupId = (SELECT setupId FROM runs), provenRunId = (SELECT id FROM runs)`)
    await upgrade()

    expect(await stored()).toMatchObject([{
      saved: { values: { finalDrive }, virtualMs: 11_000 },
      provenMs,
      provenRunId: provenMs && expect.any(String),
    }])
  })
})
