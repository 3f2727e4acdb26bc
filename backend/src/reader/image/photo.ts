import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, ReadoutError } from '@ctc/contract'
import PQueue from 'p-queue'
import sharp, { type Sharp } from 'sharp'
import { CHANNELS, type Raster } from '@/reader/image/raster'

/** More pixels than this add time and memory, and no legibility. */
const MAX_SIDE_PX = 4096
const OVERVIEW_SIDE_PX = 1280
/** Smaller than this, an image holds no page. */
const MIN_SIDE_PX = 32
const FORMATS = ['jpeg', 'png', 'webp']
const BYTES_PER_MB = 1024 * 1024

/** A decoded photo, with a small copy for work on the whole frame. */
export interface Photo {
  full: Raster
  overview: Raster
}

// Each photo is decoded once, and must not linger in memory.
sharp.cache(false)

/** A large progressive JPEG or WebP is held whole while it is decoded, so photos take turns. */
const decoding = new PQueue({ concurrency: 1 })

const unreadable = (): never => {
  throw new ReadoutError(
    'UNREADABLE_IMAGE',
    'The file is not a whole JPEG, PNG or WebP image. Take or pick the photo again.',
  )
}

const checkSize = async (file: Buffer) => {
  if (file.length > MAX_PHOTO_BYTES) {
    throw new ReadoutError('TOO_LARGE', `The photo is over ${MAX_PHOTO_BYTES / BYTES_PER_MB} MB. Send a smaller one.`)
  }
  const { format, width, height } = file.length
    ? await sharp(file, { limitInputPixels: false }).metadata().catch(unreadable)
    : unreadable()
  if (!FORMATS.includes(format)) {
    unreadable()
  }
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ReadoutError('TOO_LARGE', `The photo is over ${MAX_PHOTO_PIXELS / 1e6} megapixels. Send a smaller one.`)
  }
  if (Math.min(width, height) < MIN_SIDE_PX) {
    throw new ReadoutError('UNKNOWN_PAGE', 'The image is too small to hold a page. Send the photo at its full size.')
  }
}

const shrink = async (image: Sharp, sidePx: number): Promise<Raster> => {
  const { data, info } = await image
    .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
  return { width: info.width, height: info.height, data }
}

/** Decodes a file to sRGB, turned as its EXIF says. One past the limits is refused by its header alone. */
export const decodePhoto = async (file: Buffer): Promise<Photo> => {
  await checkSize(file)
  const image = sharp(file, { autoOrient: true, failOn: 'truncated' }).flatten().toColourspace('srgb')
  const full = await decoding.add(() => shrink(image, MAX_SIDE_PX)).catch(unreadable)
  const overview = await shrink(
    sharp(full.data, { raw: { width: full.width, height: full.height, channels: CHANNELS } }),
    OVERVIEW_SIDE_PX,
  )
  return { full, overview }
}
