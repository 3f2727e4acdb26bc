import { createContext, type ReactNode, use, useCallback, useMemo, useRef, useState } from 'react'
import type { Shot } from '@/database/tables/drafts'
import { saveFailureText } from '@/utils/toasts'
import { ReadFailure } from '@/services/ReaderService'
import * as ShotService from '@/services/ShotService'
import type { Failures } from '@/utils/shotProblems'

interface ShotQueueValue {
  /** Not stored, so a shot that failed is tried again when the app next starts. */
  failures: Failures
  /** Starts on each unread shot that has not been tried yet. */
  readNew: (shots: Shot[]) => void
  /** Tries the failed ones again. */
  retry: (shots: Shot[]) => void
}

const ShotQueueContext = createContext<ShotQueueValue | undefined>(undefined)

const causeOf = (error: unknown): string => {
  if (error instanceof ReadFailure) {
    return error.message
  }
  console.warn(error)
  return saveFailureText(error)
}

export const ShotQueueProvider = ({ children }: { children: ReactNode }) => {
  const [enqueue] = useState(ShotService.createShotQueue)
  const [failures, setFailures] = useState<Failures>({})
  const tried = useRef(new Set<string>())

  const start = useCallback(({ id }: Shot) => {
    tried.current.add(id)
    enqueue(id).catch((error) => setFailures((known) => ({ ...known, [id]: causeOf(error) })))
  }, [enqueue])

  const value = useMemo(() => ({
    failures,
    readNew: (shots: Shot[]) => shots.filter(({ id, readout }) => !readout && !tried.current.has(id)).forEach(start),
    retry: (shots: Shot[]) => shots.filter(({ id }) => failures[id]).forEach((shot) => {
      setFailures((known) => ({ ...known, [shot.id]: undefined }))
      start(shot)
    }),
  }), [failures, start])

  return <ShotQueueContext value={value}>{children}</ShotQueueContext>
}

/** The reading of shots, which goes on while the player moves between screens. */
export const useShotQueue = (): ShotQueueValue => {
  const value = use(ShotQueueContext)
  if (!value) {
    throw new Error('useShotQueue needs a ShotQueueProvider')
  }
  return value
}
