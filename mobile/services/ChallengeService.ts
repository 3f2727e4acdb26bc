import {
  buildDouble, type CarHistory, type Challenge, createChallenge, type Gap, isWorthSaving, passToSave, proofOf,
  type RunRecord, runsOfLatestCar, type SavedPass, shortOfProofM, shownRuns,
} from '@ctc/telemetry'
import {
  buildOf, currentSetup, type Gearing, isSameBuild, type PlanState, type Proposal, proposalStatus, stillHolds,
} from '@ctc/tuning'
import { and, desc, eq, gt, isNotNull, isNull, or } from 'drizzle-orm'
import { isEqual, isSubset, pick } from 'es-toolkit'
import pLimit from 'p-limit'
import { type Database, read, write } from '@/database/connection'
import { DAMAGED } from '@/database/jsonColumn'
import { challenges, type StoredChallenge } from '@/database/tables/challenges'
import { setups } from '@/database/tables/setups'
import { yieldToScreen } from '@/utils/longMaths'
import * as HistoryService from './HistoryService'
import * as PlanService from './PlanService'
import type { OnBuild } from './PlanStoreService'

const DAYS_SHOWN = 5

type Day = Pick<StoredChallenge, 'carId' | 'date'>

export type DayChallenge = StoredChallenge & { terms: Challenge }

export interface SavedSetup extends SavedPass, Pick<StoredChallenge, 'date' | 'savedSetupId' | keyof typeof NO_PROOF> {
  isOtherBuild: boolean
  /** It was raced on the same engine, drivetrain and tires. */
  canBeProven: boolean
}

/** A winning attempt, with its day. */
export interface Win {
  challenge: DayChallenge
  gearing: Gearing
  timeMs: number
}

/** What a run did for a saved setup: it proved it, or it would have if its pass had been longer. */
export type ProofNews = { virtualMs: number, provenMs: number } | { stripM: number, reachedM: number }

export interface LunchDay {
  challenge: DayChallenge
  /** The car's latest saved setups, today's among them. */
  saved: SavedSetup[]
  /** Each day's best that has won and is not saved, the latest first. */
  unsaved: Win[]
  plan: PlanState
  demo: boolean
}

const NO_PROOF = { provenRunId: null, provenMs: null }

/** Setting a day saves, which makes the screen open it again, and that must find it set. */
const inTurn = pLimit(1)

const isDay = ({ carId, date }: Day) => and(eq(challenges.carId, carId), eq(challenges.date, date))

const savedSetups = async ({ carId, state }: OnBuild): Promise<SavedSetup[]> => {
  const { date, saved, savedSetupId, provenRunId, provenMs } = challenges
  const rows = await read((db) => db
    .select({ date, saved, savedSetupId, provenRunId, provenMs, savedOn: setups.state })
    .from(challenges)
    .leftJoin(setups, eq(setups.id, savedSetupId))
    .where(and(eq(challenges.carId, carId), isNotNull(saved)))
    .orderBy(desc(date)))
  return rows.flatMap(({ saved, savedOn, ...row }) => {
    const then = savedOn && savedOn !== DAMAGED ? savedOn : state
    const fit = { isOtherBuild: !isSameBuild(then, state), canBeProven: stillHolds('pass', then, state) }
    return saved ? { ...row, ...saved, ...fit } : []
  })
}

const provableOn = async (build: OnBuild) => (await savedSetups(build)).filter(({ canBeProven }) => canBeProven)

const unsavedWins = async (carId: string): Promise<Win[]> => {
  const played = await read((db) => db
    .select()
    .from(challenges)
    .where(and(eq(challenges.carId, carId), isNotNull(challenges.bestMs)))
    .orderBy(desc(challenges.date)))
  return played.flatMap((row) => {
    const { terms, bestMs: timeMs, bestGearing: gearing, saved } = row
    return terms && timeMs && gearing && isWorthSaving(terms, timeMs) && !isEqual(gearing, saved?.gearing)
      ? { challenge: { ...row, terms }, gearing, timeMs }
      : []
  })
}

const runIdsOf = ({ runs }: CarHistory) => runsOfLatestCar(runs).map(({ id }) => id)

/** A day's terms fall when a run that they came from is gone or has given way to others. */
const stillStands = ({ runIds }: StoredChallenge, history: CarHistory) => runIds && isSubset(runIdsOf(history), runIds)

