import path from 'node:path'
import { GEAR_KEYS, PAGE_TYPES, scaleOf, SLIDER_KEYS, slidersOn } from '@ctc/contract'
import fc from 'fast-check'
import sharp from 'sharp'
import { SAMPLES_DIR } from '@/paths'
import { gearRatiosOf } from '../../../__scripts/pages/build'
import { drawPage } from '../../../__scripts/pages/drawPage'
import { labelOf } from '../../../__scripts/pages/label'
import { formatNumber } from '../../../__scripts/pages/look'
import { randomPage } from '../../../__scripts/pages/randomFolder'
import { SAMPLE_BUILD, SAMPLE_LABELS, SAMPLE_LOOK } from '../../../__scripts/pages/sample'

jest.setTimeout(60_000)

const forRandomPages = (check: (page: ReturnType<typeof randomPage>) => void) =>
  fc.assert(fc.property(fc.nat(), (seed) => check(randomPage(seed, 1, 'gearing'))), { seed: 1, numRuns: 60 })

describe('random pages', () => {
  test('hold only values that a slider can reach', () => forRandomPages(({ build }) => {
    for (const key of SLIDER_KEYS.filter((slider) => build.settings[slider])) {
      const { value, unit, range, decimals } = build.settings[key]!
      const steps = decimals === undefined ? (value - range.min) / scaleOf(key, unit).step : value * 10 ** decimals
      expect(value).toBeGreaterThanOrEqual(Math.floor(range.min))
      expect(value).toBeLessThanOrEqual(Math.ceil(range.max))
      expect(steps).toBeCloseTo(Math.round(steps), 6)
    }
  }))

  test('have falling gears, and a differential only on driven axles', () => forRandomPages(({ build }) => {
    const ratios = gearRatiosOf(build)
    expect(ratios).toEqual([...new Set(ratios)].sort((a, b) => b - a))
    expect(slidersOn('diff').filter((key) => build.settings[key])).toHaveLength(build.drivetrain === 'AWD' ? 5 : 2)
    expect('diffRearAccel' in build.settings).toBe(build.drivetrain !== 'FWD')
  }))

  test('label each row as a value or a padlock, never both', () => forRandomPages(({ build, look }) => {
    const { fields, locked } = labelOf(build, look, 'gearing', 'gearing.png')
    for (const key of GEAR_KEYS) {
      expect(Number(key in fields) + Number(locked.includes(key))).toBe(Number(key in build.settings))
    }
  }))

  test('are the same for one seed, and differ for another', async () => {
    const [first, again, other] = await Promise.all([7, 7, 8].map((seed) => {
      const { build, look } = randomPage(seed, 1, 'stats')
      return drawPage(build, { ...look, screenHeightPx: 720 }, 'stats')
    }))
    expect(first.equals(again)).toBe(true)
    expect(first.equals(other)).toBe(false)
  })

  test('print numbers with the look\'s marks', () => {
    expect(formatNumber({ ...SAMPLE_LOOK, decimalMark: ',', thousandsMark: '.' }, 1238.1, 1)).toBe('1.238,1')
    expect(formatNumber(SAMPLE_LOOK, 24.6, 2)).toBe('24.60')
  })
})

describe('the bundled samples', () => {
  /** Far more than their palette moves a pixel, and less than another digit does. */
  const MAX_GREY_DIFFERENCE = 100

  test.each(PAGE_TYPES)('%s is what `npm run samples` draws today', async (pageType) => {
    const sources = [
      path.join(SAMPLES_DIR, SAMPLE_LABELS[pageType].file),
      await drawPage(SAMPLE_BUILD, SAMPLE_LOOK, pageType),
    ]
    const [bundled, drawn] = await Promise.all(
      sources.map((source) => sharp(source).removeAlpha().greyscale().resize(960).raw().toBuffer()),
    )
    expect(bundled.findIndex((grey, at) => Math.abs(grey - drawn[at]) > MAX_GREY_DIFFERENCE)).toBe(-1)
  })
})
