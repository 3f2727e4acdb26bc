// onnxruntime blocks the thread that calls it, so each network runs in a worker. Node loads this file as it stands.
import { parentPort, workerData } from 'node:worker_threads'
import { InferenceSession, Tensor } from 'onnxruntime-node'

const session = await InferenceSession.create(workerData.file, {
  intraOpNumThreads: workerData.threads,
  // Inputs vary in size, so memory plans would only pile up.
  enableMemPattern: false,
  // Idle threads would spin, and starve the other workers.
  extra: { session: { intra_op: { allow_spinning: '0' } } },
})

// Hands back what an unusually large image needed.
const RUN_OPTIONS = { extra: { memory: { enable_memory_arena_shrinkage: 'cpu:0' } } }

parentPort.on('message', async ({ planes, width, height }) => {
  try {
    const outputs = await session.run({ x: new Tensor('float32', planes, [1, 3, height, width]) }, RUN_OPTIONS)
    const { data } = outputs[session.outputNames[0]]
    parentPort.postMessage({ data }, [data.buffer])
  } catch (error) {
    parentPort.postMessage({ error })
  }
})
parentPort.postMessage({})
