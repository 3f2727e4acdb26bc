import compression from 'compression'
import cors from 'cors'
import express, { type Express } from 'express'
import helmet from 'helmet'
import nocache from 'nocache'
import type { RuntimeConfig } from '@/config/runtime.config'
import { refuseUnknownRoute, replyWithError } from '@/middlewares/replyWithError'
import type { Reader } from '@/reader'
import { readoutRoutes } from '@/routes/readoutRoutes'

/** The reader's API. With `webDir` it also serves that export of the app, so that a browser needs one address. */
export const createApp = (reader: Reader, config: RuntimeConfig, webDir?: string): Express => {
  const app = express()
  app.disable('x-powered-by')
  app.set('trust proxy', config.CTC_TRUST_PROXY)

  if (webDir) {
    app.use(express.static(webDir))
  }

  app.use(helmet(), nocache(), compression())
  // Any site may call: there are no cookies or accounts, and a reply describes only the caller's own photo.
  app.use(cors({ methods: 'POST', exposedHeaders: 'Retry-After' }))
  app.use(readoutRoutes(reader, config))
  app.use(refuseUnknownRoute, replyWithError)

  return app
}
