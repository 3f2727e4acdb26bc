import { maxBy } from 'es-toolkit'
import { median, span } from '@/reader/numbers'
import { findKnob, knobAround } from '@/reader/tuning/knob'
import { type Run, within } from '@/reader/tuning/profile'
import { type InkLine, px } from '@/reader/tuning/strip'
import { SMOOTHING, type TrackLine } from '@/reader/tuning/trackLine'

/** How far past a track's core a knob may start, and how far the track may show beyond the knob. */
const KNOB_REACH = px(0.45)
const MAX_STUB = px(0.9)
/** The blurred rim of a knob, or the gap that some looks leave around it. */
const KNOB_RIM = px(0.13)
/** The unfilled part of a track may be this faint beside the filled part. */
const STUB_INK = 0.3
const SAME_END = px(0.3)
const HIDDEN_END_VOTE = 0.4

type Outwards = -1 | 1

/** Where a track ends. One that a knob is near is only a guess. */
interface End {
  x: number
  isClear: boolean
}

const edgeOf = (run: Run, outwards: Outwards) => outwards > 0 ? run.end : run.start

/** Smoothing smears an end, which truly lies where the ridge falls to half of its height just inside. */
const clearEnd = ({ ridge, core }: TrackLine, outwards: Outwards): number => {
  const rough = edgeOf(core, outwards)
  const inside = rough - outwards * 3 * SMOOTHING
  const height = median(within(ridge, inside - SMOOTHING, inside + SMOOTHING))
  return (
    span(-SMOOTHING, 3 * SMOOTHING)
      .map((step) => rough - outwards * step)
      .find((x) => ridge[x] >= height / 2) ?? rough
  )
}

/** Where a knob is near an end, the track ends with the stub that shows beyond it, or else under its centre. */
const hiddenEnd = ({ strip }: InkLine, { row, core }: TrackLine, knob: Run, outwards: Outwards): number => {
  const ink = strip.ink.subarray(row * strip.width, (row + 1) * strip.width)
  const threshold = STUB_INK * median(within(ink, core.start, core.end))
  const first = edgeOf(knob, outwards) + outwards * KNOB_RIM
  const stub = span(0, MAX_STUB).findIndex((step) => !(ink[first + outwards * step] > threshold))
  return stub > 1 ? first + outwards * stub : (knob.start + knob.end) / 2
}

const endOf = (line: InkLine, track: TrackLine, outwards: Outwards): End => {
  const edge = edgeOf(track.core, outwards)
  const inner = findKnob(line, track.row, { start: track.core.start + KNOB_REACH, end: track.core.end - KNOB_REACH })
  const knob
    = inner && Math.abs(edgeOf(inner, outwards) - edge) > KNOB_REACH
      ? undefined
      : knobAround(line, track.row, track.core, { start: edge - KNOB_REACH, end: edge + KNOB_REACH })
  return knob
    ? { x: hiddenEnd(line, track, knob, outwards), isClear: false }
    : { x: clearEnd(track, outwards), isClear: true }
}

/** Glare shortens a track and a knob hides its end, so the rows vote, and the outermost wins a tie. */
const agreeOn = (ends: End[], outwards: Outwards): number => {
  const near = (end: End) => ends.filter((other) => Math.abs(other.x - end.x) <= SAME_END)
  const votesFor = (end: End) => near(end).reduce((votes, { isClear }) => votes + (isClear ? 1 : HIDDEN_END_VOTE), 0)
  const winners = near(maxBy(ends.toSorted((a, b) => outwards * (b.x - a.x)), votesFor) ?? ends[0])
  const clear = winners.filter(({ isClear }) => isClear)
  return median((clear.length ? clear : winners).map(({ x }) => x))
}

/** The columns that a page's tracks share, if any row has a track. */
export const agreeOnTrack = (rows: { line: InkLine, track?: TrackLine }[]): Run | undefined => {
  const endsTo = (outwards: Outwards) => rows.flatMap(({ line, track }) => track ? [endOf(line, track, outwards)] : [])
  const shared = rows.some(({ track }) => track) && { start: agreeOn(endsTo(-1), -1), end: agreeOn(endsTo(1), 1) }
  return shared && shared.end > shared.start ? shared : undefined
}
