import { BusyError } from '@/utils/BusyError'

interface QueueLimits {
  concurrency: number
  maxWaiting: number
  maxWaitMs: number
}

/** Runs `work` in its turn. Rejects with a `BusyError` if no turn comes in time, or with the signal's reason. */
export type Enqueue = <T>(work: () => Promise<T>, signal: AbortSignal) => Promise<T>

/** A first-come, first-served queue that is bounded in length and in waiting time. */
export const createWorkQueue = ({ concurrency, maxWaiting, maxWaitMs }: QueueLimits): Enqueue => {
  const waiting = new Set<() => void>()
  let running = 0

  const waitForTurn = (signal: AbortSignal) => new Promise<void>((resolve, reject) => {
    const leaveQueue = () => {
      waiting.delete(takeTurn)
      clearTimeout(timer)
      signal.removeEventListener('abort', onAbort)
    }
    const takeTurn = () => {
      leaveQueue()
      resolve()
    }
    const giveUp = (reason: Error) => {
      leaveQueue()
      reject(reason)
    }
    const onAbort = () => giveUp(signal.reason as Error)
    const timer = setTimeout(() => giveUp(new BusyError()), maxWaitMs)
    signal.addEventListener('abort', onAbort)
    waiting.add(takeTurn)
  })

  const passTurnOn = () => {
    const [next] = waiting
    if (next) {
      next()
    } else {
      running--
    }
  }

  return async (work, signal) => {
    signal.throwIfAborted()
    if (running < concurrency) {
      running++
    } else if (waiting.size < maxWaiting) {
      await waitForTurn(signal)
    } else {
      throw new BusyError()
    }
    try {
      return await work()
    } finally {
      passTurnOn()
    }
  }
}
