import { PAGE_TYPES, type PageType, ReadoutError } from '@ctc/contract'
import type { Request, RequestHandler } from 'express'
import type { Reader } from '@/reader'
import type { Enqueue } from '@/services/workQueue'
import { endSignalOf } from '@/utils/endSignal'

const PAGE_CHOICES = `one of ${PAGE_TYPES.join(', ')}`

const photoOf = ({ file }: Request): Buffer => {
  if (!file) {
    throw new ReadoutError('MISSING_PART', 'The request has no photo. Send multipart/form-data with the image as a file named "photo".')
  }
  return file.buffer
}

const hintOf = (request: Request): PageType => {
  const { pageType } = request.body as { pageType?: unknown }
  if (!pageType) {
    throw new ReadoutError('MISSING_PART', `The request has no "pageType". Add it as ${PAGE_CHOICES}.`)
  }
  const hint = PAGE_TYPES.find((page) => typeof pageType === 'string' && page === pageType.trim().toLowerCase())
  if (!hint) {
    throw new ReadoutError('UNKNOWN_PAGE_TYPE', `"pageType" must be ${PAGE_CHOICES}.`)
  }
  return hint
}

/** Reads the uploaded photo in its turn, unless its sender has left by then. */
export const readPhoto = (reader: Reader, enqueue: Enqueue): RequestHandler => async (request, response) => {
  const photo = photoOf(request)
  const hint = hintOf(request)
  const departure = endSignalOf(request)
  try {
    response.json(await enqueue(() => reader.read(photo, hint, departure), departure))
  } catch (error) {
    if (!departure.aborted) {
      throw error
    }
  }
}
