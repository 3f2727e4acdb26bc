import { useState } from 'react'
import type { Range, SliderKey, Unit } from '@ctc/contract'
import {
  errorText,
  fieldLabel,
  parseEnds,
  parseField,
  pinnedEnds,
  seemsMistyped,
  type SetupState,
  tryInput,
} from '@ctc/tuning'
import NumberField from '@/components/NumberField'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Notice from '@/components/ui/Notice'
import Prompt from '@/components/ui/Prompt'
import { t } from '@/lang/i18n'

interface PinRangePromptProps {
  field: SliderKey
  unit: Unit
  setup: SetupState
  /** With the ends in SI units, or with none to clear the pin. */
  onPin: (ends?: Range) => unknown
  onShoot: () => void
  onCancel: () => void
}

const PinRangePrompt = ({ field, unit, setup, onPin, onShoot, onCancel }: PinRangePromptProps) => {
  const pinned = pinnedEnds(setup, field, unit)
  const [typed, setTyped] = useState({ min: String(pinned?.min ?? ''), max: String(pinned?.max ?? '') })
  const [problem, setProblem] = useState<string>()
  const [isDoubted, setDoubted] = useState(false)

  const endError = (text: string) => {
    const parsed = parseField(field, text, { unit })
    return problem && 'error' in parsed ? errorText(parsed.error, t) : undefined
  }
  const [minError, maxError] = [typed.min, typed.max].map(endError)

  const edit = (end: keyof Range) => (text: string) => {
    setTyped({ ...typed, [end]: text })
    setProblem(undefined)
    setDoubted(false)
  }

  const save = () => {
    const ends = tryInput(() => parseEnds(setup, field, typed, unit))
    if ('error' in ends) {
      return setProblem(errorText(ends.error, t))
    }
    return !isDoubted && seemsMistyped(setup, field, ends.value) ? setDoubted(true) : onPin(ends.value)
  }

  return (
    <Prompt
      title={fieldLabel(field, t)}
      message={t('PIN_HELP')}
      confirmLabel={t(isDoubted ? 'PIN_SAVE_ANYWAY' : 'PIN_SAVE')}
      onConfirm={save}
      onCancel={onCancel}
    >
      <NumberField label={t('PIN_LEFT')} unit={unit} value={typed.min} error={minError} onChangeText={edit('min')} />
      <NumberField label={t('PIN_RIGHT')} unit={unit} value={typed.max} error={maxError} onChangeText={edit('max')} />
      {problem && !minError && !maxError && <Notice tone="error" message={problem} />}
      {isDoubted && <Notice tone="caution" message={t('PIN_DOUBT', { ...typed, unit })} />}
      {pinned
        ? <ActionButton small kind="outline" label={t('PIN_CLEAR')} onPress={() => onPin()} />
        : (
            <>
              <AppText variant="caption">{t('PIN_BY_SHOT_HELP')}</AppText>
              <ActionButton small kind="outline" icon="photo-camera" label={t('PIN_BY_SHOT')} onPress={onShoot} />
            </>
          )}
    </Prompt>
  )
}

export default PinRangePrompt
