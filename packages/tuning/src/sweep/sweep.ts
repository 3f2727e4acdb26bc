import type { Cause, Readout } from '@ctc/contract'
import { intersection } from 'es-toolkit'
import { carNameOf, namesDiffer } from '../shots/carName'
import { ALSO_MOVES, factsOn } from '../shots/sheets'
import type { CarName } from '../shots/types'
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
  hasChanged?: boolean
}

export interface Sweep {
  /** The garage car that it is meant for. */
  ownName?: CarName
  views: Partial<Record<string, View>>
  /** How many frames in a row were spoiled, or left their page incomplete. */
  poorFrames: number
  /** Why the page in view will not read, once that has lasted too long for a fade. */
  trouble?: Cause | 'unclear'
}

/** The frame just seen is to be a shot, in place of any earlier one of its slot. */
export interface Catch {
  slot: string
  readout: Readout
  /** Otherwise it only says more of what the player was already told is in. */
  isNews: boolean
}

export const NEW_SWEEP: Sweep = { views: {}, poorFrames: 0 }

/** Whether to send the next frame large. Two small and two large take turns, so a hopeless view costs half the data. */
export const wantsDetail = ({ poorFrames }: Sweep): boolean => poorFrames % PATIENCE >= WITNESSES

const afterPoorFrame = ({ poorFrames }: Sweep, trouble: Sweep['trouble']) =>
  ({ poorFrames: poorFrames + 1, trouble: poorFrames + 1 >= PATIENCE ? trouble : undefined })

const meritOf = (readout: Readout) =>
  settledIn(readout).length + Number(readout.gearList?.endSeen ?? 0) + Number(isComplete(readout))

/**
 * Another car's page displaces none of a garage car's. Nor do changed springs or wings displace their first shot, by
 * which Review knows that an earlier page's panel figure no longer holds.
 */
const slotOf = (view: string, readout: Readout, hasChanged: boolean, ownName?: CarName): string => {
  const name = carNameOf(readout)
  if (name && ownName && namesDiffer(ownName, name)) {
    return `${view} of another car`
  }
  return name && hasChanged && ALSO_MOVES[readout.pageType] ? `${view}, changed` : view
}

/** Takes in the next frame. A page counts once two frames agree on it, and other screens are passed over. */
export const seeFrame = (sweep: Sweep, frame: Frame): { sweep: Sweep, caught?: Catch } => {
  const { ownName, views } = sweep
  if (!frame.readout) {
    // The game blurs the ground behind its menus, so once a page has been read, blur only means another screen.
    const isOtherScreen = !frame.cause || (frame.cause === 'blurred' && Object.keys(views).length > 0)
    return { sweep: { ownName, views, ...isOtherScreen ? { poorFrames: 0 } : afterPoorFrame(sweep, frame.cause) } }
  }

  const { pageType, panel } = frame.readout
  const view = panel ?? pageType
  const { frames: earlier = [], kept, hasChanged: hadChanged = false } = views[view] ?? {}
  const frames = [...earlier.filter((other) => !contradict(other, frame.readout)), frame.readout]
  const readout = tally(frames, WITNESSES)
  const counts = isComplete(readout)
    || (frames.length >= PATIENCE && intersection(settledIn(readout), factsOn(pageType)).length > 0)
  const isNews = !kept || contradict(kept, readout)
  const hasChanged = hadChanged || (counts && isNews && !!kept)
  const caught = counts && (isNews || meritOf(readout) > meritOf(kept))
    ? { slot: slotOf(view, readout, hasChanged, ownName), readout, isNews }
    : undefined
  const isPoor = !caught && !isComplete(tally(frames, 1))
  const trouble = readout.cause ?? (kept ? undefined : 'unclear')

  return {
    caught,
    sweep: {
      ownName,
      views: { ...views, [view]: { frames: frames.slice(-MEMORY), kept: caught?.readout ?? kept, hasChanged } },
      // A good frame's witness is taken at the size that worked.
      ...isPoor ? afterPoorFrame(sweep, trouble) : { poorFrames: counts ? 0 : sweep.poorFrames },
    },
  }
}
