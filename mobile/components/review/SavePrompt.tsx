import { useState } from 'react'
import { fieldLabel } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import ChoiceRow from '@/components/ui/ChoiceRow'
import Prompt from '@/components/ui/Prompt'
import { usePreferences } from '@/context/PreferencesContext'
import type { SaveQuestion } from '@/hooks/useReviewSave'
import { t } from '@/lang/i18n'
import { figuresText } from '@/utils/carText'
import { printedOf } from '@/utils/fieldText'

interface SavePromptProps {
  question: SaveQuestion
  onCancel: () => void
}

const SavePrompt = ({ question, onCancel }: SavePromptProps) => {
  const { unitSystem } = usePreferences()
  const [carId, setCarId] = useState<string>()

  if (question.kind === 'unchecked') {
    return (
      <Prompt title={t('UNCHECKED_QUESTION')} message={t('UNCHECKED_DETAIL')} confirmLabel={t('UNCHECKED_CONFIRM')} onConfirm={question.answer} onCancel={onCancel}>
        {question.rows.map((row) => (
          <AppText key={row.field} variant="heading">{t('FIELD_IS', { field: fieldLabel(row.field, t), value: printedOf(row) })}</AppText>
        ))}
      </Prompt>
    )
  }

  return (
    <Prompt title={t('BUILD_QUESTION')} message={t('BUILD_DETAIL')} confirmLabel={t('BUILD_CONFIRM')} onConfirm={() => question.answer(carId)} onCancel={onCancel}>
      <ChoiceRow label={t('BUILD_NEW')} checked={carId === undefined} onPress={() => setCarId(undefined)} />
      {question.builds.map((car) => (
        <ChoiceRow
          key={car.id}
          label={t('BUILD_UPDATE', { car: car.gameCarName })}
          detail={figuresText(car, unitSystem)}
          checked={car.id === carId}
          onPress={() => setCarId(car.id)}
        />
      ))}
    </Prompt>
  )
}

export default SavePrompt
