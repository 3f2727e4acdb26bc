import type { TextKey } from '../text/english'

interface KnobStop {
  position: number
  phrase: TextKey
}

/** The places on a track that a player can find by eye. */
const KNOB_STOPS: KnobStop[] = [
  { position: 0, phrase: 'KNOB_LEFT' },
  { position: 0.05, phrase: 'KNOB_NEAR_LEFT' },
  { position: 0.1, phrase: 'KNOB_TENTH' },
  { position: 0.15, phrase: 'KNOB_SEVENTH' },
  { position: 0.2, phrase: 'KNOB_FIFTH' },
  { position: 0.25, phrase: 'KNOB_QUARTER' },
  { position: 0.33, phrase: 'KNOB_THIRD' },
  { position: 0.4, phrase: 'KNOB_TWO_FIFTHS' },
  { position: 0.45, phrase: 'KNOB_UNDER_HALF' },
  { position: 0.5, phrase: 'KNOB_HALF' },
  { position: 0.55, phrase: 'KNOB_OVER_HALF' },
  { position: 0.6, phrase: 'KNOB_THREE_FIFTHS' },
  { position: 0.67, phrase: 'KNOB_TWO_THIRDS' },
  { position: 0.75, phrase: 'KNOB_THREE_QUARTERS' },
  { position: 0.8, phrase: 'KNOB_FOUR_FIFTHS' },
  { position: 0.9, phrase: 'KNOB_NINE_TENTHS' },
  { position: 0.95, phrase: 'KNOB_NEAR_RIGHT' },
  { position: 1, phrase: 'KNOB_RIGHT' },
]

/** The place with a name that is nearest to a knob position. */
export const nearestStop = (position: number): KnobStop =>
  KNOB_STOPS.reduce((best, stop) =>
    Math.abs(stop.position - position) < Math.abs(best.position - position) ? stop : best,
  )
