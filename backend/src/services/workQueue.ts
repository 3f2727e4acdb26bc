import PQueue from 'p-queue'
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
  const queue = new PQueue({ concurrency })

  return async (work, signal) => {
    signal.throwIfAborted()
    if (queue.size >= maxWaiting) {
      throw new BusyError()
    }

    // Only the wait can be called off here. Work that has begun keeps its turn until it has really stopped.
    const wait = new AbortController()
    const leave = () => wait.abort(signal.reason)
    const timer = setTimeout(() => wait.abort(new BusyError()), maxWaitMs)
    const endWait = () => {
      clearTimeout(timer)
      signal.removeEventListener('abort', leave)
    }
    signal.addEventListener('abort', leave)

    return queue.add(() => {
      endWait()
      return work()
    }, { signal: wait.signal }).finally(endWait)
  }
}
