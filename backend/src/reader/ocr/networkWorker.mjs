// onnxruntime blocks the thread that calls it, so each network runs in a worker. Node loads this file as it stands.
import { move, workerData } from 'piscina'

const SESSION_OPTIONS = {
  intraOpNumThreads: workerData.threads,
  // Inputs vary in size, so memory plans would only pile up.
  enableMemPattern: false,
  // Idle threads would spin, and starve the other workers.
  extra: { session: { intra_op: { allow_spinning: '0' } } },
}

let runtime
let session

/** Loading is part of a task, because the pool would leave tasks waiting on a worker that failed to start. */
export const load = async () => {
  runtime ??= await import('onnxruntime-node')
  if (!session) {
    session = await runtime.InferenceSession.create(workerData.model, SESSION_OPTIONS)
    // The session has its own copy. Moving ours into a clone that nothing holds frees it at the next sweep.
    structuredClone(undefined, { transfer: [workerData.model.buffer] })
  }
}

/** Nearly all of a recogniser's output is 0, and sending it whole keeps the main thread's collector busy. */
const sparse = (data, least) => {
  const kept = []
  for (let index = 0; index < data.length; index++) {
    if (data[index] >= least) {
      kept.push(index, data[index])
    }
  }
  return Float32Array.from(kept)
}

export default async ({ planes, width, height }) => {
  await load()
  const outputs = await session.run({ x: new runtime.Tensor('float32', planes, [1, 3, height, width]) })
  const { data } = outputs[session.outputNames[0]]
  return move(workerData.sparseFrom ? sparse(data, workerData.sparseFrom) : data)
}
