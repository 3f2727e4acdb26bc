import type { UnitSystem } from '@ctc/contract'
import type { OpenRoom } from '@/services/DynoService'

/** What every tab of the Dyno Room is given. */
export interface TabProps {
  carId: string
  room: OpenRoom
  unitSystem: UnitSystem
}
