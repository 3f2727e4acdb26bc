import { Platform } from 'react-native'
import Constants from 'expo-constants'
import { z } from 'zod'

const DEFAULT_READER_PORT = 4730

const extraSchema = z.object({
  readerUrl: z.string().optional(),
  readerPort: z.coerce.number().int().positive().catch(DEFAULT_READER_PORT),
})

/** Where the reader is. Undefined in a release build that was given no address. */
export const readerUrl = (): string | undefined => {
  const { extra, hostUri } = Constants.expoConfig ?? {}
  const settings = extraSchema.parse(extra ?? {})
  if (settings.readerUrl) {
    return settings.readerUrl
  }
  if (Platform.OS === 'web') {
    return window.location.origin
  }
  // A development build is served by the computer that also runs the reader.
  return hostUri ? `http://${new URL(`http://${hostUri}`).hostname}:${settings.readerPort}` : undefined
}
