import { type Box, heightOf, widthOf } from '@/reader/image/box'
import type { Screen } from '@/reader/screen'
import { type FakeLine, fakeScreen } from './fakeScreen'

const TEXT_HEIGHT = 34
const CHARACTER_WIDTH = 13
const PITCH = 40
const CARD = { left: 470, top: 240, width: 290, height: 220, gap: 12 }

export type Rows = [label: string, value: string][]

export const SPECS: Rows = [
  ['Power', '333 hp'],
  ['Torque', '262 ft.lb'],
  ['Weight', '3,415 lb'],
  ['Front', '50%'],
  ['Displacement', '3.25 l'],
]
export const RATINGS: Rows = [
  ['Speed', '5.3'],
  ['Handling', '4.4'],
  ['Acceleration', '4.7'],
  ['Launch', '6.0'],
  ['Braking', '2.4'],
  ['Offroad', '5.7'],
]

/** A line of text. `align` is the share of its width that lies left of `x`. */
export const line = (text: string, x: number, y: number, align = 0): FakeLine => {
  const width = (text.length + 0.5) * CHARACTER_WIDTH
  return {
    text,
    box: {
      left: x - align * width,
      right: x + (1 - align) * width,
      top: y - TEXT_HEIGHT / 2,
      bottom: y + TEXT_HEIGHT / 2,
    },
  }
}

export const badge = (text: string, x: number, y: number): FakeLine[] => {
  const [piClass, piValue] = text.split(' ')
  return [line(piClass, x + 20, y, 0.5), line(piValue, x + 46, y)]
}

export const table = (rows: Rows, top = 515): FakeLine[] => rows
  .flatMap(([label, value], index) => [line(label, 200, top + index * PITCH), line(value, 450, top + index * PITCH, 1)])
  .filter(({ text }) => text)

export const panel = (rows = SPECS, pi = 'B 554', drivetrain = 'RWD'): FakeLine[] => [
  ...table(rows),
  ...badge(pi, 200, 825),
  line(drivetrain, 330, 825),
]

export const header = (pi: string, name: string): FakeLine[] => [
  ...badge(pi, 130, 55),
  line(name, 250, 55),
  line('CR 2,217,984', 1780, 55, 1),
]

export const cardBox = (column: number, row: number): Box => {
  const [left, top] = [CARD.left + column * (CARD.width + CARD.gap), CARD.top + row * (CARD.height + CARD.gap)]
  return { left, top, right: left + CARD.width, bottom: top + CARD.height }
}

export const card = (box: Box, title: string, subtitle: string, pi?: string): FakeLine[] => {
  const middle = (box.left + box.right) / 2
  return [
    line(title, middle, box.top + 22, 0.5),
    line(subtitle, middle, box.top + 50, 0.5),
    ...(pi ? badge(pi, box.right - 100, box.bottom - 22) : []),
  ]
}

/** A screen of these lines, with an outline round one card. */
export const outlinedScreen = (lines: FakeLine[], outline: Box, colour = [200, 255, 0]): Screen => {
  const screen = fakeScreen(lines)
  const depthIn = (x: number, y: number) =>
    Math.min(x - outline.left, outline.right - x, y - outline.top, outline.bottom - y)
  return {
    ...screen,
    patch: (region, wantedWidth, wantedHeight) => {
      const patch = screen.patch(region, wantedWidth, wantedHeight)
      const [stepX, stepY] = [widthOf(region) / patch.width, heightOf(region) / patch.height]
      for (let at = 0; at < patch.width * patch.height; at++) {
        const depth = depthIn(region.left + at % patch.width * stepX, region.top + (at / patch.width | 0) * stepY)
        if (depth > -3 && depth < 3) {
          patch.data.set(colour, at * 3)
        }
      }
      return patch
    },
  }
}
