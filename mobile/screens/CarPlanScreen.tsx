import PlanStepper from '@/components/plan/PlanStepper'
import Pending from '@/components/ui/Pending'
import Screen from '@/components/ui/Screen'
import DropQuestion from '@/components/versions/DropQuestion'
import { useCarPlan } from '@/hooks/useCarPlan'
import { useScreenAwake } from '@/hooks/useScreenAwake'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'

const CarPlanScreen = ({ route }: ScreenPropsOf<'CarPlan'>) => {
  const { data, actions, answerDrop, ...loading } = useCarPlan(route.params.carId)
  useScreenAwake()

  return data
    ? (
        <>
          <PlanStepper {...data} actions={actions} />
          {answerDrop && <DropQuestion sources={data.view.requestSources} onAnswer={answerDrop} />}
        </>
      )
    : (
        <Screen title={t('PLAN_TITLE')}>
          <Pending {...loading} />
        </Screen>
      )
}

export default CarPlanScreen
