import { format } from 'date-fns'
import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants'
import { t } from '@/lang/i18n'

const DECIMALS = 2

/** A time to the hundredth: "12.34 s", or "1:25.75" from a minute up. */
export const formatSeconds = (seconds: number): string => {
  const rounded = Number(seconds.toFixed(DECIMALS))
  if (rounded < secondsInMinute) {
    return t('TIME_SECONDS', { seconds: rounded.toFixed(DECIMALS) })
  }
  const minutes = Math.floor(rounded / secondsInMinute)
  return `${minutes}:${(rounded % secondsInMinute).toFixed(DECIMALS).padStart('00.00'.length, '0')}`
}

/** The same, from a stored time. */
export const formatTime = (ms: number): string => formatSeconds(ms / millisecondsInSecond)

/** When a run was driven, such as "Jan 6, 2:05 PM". */
export const formatMoment = (date: Date): string => format(date, 'MMM d, p')
