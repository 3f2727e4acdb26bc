import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { FieldKey, PageType } from '@ctc/contract'
import { fieldLabel, type ReviewRow } from '@ctc/tuning'
import Thumbnail from '@/components/capture/Thumbnail'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Panel from '@/components/ui/Panel'
import { sizes, space } from '@/config/theme.config'
import type { Shot } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import { pageName } from '@/utils/pageText'
import FieldEditor, { type FieldEditorProps } from './FieldEditor'
import ReadRow from './ReadRow'

const unfoldLabel = (folded: ReviewRow[], shown: ReviewRow[]): string => {
  if (folded.length === 1) {
    return t('PAGE_TYPE_ONE', { field: fieldLabel(folded[0].field, t) })
  }
  return t(shown.length > 0 ? 'PAGE_TYPE_MORE' : 'PAGE_TYPE_IN')
}

interface PagePanelProps extends Omit<FieldEditorProps, 'row'> {
  page: PageType
  rows: ReviewRow<Shot>[]
  shots: Shot[]
}

/** One page's photos and fields. Fields that no shot gave stay folded away until the player wants to type them. */
const PagePanel = ({ page, rows, shots, ...editor }: PagePanelProps) => {
  const [unfolded, setUnfolded] = useState(() =>
    rows.some(({ state, confidence }) => state === 'entered' && confidence === undefined),
  )
  const [opened, setOpened] = useState<FieldKey[]>([])
  const open = useCallback((field: FieldKey) => setOpened((fields) => [...fields, field]), [])
  const isFolded = ({ field, state, confidence, error }: ReviewRow) =>
    state === 'blank' && !error && confidence === undefined && !unfolded && !opened.includes(field)
  const isOneLine = ({ field, state, error }: ReviewRow) =>
    (state === 'trusted' || state === 'locked') && !error && !opened.includes(field)
  const shown = rows.filter((row) => !isFolded(row))
  const folded = rows.filter(isFolded)
  const name = pageName(page)

  return (
    <Panel style={styles.panel}>
      <Inline wrap style={styles.head}>
        <AppText variant="heading" role="heading" style={styles.name}>{name}</AppText>
        {folded.length > 0 && (
          <ActionButton
            small
            kind="text"
            label={unfoldLabel(folded, shown)}
            spokenLabel={t('PAGE_TYPE_IN_NAMED', { page: name })}
            onPress={() => setUnfolded(true)}
          />
        )}
        {shots.map((shot) => <Thumbnail key={shot.id} shot={shot} />)}
      </Inline>
      {shown.map((row) =>
        isOneLine(row)
          ? (
              <ReadRow key={row.field} row={row} onEdit={open} />
            )
          : (
              <View key={row.field} style={styles.editor}>
                <FieldEditor row={row} autoFocus={opened.includes(row.field)} {...editor} />
              </View>
            ),
      )}
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: 0 },
  head: { minHeight: sizes.button, alignContent: 'center', paddingVertical: space.xs },
  name: { flexGrow: 1 },
  editor: { paddingTop: space.xs, paddingBottom: space.md },
})

export default PagePanel
