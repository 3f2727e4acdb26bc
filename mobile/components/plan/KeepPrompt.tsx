import { type ReactNode, useState } from 'react'
import { scaleOf, type SliderKey, type UnitSystem } from '@ctc/contract'
import {
  currentSetup,
  errorText,
  fieldLabel,
  type FixedValue,
  keptValue,
  type PlanState,
  requireRoomForGears,
  sliderRange,
  tryInput,
  typedValue,
} from '@ctc/tuning'
import NumberField from '@/components/NumberField'
import Prompt from '@/components/ui/Prompt'
import { t } from '@/lang/i18n'

interface KeepPromptProps {
  field: SliderKey
  plan: PlanState
  unitSystem: UnitSystem
  reason?: string
  /** What else can be done to the slider. */
  children: ReactNode
  onKeep: (value: FixedValue) => unknown
  onCancel: () => void
}

/** Says why a slider gets its value, and offers to keep the player's own, starting from the one in the game. */
const KeepPrompt = ({ field, plan, unitSystem, reason, children, onKeep, onCancel }: KeepPromptProps) => {
  const setup = currentSetup(plan)
  const { unit, range } = sliderRange(setup, field, unitSystem)
  const current = setup.values[field]?.toFixed(scaleOf(field, unit).decimals) ?? ''
  const [text, setText] = useState(current)
  const [problem, setProblem] = useState<string>()

  const keep = () => {
    const outcome = tryInput(() => {
      const isUntouched = text === current || text.trim() === ''
      const value = isUntouched ? keptValue(setup, field) : typedValue(setup, field, text, unitSystem)
      requireRoomForGears({ ...plan.own, [field]: value }, setup, field)
      return value
    })
    return 'error' in outcome ? setProblem(errorText(outcome.error, t)) : onKeep(outcome.value)
  }

  return (
    <Prompt
      title={fieldLabel(field, t)}
      message={reason}
      confirmLabel={t('KEEP_SAVE')}
      cancelLabel={t('KEEP_CLOSE')}
      onConfirm={keep}
      onCancel={onCancel}
    >
      {children}
      <NumberField
        label={t('KEEP_LABEL')}
        help={t(current ? 'KEEP_HELP' : 'KEEP_HELP_UNKNOWN')}
        unit={unit}
        signed={(range?.min ?? 0) < 0}
        value={text}
        error={problem}
        onChangeText={(next) => {
          setText(next)
          setProblem(undefined)
        }}
      />
    </Prompt>
  )
}

export default KeepPrompt
