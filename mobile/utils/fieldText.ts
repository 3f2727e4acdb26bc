import { DRIVETRAINS, type FieldKey, GAMES, GEAR_KEYS, isSliderKey, PI_CLASSES, SLIDERS, TIRES } from '@ctc/contract'
import { errorText, fieldLabel, type PrintedValue, printedValue, type ReviewRow, textKey } from '@ctc/tuning'
import { t } from '@/lang/i18n'

export interface Option {
  value: string
  label: string
}

const plainOptions = (values: readonly string[]): Option[] => values.map((value) => ({ value, label: value }))

const CHOICES: Partial<Record<FieldKey, () => Option[]>> = {
  drivetrain: () => plainOptions(DRIVETRAINS),
  piClass: () => plainOptions(PI_CLASSES),
  gearCount: () => plainOptions(GEAR_KEYS.map((_, index) => String(index + 1))),
  game: () => GAMES.map((value) => ({ value, label: t(textKey('GAME', value)) })),
  tires: () => TIRES.map((value) => ({ value, label: t(textKey('COMPOUND', value)) })),
}

/** What a field can be, if it is chosen rather than typed. */
export const choicesOf = (field: FieldKey): Option[] | undefined => CHOICES[field]?.()

/** Whether a field can be below zero. */
export const isSigned = (field: FieldKey): boolean => isSliderKey(field) && (SLIDERS[field].scale?.range?.min ?? 0) < 0

/** A row's value as a player reads it. */
export const printedOf = (row: PrintedValue): string =>
  choicesOf(row.field)?.find(({ value }) => value === row.text)?.label ?? printedValue(row)

/** A row in one line, such as "Weight: 1549 kg". */
export const rowText = (row: PrintedValue): string =>
  t('FIELD_IS', { field: fieldLabel(row.field, t), value: printedOf(row) })

/** Why a row cannot be saved as it is, if so. */
export const rowError = ({ field, state, required, error }: ReviewRow): string | undefined => {
  if (error) {
    return errorText(error, t)
  }
  return required && state === 'blank' ? t('FIELD_NEEDED', { field: fieldLabel(field, t) }) : undefined
}

/** A confidence or a score as a percentage. Rounding down keeps a doubtful field from showing the trusted 70. */
export const percentOf = (share: number): number => Math.floor(Number((share * 100).toFixed(2)))
