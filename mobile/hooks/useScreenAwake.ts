import { useCallback, useId } from 'react'
import { useFocusEffect } from '@react-navigation/native'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

// A browser may refuse the wake lock, and the screen works without it.
const ignore = () => undefined

/** Keeps the display on while this screen is in front, since the player's hands are on the controller. */
export const useScreenAwake = (): void => {
  const tag = useId()
  useFocusEffect(useCallback(() => {
    const activation = activateKeepAwakeAsync(tag)
    activation.catch(ignore)
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignore)
  }, [tag]))
}
