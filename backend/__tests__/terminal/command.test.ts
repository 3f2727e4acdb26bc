import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import { PAGE_TYPES } from '@ctc/contract'
import { SAMPLE_LABELS } from '../../../__scripts/pages/sample'
import { CLI_SCRIPT } from '../../../__scripts/readerProcess'
import { samplePath } from '../samples'
import { CAR, SCRATCH_DIR, scratchFile } from './scratch'

/** The command as npm runs it for a user who is in the scratch folder. */
const run = (args: string[], nodeArgs: string[] = []) =>
  spawnSync(process.execPath, [...nodeArgs, CLI_SCRIPT, 'tune', ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: SCRATCH_DIR },
  })

const tuneOf = (...args: string[]) => {
  const { status, stdout, stderr } = run(['--json', ...args])
  expect({ status, stderr }).toMatchObject({ status: 0 })
  return JSON.parse(stdout)
}

const CLEAN = JSON.stringify({ ...CAR, game: 'fh5' }, null, 2)

beforeAll(() => {
  scratchFile('car.json', CLEAN)
})

describe('with photos', () => {
  test('no input tunes the sample car, each change from its true value, with progress apart from the JSON', () => {
    const { stdout, stderr } = run(['--style', 'handling', '--json'])
    const { car, changes, doubtful } = JSON.parse(stdout)
    const truth = Object.assign({}, ...PAGE_TYPES.map((page) => SAMPLE_LABELS[page].fields))

    expect(car).toMatchObject({ label: '2002 Nissan Silvia Spec-R', frontWeightPct: 52, drivetrain: 'RWD' })
    expect(changes.length).toBeGreaterThan(10)
    expect(changes.filter(({ field, from, to }) => from !== truth[field] || to === from)).toEqual([])
    expect(doubtful).toEqual([])
    expect(stderr).toContain('[10/10]')
  })

  test('a typed car joins them, and a file that is no photo is reported', () => {
    scratchFile('my tires.PNG', fs.readFileSync(samplePath('tires')))
    scratchFile('notes.txt', 'more grip')
    const { car, changes, warnings } = tuneOf('--style', 'rally', 'notes.txt', 'my tires.PNG', '--car', 'car.json')

    expect(car).toMatchObject(CAR)
    expect(changes).toContainEqual(expect.objectContaining({ field: 'tirePressureRear', from: 31.5, unit: 'psi' }))
    expect(warnings).toContainEqual(expect.stringMatching(/^notes.txt was not read/))
  })
})

