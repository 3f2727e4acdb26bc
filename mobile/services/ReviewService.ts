import { type CaptureReview, snapshotOf, withBuildAccepted } from '@ctc/tuning'
import { eq } from 'drizzle-orm'
import { omit } from 'es-toolkit'
import type { Database } from '@/database/connection'
import { drafts, shots, type StoredShot } from '@/database/tables/drafts'
import * as DraftService from './DraftService'
import * as GarageService from './GarageService'
import * as PhotoService from './PhotoService'
import * as PlanStoreService from './PlanStoreService'

type Reviewed = Pick<CaptureReview<StoredShot>, 'readout' | 'used' | 'discarded'>

/** Ends a capture. Shots that Review has not dealt with stay with the car, to be read and reviewed later. */
const closeDraft = async (db: Database, draftId: string, carId: string, { used, discarded }: Reviewed) => {
  const reviewed = [...used, ...discarded].map(({ id }) => id)
  const left = (await db.select().from(shots).where(eq(shots.draftId, draftId)).orderBy(shots.takenTurn))
    .filter(({ id }) => !reviewed.includes(id))
  await db.delete(drafts).where(eq(drafts.id, draftId))
  if (left.length === 0) {
    return
  }
  const carIs = snapshotOf((await PlanStoreService.currentOf(db, carId)).state)
  // A page that has been shot again since is already out of date.
  const retaken = ({ takenTurn }: StoredShot) =>
    used.filter((shot) => shot.takenTurn >= takenTurn).map(({ readout }) => readout.pageType)
  await DraftService.begin(db, carId)
  await db.insert(shots).values(left.map((shot) => ({
    ...shot,
    draftId: DraftService.draftIdOf(carId),
    carWas: omit(shot.carWas ?? shot.garageWas?.[carId] ?? carIs, retaken(shot)),
  })))
}

/**
 * Turns the capture of `draftCarId` into a car's setup and photos, all or nothing. `into` names the garage car to
 * update, if any. Resolves to the car's id.
 */
export const saveCapture = async (
  draftCarId: string | undefined,
  into: Pick<GarageService.ConfirmedReadout, 'carId' | 'identity'>,
  review: Reviewed,
): Promise<string> => {
  const photos = review.used.map(({ id, readout: { pageType }, localUri, takenAtMs, readAtMs }) =>
    ({ id, pageType, localUri, readAt: new Date(readAtMs ?? takenAtMs) }))
  const savedId = await GarageService.saveReadout(
    { ...into, readout: withBuildAccepted(review.readout), photos },
    (db, carId) => closeDraft(db, DraftService.draftIdOf(draftCarId), carId, review),
  )
  void PhotoService.removeOrphanFiles()
  return savedId
}
