import assert from 'node:assert'
import {
  type BySlider,
  DEFAULT_UNITS,
  PAGE_TYPES,
  type PageType,
  type Range,
  scaleOf,
  SLIDER_KEYS,
  SLIDERS,
} from '@ctc/contract'
import type { Build, Setting } from './build'
import { type Label, labelOf } from './label'
import type { Look } from './look'
import { PALETTES } from './palettes'
import { DESCRIBED_WORDING } from './tuning/wording'

/** Race parts fitted and left much as they came, so that every style has plenty to change. */
const VALUES: BySlider<number> = {
  tirePressureFront: 30, tirePressureRear: 31.5,
  finalDrive: 3.42, gear1: 4.14, gear2: 2.67, gear3: 1.82, gear4: 1.33, gear5: 1, gear6: 0.8,
  camberFront: -2, camberRear: -1.5, toeFront: 0, toeRear: -0.2, caster: 5,
  antirollFront: 24.6, antirollRear: 31.2,
  springFront: 742.5, springRear: 688, rideHeightFront: 5.4, rideHeightRear: 5.6,
  reboundFront: 11.8, reboundRear: 10.9, bumpFront: 7.4, bumpRear: 6.8,
  aeroFront: 118, aeroRear: 196,
  brakeBalance: 50, brakePressure: 100,
  diffRearAccel: 28, diffRearDecel: 35,
}

/** Race springs run from 40 to 200 N/m for each kg of the car. */
const SPRING_RANGE = { min: 270.6, max: 1353.1 }

const CAR_RANGES: BySlider<Range> = {
  springFront: SPRING_RANGE,
  springRear: SPRING_RANGE,
  rideHeightFront: { min: 4.3, max: 6.3 },
  rideHeightRear: { min: 4.5, max: 6.5 },
  aeroFront: { min: 93, max: 155 },
  aeroRear: { min: 147, max: 245 },
}

const sampleSettings = (): BySlider<Setting> => {
  const settings: BySlider<Setting> = {}
  for (const key of SLIDER_KEYS) {
    const { quantity } = SLIDERS[key]
    const unit = quantity && DEFAULT_UNITS.imperial[quantity]
    const range = CAR_RANGES[key] ?? scaleOf(key, unit).range
    const value = VALUES[key]
    assert(range, `${key} needs a range`)
    if (value !== undefined) {
      settings[key] = { value, unit, range, locked: false }
    }
  }
  return settings
}

/** The car on the bundled sample pages. */
export const SAMPLE_BUILD: Build = {
  car: { year: 2002, make: 'Nissan', model: 'Silvia Spec-R' },
  game: 'fh6',
  piValue: 684,
  drivetrain: 'RWD',
  power: { value: 412, unit: 'hp' },
  weight: { value: 2612, unit: 'lb' },
  frontWeightPct: 52,
  settings: sampleSettings(),
  speedUnit: 'mph',
  topSpeed: 176.4,
  topGearSpeed: 205,
  axisEndSpeed: 216,
  limiterRpm: 7600,
}

export const SAMPLE_LOOK: Look = {
  screenHeightPx: 1080,
  font: 'barlow',
  textSize: 27,
  capitals: false,
  boldValues: true,
  palette: PALETTES.harbour,
  decimalMark: '.',
  thousandsMark: ',',
  tireWord: 'Tire',
  statsScreen: 'currentCar',
  margin: 80,
  performanceWidth: 380,
  descriptionWidth: 440,
  rowHeight: 58,
  rowGap: 4,
  valueSide: 'right',
  padlockSide: 'right',
  unitPlace: 'heading',
  track: { share: 0.44, thickness: 7, filled: true, valueGap: 28 },
  knob: 'ring',
  marksDefault: true,
  graph: {
    height: 250,
    lineWidth: 4,
    banded: false,
    selectedColour: PALETTES.harbour.highlight,
    limiterColour: '#fa1e5a',
    underSliders: false,
  },
  wording: DESCRIBED_WORDING,
  padlock: 'solid',
  hasTrimmings: false,
  numbersMidAxis: true,
}

/** The truth of each file in mobile/assets/samples. */
export const SAMPLE_LABELS = Object.fromEntries(
  PAGE_TYPES.map((pageType) => [pageType, labelOf(SAMPLE_BUILD, SAMPLE_LOOK, pageType, `${pageType}.png`)]),
) as Record<PageType, Label>
