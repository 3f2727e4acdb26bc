import { type Unit, unitsOf } from '@ctc/contract'
import { mean } from 'es-toolkit'
import type { Limiter } from '@/reader/graph/limiter'
import { type Box, enclose, grow, holds } from '@/reader/image/box'
import { chain, projectBox, scale, shift } from '@/reader/image/projection'
import { decode, foldDigits } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import { skeletonOf } from '@/reader/ocr/words'
import type { Screen } from '@/reader/screen'

/** What the speed axis prints. */
export interface SpeedAxis {
  endSpeed: number
  unit?: Unit
  /** Whether the middle number sits halfway along the limiter, which shows that the limiter was traced whole. */
  isConfirmed: boolean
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
const MIDDLE_TOLERANCE = 0.02
/** No car's axis is shorter, and 222 and 111 would still agree if each lost a doubled digit. */
const MIN_END_SPEED = 30
/** A number need only be possible, since the other one checks it. The unit has no such check. */
const MIN_NUMBER_PROBABILITY = 0.05
const MIN_UNIT_PROBABILITY = 0.5

const speedsIn = (reading: Reading): number[] =>
  decode(reading, foldDigits, (text) => (/^[1-9]\d{1,2}$/.test(text) ? Number(text) : undefined))
    .filter(({ probability }) => probability >= MIN_NUMBER_PROBABILITY)
    .map(({ value }) => value)

const readUnit = async (screen: Screen, caption: Box): Promise<Unit | undefined> => {
  const [reading] = await screen.read([caption])
  return decode(reading, skeletonOf, (text) => unitsOf('speed').find((unit) => skeletonOf(unit) === text))
    .find(({ probability }) => probability >= MIN_UNIT_PROBABILITY)?.value
}

/** Reads the numbers at the axis's middle and end, which must agree, and its caption unless the unit is known. */
export const readSpeedAxis = async (
  screen: Screen,
  limiter: Limiter,
  axisY: number,
  knownUnit?: Unit,
): Promise<SpeedAxis | undefined> => {
  const { left, right, textHeight } = limiter
  const length = right - left
  const onScreen = (along: number, box: Box) =>
    projectBox(chain(shift(left + along * length, axisY), scale(textHeight)), box)
  const strip = enclose([MIDDLE, END, CAPTION].map(({ along, within }) => onScreen(along, grow(within, 1, 0))))
  const detected = await screen.findText(strip, DETECTION_LINE_PX / textHeight)
  const boxAt = ({ along, within, usual }: Place) =>
    detected.find((box) => holds(onScreen(along, within), box)) ?? onScreen(along, usual)
  const [[end, middle], unit] = await Promise.all([
    screen.read([boxAt(END), boxAt(MIDDLE)]),
    knownUnit ?? readUnit(screen, boxAt(CAPTION)),
  ])

  const [endSpeeds, middleSpeeds] = [speedsIn(end), speedsIn(middle)]
  const endSpeed = endSpeeds.find(
    (speed) => speed >= MIN_END_SPEED && middleSpeeds.some((half) => Math.abs(speed - 2 * half) <= 1),
  )
  if (endSpeed === undefined) {
    return undefined
  }
  const middleShare = (mean(middle.characters.map(({ x }) => x)) - left) / length
  return { endSpeed, unit, isConfirmed: Math.abs(middleShare - MIDDLE.along) <= MIDDLE_TOLERANCE }
}
