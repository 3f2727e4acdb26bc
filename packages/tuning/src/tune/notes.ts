import { DEFAULT_UNITS, type SliderKey, type UnitSystem } from '@ctc/contract'
import { hasOldFigures } from '../model/setup'
import type { Note, SetupState } from '../model/types'
import { classRoomOf } from '../parts/advice'
import { installedSpringKind } from '../parts/evidence'
import type { PartAdvice } from '../parts/types'
import type { Recipe } from '../styles/recipe'

const when = (condition: boolean, note: Note): Note[] => condition ? [note] : []

const piNote = (setup: SetupState): Note => {
  const room = hasOldFigures(setup) ? undefined : classRoomOf(setup.car)
  return room
    ? { key: room.points === 0 ? 'NOTE_PI_AT_CAP' : 'NOTE_PI_HEADROOM', topic: 'parts', params: room }
    : { key: 'NOTE_PI_RISES', topic: 'parts' }
}

/** What parts cost, and the shots that make the tune whole again once some are on. */
export const partNotes = (setup: SetupState, parts: PartAdvice[]): Note[] => [
  ...when(parts.some(({ state }) => state === 'open'), piNote(setup)),
  ...when(hasOldFigures(setup), { key: 'NOTE_RESHOOT', topic: 'parts', pages: ['stats', 'gearing'] }),
]

/** What to know about the springs, wings and brakes, where they can be set. */
export const chassisNotes = (setup: SetupState, recipe: Recipe, unseenWings: SliderKey[]): Note[] => {
  const kind = installedSpringKind(setup)
  const hasFh5Brakes = setup.car.game === 'fh5' && 'brakeBalance' in recipe.dials
    && !setup.locked.includes('brakeBalance')
  return [
    ...when(kind !== undefined && kind !== recipe.springs.kind, { key: 'NOTE_OTHER_SPRINGS', topic: 'springs' }),
    ...when(unseenWings.length > 0, { key: 'NOTE_WINGS_IF_ANY', topic: 'aero' }),
    ...when(hasFh5Brakes, { key: 'REASON_FH5_BRAKE_BALANCE', topic: 'brakes' }),
    ...when(hasFh5Brakes && recipe.family === 'drift', { key: 'NOTE_FH5_DRIFT_BRAKES', topic: 'brakes' }),
  ]
}

/** A tab that was not shot is in Settings' units, which another shot may show to be wrong. Springs have their own. */
export const unitNotes = ({ units, locked }: SetupState, unitSystem: UnitSystem): Note[] => {
  const usual = DEFAULT_UNITS[unitSystem]
  const seen = Object.values(units).find((unit) => unit !== units.springRate && !Object.values(usual).includes(unit))
  const [page, quantity] = units.pressure ? ['springs', 'springRate'] as const : ['tires', 'pressure'] as const
  const isAssumed = !units[quantity] && (page === 'tires' || !locked.includes('springFront'))
  return seen && isAssumed
    ? [{ key: 'NOTE_OTHER_UNITS', topic: page, params: { seen, unit: usual[quantity] }, pages: [page] }]
    : []
}
