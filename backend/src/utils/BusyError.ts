import { ReadoutError } from '@ctc/contract'

/** About the time in which a few photos are read, so that the queue has moved. */
export const RETRY_AFTER_SECONDS = 5

/** The server has no room or time for this photo now. */
export class BusyError extends ReadoutError {
  constructor() {
    super('BUSY', `The reader is busy with other photos. Send this one again in ${RETRY_AFTER_SECONDS} s.`)
  }
}
