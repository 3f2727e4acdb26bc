import {
  type Fields,
  GEAR_KEYS,
  type NumberField,
  type SliderKey,
  SLIDERS,
  slidersOn,
  TUNING_PAGES,
} from '@ctc/contract'
import { takeRightWhile } from 'es-toolkit'

/** A spring slider starts at between these shares of its top end, which a car's two springs have in common. */
const SPRING_FLOOR = { min: 0.15, max: 0.7 }
const SPRING_SLACK = 1.15
/** A knob this near to where a scale would put it is on that scale. */
const SAME_PLACE = 0.01
/** A car's two ride heights are seldom further apart than this ratio. */
const ALIKE_AXLES = 1.2

/** Each gear is taller than the one before. */
const risingGears = (fields: Fields): SliderKey[] => GEAR_KEYS.slice(1).flatMap((key, index) =>
  Number(fields[key]?.value) > Number(fields[GEAR_KEYS[index]]?.value) ? [GEAR_KEYS[index], key] : [])

/** A spring's rate and knob say roughly where its slider ends. */
const unlikeSprings = ({ springFront, springRear }: Fields): SliderKey[] => {
  const topEnd = (value: number, position: number, floor: number) => value / (floor + (1 - floor) * position)
  const endsAbove = (one?: NumberField, other?: NumberField) => one && other
    && topEnd(one.value, one.position ?? 1, SPRING_FLOOR.max)
    > SPRING_SLACK * topEnd(other.value, other.position ?? 0, SPRING_FLOOR.min)
  return endsAbove(springFront, springRear) || endsAbove(springRear, springFront) ? ['springFront', 'springRear'] : []
}

/** Whether a value and its knob would also suit the same row of a neighbouring tab. */
const fitsNextTab = (fields: Fields, key: SliderKey): boolean => {
  const { page, row, quantity } = SLIDERS[key]
  const { value = NaN, position = NaN } = fields[key] ?? {}
  return !!quantity && TUNING_PAGES
    .filter((_, index) => Math.abs(index - TUNING_PAGES.indexOf(page)) === 1)
    .flatMap((next) => slidersOn(next).length === slidersOn(page).length ? slidersOn(next) : [])
    .flatMap((other) => (SLIDERS[other].row === row && SLIDERS[other].scale?.range) || [])
    .some(({ min, max }) => Math.abs((value - min) / (max - min) - position) < SAME_PLACE)
}

/**
 * A tear between two rows leaves no mark. Where a slider's ends are fixed, its knob then contradicts it. Where they are
 * not, the last rows give themselves away by fitting the next tab. One alone may do that by chance.
 */
const rowsOfNextTab = (fields: Fields, keys: SliderKey[]): SliderKey[] => {
  const fitting = takeRightWhile(keys, (key) => fitsNextTab(fields, key))
  const lastTwo = keys.slice(-2).map((key) => fields[key]?.value ?? 0)
  return fitting.length > 1 || Math.max(...lastTwo) > ALIKE_AXLES * Math.min(...lastTwo) ? fitting : []
}

/** The values that cannot all be right, on a page with these rows from top to bottom. */
export const valuesAtOdds = (fields: Fields, keys: SliderKey[]): SliderKey[] =>
  [...risingGears(fields), ...unlikeSprings(fields), ...rowsOfNextTab(fields, keys)]
