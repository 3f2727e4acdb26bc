import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import type { Readout } from '@ctc/contract'
import type { Truth } from '../../../__scripts/accuracy/labels'
import { judge, type Showing } from '../../../__scripts/accuracy/measures'
import { type Check, scorePicture } from '../../../__scripts/accuracy/score'
import { type PrintedTune, tuneFaults } from '../../../__scripts/accuracy/tuneFaults'
import { SAMPLE_LABELS } from '../../../__scripts/pages/sample'
import { samplePath } from '../samples'
import { SCRATCH_DIR, scratchFile } from '../terminal/scratch'

describe('the targets', () => {
  const shortfalls = (measure: Check['measure'], passed: number, count: number, showing: Showing) =>
    judge(Array.from({ length: count }, (_, index) => ({ measure, passed: index < passed, detail: '' })), showing)
      .flatMap(({ shortfall }) => shortfall ?? [])

  test.each<[Check['measure'], number, number, Showing]>([
    ['right', 47, 50, 'couch'],
    ['trusted', 20, 32, 'shaken'],
    ['carFirst', 0, 1, 'shaken'],
    ['graph', 0, 1, 'shaken'],
    ['right', 0, 32, 'covered'],
  ])('fail "%s" at %i of %i in the %s scene', (...run) => {
    expect(shortfalls(...run)).toHaveLength(1)
  })

  test('are lower for hard scenes', () => {
    expect(shortfalls('right', 470, 500, 'shaken')).toEqual([])
  })

  test('allow no trusted mistake in any scene', () => {
    expect(shortfalls('honest', 0, 1, 'shaken')).toEqual(['must be 0'])
  })
})

describe('scoring a picture', () => {
  const mistakesIn = (patch: Partial<Readout>) =>
    scorePicture(SAMPLE_LABELS.tires as Truth, {
      pageType: 'tires',
      fields: {},
      locked: [],
      ranges: {},
      candidates: [],
      ...patch,
    }).filter(({ measure }) => measure === 'honest').length

  test.each<[string, number, Partial<Readout>]>([
    ['the right value', 0, { fields: { tirePressureFront: { value: 30, unit: 'psi', confidence: 0.9 } } }],
    ['a wrong value in doubt', 0, { fields: { tirePressureFront: { value: 38, unit: 'psi', confidence: 0.6 } } }],
    ['a wrong value', 1, { fields: { tirePressureFront: { value: 38, unit: 'psi', confidence: 0.9 } } }],
    ['a wrong unit', 1, { fields: { tirePressureFront: { value: 30, unit: 'bar', confidence: 0.9 } } }],
    ['an invented row', 1, { fields: { caster: { value: 5, confidence: 0.9 } } }],
    ['a false knob', 1, { fields: { tirePressureFront: { value: 30, unit: 'psi', confidence: 0.5, position: 0.9 } } }],
    ['a false padlock', 1, { locked: ['tirePressureRear'] }],
    ['another car', 1, { candidates: [{ label: '2005 BMW M3', score: 0.9 }] } as Partial<Readout>],
  ])('counts %s as %i trusted mistakes', (_, count, patch) => {
    expect(mistakesIn(patch)).toBe(count)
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

test('a folder of one\'s own is scored, and a wrong reading fails the run', () => {
  scratchFile('tires.png', fs.readFileSync(samplePath('tires')))
  const fields = { tirePressureFront: 30, tirePressureRear: 29 }
  scratchFile('labels.json', JSON.stringify([{ file: 'tires.png', pageType: 'tires', fields }]))
  const { status, stdout, stderr } = spawnSync('npm', ['run', '-s', 'accuracy', '--', '--folder', SCRATCH_DIR], {
    cwd: path.join(__dirname, '../../..'),
    encoding: 'utf8',
    shell: true,
  })
  expect(stdout).toContain('50% (1/2)')
  expect(stderr).toContain('tirePressureRear is 29, read 31.5 psi')
  expect(status).toBe(1)
}, 120_000)
