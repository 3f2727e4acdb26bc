import { useState } from 'react'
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
  onKeep: (value: FixedValue) => unknown
  onCancel: () => void
}

/** Asks for the player's own value of a slider, starting from the one in the game. */
const KeepPrompt = ({ field, plan, unitSystem, onKeep, onCancel }: KeepPromptProps) => {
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
      message={t(current ? 'KEEP_HELP' : 'KEEP_HELP_UNKNOWN')}
      confirmLabel={t('KEEP_SAVE')}
      onConfirm={keep}
      onCancel={onCancel}
    >
      <NumberField
        label={t('KEEP_LABEL')}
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
