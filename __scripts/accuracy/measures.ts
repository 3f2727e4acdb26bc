import { SCENE_NAMES } from '../scenes/conditions'
import type { Check } from './score'

/** A picture as it is, a simulated photo of it, or one of a screen that does not show it whole. */
export const SHOWINGS = ['asIs', ...SCENE_NAMES, 'covered', 'changingTab'] as const
export type Showing = typeof SHOWINGS[number]

/** One row of the table, and the share of its checks that should pass. */
interface Measure {
  name: string
  target: number
  /** Where the target is another. */
  except?: Partial<Record<Showing, number>>
}

/** What a scene hides on purpose cannot be asked for. */
const HIDDEN = { covered: 0, changingTab: 0 }
/** The graph's axis is the smallest print, and these scenes often lose it. */
const SMALL_PRINT = { darkRoom: 0.4, zoomed: 0.4, shaken: 0.5, flicker: 0.4 }
const HARD = { sideSeat: 0.95, darkRoom: 0.9, shaken: 0.85, zoomed: 0.9, flicker: 0.9, ...HIDDEN }

const MEASURES: Record<Exclude<Check['measure'], 'honest'>, Measure> = {
  right: {
    name: 'Fields right, with their unit',
    target: 0.98,
    except: { ...HARD, asIs: 0.99, steady: 0.99, covered: 0.6, changingTab: 0.4 },
  },
  trusted: {
    name: 'Fields right at confidence ≥ 0.7',
    target: 0.95,
    except: { ...HARD, sideSeat: 0.9, zoomed: 0.85, shaken: 0.65, covered: 0.4 },
  },
  carFirst: { name: 'Right car first', target: 0.9, except: HIDDEN },
  carListed: { name: 'Right car among the three', target: 0.98, except: HARD },
  knob: { name: 'Spring, height and aero knobs within 0.02', target: 0.95, except: HARD },
  padlock: { name: 'Padlocks found', target: 0.98, except: HARD },
  graph: { name: 'Top gear speed within 3%', target: 0.9, except: { ...SMALL_PRINT, ...HIDDEN } },
  refused: { name: 'Other screens refused', target: 1 },
}

/** One cell of the table. */
export interface Result {
  name: string
  figure: string
  /** What it should have been, if it was not. */
  shortfall?: string
}

const percent = (share: number) => `${Number((100 * share).toFixed(1))}%`

/** The figures of some checks. A seed always gives the same photos, so a target allows nothing for luck. */
export const judge = (checks: Check[], showing: Showing): Result[] => {
  const checksOf = (measure: string) => checks.filter((check) => check.measure === measure)
  const mistakes = checksOf('honest').length
  const shares = Object.entries(MEASURES).flatMap(([measure, { name, target, except }]) => {
    const count = checksOf(measure).length
    const passed = checksOf(measure).filter((check) => check.passed).length
    const share = except?.[showing] ?? target
    const least = Math.round(count * share)
    const figure = `${percent(passed / count)} (${passed}/${count})`
    return count ? { name, figure, shortfall: passed < least ? `target ${percent(share)}` : undefined } : []
  })
  return [
    {
      name: 'Wrong or invented at confidence ≥ 0.7',
      figure: String(mistakes),
      shortfall: mistakes ? 'must be 0' : undefined,
    },
    ...shares,
  ]
}
