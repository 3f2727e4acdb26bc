import {
  DOUBTED_CONFIDENCE,
  type FieldKey,
  isConvertedFigure,
  isSliderKey,
  isTrusted,
  piClassOf,
  type Unit,
} from '@ctc/contract'
import { difference, pickBy } from 'es-toolkit'
import type { InputError } from '../input/error'
import { parseField } from '../input/fields'
import type {
  Capture,
  CapturedShot,
  CarChoice,
  CarName,
  EditStamp,
  FieldEdit,
  FieldEdits,
  MergedReadout,
  ReadShot,
  ShotProblem,
} from './types'
import { carNameOf, namesDiffer } from './carName'
import { pageOfField } from './fieldList'
import { editField, withReading } from './merge'
import { type Reading, readingIn, readingsDiffer } from './sheets'
import { turnAnswered } from './sorting'

export type FieldErrors = Partial<Record<FieldKey, InputError>>

const listOf = (edits: FieldEdits) => Object.entries(edits) as [FieldKey, FieldEdit][]

/** Whether an edit holds more than a unit or an emptied field. */
export const hasText = (edit?: FieldEdit): boolean => String(edit?.text ?? '').trim() !== ''

/** The unit that stays with a typed value. Power and weight are converted instead. */
const unitKept = (field: FieldKey, { unit }: FieldEdit) =>
  isConvertedFigure(field) ? undefined : (unit as Unit | undefined)

/**
 * The edits and the choice that are meant for the car in these shots. Those made while the shots showed another car
 * are left out. So are those made before any shot of it, until the player says that it is the same car.
 */
export const editsForCar = <Shot extends CapturedShot>(
  { edits, choice, answers, owned }: Capture<Shot>,
  shots: ReadShot<Shot>[],
  carName: CarName | undefined,
): { edits: FieldEdits, choice?: CarChoice, problems: ShotProblem<Shot>[] } => {
  const shot = shots.find(({ readout }) => carNameOf(readout) ?? readout.pageType === 'stats')
  if (owned || !shot) {
    return { edits, choice: choice ?? undefined, problems: [] }
  }
  const chosenName = { text: choice?.listed?.label ?? choice?.typedName.trim() ?? '', listId: choice?.listed?.carId }
  const isChosen = !!carName && !namesDiffer(chosenName, carName)
  const isSameCar = isChosen || shots.some((each) => turnAnswered(answers, 'typedBefore', each) > 0)
  const isLeftOver = (stamp: EditStamp) => !stamp.carName && stamp.turn < shots[0].takenTurn && !isSameCar
  const isForOtherCar = (stamp: EditStamp) => !!stamp.carName && !!carName && namesDiffer(stamp.carName, carName)
  const isMeant = (stamp: EditStamp) => !isForOtherCar(stamp) && !isLeftOver(stamp)
  // A sure match that the player had not seen outranks their stab at the list, but not a name of their own.
  const isOutranked = carName?.listId && !choice?.carName?.listId
    && (chosenName.listId ? !isChosen : isChosen || !chosenName.text)
  return {
    edits: pickBy(edits, (edit) => !!edit && isMeant(edit)),
    choice: choice && isMeant(choice) && !isOutranked ? choice : undefined,
    problems: Object.values(edits).filter(hasText).some(isLeftOver) ? [{ kind: 'typedBefore', shot }] : [],
  }
}

/**
 * What the shots that the player had not seen make of an edit. A retake's sure reading replaces it, unless that is the
 * very reading which they corrected. Anything else that may contradict it puts it in doubt.
 */
const standingOf = (field: FieldKey, edit: FieldEdit, shots: ReadShot<CapturedShot>[]) => {
  const unseen = shots.filter(({ readTurn }) => readTurn >= edit.turn)
  const onPage = unseen.filter(({ readout }) => readout.pageType === pageOfField(field))
  if (!hasText(edit)) {
    return onPage.some(({ readout }) => readingIn(readout, field)) ? 'replaced' : 'stands'
  }

  const seen = difference(shots, unseen).flatMap(({ readout }) => readingIn(readout, field) ?? [])
  const isNews = (reading: Reading, among: Reading[]) => among.every((other) => readingsDiffer(field, other, reading))
  const retakes = onPage.filter(({ takenTurn }) => takenTurn > edit.turn)
  const isReplaced = retakes.some(({ readout }) => {
    const reading = readingIn(readout, field)
    return reading
      ? isTrusted(reading) && isNews(reading, seen.filter(isTrusted))
      : isSliderKey(field) && readout.locked.includes(field)
  })
  if (isReplaced) {
    return 'replaced'
  }

  const parsed = parseField(field, edit.text, edit)
  const typed = 'value' in parsed ? [{ ...parsed, unit: unitKept(field, edit), confidence: 1 } as Reading] : []
  const contradicts = (shot: ReadShot<CapturedShot>) => {
    const reading = readingIn(shot.readout, field)
    if (!reading) {
      return retakes.includes(shot) && field !== 'game'
    }
    return onPage.includes(shot) ? isNews(reading, typed) : isTrusted(reading) && isNews(reading, [...typed, ...seen])
  }
  return unseen.some(contradicts) ? 'doubted' : 'stands'
}

type Applied = { readout: MergedReadout, error?: InputError }

/** Digits that were read stay as sure as they were, but must be possible in their new unit. */
const withUnit = (readout: MergedReadout, field: FieldKey, unit: Unit | undefined): Applied => {
  const reading = readout.fields[field]
  if (!reading || !unit) {
    return { readout }
  }
  const parsed = parseField(field, reading.value, { unit })
  return { readout: withReading(readout, field, { unit }), ...('error' in parsed && parsed) }
}

const withEdit = (readout: MergedReadout, field: FieldKey, edit: FieldEdit, isDoubted: boolean): Applied => {
  if (edit.text === undefined) {
    return withUnit(readout, field, unitKept(field, edit))
  }
  const parsed = hasText(edit) ? parseField(field, edit.text, edit) : {}
  if (!('value' in parsed)) {
    return { readout: editField(readout, field, undefined), ...parsed }
  }
  const edited = editField(readout, field, parsed.value as string | number, unitKept(field, edit))
  return { readout: isDoubted ? withReading(edited, field, { confidence: DOUBTED_CONFIDENCE }) : edited }
}

/** With a corrected PI or game, the car can be in another class than the one that was read. */
const withClassOfPi = (readout: MergedReadout): MergedReadout => {
  const { game, piValue } = readout.fields
  return game && piValue ? editField(readout, 'piClass', piClassOf(game.value, piValue.value)) : readout
}

/**
 * The shots' readout as the player has corrected it, and the edits that no shot has replaced. A field whose text is
 * empty or impossible is left without a value.
 */
export const applyEdits = (
  merged: MergedReadout,
  edits: FieldEdits,
  shots: ReadShot<CapturedShot>[],
): { readout: MergedReadout, standing: FieldEdits, errors: FieldErrors } => {
  const standing: FieldEdits = {}
  const errors: FieldErrors = {}
  let readout = merged
  for (const [field, edit] of listOf(edits)) {
    const verdict = standingOf(field, edit, shots)
    if (verdict !== 'replaced') {
      standing[field] = edit;
      ({ readout, error: errors[field] } = withEdit(readout, field, edit, verdict === 'doubted'))
    }
  }
  const isReclassed = [standing.piValue, standing.game].some(hasText) && !standing.piClass
  return { readout: isReclassed ? withClassOfPi(readout) : readout, standing, errors }
}
