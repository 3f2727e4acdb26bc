import { MIDDLE } from '@/reader/tuning/strip'
import { findTrackLine } from '@/reader/tuning/track'

const WIDTH = 900

/** Where the track ends on a strip that has these thin lines along its middle. */
const trackEndAmong = (...lines: [start: number, end: number, contrast: number][]) => {
  const ink = new Float32Array(WIDTH * (2 * MIDDLE + 1))
  for (const [start, end, contrast] of lines) {
    for (let row = MIDDLE - 2; row <= MIDDLE + 2; row++) {
      ink.fill(contrast, row * WIDTH + start, row * WIDTH + end)
    }
  }
  const blank = new Float32Array(ink.length)
  const strip = { width: WIDTH, ink, difference: [ink, blank, blank] } as any
  return findTrackLine({ strip, labelEnd: 50, labelInk: 200 })!.core.end
}

test('streaks of moiré beyond a track do not lengthen it', () => {
  expect(Math.abs(trackEndAmong([370, 690, 55], [705, 730, 10], [742, 768, 10]) - 690)).toBeLessThan(8)
})

test('a stronger line further right, such as a blurred sentence, is not the track', () => {
  expect(Math.abs(trackEndAmong([150, 420, 30], [540, 880, 55]) - 420)).toBeLessThan(8)
})

test('a faint unfilled part is still track', () => {
  expect(Math.abs(trackEndAmong([370, 580, 55], [600, 690, 10]) - 690)).toBeLessThan(8)
})
