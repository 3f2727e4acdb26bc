import { type PiClass, piClassOf } from '@ctc/contract'
import type { CarName } from './build'
import { formatNumber } from './look'
import type { Paint } from './palettes'
import { type Box, centreOf, FRAME, type Point } from './pen'
import type { Scene } from './scene'
import { seeded } from './seeded'

/** The heights between which a page's own content lies. */
export const CONTENT = { top: 224, bottom: 984 }

const CLASS_COLOURS: Record<PiClass, string> = {
  D: '#2fa8e0', C: '#dba400', B: '#f2652a', A: '#f01e4a', S1: '#b257e0', S2: '#1c5ad8', R: '#d01c96', X: '#18a84a',
}
const HEADER = { y: 40, height: 40 }
const TITLE = { y: 100, width: 330, height: 52 }
const TABS = { y: 166, height: 42 }
const BADGE_WIDTH = 116
const BUMPER_WIDTH = 42
const HINTS_Y = 1024

/** A filled box with one line of text in its middle. */
export const drawPlate = ({ pen }: Scene, text: string, box: Box, paint: Paint, scale = 1) => {
  pen.fill(box, paint.fill)
  pen.text(text, centreOf(box), { ink: paint.ink, scale, bold: true, align: 'center', maxWidth: box.width - 10 })
}

/** The class letter on its colour, then the PI. */
export const drawPiBadge = (scene: Scene, piValue: number, box: Box, scale = 1) => {
  const piClass = piClassOf(scene.build.game, piValue) ?? 'X'
  const classWidth = box.width * 0.42
  const numberPaint
    = scene.build.game === 'fh5' ? { fill: '#ffffff', ink: '#20202a' } : { fill: '#000000', ink: '#ffffff' }
  scene.pen.fill(box, CLASS_COLOURS[piClass])
  drawPlate(scene, piClass, { ...box, width: classWidth }, { fill: CLASS_COLOURS[piClass], ink: '#ffffff' }, scale)
  drawPlate(
    scene,
    String(piValue),
    { x: box.x + classWidth, y: box.y + 2, width: box.width - classWidth - 2, height: box.height - 4 },
    numberPaint,
    scale,
  )
}

/** The backdrop, the page's title, and the header that names the car being driven. */
export const drawHeader = (scene: Scene, title: string, driven: { car: CarName, piValue: number }) => {
  const { pen, look, build } = scene
  // The player's level and credits are the same on all of a build's pages.
  const random = seeded(build.piValue)
  const { panel, backdrop } = look.palette
  const name = `${driven.car.year} ${driven.car.make} ${driven.car.model}`
  const right = FRAME.width - look.margin
  pen.fade(FRAME, backdrop)
  drawPiBadge(scene, driven.piValue, { ...HEADER, x: look.margin, width: BADGE_WIDTH })
  drawPlate(
    scene,
    name,
    { ...HEADER, x: look.margin + BADGE_WIDTH + 12, width: pen.measure(name, { ...panel, bold: true }) + 32 },
    panel,
  )
  drawPlate(scene, String(random.integer(1, 999)), { ...HEADER, x: right - 320, width: 80 }, panel)
  drawPlate(
    scene,
    `CR ${formatNumber(look, random.integer(1000, 40_000_000))}`,
    { ...HEADER, x: right - 230, width: 230 },
    panel,
  )
  drawPlate(scene, title, { ...TITLE, x: look.margin }, panel, 1.3)
}

/** The strip of tabs under the title. */
export const drawTabs = (scene: Scene, tabs: string[], selected: number) => {
  const { margin, palette, hasTrimmings } = scene.look
  const pitch = (FRAME.width - 2 * margin) / tabs.length
  if (hasTrimmings) {
    drawPlate(scene, 'LB', { ...TABS, x: margin - BUMPER_WIDTH - 4, width: BUMPER_WIDTH }, palette.panel, 0.75)
    drawPlate(scene, 'RB', { ...TABS, x: FRAME.width - margin + 2, width: BUMPER_WIDTH }, palette.panel, 0.75)
  }
  tabs.forEach((tab, index) => {
    const paint = index === selected ? palette.selectedRow : palette.row
    drawPlate(scene, tab.toUpperCase(), { ...TABS, x: margin + index * pitch, width: pitch - 2 }, paint, 0.85)
  })
}

/** The controller's buttons along the foot of the screen. */
export const drawButtonHints = ({ pen, look }: Scene, hints: string[]) => {
  const style = { ink: look.palette.panel.ink, scale: 0.85 }
  let x = look.margin
  hints.forEach((hint, index) => {
    const width = pen.measure(hint, style) + 64
    const button: Point = [x + 22, HINTS_Y]
    pen.fill({ x, y: HINTS_Y - 20, width, height: 40 }, look.palette.panel.fill, 20)
    pen.disc(button, 13, style.ink)
    pen.text('ABXY'[index], button, { ink: look.palette.panel.fill, scale: 0.7, bold: true, align: 'center' })
    pen.text(hint, [x + 44, HINTS_Y], style)
    x += width + 12
  })
}

/** A panel's line: the label on the left and the figure on the right. */
export const drawFigureRow = ({ pen, look }: Scene, [label, figure]: [string, string], box: Box, scale = 1) => {
  const [, y] = centreOf(box)
  const figureStyle = {
    ink: look.palette.panel.ink,
    scale,
    bold: look.boldValues,
    align: 'right',
    maxWidth: box.width * 0.55,
  } as const
  const figureWidth = Math.min(pen.measure(figure, figureStyle), figureStyle.maxWidth)
  pen.text(figure, [box.x + box.width, y], figureStyle)
  pen.text(label, [box.x, y], { ink: look.palette.panel.ink, scale, maxWidth: box.width - figureWidth - 20 })
}
