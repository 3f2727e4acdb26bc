import { type Fields, GEAR_KEYS, type NumberField, TRUSTED_CONFIDENCE } from '@ctc/contract'
import { readGearGraph } from '@/reader/graph'
import { type Box, heightOf } from '@/reader/image/box'
import type { Screen } from '@/reader/screen'
import type { Row } from '@/reader/tuning/matchPage'
import { readTopSpeed } from '@/reader/tuning/topSpeed'

const trusted = (field?: NumberField) => field && field.confidence >= TRUSTED_CONFIDENCE ? field : undefined

/** Whether the list starts at first gear, and the photo shows that no row follows its last. */
const showsEveryGear = (screen: Screen, gears: Row[]): boolean => {
  const last = gears.at(-1)?.label
  return !!last && gears.every(({ key }, index) => key === GEAR_KEYS[index]) && screen.shows({ ...last, bottom: last.bottom + 2 * heightOf(last) })
}

/** What the Gearing tab shows beside its sliders: the panel's top speed and the graph. `ratios` are the sliders' own fields. */
export const readSpeeds = async (screen: Screen, rows: Row[], sliders: Box, ratios: Promise<Fields>): Promise<Fields> => {
  const [topSpeed, fields] = await Promise.all([readTopSpeed(screen, sliders), ratios])
  const gearRows = rows.filter(({ key }) => GEAR_KEYS.includes(key))
  const gears = showsEveryGear(screen, gearRows) ? gearRows.map(({ key }) => trusted(fields[key])?.value) : []
  return { ...topSpeed && { topSpeed }, ...await readGearGraph(screen, { sliders, gears, speedUnit: trusted(topSpeed)?.unit }) }
}
