import { useCallback, useEffect, useMemo } from 'react'
import { mergeReadouts, type MergedReadout } from '@ctc/tuning'
import { useShotQueue } from '@/context/ShotQueueContext'
import type { Draft, Shot } from '@/database/tables/drafts'
import * as DraftService from '@/services/DraftService'
import * as GarageService from '@/services/GarageService'
import type { CarWithSetup } from '@/services/SetupService'
import { findProblems, mismatched, type ShotProblem } from '@/utils/shotProblems'
import { type Stored, useStored } from './useStored'

/** A capture in progress, with all that follows from its shots. */
export interface OpenDraft extends Draft {
  /** The garage car that it updates. */
  owned: CarWithSetup | undefined
  merged: MergedReadout
  /** All but the shots of another car. */
  usable: Shot[]
  waiting: Shot[]
  problems: ShotProblem[]
}

/** A garage car's capture, or with no id the new car's. Shots that are still unread get read. */
export const useDraft = (carId: string | undefined): Stored<OpenDraft> => {
  const { failures, readNew } = useShotQueue()
  const { data: stored, ...loading } = useStored(useCallback(async () => ({
    owned: carId ? await GarageService.loadCar(carId) : undefined,
    ...await DraftService.loadDraft(carId),
  }), [carId]))

  useEffect(() => readNew(stored?.shots ?? []), [readNew, stored])

  const data = useMemo(() => {
    if (!stored) {
      return undefined
    }
    const { shots, owned } = stored
    const known = owned && { carId: owned.car.listId ?? undefined, piValue: owned.car.piValue ?? undefined }
    const merged = mergeReadouts(shots.flatMap(({ readout }) => readout ?? []), known)
    const strangers = mismatched(shots, merged, 'car')
    const usable = shots.filter((shot) => !strangers.includes(shot))
    const waiting = shots.filter(({ id, readout }) => !readout && !failures[id])
    return { ...stored, merged, usable, waiting, problems: findProblems(shots, merged, failures) }
  }, [stored, failures])

  return { data, ...loading }
}
