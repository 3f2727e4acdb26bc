import type { Gap } from '@ctc/telemetry'
import { t } from '@/lang/i18n'
import { gapText } from '@/utils/runText'
import GoDrive from './GoDrive'

interface GapPromptProps {
  carId: string
  /** Left out, it is the dyno curve itself that is missing. */
  gap?: Gap
}

/** Says what to drive before the car can be simulated. */
const GapPrompt = ({ carId, gap = { key: 'NO_DYNO' } }: GapPromptProps) => (
  <GoDrive carId={carId} title={t(gap.key === 'NO_DYNO' ? 'GAP_TITLE' : 'GAP_TITLE_MORE')} message={gapText(gap)} />
)

export default GapPrompt
