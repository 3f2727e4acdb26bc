import { type BySlider, isSliderKey, scaleOf, type SliderKey } from '@ctc/contract'
import type { Label } from '../pages/label'

/** The part of `tune --json` that is checked. */
export interface PrintedTune {
  car: { label: string }
  values: BySlider<number>
  changes: { field: SliderKey, from: number | null, to: number | null }[]
}

/** A stats page's label has no units. */
export type PageTruth = Pick<Label, 'file' | 'car' | 'fields'> & Partial<Pick<Label, 'units'>>

/** A change is listed from one whole step up. A current value can lie between two steps. */
const differ = (first: number, second: number, step: number) => Math.abs(first - second) > step - 1e-6

const sliderFault = (tune: PrintedTune, key: SliderKey, page: PageTruth): string | undefined => {
  const current = Number(page.fields[key])
  const { step, range } = scaleOf(key, page.units?.[key])
  const change = tune.changes.find(({ field }) => field === key)
  if (!change) {
    // Where the ends differ from car to car, a small move of the knob is rightly left out.
    const target = tune.values[key] ?? current
    return range && differ(target, current, step) ? `${key} should change from ${current} to ${target}` : undefined
  }
  if (change.from !== current) {
    return `${key} changes from ${change.from}, but is ${current}`
  }
  return change.to !== null && !differ(change.to, current, step)
    ? `${key} is listed, but stays at ${current}`
    : undefined
}

/**
 * Every way in which a tune fails to name the pages' car and list just the values that change, each from its true
 * value.
 */
export const tuneFaults = (tune: PrintedTune, pages: PageTruth[]): string[] => {
  const { year, make, model } = pages[0].car
  const open = pages.flatMap((page) => Object.keys(page.fields).filter(isSliderKey).map((key) => ({ key, page })))
  return [
    ...(tune.car.label === `${year} ${make} ${model}` ? [] : [`the car is ${tune.car.label}`]),
    ...(tune.changes.length > 0 ? [] : ['nothing changes']),
    ...tune.changes
      .filter(({ field }) => !open.some(({ key }) => key === field))
      .map(({ field }) => `${field} changes, but is locked or absent`),
    ...open.flatMap(({ key, page }) => sliderFault(tune, key, page) ?? []),
  ]
}
