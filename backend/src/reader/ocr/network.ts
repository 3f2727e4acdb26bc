import { Piscina } from 'piscina'
import { NETWORK_WORKER_FILE } from '@/paths'
import '@/reader/ocr/noTelemetry.cjs'

/** A neural network that runs off the main thread. */
export interface Network {
  /** Takes one image. `draw` gives it as three planes of the same size, and is not called if the run is refused. */
  run(draw: () => Float32Array, width: number, height: number): Promise<Float32Array>
  /** Waits for the runs under way, because ending a worker in the middle of one would crash the process. */
  close(): Promise<void>
}

/** A small young heap is swept often, which frees each image soon after its run. */
const WORKER_LIMITS = { maxYoungGenerationSizeMb: 1 }

/**
 * Loads a model into `copies` workers of `threads` threads each. Images wait their turn for a free one.
 * A worker that dies is replaced, and only the image that it held fails.
 * With `sparseFrom`, the output holds only the values that reach it, each after its index.
 */
export const loadNetwork = async (
  model: Uint8Array,
  copies: number,
  threads: number,
  sparseFrom?: number,
): Promise<Network> => {
  const pool = new Piscina<unknown, Float32Array>({
    filename: NETWORK_WORKER_FILE,
    workerData: { model, threads, sparseFrom },
    minThreads: copies,
    maxThreads: copies,
    stricterFIFO: true,
    recordTiming: false,
    execArgv: [],
    resourceLimits: WORKER_LIMITS,
  })
  pool.on('error', (error: Error) => process.emitWarning(`An idle OCR worker died, and was replaced: ${error.message}`))
  await Promise.all(pool.threads.map(() => pool.run(undefined, { name: 'load' })))

  return {
    // Copied, not transferred: one detached buffer makes V8 check every typed array in this thread from then on.
    run: async (draw, width, height) => pool.run({ planes: draw(), width, height }),
    close: () => pool.close(),
  }
}
