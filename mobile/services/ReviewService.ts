import { eq } from 'drizzle-orm'
import type { GarageCar } from '@/database/tables/cars'
import { drafts, type Shot } from '@/database/tables/drafts'
import { isPlaced, pageOf } from '@/utils/shotProblems'
import * as DraftService from './DraftService'
import * as GarageService from './GarageService'
import * as PhotoService from './PhotoService'

/** The garage's cars of the same model. */
export const findBuilds = async ({ name, candidate }: GarageService.NamedModel): Promise<GarageCar[]> =>
  (await GarageService.listCars()).filter(({ listId, gameCarName }) =>
    listId === candidate?.carId || gameCarName.toLowerCase() === name.toLowerCase())

/** Turns the capture of `draftCarId` into a car's setup and photos, all or nothing. Resolves to the car's id. */
export const saveCapture = async (
  draftCarId: string | undefined,
  confirmed: GarageService.ConfirmedReadout,
  shots: Shot[],
): Promise<string> => {
  const photos = shots
    .filter((shot) => isPlaced(shot) && !shot.sourceUri)
    .map((shot) => ({ id: shot.id, pageType: pageOf(shot), localUri: shot.localUri, readAt: shot.readAt }))
  const savedId = await GarageService.saveReadout(
    { ...confirmed, photos },
    (db) => db.delete(drafts).where(eq(drafts.id, DraftService.draftIdOf(draftCarId))),
  )
  void PhotoService.removeOrphanFiles()
  return savedId
}
