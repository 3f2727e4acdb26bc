import { useCallback, useEffect, useMemo, useState } from 'react'
import {
  type CapturedShot,
  type CaptureReview,
  type CarName,
  type EditStamp,
  nextTurn,
  type OwnedCar,
  reviewCapture,
} from '@ctc/tuning'
import { useFocusEffect } from '@react-navigation/native'
import { pick } from 'es-toolkit'
import { usePreferences } from '@/context/PreferencesContext'
import { useShotQueue } from '@/context/ShotQueueContext'
import type { GarageCar } from '@/database/tables/cars'
import type { DraftInput, StoredShot } from '@/database/tables/drafts'
import * as DraftService from '@/services/DraftService'
import * as GarageService from '@/services/GarageService'
import * as PhotoService from '@/services/PhotoService'
import type { CarWithSetup } from '@/services/PlanStoreService'
import { trySaving } from '@/utils/toasts'
import { type Stored, useStored } from './useStored'

export type Shot = StoredShot & Pick<CapturedShot, 'failure'>

/** A capture in progress, with all that follows from it. */
export interface OpenDraft extends DraftInput {
  shots: Shot[]
  /** The garage car that it updates. */
  owned: CarWithSetup | undefined
  review: CaptureReview<Shot>
  /** A new car's capture, reviewed as new shots of a garage car. */
  forCar: (car: CarWithSetup) => OpenDraft
  /** For an edit, a choice or an answer that is made now. */
  stamp: () => EditStamp
  /** Shows at once, and is stored meanwhile. */
  change: (changed: Partial<DraftInput>) => void
  discard: () => Promise<unknown>
}

/** What a garage car is known by, for comparing with what a shot names. */
export const nameInGarage = ({ gameCarName, listId }: GarageCar): CarName =>
  ({ text: gameCarName, listId: listId ?? undefined })

const ownedCarOf = ({ car, setup }: CarWithSetup): OwnedCar => ({ name: nameInGarage(car), setup: setup.state })

/** A garage car's capture, or with no id the new car's. Shots that are still unread get read. */
export const useDraft = (carId: string | undefined): Stored<OpenDraft> => {
  const { unitSystem } = usePreferences()
  const { failures, readNew } = useShotQueue()
  const [changes, setChanges] = useState<Partial<DraftInput>>({})
  const { data: stored, ...loading } = useStored(useCallback(async () => ({
    owned: carId ? await GarageService.loadCar(carId) : undefined,
    ...await DraftService.loadDraft(carId),
  }), [carId]))

  useEffect(() => readNew(stored?.shots.filter(({ readout }) => !readout).map(({ id }) => id) ?? []), [readNew, stored])
  // Another screen may have changed the capture meanwhile.
  useFocusEffect(useCallback(() => setChanges({}), []))

  const data = useMemo(() => {
    if (!stored) {
      return undefined
    }
    const draft = {
      ...stored,
      ...changes,
      shots: stored.shots.map((shot) => ({ ...shot, failure: failures[shot.id] })),
    }
    const review = reviewCapture<Shot>({ ...draft, owned: draft.owned && ownedCarOf(draft.owned), unitSystem })
    const open: OpenDraft = {
      ...draft,
      review,
      forCar: (owned) => {
        const shots = draft.shots.map((shot) => ({ ...shot, carWas: shot.garageWas?.[owned.car.id] ?? null }))
        const meant = { ...draft, ...pick(review, ['edits', 'choice']), shots }
        return { ...open, owned, shots, review: reviewCapture({ ...meant, owned: ownedCarOf(owned), unitSystem }) }
      },
      stamp: () => ({ turn: nextTurn(draft), carName: review.carName }),
      change: (changed: Partial<DraftInput>) => {
        setChanges((before) => ({ ...before, ...changed }))
        void trySaving(() => DraftService.updateDraft(carId, changed))
      },
      discard: async () => await trySaving(() => PhotoService.discardCapture(carId)) && setChanges({}),
    }
    return open
  }, [stored, changes, failures, unitSystem, carId])

  return { data, ...loading }
}
