import { ReadoutError } from '@ctc/contract'
import { createApp } from '@/app'
import { loadConfig } from '@/config/runtime.config'
import type { Reader } from '@/reader'
import { listen } from '@/services/httpServer'
import { loadReader, NO_READER } from '@/services/loadReader'
import { warmUp } from '@/services/warmUp'
import { stopWithFirstRun } from '@/utils/allocator'
import { log } from '@/utils/log'

// The handlers stay in place, since a Ctrl+C under npm arrives twice.
const stopSignal = () => new Promise<NodeJS.Signals>((resolve) => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve)
})

const refusePhoto = () => Promise.reject(new ReadoutError('NO_READER', `${NO_READER} You can pick a car by its name.`))

/** The app is of use without photos, so it is served even where the reader cannot load. */
const withoutReader = (error: Error): Reader => {
  log.warn(`${error.message}\nThe app still tunes a car that is picked by its name.`)
  return { read: refusePhoto, examine: refusePhoto, close: () => Promise.resolve() }
}

/** Serves until the process is told to stop, then finishes the photos under way. */
export const serve = async (webDir?: string): Promise<void> => {
  const config = loadConfig()
  log.level = config.CTC_LOG_LEVEL
  stopWithFirstRun()

  const reader = await loadReader(config).catch(webDir ? withoutReader : undefined)
  try {
    await warmUp(reader)
    const server = await listen(createApp(reader, config, webDir), config)
    const stopped = stopSignal()
    console.log(webDir ? `Open the app at ${server.url}` : `The reader is listening on ${server.url}`)

    log.info(`Stopping on ${await stopped}`)
    await server.close()
  } finally {
    await reader.close()
  }
}
