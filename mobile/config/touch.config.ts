/** From one lift of the finger to the next. Nobody has read what the first tap brought up by then. */
export const DOUBLE_TAP_MS = 400

/** How far a thumb drifts between two taps. It is less than the distance between two controls. */
export const DOUBLE_TAP_DRIFT = 32
