import { type Fields, GEAR_KEYS, type NumberField, TRUSTED_CONFIDENCE } from '@ctc/contract'
import { readGearGraph } from '@/reader/graph'
import { type Box, heightOf } from '@/reader/image/box'
import { DOUBTFUL_CONFIDENCE } from '@/reader/ocr/consensus'
import type { Screen } from '@/reader/screen'
import type { Row } from '@/reader/tuning/matchPage'
import { readTopSpeed } from '@/reader/tuning/topSpeed'

/** No car outruns its top gear, so a graph that falls this far short of the panel's top speed was misread. */
const MIN_SHARE_OF_TOP_SPEED = 0.9

const trusted = (field?: NumberField) => field && field.confidence >= TRUSTED_CONFIDENCE ? field : undefined

/** Whether the list starts at first gear, and the photo shows that no row follows its last. */
const showsEveryGear = (screen: Screen, gears: Row[]): boolean => {
  const last = gears.at(-1)?.label
  return (
    !!last
    && gears.every(({ key }, index) => key === GEAR_KEYS[index])
    && screen.shows({ ...last, bottom: last.bottom + 2 * heightOf(last) })
  )
}

const checkedAgainst = (topGearSpeed: NumberField, topSpeed?: NumberField): NumberField =>
  topSpeed && topGearSpeed.value < MIN_SHARE_OF_TOP_SPEED * topSpeed.value
    ? { ...topGearSpeed, confidence: DOUBTFUL_CONFIDENCE }
    : topGearSpeed

/**
 * What the Gearing tab shows beside its sliders: the panel's top speed and the graph. `ratios` are the sliders' own
 * fields.
 */
export const readSpeeds = async (
  screen: Screen,
  rows: Row[],
  sliders: Box,
  ratios: Promise<Fields>,
): Promise<Fields> => {
  const [topSpeed, fields] = await Promise.all([readTopSpeed(screen, sliders), ratios])
  const gearRows = rows.filter(({ key }) => GEAR_KEYS.includes(key))
  const gears = showsEveryGear(screen, gearRows) ? gearRows.map(({ key }) => trusted(fields[key])?.value) : []
  const { topGearSpeed, ...unlistedGears } = await readGearGraph(screen, {
    sliders,
    gears,
    speedUnit: trusted(topSpeed)?.unit,
  })
  return {
    ...(topSpeed && { topSpeed }),
    ...(topGearSpeed && { topGearSpeed: checkedAgainst(topGearSpeed, trusted(topSpeed)) }),
    ...unlistedGears,
  }
}
