import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas'
import { FONTS, type Look } from './look'

export const FRAME = { x: 0, y: 0, width: 1920, height: 1080 }

export type Box = typeof FRAME
export type Point = [x: number, y: number]

export interface TextStyle {
  ink: string
  /** Against the look's text size. */
  scale?: number
  bold?: boolean
  align?: 'left' | 'center' | 'right'
  /** Longer text is set smaller. */
  maxWidth?: number
}

const WEIGHTS = { regular: 400, bold: 700 }

for (const font of FONTS) {
  for (const weight of Object.values(WEIGHTS)) {
    GlobalFonts.registerFromPath(
      require.resolve(`@fontsource/${font}/files/${font}-latin-${weight}-normal.woff2`),
      `${font}-${weight}`,
    )
  }
}

/** The middle of a box. */
export const centreOf = (box: Box): Point => [box.x + box.width / 2, box.y + box.height / 2]

/** A box made smaller on every side, or larger by a negative amount. */
export const inset = (box: Box, by: number): Box => ({
  x: box.x + by,
  y: box.y + by,
  width: box.width - 2 * by,
  height: box.height - 2 * by,
})

/** Draws on one screen in a look's font, in the frame's coordinates whatever the screen's size. */
export class Pen {
  private readonly context: SKRSContext2D
  private readonly look: Look

  constructor(look: Look) {
    const zoom = look.screenHeightPx / FRAME.height
    this.look = look
    this.context = createCanvas(Math.round(FRAME.width * zoom), look.screenHeightPx).getContext('2d')
    this.context.scale(zoom, zoom)
  }

  fill(box: Box, colour: string, radius = 0) {
    this.context.fillStyle = colour
    this.context.beginPath()
    this.context.roundRect(box.x, box.y, box.width, box.height, radius)
    this.context.fill()
  }

  fade(box: Box, [top, bottom]: [string, string]) {
    const gradient = this.context.createLinearGradient(0, box.y, 0, box.y + box.height)
    gradient.addColorStop(0, top)
    gradient.addColorStop(1, bottom)
    this.context.fillStyle = gradient
    this.context.fillRect(box.x, box.y, box.width, box.height)
  }

  disc([x, y]: Point, radius: number, colour: string) {
    this.fill(inset({ x, y, width: 0, height: 0 }, -radius), colour, radius)
  }

  polygon(corners: Point[], colour: string) {
    this.trace(corners)
    this.context.fillStyle = colour
    this.context.fill()
  }

  line(points: Point[], colour: string, width: number, dashes: number[] = []) {
    this.trace(points)
    this.context.strokeStyle = colour
    this.context.lineWidth = width
    this.context.lineCap = 'round'
    this.context.setLineDash(dashes)
    this.context.stroke()
  }

  /** One line of text, with its capitals centred on the point's height. */
  text(text: string, [x, y]: Point, style: TextStyle) {
    const squeeze = Math.min(1, (style.maxWidth ?? Infinity) / this.measure(text, style))
    this.setFont({ ...style, scale: (style.scale ?? 1) * squeeze })
    this.context.fillStyle = style.ink
    this.context.textAlign = style.align ?? 'left'
    this.context.fillText(this.cased(text), x, y + this.context.measureText('H').actualBoundingBoxAscent / 2)
  }

  /** Text that reads upwards, centred on the point. */
  textUpwards(text: string, [x, y]: Point, style: TextStyle) {
    this.context.save()
    this.context.translate(x, y)
    this.context.rotate(-Math.PI / 2)
    this.text(text, [0, 0], { ...style, align: 'center' })
    this.context.restore()
  }

  measure(text: string, style: TextStyle): number {
    this.setFont(style)
    return this.context.measureText(this.cased(text)).width
  }

  /** Keeps whatever `draw` draws inside the box. */
  clipped(box: Box, draw: () => void) {
    this.context.save()
    this.context.beginPath()
    this.context.rect(box.x, box.y, box.width, box.height)
    this.context.clip()
    draw()
    this.context.restore()
  }

  toPng(): Promise<Buffer> {
    return this.context.canvas.encode('png')
  }

  private cased(text: string): string {
    return this.look.capitals ? text.toUpperCase() : text
  }

  private setFont({ scale = 1, bold }: TextStyle) {
    this.context.font = `${this.look.textSize * scale}px "${this.look.font}-${bold ? WEIGHTS.bold : WEIGHTS.regular}"`
  }

  private trace(points: Point[]) {
    this.context.beginPath()
    points.forEach(([x, y]) => this.context.lineTo(x, y))
  }
}
