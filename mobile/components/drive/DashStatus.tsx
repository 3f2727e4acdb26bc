import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import ActionButton from '@/components/ui/ActionButton'
import Inline from '@/components/ui/Inline'
import { space } from '@/config/theme.config'
import { useConnection } from '@/hooks/useConnection'
import { t } from '@/lang/i18n'
import { source } from '@/services/UdpService'
import ConnectionHelp from './ConnectionHelp'
import ConnectionLight from './ConnectionLight'

interface DashStatusProps {
  /** Stands beside the light. */
  children: ReactNode
  /** Offered while the game is not heard. */
  onSetUp?: () => void
}

/** The connection, above the gauges. It holds its own state, so that a changing count renders nothing else. */
const DashStatus = ({ children, onSetUp }: DashStatusProps) => {
  const link = useConnection()

  return (
    <View style={styles.status}>
      <Inline style={styles.line}>
        <ConnectionLight link={link} />
        {onSetUp && link.state === 'WAITING' && !source.demo && (
          <ActionButton small kind="text" label={t('LINK_SET_UP')} onPress={onSetUp} />
        )}
        {children}
      </Inline>
      <ConnectionHelp state={link.state} />
    </View>
  )
}

const styles = StyleSheet.create({
  status: { gap: space.sm },
  line: { minHeight: space.xl },
})

export default DashStatus
