import { MILE_M, type Range } from '@ctc/contract'

export const TUNE_STYLES = [
  'dragQuarter',
  'dragHalf',
  'dragMile',
  'dragCustom',
  'topSpeed',
  'balanced',
  'handling',
  'drift',
  'compDrift',
  'rally',
  'crossCountry',
] as const
export type TuneStyle = typeof TUNE_STYLES[number]

export const STRIP_RANGE_M: Range = { min: 50, max: 5000 }

const STRIPS_M: Partial<Record<TuneStyle, number>> = { dragQuarter: MILE_M / 4, dragHalf: MILE_M / 2, dragMile: MILE_M }

/** The length of a drag style's strip. Other styles have none. */
export const stripLengthM = (style: TuneStyle, customM?: number): number | undefined =>
  style === 'dragCustom' ? customM : STRIPS_M[style]
