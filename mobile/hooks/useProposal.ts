import type { Proposal } from '@ctc/tuning'
import { StackActions, useNavigation } from '@react-navigation/native'
import * as PlanService from '@/services/PlanService'
import { trySaving } from '@/utils/toasts'
import { usePaidAction } from './usePaidAction'

/** Gives a function that adds to what is still to set, and then shows that in the Car Plan. */
export const useSaveToPlan = (carId: string) => {
  const navigation = useNavigation()
  const paid = usePaidAction()
  return (save: () => Promise<unknown>) => paid(async () => {
    if (await trySaving(save)) {
      navigation.dispatch(StackActions.popTo('CarPlan', { carId }))
    }
  })
}

/** The same for a run's advice. */
export const useApply = (carId: string) => {
  const saveToPlan = useSaveToPlan(carId)
  return (proposal: Proposal) => saveToPlan(() => PlanService.propose(carId, proposal))
}
