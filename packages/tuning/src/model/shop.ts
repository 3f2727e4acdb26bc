/** The parts that a tune can name, under the shop's sections and in its order. `catalog.ts` says what each does. */
export const SHOP = [
  { section: 'engine', parts: ['enginePower', 'driftPower'] },
  {
    section: 'platform',
    parts: ['raceBrakes', 'raceSprings', 'rallySprings', 'driftSprings', 'frontBar', 'rearBar', 'weightReduction'],
  },
  {
    section: 'drivetrain',
    parts: [
      'sportTransmission', 'raceTransmission', 'sixSpeed', 'sevenSpeed', 'eightSpeed', 'nineSpeed', 'tenSpeed',
      'raceDriveline', 'raceDiff', 'rallyDiff', 'driftDiff', 'offroadDiff',
    ],
  },
  {
    section: 'tires',
    parts: [
      'sportTires', 'semiSlicks', 'slicks', 'driftTires', 'rallyTires', 'offroadTires', 'dragTires',
      'widerFronts', 'widerRears', 'trackWidth',
    ],
  },
  { section: 'aero', parts: ['frontAero', 'rearAero', 'stockWing'] },
  { section: 'conversions', parts: ['rwdSwap', 'awdSwap'] },
] as const

export type ShopSection = typeof SHOP[number]['section']
export type PartKey = typeof SHOP[number]['parts'][number]
