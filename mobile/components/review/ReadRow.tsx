import { memo } from 'react'
import { StyleSheet } from 'react-native'
import type { FieldKey } from '@ctc/contract'
import { fieldLabel, type ReviewRow } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import Tappable from '@/components/ui/Tappable'
import { colors, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import { percentOf, printedOf } from '@/utils/fieldText'
import RowBadge from './RowBadge'

interface ReadRowProps {
  row: ReviewRow
  onEdit: (field: FieldKey) => void
}

/** A field that needs no look, on one line. */
const ReadRow = ({ row, onEdit }: ReadRowProps) => {
  const field = fieldLabel(row.field, t)
  const locked = row.state === 'locked'
  const words = { field, value: printedOf(row), percent: percentOf(row.confidence ?? 0) }
  const label = locked ? t('EDIT_LOCKED', words) : t(row.state === 'stock' ? 'EDIT_STOCK' : 'EDIT_READ', words)

  return (
    <Tappable label={label} onPress={() => onEdit(row.field)} style={styles.row}>
      <AppText style={styles.name}>{field}</AppText>
      {!locked && <AppText variant="heading">{printedOf(row)}</AppText>}
      <RowBadge row={row} />
      <Icon name="edit" size={16} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  name: { flex: 1 },
})

const SHOWN = ['field', 'text', 'unit', 'state', 'confidence'] as const

// Every keystroke in Review makes all its rows anew, and drawing forty of them again would lag the keyboard.
export default memo(ReadRow, (a, b) => a.onEdit === b.onEdit && SHOWN.every((key) => a.row[key] === b.row[key]))
