export const BIAS_KEYS = ['balance', 'stiffness'] as const
export type BiasKey = typeof BIAS_KEYS[number]

/** From steady to eager, and from soft to stiff. The middle is the style as it stands. */
export const BIAS_STEPS = [-2, -1, 0, 1, 2]

/** The driver's taste, as one of `BIAS_STEPS` for each preference. One that is left out is in the middle. */
export type Bias = Partial<Record<BiasKey, number>>
