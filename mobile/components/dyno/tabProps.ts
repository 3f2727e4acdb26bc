import type { UnitSystem } from '@ctc/contract'
import type { OpenRoom } from '@/services/DynoRoomService'

/** What every tab of the Dyno Room is given. */
export interface TabProps {
  carId: string
  room: OpenRoom
  unitSystem: UnitSystem
}
