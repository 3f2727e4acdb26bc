import Toast from 'react-native-toast-message'
import { faultOf } from '@/database/errors'
import { t } from '@/lang/i18n'

const PROBLEM_VISIBLE_MS = 7000

/** Confirms something that the screen does not show by itself. */
export const announce = (message: string): void => Toast.show({ type: 'success', text1: message })

/** Says what went wrong, for long enough to read what to do. */
export const complain = (message: string): void =>
  Toast.show({ type: 'error', text1: message, visibilityTime: PROBLEM_VISIBLE_MS })

const failureText = (key: 'SAVE_FAILED' | 'DELETE_FAILED', error: unknown) =>
  t(key, { cause: t(`FAULT_${faultOf(error)}`) })

const attempting = (key: 'SAVE_FAILED' | 'DELETE_FAILED') => async (work: () => Promise<unknown>) => {
  try {
    await work()
    return true
  } catch (error) {
    console.warn(error)
    complain(failureText(key, error))
    return false
  }
}

/** Says that a save failed, and why. */
export const saveFailureText = (error: unknown): string => failureText('SAVE_FAILED', error)

/** Runs a save, and tells the player if it fails. Resolves to whether it worked. */
export const trySaving = attempting('SAVE_FAILED')

/** The same for a deletion. */
export const tryDeleting = attempting('DELETE_FAILED')
