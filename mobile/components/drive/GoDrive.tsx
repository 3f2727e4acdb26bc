import { useNavigation } from '@react-navigation/native'
import ActionButton from '@/components/ui/ActionButton'
import EmptyState from '@/components/ui/EmptyState'
import { t } from '@/lang/i18n'

interface GoDriveProps {
  carId: string
  title: string
  /** What to drive. */
  message: string
}

/** Stands in for anything that needs more driving first. */
const GoDrive = ({ carId, title, message }: GoDriveProps) => {
  const navigation = useNavigation()

  return (
    <EmptyState icon="speed" title={title} message={message}>
      <ActionButton
        kind="outline"
        label={t('OPEN_LIVE_DASH')}
        onPress={() => navigation.navigate('LiveDash', { carId }, { pop: true })}
      />
    </EmptyState>
  )
}

export default GoDrive
