import { type Note, noteText } from '@ctc/tuning'
import { useNavigation } from '@react-navigation/native'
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

  return notes.map((note) => (
    <Notice key={noteText(note, t)} message={noteText(note, t)}>
      {note.pages && (
        <ActionButton
          small
          kind="outline"
          icon="photo-camera"
          label={t('PLAN_SHOOT_PAGES')}
          onPress={() => navigation.navigate('Capture', { carId, pages: note.pages })}
        />
      )}
    </Notice>
  ))
}

export default PlanNotes
