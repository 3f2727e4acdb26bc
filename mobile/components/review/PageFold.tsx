import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { PageType } from '@ctc/contract'
import { fieldLabel, type ReviewRow } from '@ctc/tuning'
import { partition } from 'es-toolkit'
import Thumbnail from '@/components/capture/Thumbnail'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import Inline from '@/components/ui/Inline'
import Tappable from '@/components/ui/Tappable'
import { colors, space } from '@/config/theme.config'
import type { Shot } from '@/hooks/useDraft'
import { useOpenedFields } from '@/hooks/useOpenedFields'
import { t } from '@/lang/i18n'
import { pageName } from '@/utils/pageText'
import FieldEditor, { type FieldEditorProps } from './FieldEditor'
import ReadRow from './ReadRow'

const summaryOf = (rows: ReviewRow[]): string => {
  const count = rows.filter(({ text }) => text !== '').length
  return count === 0 && rows.some(({ state }) => state === 'locked') ? t('FIELD_LOCKED') : t('PAGE_VALUES', { count })
}

interface PageFoldProps extends Omit<FieldEditorProps, 'row'> {
  page: PageType
  rows: ReviewRow<Shot>[]
  shots: Shot[]
}

/** One page on one line, which opens to its photos and fields. An error opens it too. */
const PageFold = ({ page, rows, shots, ...editor }: PageFoldProps) => {
  const [isOpen, setIsOpen] = useState(() => rows.some(({ isTyped }) => isTyped))
  const [showsBlanks, setShowsBlanks] = useState(() => rows.some((row) => row.isTyped && !row.confidence))
  const [opened, open] = useOpenedFields()
  if (!isOpen && rows.some(({ error }) => error)) {
    setIsOpen(true)
  }

  const [name, summary] = [pageName(page), summaryOf(rows)]
  const isBare = shots.length === 0 && rows.every(({ state }) => state === 'blank')
  const [shown, hidden] = partition(rows, ({ state, confidence, error }) =>
    state !== 'blank' || !!error || confidence !== undefined || showsBlanks || shots.length === 0)
  const isOneLine = ({ field, state, error }: ReviewRow) =>
    (state === 'trusted' || state === 'locked') && !error && !opened.includes(field)

  return (
    <View style={styles.page}>
      <Tappable
        label={isBare ? t('PAGE_TYPE_IN_NAMED', { page: name }) : t('FIELD_IS', { field: name, value: summary })}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.head}
      >
        <AppText variant={isOpen ? 'heading' : 'body'} style={styles.name}>{name}</AppText>
        <AppText variant="caption">{isBare ? t('PAGE_TYPE_IN') : summary}</AppText>
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} />
      </Tappable>
      {isOpen && shown.map((row) => isOneLine(row)
        ? <ReadRow key={row.field} row={row} onEdit={open} />
        : (
            <View key={row.field} style={styles.editor}>
              <FieldEditor row={row} autoFocus={opened.at(-1) === row.field} {...editor} />
            </View>
          ))}
      {isOpen && shots.length > 0 && (
        <Inline wrap style={styles.foot}>
          {shots.map((shot) => <Thumbnail key={shot.id} shot={shot} />)}
          {hidden.length > 0 && (
            <ActionButton
              small
              kind="text"
              label={t('PAGE_ADD', { count: hidden.length, field: fieldLabel(hidden[0].field, t) })}
              onPress={() => setShowsBlanks(true)}
            />
          )}
        </Inline>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { borderTopWidth: 1, borderColor: colors.border },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  editor: { paddingTop: space.xs, paddingBottom: space.md },
  foot: { paddingBottom: space.md },
})

export default PageFold
