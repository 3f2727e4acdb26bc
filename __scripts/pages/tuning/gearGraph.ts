import { gearRatiosOf } from '../build'
import type { Look } from '../look'
import { type Box, inset, type Point } from '../pen'
import type { Scene } from '../scene'

const GRID_COLOUR = '#8888886e'
const GRID_COLUMNS = 10
/** The plot reaches this far above the limiter. */
const HEADROOM = 1.06
const ROOM = { left: 68, right: 8, below: 70, band: 34 }

const drawGrid = ({ pen, build }: Scene, plot: Box) => {
  const bottom = plot.y + plot.height
  for (let column = 1; column <= GRID_COLUMNS; column++) {
    const x = plot.x + plot.width * column / GRID_COLUMNS
    pen.line([[x, bottom], [x, plot.y]], GRID_COLOUR, 1.2, column < GRID_COLUMNS ? [9, 9] : [])
  }
  for (let rpm = 1000; rpm < build.limiterRpm; rpm += 1000) {
    const y = bottom - plot.height * rpm / (build.limiterRpm * HEADROOM)
    pen.line([[plot.x, y], [plot.x + plot.width, y]], GRID_COLOUR, 1.2)
  }
}

const drawAxes = ({ pen, look, build }: Scene, plot: Box) => {
  const { panel } = look.palette
  const [right, bottom] = [plot.x + plot.width, plot.y + plot.height]
  if (look.graph.banded) {
    pen.fill({ ...plot, x: plot.x - ROOM.band, width: ROOM.band, height: plot.height + 1 }, panel.ink)
    pen.fill({ x: plot.x - ROOM.band, y: bottom, width: plot.width + ROOM.band, height: ROOM.band }, panel.ink)
  } else {
    pen.line([[plot.x, plot.y], [plot.x, bottom], [right, bottom]], panel.ink, 2)
  }

  const style = { ink: look.graph.banded ? panel.fill : panel.ink, scale: 0.85, bold: true, align: 'right' } as const
  const captionStyle = { ink: panel.ink, scale: 0.8, align: 'center' } as const
  const [numbersX, numbersY] = [plot.x - 9, bottom + ROOM.band / 2]
  const thousands = Math.floor(build.limiterRpm / 1000)
  pen.text(String(thousands), [numbersX, bottom - plot.height / HEADROOM], style)
  pen.text(String(Math.floor(thousands / 2)), [numbersX, plot.y + plot.height / 2], style)
  pen.text('0', [numbersX, numbersY], style)
  if (look.numbersMidAxis) {
    const middle: Point = [plot.x + plot.width / 2, numbersY]
    pen.text(String(Math.floor(build.axisEndSpeed / 2)), middle, { ...style, align: 'center' })
  }
  pen.text(String(build.axisEndSpeed), [right - 6, numbersY], style)
  pen.text(build.speedUnit, [plot.x + plot.width / 2, numbersY + ROOM.band], captionStyle)
  pen.textUpwards('RPM (x1000)', [plot.x - 52, plot.y + plot.height / 2], captionStyle)
}

const drawGearLines = ({ pen, look, build }: Scene, plot: Box, selectedGear: number) => {
  const { lineWidth, selectedColour, limiterColour } = look.graph
  const pointAt = (speed: number, limiterShare: number): Point =>
    [plot.x + plot.width * speed / build.axisEndSpeed, plot.y + plot.height * (1 - limiterShare / HEADROOM)]
  const ratios = gearRatiosOf(build)
  const endSpeeds = ratios.map((ratio) => build.topGearSpeed * ratios[ratios.length - 1] / ratio)

  pen.clipped(inset(plot, -1), () => {
    pen.line([pointAt(0, 1), pointAt(build.axisEndSpeed, 1)], limiterColour, lineWidth)
    endSpeeds.forEach((endSpeed, gear) => {
      const shiftSpeed = endSpeeds[gear - 1] ?? 0
      const colour = gear === selectedGear ? selectedColour : look.palette.panel.ink
      pen.line([pointAt(shiftSpeed, shiftSpeed / endSpeed), pointAt(endSpeed, 1)], colour, lineWidth)
    })
  })
}

/** The height that the graph takes, with its numbers and caption. */
export const graphHeightOf = (look: Look): number => look.graph.height + ROOM.below

/** Revs against speed for each gear, at the foot of the box. `selectedGear` counts from 0. */
export const drawGearGraph = (scene: Scene, box: Box, selectedGear: number) => {
  const { height } = scene.look.graph
  const plot = {
    x: box.x + ROOM.left,
    y: box.y + box.height - ROOM.below - height,
    width: box.width - ROOM.left - ROOM.right,
    height,
  }
  drawGrid(scene, plot)
  drawAxes(scene, plot)
  drawGearLines(scene, plot, selectedGear)
}
