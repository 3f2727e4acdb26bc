import ReviewForm from '@/components/review/ReviewForm'
import Pending from '@/components/ui/Pending'
import Screen from '@/components/ui/Screen'
import { useDraft } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'

const ReviewReadoutScreen = ({ route: { params } }: ScreenPropsOf<'ReviewReadout'>) => {
  const { data: draft, ...loading } = useDraft(params?.carId)
  return draft ? <ReviewForm draft={draft} /> : <Screen title={t('REVIEW_TITLE')}><Pending {...loading} /></Screen>
}

export default ReviewReadoutScreen
