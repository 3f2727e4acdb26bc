import { partition } from 'es-toolkit'
import CarryOnPrompt from '@/components/capture/CarryOnPrompt'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Panel from '@/components/ui/Panel'
import Pending from '@/components/ui/Pending'
import Prompt from '@/components/ui/Prompt'
import Screen from '@/components/ui/Screen'
import type { GarageCar } from '@/database/tables/cars'
import type { OpenDraft } from '@/hooks/useDraft'
import { useReviewSave } from '@/hooks/useReviewSave'
import { useReviewTarget } from '@/hooks/useReviewTarget'
import { t } from '@/lang/i18n'
import { carName } from '@/utils/carText'
import { editingOf } from '@/utils/rowEditing'
import BuildPanel from './BuildPanel'
import CarFigures from './CarFigures'
import CarPanel from './CarPanel'
import CheckPanel from './CheckPanel'
import PagesPanel from './PagesPanel'
import ReviewNotices from './ReviewNotices'

interface ReviewFormProps {
  title: string
  capture: OpenDraft
  /** Newest first. */
  garage: GarageCar[]
  byName: boolean | undefined
}

/** What else a save does, which the player confirms by pressing the button. */
const saveDetail = ({ review: { toCheck, problems } }: OpenDraft): string | undefined => {
  const count = problems.filter(({ kind }) => kind === 'failed').length
  if (count > 0) {
    return t('REVIEW_SAVE_UNREAD', { count })
  }
  return toCheck.some(({ state }) => state === 'stock') ? t('REVIEW_SAVE_STOCK') : undefined
}

const ReviewForm = ({ title, capture, garage, byName }: ReviewFormProps) => {
  const { draft, loading, ...target } = useReviewTarget(capture, garage)
  const { save, refused, saved, unchecked, saveAnyway, cancel } = useReviewSave(draft, capture.owned?.car.id)
  const { owned, review } = draft
  const { used, waiting, toCheck } = review
  const editor = { editing: editingOf(draft), strict: refused }

  // The draft is gone once saved, and its blank form must not flash while the screen slides away.
  if (saved) {
    return <Screen title={title}>{null}</Screen>
  }

  const saveButton = waiting.length > 0
    ? <ActionButton disabled label={t('REVIEW_READING', { count: waiting.length })} onPress={save} />
    : <ActionButton label={t(owned ? 'REVIEW_UPDATE' : 'REVIEW_SAVE')} detail={saveDetail(draft)} onPress={save} />

  // While the stats may still be on their way, the player is not asked to type them.
  const awaitsStats = waiting.length > 0 && used.every(({ readout }) => readout.pageType !== 'stats')
  const asked = toCheck.filter(({ page, state }) => !awaitsStats || page !== 'stats' || state !== 'blank')
  const byHand = !owned && !awaitsStats && used.length === 0
  // What an unread tab leaves open is no figure of the car's.
  const [toType, toCompare] = partition(asked, ({ page, shot }) => byHand && (page === 'stats' || !shot))
  const figures = <CarFigures review={review} />

  return (
    <Screen title={title} footer={!loading && saveButton}>
      {capture.owned && <Panel heading={carName(capture.owned.car)}>{figures}</Panel>}
      {!capture.owned && !awaitsStats && (
        <CarPanel draft={capture} usualGame={garage.at(0)?.game} strict={refused} autoFocus={byName}>
          {figures}
        </CarPanel>
      )}
      {target.builds.length > 0 && <BuildPanel {...target} />}
      {loading
        ? <Pending {...loading} />
        : (
            <>
              <ReviewNotices draft={draft} />
              {toType.length > 0 && <CheckPanel byHand rows={toType} {...editor} />}
              {toCompare.length > 0 && <CheckPanel rows={toCompare} {...editor} />}
              <PagesPanel review={review} startsWhole={!byName && draft.shots.length === 0} {...editor} />
            </>
          )}
      {unchecked.length > 0 && (
        <Prompt
          title={t('UNCHECKED_QUESTION', { count: unchecked.length })}
          message={t('UNCHECKED_DETAIL')}
          confirmLabel={t('UNCHECKED_CONFIRM')}
          onConfirm={saveAnyway}
          onCancel={cancel}
        >
          {unchecked.map((line) => <AppText key={line} variant="heading">{line}</AppText>)}
        </Prompt>
      )}
      {byName && <CarryOnPrompt atAnyAge draft={capture} onDiscard={capture.discard} />}
    </Screen>
  )
}

export default ReviewForm
