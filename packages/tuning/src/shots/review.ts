import { type Cause, isTrusted, PAGE_TYPES, type PageType } from '@ctc/contract'
import { isNotNil, last, pickBy, sortBy } from 'es-toolkit'
import type {
  Capture,
  CapturedShot,
  CaptureReview,
  CarChoice,
  MergedReadout,
  ReadShot,
  ReviewRow,
  ShotProblem,
} from './types'
import { withKnownGearbox, withLikelySprings, withoutDoubtfulKnobs } from './doubts'
import { applyEdits, editsForCar, hasText } from './edits'
import { gearErrors } from './gears'
import { mergeReadouts, piOf } from './merge'
import { blocksSave, expectedSliders, isUnanswered, rowsOf } from './rows'
import { SPECS } from './sheets'
import {
  sortByAge,
  sortByAgreement,
  sortByBuild,
  sortByCar,
  sortByDrivetrain,
  sortByLooks,
  turnAnswered,
} from './sorting'
import { stockOf, withStock } from './stock'

const isRead = <Shot extends CapturedShot>(shot: Shot): shot is ReadShot<Shot> => shot.readout !== null

const mergeShots = (shots: ReadShot<CapturedShot>[]) => mergeReadouts(shots.map(({ readout }) => readout))

const shotsOf = <Shot>(page: PageType, shots: ReadShot<Shot>[]) =>
  shots.filter(({ readout }) => readout.pageType === page)

/** Finds the shots of one build of one car as it is now, the edits that are meant for it, and why the rest are not. */
const sortShots = <Shot extends CapturedShot>(capture: Capture<Shot>) => {
  const ofCar = sortByCar(capture.shots.filter(isRead), capture)
  const meant = editsForCar(capture, ofCar.kept, ofCar.carName)
  const statsOf = (shots: ReadShot<Shot>[]) =>
    applyEdits(mergeShots(shotsOf('stats', shots)), meant.edits, shotsOf('stats', shots))

  const alike = sortByLooks(ofCar.kept, capture)
  const current = sortByAge(alike.kept, capture)
  const { readout: { fields: { piValue } }, standing } = statsOf(current.kept)
  const ofBuild = sortByBuild(current.kept, capture, hasText(standing.piValue) ? piValue?.value : undefined)
  const agreed = sortByAgreement(ofBuild.kept, capture)
  const known = capture.owned && { value: capture.owned.setup.car.drivetrain, confidence: 1 }
  const { drivetrain = known } = statsOf(agreed.kept).readout.fields
  const fitting = sortByDrivetrain(agreed.kept, capture, isTrusted(drivetrain) ? drivetrain?.value : undefined)
  return {
    ...meant,
    carName: ofCar.carName,
    used: fitting.kept,
    problems: [ofCar, alike, current, ofBuild, agreed, fitting, meant].flatMap(({ problems }) => problems),
  }
}

/** A sure match starts out chosen, so that saving confirms it. With no match, the name that was read is offered. */
const chooseCar = (
  { candidates, listed, fields }: MergedReadout,
  choice: CarChoice | undefined,
  { owned }: Capture,
) => {
  if (owned?.name.listId) {
    return { listed: candidates.find(({ carId }) => carId === owned.name.listId) }
  }
  if (owned || choice?.listed || (!choice && candidates.length > 0)) {
    return { listed: choice?.listed ?? listed }
  }
  return { listed: undefined, typedName: choice?.typedName ?? fields.name?.value ?? '' }
}

/** The fault that the reader saw in a photo, until a retake or the player has made up for it. */
const causeOf = (shot: ReadShot<CapturedShot>, toCheck: ReviewRow[]): Cause | undefined => toCheck
  .filter((row) => row.shot === shot && row.field !== 'game' && isUnanswered(row))
  .map(({ field }) => shot.readout.fields[field]?.cause ?? shot.readout.cause)
  .find(isNotNil)

