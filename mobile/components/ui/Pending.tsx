import { use } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { reloadAppAsync } from 'expo'
import DeleteEverything from '@/components/storage/DeleteEverything'
import DeleteThing from '@/components/storage/DeleteThing'
import { colors } from '@/config/theme.config'
import { SubjectContext } from '@/context/SubjectContext'
import { DamagedError, faultOf } from '@/database/errors'
import { t } from '@/lang/i18n'
import ActionButton from './ActionButton'
import EmptyState from './EmptyState'

interface PendingProps {
  error: unknown
  reload: () => void
}

/** Stands in for stored data that is still loading, or says why it could not be opened. */
const Pending = ({ error, reload }: PendingProps) => {
  const subject = use(SubjectContext)

  if (error instanceof DamagedError) {
    return (
      <EmptyState icon="broken-image" title={t(`DAMAGED_${error.thing.kind}`)} message={t('DAMAGED_HELP')}>
        <DeleteThing thing={error.thing} onDeleted={reload} />
      </EmptyState>
    )
  }
  if (error) {
    const fault = faultOf(error)
    // In a browser, SQLite never tries a second time for a file that another tab held.
    const retry = fault === 'IN_USE' ? () => reloadAppAsync() : reload
    return (
      <EmptyState icon="storage" title={t('LOAD_FAILED')} message={t(`FAULT_${fault}`)}>
        <ActionButton label={t('TRY_AGAIN')} onPress={retry} />
        {fault === 'CORRUPT' && <DeleteEverything onDeleted={reload} />}
        {fault === 'UNKNOWN' && subject && <DeleteThing thing={subject} onDeleted={reload} />}
      </EmptyState>
    )
  }
  return <ActivityIndicator size="large" color={colors.primary} aria-label={t('WAITING')} style={styles.spinner} />
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
})

export default Pending
