import type { StoredFormat } from '../format'
import { upgradeCaptures } from './captures'
import { upgradePlans } from './plans'
import { upgradeRuns } from './runs'
import schema from './schema.json'

export const FORMAT_2: StoredFormat = {
  number: 2,
  ...schema,
  steps: [
    upgradeCaptures,
    upgradePlans,
    upgradeRuns,
  ],
}
