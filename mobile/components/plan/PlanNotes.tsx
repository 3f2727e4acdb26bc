import { type Note, noteText } from '@ctc/tuning'
import { useNavigation } from '@react-navigation/native'
import { uniq } from 'es-toolkit'
import ActionButton from '@/components/ui/ActionButton'
import Notice from '@/components/ui/Notice'
import { t } from '@/lang/i18n'

interface PlanNotesProps {
  carId: string
  notes: Note[]
}

/** What the tune has to say beside its values, with a way to the camera where it asks for shots. */
const PlanNotes = ({ carId, notes }: PlanNotesProps) => {
  const navigation = useNavigation()
  const pages = uniq(notes.flatMap((note) => note.pages ?? []))

  return notes.length > 0 && (
    <Notice message={notes.map((note) => noteText(note, t)).join('\n')}>
      {pages.length > 0 && (
        <ActionButton
          small
          kind="outline"
          icon="photo-camera"
          label={t('PLAN_SHOOT_PAGES')}
          onPress={() => navigation.navigate('Capture', { carId, pages })}
        />
      )}
    </Notice>
  )
}

export default PlanNotes
