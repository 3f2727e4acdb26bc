import { type Unit, unitsOf } from '@ctc/contract'
import type { Limiter } from '@/reader/graph/limiter'
import { type Box, centreX, centreY } from '@/reader/image/box'
import { decode, foldDigits } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import { likeness } from '@/reader/ocr/words'
import type { Screen } from '@/reader/screen'

/** What the speed axis prints. */
export interface SpeedAxis {
  endSpeed: number
  unit?: Unit
  /** Whether its two numbers agree, and sit where the limiter's length puts them. */
  isConfirmed: boolean
}

/** The text under the axis. Lengths are shares of the axis. */
const STRIP = { left: 0.3, right: 1.15, depth: 0.3 }
const NUMBERS_DEPTH = 0.13
const MIDDLE_TOLERANCE = 0.03
const END_NUMBER_FROM = 0.8
const DETECTION_AXIS_PX = 260
const MIN_PROBABILITY = 0.05
const MIN_UNIT_LIKENESS = 0.65

const speedsIn = (reading: Reading) =>
  decode(reading, foldDigits, (text) => /^[1-9]\d{1,2}$/.test(text) ? Number(text) : undefined).filter(({ probability }) => probability >= MIN_PROBABILITY)

const readUnit = async (screen: Screen, caption?: Box): Promise<Unit | undefined> => {
  const [reading] = caption ? await screen.read([caption]) : []
  return reading && unitsOf('speed').find((unit) => likeness(reading.text, unit) >= MIN_UNIT_LIKENESS)
}

/** Reads the numbers at the axis's middle and end, and its caption unless the unit is known. */
export const readSpeedAxis = async (screen: Screen, { left, right }: Limiter, axisY: number, knownUnit?: Unit): Promise<SpeedAxis | undefined> => {
  const length = right - left
  const strip = { left: left + STRIP.left * length, right: left + STRIP.right * length, top: axisY, bottom: axisY + STRIP.depth * length }
  const boxes = await screen.findText(strip, DETECTION_AXIS_PX / length)
  const along = (box: Box) => (centreX(box) - left) / length
  const offMiddle = (box: Box) => Math.abs(along(box) - 0.5)
  const numbers = boxes.filter((box) => centreY(box) < axisY + NUMBERS_DEPTH * length)
  const endBox = numbers.find((box) => along(box) > END_NUMBER_FROM)
  const middleBox = numbers.find((box) => offMiddle(box) < 0.1)
  if (!endBox || !middleBox) {
    return undefined
  }

  const caption = boxes.find((box) => centreY(box) > middleBox.bottom && offMiddle(box) < 0.1)
  const [[endReading, middleReading], unit] = await Promise.all([screen.read([endBox, middleBox]), knownUnit ?? readUnit(screen, caption)])
  const [ends, middles] = [speedsIn(endReading), speedsIn(middleReading)]
  const agreed = ends.find((end) => middles.some((middle) => Math.abs(end.value - 2 * middle.value) <= 1))
  const end = agreed ?? ends.at(0)
  return end && { endSpeed: end.value, unit, isConfirmed: agreed !== undefined && offMiddle(middleBox) <= MIDDLE_TOLERANCE }
}
