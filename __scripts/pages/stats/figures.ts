import { SHOWN_TIRES } from '@ctc/contract'
import { type Build, powerKwOf, weightKgOf } from '../build'
import { drawFigureRow, drawPiBadge, drawPlate } from '../chrome'
import { formatNumber, type Look } from '../look'
import type { Box, Point } from '../pen'
import type { Scene } from '../scene'

type FigureRow = [label: string, figure: string]

/** The rows that the highlighted part would change, by their labels, and which way. "PI" is the badge. */
export type Preview = Record<string, 'up' | 'down'>

const RATINGS = ['Speed', 'Handling', 'Acceleration', 'Launch', 'Braking', 'Offroad']
const ROW_HEIGHT = 41
const BADGES_HEIGHT = 38
/** Torque for each kW, of an engine that peaks near 6,500 rpm. */
const TORQUE = { lb: { unit: 'ft·lb', perKw: 1.17 }, kg: { unit: 'N·m', perKw: 1.59 } }

const TIRE_NAMES = { semiSlick: 'Semi-Slick' } as Record<string, string | undefined>
const ARROW_COLOURS = { up: '#38d048', down: '#f03838' }

/** The compound that FH6's Ratings view names, if any. The lists hold none, so the PI stands in for it. */
export const shownTiresOf = ({ game, piValue }: Build, { statsScreen }: Look) =>
  game === 'fh6' && statsScreen === 'ratings' ? SHOWN_TIRES.at(piValue % (SHOWN_TIRES.length + 1)) : undefined

/** The five rows of the Specs panel. */
export const specRows = ({ look, build }: Scene): FigureRow[] => {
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
export const ratingRows = ({ look, random }: Scene): FigureRow[] =>
  RATINGS.map((label) => [label, formatNumber(look, random.real(1, 10), 1)])

/** The upgrade shop's extra row. */
export const powerToWeightRow = ({ look, build }: Scene): FigureRow => [
  'PWR',
  `${formatNumber(look, powerKwOf(build) / weightKgOf(build), 2)} kW/kg`,
]

const drawArrow = ({ pen, look }: Scene, [x, y]: Point, way: Preview[string]) => {
  const half = 0.33 * look.textSize
  const tip = way === 'up' ? -half : half
  pen.polygon([[x - 1.1 * half, y - tip], [x + 1.1 * half, y - tip], [x, y + tip]], ARROW_COLOURS[way])
}

const drawTires = ({ pen, look, build }: Scene, [x, y]: Point) => {
  const tires = shownTiresOf(build, look)
  if (tires) {
    const { ink, fill } = look.palette.panel
    pen.fill({ x, y: y - 18, width: 36, height: 36 }, ink, 4)
    pen.disc([x + 18, y], 14, fill)
    pen.disc([x + 18, y], 7, ink)
    const name = TIRE_NAMES[tires] ?? tires[0].toUpperCase() + tires.slice(1)
    pen.text(`${name} ${look.tireWord}s`, [x + 44, y], { ink, scale: 0.92, maxWidth: 220 })
  }
}

/** Ruled rows from the top of the box, with the PI and the drivetrain at its foot. */
export const drawFigures = (scene: Scene, rows: FigureRow[], box: Box, preview: Preview = {}) => {
  const { pen, look, build } = scene
  rows.forEach((row, index) => {
    const y = box.y + index * ROW_HEIGHT
    drawFigureRow(scene, row, { ...box, y, height: ROW_HEIGHT }, 0.92)
    const [label, figure] = row
    if (label in preview) {
      const figureWidth = pen.measure(figure, { ink: '', scale: 0.92, bold: look.boldValues })
      drawArrow(scene, [box.x + box.width - figureWidth - 0.7 * look.textSize, y + ROW_HEIGHT / 2], preview[label])
    }
    pen.line([[box.x, y + ROW_HEIGHT], [box.x + box.width, y + ROW_HEIGHT]], '#88888866', 1.5)
  })

  const badges = { y: box.y + box.height - BADGES_HEIGHT, height: BADGES_HEIGHT }
  const iconX = box.x + box.width - 48
  const paint = { fill: look.palette.panel.ink, ink: look.palette.panel.fill }
  drawPiBadge(scene, build.piValue, { ...badges, x: box.x, width: 104 }, 0.92)
  drawTires(scene, [box.x, badges.y - ROW_HEIGHT])
  if ('PI' in preview) {
    drawArrow(scene, [box.x + 124, badges.y + BADGES_HEIGHT / 2], preview.PI)
  }
  pen.fill({ ...badges, x: iconX - 1, width: 49 }, paint.fill)
  drawPlate(scene, build.drivetrain, { ...badges, x: iconX - 72, width: 72 }, paint, 0.92)
  pen.fill({ x: iconX + 8, y: badges.y + 17, width: 30, height: 4 }, paint.ink)
  for (const axleX of [iconX + 6, iconX + 34]) {
    pen.fill({ x: axleX, y: badges.y + 9, width: 6, height: 20 }, paint.ink, 2)
  }
}
