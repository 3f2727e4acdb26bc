import {
  DOUBTED_CONFIDENCE,
  type Fields,
  GEAR_KEYS,
  isTrusted,
  type NumberField,
  type Readout,
  TRUSTED_CONFIDENCE,
  type Unit,
  unitsOf,
} from '@ctc/contract'
import { chunk, round } from 'es-toolkit'
import { ifClear, toField } from '@/reader/field'
import { readGearGraph } from '@/reader/graph'
import { aspectOf, type Box, grow, heightOf, holds, onSameLine, widthOf } from '@/reader/image/box'
import { readValue } from '@/reader/ocr/consensus'
import { decodeValue, type Format, supportFrom } from '@/reader/ocr/printed'
import { readUnit } from '@/reader/ocr/units'
import { likeness } from '@/reader/ocr/words'
import type { Screen } from '@/reader/screen'
import { showsListEnd } from '@/reader/tuning/listEnd'
import type { Slider } from '@/reader/tuning/sliders'
import { tabsAbove } from '@/reader/tuning/tabs'
import { ALIKE } from '@/reader/tuning/wording'

const SPEED = { decimals: 1, step: 0.1, suffix: 'unit' } as const
/** From a microcar to a hypercar. */
const SPEEDS: Partial<Record<Unit, Format>> = {
  mph: { ...SPEED, range: { min: 15, max: 370 }, usual: { min: 75, max: 320 } },
  'km/h': { ...SPEED, range: { min: 25, max: 600 }, usual: { min: 120, max: 515 } },
}
const BALANCE: Format = { decimals: 2, step: 0.01, range: { min: 0, max: 1 }, usual: { min: 0.2, max: 0.85 } }
/** The sliders' own values may stand this many text heights beyond their tracks. */
const VALUES_WIDTH = 5
/** The likeliest labels are tried, half at a time so that the search can stop early. */
const LABELS_TRIED = 6
/** No car outruns its top gear or the graph's axis, so either was misread if it falls this far short of the panel. */
const MIN_SHARE_OF_TOP_SPEED = 0.9
/** In text heights. A graph that starts nearer than this under the sliders has only its own margin above it. */
const GRAPH_GAP = 2.5

/** A line of the Performance panel. */
interface Figure {
  label: Box
  value: Box
}

/** The boxes beside the sliders that have a neighbour on their right. */
const figuresBeside = (boxes: Box[], sliders: Box): Figure[] => {
  const others = boxes.filter(
    (box) =>
      box.top >= sliders.top
      && !holds({ ...sliders, right: sliders.right + VALUES_WIDTH * heightOf(box), bottom: Infinity }, box),
  )
  const isLeft = (box: Box) => box.left < sliders.left
  return others.flatMap((label) => {
    const value = others.filter((box) => box.left > label.left && onSameLine(label, box))
      .sort((a, b) => a.left - b.left)
      .at(0)
    return value && isLeft(value) === isLeft(label) ? [{ label, value }] : []
  })
}

/** The value of the first figure whose label is the wanted one. */
const findValue = async (screen: Screen, figures: Figure[], likenessOf: (text: string) => number) => {
  const unclear: Figure[] = []
  for (const some of [...chunk(figures.slice(0, LABELS_TRIED), LABELS_TRIED / 2), unclear]) {
    const labels = await screen.read(some.map(({ label }) => label), some === unclear ? 'plain' : 'skim')
    const found = some.find((_, index) => likenessOf(labels[index].text) >= ALIKE)
    if (found) {
      return found.value
    }
    unclear.push(...some.filter((_, index) => labels[index].confidence < TRUSTED_CONFIDENCE))
  }
  return undefined
}

const readFigure = async (screen: Screen, box: Box, format: Format): Promise<NumberField | undefined> => {
  const best = await readValue(screen, box, {
    decode: (reading) => decodeValue(reading, [format]),
    support: (value) => supportFrom(format, value),
  })
  return best && ifClear(screen, toField(screen, { ...best, box }), (await screen.read([box]))[0])
}

