/** Format 1 kept guesses beside what the Gearing tab had shown. */
export interface OldSpeeds {
  speedPerRatioMs?: number
  speedPerFinalDriveMs?: number
  speedSource?: 'graph' | 'assumed'
  /** The panel's figure or, where the gears had capped that, 43 km/h × ∛kW. */
  topSpeedMs?: number
}

const GUESSED_MS_PER_ROOT_KW = 43 / 3.6

/** Only what was read becomes evidence. */
export const convertSpeeds = (old: OldSpeeds, powerKw: number) => {
  const { speedPerRatioMs, speedPerFinalDriveMs, speedSource, topSpeedMs } = old
  const wasRead = topSpeedMs && Math.abs(topSpeedMs - GUESSED_MS_PER_ROOT_KW * Math.cbrt(powerKw)) > 1e-6
  return {
    ...speedSource === 'graph' && { speedPerRatioMs, speedPerFinalDriveMs },
    ...wasRead && { topSpeedMs: { value: topSpeedMs, sliders: {} } },
  }
}
