import type { BySlider } from '@ctc/contract'
import { StackActions, useNavigation } from '@react-navigation/native'
import * as PlanService from '@/services/PlanService'
import type { CarSetup } from '@/services/SetupService'
import { trySaving } from '@/utils/toasts'
import { usePaidAction } from './usePaidAction'

/** Gives a function that saves a pending version, then shows its changed values in the Car Plan. */
export const useSaveToPlan = (carId: string) => {
  const navigation = useNavigation()
  const paid = usePaidAction()
  return (save: () => Promise<unknown>) => paid(async () => {
    if (await trySaving(save)) {
      navigation.dispatch(StackActions.popTo('CarPlan', { carId }))
    }
  })
}

/** The same for values that were advised for a setup, and so are in its units. */
export const useApply = ({ carId, buildId, state }: CarSetup) => {
  const saveToPlan = useSaveToPlan(carId)
  return (values: BySlider<number>) => saveToPlan(() =>
    PlanService.propose(carId, { source: 'applied', buildId, values, units: state.units, from: state.values }))
}
