// A browser keeps no copy of a shared photo, and lets go of temporary images with the page.
export { noop as dropLeftovers, noop as dropShared } from 'es-toolkit'

// A browser has no folder for the app, so photos are kept in its Cache Storage, which outlasts a reload.
const folder = () => caches.open('photos')

const shownUris = new Map<string, string>()

/** Copies a photo into the app's photo store, as it is. */
export const copyIn = async (uri: string, name: string): Promise<void> => {
  const blob = await (await fetch(uri)).blob()
  await (await folder()).put(name, new Response(blob))
}

/** Moves a temporary image into the app's photo store. */
export const keep = async (uri: string, name: string): Promise<void> => {
  await copyIn(uri, name)
  URL.revokeObjectURL(uri)
}

/** Lets go of a picked file or a temporary image. */
export const dropTemporary = (uri: string): void => URL.revokeObjectURL(uri)

/** A JPEG as a part of a form. */
export const asFormPart = async (uri: string): Promise<Blob> => (await fetch(uri)).blob()

const blobOf = async (name: string): Promise<Blob> => {
  const stored = await (await folder()).match(name)
  if (!stored) {
    throw new Error(`The browser no longer has ${name}`)
  }
  return stored.blob()
}

/** What a kept photo's file holds. */
export const bytesOf = async (name: string): Promise<Uint8Array> =>
  new Uint8Array(await (await blobOf(name)).arrayBuffer())

/** An address at which a kept photo can be shown or sent. */
export const uriOf = async (name: string): Promise<string> => {
  const uri = shownUris.get(name) ?? URL.createObjectURL(await blobOf(name))
  shownUris.set(name, uri)
  return uri
}

/** The names of all kept photos. */
export const list = async (): Promise<string[]> =>
  (await (await folder()).keys()).map(({ url }) => url.slice(url.lastIndexOf('/') + 1))

/** Deletes a kept photo. */
export const remove = async (name: string): Promise<void> => {
  await (await folder()).delete(name)
  URL.revokeObjectURL(shownUris.get(name) ?? '')
  shownUris.delete(name)
}
