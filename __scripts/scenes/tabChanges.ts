import type { TuningPage } from '@ctc/contract'
import { createCanvas, type Image, loadImage, type SKRSContext2D } from '@napi-rs/canvas'
import { mapValues } from 'es-toolkit'
import type { Random } from 'random-js'
import type { Build } from '../pages/build'
import { CONTENT } from '../pages/chrome'
import { drawPage } from '../pages/drawPage'
import type { Look } from '../pages/look'
import { FRAME } from '../pages/pen'
import { sliderSides } from '../pages/tuning/tuningPage'

/** Where the sliders' column is, in shares of the screen. */
interface Column {
  left: number
  top: number
  right: number
}

/** Draws the next tab over the last one, part of the way from 0 to 1. */
type Change = (context: SKRSContext2D, tabs: Image[], progress: number, column: Column) => void

const clipTo = (context: SKRSContext2D, { left, top, right }: Column) => {
  const { width, height } = context.canvas
  context.rect(left * width, top * height, (right - left) * width, height)
  context.clip()
}

const CHANGES = {
  fading: (context, [, next], progress) => {
    context.globalAlpha = 0.2 + 0.6 * progress
    context.drawImage(next, 0, 0)
  },
  // A TV draws from the top down, and a rolling shutter catches it among the rows.
  torn: (context, [, next], progress, { top }) => {
    clipTo(context, { left: 0, right: 1, top: top + 0.3 * progress })
    context.drawImage(next, 0, 0)
  },
  sliding: (context, [last, next], progress, column) => {
    const { width } = context.canvas
    const shift = 0.04 * progress * width
    clipTo(context, column)
    context.drawImage(last, shift, 0)
    context.beginPath()
    clipTo(context, { ...column, right: column.left + shift / width })
    context.drawImage(next, shift - (column.right - column.left) * width, 0)
  },
} satisfies Record<string, Change>

type ChangeName = keyof typeof CHANGES

/** How a tab gives way to the next, and how far that has gone. */
export interface Moment {
  name: ChangeName
  progress: number
}

/** Any moment of any change. */
export const randomMoment = (random: Random): Moment =>
  ({ name: random.pick(Object.keys(CHANGES) as ChangeName[]), progress: random.real(0, 1) })

/** The screen between two of a build's tabs. */
export const betweenTabs = async (build: Build, look: Look, pages: TuningPage[], { name, progress }: Moment) => {
  const tabs = await Promise.all(pages.map(async (page) => loadImage(await drawPage(build, look, page))))
  const context = createCanvas(tabs[0].width, tabs[0].height).getContext('2d')
  const { left, right } = mapValues(sliderSides(look), (x) => x / FRAME.width)
  context.drawImage(tabs[0], 0, 0)
  CHANGES[name](context, tabs, progress, { left, right, top: CONTENT.top / FRAME.height })
  return context.canvas.encode('jpeg')
}
