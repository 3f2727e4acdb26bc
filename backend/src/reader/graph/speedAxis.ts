import { type Unit, unitsOf } from '@ctc/contract'
import type { Limiter } from '@/reader/graph/limiter'
import { type Box, holds } from '@/reader/image/box'
import { mean } from '@/reader/numbers'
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

/** Places are in lengths of the axis, from the origin. This one holds all the text under the axis that matters. */
const STRIP = { left: 0.3, right: 1.15, top: 0, bottom: 0.3 }
/** Where each text's centre may lie, and where it usually is, since detection misses short numbers in a blurred photo. */
const PLACES = {
  middle: { within: { left: 0.4, right: 0.6, top: 0, bottom: 0.12 }, usual: { left: 0.43, right: 0.57, top: 0.016, bottom: 0.088 } },
  end: { within: { left: 0.8, right: 1.1, top: 0, bottom: 0.12 }, usual: { left: 0.85, right: 0.985, top: 0.016, bottom: 0.088 } },
  caption: { within: { left: 0.4, right: 0.6, top: 0.12, bottom: 0.3 }, usual: { left: 0.42, right: 0.58, top: 0.11, bottom: 0.2 } },
}
const DETECTION_AXIS_PX = 260
const MIDDLE_TOLERANCE = 0.02
/** A number need only be possible, since the other one checks it. The unit has no such check. */
const MIN_NUMBER_PROBABILITY = 0.05
const MIN_UNIT_PROBABILITY = 0.5

const speedsIn = (reading: Reading): number[] => decode(reading, foldDigits, (text) => /^[1-9]\d{1,2}$/.test(text) ? Number(text) : undefined)
  .filter(({ probability }) => probability >= MIN_NUMBER_PROBABILITY)
  .map(({ value }) => value)

const readUnit = async (screen: Screen, caption: Box): Promise<Unit | undefined> => {
  const [reading] = await screen.read([caption])
  return decode(reading, skeletonOf, (text) => unitsOf('speed').find((unit) => skeletonOf(unit) === text))
    .find(({ probability }) => probability >= MIN_UNIT_PROBABILITY)?.value
}

/** Reads the numbers at the axis's middle and end, which must agree, and its caption unless the unit is known. */
export const readSpeedAxis = async (screen: Screen, { left, right }: Limiter, axisY: number, knownUnit?: Unit): Promise<SpeedAxis | undefined> => {
  const length = right - left
  const onScreen = (place: Box): Box =>
    ({ left: left + place.left * length, right: left + place.right * length, top: axisY + place.top * length, bottom: axisY + place.bottom * length })
  const detected = await screen.findText(onScreen(STRIP), DETECTION_AXIS_PX / length)
  const boxAt = ({ within, usual }: typeof PLACES.end) => detected.find((box) => holds(onScreen(within), box)) ?? onScreen(usual)
  const [[end, middle], unit] = await Promise.all([
    screen.read([boxAt(PLACES.end), boxAt(PLACES.middle)]),
    knownUnit ?? readUnit(screen, boxAt(PLACES.caption)),
  ])

  const [endSpeeds, middleSpeeds] = [speedsIn(end), speedsIn(middle)]
  const endSpeed = endSpeeds.find((speed) => middleSpeeds.some((half) => Math.abs(speed - 2 * half) <= 1))
  if (endSpeed === undefined) {
    return undefined
  }
  const middleShare = (mean(middle.characters.map(({ x }) => x)) - left) / length
  return { endSpeed, unit, isConfirmed: Math.abs(middleShare - 0.5) <= MIDDLE_TOLERANCE }
}
