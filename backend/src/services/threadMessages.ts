import type { ErrorCode, PageType, Readout } from '@ctc/contract'

/** What the server asks of the reader's thread. */
export type ThreadRequest
  = | { kind: 'read', id: number, photo: Uint8Array, hint?: PageType }
    | { kind: 'abort', id: number }
    | { kind: 'close' }

/** The answer to one `read`. A refusal travels as its code, since an error loses its class between threads. */
export type ThreadReply = { id: number } & ({ readout: Readout } | { error: Error, code?: ErrorCode })
