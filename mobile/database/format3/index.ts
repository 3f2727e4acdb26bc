import type { StoredFormat } from '../format'
import { upgradeBuilds } from './builds'
import { upgradeCaptures } from './captures'
import schema from './schema.json'

export const FORMAT_3: StoredFormat = {
  number: 3,
  ...schema,
  steps: [upgradeBuilds, upgradeCaptures],
}
