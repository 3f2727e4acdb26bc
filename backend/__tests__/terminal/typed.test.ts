import { generateTune, parseCar, type TuneStyle } from '@ctc/tuning'
import { gatherCar } from '@/terminal/gatherCar'
import { tuneJson } from '@/terminal/tuneJson'
import { tuneText } from '@/terminal/tuneText'
import { matchTypedName } from '@/terminal/typedName'
import { CAR } from './scratch'

describe('a shortened name', () => {
  const match = (name: string, more = {}) => matchTypedName(parseCar({ ...CAR, ...more }), name)

  test.each([
    ['unimog', {}, '2014 Mercedes-Benz Unimog U5023'],
    ['Hummer EV', {}, '2022 GMC HUMMER EV Pickup'],
    ['2005 M3', {}, '2005 BMW M3'],
    ['Porsche 911 GT3 RS', { powerKw: 386, weightKg: 1450 }, '2023 Porsche 911 GT3 RS'],
  ])('%s is the one car that it can mean', (name, more, label) => {
    expect(match(name, more)).toMatchObject({ typed: { listed: { label } }, warnings: [] })
  })

  test('a nickname whose words are in one listed name is not that car', () => {
    expect(match('Hill Climb').typed.listed).toBeUndefined()
  })

  test.each(['my car', 'Tesla Model S'])('%s is no listed car, and none is suggested', (name) => {
    const { typed, warnings } = match(name)
    expect([typed.listed, warnings]).toEqual([undefined, [expect.stringMatching(/come from it\.$/)]])
  })
})

const outputOf = (typed: object, style: TuneStyle, unitSystem: 'imperial' | 'metric' = 'imperial') => {
  const car = gatherCar({ read: [], refused: [] }, parseCar({ ...CAR, ...typed }))
  const tune = generateTune(car.setup, { style, unitSystem })
  return { text: tuneText(car, { style, unitSystem }, tune), ...tuneJson(car, tune) }
}

test('the heading has one system of units in a metric game', () => {
  expect(outputOf({}, 'balanced', 'metric').text).toMatch(/^Your car\n300 kW, 1400 kg, .*\n.*\n.* km\/h/)
})

test('the balance that the panel will read is said once', () => {
  const values = { antirollFront: 48, antirollRear: 23, springFront: 400, springRear: 900, mechBalance: 0.55 }
  expect(outputOf({ values }, 'balanced').notes.filter((note) => note.includes('Mech. Balance')))
    .toEqual([expect.stringContaining('The new springs then take it to')])
})

test('a drift tune that waits for its swap says that the differential is still to come', () => {
  const notesOf = (drivetrain: string) => outputOf({ drivetrain }, 'drift').notes.join()
  expect(notesOf('FWD')).toMatch(/run this again .* to tune: Differential\./)
  expect(notesOf('RWD')).not.toContain('run this again')
})
