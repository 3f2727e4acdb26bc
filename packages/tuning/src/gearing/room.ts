import { type BySlider, GEAR_KEYS } from '@ctc/contract'
import { fitGears, snapRatio } from '../model/ratios'
import { gearCountOf } from '../model/sliders'
import type { FixedValue, Note, SetupState } from '../model/types'
import { fixedValues } from '../targets/fixedValues'

/** The fixed settings, with any gear that leaves the others no room to fall moved just far enough, and named. */
export const withRoomForGears = (fixed: BySlider<FixedValue>, setup: SetupState) => {
  const keys = GEAR_KEYS.slice(0, gearCountOf(setup))
  const ratios = fixedValues(fixed, setup, setup.units)
  const own = { ...fixed }
  const notes: Note[] = []
  fitGears(keys.map((key) => ratios[key] ?? 0)).forEach((value, gear) => {
    const [key, ratio] = [keys[gear], ratios[keys[gear]]]
    if (ratio !== undefined && value !== snapRatio(key, ratio) && !setup.locked.includes(key)) {
      own[key] = { value, reason: fixed[key]?.reason ?? 'REASON_OWN_MOVED' }
      const params = { gear: gear + 1, from: ratio.toFixed(2), to: value.toFixed(2) }
      notes.push({ key: 'NOTE_GEAR_NO_ROOM', topic: 'gearing', params })
    }
  })
  return { own, notes }
}
