import { type BySlider, GEAR_KEYS, type SliderKey, type TuningPage } from '@ctc/contract'
import { mapValues } from 'es-toolkit'
import type { Random } from 'random-js'

// Nobody has seen the real pages, so these words are the drawer's own and never the reader's. In each list the first
// is what players describe, and the others are what the game could as well print.

const TAB_NAMES: Record<TuningPage, string[]> = {
  tires: ['Tires'],
  gearing: ['Gearing', 'Gears'],
  alignment: ['Alignment'],
  antiroll: ['Antiroll Bars', 'Anti-Roll Bars'],
  springs: ['Springs'],
  damping: ['Damping', 'Dampers'],
  aero: ['Aero'],
  brakes: ['Brake', 'Brakes'],
  diff: ['Differential', 'Diff'],
}

/** A heading, the words over the two ends of its tracks, and its rows. */
export interface Section {
  heading: string
  ends: [low: string, high: string]
  rows: [key: SliderKey, label: string][]
}

/** What the Tune menu says, and in which order. */
export interface Wording {
  title: string
  tabs: Record<TuningPage, string>
  sections: Record<TuningPage, Section[]>
}

/** Settles one of several ways to word something. */
type Choose = <T>(choices: T[]) => T

const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th', '6th', '7th', '8th', '9th', '10th']

const sectionsOf = (choose: Choose): Wording['sections'] => {
  const section = (headings: string[], ends: string, labels: BySlider<string>): Section => ({
    heading: choose(headings),
    ends: ends.split(' ') as Section['ends'],
    rows: Object.entries(labels) as Section['rows'],
  })
  const [front, rear] = choose([
    ['Front', 'Rear'],
    ['Front', 'Rear'],
    ['Front', 'Rear'],
    ['Front Axle', 'Rear Axle'],
  ])
  const gear = choose([
    (n: number) => ORDINALS[n],
    (n: number) => `${ORDINALS[n]} Gear`,
    (n: number) => `Gear ${n + 1}`,
  ])
  const damper = choose([' Stiffness', '', ' Damping', ' Rate'])
  const angle = choose(['', '', ' Angle'])
  const axle = choose(['', '', ' Differential', ' Axle'])
  const [accel, decel] = choose([['Acceleration', 'Deceleration'], ['Accel', 'Decel'], ['Accel. Lock', 'Decel. Lock']])
  const [balance, pressure] = choose([
    ['Braking Force', 'Braking Force'],
    ['Brake Balance', 'Brake Pressure'],
    ['Brakes', 'Brakes'],
  ])
  return {
    tires: [section(['Tire Pressure', 'Pressure', 'Cold Tire Pressure', 'Inflation'], 'Low High', {
      tirePressureFront: front,
      tirePressureRear: rear,
    })],
    gearing: [section(['Forward Gears', 'Gear Ratios', 'Gears', 'Transmission'], 'Speed Acceleration', {
      finalDrive: choose(['Final Drive', 'Final Drive Ratio', 'Final']),
      ...Object.fromEntries(GEAR_KEYS.map((key, index) => [key, gear(index)])),
    })],
    alignment: [
      section([`Camber${angle}`], 'Negative Positive', { camberFront: front, camberRear: rear }),
      section([`Toe${angle}`], 'In Out', { toeFront: front, toeRear: rear }),
      section(['Front Caster', 'Caster', 'Castor'], 'Low High', { caster: choose(['Angle', 'Angle', 'Front']) }),
    ],
    antiroll: [section(['Antiroll Bars', 'Anti-Roll Bars', 'Anti-Roll Stiffness', 'Stabilisers'], 'Soft Stiff', {
      antirollFront: front,
      antirollRear: rear,
    })],
    springs: [
      section(['Springs', 'Spring Rate', 'Spring Stiffness'], 'Soft Stiff', { springFront: front, springRear: rear }),
      section(['Ride Height', 'Height', 'Ground Clearance'], 'Low High', {
        rideHeightFront: front,
        rideHeightRear: rear,
      }),
    ],
    damping: [
      section([`Rebound${damper}`], 'Soft Stiff', { reboundFront: front, reboundRear: rear }),
      section([`Bump${damper}`, `Bump${damper}`, 'Compression'], 'Soft Stiff', { bumpFront: front, bumpRear: rear }),
    ],
    aero: [section(['Downforce', 'Down Force', 'Aero Downforce', 'Wings'], 'Speed Cornering', {
      aeroFront: front,
      aeroRear: rear,
    })],
    brakes: [
      section([balance], 'Rear Front', { brakeBalance: choose(['Balance', 'Balance', 'Bias']) }),
      section([pressure], 'Low High', { brakePressure: 'Pressure' }),
    ],
    diff: [
      section([`Front${axle}`], 'Low High', { diffFrontAccel: accel, diffFrontDecel: decel }),
      section([`Rear${axle}`], 'Low High', { diffRearAccel: accel, diffRearDecel: decel }),
      section(['Center', 'Centre', 'Center Differential'], 'Front Rear', {
        diffCenterBalance: choose(['Balance', 'Balance', 'Torque Split']),
      }),
    ],
  }
}

const wordingBy = (choose: Choose): Wording => ({
  title: 'Tune',
  tabs: mapValues(TAB_NAMES, choose),
  sections: sectionsOf(choose),
})

/** The menu as players describe it. */
export const DESCRIBED_WORDING = wordingBy((choices) => choices[0])

/** Other words, with the sections in any order. Now and then a pair of rows changes places too. */
export const randomWording = (random: Random): Wording => {
  const wording = wordingBy((choices) => random.pick(choices))
  const swapsRows = random.bool(0.15)
  const reordered = (section: Section) =>
    swapsRows && section.rows.length === 2 ? { ...section, rows: section.rows.toReversed() } : section
  return { ...wording, sections: mapValues(wording.sections, (onPage) => random.shuffle(onPage.map(reordered))) }
}

/** Help text, full on purpose of the headings, rows, units and numbers that a reader looks for. */
export const DESCRIPTIONS: Record<TuningPage, string> = {
  tires:
    'Tire pressure sets how much rubber meets the road. Aim for about 32.0 PSI or 2.2 BAR once warm. '
    + 'Front and Rear need not match.',
  gearing:
    'Final Drive scales every gear at once. A ratio such as 4.10 favours Acceleration, and 2.80 favours Top Speed.',
  alignment:
    'Negative Camber near -1.5° keeps the outer wheels flat in a bend. Toe Out sharpens turn-in. '
    + 'Front Caster above 5.0 steadies the steering.',
  antiroll:
    'Antiroll Bars resist lean. Stiff at the Front adds understeer, and Stiff at the Rear adds oversteer. '
    + 'Move them by 2.50 at a time.',
  springs:
    'Springs carry the weight of the car. Soft ones follow bumps. '
    + 'Lower the Ride Height by 0.5 IN or 1.2 CM at a time, until it scrapes.',
  damping:
    'Damping calms the Springs. Keep Bump Stiffness near 60% of Rebound Stiffness, at the Front and at the Rear.',
  aero: 'Downforce trades Speed for Cornering. Another 50 LB or 23 KGF at the Rear settles the car in fast bends.',
  brakes:
    'Braking Force is shared between the axles. A Balance of 50% is even. Pressure over 100% locks the wheels sooner.',
  diff:
    'Acceleration and Deceleration set how firmly an axle locks. '
    + 'A Center Balance of 65% sends most of the Power to the Rear.',
}

export const LOCKED_NOTE = 'Install an upgrade to unlock this setting.'
