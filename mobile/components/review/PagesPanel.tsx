import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { PAGE_TYPES } from '@ctc/contract'
import type { CaptureReview } from '@ctc/tuning'
import { partition } from 'es-toolkit'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import Inline from '@/components/ui/Inline'
import Panel from '@/components/ui/Panel'
import { colors, space } from '@/config/theme.config'
import type { Shot } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import type { FieldEditorProps } from './FieldEditor'
import PageFold from './PageFold'

interface PagesPanelProps extends Omit<FieldEditorProps, 'row'> {
  review: CaptureReview<Shot>
  /** Typing is all that the player can have come for. */
  startsWhole: boolean
}

/** The pages that were read, each folded. Those that were not shot stay out of sight until they are asked for. */
const PagesPanel = ({ review: { others, used, waiting, isClear }, startsWhole, ...editor }: PagesPanelProps) => {
  const pages = PAGE_TYPES
    .map((page) => ({
      page,
      rows: others.filter((row) => row.page === page),
      shots: used.filter(({ readout }) => readout.pageType === page),
    }))
    .filter(({ page, rows, shots }) =>
      shots.length > 0 || (rows.length > 0 && waiting.every(({ hint }) => hint !== page)))
  const [read, unshot] = partition(pages, ({ shots }) => shots.length > 0)
  const [isWhole, setIsWhole] = useState(startsWhole || unshot.some(({ rows }) => rows.some(({ isTyped }) => isTyped)))
  const shown = isWhole ? [...read, ...unshot] : read

  return (
    <>
      {shown.length > 0 && (
        <Panel style={styles.panel}>
          <Inline style={styles.head}>
            {isClear && <Icon name="check-circle" color={colors.success} size={20} />}
            <AppText variant="label" role="heading" color={isClear ? colors.success : undefined} style={styles.words}>
              {t(isClear ? 'REVIEW_CLEAN' : 'REVIEW_PAGES', { count: read.length })}
            </AppText>
          </Inline>
          {shown.map((page) => <PageFold key={page.page} {...page} {...editor} />)}
        </Panel>
      )}
      {!isWhole && unshot.length > 0 && (
        <ActionButton small kind="text" label={t('REVIEW_TYPE_MORE')} onPress={() => setIsWhole(true)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: 0 },
  head: { paddingVertical: space.md },
  words: { flex: 1 },
})

export default PagesPanel
