import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

const subscribe = (onChange: () => void) => {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

/** Whether the app is on screen. Under a system sheet or a notification it still is. */
export const useForeground = (): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background')
