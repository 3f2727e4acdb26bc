import { type Cause, DOUBTED_CONFIDENCE, type NumberField, type PhotoBox, TRUSTED_CONFIDENCE } from '@ctc/contract'
import { round } from 'es-toolkit'
import { clearanceOf, type Room } from '@/reader/clearance'
import { type Box, grow, heightOf } from '@/reader/image/box'
import { doubt } from '@/reader/ocr/consensus'
import type { Decoded } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'

/** A value, and where on the screen it is printed. */
export interface Placed<T> extends Decoded<T> {
  box: Box
}

/** Whether a value was read well enough to be trusted, and to settle others. */
export const isSure = (decoded?: Decoded<unknown>): boolean => (decoded?.probability ?? 0) >= TRUSTED_CONFIDENCE

/** The same value in the same place, now that some evidence is against it. */
export const doubted = <T>(placed: Placed<T>): Placed<T> => ({ ...placed, ...doubt(placed) })

/** A value as a field of the reply. */
export const toField = <T extends string | number>(
  screen: Screen,
  { value, probability, box: tight }: Placed<T>,
): { value: T, confidence: number, box: PhotoBox } => {
  // A box that was worked out from the places of its characters can clip the first or the last.
  const box = grow(tight, heightOf(tight) / 4, 0)
  screen.note({ kind: 'value', box, text: String(value) })
  return { value, confidence: round(probability, 2), box: screen.placeInPhoto(box) }
}

/** The same field, now that something speaks against it. */
export const inDoubt = <F extends { confidence: number }>(field: F, cause?: Cause): F & { cause?: Cause } =>
  ({ ...field, confidence: Math.min(field.confidence, DOUBTED_CONFIDENCE), ...cause && { cause } })

/** A number's field, in doubt unless the number stands clear. `first` is the first reading of its place. */
export const ifClear = (screen: Screen, field: NumberField, first: Reading, room?: Room): NumberField => {
  const clearance = clearanceOf(screen, first, room)
  return clearance === 'clear' ? field : inDoubt(field, clearance === 'covered' ? clearance : undefined)
}
