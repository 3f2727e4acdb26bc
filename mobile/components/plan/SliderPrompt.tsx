import { useState } from 'react'
import { type SliderKey, SLIDERS } from '@ctc/contract'
import { fieldLabel, type PlanEvent, sliderRange } from '@ctc/tuning'
import { useNavigation } from '@react-navigation/native'
import ActionButton from '@/components/ui/ActionButton'
import Notice from '@/components/ui/Notice'
import Prompt from '@/components/ui/Prompt'
import type { PlanActions } from '@/hooks/useCarPlan'
import { t } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'
import { pinText } from '@/utils/changeText'
import KeepPrompt from './KeepPrompt'
import PinRangePrompt from './PinRangePrompt'

interface SliderPromptProps extends CarPlan {
  field: SliderKey
  actions: PlanActions
  onClose: () => void
}

/** What a row of Setup opens: its reason, Keep mine or Release, and the way to an exact number. */
const SliderPrompt = ({ field, car, plan, view, context: { unitSystem }, actions, onClose }: SliderPromptProps) => {
  const navigation = useNavigation()
  const [isPinning, setPinning] = useState(false)
  const change = view.tabs.flatMap(({ changes }) => changes).find((each) => each.field === field)
  const { unit } = sliderRange(view.setup, field, unitSystem)
  const pinned = pinText(view.setup, field, unitSystem)

  const answer = (event: PlanEvent) => {
    onClose()
    return actions.replan(event)
  }

  const shoot = () => {
    onClose()
    navigation.navigate('Capture', { carId: car.id, pages: [SLIDERS[field].page] })
  }

  if (isPinning && unit) {
    return (
      <PinRangePrompt
        field={field}
        unit={unit}
        setup={view.setup}
        onPin={(ends) => answer({ type: 'pinned', field, ends })}
        onShoot={shoot}
        onCancel={onClose}
      />
    )
  }

  const offers = (
    <>
      {(pinned ?? change?.rangeIsGuess) && (
        <Notice tone="neutral" icon="push-pin" message={pinned ?? t('PIN_OPEN_HELP')}>
          <ActionButton small kind="outline" label={t(pinned ? 'PIN_EDIT' : 'PIN')} onPress={() => setPinning(true)} />
        </Notice>
      )}
      {change?.instruction && (
        <Notice tone="neutral" icon="photo-camera" message={t('SLIDER_SHOOT_HELP')}>
          <ActionButton small kind="outline" label={t('SLIDER_SHOOT')} onPress={shoot} />
        </Notice>
      )}
    </>
  )

  return plan.own[field]
    ? (
        <Prompt
          title={fieldLabel(field, t)}
          message={t(change?.reason === 'REASON_OWN_MOVED' ? change.reason : plan.own[field].reason ?? 'REASON_OWN')}
          confirmLabel={t('SLIDER_RELEASE')}
          cancelLabel={t('KEEP_CLOSE')}
          onConfirm={() => answer({ type: 'released', fields: [field] })}
          onCancel={onClose}
        >
          {offers}
        </Prompt>
      )
    : (
        <KeepPrompt
          field={field}
          plan={plan}
          unitSystem={unitSystem}
          reason={change && t(change.reason)}
          onKeep={(value) => answer({ type: 'kept', values: { [field]: value } })}
          onCancel={onClose}
        >
          {offers}
        </KeepPrompt>
      )
}

export default SliderPrompt
