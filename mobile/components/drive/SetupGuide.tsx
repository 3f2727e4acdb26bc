import { StyleSheet } from 'react-native'
import PortField from '@/components/PortField'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import { colors } from '@/config/theme.config'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import { source } from '@/services/UdpService'
import GuideStep from './GuideStep'

/** FH6 takes its own sending port from this range, and its maker advises listening elsewhere. */
const FH6_OWN_PORTS = { min: 5200, max: 5300 }
const FH6_PORT = FH6_OWN_PORTS.max + 1

interface SetupGuideProps {
  address?: string
  isFh6: boolean
}

const SetupGuide = ({ address, isFh6 }: SetupGuideProps) => {
  const { port, update } = usePreferences()

  return (
    <>
      <GuideStep number={1} title={t('GUIDE_SWITCH_ON')}>
        <AppText>{t('GUIDE_SWITCH_ON_HOW')}</AppText>
      </GuideStep>
      <GuideStep number={2} title={t('GUIDE_ADDRESS')}>
        <AppText>
          {t(address ? 'GUIDE_ADDRESS_HOW' : source.demo ? 'GUIDE_ADDRESS_BROWSER' : 'GUIDE_ADDRESS_NONE')}
        </AppText>
        {address && (
          <AppText variant="figure" color={colors.primaryText} selectable style={styles.address}>
            {address}
          </AppText>
        )}
      </GuideStep>
      <GuideStep number={3} title={t('GUIDE_PORT')}>
        <PortField />
        {isFh6 && port >= FH6_OWN_PORTS.min && port <= FH6_OWN_PORTS.max && (
          <>
            <AppText variant="caption">{t('GUIDE_FH6_PORT', FH6_OWN_PORTS)}</AppText>
            <ActionButton
              small
              kind="outline"
              label={t('GUIDE_USE_PORT', { port: FH6_PORT })}
              onPress={() => update({ port: FH6_PORT })}
            />
          </>
        )}
      </GuideStep>
      <GuideStep number={4} title={t('GUIDE_DRIVE')}>
        <AppText>{t('GUIDE_DRIVE_HOW')}</AppText>
        <AppText variant="caption">{t('GUIDE_TROUBLE')}</AppText>
      </GuideStep>
    </>
  )
}

const styles = StyleSheet.create({
  // The longest address must fit the narrowest phone on one line.
  address: { fontSize: 28 },
})

export default SetupGuide
