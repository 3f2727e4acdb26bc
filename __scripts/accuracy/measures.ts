import type { Level, Tally } from './scorer'

/** One row of the table: `count` as a share of `outOf`, and the least that the share may be at each level. */
interface Measure {
  name: string
  count: keyof Tally
  outOf: keyof Tally
  floors: Partial<Record<Level, number>>
}

const sharpAt = (share: number) => ({ screenshot: share, steady: share })
const untilRoughAt = (share: number) => ({ ...sharpAt(share), casual: share })

const MEASURES: Measure[] = [
  {
    name: 'Fields right, with their unit',
    count: 'right',
    outOf: 'fields',
    floors: { ...sharpAt(0.99), casual: 0.98, rough: 0.9 },
  },
  { name: 'Right fields at confidence ≥ 0.7', count: 'trusted', outOf: 'right', floors: untilRoughAt(0.95) },
  { name: 'Right car first', count: 'top1', outOf: 'cars', floors: untilRoughAt(0.9) },
  { name: 'Right car among the three', count: 'top3', outOf: 'cars', floors: untilRoughAt(1) },
  { name: 'Spring, height and aero knobs within 0.02', count: 'knobsNear', outOf: 'knobs', floors: untilRoughAt(0.95) },
  { name: 'Padlocks found', count: 'locksSeen', outOf: 'locks', floors: untilRoughAt(1) },
  { name: 'Top gear speed within 3%', count: 'graphsNear', outOf: 'graphs', floors: sharpAt(1) },
  { name: 'Other screens refused', count: 'refused', outOf: 'others', floors: { ...untilRoughAt(1), rough: 1 } },
]

/** One cell of the table. */
export interface Result {
  name: string
  figure: string
  /** What it should have been, if it was not. */
  shortfall?: string
}

const percent = (share: number) => `${Number((100 * share).toFixed(1))}%`

/** A tally's figures against their floors. A measure that the folder cannot test is left out. */
export const judge = (tally: Tally, level: Level): Result[] => [
  {
    name: 'Wrong or invented at confidence ≥ 0.7',
    figure: String(tally.silentWrong),
    shortfall: tally.silentWrong ? 'must be 0' : undefined,
  },
  ...MEASURES.filter(({ outOf }) => tally[outOf] > 0).map(({ name, count, outOf, floors }) => {
    const share = tally[count] / tally[outOf]
    const floor = floors[level] ?? 0
    return {
      name,
      figure: `${percent(share)} (${tally[count]}/${tally[outOf]})`,
      shortfall: share < floor ? `floor ${percent(floor)}` : undefined,
    }
  }),
]
