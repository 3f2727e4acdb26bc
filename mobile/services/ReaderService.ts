import {
  type ErrorCode,
  type ErrorReply,
  errorReplySchema,
  type PageType,
  type Readout,
  READOUT_PATH,
  readoutSchema,
} from '@ctc/contract'
import axios, { type AxiosResponse } from 'axios'
import { millisecondsInSecond } from 'date-fns/constants'
import { readerUrl } from '@/config/runtime.config'
import { t } from '@/lang/i18n'

const TIMEOUT_SECONDS = 20

const PHOTO_FAULTS: ErrorCode[] = ['TOO_LARGE', 'UNREADABLE_IMAGE', 'UNKNOWN_PAGE', 'UNSUPPORTED_LANGUAGE']

/** Why a photo was not read, in words for the player. */
export class ReadFailure extends Error {
  /** A photo is `refused` for a fault of its own, so sending it again would not help. */
  readonly kind: 'refused' | 'timedOut' | 'failed'
  readonly reply?: ErrorReply

  constructor(message: string, kind: ReadFailure['kind'] = 'failed', reply?: ErrorReply) {
    super(message)
    this.kind = kind
    this.reply = reply
  }
}

/** Whether a reading failed for the photo's own fault. */
export const isRefusal = (error: unknown): error is ReadFailure =>
  error instanceof ReadFailure && error.kind === 'refused'

/** Whether a reading failed for want of time. */
export const isTimeout = (error: unknown): boolean => error instanceof ReadFailure && error.kind === 'timedOut'

/** Reads one photo of a page. It rejects with a `ReadFailure`. */
export interface PageReader {
  readPage: (image: Blob, pageType: PageType) => Promise<Readout>
}

const post = async (form: FormData): Promise<AxiosResponse<unknown>> => {
  const baseURL = readerUrl()
  if (!baseURL) {
    throw new ReadFailure(t('READ_NO_ADDRESS'))
  }
  // On iOS, axios's own timeout starts again with every packet, so a slow upload would never end.
  const deadline = new AbortController()
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_SECONDS * millisecondsInSecond)
  try {
    return await axios.postForm(READOUT_PATH, form, { baseURL, signal: deadline.signal, validateStatus: null })
  } catch {
    throw deadline.signal.aborted
      ? new ReadFailure(t('READ_TIMED_OUT', { seconds: TIMEOUT_SECONDS }), 'timedOut')
      : new ReadFailure(t('READ_UNREACHABLE'))
  } finally {
    clearTimeout(timer)
  }
}

/** The reader at the address in the app's settings. */
export const reader: PageReader = {
  readPage: async (image, pageType) => {
    const form = new FormData()
    form.append('pageType', pageType)
    form.append('photo', image)
    const { status, data } = await post(form)
    const readout = readoutSchema.safeParse(data).data
    if (!readout) {
      const reply = errorReplySchema.safeParse(data).data
      // A proxy or a hotel's Wi-Fi page can answer in the reader's place.
      throw reply
        ? new ReadFailure(reply.error.message, PHOTO_FAULTS.includes(reply.error.code) ? 'refused' : 'failed', reply)
        : new ReadFailure(t('READ_ODD_REPLY', { status }))
    }
    return readout
  },
}
