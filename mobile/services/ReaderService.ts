import {
  type ErrorCode,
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
  /** The fault is the photo's own, so sending it again would not help. */
  readonly isFinal: boolean

  constructor(message: string, { isFinal = false } = {}) {
    super(message)
    this.isFinal = isFinal
  }
}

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
    throw new ReadFailure(
      deadline.signal.aborted ? t('READ_TIMED_OUT', { seconds: TIMEOUT_SECONDS }) : t('READ_UNREACHABLE'),
    )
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
      const error = errorReplySchema.safeParse(data).data?.error
      // A proxy or a hotel's Wi-Fi page can answer in the reader's place.
      throw error
        ? new ReadFailure(error.message, { isFinal: PHOTO_FAULTS.includes(error.code) })
        : new ReadFailure(t('READ_ODD_REPLY', { status }))
    }
    return readout
  },
}
