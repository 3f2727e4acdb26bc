import { type Note, noteText } from '@ctc/tuning'
import { useNavigation } from '@react-navigation/native'
import ActionButton from '@/components/ui/ActionButton'
import Notice from '@/components/ui/Notice'
import type { Plan } from '@/database/tables/plans'
import { t } from '@/lang/i18n'

interface PlanNotesProps {
  plan: Plan
  topic: Note['topic']
}

/** What the tune has to say about one tab or the parts, with a way to the camera where it asks for shots. */
const PlanNotes = ({ plan: { carId, notes }, topic }: PlanNotesProps) => {
  const navigation = useNavigation()

  return notes.filter((note) => note.topic === topic || note.pages?.some((page) => page === topic)).map((note) => (
    <Notice key={noteText(note, t)} message={noteText(note, t)}>
      {note.pages && (
        <ActionButton small kind="outline" icon="photo-camera" label={t('PLAN_SHOOT_PAGES')} onPress={() => navigation.navigate('Capture', { carId, pages: note.pages })} />
      )}
    </Notice>
  ))
}

export default PlanNotes
