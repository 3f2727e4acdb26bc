import { powerKwOf, weightKgOf } from '../build'
import { drawFigureRow, drawPiBadge, drawPlate } from '../chrome'
import { formatNumber } from '../look'
import type { Box } from '../pen'
import type { Scene } from '../scene'

type Row = [label: string, figure: string]

const RATINGS = ['Speed', 'Handling', 'Acceleration', 'Launch', 'Braking', 'Offroad']
const ROW_HEIGHT = 41
const BADGES_HEIGHT = 38
/** Torque for each kW, of an engine that peaks near 6,500 rpm. */
const TORQUE = { lb: { unit: 'ft·lb', perKw: 1.17 }, kg: { unit: 'N·m', perKw: 1.59 } }

/** The five rows of the Specs panel. */
export const specRows = ({ look, build }: Scene): Row[] => {
  const { power, weight } = build
  const torque = TORQUE[weight.unit]
  return [
    ['Power', `${formatNumber(look, power.value)} ${power.unit}`],
    ['Torque', `${formatNumber(look, powerKwOf(build) * torque.perKw)} ${torque.unit}`],
    ['Weight', `${formatNumber(look, weight.value)} ${weight.unit}`],
    ['Front', `${build.frontWeightPct}%`],
    ['Displacement', `${formatNumber(look, 1 + powerKwOf(build) / 250, 2)} L`],
  ]
}

/** The panel's other mode, which has no power or weight. */
export const ratingRows = ({ look, random }: Scene): Row[] =>
  RATINGS.map((label) => [label, formatNumber(look, random.real(1, 10), 1)])

/** The upgrade shop's extra row. */
export const powerToWeightRow = ({ look, build }: Scene): Row => [
  'PWR',
  `${formatNumber(look, powerKwOf(build) / weightKgOf(build), 2)} kW/kg`,
]

/** Ruled rows from the top of the box, with the PI and the drivetrain at its foot. */
export const drawFigures = (scene: Scene, rows: Row[], box: Box) => {
  const { pen, look, build } = scene
  rows.forEach((row, index) => {
    const y = box.y + index * ROW_HEIGHT
    drawFigureRow(scene, row, { ...box, y, height: ROW_HEIGHT }, 0.92)
    pen.line([[box.x, y + ROW_HEIGHT], [box.x + box.width, y + ROW_HEIGHT]], '#88888866', 1.5)
  })

  const badges = { y: box.y + box.height - BADGES_HEIGHT, height: BADGES_HEIGHT }
  const iconX = box.x + box.width - 48
  const paint = { fill: look.palette.panel.ink, ink: look.palette.panel.fill }
  drawPiBadge(scene, build.piValue, { ...badges, x: box.x, width: 104 }, 0.92)
  pen.fill({ ...badges, x: iconX - 1, width: 49 }, paint.fill)
  drawPlate(scene, build.drivetrain, { ...badges, x: iconX - 72, width: 72 }, paint, 0.92)
  pen.fill({ x: iconX + 8, y: badges.y + 17, width: 30, height: 4 }, paint.ink)
  for (const axleX of [iconX + 6, iconX + 34]) {
    pen.fill({ x: axleX, y: badges.y + 9, width: 6, height: 20 }, paint.ink, 2)
  }
}
