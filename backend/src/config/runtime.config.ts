import dotenv from 'dotenv'
import { z } from 'zod'
import { UsageError } from '@/utils/UsageError'

/** While one photo is with the networks, the other has the main thread. A third would bring memory close to 1 GB. */
export const CONCURRENT_READS = 2

const count = z.coerce.number().int().min(1)
const seconds = z.coerce.number().positive().max(3600)

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
])

/** The two forms of Express's `trust proxy` that a client cannot abuse. */
const proxies = z.union([
  z.coerce.number().int().min(0),
  z.string().transform((text) => text.split(/\s*,\s*/)).pipe(z.array(proxyAddress)),
], 'Give the number of proxies, or their addresses')

const configSchema = z.object({
  CTC_HOST: z.string().default('127.0.0.1'),
  CTC_PORT: z.coerce.number().int().min(0).max(65_535).default(4730),
  CTC_RATE_LIMIT: count.default(300),
  CTC_TRUST_PROXY: proxies.default(0),
  CTC_READER_THREADS: count.optional(),
  CTC_QUEUE_LENGTH: count.default(32),
  CTC_QUEUE_WAIT_SECONDS: seconds.default(10),
  // The app gives up at 20 s, which must also cover the upload.
  CTC_REPLY_SECONDS: seconds.default(17),
  CTC_UPLOAD_SECONDS: seconds.default(30),
  CTC_UPLOAD_MEMORY_MB: count.min(25).default(64),
  CTC_LOG_LEVEL: z.string().toLowerCase().pipe(z.enum(['error', 'warn', 'info'])).default('info'),
})

export type RuntimeConfig = z.infer<typeof configSchema>

/** Checks the settings and fills in their defaults. An empty one counts as unset. */
export const parseConfig = (variables: NodeJS.ProcessEnv): RuntimeConfig => {
  const given = Object.fromEntries(Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]))
  const result = configSchema.safeParse(given)
  if (!result.success) {
    const faults = result.error.issues.map(
      ({ path: [name], message }) => `${String(name)} cannot be "${given[String(name)]}". ${message}.`,
    )
    throw new UsageError(faults.join('\n'))
  }
  return result.data
}

/** The settings from the environment, then from a `.env` file in the current folder. */
export const loadConfig = (): RuntimeConfig => {
  dotenv.config({ quiet: true })
  return parseConfig(process.env)
}
