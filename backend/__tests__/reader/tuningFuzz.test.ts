import { isSliderKey, ReadoutError, readoutSchema, SLIDERS, TUNING_PAGES } from '@ctc/contract'
import fc from 'fast-check'
import { readPage } from '@/reader/readPage'
import type { Screen } from '@/reader/screen'
import { formatOf } from '@/reader/tuning/formats'
import { SECTIONS } from '@/reader/tuning/wording'
import type { Box } from '@/reader/image/box'
import { type FakeLine, fakeScreen } from './fakeScreen'

const PITCH = 60
const TRACK = { left: 700, right: 1100 }

const rectangle = (left: number, middle: number, width: number, height: number): Box => ({
  left,
  right: left + width,
  top: middle - height / 2,
  bottom: middle + height / 2,
})

/** A screen whose pixels are white on these rectangles and black elsewhere. */
const inked = (screen: Screen, shapes: Box[]): Screen => ({
  ...screen,
  print(...place) {
    return this.patch(...place)
  },
  patch: (region, wantedWidth, wantedHeight) => {
    const patch = screen.patch(region, wantedWidth, wantedHeight)
    const toPixel = (at: number, from: number, to: number, size: number) =>
      Math.max(0, Math.min(size, Math.round(((at - from) / (to - from)) * size)))
    for (const shape of shapes) {
      const [left, right] = [shape.left, shape.right].map((x) => toPixel(x, region.left, region.right, patch.width))
      const [top, bottom] = [shape.top, shape.bottom].map((y) => toPixel(y, region.top, region.bottom, patch.height))
      for (let y = top; y < bottom; y++) {
        patch.data.fill(255, 3 * (y * patch.width + left), 3 * (y * patch.width + right))
      }
    }
    return patch
  },
})

const strokesOf = ({ box }: FakeLine) =>
  Array.from({ length: (box.right - box.left) / 8 }, (_, index) =>
    rectangle(box.left + 8 * index, (box.top + box.bottom) / 2, 3, 0.64 * (box.bottom - box.top)),
  )

const number = fc
  .tuple(fc.integer({ min: -99, max: 999 }), fc.constantFrom(0, 1, 2), fc.constantFrom('', '', '%', '°', ' lb', ' PSI'))
  .map(([digits, decimals, suffix]) => (digits / 10 ** decimals).toFixed(decimals) + suffix)
const word = fc.oneof(
  number,
  fc.string({ unit: 'grapheme', maxLength: 8 }),
  fc.constantFrom('Top Speed', 'Front', 'Power', 'LB/IN', '3rd', '2005 BMW M3'),
)
const stray = fc.record({
  text: word,
  box: fc
    .tuple(fc.nat(1900), fc.nat(1060), fc.integer({ min: 1, max: 400 }), fc.integer({ min: 1, max: 80 }))
    .map((sizes) => rectangle(...sizes)),
})
const row = fc.record({
  value: number,
  knob: fc.integer({ min: TRACK.left, max: TRACK.right }),
  garble: word,
  isGarbled: fc.nat(9).map((roll) => roll === 5),
})

/** A page's lines with random values and knobs, a few garbled labels, and stray text all over it. */
const screens = fc
  .tuple(
    fc.constantFrom(...TUNING_PAGES),
    fc.array(row, { minLength: 12, maxLength: 12 }),
    fc.array(stray, { maxLength: 12 }),
  )
  .map(([page, rows, strays]) => {
    const lines: FakeLine[] = [...strays]
    const shapes: Box[] = []
    const entries = SECTIONS.filter((section) => section.page === page).flatMap((section) => [section, ...section.rows])
    entries.forEach(({ names: [words], key }, index) => {
      const { value, knob, garble, isGarbled } = rows[index]
      const y = 200 + PITCH * index
      lines.push({ text: isGarbled ? garble : words, box: rectangle(400, y, 120, 30) })
      if (key) {
        lines.push({ text: value, box: rectangle(TRACK.right + 60, y, 64, 30) })
        shapes.push(rectangle(TRACK.left, y, TRACK.right - TRACK.left, 6), rectangle(knob - 9, y, 18, 18))
      }
    })
    return inked(fakeScreen(lines), [...shapes, ...lines.flatMap(strokesOf)])
  })

test('random screens give a well-formed readout within bounds, or a refusal', async () => {
  let valuesRead = 0
  await fc.assert(
    fc.asyncProperty(screens, async (screen) => {
      const readout = await readPage(screen).catch((error) => expect(error).toBeInstanceOf(ReadoutError))
      const { fields, locked, pageType } = readoutSchema.optional().parse(readout) ?? { fields: {}, locked: [] }
      for (const key of Object.keys(fields).filter(isSliderKey)) {
        const { min, max } = formatOf(key, fields[key].unit).range
        expect(fields[key].value).toBeGreaterThanOrEqual(min)
        expect(fields[key].value).toBeLessThanOrEqual(max)
        expect(SLIDERS[key].page).toBe(pageType)
        expect(locked).not.toContain(key)
        valuesRead++
      }
    }),
    { seed: 5, numRuns: 60 },
  )
  expect(valuesRead).toBeGreaterThan(20)
}, 120_000)

test('a few words like labels, one level edge and a number are no tuning page', async () => {
  const words = ['Toe', '89 ft-lb', 'Boost', '0.0', 'Gear']
  const lines = words.map((text, index) => ({ text, box: rectangle(400, 200 + PITCH * index, 120, 30) }))
  const edge = rectangle(TRACK.left, 200 + PITCH, TRACK.right - TRACK.left, 6)
  await expect(readPage(inked(fakeScreen(lines), [edge, ...lines.flatMap(strokesOf)]))).rejects.toThrow(ReadoutError)
})
