import path from 'node:path'
import { MAX_PHOTO_BYTES, type Readout, ReadoutError } from '@ctc/contract'
import { english, textKey } from '@ctc/tuning'
import { CONCURRENT_READS, loadConfig } from '@/config/runtime.config'
import { createReader, type Reader } from '@/reader'
import { readUpTo } from '@/terminal/inputFiles'
import { UsageError } from '@/utils/UsageError'

interface ReadPhoto {
  file: string
  readout: Readout
}

interface RefusedPhoto {
  file: string
  refusal: string
}

/** Each list keeps the order of the files. */
export interface PhotoBatch {
  read: ReadPhoto[]
  refused: RefusedPhoto[]
}

const readOne = async (reader: Reader, file: string): Promise<ReadPhoto | RefusedPhoto> => {
  try {
    return { file, readout: await reader.read(await readUpTo(file, MAX_PHOTO_BYTES)) }
  } catch (error) {
    if (error instanceof ReadoutError || error instanceof UsageError) {
      return { file, refusal: error.message }
    }
    throw error
  }
}

/** Reads a few photos at a time, with progress on standard error. */
export const readPhotos = async (files: string[]): Promise<PhotoBatch> => {
  const reader = await createReader({ threads: loadConfig().CTC_READER_THREADS })
  const results: (ReadPhoto | RefusedPhoto)[] = []
  const unread = files.entries()
  let doneCount = 0

  const takeFiles = async () => {
    for (const [index, file] of unread) {
      const result = await readOne(reader, file)
      results[index] = result
      const outcome = 'readout' in result ? english(textKey('PAGE', result.readout.pageType)) : 'not read'
      console.error(`[${++doneCount}/${files.length}] ${path.basename(file)}: ${outcome}`)
    }
  }

  try {
    await Promise.all(Array.from({ length: CONCURRENT_READS }, takeFiles))
  } finally {
    await reader.close()
  }
  return { read: results.filter((result) => 'readout' in result), refused: results.filter((result) => 'refusal' in result) }
}