const findOrSet = async (day: Day, history: CarHistory) => {
  const [stored]: (StoredChallenge | undefined)[] = await read((db) => db.select().from(challenges).where(isDay(day)))
  if (stored?.terms && stillStands(stored, history)) {
    return { ...stored, terms: stored.terms }
  }
  const { double, gap } = buildDouble(history)
  if (!double) {
    return gap
  }
  await yieldToScreen()
  const fresh: DayChallenge = {
    ...stored ?? { ...day, ...NO_PROOF, saved: null, savedSetupId: null },
    terms: createChallenge(double, day.date),
    runIds: runIdsOf(history),
    bestMs: null,
    bestGearing: null,
  }
  await write((db) =>
    db.insert(challenges).values(fresh).onConflictDoUpdate({ target: [challenges.carId, challenges.date], set: fresh }))
  return fresh
}

/** A car's challenge for a day, set on the first visit, or what must be driven before there can be one. */
export const open = (day: Day): Promise<LunchDay | { gap: Gap, saved: SavedSetup[] }> => inTurn(async () => {
  const { setup, plan } = await PlanService.openExisting(day.carId)
  const history = await HistoryService.historyOf(setup, shownRuns(await HistoryService.runsOf(setup)))
  const challenge = await findOrSet(day, history)
  const saved = (await savedSetups(setup)).slice(0, DAYS_SHOWN)
  if ('key' in challenge) {
    return { gap: challenge, saved }
  }
  return {
    challenge,
    saved,
    unsaved: (await unsavedWins(day.carId)).filter((win) => stillStands(win.challenge, history)).slice(0, DAYS_SHOWN),
    plan,
    demo: history.runs.some(({ standing }) => standing === 'demo'),
  }
})

/** Keeps a finished attempt if it is the day's best. */
export const recordAttempt = (day: Day, timeMs: number, gearing: Gearing) => write((db) => db
  .update(challenges)
  .set({ bestMs: timeMs, bestGearing: gearing })
  .where(and(isDay(day), or(isNull(challenges.bestMs), gt(challenges.bestMs, timeMs)))))

/** Whether saving a win would take the place of other gears that were saved for its day. */
export const wouldReplace = ({ challenge: { saved }, gearing }: Win): boolean =>
  saved !== null && !isEqual(saved.gearing, gearing)

const proposalOf = ({ challenge: { terms }, gearing }: Win, plan: PlanState): Proposal =>
  ({ source: 'lunchRun', build: buildOf(currentSetup(plan)), values: pick(gearing, terms.gearbox.open), units: {} })

/** Whether a value that the player keeps would turn a win's gears into a gearbox that was never raced. */
export const isKeptOut = (win: Win, plan: PlanState): boolean => proposalStatus(plan, proposalOf(win, plan)) === 'kept'

/** Adds the gears of a win to what is still to set. The same gears again keep their proof and their best time. */
export const saveSetup = async (challenge: DayChallenge, gearing: Gearing, timeMs: number, demo = false) => {
  const win = { challenge, gearing, timeMs }
  const before = wouldReplace(win) ? null : challenge.saved
  const saved = before
    ? { ...before, virtualMs: Math.min(before.virtualMs, timeMs) }
    : passToSave(challenge.terms, gearing, timeMs, Date.now())
  const proposal = proposalOf(win, (await PlanService.openExisting(challenge.carId)).plan)
  return PlanService.propose(challenge.carId, { ...proposal, demo }, async (db, { plan, version }) => {
    if (!isKeptOut(win, plan)) {
      const savedSetupId = version?.id ?? null
      await db.update(challenges).set({ saved, savedSetupId, ...!before && NO_PROOF }).where(isDay(challenge))
    }
  })
}

/** Works out which of a build's runs prove its saved setups, and gives the function that stores that. */
export const findProofs = async (build: OnBuild, runs: RunRecord[]) => {
  const proofs = (await provableOn(build))
    .map((saved) => ({ date: saved.date, proof: proofOf(saved, runs) ?? NO_PROOF }))
  return async (db: Database) => {
    for (const { date, proof } of proofs) {
      await db.update(challenges).set(proof).where(isDay({ carId: build.carId, date }))
    }
  }
}

/** What a run did for its build's saved setups, if anything. */
export const newsOf = async (build: OnBuild, run: RunRecord): Promise<ProofNews | undefined> =>
  (await provableOn(build)).flatMap((saved): ProofNews | [] => {
    const { provenRunId, provenMs, virtualMs, stripM } = saved
    if (provenRunId) {
      return provenRunId === run.id && provenMs ? { virtualMs, provenMs } : []
    }
    const reachedM = shortOfProofM(saved, run)
    return reachedM ? { stripM, reachedM } : []
  }).at(0)
