import { buildDouble, createChallenge, type Gap, valuesToSave } from '@ctc/telemetry'
import type { Gearing } from '@ctc/tuning'
import { and, desc, eq, gt, isNotNull, isNull, or } from 'drizzle-orm'
import { type Database, read, write } from '@/database/connection'
import { challenges, type StoredChallenge } from '@/database/tables/challenges'
import { runs } from '@/database/tables/runs'
import { breathe } from '@/utils/breathe'
import * as DynoService from './DynoService'
import * as HistoryService from './HistoryService'
import * as PlanService from './PlanService'
import * as SetupService from './SetupService'

const SAVED_SETUPS_SHOWN = 5

export type SavedSetup = Pick<StoredChallenge, 'date' | 'provenRunId'> & { stripM: number }

export interface LunchDay {
  challenge: StoredChallenge
  /** The build's latest saved setups, today's among them. */
  saved: SavedSetup[]
  demo: boolean
}

type Day = Pick<StoredChallenge, 'carId' | 'date'>

const isDay = ({ carId, date }: Day) => and(eq(challenges.carId, carId), eq(challenges.date, date))

const savedSetups = async (db: Database, { carId, buildKey }: StoredChallenge): Promise<SavedSetup[]> => {
  const rows = await db.select().from(challenges)
    .where(and(eq(challenges.carId, carId), eq(challenges.buildKey, buildKey), isNotNull(challenges.savedSetupId)))
    .orderBy(desc(challenges.date))
    .limit(SAVED_SETUPS_SHOWN)
  return rows.map(({ date, provenRunId, terms }) => ({ date, provenRunId, stripM: terms.stripM }))
}

/** A new build starts the day again, since the old one's gearing would not suit it. */
const findOrSet = async (db: Database, day: Day): Promise<StoredChallenge | Gap> => {
  const setup = await SetupService.currentOf(db, day.carId)
  const [stored] = await db.select().from(challenges).where(and(isDay(day), eq(challenges.buildKey, setup.buildId)))
  if (stored && await DynoService.dynoOf(db, setup)) {
    return stored
  }
  const { double, gap } = buildDouble(await HistoryService.historyOf(db, setup))
  if (!double) {
    return gap
  }
  await breathe()
  const fresh = {
    buildKey: setup.buildId,
    terms: createChallenge(double, day.date),
    bestMs: null,
    bestGearing: null,
    savedGearing: null,
    savedSetupId: null,
    provenRunId: null,
  }
  await db
    .insert(challenges)
    .values({ ...day, ...fresh })
    .onConflictDoUpdate({ target: [challenges.carId, challenges.date], set: fresh })
  return { ...day, ...fresh }
}

/** A car's challenge for a day, set on the first visit, or what must be driven before there can be one. */
export const open = (day: Day): Promise<LunchDay | Gap> =>
  read(async (db) => {
    const challenge = await findOrSet(db, day)
    return 'key' in challenge
      ? challenge
      : {
          challenge,
          saved: await savedSetups(db, challenge),
          demo: (await db.$count(runs, and(eq(runs.carId, day.carId), eq(runs.demo, true)))) > 0,
        }
  })

/** Keeps a finished attempt if it is the day's best. */
export const recordAttempt = (day: Day, timeMs: number, gearing: Gearing) => write((db) => db
  .update(challenges)
  .set({ bestMs: timeMs, bestGearing: gearing })
  .where(and(isDay(day), or(isNull(challenges.bestMs), gt(challenges.bestMs, timeMs)))))

/** Makes a pending version of the gearing that was played, which a later real pass can prove. */
export const saveSetup = (challenge: StoredChallenge, gearing: Gearing) => {
  const values = valuesToSave(challenge.terms, gearing)
  return PlanService.propose(
    challenge.carId,
    { source: 'lunchRun', buildId: challenge.buildKey, values, units: {} },
    (db, { version }) => db
      .update(challenges)
      .set({ savedSetupId: version?.id, savedGearing: values, provenRunId: null })
      .where(isDay(challenge)),
  )
}
