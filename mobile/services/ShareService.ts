import { Share } from 'react-native'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { SHARED_FOLDER } from './PhotoFileService'

/** Hands a zip to the share sheet. It stays until the next start, since the app that gets it may read it later. */
export const shareZip = (name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> => {
  const file = new File(Paths.cache, SHARED_FOLDER, name)
  file.create({ overwrite: true, intermediates: true })
  file.write(bytes)
  return shareAsync(file.uri, { mimeType: 'application/zip' })
}

/** Hands text to the share sheet. */
export const shareText = async (message: string): Promise<'shared' | 'copied'> => {
  await Share.share({ message })
  return 'shared'
}
