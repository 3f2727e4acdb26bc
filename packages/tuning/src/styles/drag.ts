import type { Dial, Recipe } from './recipe'

const DRIVEN_PSI: Dial = { base: 19, heavy: 1.5, power: -2 }
const FREE_ROLLING_PSI = 50
const SOFT_REBOUND: Dial = { base: 4, heavy: 0.5 }
const STIFF_REBOUND: Dial = { base: 12, heavy: 1 }
const FIRM_LOCK: Dial = { base: 94, power: 6 }

/**
 * The four strips differ in gearing alone. The dampers speed weight onto the rear tires,
 * or on a FWD car hold it on the front ones.
 */
export const DRAG: Recipe = {
  family: 'drag',
  surface: 'tarmac',
  biasKeys: [],
  usualTires: 'sport',
  dials: {
    tirePressureFront: { FWD: DRIVEN_PSI, RWD: FREE_ROLLING_PSI, AWD: { ...DRIVEN_PSI, base: 21 } },
    tirePressureRear: { FWD: FREE_ROLLING_PSI, RWD: DRIVEN_PSI, AWD: DRIVEN_PSI },
    camberFront: { FWD: -0.2, RWD: 0, AWD: -0.2 },
    camberRear: 0,
    toeFront: 0,
    toeRear: 0,
    caster: 7,
    rideHeightFront: 0,
    rideHeightRear: { FWD: 0.4, RWD: 0.25, AWD: 0.25 },
    reboundFront: { FWD: STIFF_REBOUND, RWD: SOFT_REBOUND, AWD: SOFT_REBOUND },
    reboundRear: { FWD: SOFT_REBOUND, RWD: STIFF_REBOUND, AWD: STIFF_REBOUND },
    aeroFront: 0,
    aeroRear: 0,
    diffFrontAccel: FIRM_LOCK,
    diffFrontDecel: 10,
    diffRearAccel: FIRM_LOCK,
    diffRearDecel: 20,
    diffCenterBalance: { base: 75, power: 2, nose: -3 },
  },
  springs: { kind: 'race', frontHz: 1.6, rearHz: 2.4 },
  bars: { total: { base: 96, heavy: 6 }, rearwardPct: { FWD: 10, RWD: 3, AWD: 5 } },
  bumpShare: { front: { FWD: 0.35, RWD: 2.75, AWD: 2.75 }, rear: { FWD: 2.75, RWD: 0.35, AWD: 0.35 } },
  gearing: { topSpeedShare: 1 },
  required: ['raceTransmission', 'raceDiff', 'raceSprings', 'frontBar', 'rearBar'],
  upgrades: [
    'dragTires',
    'widerRears',
    'widerFronts',
    'awdSwap',
    'enginePower',
    'weightReduction',
    'raceDriveline',
    'stockWing',
  ],
}
