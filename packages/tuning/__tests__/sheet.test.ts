import { SLIDER_KEYS, TUNING_PAGES } from '@ctc/contract'
import { confirmSetup, formatValue, mergeReadouts, setInGame, sharedText, sheetLines, TUNE_STYLES } from '../src'
import { ALL_BUT_TIRES, gameCar, setupOf, shoot, tune } from './game'

const NAME = '2020 Coupe'

const fromStats = (car = gameCar()) => confirmSetup(mergeReadouts([shoot(car, 'stats')]))

const optionsOf = (style) => ({ style, stripM: style === 'dragCustom' ? 800 : undefined, unitSystem: 'imperial' })

const textOf = (setup, style, name = NAME) =>
  sharedText({ name, options: optionsOf(style), setup, tune: tune(setup, style) })

const blockOf = (text: string, heading: string) =>
  text.split('\n\n').find((block) => block.startsWith(heading))?.split('\n').slice(1)

test('every slider has one place on the sheet, with the front one of a pair first', () => {
  const lines = TUNING_PAGES.flatMap((page) => sheetLines(page, SLIDER_KEYS)).map(({ fields }) => fields)
  const pairs = lines.filter((fields) => fields.length > 1)

  expect(lines.flat().sort()).toEqual([...SLIDER_KEYS].sort())
  expect(pairs).toEqual(pairs.map(([front]) => [front, front.replace('Front', 'Rear')]))
})

test('a setup is shared with every value in its unit and column', () => {
  const blocks = sharedText({ name: NAME, options: optionsOf('dragCustom'), setup: setupOf(gameCar()) }).split('\n\n')

  expect(blocks).toHaveLength(2 + TUNING_PAGES.length)
  expect([0, 2, 6, 10].flatMap((index) => blocks[index].split('\n'))).toEqual([
    '```',
    NAME,
    'Style: Custom drag, 800 m',
    'FH6, A 680, RWD, 52% front',
    '402 hp (300 kW), 3086 lb (1400 kg)',
    'TIRES          F            R',
    'Pressure       33.0 psi     33.0 psi',
    'SPRINGS        F            R',
    'Stiffness      759.4 lb/in  759.4 lb/in',
    'Ride height    5.4 in       5.4 in',
    'DIFFERENTIAL   F            R',
    'Accel          -            25%',
    'Decel          -            35%',
    '```',
  ])
})

test.each(TUNE_STYLES)('a ten-speed AWD %s tune has all its values and fits one Discord message', (style) => {
  const setup = setupOf(gameCar({ drivetrain: 'AWD' }, { gears: 10 }))
  const text = textOf(setup, style, 'x'.repeat(100))
  const numbers = tune(setup, style).changes.filter(({ to, byKnob }) => to !== null && !byKnob)

  expect(numbers.length).toBeGreaterThan(20)
  expect(numbers.filter(({ field, to, unit }) => !text.includes(formatValue(field, to, unit)))).toEqual([])
  expect(text).not.toMatch(/undefined|NaN/)
  expect(text.length).toBeLessThan(2000)
})

test('from one photo no guess passes for a number, in the tune or in the version that holds it', () => {
  const setup = fromStats()
  const state = setInGame(setup, tune(setup, 'topSpeed').changes)
  const planned = textOf(setup, 'topSpeed')
  const version = sharedText({ name: NAME, options: optionsOf('topSpeed'), setup: state })

  for (const text of [planned, version.replaceAll('*', '')]) {
    expect(text).toMatch(/Final drive +by graph\n.*Ride height +(min|\d+% along) .*Downforce +min +min/s)
    expect(blockOf(text, 'PARTS')).toContain('Race Spring and Dampers')
    expect(text).not.toContain('Wing')
    expect(text).toMatch(/6th gear.*\n.*across the graph/)
  }
  expect(planned).not.toContain('*')
  expect(version).toMatch(/psi\n.*Caster +7\.0°\*\n.*\n\* As planned, but not confirmed/s)
})

test.each(TUNE_STYLES)('padlocks take no slider or part from a shared %s tune', (style) => {
  const car = gameCar({ drivetrain: 'FWD' }, { locked: ALL_BUT_TIRES })
  const [stock, unseen] = [setupOf(car), fromStats(car)].map((setup) => textOf(setup, style))
  const cellsOf = (text: string) => ['PARTS', 'ALIGNMENT', 'ANTIROLL', 'SPRINGS', 'DAMPING', 'BRAKE', 'DIFFERENTIAL']
    .map((heading) => blockOf(text, heading)?.join(' ').split(/ +/))

  expect(cellsOf(stock)).toEqual(cellsOf(unseen))
  expect(stock).toMatch(/rift/.test(style) ? /RWD, .*Final drive.*Accel +- +100%/s : /Final drive.*Accel +\d+% +-/s)
})

test('what a value assumes, and how to use it, stands under its tab', () => {
  const text = textOf(fromStats(gameCar({ game: 'fh5', piClass: 'B' })), 'dragQuarter')

  expect(blockOf(text, 'GEARING').join()).toMatch(/with six gears.*Finish the pass in gear/)
  expect(blockOf(text, 'AERO').slice(1)).toEqual([expect.stringContaining('wing or bumper that adjusts')])
})

test('skipped parts are left out with their sliders, and the springs named are those on the car', () => {
  const setup = setupOf(gameCar({}, { springs: 'rally', locked: ['antirollFront', 'antirollRear'] }))
  const text = textOf({ ...setup, skipped: ['frontBar', 'rearBar'] }, 'balanced')

  expect(text).not.toMatch(/anti-?roll/i)
  expect(blockOf(text, 'PARTS').filter((part) => /Spring|Transmission/.test(part)))
    .toEqual(['Rally Spring and Dampers', 'Race Transmission'])
})

test('a typed name stays one line of plain text inside the fence', () => {
  const text = textOf(fromStats(), 'drift', 'Mine ```\n@everyone \u001b[2J**%{style}** $&')

  expect(text.split('\n').slice(0, 2)).toEqual(['```', 'Mine \'\'\' @everyone [2J**%{style}** $&'])
})
