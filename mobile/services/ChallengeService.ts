import {
  buildDouble,
  type Challenge,
  createChallenge,
  type Gap,
  passToSave,
  provenTimeMs,
  runsOfLatestCar,
  type SavedPass,
} from '@ctc/telemetry'
import type { Gearing } from '@ctc/tuning'
import { and, desc, eq, gt, isNotNull, isNull, or } from 'drizzle-orm'
import { isEqual, isSubset, minBy } from 'es-toolkit'
import pLimit from 'p-limit'
import { type Database, read, write } from '@/database/connection'
import { challenges, type StoredChallenge } from '@/database/tables/challenges'
import { yieldToScreen } from '@/utils/longMaths'
import * as HistoryService from './HistoryService'
import * as PlanService from './PlanService'
import * as SetupService from './SetupService'

const SAVED_SETUPS_SHOWN = 5

type Day = Pick<StoredChallenge, 'carId' | 'date'>
type Build = Pick<StoredChallenge, 'carId' | 'buildId'>

export type DayChallenge = StoredChallenge & { terms: Challenge }
export type SavedSetup = Pick<StoredChallenge, 'date' | 'savedSetupId' | 'provenRunId' | 'provenMs'> & SavedPass

export interface LunchDay {
  challenge: DayChallenge
  /** The build's latest saved setups, today's among them. */
  saved: SavedSetup[]
  demo: boolean
}

const NO_PROOF = { provenRunId: null, provenMs: null }

/** Setting a day saves, which makes the screen open it again, and that must find it set. */
const inTurn = pLimit(1)

const isDay = ({ carId, date }: Day) => and(eq(challenges.carId, carId), eq(challenges.date, date))

const savedSetups = async ({ carId, buildId }: Build): Promise<SavedSetup[]> => {
  const { date, saved, savedSetupId, provenRunId, provenMs } = challenges
  const rows = await read((db) => db
    .select({ date, saved, savedSetupId, provenRunId, provenMs })
    .from(challenges)
    .where(and(eq(challenges.carId, carId), eq(challenges.buildId, buildId), isNotNull(saved)))
    .orderBy(desc(date)))
  return rows.flatMap(({ saved, ...row }) => saved ? { ...row, ...saved } : [])
}

/** The day is set again for another build, and when a run that it came from is gone or has given way to others. */
const findOrSet = async (day: Day, buildId: string, history: HistoryService.BuildHistory) => {
  const [stored]: (StoredChallenge | undefined)[] = await read((db) => db.select().from(challenges).where(isDay(day)))
  const ofBuild = stored?.buildId === buildId ? stored : undefined
  const runIds = runsOfLatestCar(history.runs).map(({ id }) => id)
  if (ofBuild?.terms && ofBuild.runIds && isSubset(runIds, ofBuild.runIds)) {
    return { ...ofBuild, terms: ofBuild.terms }
  }
  const { double, gap } = buildDouble(history)
  if (!double) {
    return gap
  }
  await yieldToScreen()
  const fresh: DayChallenge = {
    ...ofBuild ?? { ...day, ...NO_PROOF, buildId, saved: null, savedSetupId: null },
    terms: createChallenge(double, day.date),
    runIds,
    bestMs: null,
    bestGearing: null,
  }
  await write((db) =>
    db.insert(challenges).values(fresh).onConflictDoUpdate({ target: [challenges.carId, challenges.date], set: fresh }))
  return fresh
}

/** A car's challenge for a day, set on the first visit, or what must be driven before there can be one. */
export const open = (day: Day): Promise<LunchDay | Gap> => inTurn(async () => {
  const setup = await read((db) => SetupService.currentOf(db, day.carId))
  const history = await HistoryService.historyOf(setup, await HistoryService.runsOf(setup))
  const challenge = await findOrSet(day, setup.buildId, history)
  if ('key' in challenge) {
    return challenge
  }
  const saved = (await savedSetups(setup)).slice(0, SAVED_SETUPS_SHOWN)
  return { challenge, saved, demo: history.runs.some(({ demo }) => demo) }
})

/** Keeps a finished attempt if it is the day's best. */
export const recordAttempt = (day: Day, timeMs: number, gearing: Gearing) => write((db) => db
  .update(challenges)
  .set({ bestMs: timeMs, bestGearing: gearing })
  .where(and(isDay(day), or(isNull(challenges.bestMs), gt(challenges.bestMs, timeMs)))))

/** Whether saving some gears would take the place of others that were saved that day. */
export const wouldReplace = ({ saved }: DayChallenge, gearing: Gearing): boolean =>
  saved !== null && !isEqual(saved.gearing, gearing)

/** Adds the gears of an attempt to what is still to set. The same gears again keep their proof and their best time. */
export const saveSetup = (challenge: DayChallenge, gearing: Gearing, timeMs: number) => {
  const { carId, buildId, terms } = challenge
  const before = wouldReplace(challenge, gearing) ? null : challenge.saved
  const saved = before
    ? { ...before, virtualMs: Math.min(before.virtualMs, timeMs) }
    : passToSave(terms, gearing, timeMs, Date.now())
  const proposal = { source: 'lunchRun', buildId, values: saved.values, units: {} } as const
  return PlanService.propose(carId, proposal, (db, { version }) => db
    .update(challenges)
    .set({ saved, savedSetupId: version?.id ?? null, ...!before && NO_PROOF })
    .where(isDay(challenge)))
}

/** Works out which of a build's runs prove its saved setups, and gives the function that stores that. */
export const findProofs = async (build: Build, buildRuns: HistoryService.BuildRun[]) => {
  const own = buildRuns.filter(({ demo }) => !demo)
  const proofs = (await savedSetups(build)).map((saved) => {
    const proving = own.flatMap((run) => {
      const provenMs = run.startedAt.getTime() >= saved.savedAtMs && provenTimeMs(saved, run)
      return provenMs ? { provenRunId: run.id, provenMs } : []
    })
    return { date: saved.date, proof: minBy(proving, ({ provenMs }) => provenMs) ?? NO_PROOF }
  })
  return async (db: Database) => {
    for (const { date, proof } of proofs) {
      await db.update(challenges).set(proof).where(isDay({ carId: build.carId, date }))
    }
  }
}
