import type { Box } from '@/reader/image/box'

/** A connected patch of pixels. */
export interface Blob extends Box {
  area: number
  /** The sum of its pixels' values. */
  mass: number
}

/** The connected patches of a map's pixels that are above the threshold. */
export const findBlobs = (map: Float32Array, width: number, threshold: number): Blob[] => {
  const seen = new Uint8Array(map.length)
  const pending: number[] = []
  const visit = (at: number) => {
    if (at >= 0 && at < map.length && map[at] > threshold && !seen[at]) {
      seen[at] = 1
      pending.push(at)
    }
  }
  const flood = (): Blob => {
    const blob = { left: Infinity, top: Infinity, right: 0, bottom: 0, area: 0, mass: 0 }
    for (let at = pending.pop(); at !== undefined; at = pending.pop()) {
      const x = at % width
      const y = (at - x) / width
      blob.left = Math.min(blob.left, x)
      blob.top = Math.min(blob.top, y)
      blob.right = Math.max(blob.right, x + 1)
      blob.bottom = Math.max(blob.bottom, y + 1)
      blob.area++
      blob.mass += map[at]
      visit(at - width)
      visit(at + width)
      visit(x > 0 ? at - 1 : at)
      visit(x < width - 1 ? at + 1 : at)
    }
    return blob
  }

  const blobs: Blob[] = []
  for (let at = 0; at < map.length; at++) {
    if (map[at] > threshold && !seen[at]) {
      visit(at)
      blobs.push(flood())
    }
  }
  return blobs
}
