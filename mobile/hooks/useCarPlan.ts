import { useCallback } from 'react'
import type { TuningPage } from '@ctc/contract'
import type { SetupState, TuneStyle } from '@ctc/tuning'
import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native'
import { usePreferences } from '@/context/PreferencesContext'
import { useUnlock } from '@/context/UnlockContext'
import type { PlanStep } from '@/database/tables/plans'
import * as PlanService from '@/services/PlanService'
import { trySaving } from '@/utils/toasts'
import { isLocked } from '@/utils/trial'
import { usePaidAction } from './usePaidAction'
import { useStored } from './useStored'

export type PlanActions = ReturnType<typeof useCarPlan>['actions']

/** A car's plan, kept up to date, and all that the player can do to it. Whatever generates a tune is a paid action. */
export const useCarPlan = (carId: string) => {
  const navigation = useNavigation()
  const { unitSystem } = usePreferences()
  const { entitlement } = useUnlock()
  const paid = usePaidAction()
  const stored = useStored(useCallback(() => PlanService.load(carId), [carId]))

  useFocusEffect(useCallback(() => {
    if (!isLocked(entitlement)) {
      void trySaving(() => PlanService.refresh(carId, unitSystem))
    }
  }, [carId, entitlement, unitSystem]))

  const actions = {
    next: () => trySaving(async () => {
      if (await PlanService.advance(carId)) {
        navigation.dispatch(StackActions.popTo('Garage'))
      }
    }),
    goToStep: (step: PlanStep) => trySaving(() => PlanService.goToStep(carId, step)),
    markTab: (page: TuningPage, isSet: boolean) => trySaving(() => PlanService.markTab(carId, page, isSet)),
    chooseStyle: (style: TuneStyle, stripM: number | null) =>
      paid(() => trySaving(() => PlanService.chooseStyle(carId, style, stripM, unitSystem))),
    revise: (change: (state: SetupState) => SetupState) =>
      paid(() => trySaving(() => PlanService.revise(carId, change, unitSystem))),
  }

  return { ...stored, actions }
}
