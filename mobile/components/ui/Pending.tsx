import { ActivityIndicator, StyleSheet } from 'react-native'
import { colors } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import ActionButton from './ActionButton'
import EmptyState from './EmptyState'

interface PendingProps {
  failed: boolean
  reload: () => void
}

/** Stands in for stored data that is still loading, or could not be opened. */
const Pending = ({ failed, reload }: PendingProps) => failed
  ? (
      <EmptyState icon="storage" title={t('LOAD_FAILED')} message={t('LOAD_FAILED_HELP')}>
        <ActionButton label={t('TRY_AGAIN')} onPress={reload} />
      </EmptyState>
    )
  : <ActivityIndicator size="large" color={colors.primary} aria-label={t('WAITING')} style={styles.spinner} />

const styles = StyleSheet.create({
  spinner: { flex: 1 },
})

export default Pending
