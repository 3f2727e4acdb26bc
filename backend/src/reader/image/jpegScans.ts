const MARKER = 0xff
const START_OF_SCAN = 0xda
const END_OF_IMAGE = 0xd9

/** The other codes are escapes, padding and restarts within a scan's data, or the image's start and end. */
const startsSegment = (code: number) => code >= 0xc0 && code !== MARKER && (code < 0xd0 || code > END_OF_IMAGE)

/** How many passes a JPEG's decoder must make. Segments are skipped whole, since metadata can hold other JPEGs. */
export const countScans = (jpeg: Uint8Array): number => {
  let scans = 0
  for (let at = 0; at < jpeg.length - 3; at++) {
    const code = jpeg[at] === MARKER ? jpeg[at + 1] : 0
    if (code === END_OF_IMAGE) {
      break
    }
    if (startsSegment(code)) {
      scans += Number(code === START_OF_SCAN)
      at += 1 + jpeg[at + 2] * 256 + jpeg[at + 3]
    }
  }
  return scans
}
