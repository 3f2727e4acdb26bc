import { execFileSync } from 'node:child_process'
import path from 'node:path'
import { judge } from '../../../__scripts/accuracy/measures'
import { type Level, sumTallies, type Tally } from '../../../__scripts/accuracy/scorer'
import { type PrintedTune, tuneFaults } from '../../../__scripts/accuracy/tuneFaults'
import { SAMPLE_LABELS } from '../../../__scripts/pages/sample'

describe('the floors', () => {
  const shortfalls = (tally: Partial<Tally>, level: Level) =>
    judge({ ...sumTallies([]), ...tally }, level).filter(({ shortfall }) => shortfall).map(({ name }) => name)

  test('pass figures that just meet them, and ignore what a folder cannot test', () => {
    expect(shortfalls({ fields: 100, right: 99, trusted: 95 }, 'steady')).toEqual([])
  })

  test('are lower for rough photos', () => {
    const tally = { fields: 100, right: 92, trusted: 92 }
    expect(shortfalls(tally, 'steady')).toEqual(['Fields right, with their unit'])
    expect(shortfalls(tally, 'rough')).toEqual([])
  })

  test('allow no trusted mistake at any level', () => {
    expect(shortfalls({ silentWrong: 1 }, 'rough')).toEqual(['Wrong or invented at confidence ≥ 0.7'])
  })
})

describe('checking a tune against its pages', () => {
  const tune: PrintedTune = {
    car: { label: '2002 Nissan Silvia Spec-R' },
    values: { tirePressureFront: 28, tirePressureRear: 31.5 },
    changes: [{ field: 'tirePressureFront', from: 30, to: 28 }],
  }
  const faultsWith = (patch: Partial<PrintedTune>) =>
    tuneFaults({ ...tune, ...patch }, [SAMPLE_LABELS.stats, SAMPLE_LABELS.tires])

  test('passes a right one', () => {
    expect(faultsWith({})).toEqual([])
  })

  test.each<[string, Partial<PrintedTune>]>([
    ['the car is 1994 Nissan Silvia', { car: { label: '1994 Nissan Silvia' } }],
    ['tirePressureFront changes from 38, but is 30', { changes: [{ field: 'tirePressureFront', from: 38, to: 28 }] }],
    [
      'tirePressureRear is listed, but stays at 31.5',
      { changes: [...tune.changes, { field: 'tirePressureRear', from: 31.5, to: 31.5 }] },
    ],
    ['tirePressureRear should change from 31.5 to 29', { values: { ...tune.values, tirePressureRear: 29 } }],
    [
      'aeroRear changes, but is locked or absent',
      { changes: [...tune.changes, { field: 'aeroRear', from: null, to: 200 }] },
    ],
  ])('finds that %s', (fault, patch) => {
    expect(faultsWith(patch)).toEqual([fault])
  })
})

test('without the reference material, the check says that it was skipped', () => {
  const env = { ...process.env, CTC_REFERENCE_DIR: path.join(__dirname, 'missing') }
  expect(
    execFileSync('npm', ['run', '-s', 'accuracy'], {
      cwd: path.join(__dirname, '../../..'),
      env,
      encoding: 'utf8',
      shell: true,
    }),
  ).toMatch(/^Skipped/)
}, 120_000)
