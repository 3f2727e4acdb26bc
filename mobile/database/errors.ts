/** Something that can be damaged, and that the player can then delete. */
export interface StoredThing {
  kind: 'plan' | 'version' | 'run' | 'capture'
  /** A plan goes by the id of its car, and a capture by that of its draft. */
  id: string
}

/** What is stored for one thing cannot be read. */
export class DamagedError extends Error {
  constructor(readonly thing: StoredThing) {
    super(`The stored ${thing.kind} ${thing.id} is damaged`)
  }
}

/** The database was written by a later release, whose format this one must leave alone. */
export class NewerFormatError extends Error {}

// SQLite's own wording, which every platform passes on, and then that of the file systems.
const SIGNS = {
  FULL: /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|QuotaExceeded/i,
  IN_USE: /database is locked|NoModificationAllowed|Invalid VFS state/,
  CORRUPT: /disk image is malformed|not a database/,
  DISK: /disk I\/O error|unable to open database|readonly database/,
}

export type StorageFault = keyof typeof SIGNS | 'DAMAGED' | 'NEWER' | 'UNKNOWN'

/** Why a load or a save failed. */
export const faultOf = (error: unknown): StorageFault => {
  if (error instanceof DamagedError) {
    return 'DAMAGED'
  }
  if (error instanceof NewerFormatError) {
    return 'NEWER'
  }
  // Drizzle's wrapper quotes the query, and with it whatever the player typed.
  if (error instanceof Error && error.cause) {
    return faultOf(error.cause)
  }
  return (Object.keys(SIGNS) as (keyof typeof SIGNS)[]).find((fault) => SIGNS[fault].test(String(error))) ?? 'UNKNOWN'
}