/** What is wrong with the shots that are used, for as long as it leaves something open. */
const shortcomings = <Shot extends CapturedShot>(
  used: ReadShot<Shot>[],
  toCheck: ReviewRow<Shot>[],
  { owned, answers }: Capture<Shot>,
): ShotProblem<Shot>[] => {
  const stats = shotsOf('stats', used)
  const lacksSpecs = toCheck.some(({ field, state }) => state === 'blank' && SPECS.some((spec) => spec === field))
  const newestBadge = last(used.filter(({ readout }) => piOf(readout) !== undefined))
  const [piValue, knownPi] = [newestBadge && piOf(newestBadge.readout), owned?.setup.car.piValue]
  const isNewBuild = stats.length === 0 && knownPi !== undefined && piValue !== knownPi
    && !used.some((shot) => piOf(shot.readout) === piValue && turnAnswered(answers, 'newBuild', shot) > 0)

  return used.flatMap((shot): ShotProblem<Shot>[] => {
    if (shot === last(stats) && lacksSpecs && stats.every(({ readout }) => readout.panel === 'ratings')) {
      return [{ kind: 'ratings', shot }]
    }
    if (shot === newestBadge && piValue !== undefined && isNewBuild) {
      return [{ kind: 'newBuild', shot, piValue }]
    }
    const cause = causeOf(shot, toCheck)
    return cause ? [{ kind: 'poorPhoto', shot, cause }] : []
  })
}

/**
 * Makes one car of a capture's shots and edits. Every value in the result is the newest that the shots give for that
 * car, or its row is to be checked; every shot is used, waiting, or has a problem that says why not.
 */
export const reviewCapture = <Shot extends CapturedShot>(capture: Capture<Shot>): CaptureReview<Shot> => {
  const { shots, owned } = capture
  const { used, carName, edits, choice, problems: misfits } = sortShots(capture)
  const merged = withKnownGearbox(mergeShots(used), owned?.setup)
  const { listed, typedName } = chooseCar(merged, choice, capture)
  const { readout: typed, standing, errors } = applyEdits({ ...merged, listed }, edits, used)
  const filled = withStock(typed, shotsOf('stats', used), { owned, choice, edits: standing })
  const edited = withLikelySprings(filled, standing, owned?.setup)

  const allErrors = { ...gearErrors(merged, edited, owned?.setup), ...pickBy(errors, isNotNil) }
  const sources = { capture, used, merged, edited, edits: standing, errors: allErrors }
  const { toCheck, others } = rowsOf(sources)
  const rows = [...toCheck, ...others]

  const failures = shots.flatMap((shot): ShotProblem<Shot>[] => !shot.readout && shot.failure
    ? [{ kind: shot.failure.isFinal ? 'refused' : 'failed', shot, message: shot.failure.message }]
    : [])
  const problems = [...failures, ...misfits, ...shortcomings(used, toCheck, capture)]
  const waiting = shots.filter(({ readout, failure }) => !readout && !failure)
  const isTypedOn = (page: PageType) => rows.some((row) => row.page === page && row.isTyped)

  return {
    readout: {
      ...edited,
      fields: withoutDoubtfulKnobs(edited.fields),
      pages: PAGE_TYPES.filter((page) => merged.pages.includes(page) || isTypedOn(page)),
      unread: expectedSliders(merged.pages, sources).filter((field) => !edited.fields[field]),
    },
    used,
    discarded: shots.filter((shot) => isRead(shot) ? !used.includes(shot) : shot.failure?.isFinal),
    waiting,
    problems: sortBy(problems, [({ shot }) => shots.indexOf(shot)]),
    toCheck,
    others,
    carName,
    edits,
    choice,
    typedName,
    isStock: stockOf(edited) !== undefined,
    isClear: used.length > 0
      && waiting.length + problems.length === 0
      && Boolean(owned ?? listed ?? typedName?.trim())
      && !toCheck.some((row) => isUnanswered(row) || row.state === 'stock')
      && !others.some(blocksSave),
  }
}
