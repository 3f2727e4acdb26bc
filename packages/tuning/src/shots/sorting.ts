import { type Drivetrain, type FieldKey, isTrusted, PAGE_TYPES, SLIDERS, slidersOn } from '@ctc/contract'
import { last, memoize, sortBy } from 'es-toolkit'
import { slidersOf } from '../model/sliders'
import type { SetupState } from '../model/types'
import { pagesTouchedBy } from '../parts/advice'
import { carNameOf, namesDiffer } from './carName'
import { piOf } from './merge'
import { factsOn, knobMoved, sheetsDiffer, slidersShown } from './sheets'
import { isStray } from './strays'
import type {
  Capture,
  CapturedShot,
  CarName,
  CarSnapshot,
  ProblemKind,
  ReadShot,
  ShotAnswer,
  ShotProblem,
} from './types'

/** The shots that pass a test, and why each of the others does not. */
interface Sorted<Shot> {
  kept: ReadShot<Shot>[]
  problems: ShotProblem<Shot>[]
}

const answerOf = (answers: ShotAnswer[], kind: ProblemKind, { id }: CapturedShot) =>
  last(answers.filter((answer) => answer.kind === kind && answer.shotId === id))

/** When the player last said to use a shot in spite of a kind of problem, or 0. */
export const turnAnswered = (answers: ShotAnswer[], kind: ProblemKind, shot: CapturedShot): number =>
  answerOf(answers, kind, shot)?.turn ?? 0

const isStats = ({ readout }: ReadShot<unknown>) => readout.pageType === 'stats'

/** The stats pages among some shots, since they have the figures, or else all of the shots. */
const statsOrAll = <Shot extends ReadShot<unknown>>(shots: Shot[]) =>
  shots.some(isStats) ? shots.filter(isStats) : shots

const sift = <Shot extends CapturedShot>(
  shots: ReadShot<Shot>[],
  problemOf: (shot: ReadShot<Shot>) => ShotProblem<Shot> | undefined,
): Sorted<Shot> => {
  const problems = shots.map(problemOf)
  return { kept: shots.filter((_, index) => !problems[index]), problems: problems.filter((problem) => !!problem) }
}

/**
 * Keeps the shots of one car. That is the garage's; or else the one that the player chose, the one that most shots
 * name, or the newest, in that order.
 */
export const sortByCar = <Shot extends CapturedShot>(
  shots: ReadShot<Shot>[],
  { owned, answers }: Capture<Shot>,
): Sorted<Shot> & { carName?: CarName } => {
  const named = shots.flatMap((shot) => {
    const name = carNameOf(shot.readout)
    return name ? { ...shot, name, chosenTurn: turnAnswered(answers, 'otherCar', shot) } : []
  })
  const support = memoize(
    (name: CarName) => named.filter((other) => !namesDiffer(name, other.name)).length,
    { getCacheKey: ({ text }) => text },
  )
  const best = (some: typeof named) => last(sortBy(some, ['chosenTurn', ({ name }) => support(name)]))?.name

  const base = owned?.name ?? best(statsOrAll(named))
  const fits = (name: CarName) => !base || !namesDiffer(base, name)
  // A loose name fits several cars, of which only one can be this.
  const sureName = best(named.filter(({ name }) => name.listId && fits(name)))
  // Choosing a new car's stats page changes the car. For any other shot, the player says that it is the same car.
  const isSameCar = (shot: typeof named[number]) => {
    const saidOf = answerOf(answers, 'otherCar', shot)?.carName
    return owned ?? (!isStats(shot) && saidOf && base && !namesDiffer(saidOf, base))
  }
  const alias = best(named.filter((shot) => shot.chosenTurn > 0 && isSameCar(shot)))
  const isOurs = (name: CarName) =>
    (fits(name) && !(sureName && namesDiffer(sureName, name))) || (alias && !namesDiffer(alias, name))

  return {
    carName: sureName ?? base,
    ...sift(shots, (shot) => {
      const carName = carNameOf(shot.readout)
      return carName && !isOurs(carName) ? { kind: 'otherCar', shot, carName } : undefined
    }),
  }
}

/** What is needed to tell later whether a shot that is taken now still shows the car. */
export const snapshotOf = ({ car, values, knobs, unconfirmed, installed }: SetupState): CarSnapshot =>
  Object.fromEntries(
    PAGE_TYPES.map((page) => [
      page,
      JSON.stringify([
        page === 'stats'
          ? [car.powerKw, car.weightKg, car.piValue]
          : slidersOn(page).map((field) => unconfirmed[field] ?? values[field] ?? knobs[field]),
        installed.filter((part) => pagesTouchedBy(part).includes(page)),
      ]),
    ]),
  )

const isNamed = ({ readout }: ReadShot<unknown>) => carNameOf(readout) !== undefined

/** Keeps the shots that were taken since their page last changed on the garage car. */
export const sortByAge = <Shot extends CapturedShot>(
  shots: ReadShot<Shot>[],
  { owned, answers }: Capture<Shot>,
): Sorted<Shot> => {
  const carIs = owned && snapshotOf(owned.setup)
  return sift(shots, (shot) => {
    const { carWas, readout: { pageType } } = shot
    const isOutdated = carIs && carWas && carWas[pageType] !== carIs[pageType]
    return isOutdated && !answerOf(answers, 'outdated', shot) ? { kind: 'outdated', shot } : undefined
  })
}

