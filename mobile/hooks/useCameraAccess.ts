import { useEffect } from 'react'
import { AppState } from 'react-native'
import { PermissionStatus, useCameraPermissions } from 'expo-camera'

export interface CameraAccess {
  /** `blocked` can only be undone in the system's settings. */
  state: 'checking' | 'granted' | 'askable' | 'blocked'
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
  return { state: permission.status === PermissionStatus.DENIED ? 'blocked' : 'askable', ask }
}
