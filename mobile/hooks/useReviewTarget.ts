import { useCallback, useState } from 'react'
import { type CarName, namesDiffer } from '@ctc/tuning'
import type { GarageCar } from '@/database/tables/cars'
import * as GarageService from '@/services/GarageService'
import { nameInGarage, type OpenDraft } from './useDraft'
import { useStored } from './useStored'

/** Tabs that name no car may be of any, and the newest are the likeliest. */
const MOST_GUESSES = 4

/** The garage cars that the shots of a new car's capture may be of. */
const buildsFor = ({ owned, review }: OpenDraft, garage: GarageCar[], hasFigures: boolean): GarageCar[] => {
  const { readout: { listed }, typedName, carName, used } = review
  const text = listed?.label ?? typedName?.trim()
  const name: CarName | undefined = text ? { text, listId: listed?.carId } : carName
  if (owned || used.length === 0) {
    return []
  }
  if (!name) {
    return hasFigures ? [] : garage.slice(0, MOST_GUESSES)
  }
  return garage.filter((car) => !namesDiffer(nameInGarage(car), name))
}

/** Which car a capture is to be saved to, and the capture as reviewed for that car. */
export const useReviewTarget = (capture: OpenDraft, garage: GarageCar[]) => {
  const [said, setSaid] = useState<{ carId?: string }>()
  const { readout: { pages, fields }, waiting } = capture.review
  const hasFigures = pages.includes('stats') || waiting.length > 0
  const builds = buildsFor(capture, garage, hasFigures)
  // Tabs alone make no new car, so they are taken for the build at their PI, or the only one.
  const atPi = builds.filter(({ piValue }) => piValue === fields.piValue?.value)
  const likely = hasFigures || !capture.review.carName ? undefined : [atPi, builds].find(({ length }) => length === 1)
  const chosenId = (said ? builds.find(({ id }) => id === said.carId) : likely?.[0])?.id

  const { data: loaded, ...loading } = useStored(
    useCallback(async () => chosenId ? await GarageService.loadCar(chosenId) : undefined, [chosenId]),
  )
  const into = loaded?.car.id === chosenId ? loaded : undefined

  return {
    draft: into ? capture.forCar(into) : capture,
    /** Set until the chosen car has loaded. */
    loading: chosenId && !into ? loading : undefined,
    builds,
    chosenId,
    choose: (carId: string | undefined) => setSaid({ carId }),
  }
}
