import Toast from 'react-native-toast-message'
import { faultOf } from '@/database/errors'
import { t } from '@/lang/i18n'

const PROBLEM_VISIBLE_MS = 7000

/** Confirms something that the screen does not show by itself. */
export const announce = (message: string): void => Toast.show({ type: 'success', text1: message })

/** Says what went wrong, for long enough to read what to do. */
export const complain = (message: string): void =>
  Toast.show({ type: 'error', text1: message, visibilityTime: PROBLEM_VISIBLE_MS })

/** Says that a save failed, and why. */
export const saveFailureText = (error: unknown): string => t('SAVE_FAILED', { cause: t(`FAULT_${faultOf(error)}`) })

/** Runs a save, and tells the player if it fails. Resolves to whether it worked. */
export const trySaving = async (save: () => Promise<unknown>): Promise<boolean> => {
  try {
    await save()
    return true
  } catch (error) {
    console.warn(error)
    complain(saveFailureText(error))
    return false
  }
}
