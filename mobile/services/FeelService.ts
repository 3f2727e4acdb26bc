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

/** Makes a complaint's change the player's own, and opens the plan at Setup. */
export const take = async (carId: string, { keep, release, fixes }: FeelAnswer): Promise<void> => {
  if (release.length > 0) {
    await PlanService.dispatch(carId, { type: 'released', fields: release })
  }
  await PlanService.dispatchToSetup(carId, { type: 'kept', values: keep }, (db) =>
    db.insert(feelFixes).values({ carId, fixes }).onConflictDoUpdate({ target: feelFixes.carId, set: { fixes } }))
}
