import {
  type BySlider,
  type PageType,
  type Readout,
  scaleOf,
  SLIDERS,
  slidersOn,
  TUNING_PAGES,
  type Unit,
} from '@ctc/contract'
import { gearRatios, mergeReadouts } from '@ctc/tuning'
import * as GarageService from '@/services/GarageService'

export const CAR_NAME = '2005 BMW M3'

export const FIGURES = {
  powerKw: 248,
  weightKg: 1549,
  frontWeightPct: 50,
  drivetrain: 'RWD',
  game: 'fh6',
  piClass: 'B',
  piValue: 554,
}

export const VALUES: BySlider<number> = {
  tirePressureFront: 36, tirePressureRear: 24,
  finalDrive: 3.62, gear1: 4.14, gear2: 2.67, gear3: 1.82, gear4: 1.33, gear5: 1, gear6: 0.8,
  camberFront: -0.3, camberRear: -3, toeFront: 0.6, toeRear: 0.5, caster: 4,
  antirollFront: 50, antirollRear: 5,
  springFront: 1500, springRear: 400, rideHeightFront: 6, rideHeightRear: 6,
  reboundFront: 4, reboundRear: 18, bumpFront: 2, bumpRear: 12,
  aeroFront: 110, aeroRear: 150,
  brakeBalance: 30, brakePressure: 160,
  diffRearAccel: 10, diffRearDecel: 80,
}

/** The ends that the game does not print. */
export const TRUE_RANGES = {
  springFront: { min: 353.8, max: 1769 },
  springRear: { min: 353.8, max: 1769 },
  rideHeightFront: { min: 4.8, max: 6.4 },
  rideHeightRear: { min: 4.8, max: 6.4 },
  aeroFront: { min: 100, max: 166 },
  aeroRear: { min: 130, max: 282 },
}

const UNITS: Record<string, Unit> = { pressure: 'psi', springRate: 'lb/in', height: 'in', downforce: 'lb' }

export const rangeOf = (key) => TRUE_RANGES[key] ?? scaleOf(key, UNITS[SLIDERS[key].quantity]).range

/** What the gear graph shows for these gears. */
export const topGearMph = (values) => 565 / (values.finalDrive * gearRatios(values).at(-1))

const readoutOf = (pageType: PageType, fields, locked = []): Readout => ({
  pageType,
  fields,
  locked,
  ranges: {},
  candidates: [],
  gearList: { endSeen: true },
})

const tuningReadout = (page, values, locked) => {
  const open = slidersOn(page).filter((key) => key in values && !locked.includes(key))
  const fields = Object.fromEntries(
    open.map((key) => {
      const { min, max } = rangeOf(key)
      return [
        key,
        {
          value: values[key],
          confidence: 1,
          unit: UNITS[SLIDERS[key].quantity],
          position: (values[key] - min) / (max - min),
        },
      ]
    }),
  )
  const speeds = page === 'gearing' && {
    topSpeed: { value: 168, confidence: 1, unit: 'mph' },
    topGearSpeed: { value: topGearMph(values), confidence: 1, unit: 'mph' },
  }
  return readoutOf(
    page,
    { ...fields, ...speeds },
    locked.filter((key) => SLIDERS[key].page === page),
  )
}

/** Stores a car as if its ten pages had been shot and confirmed. With `carId`, these are new shots of that car. */
export const addCar = ({
  name = CAR_NAME,
  figures = {},
  values = VALUES,
  locked = [],
  carId = undefined,
  candidate = undefined,
} = {}): Promise<string> => {
  const stats = readoutOf(
    'stats',
    Object.fromEntries(
      Object.entries({ ...FIGURES, ...figures }).map(([key, value]) => [key, { value, confidence: 1 }]),
    ),
  )
  const readout = mergeReadouts([stats, ...TUNING_PAGES.map((page) => tuningReadout(page, values, locked))])
  return GarageService.saveReadout({ carId, identity: { name, candidate }, readout })
}
