import AppText from '@/components/ui/AppText'
import Panel from '@/components/ui/Panel'
import { t } from '@/lang/i18n'
import { isUnanswered, type SheetRow } from '@/utils/sheetRows'
import CheckRow from './CheckRow'
import type { FieldEditorProps } from './FieldEditor'

interface CheckPanelProps extends Omit<FieldEditorProps, 'row'> {
  rows: SheetRow[]
  byHand: boolean
}

/** The fields that need the player: all that is missing or doubtful. */
const CheckPanel = ({ rows, byHand, ...editor }: CheckPanelProps) => {
  const count = rows.filter(isUnanswered).length
  return (
    <Panel heading={byHand ? t('CHECK_BY_HAND') : t('CHECK_HEADING', { count })}>
      {byHand && <AppText variant="caption">{t('HINT_STATS')}</AppText>}
      {rows.map((row) => <CheckRow key={row.field} row={row} {...editor} />)}
    </Panel>
  )
}

export default CheckPanel
