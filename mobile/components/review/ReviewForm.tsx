import { PAGE_TYPES } from '@ctc/contract'
import { union } from 'es-toolkit'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Screen from '@/components/ui/Screen'
import type { OpenDraft } from '@/hooks/useDraft'
import { useReviewSave } from '@/hooks/useReviewSave'
import { t } from '@/lang/i18n'
import { carName } from '@/utils/carText'
import { editingOf } from '@/utils/rowEditing'
import { pageOf } from '@/utils/shotText'
import CarPanel from './CarPanel'
import CheckPanel from './CheckPanel'
import PagePanel from './PagePanel'
import ReviewNotices from './ReviewNotices'
import SavePrompt from './SavePrompt'

interface ReviewFormProps {
  draft: OpenDraft
}

/** What else a save does, which the player confirms by pressing the button. */
const saveDetail = ({ review: { toCheck, problems } }: OpenDraft): string | undefined => {
  const count = problems.filter(({ kind }) => kind === 'failed').length
  if (count > 0) {
    return t('REVIEW_SAVE_UNREAD', { count })
  }
  return toCheck.some(({ state }) => state === 'stock') ? t('REVIEW_SAVE_STOCK') : undefined
}

const ReviewForm = ({ draft }: ReviewFormProps) => {
  const { save, refused, saved, question, cancel } = useReviewSave(draft)
  const { owned, review: { used, waiting, toCheck, others } } = draft
  const editor = { editing: editingOf(draft), strict: refused }

  // The draft is gone once saved, and its blank form must not flash while the screen slides away.
  if (saved) {
    return <Screen title={t('REVIEW_TITLE')}>{null}</Screen>
  }

  const saveButton = waiting.length > 0
    ? <ActionButton disabled label={t('REVIEW_READING', { count: waiting.length })} onPress={save} />
    : <ActionButton label={t(owned ? 'REVIEW_UPDATE' : 'REVIEW_SAVE')} detail={saveDetail(draft)} onPress={save} />

  const readPages = PAGE_TYPES.filter((page) => used.some((shot) => pageOf(shot) === page))
  // While the stats may still be on their way, the player is not asked to type them.
  const awaitsStats = waiting.length > 0 && !readPages.includes('stats')
  const asked = toCheck.filter(({ page, state }) => !awaitsStats || page !== 'stats' || state !== 'blank')
  const byHand = !owned && used.length === 0
  const check = asked.length > 0 && <CheckPanel key="check" rows={asked} byHand={byHand} {...editor} />
  const car = !owned && !awaitsStats && <CarPanel key="car" draft={draft} strict={refused} />

  const pages = union(readPages, PAGE_TYPES).map((page) => {
    const rows = others.filter((row) => row.page === page)
    const shots = used.filter((shot) => pageOf(shot) === page)
    const isAwaited = shots.length === 0 && waiting.some(({ hint }) => hint === page)
    return !isAwaited && rows.length + shots.length > 0
      && <PagePanel key={page} page={page} rows={rows} shots={shots} {...editor} />
  })

  return (
    <Screen title={t('REVIEW_TITLE')} footer={saveButton}>
      {owned && <AppText variant="title" role="heading">{carName(owned.car)}</AppText>}
      <ReviewNotices draft={draft} />
      {used.length > 0 ? [check, car] : [car, check]}
      {pages}
      <AppText variant="caption" centered>{t(owned ? 'REVIEW_FOOTNOTE_UPDATE' : 'REVIEW_FOOTNOTE')}</AppText>
      {question && <SavePrompt question={question} onCancel={cancel} />}
    </Screen>
  )
}

export default ReviewForm
