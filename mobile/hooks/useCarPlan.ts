import { useCallback, useState } from 'react'
import { dropsWaitingRequests, type PlanEvent } from '@ctc/tuning'
import { StackActions, useNavigation } from '@react-navigation/native'
import type { PlanStep } from '@/database/tables/plans'
import * as PlanService from '@/services/PlanService'
import { trySaving } from '@/utils/toasts'
import { usePaidAction } from './usePaidAction'
import { useStored } from './useStored'

export type PlanActions = ReturnType<typeof useCarPlan>['actions']

/** A car's plan, kept up to date, and all that the player can do to it. */
export const useCarPlan = (carId: string) => {
  const navigation = useNavigation()
  const paid = usePaidAction()
  const stored = useStored(useCallback(() => PlanService.load(carId), [carId]))
  const [held, hold] = useState<PlanEvent>()
  const { data } = stored

  const record = (event: PlanEvent) => trySaving(() => PlanService.dispatch(carId, event))

  const actions = {
    next: () => trySaving(async () => {
      if (await PlanService.advance(carId)) {
        navigation.dispatch(StackActions.popTo('Garage'))
      }
    }),
    goToStep: (step: PlanStep) => trySaving(() => PlanService.goToStep(carId, step)),
    /** For following the tune that is there, which stays free after the trial. */
    record,
    /** For whatever gives another tune. */
    replan: (event: PlanEvent) =>
      paid(() => data && dropsWaitingRequests(data.plan, data.view, event) ? hold(event) : record(event)),
  }

  /** Set while an event waits for the player's word that it may drop requests. */
  const answerDrop = held && ((drops: boolean) => {
    hold(undefined)
    return drops && record(held)
  })

  return { ...stored, actions, answerDrop }
}
