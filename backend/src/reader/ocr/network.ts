import { once } from 'node:events'
import { Worker } from 'node:worker_threads'
import { NETWORK_WORKER_FILE } from '@/paths'
import '@/reader/ocr/noTelemetry.cjs'

/** A neural network that runs off the main thread. */
export interface Network {
  /** Takes one image as three planes of the same size. */
  run(planes: Float32Array, width: number, height: number): Promise<Float32Array>
  close(): Promise<void>
}

type Reply = { data: Float32Array } | { error: Error }

/** A small young heap is swept often, which frees each image soon after its run. */
const WORKER_LIMITS = { maxYoungGenerationSizeMb: 1 }

const startWorker = async (file: string, threads: number): Promise<Worker> => {
  const worker = new Worker(NETWORK_WORKER_FILE, {
    workerData: { file, threads },
    execArgv: [],
    resourceLimits: WORKER_LIMITS,
  })
  await once(worker, 'message')
  return worker
}

/** Loads a model into `copies` workers of `threads` threads each. Images wait their turn for a free one. */
export const loadNetwork = async (file: string, copies: number, threads: number): Promise<Network> => {
  const idle = await Promise.all(Array.from({ length: copies }, () => startWorker(file, threads)))
  const waiting: ((worker: Worker) => void)[] = []
  const take = async () => idle.pop() ?? new Promise<Worker>((resolve) => waiting.push(resolve))
  const giveBack = (worker: Worker) => waiting.length ? waiting.shift()?.(worker) : idle.push(worker)

  return {
    run: async (planes, width, height) => {
      const worker = await take()
      // Copied, not transferred: one detached buffer makes V8 check every typed array in this thread from then on.
      worker.postMessage({ planes, width, height })
      const [reply] = await once(worker, 'message') as [Reply]
      giveBack(worker)
      if ('error' in reply) {
        throw reply.error
      }
      return reply.data
    },
    // A worker is taken first, because ending one in the middle of a run would crash the process.
    close: async () => {
      await Promise.all(Array.from({ length: copies }, async () => (await take()).terminate()))
    },
  }
}
