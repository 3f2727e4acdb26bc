import { complaintsFor, type FeelAnswer, fixByFeel } from '@ctc/telemetry'
import { eq } from 'drizzle-orm'
import { read } from '@/database/connection'
import { feelFixes } from '@/database/tables/feelFixes'
import * as PlanService from './PlanService'

/** What each complaint of the car's style would change. */
export const list = async (carId: string): Promise<FeelAnswer[]> => {
  const { plan, context } = await PlanService.openExisting(carId)
  const [stored] = await read((db) => db.select().from(feelFixes).where(eq(feelFixes.carId, carId)))
  return complaintsFor(plan.target.style)
    .map((complaint) => fixByFeel(complaint, plan, stored?.fixes ?? [], context.unitSystem))
}

/** Adds a complaint's change to what is still to set. */
export const take = async (carId: string, { requested, fixes }: FeelAnswer): Promise<void> => {
  await PlanService.dispatchToSetup(carId, { type: 'felt', requested }, (db) =>
    db.insert(feelFixes).values({ carId, fixes }).onConflictDoUpdate({ target: feelFixes.carId, set: { fixes } }))
}
