import { type Box, holds } from '@/reader/image/box'
import { type Reading, type Step, toReading } from '@/reader/ocr/reading'
import type { Finding, Screen } from '@/reader/screen'

export interface FakeLine {
  box: Box
  text: string
  probability?: number
}

/** What the recogniser would return for this text. */
export const fakeReading = ({ box, text, probability = 0.99 }: FakeLine): Reading =>
  toReading(box, [...text].flatMap((character): Step[] => [[[character, probability]], [['', 1]]]))

const blank: Screen['patch'] = (_region, wantedWidth, wantedHeight) => {
  const [width, height] = [wantedWidth, wantedHeight].map((side) => Math.max(1, Math.round(side)))
  return { width, height, data: new Uint8Array(width * height * 3) }
}

/** A blank screen with these lines on it. A box reads as the lines whose centres it holds. */
export const fakeScreen = (lines: FakeLine[]): Screen => {
  const within = (region: Box) => lines.filter(({ box }) => holds(region, box)).sort((a, b) => a.box.left - b.box.left)
  const findings: Finding[] = []
  const share = (px: number, side: number) => Math.min(1, Math.max(0, px / side))
  return {
    bounds: { left: 0, top: 0, right: 1920, bottom: 1080 },
    boxes: lines.map(({ box }) => box).sort((a, b) => a.top - b.top),
    read: async (boxes) => boxes.map((box) => {
      const found = within(box)
      return fakeReading({ box, text: found.map(({ text }) => text).join(' '), probability: found[0]?.probability })
    }),
    view: { obliquityDeg: 0, fill: 1, edgeSpread: 0 },
    bandDepth: 0,
    isShaken: false,
    shows: () => true,
    placeInPhoto: (box) =>
      [share(box.left, 1920), share(box.top, 1080), share(box.right, 1920), share(box.bottom, 1080)],
    findings,
    note: (finding) => findings.push(finding),
    findText: async (region) => within(region).map(({ box }) => box),
    patch: blank,
    print: blank,
  }
}
