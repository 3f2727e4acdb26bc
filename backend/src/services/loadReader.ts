import type { RuntimeConfig } from '@/config/runtime.config'
import { createReader, type Reader } from '@/reader'
import { UsageError } from '@/utils/UsageError'

/** What ONNX Runtime needs of each system. */
const REMEDIES: Partial<Record<NodeJS.Platform, string>> = {
  win32: 'It needs 64-bit Node and Microsoft\'s latest Visual C++ Redistributable. Install them, then start it again.',
  darwin: 'It needs macOS 14 or later, and a Mac and a Node for Apple silicon.',
  linux: 'It needs x64 or Arm64 with glibc, as in Debian and unlike Alpine.',
}

/** Why there is no reader, without the details that only its own computer should show. */
export const NO_READER = 'The reader\'s text recognition did not load on its computer. '
  + (REMEDIES[process.platform] ?? 'It needs Windows, macOS or Linux.')

/** Loads the reader, or says what this computer lacks for it. */
export const loadReader = (config: RuntimeConfig): Promise<Reader> =>
  createReader({ threads: config.CTC_READER_THREADS }).catch((error: Error) => {
    throw new UsageError(`${NO_READER}\nThe system said: ${error.message.split(/\r?\n/)[0]}`)
  })
