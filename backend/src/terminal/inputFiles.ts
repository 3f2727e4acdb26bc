import fs from 'node:fs'
import path from 'node:path'
import { buffer } from 'node:stream/consumers'
import { getSystemErrorMap } from 'node:util'
import { lookup as lookupMimeType } from 'mime-types'
import { UsageError } from '@/utils/UsageError'

/** Any picture counts, so that one which cannot be read is reported instead of being passed over in silence. */
const isPicture = (name: string) => !name.startsWith('.') && (lookupMimeType(name) || '').startsWith('image/')

/** Puts "Screenshot (10)" after "Screenshot (9)". The order matters, since the later shot of a page counts. */
const byName = (a: string, b: string) => path.parse(a).name.localeCompare(path.parse(b).name, 'en', { numeric: true })

const cannotOpen = (file: string) => (error: NodeJS.ErrnoException): never => {
  const [, reason] = getSystemErrorMap().get(error.errno ?? 0) ?? []
  throw new UsageError(`Cannot open ${file}: ${reason ?? error.message}.`)
}

/** A file's bytes, up to one more than `maxBytes`: enough to tell that it is too large. */
export const readUpTo = (file: string, maxBytes: number): Promise<Buffer> =>
  buffer(fs.createReadStream(file, { end: maxBytes })).catch(cannotOpen(file))

/** Saves a file, over any that has its name. */
export const writeTo = (file: string, bytes: Buffer): Promise<void> =>
  fs.promises.writeFile(file, bytes).catch(cannotOpen(file))

const photosAt = async (input: string): Promise<string[]> => {
  const stats = await fs.promises.stat(input).catch(cannotOpen(input))
  if (!stats.isDirectory()) {
    return [input]
  }
  const names = await fs.promises.readdir(input).catch(cannotOpen(input))
  const photos = names.filter(isPicture).sort(byName)
  if (photos.length === 0) {
    throw new UsageError(`There is no picture in ${input}.`)
  }
  return photos.map((name) => path.join(input, name))
}

/** The given files, with each folder replaced by the photos in it. */
export const listPhotos = async (inputs: string[]): Promise<string[]> =>
  (await Promise.all(inputs.map(photosAt))).flat()
