import { View } from 'react-native'
import { isUnanswered, type ReviewRow } from '@ctc/tuning'
import { sortBy } from 'es-toolkit'
import AppText from '@/components/ui/AppText'
import Panel from '@/components/ui/Panel'
import { useOpenedFields } from '@/hooks/useOpenedFields'
import { t } from '@/lang/i18n'
import CheckRow from './CheckRow'
import type { FieldEditorProps } from './FieldEditor'
import ReadRow from './ReadRow'

interface CheckPanelProps extends Omit<FieldEditorProps, 'row'> {
  rows: FieldEditorProps['row'][]
  byHand?: boolean
}

/** The fields that need the player: all that is missing, doubtful or taken from the car lists. */
const CheckPanel = ({ rows, byHand, ...editor }: CheckPanelProps) => {
  const [opened, open] = useOpenedFields()
  const count = rows.filter(isUnanswered).length
  const hasStock = rows.some(({ state }) => state === 'stock')
  const heading = byHand ? t('CHECK_BY_HAND') : t('CHECK_HEADING', { count })
  // The lists cannot know which game the player has, so that choice stays in view.
  const ordered = sortBy(rows, [({ field }) => hasStock && field === 'game' ? 0 : 1])
  const isOneLine = ({ field, state }: ReviewRow) => state === 'stock' && field !== 'game' && !opened.includes(field)

  return (
    <Panel heading={hasStock && (byHand || count === 0) ? t('CHECK_STOCK') : heading}>
      {(hasStock || byHand) && (
        <AppText variant="caption">{t(hasStock ? 'CHECK_STOCK_HELP' : 'CHECK_BY_HAND_HELP')}</AppText>
      )}
      <View>
        {ordered.map((row) => isOneLine(row)
          ? <ReadRow key={row.field} row={row} onEdit={open} />
          : <CheckRow key={row.field} row={row} autoFocus={opened.at(-1) === row.field} {...editor} />)}
      </View>
    </Panel>
  )
}

export default CheckPanel
