import { convertSpeeds } from '@/database/format2/speeds'

test('format 1’s speeds become evidence only where the game had shown them', () => {
  expect(convertSpeeds({ speedSource: 'graph', speedPerRatioMs: 280, topSpeedMs: 71.5 }, 300))
    .toEqual({ speedPerRatioMs: 280, topSpeedMs: { value: 71.5, sliders: {} } })
  const guessedMs = 43 / 3.6 * Math.cbrt(300)
  expect(convertSpeeds({ speedSource: 'assumed', speedPerRatioMs: 258, topSpeedMs: guessedMs }, 300)).toEqual({})
})
