import { StyleSheet, View } from 'react-native'
import HowItWorks from '@/components/onboarding/HowItWorks'
import Showcase from '@/components/onboarding/Showcase'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Notice from '@/components/ui/Notice'
import Screen from '@/components/ui/Screen'
import { space } from '@/config/theme.config'
import { usePreferences } from '@/context/PreferencesContext'
import { useCameraAccess } from '@/hooks/useCameraAccess'
import { t } from '@/lang/i18n'
import { TRIAL_DAYS } from '@/utils/trial'

const OnboardingScreen = () => {
  const { update } = usePreferences()
  const camera = useCameraAccess()

  // The app works whatever the answer, and a browser's question can stay open for good, so nothing waits for it.
  const start = () => {
    camera.ask().catch(console.warn)
    return update({ onboarded: true })
  }

  const footer = (
    <>
      <Notice icon="schedule" message={t('WELCOME_TRIAL', { days: TRIAL_DAYS })} />
      <ActionButton label={t('WELCOME_START')} onPress={start} />
    </>
  )

  return (
    <Screen title={t('WELCOME_TITLE')} footer={footer}>
      <View style={styles.content}>
        <Showcase />
        <HowItWorks />
        <AppText variant="caption">{t('INDEPENDENT')}</AppText>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.xs },
})

export default OnboardingScreen
