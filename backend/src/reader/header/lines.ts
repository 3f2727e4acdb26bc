import { type Box, enclose, heightOf, onSameLine } from '@/reader/image/box'
import type { Reading } from '@/reader/ocr/reading'

/** Half a character's width, in box heights. */
const HALF_CHARACTER = 0.25

/** Joins boxes that follow one another on a line, less than `gap` box heights apart. Lines come top to bottom. */
export const joinLines = (boxes: Box[], gap: number): Box[] => {
  const lines: Box[] = []
  for (const box of boxes.toSorted((a, b) => a.left - b.left)) {
    const index = lines.findIndex((line) => onSameLine(line, box) && box.left - line.right < gap * heightOf(box))
    if (index < 0) {
      lines.push(box)
    } else {
      lines[index] = enclose([lines[index], box])
    }
  }
  return lines.sort((a, b) => a.top - b.top)
}

/** The part of a reading's box where a pattern matches its text, spaces aside. */
export const locate = ({ box, characters }: Reading, pattern: RegExp): Box | undefined => {
  const printed = characters.filter(({ character }) => character.trim())
  const match = pattern.exec(printed.map(({ character }) => character[0]).join(''))
  const found = match ? printed.slice(match.index, match.index + match[0].length) : []
  const margin = HALF_CHARACTER * heightOf(box)
  return found.length ? { ...box, left: found[0].x - margin, right: found[found.length - 1].x + margin } : undefined
}
