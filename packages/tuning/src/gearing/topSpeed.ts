import { type Range, toSi } from '@ctc/contract'
import { clamp, sumBy } from 'es-toolkit'
import { mapRange, valueAt } from '../model/numbers'
import type { PanelReading, SetupState } from '../model/types'
import { airDragKgM } from '../simulator/usualEngine'

/** The gear graph's axis ends at 1.11 to 1.13 times the top speed. */
export const AXIS_OVER_TOP_SPEED = 1.11
/** Three stock cars in four top out under 45 km/h × ∛kW, and nine in ten over 34. */
const TOP_SPEED_PER_ROOT_KW = { high: toSi(45, 'km/h'), low: toSi(34, 'km/h') }
/** Some stock figures are held back by the stock gears. */
const BEYOND_STOCK = 1.03
/** A panel figure this far under the listed car's, at the same power, is not the car's own. */
const SHORT_OF_STOCK = 0.9

/** A panel figure this close to top gear's speed at the limiter was stopped by the limiter. Ours stays under it. */
const CAPPED_SHARE = 0.988
/** The panel reads up to 4% low as top gear's share of the limiter rises through this range. */
const PANEL_SHORTFALL = { most: 0.04, fromShare: 0.75, toShare: 0.95 }

/**
 * Each wing's air drag in N per (m/s)² for each N of downforce, and its usual slider. 58 lb more at the rear cost a
 * 216 kW car 1.4% of its speed. The front is taken to cost half as much.
 */
export const WINGS = [
  { field: 'aeroFront', part: 'frontAero', dragPerN: 6e-5, usualLb: { min: 100, max: 170 } },
  { field: 'aeroRear', part: 'rearAero', dragPerN: 1.2e-4, usualLb: { min: 210, max: 360 } },
] as const
type Wing = typeof WINGS[number]

/** A wing that the tune sets, in N: to a downforce, or else to a place on its slider. */
export interface WingSetting {
  wing: Wing
  range?: Range
  downforceN?: number
  position: number
}

/** The car's top speed, erring tall, and the least and most that the same evidence allows. */
export interface TopSpeed {
  speedMs: number
  leastMs: number
  mostMs: number
  /** The panel's figure, where no graph shows whether it is only the end of today's top gear. */
  maybeLimiterMs?: number
  /** No shot has shown it. */
  isEstimate: boolean
}

/** The game starts a wing in the middle of its slider, which is taken to run from 0.75 to 1.25 times that. */
const MIDDLE = 0.5
const AROUND_MIDDLE: Range = { min: 0.75, max: 1.25 }
/** No error in a wing's slider may take away more than this share of the drag. */
const LEAST_DRAG_SHARE = 0.5

const usualRange = ({ usualLb }: Wing): Range => mapRange(usualLb, (end) => toSi(end, 'lb'))

/** A speed with the tune's wings, given each wing's slider and the downforce with which the speed held. */
const withAero = (
  { car }: SetupState,
  speedMs: number,
  wings: WingSetting[],
  standingOf: (setting: WingSetting) => { range: Range, thenN: number },
): number => {
  const addedDrag = sumBy(wings, (setting) => {
    const { range, thenN } = standingOf(setting)
    return setting.wing.dragPerN * ((setting.downforceN ?? valueAt(range, setting.position)) - thenN)
  })
  return speedMs / Math.cbrt(Math.max(LEAST_DRAG_SHARE, 1 + addedDrag / airDragKgM(car.powerKw, speedMs)))
}

const fromReading = (setup: SetupState, { value, sliders, ends = {} }: PanelReading, wings: WingSetting[]): number =>
  withAero(setup, value, wings, ({ wing }) => {
    const seenN = sliders[wing.field]
    const range = ends[wing.field] ?? (seenN ? mapRange(AROUND_MIDDLE, (share) => share * seenN) : usualRange(wing))
    return { range, thenN: seenN ?? valueAt(range, MIDDLE) }
  })

const scaledStockMs = ({ car, stock = {} }: SetupState): number | undefined =>
  stock.topSpeedKmh && toSi(stock.topSpeedKmh, 'km/h') * Math.cbrt(car.powerKw / (stock.powerKw ?? car.powerKw))

/**
 * The top speed with no shot to go by. A wing that was ticked adds all its drag. Any other may be the factory's, whose
 * drag the stock figure already holds: at its starting value on a stock car, and at least at its minimum.
 */
const estimateMs = (setup: SetupState, wings: WingSetting[]): number => {
  const { car, stock, installed } = setup
  const stockMs = scaledStockMs(setup)
  const isStock = car.piValue !== undefined && car.piValue === stock?.piValue
  const bareMs = stockMs ? stockMs * BEYOND_STOCK : TOP_SPEED_PER_ROOT_KW.high * Math.cbrt(car.powerKw)
  return withAero(setup, bareMs, wings, ({ wing, range = usualRange(wing) }) =>
    ({ range, thenN: installed.includes(wing.part) ? 0 : valueAt(range, isStock ? MIDDLE : 0) }))
}

/**
 * Without top gear's speed, a cap shows in a figure well under the stock car's, or in one that is low for both the
 * power and the listed car at that power.
 */
const isCapped = (setup: SetupState, panelMs: number, topGearMs?: number): boolean => {
  if (topGearMs) {
    return panelMs >= CAPPED_SHARE * topGearMs
  }
  const isLowForPower = panelMs < TOP_SPEED_PER_ROOT_KW.low * Math.cbrt(setup.car.powerKw)
  const isUnderStock = panelMs < SHORT_OF_STOCK * toSi(setup.stock?.topSpeedKmh ?? 0, 'km/h')
  return (isLowForPower || isUnderStock) && panelMs < SHORT_OF_STOCK * (scaledStockMs(setup) ?? Infinity)
}

/** A wing that was not seen may already stand where the tune wants it, and then costs no more speed. */
const withSeenWings = (setup: SetupState, reading: PanelReading, wings: WingSetting[]): number =>
  fromReading(setup, reading, wings.filter(({ wing }) => reading.sliders[wing.field] !== undefined))

/** The speed that the car can reach with these wings, from the best evidence that there is. */
export const topSpeedOf = (setup: SetupState, wings: WingSetting[]): TopSpeed => {
  const { axisMs, topSpeedMs: panel } = setup.measured.panel
  const leastMs = panel ? fromReading(setup, panel, wings) : 0
  if (axisMs) {
    const reading = { ...axisMs, value: axisMs.value / AXIS_OVER_TOP_SPEED }
    const speedMs = Math.max(leastMs, fromReading(setup, reading, wings))
    const mostMs = Math.max(speedMs, withSeenWings(setup, reading, wings))
    return { speedMs, leastMs: speedMs, mostMs, isEstimate: false }
  }
  if (!panel) {
    const speedMs = estimateMs(setup, wings)
    return { speedMs, leastMs: speedMs, mostMs: speedMs, isEstimate: true }
  }
  const { most, fromShare, toShare } = PANEL_SHORTFALL
  const share = panel.value / (panel.topGearMs ?? panel.value)
  const uncappedMs = leastMs * (1 + most * clamp((share - fromShare) / (toShare - fromShare), 0, 1))
  const floorMs = isCapped(setup, panel.value, panel.topGearMs) ? estimateMs(setup, wings) : 0
  const speedMs = Math.max(uncappedMs, floorMs)
  return {
    speedMs,
    leastMs,
    mostMs: Math.max(speedMs, withSeenWings(setup, panel, wings)),
    maybeLimiterMs: panel.topGearMs ? undefined : panel.value,
    isEstimate: floorMs > uncappedMs,
  }
}
