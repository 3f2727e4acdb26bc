import { MAX_PHOTO_BYTES, ReadoutError } from '@ctc/contract'
import type { RequestHandler } from 'express'
import multer, { MulterError } from 'multer'
import { createPhotoStorage } from '@/services/photoStorage'

const MB = 1024 * 1024

/** Room for the form's boundaries, headers and text parts. */
const FORM_OVERHEAD_BYTES = 64 * 1024

const FORM_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 16, fieldSize: 1024, fieldNestingDepth: 0 }

const tooLarge = () =>
  new ReadoutError(
    'TOO_LARGE',
    `The photo is over ${MAX_PHOTO_BYTES / MB} MB. Send a smaller copy; 12 megapixels is plenty.`,
  )

const toRefusal = (error: unknown): ReadoutError => {
  if (error instanceof ReadoutError) {
    return error
  }
  switch (error instanceof MulterError && error.code) {
    case 'LIMIT_FILE_SIZE':
      return tooLarge()
    case 'LIMIT_UNEXPECTED_FILE':
      return new ReadoutError('MISSING_PART', 'The file is in a part with another name. Call that part "photo".')
    case 'LIMIT_FILE_COUNT':
      return new ReadoutError(
        'MALFORMED_REQUEST',
        'The request has more than one file. Send each photo in a request of its own.',
      )
    default:
      return new ReadoutError(
        'MALFORMED_REQUEST',
        'The form is cut short or malformed. Send multipart/form-data with a file "photo" and a text "pageType".',
      )
  }
}

/**
 * Reads the form into `request.file` and `request.body`. A declared size that is too large is refused before the
 * upload.
 */
export const receivePhoto = (memoryMb: number): RequestHandler => {
  const parseForm = multer({ storage: createPhotoStorage(memoryMb * MB), limits: FORM_LIMITS }).single('photo')

  return (request, response, next) => {
    if (Number(request.get('Content-Length')) > MAX_PHOTO_BYTES + FORM_OVERHEAD_BYTES) {
      throw tooLarge()
    }
    return parseForm(request, response, (error?: unknown) => next(error ? toRefusal(error) : undefined))
  }
}
