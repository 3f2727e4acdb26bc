import { ReadoutError } from '@ctc/contract'

/** The server has no room for this photo now. */
export class BusyError extends ReadoutError {
  readonly retryAfterSeconds: number

  constructor(retryAfterSeconds: number) {
    super('BUSY', `The reader is busy with other photos. Send this one again in ${retryAfterSeconds} s.`)
    this.retryAfterSeconds = retryAfterSeconds
  }
}
