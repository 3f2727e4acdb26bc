import { StyleSheet } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import LinkRow from '@/components/ui/LinkRow'
import Panel from '@/components/ui/Panel'
import { space } from '@/config/theme.config'
import { useUnlock } from '@/context/UnlockContext'
import { useTrialStatus } from '@/hooks/useTrialStatus'
import { t } from '@/lang/i18n'

interface GarageBannersProps {
  hasCapture: boolean
}

/** Above the cars: the trial, and a capture that was left unfinished. */
const GarageBanners = ({ hasCapture }: GarageBannersProps) => {
  const navigation = useNavigation()
  const { entitlement } = useUnlock()
  const trialStatus = useTrialStatus()

  return (
    <>
      {!entitlement.unlocked && (
        <Panel style={styles.banner}>
          <LinkRow icon="schedule" label={trialStatus} onPress={() => navigation.navigate('Paywall')} />
        </Panel>
      )}
      {hasCapture && (
        <Panel style={styles.banner}>
          <LinkRow
            icon="photo-camera"
            label={t('GARAGE_RESUME')}
            detail={t('GARAGE_RESUME_HELP')}
            onPress={() => navigation.navigate('Capture')}
          />
        </Panel>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  banner: { marginBottom: space.md, paddingVertical: 0 },
})

export default GarageBanners
