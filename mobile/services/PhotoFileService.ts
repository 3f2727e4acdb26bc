import { Directory, File, Paths } from 'expo-file-system'

// Not the cache, which the system may empty.
const folder = () => new Directory(Paths.document, 'photos')

/** Moves a temporary image into the app's photo folder. */
export const keep = async (uri: string, name: string): Promise<void> => {
  folder().create({ idempotent: true })
  await new File(uri).move(new File(folder(), name), { overwrite: true })
}

/** Copies a photo into the app's photo folder, as it is. */
export const copyIn = async (uri: string, name: string): Promise<void> => {
  folder().create({ idempotent: true })
  await new File(uri).copy(new File(folder(), name), { overwrite: true })
}

/** Deletes an image in the cache, such as the camera's or the picker's copy, which may hold a location. */
export const dropTemporary = (uri: string): void => {
  if (uri.startsWith(Paths.cache.uri) && new File(uri).exists) {
    new File(uri).delete()
  }
}

const dropCacheFolder = (name: string) => {
  const cached = new Directory(Paths.cache, name)
  if (cached.exists) {
    cached.delete()
  }
}

/** Where in the cache a photo goes to be shared. */
export const SHARED_FOLDER = 'Shared'

/** Deletes the copy of the photo that was last shared. */
export const dropShared = (): void => dropCacheFolder(SHARED_FOLDER)

/** Deletes the pictures that were in the cache when the app was last closed, in the folders of Expo's modules. */
export const dropLeftovers = (): void =>
  ['Camera', 'ImageManipulator', 'ImagePicker', SHARED_FOLDER].forEach(dropCacheFolder)

/** An address at which a kept photo can be shown or sent. */
export const uriOf = (name: string): Promise<string> => Promise.resolve(new File(folder(), name).uri)

/** A JPEG as a part of a form. React Native sends the file that the `uri` names. */
export const asFormPart = (uri: string): Promise<Blob> =>
  Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob)

/** What a kept photo's file holds. */
export const bytesOf = (name: string): Promise<Uint8Array> => new File(folder(), name).bytes()

/** The names of all kept photos. */
export const list = (): Promise<string[]> =>
  Promise.resolve(
    folder().exists
      ? folder()
          .list()
          .map((file) => file.name)
      : [],
  )

/** Deletes a kept photo. */
export const remove = (name: string): Promise<void> => Promise.resolve(new File(folder(), name).delete())
