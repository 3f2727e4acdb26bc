import path from 'node:path'
import { type ErrorReply, MAX_PHOTO_BYTES, ReadoutError } from '@ctc/contract'
import { loadConfig } from '@/config/runtime.config'
import { loadReader } from '@/services/loadReader'
import { readUpTo, writeTo } from '@/terminal/inputFiles'
import { UsageError } from '@/utils/UsageError'

const toReply = ({ code, message, photoCause }: ReadoutError): ErrorReply =>
  ({ error: { code, message, cause: photoCause } })

/** Prints what the server would answer for one photo. With `explain`, it also draws what was found into that file. */
export const read = async (file: string, { explain }: { explain?: string }) => {
  if (explain && path.resolve(explain) === path.resolve(file)) {
    throw new UsageError('The picture would replace the photo. Give --explain another file.')
  }
  const photo = await readUpTo(file, MAX_PHOTO_BYTES)
  const reader = await loadReader(loadConfig())
  try {
    const { outcome, drawFindings } = await reader.examine(photo)
    const isRefused = outcome instanceof ReadoutError
    console.log(JSON.stringify(isRefused ? toReply(outcome) : outcome, null, 2))
    process.exitCode = isRefused ? 1 : 0
    if (explain && drawFindings) {
      await writeTo(explain, await drawFindings())
    }
  } finally {
    await reader.close()
  }
}
