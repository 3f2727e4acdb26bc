import { once } from 'node:events'
import { Worker } from 'node:worker_threads'
import { ReadoutError } from '@ctc/contract'
import { READER_THREAD_FILE } from '@/paths'
import type { createReader, Reader } from '@/reader'
import type { ThreadReply, ThreadRequest } from '@/services/threadMessages'

/**
 * The reader, on a thread of its own. onnxruntime blocks the thread that calls it,
 * and the server must go on accepting, refusing and noticing departures meanwhile.
 * If the thread dies, its unhandled error ends the process, for the supervisor to restart.
 */
export const createThreadedReader: typeof createReader = async (options) => {
  const worker = new Worker(READER_THREAD_FILE, { workerData: options })
  const send = (request: ThreadRequest) => worker.postMessage(request)
  const awaited = new Map<number, (reply: ThreadReply) => void>()
  let lastId = 0

  await once(worker, 'message')
  worker.on('message', (reply: ThreadReply) => awaited.get(reply.id)?.(reply))

  const read: Reader['read'] = async (photo, hint, signal) => {
    const id = ++lastId
    const abort = () => send({ kind: 'abort', id })
    signal?.addEventListener('abort', abort)
    send({ kind: 'read', id, photo, hint })
    const reply = await new Promise<ThreadReply>((resolve) => awaited.set(id, resolve))
    awaited.delete(id)
    signal?.removeEventListener('abort', abort)

    if ('readout' in reply) {
      return reply.readout
    }
    throw reply.code ? new ReadoutError(reply.code, reply.error.message) : reply.error
  }

  const close = async () => {
    send({ kind: 'close' })
    await once(worker, 'exit')
  }

  return { read, close }
}