/** The panel's top speed, which is its longest figure. There is none while the game is still simulating. */
const readTopSpeed = async (screen: Screen, sliders: Box): Promise<NumberField | undefined> => {
  const figures = figuresBeside(screen.boxes, sliders).sort((a, b) => aspectOf(b.value) - aspectOf(a.value))
  const box = await findValue(screen, figures, (text) => likeness(text, 'Top Speed'))
  const unit = box && await readUnit(screen, unitsOf('speed'), { readings: [], boxes: () => [box] })
  const format = unit && SPEEDS[unit.value]
  const speed = box && format && (await readFigure(screen, box, format))
  return (
    unit && speed && { ...speed, unit: unit.value, confidence: Math.min(speed.confidence, round(unit.probability, 2)) }
  )
}

/** The panel's lines that may name a speed, such as "0 - 60 mph". They are in the graph's unit. */
const speedsBeside = (screen: Screen, sliders: Box): Box[] =>
  figuresBeside(screen.boxes, sliders).slice(0, LABELS_TRIED).map(({ label }) => label)

/** Its neighbour, Aero Balance, differs only in the first word. */
const likenessToMechBalance = (text: string) => {
  const alike = Math.max(likeness(text, 'Mech. Balance'), likeness(text, 'Mechanical Balance'))
  return alike > likeness(text, 'Aero Balance') ? alike : 0
}

/** FH6's Mech. Balance, which stands near the panel's foot. */
export const readMechBalance = async (screen: Screen, sliders: Box): Promise<Fields> => {
  const figures = figuresBeside(screen.boxes, sliders).filter(({ label, value }) => widthOf(label) > 2 * widthOf(value))
  const box = await findValue(screen, figures.sort((a, b) => b.label.top - a.label.top), likenessToMechBalance)
  const mechBalance = box && await readFigure(screen, box, BALANCE)
  return mechBalance ? { mechBalance } : {}
}

/** Whether the list starts at first gear, and the place under its last row is in the photo. */
const showsEveryGear = (screen: Screen, gears: Slider[]): boolean => {
  const last = gears.at(-1)?.label.box
  return !!last
    && gears.every(({ key }, index) => key === GEAR_KEYS[index])
    && screen.shows({ ...last, bottom: last.bottom + 2 * heightOf(last) })
}

/** Whether the graph stands right under the sliders, where it leaves no room for another row. */
const closesList = (graph: Box, sliders: Box, rows: Slider[]): boolean =>
  holds(grow(sliders, 0, GRAPH_GAP * heightOf(rows[0].label.box)), { ...graph, bottom: graph.top })

/** What the Gearing tab shows besides its sliders: the panel's top speed, the graph and the end of the list. */
export const readGearing = async (
  screen: Screen,
  rows: Slider[],
  sliders: Box,
  read: Promise<Fields>,
): Promise<Pick<Readout, 'fields' | 'gearList'>> => {
  const [topSpeed, ratios] = await Promise.all([readTopSpeed(screen, sliders), read])
  const sureSpeed = isTrusted(topSpeed) ? topSpeed : undefined
  const gearRows = rows.filter(({ key }) => GEAR_KEYS.includes(key))
  const gears = gearRows.map(({ key }) => isTrusted(ratios[key]) ? ratios[key]?.value : undefined)
  const graph = await readGearGraph(screen, {
    sliders,
    gears: showsEveryGear(screen, gearRows) ? gears : [],
    readUnit: async (caption) => sureSpeed?.unit
      ? { value: sureSpeed.unit, probability: 1 }
      : readUnit(screen, unitsOf('speed'), { readings: [], boxes: () => [caption, ...speedsBeside(screen, sliders)] }),
  })
  for (const speed of [graph.fields.topGearSpeed, graph.fields.graphEndSpeed]) {
    if (speed && sureSpeed && speed.value < MIN_SHARE_OF_TOP_SPEED * sureSpeed.value) {
      speed.confidence = Math.min(speed.confidence, DOUBTED_CONFIDENCE)
    }
  }
  // Where the whole screen shows and its graph does not, the lower part may already be another tab's.
  const endSeen = gearRows.at(-1)?.key === GEAR_KEYS.at(-1) || (graph.box
    ? showsListEnd(screen, rows) || closesList(graph.box, sliders, rows)
    : showsListEnd(screen, rows) && !tabsAbove(screen, sliders.top).length)
  return { fields: { ...topSpeed && { topSpeed }, ...graph.fields }, gearList: { endSeen, graphLines: graph.lines } }
}
