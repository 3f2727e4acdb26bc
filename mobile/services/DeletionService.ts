import { eq } from 'drizzle-orm'
import { write } from '@/database/connection'
import type { StoredThing } from '@/database/errors'
import { drafts } from '@/database/tables/drafts'
import { setups } from '@/database/tables/setups'
import * as GarageService from './GarageService'
import * as PhotoService from './PhotoService'
import * as RunService from './RunService'

const REMOVERS: Record<StoredThing['kind'], (id: string) => Promise<unknown>> = {
  car: GarageService.removeCar,
  version: (id) => write((db) => db.delete(setups).where(eq(setups.id, id))),
  run: RunService.remove,
  capture: async (id) => {
    await write((db) => db.delete(drafts).where(eq(drafts.id, id)))
    await PhotoService.removeOrphanFiles()
  },
}

/** Deletes a thing, whether or not it can be read. */
export const remove = ({ kind, id }: StoredThing): Promise<unknown> => REMOVERS[kind](id)
