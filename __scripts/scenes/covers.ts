import type { PhotoBox } from '@ctc/contract'
import { createCanvas, loadImage, type SKRSContext2D } from '@napi-rs/canvas'
import type { Random } from 'random-js'
import { FRAME } from '../pages/pen'

/** Draws a thing whose edge passes through the origin, and which lies mostly on one `side` of it: −1 is the left. */
type Cover = (context: SKRSContext2D, side: number, random: Random) => void

const CURSOR = [[0, 0], [0, 17], [4, 13], [7, 19], [9.5, 18], [7, 12], [12, 12]]

const plate = (context: SKRSContext2D, colour: string, x: number, y: number, width: number, height: number) => {
  context.fillStyle = colour
  context.beginPath()
  context.roundRect(x, y, width, height, 6)
  context.fill()
}

const caption = (context: SKRSContext2D, text: string, x: number, y: number) => {
  context.fillStyle = '#fff'
  context.font = '28px "lato-400"'
  context.textAlign = 'center'
  context.fillText(text, x, y + 10)
}

const COVERS = {
  cursor: (context, _, random) => {
    const size = random.real(1.1, 2)
    const top = random.real(-16, 2)
    CURSOR.forEach(([x, y]) => context.lineTo((x - 5) * size, top + y * size))
    context.closePath()
    context.fillStyle = '#fff'
    context.lineWidth = size
    context.fill()
    context.stroke()
  },
  notice: (context, side, random) => {
    const [left, top] = [Math.min(0, side * 440), -random.real(0, 90)]
    plate(context, random.pick(['#2d2f33', '#107c10', '#1b2838', '#000000']), left, top, 440, 90)
    plate(context, '#9bf00b', left + 20, top + 22, 46, 46)
    caption(context, 'Achievement unlocked', left + 250, top + 45)
  },
  subtitle: (context, side, random) => {
    const top = -random.real(0, 48)
    plate(context, `rgba(0, 0, 0, ${random.real(0.6, 1)})`, Math.min(0, side * 500), top, 500, 48)
    caption(context, 'Race 2 starts in 15 minutes, so hurry', side * 250, top + 24)
  },
  finger: (context, side, random) => {
    const width = random.real(60, 130)
    context.rotate(-side * random.real(0, 0.7))
    context.fillStyle = random.pick(['#e0ac8b', '#b87f5c', '#5c3a28', '#1a1412'])
    context.filter = `blur(${random.real(1, 5)}px)`
    context.roundRect(Math.min(0, side * width), -width / 2, width, FRAME.height, width / 2)
    context.fill()
  },
  webcam: (context, side, random) => {
    const [left, top] = [Math.min(0, side * 360), -random.real(0, 220)]
    plate(context, `hsl(${random.integer(0, 359)}, 20%, ${random.integer(20, 80)}%)`, left, top, 360, 220)
    plate(context, '#303a4a', left + 90, top + 150, 180, 70)
    plate(context, '#c9967a', left + 135, top + 40, 90, 115)
  },
} satisfies Record<string, Cover>

export type CoverName = keyof typeof COVERS
const COVER_NAMES = Object.keys(COVERS) as CoverName[]

/** Which thing it is, how far along the box its edge lies, from 0 to 1, and which side of that it hides. */
interface Placing {
  name: CoverName
  along: number
  side: number
}

/** A screenshot with something in front of a part of one of its values. */
export const withCover = async (screenshot: Buffer, box: PhotoBox, random: Random, placing?: Placing) => {
  const { name, along, side }
    = placing ?? { name: random.pick(COVER_NAMES), along: random.real(0.1, 0.9), side: random.pick([-1, 1]) }
  const [left, top, right, bottom] = box
  const image = await loadImage(screenshot)
  const context = createCanvas(image.width, image.height).getContext('2d')
  context.drawImage(image, 0, 0)
  context.translate((left + along * (right - left)) * image.width, (top + bottom) / 2 * image.height)
  context.scale(image.height / FRAME.height, image.height / FRAME.height)
  COVERS[name](context, side, random)
  return context.canvas.encode('jpeg')
}
