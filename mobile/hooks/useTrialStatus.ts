import { useSyncExternalStore } from 'react'
import { useUnlock } from '@/context/UnlockContext'
import { trialStatus } from '@/utils/trial'

/** Polled, since one long timer would miss the hours that the phone slept, and a change of its clock. */
const CHECK_EVERY_MS = 1000

const everyCheck = (check: () => void) => {
  const timer = setInterval(check, CHECK_EVERY_MS)
  return () => clearInterval(timer)
}

/** Where the trial stands, in words that keep up with the clock. */
export const useTrialStatus = (): string => {
  const { entitlement } = useUnlock()
  return useSyncExternalStore(everyCheck, () => trialStatus(entitlement))
}
