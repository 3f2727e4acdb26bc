import { StyleSheet, View } from 'react-native'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import { colors, radius } from '@/config/theme.config'
import { usePreferences } from '@/context/PreferencesContext'
import type { Link } from '@/hooks/useConnection'
import { t } from '@/lang/i18n'
import { source } from '@/services/UdpService'

const LAMP_SIZE = 16
const LAMPS = { GREY: colors.outline, AMBER: colors.amber, GREEN: colors.success }

interface ConnectionLightProps {
  link: Link
}

const ConnectionLight = ({ link: { state, light, dropped } }: ConnectionLightProps) => {
  const { port } = usePreferences()

  return (
    <Inline aria-live="polite" style={styles.line}>
      <View
        accessible
        role="img"
        aria-label={t(`LIGHT_${light}`)}
        style={[styles.lamp, { backgroundColor: LAMPS[light] }]}
      />
      <View style={styles.words}>
        <AppText variant="label">{t(source.demo ? 'LINK_DEMO' : `LINK_${state}`, { port })}</AppText>
        {dropped > 0 && <AppText variant="caption" aria-live="off">{t('LINK_DROPPED', { count: dropped })}</AppText>}
      </View>
    </Inline>
  )
}

const styles = StyleSheet.create({
  line: { flex: 1 },
  lamp: { width: LAMP_SIZE, height: LAMP_SIZE, borderRadius: radius.round },
  words: { flex: 1 },
})

export default ConnectionLight
