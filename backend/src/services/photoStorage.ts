import { addAbortListener } from 'node:events'
import type { StorageEngine } from 'multer'
import { BusyError } from '@/utils/BusyError'
import { endSignalOf } from '@/utils/endSignal'

interface Upload {
  chunks: Buffer[]
  bytes: number
  fail: (error: Error) => void
}

/**
 * Keeps photos in memory, each until its reply is sent, and all together under `maxBytes`.
 * Only bytes that have arrived count, and the oldest unfinished upload makes room first,
 * so slow senders cannot hold the memory against quick ones.
 */
export const createPhotoStorage = (maxBytes: number): StorageEngine => {
  const unfinished = new Set<Upload>()
  let heldBytes = 0

  const release = (upload: Upload) => {
    unfinished.delete(upload)
    heldBytes -= upload.bytes
    upload.bytes = 0
    upload.chunks = []
  }

  const makeRoom = () => {
    for (const upload of unfinished) {
      if (heldBytes <= maxBytes) {
        return
      }
      release(upload)
      upload.fail(new BusyError())
    }
  }

  return {
    _handleFile: (request, { stream }, done) => {
      const upload: Upload = { chunks: [], bytes: 0, fail: done }
      unfinished.add(upload)
      addAbortListener(endSignalOf(request), () => release(upload))

      stream.on('data', (chunk: Buffer) => {
        if (unfinished.has(upload)) {
          upload.chunks.push(chunk)
          upload.bytes += chunk.length
          heldBytes += chunk.length
          makeRoom()
        }
      })
      stream.once('end', () => {
        if (unfinished.delete(upload)) {
          done(null, { buffer: Buffer.concat(upload.chunks.splice(0)) })
        }
      })
    },
    _removeFile: (_request, _file, done) => done(null),
  }
}
