import { Share } from 'react-native'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** Hands a zip to the share sheet. It stays in the cache, since the app that gets it may read it much later. */
export const shareZip = (name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> => {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(bytes)
  return shareAsync(file.uri, { mimeType: 'application/zip' })
}

/** Hands text to the share sheet. */
export const shareText = async (message: string): Promise<'shared' | 'copied'> => {
  await Share.share({ message })
  return 'shared'
}