describe('with a typed car', () => {
  test('the table gives each target with its reason, and a knob position where the range is unknown', () => {
    const { stdout } = run(['--style', 'Drift', '--car', 'car.json'])
    expect(stdout).toContain('402 hp / 300 kW, 3086 lb / 1400 kg, 52.5% front, RWD, FH5')
    expect(stdout).toMatch(/Rear acceleration +unknown +→ +100%\n +\w.+\./)
    expect(stdout).toMatch(/Front ride height +unknown +→ +a tenth/)
    expect(stdout).toContain('Required parts')
  })

  test('a metric game without --metric is told of the flag', () => {
    scratchFile('kmh.json', JSON.stringify({ ...CAR, values: { topSpeed: 280 }, units: { topSpeed: 'km/h' } }))
    expect(tuneOf('--car', 'kmh.json').notes).toContain('Your game shows km/h. If it has no psi, add --metric.')
  })

  test('--sheet prints the text to share, and nothing else', () => {
    const { stdout } = run(['--style', 'drift', '--car', 'car.json', '--sheet'])
    expect(stdout).toMatch(/^```\n.*\nStyle: Drift\n.*\nAccel +- +100%\n.*\n```\n$/s)
  })

  test('the JSON has the published shape', () => {
    const { car, values, ranges, changes, parts } = tuneOf(
      '--style',
      'dragCustom',
      '--strip',
      '600',
      '--metric',
      '--car',
      'car.json',
    )
    const change = {
      field: 'tirePressureFront',
      from: null,
      to: values.tirePressureFront,
      unit: 'bar',
      position: expect.any(Number),
      flagged: false,
    }

    expect(car).toMatchObject({ label: expect.any(String), ...CAR })
    expect(ranges.tirePressureFront).toEqual({ min: 1, max: 3.8 })
    expect(changes[0]).toMatchObject(change)
    expect(parts).toContainEqual(expect.objectContaining({ part: expect.any(String), kind: 'required' }))
  })

  test('neither the OCR libraries nor the server\'s are loaded', () => {
    const spy = scratchFile('spy.cjs', 'process.on("exit", () => console.error(Object.keys(require.cache).join()))')
    const { stderr } = run(['--car', 'car.json'], ['--require', spy])
    expect(stderr).toContain('commander')
    expect(stderr).not.toMatch(/node_modules.(sharp|onnxruntime|express)/)
  })

  test.each([
    ['with a byte-order mark and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['as UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
    ['as big-endian UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16()],
    [
      'loosely',
      '// My car\n{ powerKw: "300 kW", weightKg: "1,400", frontWeightPct: "52,5", drivetrain: \'rwd\', game: "FH5", }',
    ],
  ])('a file saved %s gives the same car', (_form, content) => {
    expect(tuneOf('--car', scratchFile('variant.json', content)).car).toMatchObject({ ...CAR, game: 'fh5' })
  })
})

test.each<[string, () => string[], RegExp]>([
  ['an unknown style', () => ['--style', 'fast'], /dragQuarter/],
  ['a strip of 0 m', () => ['--style', 'dragCustom', '--strip', '0'], /Strip length.*50 to 5000/],
  ['a missing photo', () => ['IMG_1.jpg'], /IMG_1.jpg: no such file/],
  ['a missing car file', () => ['--car', 'none.json'], /none.json: no such file/],
  ['an empty car file', () => ['--car', scratchFile('bad.json', '\n')], /bad.json is empty/],
  ['a bare decimal comma', () => ['--car', scratchFile('bad.json', '{\n"frontWeightPct": 52,5 }')], /line 2.*comma/],
  ['a huge car file', () => ['--car', scratchFile('bad.json', Buffer.alloc(1_000_000))], /over 256 KB/],
  [
    'no weight',
    () => ['--car', scratchFile('bad.json', JSON.stringify({ ...CAR, weightKg: undefined }))],
    /weightKg.*missing/,
  ],
])('%s fails with one line that names it', (_fault, args, message) => {
  const { status, stdout, stderr } = run(['--json', ...args()])
  expect({ status, stdout, lines: stderr.trim().split('\n') }).toEqual({
    status: 1,
    stdout: '',
    lines: [expect.stringMatching(message)],
  })
})

describe('a typed name, tires, gears and kept sliders', () => {
  const tuneFor = (car: object, style = 'dragQuarter') => {
    scratchFile('named.json', JSON.stringify({ ...CAR, ...car }))
    return tuneOf('--style', style, '--car', 'named.json')
  }

  test('a name brings the listed car’s facts', () => {
    const { car, gearing, values, notes } = tuneFor({ name: 'nevera', powerKw: 1427 })
    expect([car.label, gearing]).toEqual(['2021 Rimac Nevera', { topSpeedKmh: 430, gearsUsed: 1, isEstimate: true }])
    expect([values.finalDrive, values.gear1]).toEqual([undefined, undefined])
    expect(notes[0]).toMatch(/^Move the final drive until top gear’s line on the graph ends at \d+ mph/)
  })

  test('with no graph a road tune gives its share of one, and a bias leans it', () => {
    const [middle, leaned] = [{}, { bias: { balance: 2 } }].map((car) => tuneFor(car, 'balanced'))
    expect(middle.gearing.graphShare).toBe(0.92)
    expect(leaned.values.antirollRear).toBeGreaterThan(middle.values.antirollRear)
  })

  test('a name that fits several cars brings none, and says which', () => {
    const { car, warnings } = tuneFor({ name: 'BMW M3' })
    expect([car.label, warnings]).toEqual(['BMW M3', [expect.stringMatching(/The nearest: \d+ BMW M3; /)]])
  })

  test('a kept spring beyond the guessed ends is inside the range that is printed', () => {
    const { values, ranges } = tuneFor({ values: { springFront: 900, springRear: 200 }, keep: ['springRear'] })
    expect([values.springRear, ranges.springRear.min]).toEqual([200, 200])
  })

  test('the tune is for those tires and gears, around the kept sliders', () => {
    const values = { antirollFront: 15, antirollRear: 30, springFront: 700, springRear: 650, mechBalance: 0.53 }
    const tune = tuneFor({ tires: 'Semi-Slick', gears: 8, values, keep: ['antirollFront'] }, 'balanced')
    expect(tune).toMatchObject({ mechBalance: 0.55, gearing: { gearsUsed: 8 }, values: { antirollFront: 15 } })
    expect(tune.changes.map(({ field }) => field)).not.toContain('antirollFront')
    expect(tune.parts.map(({ part }) => part)).not.toContain('Semi-Slick Race Tire Compound')
  })
})
