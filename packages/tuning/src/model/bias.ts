import type { Range } from '@ctc/contract'
import { range } from 'es-toolkit'

export const BIAS_KEYS = ['balance', 'stiffness'] as const
export type BiasKey = typeof BIAS_KEYS[number]

/** From steady to eager, and from soft to stiff. The middle is the style as it stands. */
export const BIAS_RANGE: Range = { min: -2, max: 2 }
export const BIAS_STEPS = range(BIAS_RANGE.min, BIAS_RANGE.max + 1)

/** The driver's taste, as one of `BIAS_STEPS` for each preference. One that is left out is in the middle. */
export type Bias = Partial<Record<BiasKey, number>>
