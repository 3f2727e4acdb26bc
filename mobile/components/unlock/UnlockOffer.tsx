import { StyleSheet } from 'react-native'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import EmptyState from '@/components/ui/EmptyState'
import Icon from '@/components/ui/Icon'
import Inline from '@/components/ui/Inline'
import Panel from '@/components/ui/Panel'
import Screen from '@/components/ui/Screen'
import { colors } from '@/config/theme.config'
import { useUnlock } from '@/context/UnlockContext'
import { useTrialStatus } from '@/hooks/useTrialStatus'
import { t } from '@/lang/i18n'

const FEATURES = ['PAYWALL_CAPTURE', 'PAYWALL_TUNES', 'PAYWALL_TELEMETRY', 'PAYWALL_LUNCH_RUN'] as const

interface UnlockOfferProps {
  onUnlocked?: () => void
}

const UnlockOffer = ({ onUnlocked }: UnlockOfferProps) => {
  const { purchase, restore } = useUnlock()
  const trialStatus = useTrialStatus()

  const unlockBy = (request: () => Promise<boolean>) => async () => {
    if (await request()) {
      onUnlocked?.()
    }
  }

  const footer = (
    <>
      <ActionButton label={t('PAYWALL_BUY')} onPress={unlockBy(purchase)} />
      <ActionButton small kind="text" label={t('PAYWALL_RESTORE')} onPress={unlockBy(restore)} />
    </>
  )

  return (
    <Screen title={t('PAYWALL_TITLE')} footer={footer}>
      <EmptyState icon="lock-open" title={trialStatus} message={t('PAYWALL_OFFER')} />
      <Panel>
        {FEATURES.map((feature) => (
          <Inline key={feature}>
            <Icon name="check" color={colors.success} />
            <AppText style={styles.feature}>{t(feature)}</AppText>
          </Inline>
        ))}
      </Panel>
      <AppText variant="caption" centered>{t('PAYWALL_KEPT')}</AppText>
      <AppText variant="caption" centered>{t('PAYWALL_NO_CHARGE')}</AppText>
    </Screen>
  )
}

const styles = StyleSheet.create({
  feature: { flex: 1 },
})

export default UnlockOffer
