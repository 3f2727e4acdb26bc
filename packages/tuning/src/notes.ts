import { PAGE_TYPES, type SliderKey, slidersOn, TUNING_PAGES } from '@ctc/contract'
import { classRoomOf } from './parts/advice'
import { closedSliders, installedSpringKind } from './parts/evidence'
import { hasOldFigures } from './setup/build'
import { isSeen } from './sliders'
import type { Recipe } from './styles/recipe'
import type { Note, SetupState } from './setup/types'
import type { PartAdvice } from './types'

const when = (condition: boolean, note: Note): Note[] => condition ? [note] : []

const piNote = (setup: SetupState): Note => {
  const room = hasOldFigures(setup) ? undefined : classRoomOf(setup.car)
  return room
    ? { key: room.points === 0 ? 'NOTE_PI_AT_CAP' : 'NOTE_PI_HEADROOM', topic: 'parts', params: room }
    : { key: 'NOTE_PI_RISES', topic: 'parts' }
}

/** What parts cost, and which pages are out of date or were never seen. */
export const partNotes = (setup: SetupState, parts: PartAdvice[]): Note[] => {
  const isKnown = (field: SliderKey) => isSeen(setup, field) || setup.locked.includes(field)
  const unseen = TUNING_PAGES.filter((page) => !setup.reshoot.includes(page) && !slidersOn(page).some(isKnown))
  // One trip to the camera takes the pages that new parts have changed, and those that the tune needs besides.
  const closed = closedSliders(setup, parts)
  const needed = unseen.filter((page) => slidersOn(page).some((field) => !closed.includes(field)))
  const toShoot = PAGE_TYPES.filter((page) => [...setup.reshoot, ...needed].includes(page))
  return [
    ...when(parts.some(({ state }) => state === 'open'), piNote(setup)),
    ...setup.reshoot.length > 0
      ? [{ key: 'NOTE_RESHOOT', topic: 'parts', pages: toShoot } satisfies Note]
      : when(unseen.length > 0, { key: 'NOTE_NOT_SHOT', topic: 'parts', pages: unseen }),
  ]
}

/** What to know about the springs and the brakes, where they can be set. */
export const chassisNotes = (setup: SetupState, recipe: Recipe): Note[] => {
  const kind = installedSpringKind(setup)
  return [
    ...when(kind !== undefined && kind !== recipe.springs.kind, { key: 'NOTE_OTHER_SPRINGS', topic: 'springs' }),
    ...when(setup.car.game === 'fh5' && !setup.locked.includes('brakeBalance'), {
      key: recipe.family === 'drift' ? 'NOTE_FH5_DRIFT_BRAKES' : 'NOTE_FH5_BRAKES', topic: 'brakes',
    }),
  ]
}
