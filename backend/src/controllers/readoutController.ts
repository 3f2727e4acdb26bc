import { setTimeout as sleep } from 'node:timers/promises'
import { PAGE_TYPES, type PageType, ReadoutError } from '@ctc/contract'
import type { Request, RequestHandler } from 'express'
import type { Reader } from '@/reader'
import type { Enqueue } from '@/services/workQueue'
import { BusyError } from '@/utils/BusyError'
import { endSignalOf } from '@/utils/endSignal'

const PAGE_CHOICES = `one of ${PAGE_TYPES.join(', ')}`

const photoOf = ({ file }: Request): Buffer => {
  if (!file) {
    throw new ReadoutError(
      'MISSING_PART',
      'The request has no photo. Send multipart/form-data with the image as a file named "photo".',
    )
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

const refuseAfter = async (ms: number, signal: AbortSignal): Promise<never> => {
  await sleep(ms, undefined, { signal })
  throw new BusyError()
}

/** Reads the uploaded photo in its turn. The work stops when its sender leaves, or when `maxReplyMs` have passed. */
export const readPhoto
  = (reader: Reader, enqueue: Enqueue, maxReplyMs: number): RequestHandler =>
    async (request, response) => {
      const photo = photoOf(request)
      const hint = hintOf(request)
      const ended = endSignalOf(request)
      try {
        response.json(
          await Promise.race([enqueue(() => reader.read(photo, hint, ended), ended), refuseAfter(maxReplyMs, ended)]),
        )
      } catch (error) {
        if (!ended.aborted) {
          throw error
        }
      }
    }
