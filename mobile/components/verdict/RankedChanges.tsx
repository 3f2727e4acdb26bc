import AppText from '@/components/ui/AppText'
import Notice from '@/components/ui/Notice'
import { t } from '@/lang/i18n'
import type { JudgedReport } from '@/services/RunService'
import { gapText } from '@/utils/runText'
import AdviceCard from './AdviceCard'

/** Whether a verdict's changes can still be made, and if not, why. */
export type Standing = 'OPEN' | 'NO_CHANGES' | 'ALREADY_SET' | 'OTHER_BUILD'

interface RankedChangesProps {
  report: JudgedReport
  standing: Standing
}

const RankedChanges = ({ report: { verdict: { changes, gap }, setup }, standing }: RankedChangesProps) => (
  <>
    <AppText variant="heading" role="heading">{t('VERDICT_CHANGES')}</AppText>
    {standing !== 'OPEN' && <Notice message={gap ? gapText(gap) : t(`VERDICT_${standing}`)} />}
    {standing === 'OPEN' && changes.length > 1 && <AppText variant="caption">{t('VERDICT_APPLY_HELP')}</AppText>}
    {changes.map((advice, index) => (
      <AdviceCard key={advice.key} advice={advice} rank={index + 1} setup={setup} applicable={standing === 'OPEN'} />
    ))}
  </>
)

export default RankedChanges
