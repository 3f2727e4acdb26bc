import { isUnanswered } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Panel from '@/components/ui/Panel'
import { t } from '@/lang/i18n'
import CheckRow from './CheckRow'
import type { FieldEditorProps } from './FieldEditor'

interface CheckPanelProps extends Omit<FieldEditorProps, 'row'> {
  rows: FieldEditorProps['row'][]
  byHand: boolean
}

/** The fields that need the player: all that is missing, doubtful or taken from the car lists. */
const CheckPanel = ({ rows, byHand, ...editor }: CheckPanelProps) => {
  const count = rows.filter(isUnanswered).length
  const hasStock = rows.some(({ state }) => state === 'stock')
  const heading = hasStock && count === 0 ? t('CHECK_STOCK') : t('CHECK_HEADING', { count })
  return (
    <Panel heading={byHand ? t('CHECK_BY_HAND') : heading}>
      {byHand && <AppText variant="caption">{t('CHECK_BY_HAND_HELP')}</AppText>}
      {hasStock && <AppText variant="caption">{t('CHECK_STOCK_HELP')}</AppText>}
      {rows.map((row) => <CheckRow key={row.field} row={row} {...editor} />)}
    </Panel>
  )
}

export default CheckPanel
