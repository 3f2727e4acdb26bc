import fs from 'node:fs'
import path from 'node:path'
import { buffer } from 'node:stream/consumers'
import { getSystemErrorMap } from 'node:util'
import { UsageError } from '@/utils/UsageError'

/** HEIC is listed so that it gets the reader's refusal, instead of being passed over in silence. */
const PHOTO_NAME = /^[^.].*\.(jpe?g|png|webp|heic)$/i

const cannotOpen = (file: string) => (error: NodeJS.ErrnoException): never => {
  const [, reason] = getSystemErrorMap().get(error.errno ?? 0) ?? []
  throw new UsageError(`Cannot open ${file}: ${reason ?? error.message}.`)
}

/** A file's bytes, up to one more than `maxBytes`: enough to tell that it is too large. */
export const readUpTo = (file: string, maxBytes: number): Promise<Buffer> =>
  buffer(fs.createReadStream(file, { end: maxBytes })).catch(cannotOpen(file))

const photosAt = async (input: string): Promise<string[]> => {
  const stats = await fs.promises.stat(input).catch(cannotOpen(input))
  if (!stats.isDirectory()) {
    return [input]
  }
  const names = await fs.promises.readdir(input).catch(cannotOpen(input))
  const photos = names.filter((name) => PHOTO_NAME.test(name)).sort()
  if (photos.length === 0) {
    throw new UsageError(`There is no JPEG, PNG or WebP file in ${input}.`)
  }
  return photos.map((name) => path.join(input, name))
}

/** The given files, with each folder replaced by the photos in it. */
export const listPhotos = async (inputs: string[]): Promise<string[]> =>
  (await Promise.all(inputs.map(photosAt))).flat()
