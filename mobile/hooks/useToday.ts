import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { formatISO } from 'date-fns'

/** One timer to midnight would miss it when the phone sleeps or changes time zone. */
const CHECK_EVERY_MS = 10_000

const subscribe = (onChange: () => void) => {
  const timer = setInterval(onChange, CHECK_EVERY_MS)
  const subscription = AppState.addEventListener('change', onChange)
  return () => {
    clearInterval(timer)
    subscription.remove()
  }
}

/** The phone's own date, as yyyy-MM-dd. */
export const useToday = (): string =>
  useSyncExternalStore(subscribe, () => formatISO(new Date(), { representation: 'date' }))
