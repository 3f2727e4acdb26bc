import { type MessagePort, parentPort, workerData } from 'node:worker_threads'
import { ReadoutError } from '@ctc/contract'
import { createReader } from '@/reader'
import type { ThreadReply, ThreadRequest } from '@/services/threadMessages'

/** Loads the reader, says that it is ready, then answers the server's requests until told to close. */
const answerRequests = async (port: MessagePort) => {
  const reader = await createReader(workerData as Parameters<typeof createReader>[0])
  const reads = new Map<number, AbortController>()

  const read = async ({ id, photo, hint }: Extract<ThreadRequest, { kind: 'read' }>): Promise<ThreadReply> => {
    const controller = new AbortController()
    reads.set(id, controller)
    try {
      return { id, readout: await reader.read(Buffer.from(photo.buffer, photo.byteOffset, photo.length), hint, controller.signal) }
    } catch (error) {
      return { id, error: error as Error, code: error instanceof ReadoutError ? error.code : undefined }
    } finally {
      reads.delete(id)
    }
  }

  const answer = async (request: ThreadRequest) => {
    if (request.kind === 'read') {
      port.postMessage(await read(request))
    } else if (request.kind === 'abort') {
      reads.get(request.id)?.abort()
    } else {
      await reader.close()
      port.close()
    }
  }

  port.on('message', (request: ThreadRequest) => void answer(request))
  port.postMessage('ready')
}

if (parentPort) {
  void answerRequests(parentPort)
}
