export const PHOTO_SIZES = {
  /** Enough for an ordinary photo, in a fifth of the bytes. */
  small: { longSidePx: 1600, quality: 0.7 },
  /** Smaller loses digits in a photo from across the room, and larger gains none. */
  large: { longSidePx: 2560, quality: 0.85 },
}

export type PhotoSize = keyof typeof PHOTO_SIZES
