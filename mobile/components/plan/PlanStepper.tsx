import { textKey } from '@ctc/tuning'
import { useNavigation } from '@react-navigation/native'
import WaitingShots from '@/components/capture/WaitingShots'
import DriveStep from '@/components/drive/DriveStep'
import ReviewStep from '@/components/drive/ReviewStep'
import IconAction from '@/components/ui/IconAction'
import Screen from '@/components/ui/Screen'
import TabStrip from '@/components/ui/TabStrip'
import type { PlanActions } from '@/hooks/useCarPlan'
import { useSetupTabs } from '@/hooks/useSetupTabs'
import { t } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'
import { carName } from '@/utils/carText'
import PartsStep from './PartsStep'
import PlanFooter from './PlanFooter'
import SetupStep from './SetupStep'
import StepBar from './StepBar'
import StripField from './StripField'
import StyleStep from './StyleStep'

interface PlanStepperProps extends CarPlan {
  actions: PlanActions
}

const PlanStepper = (props: PlanStepperProps) => {
  const { car, step, plan: { target }, actions } = props
  const carId = car.id
  const navigation = useNavigation()
  const tabs = useSetupTabs(props)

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
      {step === 'setup' && tabs.open && (
        <TabStrip
          tabs={tabs.all.map(({ page, status }) => ({
            key: page,
            label: t(textKey('PAGE', page)),
            icon: status === 'toSet' ? undefined : 'check',
          }))}
          selected={tabs.open.page}
          onSelect={tabs.select}
        />
      )}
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
      <PlanFooter step={step} tabs={tabs} record={actions.record} onNext={() => void actions.next()} />
    </>
  )

  return (
    <Screen
      title={carName(car)}
      actions={barActions}
      subheader={subheader}
      scrollKey={step === 'setup' ? tabs.open?.page : step}
      footer={footer}
    >
      <WaitingShots carId={carId} />
      {step === 'style' && <StyleStep {...props} />}
      {step === 'parts' && <PartsStep {...props} />}
      {step === 'setup' && <SetupStep {...props} tabs={tabs} />}
      {step === 'drive' && <DriveStep carId={carId} />}
      {step === 'review' && <ReviewStep carId={carId} />}
    </Screen>
  )
}

export default PlanStepper
