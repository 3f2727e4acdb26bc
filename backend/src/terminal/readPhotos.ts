import path from 'node:path'
import { MAX_PHOTO_BYTES, type Readout, ReadoutError } from '@ctc/contract'
import { english, textKey } from '@ctc/tuning'
import PQueue from 'p-queue'
import { CONCURRENT_READS, loadConfig } from '@/config/runtime.config'
import type { Reader } from '@/reader'
import { loadReader } from '@/services/loadReader'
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
  const reader = await loadReader(loadConfig())
  let doneCount = 0

  const readAndReport = async (file: string) => {
    const result = await readOne(reader, file)
    const outcome = 'readout' in result ? english(textKey('PAGE', result.readout.pageType)) : 'not read'
    console.error(`[${++doneCount}/${files.length}] ${path.basename(file)}: ${outcome}`)
    return result
  }

  const queue = new PQueue({ concurrency: CONCURRENT_READS })
  try {
    const results = await queue.addAll(files.map((file) => () => readAndReport(file)))
    return {
      read: results.filter((result) => 'readout' in result),
      refused: results.filter((result) => 'refusal' in result),
    }
  } finally {
    queue.clear()
    await reader.close()
  }
}
