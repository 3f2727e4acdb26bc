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

/** Deletes the copy that the camera or the picker left in the cache, which may hold a location. */
export const dropOriginal = (uri: string): void => {
  if (uri.startsWith(Paths.cache.uri) && new File(uri).exists) {
    new File(uri).delete()
  }
}

/** An address at which a kept photo can be shown or sent. */
export const uriOf = (name: string): Promise<string> => Promise.resolve(new File(folder(), name).uri)

/** A kept photo as a part of a form. React Native sends the file that the `uri` names. */
export const asFormPart = async (name: string): Promise<Blob> =>
  ({ uri: await uriOf(name), name, type: 'image/jpeg' }) as unknown as Blob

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
