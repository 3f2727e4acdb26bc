import { useEffect } from 'react'
import { AppState, Platform } from 'react-native'
import { PermissionStatus, useCameraPermissions } from 'expo-camera'

export interface CameraAccess {
  /**
   * `refused` can be asked again, as on Android after one No or when "Only this time" has run out. `blocked` can only
   * be undone in the system's settings.
   */
  state: 'checking' | 'granted' | 'askable' | 'refused' | 'blocked'
  ask: () => Promise<unknown>
}

/** Whether the camera may be used, checked again when the player comes back from the system's settings. */
export const useCameraAccess = (): CameraAccess => {
  const [permission, ask, check] = useCameraPermissions()

  useEffect(() => {
    const listener = AppState.addEventListener('change', (appState) => appState === 'active' && void check())
    return () => listener.remove()
  }, [check])

  if (!permission) {
    return { state: 'checking', ask }
  }
  if (permission.granted) {
    return { state: 'granted', ask }
  }
  if (permission.status !== PermissionStatus.DENIED) {
    return { state: 'askable', ask }
  }
  // The library's web side always says that it can ask again, though a browser never does.
  return { state: permission.canAskAgain && Platform.OS !== 'web' ? 'refused' : 'blocked', ask }
}
