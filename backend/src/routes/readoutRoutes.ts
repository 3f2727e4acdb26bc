import { READOUT_PATH } from '@ctc/contract'
import { Router } from 'express'
import { CONCURRENT_READS, type RuntimeConfig } from '@/config/runtime.config'
import * as readoutController from '@/controllers/readoutController'
import { dropForwardedPorts } from '@/middlewares/dropForwardedPorts'
import { limitRate } from '@/middlewares/limitRate'
import { logReply } from '@/middlewares/logReply'
import { receivePhoto } from '@/middlewares/receivePhoto'
import type { Reader } from '@/reader'
import { createWorkQueue } from '@/services/workQueue'

/** The one endpoint. The cheapest refusals come first. */
export const readoutRoutes = (reader: Reader, config: RuntimeConfig): Router => {
  const enqueue = createWorkQueue({
    concurrency: CONCURRENT_READS,
    maxWaiting: config.CTC_QUEUE_LENGTH,
    maxWaitMs: config.CTC_QUEUE_WAIT_SECONDS * 1000,
  })

  return Router().post(
    READOUT_PATH,
    logReply,
    dropForwardedPorts,
    limitRate(config.CTC_RATE_LIMIT),
    receivePhoto(config.CTC_UPLOAD_MEMORY_MB),
    readoutController.readPhoto(reader, enqueue, config.CTC_REPLY_SECONDS * 1000),
  )
}
