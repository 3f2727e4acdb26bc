import { maxBy } from 'es-toolkit'
import { aspectOf, type Box, onSameLine } from '@/reader/image/box'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import { isClear, isCompact, isPadlock } from '@/reader/tuning/marks'
import { decodeValue } from '@/reader/tuning/printed'
import type { SliderRow } from '@/reader/tuning/sliderRows'
import { formatsOf } from '@/reader/tuning/values'

const MAX_MARKS = 4
const MAX_DETECTED = 2
const MAX_VALUE_ASPECT = 6
const MIN_PROBABILITY = 0.003
const CLEAR_NUMBER = 0.5

/** What stands beside a row's track: a value of its slider, a padlock, or nothing legible. */
export const locateValue = async (screen: Screen, slider: SliderRow): Promise<Reading | 'locked' | undefined> => {
  const { label } = slider.row
  const chanceOf = (reading?: Reading) => (reading && decodeValue(reading, formatsOf(slider))[0]?.probability) ?? 0
  const read = async (box: Box) => (await screen.read([box]))[0]
  const found: Reading[] = []
  for (const mark of slider.marks.slice(0, MAX_MARKS)) {
    const reading = await read(slider.strip.toBox(mark.start, mark.end))
    if (
      isPadlock(slider.strip, mark)
      && (!slider.knob || (isClear(slider, mark) && chanceOf(reading) < MIN_PROBABILITY))
    ) {
      return 'locked'
    }
    if (chanceOf(reading) >= CLEAR_NUMBER) {
      return reading
    }
    found.push(reading)
  }
  if (!slider.knob || !found.length) {
    found.push(...await screen.read(screen.boxes
      .filter((box) => box.left > label.right && onSameLine(label, box) && aspectOf(box) < MAX_VALUE_ASPECT)
      .sort((a, b) => a.left - b.left)
      .slice(0, MAX_DETECTED)))
  }
  const best = maxBy(found, chanceOf)
  const hasIcon
    = !slider.knob && slider.hasTrack && slider.marks.some((mark) => isCompact(mark) && isClear(slider, mark))
  return hasIcon && chanceOf(best) <= 0.4 ? 'locked' : best
}
