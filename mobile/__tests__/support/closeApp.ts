import { cleanupAsync, screen } from '@testing-library/react-native'
import { attempt } from 'es-toolkit'

/**
 * Unmounts the app, if it is open. An awaited act() expects the app to stand still until it ends, and this one's
 * timers, database and sockets do not. So tests never await one, and the app is gone before the library's own.
 */
export const closeApp = async () => {
  attempt(() => screen.unmount())
  await cleanupAsync()
}
