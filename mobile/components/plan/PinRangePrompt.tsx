import { useState } from 'react'
import type { SliderKey, Unit } from '@ctc/contract'
import { errorText, fieldLabel, InputError, parseField, pinRange, type SetupState } from '@ctc/tuning'
import NumberField from '@/components/NumberField'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Notice from '@/components/ui/Notice'
import Prompt from '@/components/ui/Prompt'
import { t } from '@/lang/i18n'

interface PinRangePromptProps {
  field: SliderKey
  unit: Unit
  state: SetupState
  onPinned: (state: SetupState) => unknown
  onShoot: () => void
  onCancel: () => void
}

const PinRangePrompt = ({ field, unit, state, onPinned, onShoot, onCancel }: PinRangePromptProps) => {
  const [left, setLeft] = useState('')
  const [right, setRight] = useState('')
  const [problem, setProblem] = useState<string>()

  const endError = (text: string) => {
    const parsed = parseField(field, text, { unit })
    return problem && 'error' in parsed ? errorText(parsed.error, t) : undefined
  }
  const [leftError, rightError] = [left, right].map(endError)

  const edit = (set: (text: string) => void) => (text: string) => {
    set(text)
    setProblem(undefined)
  }

  const save = () => {
    try {
      return onPinned(pinRange(state, field, { min: left, max: right }, unit))
    } catch (error) {
      if (!(error instanceof InputError)) {
        throw error
      }
      setProblem(errorText(error, t))
    }
  }

  return (
    <Prompt
      title={fieldLabel(field, t)}
      message={t('PIN_HELP')}
      confirmLabel={t('PIN_SAVE')}
      onConfirm={save}
      onCancel={onCancel}
    >
      <NumberField label={t('PIN_LEFT')} unit={unit} value={left} error={leftError} onChangeText={edit(setLeft)} />
      <NumberField label={t('PIN_RIGHT')} unit={unit} value={right} error={rightError} onChangeText={edit(setRight)} />
      {problem && !leftError && !rightError && <Notice tone="error" message={problem} />}
      <AppText variant="caption">{t('PIN_BY_SHOT_HELP')}</AppText>
      <ActionButton small kind="outline" icon="photo-camera" label={t('PIN_BY_SHOT')} onPress={onShoot} />
    </Prompt>
  )
}

export default PinRangePrompt
