import { slidersOn } from '@ctc/contract'
import { difference, union } from 'es-toolkit'
import type { SetupState } from '../model/types'
import { slidersResetBy } from '../parts/advice'
import { pinRange } from '../setup/pins'
import { installPart, refit, removePart } from '../setup/refit'
import { setInGame } from '../setup/setInGame'
import type { GameRecord, GameStep, PlanState, RefitStep } from './types'

/** Enough for a car's parts and four whole tunes. Older steps become part of the base, and can no longer be undone. */
const STEPS_KEPT = 50

const afterStep = (setup: SetupState, step: GameStep): SetupState => {
  switch (step.type) {
    case 'install':
      return installPart(setup, step.part)
    case 'remove':
      return removePart(setup, step.part)
    case 'tires':
      return refit(setup, { tires: step.tires })
    case 'skip':
      return { ...setup, skipped: (step.isSkipped ? union : difference)(setup.skipped, [step.part]) }
    case 'set':
      return setInGame(setup, step.changes)
    case 'pin':
      return pinRange(setup, step.field, step.ends)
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
export const withStep = (game: GameRecord, step: GameStep): GameRecord => {
  const { base, steps } = game
  const next = steps.length < STEPS_KEPT
    ? { base, steps: [...steps, step] }
    : { base: afterStep(base, steps[0]), steps: [...steps.slice(1), step] }
  replayed.set(next, afterStep(currentSetup({ game }), step))
  return next
}

/** The steps in which tabs were set, oldest first. */
export const setSteps = ({ steps }: GameRecord) => steps.filter((step) => step.type === 'set')

const isRefit = (step: GameStep): step is RefitStep => ['install', 'remove', 'tires'].includes(step.type)

/** The record once a run has shown that its ticks were meant. */
export const asDriven = ({ base, steps }: GameRecord): GameRecord =>
  ({ base, steps: steps.map((step) => isRefit(step) ? { ...step, isDriven: true } : step) })

const controlOf = (step: RefitStep) => step.type === 'tires' ? 'tires' : step.part

/**
 * The record without the last tap on the same control, if that was a slip: nothing was set on its sliders, and nobody
 * drove on it. Otherwise the part was really on the car, and taking it off resets its sliders again.
 */
export const withoutSlip = (game: GameRecord, next: RefitStep): GameRecord => {
  const { base, steps } = game
  const last = steps.filter(isRefit).filter((step) => controlOf(step) === controlOf(next)).pop()
  if (!last || last.isDriven) {
    return game
  }
  const reset = next.type === 'tires' ? slidersOn('tires') : slidersResetBy(next.part)
  const isUsed = steps.slice(steps.indexOf(last)).some((step) => step.type === 'set'
    ? step.changes.some(({ field }) => reset.includes(field))
    : step.type === 'pin' && reset.includes(step.field))
  return isUsed ? game : { base, steps: steps.filter((step) => step !== last) }
}
