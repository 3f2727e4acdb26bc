/** A photo is sent no larger than this. Smaller loses digits in a photo from across the room, and larger gains none. */
export const LONG_SIDE_PX = 2560

export const JPEG_QUALITY = 0.85
