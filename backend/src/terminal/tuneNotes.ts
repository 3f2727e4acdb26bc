import { DEFAULT_UNITS, PAGE_TYPES, SLIDERS } from '@ctc/contract'
import { english, type Note, noteText, type SetupState, textKey, type Tune } from '@ctc/tuning'

/** Whether the car has all the tune's values, and only a final drive without a number is left. */
export const isAllButFinalDrive = ({ changes }: Tune): boolean =>
  changes.length > 0 && changes.every(({ instruction }) => instruction)

/** Nothing is remembered here, and the tune's own final drive may be what now holds the panel's top speed down. */
const LEAVE_IF_SET = 'If you have already done that for this tune, leave the final drive as it is.'

/** Parts cannot be ticked here, so the sliders that they open get their changes in a second run. */
const secondRunNotes = ({ locked }: SetupState, { parts }: Tune): string[] => {
  const required = parts.filter(({ kind }) => kind === 'required')
  const waiting = required.flatMap(({ part, pages }) =>
    part === 'rwdSwap' ? ['diff'] : pages.filter((page) => locked.some((field) => SLIDERS[field].page === page)))
  const names = PAGE_TYPES.filter((page) => waiting.includes(page)).map((page) => english(textKey('PAGE', page)))
  return names.length === 0
    ? []
    : [`Fit the required parts, then run this again with the car as it is then, to tune: ${names.join(', ')}.`]
}

const unreadNotes = ({ changes }: Tune): string[] => changes.some(({ from, page }) => from === null && page !== 'tires')
  ? ['Where a current value is unknown, skip the slider if it has a padlock.']
  : []

/** A terminal has a flag where the app has Settings. */
const terminalText = (note: Note): string => {
  const { key, params: { seen, unit } = {} } = note
  const verb = Object.values<unknown>(DEFAULT_UNITS.metric).includes(unit) ? 'leave out' : 'add'
  return key === 'NOTE_OTHER_UNITS'
    ? `Your game shows ${seen}. If it has no ${unit}, ${verb} --metric.`
    : noteText(note)
}

/** The tune's notes as sentences, and those that only a terminal needs. Instructions lead, if they are wanted. */
export const tuneNotes = (setup: SetupState, tune: Tune, withInstructions: boolean): string[] => [
  ...withInstructions ? tune.changes.flatMap(({ instruction }) => instruction ? noteText(instruction.note) : []) : [],
  ...isAllButFinalDrive(tune) ? [LEAVE_IF_SET] : [],
  ...secondRunNotes(setup, tune),
  ...unreadNotes(tune),
  ...tune.notes.map(terminalText),
]
