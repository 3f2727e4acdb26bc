import type { SliderKey, TuningPage } from '@ctc/contract'

export const TAB_NAMES: Record<TuningPage, string> = {
  tires: 'Tires',
  gearing: 'Gearing',
  alignment: 'Alignment',
  antiroll: 'Antiroll Bars',
  springs: 'Springs',
  damping: 'Damping',
  aero: 'Aero',
  brakes: 'Brake',
  diff: 'Differential',
}

/** The words over the two ends of a section's tracks, by the slider that opens the section. */
export const END_WORDS: Partial<Record<SliderKey, [low: string, high: string]>> = {
  tirePressureFront: ['Low', 'High'],
  finalDrive: ['Speed', 'Acceleration'],
  camberFront: ['Negative', 'Positive'],
  toeFront: ['In', 'Out'],
  caster: ['Low', 'High'],
  antirollFront: ['Soft', 'Stiff'],
  springFront: ['Soft', 'Stiff'],
  rideHeightFront: ['Low', 'High'],
  reboundFront: ['Soft', 'Stiff'],
  bumpFront: ['Soft', 'Stiff'],
  aeroFront: ['Speed', 'Cornering'],
  brakeBalance: ['Rear', 'Front'],
  brakePressure: ['Low', 'High'],
  diffFrontAccel: ['Low', 'High'],
  diffRearAccel: ['Low', 'High'],
  diffCenterBalance: ['Front', 'Rear'],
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
