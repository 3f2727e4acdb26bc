import { useNavigation } from '@react-navigation/native'
import WaitingShots from '@/components/capture/WaitingShots'
import DriveStep from '@/components/drive/DriveStep'
import ReviewStep from '@/components/drive/ReviewStep'
import IconAction from '@/components/ui/IconAction'
import Screen from '@/components/ui/Screen'
import LoadNotice from '@/components/versions/LoadNotice'
import RefitPanel from '@/components/versions/RefitPanel'
import type { PlanActions } from '@/hooks/useCarPlan'
import { useReveal } from '@/hooks/useReveal'
import { useSetupTabs } from '@/hooks/useSetupTabs'
import { useStored } from '@/hooks/useStored'
import { t } from '@/lang/i18n'
import * as GarageService from '@/services/GarageService'
import type { CarPlan } from '@/services/PlanService'
import { distinctName } from '@/utils/carText'
import PartsStep from './PartsStep'
import PlanFooter from './PlanFooter'
import SetupBar from './SetupBar'
import SetupStep from './SetupStep'
import StepBar from './StepBar'
import StripField from './StripField'
import StyleStep from './StyleStep'

interface PlanStepperProps extends CarPlan {
  actions: PlanActions
}

const PlanStepper = (props: PlanStepperProps) => {
  const { car, step, plan: { target }, view: { refit }, actions } = props
  const carId = car.id
  const navigation = useNavigation()
  const garage = useStored(GarageService.listCars).data ?? []
  const tabs = useSetupTabs(props)
  const scrollKey = step === 'setup' ? tabs.viewKey : step
  const reveal = useReveal(scrollKey)

  const barActions = (
    <>
      <IconAction
        icon="add-a-photo"
        label={t('PLAN_NEW_SHOTS')}
        onPress={() => navigation.navigate('Capture', { carId })}
      />
      <IconAction
        icon="history"
        label={t('VERSIONS_TITLE')}
        onPress={() => navigation.navigate('Versions', { carId })}
      />
    </>
  )

  const subheader = (
    <>
      <StepBar current={step} onSelect={actions.goToStep} />
      {step === 'setup' && !refit && <SetupBar {...props} tabs={tabs} />}
    </>
  )

  // The strip's field is in the footer, where it is in view wherever the list of styles is scrolled to.
  const footer = (
    <>
      {step === 'style' && target.style === 'dragCustom' && (
        <StripField
          stripM={target.customStripM}
          onChange={(stripM) => actions.replan({ type: 'styleChosen', style: 'dragCustom', stripM })}
        />
      )}
      <PlanFooter {...props} tabs={tabs} reveal={reveal} />
    </>
  )

  return (
    <Screen
      title={distinctName(car, garage)}
      actions={barActions}
      subheader={subheader}
      scrollKey={scrollKey}
      scrollProps={step === 'setup' ? reveal.scrollProps : undefined}
      footer={footer}
    >
      {step !== 'setup' && <WaitingShots carId={carId} />}
      {step === 'style' && <StyleStep {...props} />}
      {(step === 'parts' || step === 'setup') && refit && <RefitPanel {...refit} record={actions.record} />}
      {step === 'setup' && refit && <LoadNotice {...props} />}
      {step === 'parts' && !refit && <PartsStep {...props} />}
      {step === 'setup' && !refit && <SetupStep {...props} tabs={tabs} onRowsLayout={reveal.onBlockLayout} />}
      {step === 'drive' && <DriveStep carId={carId} />}
      {step === 'review' && <ReviewStep carId={carId} />}
    </Screen>
  )
}

export default PlanStepper
