/** A browser's share sheet takes no zip, so it is downloaded. */
export const shareZip = (name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> => {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'application/zip' }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  return Promise.resolve()
}

/** Puts text on the clipboard. */
export const shareText = async (message: string): Promise<'copied'> => {
  await navigator.clipboard.writeText(message)
  return 'copied'
}
