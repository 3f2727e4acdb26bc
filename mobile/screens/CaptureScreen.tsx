import type { PageType } from '@ctc/contract'
import CaptureSession from '@/components/capture/CaptureSession'
import Pending from '@/components/ui/Pending'
import Screen from '@/components/ui/Screen'
import { useDraft } from '@/hooks/useDraft'
import { useScreenAwake } from '@/hooks/useScreenAwake'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'

/** These make a whole tune. The other tabs only refine it. */
const ENOUGH: PageType[] = ['stats', 'gearing']

const CaptureScreen = ({ route: { params } }: ScreenPropsOf<'Capture'>) => {
  const { data: draft, ...loading } = useDraft(params?.carId)
  useScreenAwake()

  return draft
    ? <CaptureSession draft={draft} asked={params?.pages ?? ENOUGH} />
    : <Screen title={t('CAPTURE_TITLE')}><Pending {...loading} /></Screen>
}

export default CaptureScreen
