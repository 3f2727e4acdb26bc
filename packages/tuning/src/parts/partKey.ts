/** The parts that a tune can name. A setup lists them, and `catalog.ts` says what each does to a setup. */
export type PartKey
  = | 'raceSprings' | 'rallySprings' | 'driftSprings' | 'frontBar' | 'rearBar' | 'sportTransmission'
    | 'raceTransmission' | 'sixSpeed' | 'sevenSpeed' | 'eightSpeed' | 'nineSpeed' | 'tenSpeed' | 'raceDiff'
    | 'driftDiff' | 'rallyDiff' | 'offroadDiff' | 'raceBrakes' | 'frontAero' | 'rearAero' | 'stockWing' | 'rwdSwap'
    | 'awdSwap' | 'sportTires' | 'semiSlicks' | 'slicks' | 'dragTires' | 'driftTires' | 'rallyTires' | 'offroadTires'
    | 'widerRears' | 'widerFronts' | 'trackWidth' | 'weightReduction' | 'enginePower' | 'driftPower' | 'raceDriveline'
