import { format, parseISO } from 'date-fns'
import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants'
import { t } from '@/lang/i18n'

const DECIMALS = 2
const STEP_MS = 10

/** Every time is rounded from whole milliseconds, as it is stored, so that it reads the same on every screen. */
const asShown = (ms: number) => Math.round(Math.round(ms) / STEP_MS) * STEP_MS

/** A time to the hundredth: "12.34 s", or "1:25.75" from a minute up. */
export const formatTime = (ms: number): string => {
  const seconds = asShown(ms) / millisecondsInSecond
  if (seconds < secondsInMinute) {
    return t('TIME_SECONDS', { seconds: seconds.toFixed(DECIMALS) })
  }
  const minutes = Math.floor(seconds / secondsInMinute)
  return `${minutes}:${(seconds % secondsInMinute).toFixed(DECIMALS).padStart('00.00'.length, '0')}`
}

/** The same, from seconds. */
export const formatSeconds = (seconds: number): string => formatTime(seconds * millisecondsInSecond)

/** How far apart two times are as they are printed, so that the player's own subtraction agrees. */
export const shownGapMs = (aMs: number, bMs: number): number => Math.abs(asShown(aMs) - asShown(bMs))

/** When a run was driven, such as "Jan 6, 2:05 PM". */
export const formatMoment = (date: Date): string => format(date, 'MMM d, p')

/** A Lunch Run's yyyy-MM-dd, such as "Jan 6". */
export const formatDay = (date: string): string => format(parseISO(date), 'MMM d')
