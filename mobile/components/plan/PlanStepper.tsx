import { textKey } from '@ctc/tuning'
import { useNavigation } from '@react-navigation/native'
import DriveStep from '@/components/drive/DriveStep'
import ReviewStep from '@/components/drive/ReviewStep'
import IconAction from '@/components/ui/IconAction'
import Screen from '@/components/ui/Screen'
import TabStrip from '@/components/ui/TabStrip'
import type { PlanActions } from '@/hooks/useCarPlan'
import { useSetupTabs } from '@/hooks/useSetupTabs'
import { t } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'
import PartsStep from './PartsStep'
import PlanFooter from './PlanFooter'
import SetupStep from './SetupStep'
import StepBar from './StepBar'
import StyleStep from './StyleStep'

interface PlanStepperProps extends CarPlan {
  actions: PlanActions
}

const PlanStepper = (props: PlanStepperProps) => {
  const { car, plan: { carId, step }, actions } = props
  const navigation = useNavigation()
  const tabs = useSetupTabs(props.plan)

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
          tabs={tabs.pages.map((page) => ({
            key: page,
            label: t(textKey('PAGE', page)),
            icon: tabs.left.includes(page) ? undefined : 'check',
          }))}
          selected={tabs.open}
          onSelect={tabs.select}
        />
      )}
    </>
  )

  return (
    <Screen
      title={car.gameCarName}
      actions={barActions}
      subheader={subheader}
      scrollKey={step === 'setup' ? tabs.open : step}
      footer={<PlanFooter step={step} tabs={tabs} markTab={actions.markTab} onNext={() => void actions.next()} />}
    >
      {step === 'style' && <StyleStep {...props} />}
      {step === 'parts' && <PartsStep {...props} />}
      {step === 'setup' && <SetupStep {...props} tabs={tabs} />}
      {step === 'drive' && <DriveStep carId={carId} />}
      {step === 'review' && <ReviewStep carId={carId} />}
    </Screen>
  )
}

export default PlanStepper
