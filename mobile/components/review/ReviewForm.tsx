import { PAGE_TYPES } from '@ctc/contract'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Screen from '@/components/ui/Screen'
import { useCarChoice } from '@/hooks/useCarChoice'
import type { OpenDraft } from '@/hooks/useDraft'
import { useReviewSave } from '@/hooks/useReviewSave'
import { useReviewSheet } from '@/hooks/useReviewSheet'
import { t } from '@/lang/i18n'
import { isPlaced, pageOf } from '@/utils/shotProblems'
import CarPanel from './CarPanel'
import CheckPanel from './CheckPanel'
import PagePanel from './PagePanel'
import ReviewNotices from './ReviewNotices'
import SavePrompt from './SavePrompt'

interface ReviewFormProps {
  draft: OpenDraft
}

const ReviewForm = ({ draft }: ReviewFormProps) => {
  const { sheet, editing } = useReviewSheet(draft)
  const choosing = useCarChoice(draft)
  const { save, refused, saved, question, cancel } = useReviewSave(draft, sheet, choosing.identity)
  const { owned, usable, waiting, merged } = draft
  const editor = { editing, strict: refused }

  // The draft is gone once saved, and its blank form must not flash while the screen slides away.
  if (saved) {
    return <Screen title={t('REVIEW_TITLE')}>{null}</Screen>
  }

  const saveButton = waiting.length > 0
    ? <ActionButton disabled label={t('REVIEW_READING', { count: waiting.length })} onPress={save} />
    : <ActionButton label={t(owned ? 'REVIEW_UPDATE' : 'REVIEW_SAVE')} onPress={save} />

  // While the stats may still be on their way, the player is not asked to type them.
  const awaitsStats = waiting.length > 0 && !merged.pages.includes('stats')
  const toCheck = sheet.toCheck.filter(({ page, state }) => !awaitsStats || page !== 'stats' || state !== 'blank')
  const check = toCheck.length > 0 && <CheckPanel key="check" rows={toCheck} byHand={usable.length === 0} {...editor} />
  const car = !owned && !awaitsStats && (
    <CarPanel key="car" choosing={choosing} matched={merged.pages.length > 0} strict={refused} />
  )

  const pages = [...merged.pages, ...PAGE_TYPES.filter((page) => !merged.pages.includes(page))].map((page) => {
    const rows = sheet.others.filter((row) => row.page === page)
    const shots = usable.filter((shot) => isPlaced(shot) && pageOf(shot) === page)
    const isAwaited = !merged.pages.includes(page) && waiting.some(({ hint }) => hint === page)
    return (
      !isAwaited
      && rows.length + shots.length > 0 && <PagePanel key={page} page={page} rows={rows} shots={shots} {...editor} />
    )
  })

  return (
    <Screen title={t('REVIEW_TITLE')} footer={saveButton}>
      {owned && <AppText variant="title" role="heading">{owned.car.gameCarName}</AppText>}
      <ReviewNotices draft={draft} clean={sheet.toCheck.length === 0} />
      {merged.pages.length > 0 ? [check, car] : [car, check]}
      {pages}
      <AppText variant="caption" centered>{t(owned ? 'REVIEW_FOOTNOTE_UPDATE' : 'REVIEW_FOOTNOTE')}</AppText>
      {question && <SavePrompt question={question} onCancel={cancel} />}
    </Screen>
  )
}

export default ReviewForm
