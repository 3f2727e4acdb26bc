import { useState } from 'react'
import AppText from '@/components/ui/AppText'
import ChoiceRow from '@/components/ui/ChoiceRow'
import Prompt from '@/components/ui/Prompt'
import { usePreferences } from '@/context/PreferencesContext'
import type { SaveQuestion } from '@/hooks/useReviewSave'
import { t } from '@/lang/i18n'
import { carName, figuresText } from '@/utils/carText'

interface SavePromptProps {
  question: SaveQuestion
  onCancel: () => void
}

const SavePrompt = ({ question, onCancel }: SavePromptProps) => {
  const { unitSystem } = usePreferences()
  const [carId, setCarId] = useState<string>()

  if (question.kind === 'unchecked') {
    return (
      <Prompt
        title={t('UNCHECKED_QUESTION', { count: question.lines.length })}
        message={t('UNCHECKED_DETAIL')}
        confirmLabel={t('UNCHECKED_CONFIRM')}
        onConfirm={question.answer}
        onCancel={onCancel}
      >
        {question.lines.map((line) => <AppText key={line} variant="heading">{line}</AppText>)}
      </Prompt>
    )
  }

  return (
    <Prompt
      title={t('BUILD_QUESTION')}
      message={t('BUILD_DETAIL')}
      confirmLabel={t('BUILD_CONFIRM')}
      onConfirm={() => question.answer(carId)}
      onCancel={onCancel}
    >
      <ChoiceRow label={t('BUILD_NEW')} checked={carId === undefined} onPress={() => setCarId(undefined)} />
      {question.builds.map((car) => (
        <ChoiceRow
          key={car.id}
          label={t('BUILD_UPDATE', { car: carName(car) })}
          detail={figuresText(car, unitSystem)}
          checked={car.id === carId}
          onPress={() => setCarId(car.id)}
        />
      ))}
    </Prompt>
  )
}

export default SavePrompt
