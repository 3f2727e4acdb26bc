import { createApp } from '@/app'
import { loadConfig } from '@/config/runtime.config'
import { createReader } from '@/reader'
import { listen } from '@/services/httpServer'
import { log } from '@/utils/log'
import { limitMemory } from '@/utils/limitMemory'

// The handlers stay in place, since a Ctrl+C under npm arrives twice.
const stopSignal = () => new Promise<NodeJS.Signals>((resolve) => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve)
})

/** Serves until the process is told to stop, then finishes the photos under way. */
export const serve = async (webDir?: string): Promise<void> => {
  const config = loadConfig()
  log.level = config.CTC_LOG_LEVEL
  await limitMemory()

  const reader = await createReader({ threads: config.CTC_READER_THREADS })
  try {
    const server = await listen(createApp(reader, config, webDir), config)
    const stopped = stopSignal()
    console.log(webDir ? `Open the app at ${server.url}` : `The reader is listening on ${server.url}`)

    log.info(`Stopping on ${await stopped}`)
    await server.close()
  } finally {
    await reader.close()
  }
}