/** Keeps the shots that name the car, and those without a name that look like it. */
export const sortByLooks = <Shot extends CapturedShot>(
  shots: ReadShot<Shot>[],
  { owned, answers }: Capture<Shot>,
): Sorted<Shot> => {
  // A new car is whatever its stats page shows.
  const sure = shots.filter((shot) => isNamed(shot) || (!owned && isStats(shot))).map(({ readout }) => readout)
  return sift(shots, (shot) => {
    const isUnlike = !sure.includes(shot.readout) && isStray(shot.readout, sure, owned?.setup)
    return isUnlike && !answerOf(answers, 'unnamed', shot) ? { kind: 'unnamed', shot } : undefined
  })
}

/** Keeps the shots at the newest stats page's PI, or at the one that the player typed over it. */
export const sortByBuild = <Shot extends CapturedShot>(
  shots: ReadShot<Shot>[],
  { answers }: Capture<Shot>,
  typedPi: number | undefined,
): Sorted<Shot> => {
  const badged = shots.filter(({ readout }) => piOf(readout) !== undefined)
  // A stats page that the player chose counts as taken at that moment.
  const turnOf = (shot: ReadShot<Shot>) =>
    Math.max(shot.takenTurn, isStats(shot) ? turnAnswered(answers, 'otherBuild', shot) : 0)
  const newest = last(sortBy(statsOrAll(badged), [
    turnOf,
    (shot) => badged.filter(({ readout }) => piOf(readout) === piOf(shot.readout)).length,
  ]))
  const accepted = [newest && piOf(newest.readout), typedPi]
  return sift(shots, (shot) => {
    const piValue = piOf(shot.readout)
    const isVouchedFor = !isStats(shot) && newest && turnAnswered(answers, 'otherBuild', shot) > turnOf(newest)
    return piValue === undefined || accepted.includes(piValue) || isVouchedFor
      ? undefined
      : { kind: 'otherBuild', shot, piValue }
  })
}

/** Keeps the shots that show no differential but this drivetrain's. */
export const sortByDrivetrain = <Shot extends CapturedShot>(
  shots: ReadShot<Shot>[],
  { answers }: Capture<Shot>,
  drivetrain: Drivetrain = 'AWD',
): Sorted<Shot> => {
  const sliders = slidersOf(drivetrain)
  return sift(shots, (shot) => {
    const misfits = slidersShown(shot.readout).some(
      (field) => SLIDERS[field].page === 'diff' && !sliders.includes(field),
    )
    return misfits && !turnAnswered(answers, 'otherDrivetrain', shot) ? { kind: 'otherDrivetrain', shot } : undefined
  })
}

/** The earlier shots of its page that a shot contradicts, but for those that it plainly retakes. */
const rivalsOf = <Shot extends CapturedShot>(shot: ReadShot<Shot>, earlier: ReadShot<Shot>[]): ReadShot<Shot>[] => {
  const facts = factsOn(shot.readout.pageType)
  const onPage = earlier.filter(({ readout }) => readout.pageType === shot.readout.pageType)
  const lastSureOf = (field: FieldKey) => last(onPage.filter(
    ({ readout }) => isTrusted(readout.fields[field]) || readout.locked.some((locked) => locked === field),
  ))
  return onPage.filter((other) => {
    const isRetaken = isNamed(other) && isNamed(shot) && other.takenTurn < shot.takenTurn
    const standing = isNamed(other) ? facts.filter((field) => lastSureOf(field) === other) : facts
    // Of photos given at once, a blurred one may be the newer, whatever its place among them.
    const mayBeNewer = other.takenTurn === shot.takenTurn
      && facts.some((field) => !isTrusted(other.readout.fields[field]) && knobMoved(other.readout, shot.readout, field))
    return mayBeNewer || (!isRetaken && sheetsDiffer(other.readout, shot.readout, standing))
  })
}

/**
 * Settles between shots that show one page differently, and puts the one that holds last. A retake replaces the shot
 * before it only if both name the car and their order is known. Otherwise the player is asked, and until they answer,
 * the one that names the car holds, or else the later one.
 */
export const sortByAgreement = <Shot extends CapturedShot>(
  shots: ReadShot<Shot>[],
  { answers }: Capture<Shot>,
): Sorted<Shot> => {
  const chosenOf = (...pair: ReadShot<Shot>[]) => {
    const ids = pair.map(({ id }) => id)
    const answer = last(answers.filter(({ shotId, overId = '' }) => ids.includes(shotId) && ids.includes(overId)))
    return pair.find(({ id }) => id === answer?.shotId)
  }

  let kept: ReadShot<Shot>[] = []
  const problems: ShotProblem<Shot>[] = []
  for (const shot of shots) {
    const rivals = rivalsOf(shot, kept)
    const winner = last(rivals.filter(
      (rival) => (chosenOf(rival, shot) ?? (isNamed(rival) && !isNamed(shot) ? rival : shot)) === rival,
    ))
    for (const [loser, rival] of winner ? [[shot, winner]] : rivals.map((other) => [other, shot])) {
      if (!chosenOf(loser, rival)) {
        problems.push({ kind: 'disagrees', shot: loser, rival })
      }
    }
    // Two shots that name the car are both true of it, so the loser's knobs still help to pin a range.
    const areBothOurs = (other: ReadShot<Shot>) => isNamed(other) && isNamed(shot)
    if (!winner) {
      kept = [...kept.filter((other) => !rivals.includes(other) || areBothOurs(other)), shot]
    } else if (areBothOurs(winner)) {
      kept.splice(kept.indexOf(winner), 0, shot)
    }
  }
  return { kept, problems }
}
