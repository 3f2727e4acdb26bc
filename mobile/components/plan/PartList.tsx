import { Fragment } from 'react'
import { type PartAdvice, textKey } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import { colors } from '@/config/theme.config'
import type { PlanActions } from '@/hooks/useCarPlan'
import { t } from '@/lang/i18n'
import PartRow from './PartRow'

interface PartListProps {
  /** In the shop's order. */
  parts: PartAdvice[]
  replan: PlanActions['replan']
}

/** Parts under the names of the shop's sections. */
const PartList = ({ parts, replan }: PartListProps) => parts.map((advice, index) => (
  <Fragment key={advice.part}>
    {advice.section !== parts[index - 1]?.section && (
      <AppText variant="label" role="heading" color={colors.primaryText}>
        {t(textKey('SECTION', advice.section))}
      </AppText>
    )}
    <PartRow advice={advice} replan={replan} />
  </Fragment>
))

export default PartList
