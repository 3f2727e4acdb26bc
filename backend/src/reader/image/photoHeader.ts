import { MAX_PHOTO_BYTES, ReadoutError } from '@ctc/contract'
import { fileTypeFromBuffer } from 'file-type/core'
import sharp, { type Metadata } from 'sharp'
import { countScans } from '@/reader/image/jpegScans'

const BYTES_PER_MB = 1024 * 1024
/** A file's format is plain from this much of its start. */
const SIGNATURE_BYTES = 512
/** An image with a shorter side, or with a longer shape, holds no page. */
const MIN_SIDE_PX = 32
const MAX_ASPECT = 32
/** Resizing holds many whole rows at once, so a wide image costs more than its pixels suggest. */
const MAX_SIDE_PX = 16_384
/** A scan of a few bytes can cost a pass over the whole image. Encoders write about 10, and 18 for CMYK. */
const MAX_JPEG_SCANS = 32

interface PhotoKind {
  name: string
  matches: (header: Metadata) => boolean
  maxMegapixels: number
}

const isDeep = ({ depth }: Metadata) => depth !== 'uchar'

/** Whether a file needs the decoder that sharp is built without. */
export const isHeic = ({ compression }: Metadata) => compression === 'hevc'

/**
 * What can be decoded; the first match counts. Each limit is about where decoding takes 300 MB, or as long as the rest
 * of a read, and is above what a phone or a console saves in that form.
 */
const PHOTO_KINDS: PhotoKind[] = [
  { name: 'CMYK JPEG', maxMegapixels: 13, matches: ({ format, space }) => format === 'jpeg' && space === 'cmyk' },
  {
    name: 'progressive JPEG with colour at full resolution',
    maxMegapixels: 36,
    matches: ({ isProgressive, chromaSubsampling }) => isProgressive && chromaSubsampling === '4:4:4',
  },
  { name: 'progressive JPEG', maxMegapixels: 52, matches: (file) => file.format === 'jpeg' && file.isProgressive },
  { name: 'JPEG', maxMegapixels: 120, matches: ({ format }) => format === 'jpeg' },
  { name: '16-bit PNG', maxMegapixels: 25, matches: (file) => file.format === 'png' && isDeep(file) },
  { name: 'PNG', maxMegapixels: 52, matches: ({ format }) => format === 'png' },
  { name: 'WebP', maxMegapixels: 52, matches: ({ format }) => format === 'webp' },
  { name: 'HDR HEIC', maxMegapixels: 25, matches: (file) => isHeic(file) && isDeep(file) },
  { name: 'HEIC', maxMegapixels: 52, matches: isHeic },
  { name: 'HDR AVIF', maxMegapixels: 13, matches: (file) => file.compression === 'av1' && isDeep(file) },
  { name: 'AVIF', maxMegapixels: 17, matches: ({ compression }) => compression === 'av1' },
]

/** Pictures that people have but that cannot be decoded, by extension. Windows saves HDR screenshots as JPEG XR. */
const OTHER_FORMATS: Record<string, string> = {
  jxr: 'JPEG XR',
  jxl: 'JPEG XL',
  jp2: 'JPEG 2000',
  bmp: 'BMP',
  gif: 'GIF',
  tif: 'TIFF',
  dng: 'DNG',
}

export const unreadable = () => new ReadoutError(
  'UNREADABLE_IMAGE',
  'The file is not a whole JPEG, PNG, WebP, HEIC or AVIF image. Take or pick the photo again.',
)

const refusalOfFormat = async (file: Buffer) => {
  const type = await fileTypeFromBuffer(file.subarray(0, SIGNATURE_BYTES)).catch(() => undefined)
  const name = type && OTHER_FORMATS[type.ext]
  return name
    ? new ReadoutError('UNREADABLE_IMAGE', `${name} images cannot be read. Convert this one to JPEG or PNG.`)
    : unreadable()
}

export const tooLarge = (fault: string) => new ReadoutError('TOO_LARGE', `${fault}. Send a smaller copy.`)

/** Refuses, by its headers alone, a file that cannot be decoded or would cost too much to decode. */
export const checkHeader = async (file: Buffer): Promise<Metadata> => {
  if (file.length > MAX_PHOTO_BYTES) {
    throw tooLarge(`The photo is over ${MAX_PHOTO_BYTES / BYTES_PER_MB} MB`)
  }
  const header = file.length ? await sharp(file, { limitInputPixels: false }).metadata().catch(() => {}) : undefined
  const kind = header && PHOTO_KINDS.find(({ matches }) => matches(header))
  if (!kind) {
    throw await refusalOfFormat(file)
  }
  const { width, height } = header
  const [shortSide, longSide] = [Math.min(width, height), Math.max(width, height)]
  if (width * height > kind.maxMegapixels * 1e6) {
    throw tooLarge(`The photo is over ${kind.maxMegapixels} megapixels, the limit for ${kind.name}`)
  }
  if (shortSide < Math.max(MIN_SIDE_PX, longSide / MAX_ASPECT)) {
    throw new ReadoutError('UNKNOWN_PAGE', 'The image is too small or thin to hold a page. Send the whole photo.')
  }
  if (longSide > MAX_SIDE_PX) {
    throw tooLarge(`The photo has a side of over ${MAX_SIDE_PX} pixels`)
  }
  if (header.format === 'jpeg' && header.isProgressive && countScans(file) > MAX_JPEG_SCANS) {
    throw new ReadoutError('TOO_LARGE', `The JPEG has over ${MAX_JPEG_SCANS} scans. Save it as a baseline JPEG.`)
  }
  return header
}
