import { scaleOf, type SliderKey, SLIDERS } from '@ctc/contract'
import { knobPositionOf, type Setting } from '../build'
import { formatNumber, type Look } from '../look'
import type { Paint } from '../palettes'
import { type Box, centreOf, type Point } from '../pen'
import type { Scene } from '../scene'
import type { Section } from './wording'

export const ROW_PADDING = 20
const KNOB_RADIUS = 11
const MARKER_RADIUS = 6.5
/** The widest value, in text sizes, alone and with a unit after it. */
const VALUE_ROOM = { heading: 3.6, value: 6.2 }
const PADLOCK_OFFSET = 34

/** Where a row's track starts and ends, and where its value's right edge is. */
export const rowColumns = (look: Look, row: Box) => {
  const valueRoom = VALUE_ROOM[look.unitPlace] * look.textSize + look.track.valueGap
  const trackWidth = Math.min(row.width * look.track.share, row.width * 0.66 - valueRoom)
  const right = row.x + row.width - ROW_PADDING
  const trackEnd = right - (look.valueSide === 'right' ? valueRoom : 2 * PADLOCK_OFFSET)
  const trackStart = trackEnd - trackWidth
  return { trackStart, trackEnd, valueRight: look.valueSide === 'right' ? right : trackStart - look.track.valueGap }
}

const drawPadlock = ({ pen, look }: Scene, [x, y]: Point, paint: Paint) => {
  const size = look.padlock === 'ringed' ? 0.7 : 1
  const part = (halfWidth: number, top: number, height: number): Box =>
    ({ x: x - halfWidth * size, y: y + top * size, width: 2 * halfWidth * size, height: height * size })
  if (look.padlock === 'ringed') {
    pen.disc([x, y], 17, paint.ink)
    pen.disc([x, y], 15, paint.fill)
  }
  pen.fill(part(8, -14, 22), paint.ink, 8)
  pen.fill(part(4.5, -10.5, 16), paint.fill, 4.5)
  pen.fill(part(11, -3, 16), paint.ink, 2)
  if (look.padlock !== 'solid') {
    pen.fill(part(2, 1, 8), paint.fill, 2)
  }
}

const drawKnob = ({ pen, look }: Scene, [x, y]: Point, paint: Paint) => {
  if (look.knob === 'bar') {
    pen.fill({ x: x - 4, y: y - KNOB_RADIUS - 2, width: 8, height: 2 * KNOB_RADIUS + 4 }, paint.ink, 2)
  } else if (look.knob === 'disc') {
    pen.disc([x, y], KNOB_RADIUS, paint.ink)
  } else if (look.knob === 'ring') {
    pen.disc([x, y], KNOB_RADIUS, look.palette.accent)
    pen.disc([x, y], KNOB_RADIUS / 2, paint.fill)
  }
}

const printedValue = (look: Look, key: SliderKey, { value, unit, decimals }: Setting): string => {
  const number = formatNumber(look, value, decimals ?? scaleOf(key, unit).decimals)
  return unit && look.unitPlace === 'value'
    ? `${number} ${unit.toUpperCase()}`
    : `${number}${SLIDERS[key].symbol ?? ''}`
}

/** One slider: its label and track, then a knob and a value, or a padlock. */
export const drawSliderRow = (
  scene: Scene,
  [key, label]: Section['rows'][number],
  setting: Setting,
  row: Box,
  paint: Paint,
) => {
  const { pen, look, random } = scene
  const { trackStart, trackEnd, valueRight } = rowColumns(look, row)
  const [, y] = centreOf(row)
  const xAt = (position: number) => trackStart + position * (trackEnd - trackStart)
  const drawTrack = (position: number, colour: string) => {
    const { thickness } = look.track
    pen.fill(
      { x: trackStart, y: y - thickness / 2, width: xAt(position) - trackStart, height: thickness },
      colour,
      thickness / 2,
    )
  }

  pen.fill(row, paint.fill)
  pen.text(label, [row.x + ROW_PADDING, y], { ink: paint.ink })
  drawTrack(1, look.palette.track)
  if (setting.locked) {
    drawPadlock(
      scene,
      [look.padlockSide === 'left' ? trackStart - PADLOCK_OFFSET : row.x + row.width - PADLOCK_OFFSET, y],
      paint,
    )
    return
  }
  const position = knobPositionOf(setting)
  if (look.track.filled || look.knob === 'none') {
    drawTrack(position, look.palette.accent)
  }
  if (look.marksDefault) {
    const x = xAt(random.bool(0.3) ? position : random.real(0, 1))
    pen.polygon([[x, y + 12], [x + 6, y + 21], [x - 6, y + 21]], look.palette.track)
  }
  if (look.hasTrimmings && random.bool()) {
    const marker: Point = [xAt(random.real(0, 1)), y]
    pen.disc(marker, MARKER_RADIUS, paint.ink)
    pen.disc(marker, MARKER_RADIUS - 2, paint.fill)
  }
  drawKnob(scene, [xAt(position), y], paint)
  pen.text(printedValue(look, key, setting), [valueRight, y], { ink: paint.ink, bold: look.boldValues, align: 'right' })
}
