import { StyleSheet, View } from 'react-native'
import type { ReactNode } from 'react'
import Row from '@/components/ui/Row'
import { space } from '@/config/theme.config'
import { useConnection } from '@/hooks/useConnection'
import ConnectionHelp from './ConnectionHelp'
import ConnectionLight from './ConnectionLight'

interface DashStatusProps {
  /** Stands beside the light. */
  children: ReactNode
}

/** The connection, above the gauges. It holds its own state, so that a changing count renders nothing else. */
const DashStatus = ({ children }: DashStatusProps) => {
  const link = useConnection()

  return (
    <View style={styles.status}>
      <Row style={styles.line}>
        <ConnectionLight link={link} />
        {children}
      </Row>
      <ConnectionHelp state={link.state} />
    </View>
  )
}

const styles = StyleSheet.create({
  status: { gap: space.sm },
  line: { minHeight: space.xl },
})

export default DashStatus
