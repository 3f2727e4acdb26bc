import { FIGURE_RANGES, gamesWithPi, type Readout, readoutSchema, TRUSTED_CONFIDENCE } from '@ctc/contract'
import fc from 'fast-check'
import { readHeader } from '@/reader/header'
import { readStats } from '@/reader/stats'
import { type FakeLine, fakeScreen } from './fakeScreen'
import { card, cardBox, header, line, panel, RATINGS, SPECS } from './statsScreens'

jest.setTimeout(120_000)

const GARAGE = [...header('S2 898', '1998 Subaru Impreza'), ...card(cardBox(0, 0), 'M3', '2005 BMW', 'B 554')]
const WORDS = [...GARAGE, ...panel(SPECS), ...panel(RATINGS)].map(({ text }) => text)
const UNITS = ['', ' hp', 'kW', ' PS', ' kg', 'lb', '1b', '%', ' N.m', ' hp/lb']

const text = fc.oneof(
  fc.constantFrom(...WORDS, 'PWR', 'Upgrade Shop', 'FORZA EDITION'),
  fc.tuple(fc.stringMatching(/^[0-9.,O -]{0,7}$/), fc.constantFrom(...UNITS)).map((parts) => parts.join('')),
  fc.string({ unit: 'grapheme', maxLength: 12 }),
)
const coordinate = fc.integer({ min: -200, max: 1900 })
const strayLine = fc
  .record({
    text,
    x: coordinate,
    y: coordinate,
    height: fc.integer({ min: 1, max: 200 }),
    probability: fc.double({ min: 0, max: 1, noNaN: true }),
  })
  .map(({ text, x, y, height, probability }): FakeLine => ({
    text,
    probability,
    box: { ...line(text, x, y).box, top: y, bottom: y + height },
  }))

/** A real layout in which a few lines say something else, or are gone. */
const damaged = (lines: FakeLine[]) => fc.tuple(...lines.map((kept) => fc.oneof(
  { weight: 6, arbitrary: fc.constant([kept]) },
  { weight: 2, arbitrary: text.map((other) => [{ ...kept, text: other }]) },
  { weight: 1, arbitrary: fc.constant([]) },
))).map((parts) => parts.flat())

const screens = fc
  .tuple(
    fc.oneof(
      fc.constant([]),
      ...[SPECS, [...SPECS, ['PWR', '0.10 hp/lb']], RATINGS].map((rows) =>
        damaged([...GARAGE, ...panel(rows as typeof SPECS)]),
      ),
    ),
    fc.array(strayLine, { maxLength: 20 }),
  )
  .map((parts) => fakeScreen(parts.flat()))

const expectSound = ({ fields, candidates }: Pick<Readout, 'fields' | 'candidates'>) => {
  readoutSchema.parse({ pageType: 'stats', fields, candidates, locked: [], ranges: {} })
  for (const [key, { min, max }] of Object.entries(FIGURE_RANGES)) {
    const value = fields[key]?.value ?? min
    expect(value).toBeGreaterThanOrEqual(min)
    expect(value).toBeLessThanOrEqual(max)
  }
  if (fields.piClass && fields.piClass.confidence >= TRUSTED_CONFIDENCE) {
    expect(gamesWithPi(fields.piClass.value, fields.piValue!.value)).not.toEqual([])
  }
}

test('the stats parser never throws, and gives nothing out of bounds', async () => {
  let panels = 0
  await fc.assert(fc.asyncProperty(screens, async (screen) => {
    const readout = await readStats(screen)
    if (readout) {
      panels++
      expectSound(readout)
    }
  }), { seed: 1, numRuns: 200 })
  expect(panels).toBeGreaterThan(50)
})

test('the header parser never throws, and gives nothing out of bounds', async () => {
  await fc.assert(fc.asyncProperty(screens, coordinate, async (screen, top) => {
    expectSound(await readHeader(screen, { left: 0, right: 1000, top, bottom: top + 500 }))
  }), { seed: 1, numRuns: 300 })
})
