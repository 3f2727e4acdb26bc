import { isSameCar, type Packet } from './packet'
import type { Sample } from './sample'

/** Frames closer than this add storage and no accuracy. */
const MIN_STEP_MS = 10
/** A longer step of the race clock is a menu or a lost connection, not a few lost packets. */
const MAX_STEP_MS = 1000
/** How far two clocks may disagree over one step, given that the timestamp moves 16 ms at a time. */
const CLOCK_SLACK_MS = 100
/** The time that a run counts between two stints. */
const SEAM_MS = 20

/** `| 0` takes the difference across the timestamp's wrap. */
const sentApartMs = (from: Packet, to: Packet) => (to.timestampMs - from.timestampMs) | 0

/** The race clock stands at zero on a starting grid, and some senders never fill it. */
const stepMs = (from: Packet, to: Packet) =>
  from.raceTimeMs === 0 && to.raceTimeMs === 0 ? sentApartMs(from, to) : to.raceTimeMs - from.raceTimeMs

/**
 * How a packet stands to the last one kept. SKIP is one that came late, twice, too soon or while the game stood still.
 */
const relate = (from: Packet, to: Packet): 'NEXT' | 'SKIP' | 'BREAK' => {
  const step = stepMs(from, to)
  if (!isSameCar(from.car, to.car) || Math.abs(step) > MAX_STEP_MS) {
    return 'BREAK'
  }
  if (step >= MIN_STEP_MS) {
    return 'NEXT'
  }
  // A late packet is older by both clocks. After a rewind only the race clock is.
  const rewound = step < 0 && sentApartMs(from, to) > CLOCK_SLACK_MS
  return rewound ? 'BREAK' : 'SKIP'
}

/** The game sends nothing of the car from just before a race's finish until, seconds later, its time. */
const isLateTime = (from: Packet, to: Packet) =>
  isSameCar(from.car, to.car) && to.lapsDone === from.lapsDone + 1 && sentApartMs(from, to) > MAX_STEP_MS

/**
 * Puts packets on one unbroken time line, and gives the samples that each one adds.
 * A stint's first packet is held until the next one follows on from it, which sheds stale and stray packets.
 */
export const createSampler = (): (packet: Packet) => Sample[] => {
  let last: Packet | undefined
  let held: Packet | undefined
  let tMs = -SEAM_MS
  let stint = -1

  const keep = (packet: Packet, afterMs: number): Sample => {
    last = packet
    held = undefined
    tMs += afterMs
    return { ...packet.motion, tMs, stint }
  }

  return (packet) => {
    if (last && isLateTime(last, packet)) {
      // Only the time is real, so the lap ends where the car was last seen.
      const finish = { ...keep(last, MIN_STEP_MS), lastLapS: packet.motion.lastLapS }
      last = undefined
      return [finish]
    }
    const toLast = last ? relate(last, packet) : 'BREAK'
    if (last && toLast !== 'BREAK') {
      return toLast === 'NEXT' ? [keep(packet, stepMs(last, packet))] : []
    }
    const first = held
    const toHeld = first ? relate(first, packet) : 'BREAK'
    if (first && toHeld === 'NEXT') {
      stint++
      return [keep(first, SEAM_MS), keep(packet, stepMs(first, packet))]
    }
    if (toHeld === 'BREAK') {
      held = packet
    }
    return []
  }
}
