import { createContext, type ReactNode, use, useCallback, useEffect, useMemo, useRef, useState } from 'react'
import type { ErrorReply } from '@ctc/contract'
import type { ShotFailure } from '@ctc/tuning'
import { attempt, omit } from 'es-toolkit'
import { useForeground } from '@/hooks/useForeground'
import { t } from '@/lang/i18n'
import * as PhotoFileService from '@/services/PhotoFileService'
import { ReadFailure } from '@/services/ReaderService'
import * as ShotQueueService from '@/services/ShotQueueService'
import * as ShotService from '@/services/ShotService'
import { saveFailureText } from '@/utils/toasts'

/** The pause before failed shots are sent again unasked. It doubles each time, to spare the player's data. */
const FIRST_PAUSE_MS = 15_000
const LONGEST_PAUSE_MS = 300_000

type Failure = ShotFailure & { reply?: ErrorReply }
type Failures = Record<string, Failure>

interface ShotQueueValue {
  /** By shot. Not stored, so a shot that failed is tried again when the app next starts. */
  failures: Failures
  /** Starts on those of these shots that have not been tried yet. */
  readNew: (shotIds: string[]) => void
  retry: (shotIds: string[]) => void
  /** Counts these shots as failed, so that nothing waits for them. A reply that still comes is taken. */
  stopWaiting: (shotIds: string[]) => void
}

const ShotQueueContext = createContext<ShotQueueValue | undefined>(undefined)

const failureOf = (error: unknown): Failure => {
  if (error instanceof ReadFailure) {
    return { message: error.message, isFinal: error.kind === 'refused', reply: error.reply }
  }
  console.warn(error)
  return { message: saveFailureText(error), isFinal: false }
}

export const ShotQueueProvider = ({ children }: { children: ReactNode }) => {
  const [enqueue] = useState(ShotQueueService.createShotQueue)
  const [failures, setFailures] = useState<Failures>({})
  const tried = useRef(new Map<string, 'underWay' | 'ended'>())
  const pauseMs = useRef(FIRST_PAUSE_MS)
  const foreground = useForeground()

  const start = useCallback((id: string) => {
    if (tried.current.get(id) === 'underWay') {
      return
    }
    tried.current.set(id, 'underWay')
    enqueue(id).finally(() => tried.current.set(id, 'ended')).then(
      () => {
        pauseMs.current = FIRST_PAUSE_MS
        setFailures((known) => id in known ? omit(known, [id]) : known)
      },
      (error: unknown) => {
        const failure = failureOf(error)
        setFailures((known) => ({ ...known, [id]: failure }))
      },
    )
  }, [enqueue])

  const readNew = useCallback((ids: string[]) => ids.filter((id) => !tried.current.has(id)).forEach(start), [start])

  useEffect(() => {
    attempt(PhotoFileService.dropLeftovers)
    ShotService.listUnread().then(readNew, console.warn)
  }, [readNew])

  useEffect(() => {
    const due = Object.keys(failures).filter((id) => !failures[id].isFinal)
    if (foreground && due.length > 0) {
      const timer = setTimeout(() => {
        pauseMs.current = Math.min(2 * pauseMs.current, LONGEST_PAUSE_MS)
        due.forEach(start)
      }, pauseMs.current)
      return () => clearTimeout(timer)
    }
  }, [failures, foreground, start])

  const value = useMemo(() => ({
    failures,
    readNew,
    retry: (ids: string[]) => {
      setFailures((known) => omit(known, ids))
      ids.forEach(start)
    },
    stopWaiting: (ids: string[]) => {
      const failure = { message: t('READ_NOT_AWAITED'), isFinal: false }
      setFailures((known) => ({ ...Object.fromEntries(ids.map((id) => [id, failure])), ...known }))
    },
  }), [failures, readNew, start])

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
