import { difference, union } from 'es-toolkit'
import { slidersResetBy } from '../parts/advice'
import type { PartKey } from '../parts/catalog'
import { forgetSettings } from '../setup/build'
import { installPart, removePart, withTires } from '../setup/parts'
import { pinRange } from '../setup/pins'
import { setInGame } from '../setup/setInGame'
import type { SetupState } from '../setup/types'
import type { GameRecord, GameStep, PlanState } from './types'

/** Enough for a car's parts and four whole tunes. Older steps become part of the base, and can no longer be undone. */
const STEPS_KEPT = 50

const afterStep = (setup: SetupState, step: GameStep): SetupState => {
  switch (step.type) {
    case 'install':
      return installPart(setup, step.part)
    case 'remove':
      return removePart(setup, step.part)
    case 'skip':
      return { ...setup, skipped: (step.isSkipped ? union : difference)(setup.skipped, [step.part]) }
    case 'set':
      return setInGame(setup, step.changes)
    case 'forget':
      return forgetSettings(setup, step.fields)
    case 'pin':
      return pinRange(setup, step.field, step.ends)
    case 'tires':
      return withTires(setup, step.tires)
  }
}

const replayed = new WeakMap<GameRecord, SetupState>()

/** What is in the game now. */
export const currentSetup = ({ game }: Pick<PlanState, 'game'>): SetupState => {
  const setup = replayed.get(game) ?? game.steps.reduce(afterStep, game.base)
  replayed.set(game, setup)
  return setup
}

/** The record with one more step. */
export const withStep = ({ base, steps }: GameRecord, step: GameStep): GameRecord =>
  steps.length < STEPS_KEPT
    ? { base, steps: [...steps, step] }
    : { base: afterStep(base, steps[0]), steps: [...steps.slice(1), step] }

/** The record without one of its steps. */
export const withoutStep = ({ base, steps }: GameRecord, step: GameStep | undefined): GameRecord =>
  ({ base, steps: steps.filter((other) => other !== step) })

/** The steps in which tabs were set, oldest first. */
export const setSteps = ({ steps }: GameRecord) => steps.filter((step) => step.type === 'set')

/** A later step as it stands if the part was never changed. What was set on the part's sliders is now unknown. */
const withoutPart = (step: GameStep, part: PartKey): GameStep[] => {
  const reset = slidersResetBy(part)
  if (step.type === 'pin') {
    return reset.includes(step.field) ? [] : [step]
  }
  if (step.type !== 'set') {
    return [step]
  }
  const changes = step.changes.filter(({ field }) => !reset.includes(field))
  const fields = step.changes.map(({ field }) => field).filter((field) => reset.includes(field))
  return [
    ...changes.length > 0 ? [{ ...step, changes }] : [],
    ...fields.length > 0 ? [{ type: 'forget' as const, fields }] : [],
  ]
}

/**
 * Puts a part on or takes it off. Where that takes back a step since the last shots, all that the step lost returns.
 */
export const withPart = (game: GameRecord, part: PartKey, isOn: boolean): GameRecord => {
  const isAsWanted = (record: GameRecord) => currentSetup({ game: record }).installed.includes(part) === isOn
  if (isAsWanted(game)) {
    return game
  }
  const { base, steps } = game
  const index = steps.map((step) => (step.type === 'install' || step.type === 'remove') && step.part).lastIndexOf(part)
  const later = steps.slice(index + 1).flatMap((step) => withoutPart(step, part))
  const takenBack = { base, steps: [...steps.slice(0, index), ...later] }
  return index >= 0 && isAsWanted(takenBack) ? takenBack : withStep(game, { type: isOn ? 'install' : 'remove', part })
}
