import type { TuningPage } from '@ctc/contract'
import { useNavigation } from '@react-navigation/native'
import ActionButton from '@/components/ui/ActionButton'
import { t } from '@/lang/i18n'

interface ShootPagesProps {
  carId: string
  pages: TuningPage[]
}

/** Opens Capture for the tabs that some advice needs. */
const ShootPages = ({ carId, pages }: ShootPagesProps) => {
  const navigation = useNavigation()

  return (
    <ActionButton
      small
      kind="outline"
      icon="photo-camera"
      label={t(pages.length > 1 ? 'ADVICE_SHOOT_TABS' : 'ADVICE_SHOOT_TAB')}
      onPress={() => navigation.navigate('Capture', { carId, pages })}
    />
  )
}

export default ShootPages
