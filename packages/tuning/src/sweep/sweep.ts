import type { Cause, Readout } from '@ctc/contract'
import { intersection } from 'es-toolkit'
import { factsOn } from '../shots/sheets'
import { isComplete, settledIn } from './completeness'
import { contradict, tally } from './tally'

/** A fade, a tear or a band of flicker spoils no two frames alike. */
const WITNESSES = 2
/** After this many frames a page counts with its doubts, which Review then asks about. */
const PATIENCE = 4
/** The frames that a view remembers: some ten seconds, which is time to scroll a long list of gears. */
const MEMORY = 20

/** What the reader made of a still: a page, or none, with the picture's fault if it has one. */
export type Frame = { readout: Readout } | { readout?: undefined, cause?: Cause }

/** A page, or one of the stats panel's two sides. */
interface View {
  /** The frames that show it as it is now. */
  frames: Readout[]
  kept?: Readout
}

export interface Sweep {
  views: Partial<Record<string, View>>
  /** How many frames in a row were spoiled, or left their page incomplete. */
  poorFrames: number
  /** Why the page in view will not read, once that has lasted too long for a fade. */
  trouble?: Cause | 'unclear'
}

/** The frame just seen is to be its view's shot, in place of any earlier one. */
export interface Catch {
  view: string
  readout: Readout
  /** Otherwise it only says more of what the player was already told is in. */
  isNews: boolean
}

export const NEW_SWEEP: Sweep = { views: {}, poorFrames: 0 }

/** Whether to send the next frame large. Two small and two large take turns, so a hopeless view costs half the data. */
export const wantsDetail = ({ poorFrames }: Sweep): boolean => poorFrames % PATIENCE >= WITNESSES

const afterPoorFrame = ({ poorFrames }: Sweep, trouble: Sweep['trouble']) =>
  ({ poorFrames: poorFrames + 1, trouble: poorFrames + 1 >= PATIENCE ? trouble : undefined })

const meritOf = (readout: Readout) => settledIn(readout).length + Number(isComplete(readout))

/** Takes in the next frame. A page counts once two frames agree on it, and other screens are passed over. */
export const seeFrame = (sweep: Sweep, frame: Frame): { sweep: Sweep, caught?: Catch } => {
  const { views } = sweep
  if (!frame.readout) {
    // The game blurs the ground behind its menus, so once a page has been read, blur only means another screen.
    const isOtherScreen = !frame.cause || (frame.cause === 'blurred' && Object.keys(views).length > 0)
    return { sweep: { views, ...isOtherScreen ? { poorFrames: 0 } : afterPoorFrame(sweep, frame.cause) } }
  }

  const { pageType, panel } = frame.readout
  const view = panel ?? pageType
  const { frames: earlier = [], kept } = views[view] ?? {}
  const frames = [...earlier.filter((other) => !contradict(other, frame.readout)), frame.readout]
  const readout = tally(frames, WITNESSES)
  const counts = isComplete(readout)
    || (frames.length >= PATIENCE && intersection(settledIn(readout), factsOn(pageType)).length > 0)
  const isNews = !kept || contradict(kept, readout)
  const caught = counts && (isNews || meritOf(readout) > meritOf(kept)) ? { view, readout, isNews } : undefined
  const isPoor = !caught && !isComplete(tally(frames, 1))
  const trouble = readout.cause ?? (kept ? undefined : 'unclear')

  return {
    caught,
    sweep: {
      views: { ...views, [view]: { frames: frames.slice(-MEMORY), kept: caught?.readout ?? kept } },
      // A good frame's witness is taken at the size that worked.
      ...isPoor ? afterPoorFrame(sweep, trouble) : { poorFrames: counts ? 0 : sweep.poorFrames },
    },
  }
}
