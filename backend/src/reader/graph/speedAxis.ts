import { TRUSTED_CONFIDENCE } from '@ctc/contract'
import { mean, sumBy } from 'es-toolkit'
import type { Limiter } from '@/reader/graph/limiter'
import { type Box, enclose, grow, heightOf, holds } from '@/reader/image/box'
import { chain, projectBox, scale, shift } from '@/reader/image/projection'
import { isWithin } from '@/reader/numbers'
import { doubt, readValue, SUPPORT } from '@/reader/ocr/consensus'
import { decode, type Decoded, foldDigits } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'

/** What the speed axis prints. */
export interface SpeedAxis {
  endSpeed: Decoded<number>
  /** Where that number stands. */
  box: Box
  /** Where its unit stands. */
  caption: Box
  /** Whether the middle number is half of it. */
  isHalved: boolean
}

/** Where a text's centre may lie, and where it usually is, since detection misses short numbers in a blurred photo. */
interface Place {
  /** The point of the axis, from 0 to 1, from which both boxes are measured in heights of a line of text. */
  along: number
  within: Box
  usual: Box
}

const MIDDLE: Place = {
  along: 0.5,
  within: { left: -1.2, right: 1.2, top: 0, bottom: 1.25 },
  usual: { left: -0.8, right: 0.8, top: 0.15, bottom: 1.05 },
}
const END: Place = {
  along: 1,
  within: { left: -2.2, right: 1, top: 0, bottom: 1.25 },
  usual: { left: -1.7, right: -0.15, top: 0.15, bottom: 1.05 },
}
const CAPTION: Place = {
  along: 0.5,
  within: { left: -1.2, right: 1.2, top: 1.25, bottom: 3 },
  usual: { left: -1, right: 1, top: 1.3, bottom: 2.3 },
}
const DETECTION_LINE_PX = 24
/** A box that is lower than this many lines may hold only part of a number. */
const WHOLE_LINE = 0.7
const MIDDLE_TOLERANCE = 0.02
/** No car's axis is shorter or longer. */
const END_SPEEDS = { min: 30, max: 700 }
/** Hardly any axis is shorter, so without its half such an end has more likely lost a digit. */
const THREE_DIGITS = 100

const speedsIn = (reading: Reading): Decoded<number>[] =>
  decode(reading, foldDigits, (text) => /^[1-9]\d{1,2}$/.test(text) ? Number(text) : undefined)

const placesOn = ({ left, right, textHeight }: Limiter, axisY: number) => (along: number, box: Box) =>
  projectBox(chain(shift(left + along * (right - left), axisY), scale(textHeight)), box)

/** Whether text was detected where an axis at this height would have its last number. */
export const hasEndNumber = ({ boxes }: Screen, limiter: Limiter, axisY: number): boolean =>
  boxes.some((box) => holds(placesOn(limiter, axisY)(END.along, END.within), box))

/** Reads the number at the axis's end against the middle one, if there is one. */
export const readSpeedAxis = async (
  screen: Screen,
  limiter: Limiter,
  axisY: number,
): Promise<SpeedAxis | undefined> => {
  const { left, right, textHeight } = limiter
  const length = right - left
  const onScreen = placesOn(limiter, axisY)
  const strip = enclose([MIDDLE, END, CAPTION].map(({ along, within }) => onScreen(along, grow(within, 1, 0))))
  const among = (boxes: Box[], { along, within }: Place) => boxes.find((box) => holds(onScreen(along, within), box))
  const whole = screen.boxes.filter((box) => heightOf(box) > WHOLE_LINE * textHeight)
  const detected = among(whole, END) ? whole : await screen.findText(strip, DETECTION_LINE_PX / textHeight)
  const boxAt = (place: Place) => among(detected, place) ?? onScreen(place.along, place.usual)
  const box = boxAt(END)
  const [[middle]] = await Promise.all([screen.read([boxAt(MIDDLE)]), screen.read([box])])
  const halves = speedsIn(middle)
  const hasMiddle = halves[0]?.probability >= TRUSTED_CONFIDENCE
  const agreementWith = (speed: number) =>
    sumBy(halves, ({ value, probability }) => Math.abs(speed - 2 * value) <= 1 ? probability : 0)
  const endSpeed = await readValue(screen, box, {
    decode: (reading) => speedsIn(reading).filter(({ value }) => isWithin(value, END_SPEEDS)),
    support: (speed) => (hasMiddle ? SUPPORT.contradicted : SUPPORT.neutral) + agreementWith(speed) * SUPPORT.borneOut,
  })
  // A middle number that is not halfway along shows that the limiter was not traced whole.
  const middleShare = (mean(middle.characters.map(({ x }) => x)) - left) / length
  const isAskew = hasMiddle && Math.abs(middleShare - MIDDLE.along) > MIDDLE_TOLERANCE
  return endSpeed && {
    endSpeed: isAskew || (!hasMiddle && endSpeed.value < THREE_DIGITS) ? doubt(endSpeed) : endSpeed,
    box,
    caption: boxAt(CAPTION),
    isHalved: agreementWith(endSpeed.value) > 0,
  }
}
