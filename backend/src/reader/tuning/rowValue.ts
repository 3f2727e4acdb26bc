import type { SliderKey } from '@ctc/contract'
import { maxBy } from 'es-toolkit'
import { aspectOf, type Box, grow, heightOf, onSameLine } from '@/reader/image/box'
import { pool, readTwice } from '@/reader/ocr/consensus'
import type { Decoded } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import { formatsOf } from '@/reader/tuning/formats'
import { isClear, isCompact, isPadlock, opensWithDash } from '@/reader/tuning/marks'
import { decodeValue } from '@/reader/tuning/printed'
import type { Run } from '@/reader/tuning/profile'
import type { SliderRow } from '@/reader/tuning/sliderRows'

const MAX_MARKS = 4
const MAX_DETECTED = 2
const MAX_VALUE_ASPECT = 6
/** From the first up, a mark is worth showing as a number. From the second, it is surely one. */
const MIN_PROBABILITY = 0.003
const CLEAR_NUMBER = 0.5
/** An icon can pass for a digit with its % or its point lost, but no better than this. */
const ICON_AS_NUMBER = 0.4

/** The number printed in a row. */
export interface Printed {
  /** What it may be, likeliest first. */
  values: Decoded<number>[]
  readings: Reading[]
  hasDash: boolean
  /** Whether it may be part of something else: cut by the photo's edge, or found without the track to go by. */
  isSuspect: boolean
}

const probabilityOf = (printed?: Pick<Printed, 'values'>) => printed?.values.at(0)?.probability ?? 0

const readNumber = async (screen: Screen, key: SliderKey, box: Box): Promise<Pick<Printed, 'values' | 'readings'>> => {
  const readings = await readTwice(screen, box)
  return { readings, values: pool(readings.map((reading) => decodeValue(reading, formatsOf(key)))) }
}

const readMark = async (screen: Screen, { row, strip }: SliderRow, mark: Run): Promise<Printed> => {
  const box = strip.toBox(mark.start, mark.end)
  const isSuspect = !screen.shows(grow(box, heightOf(box) / 4, 0))
  return { ...await readNumber(screen, row.key, box), hasDash: opensWithDash(strip, mark), isSuspect }
}

/** Where glare has washed out the track, detection may still have seen the value, though perhaps after the knob. */
const readDetected = (screen: Screen, { row: { key, label } }: SliderRow): Promise<Printed[]> =>
  Promise.all(
    screen.boxes
      .filter((box) => box.left > label.right && onSameLine(label, box) && aspectOf(box) < MAX_VALUE_ASPECT)
      .sort((a, b) => a.left - b.left)
      .slice(0, MAX_DETECTED)
      .map(async (box) => {
        const number = await readNumber(screen, key, box)
        return { ...number, hasDash: number.values[0]?.value < 0, isSuspect: true }
      }),
  )

/** A row with a knob is seldom locked, so there a padlock must also be clear, and nothing like a number. */
const isLock = (slider: SliderRow, mark: Run, asNumber: Printed): boolean =>
  isPadlock(slider.strip, mark)
  && (!slider.knob || (isClear(slider, mark) && probabilityOf(asNumber) < MIN_PROBABILITY))

/** Padlocks come in many styles, so any icon beside a bare track is one, if the row has no number. */
const hasLoneIcon = (slider: SliderRow) =>
  !slider.knob && slider.hasTrack && slider.marks.some((mark) => isCompact(mark) && isClear(slider, mark))

/** What stands beside a row's track: a value of its slider, a padlock, or nothing legible. */
export const readRowValue = async (screen: Screen, slider: SliderRow): Promise<Printed | 'locked' | undefined> => {
  const found: Printed[] = []
  for (const mark of slider.marks.slice(0, MAX_MARKS)) {
    const printed = await readMark(screen, slider, mark)
    if (isLock(slider, mark, printed)) {
      return 'locked'
    }
    if (probabilityOf(printed) >= CLEAR_NUMBER) {
      return printed
    }
    found.push(printed)
  }
  if (!slider.knob || found.every((printed) => probabilityOf(printed) < MIN_PROBABILITY)) {
    found.push(...await readDetected(screen, slider))
  }
  const best = maxBy(found, probabilityOf)
  if (hasLoneIcon(slider) && probabilityOf(best) <= ICON_AS_NUMBER) {
    return 'locked'
  }
  return probabilityOf(best) >= MIN_PROBABILITY ? best : undefined
}
