import ReviewForm from '@/components/review/ReviewForm'
import Pending from '@/components/ui/Pending'
import Screen from '@/components/ui/Screen'
import { useDraft } from '@/hooks/useDraft'
import { useStored } from '@/hooks/useStored'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'
import * as GarageService from '@/services/GarageService'

const ReviewReadoutScreen = ({ route: { params } }: ScreenPropsOf<'ReviewReadout'>) => {
  const draft = useDraft(params?.carId)
  const garage = useStored(GarageService.listCars)
  const title = t(params?.byName ? 'REVIEW_TITLE_BY_NAME' : 'REVIEW_TITLE')
  return draft.data && garage.data
    ? <ReviewForm title={title} capture={draft.data} garage={garage.data} byName={params?.byName} />
    : <Screen title={title}><Pending {...draft.data ? garage : draft} /></Screen>
}

export default ReviewReadoutScreen
