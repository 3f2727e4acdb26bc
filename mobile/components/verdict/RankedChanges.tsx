import { isLive } from '@ctc/telemetry'
import AppText from '@/components/ui/AppText'
import Notice from '@/components/ui/Notice'
import { t } from '@/lang/i18n'
import type { JudgedReport } from '@/services/RunService'
import { gapText, tabsText } from '@/utils/runText'
import AdviceCard from './AdviceCard'
import ShootPages from './ShootPages'
import WithheldAdvice from './WithheldAdvice'

interface RankedChangesProps {
  report: JudgedReport
}

const RankedChanges = ({ report }: RankedChangesProps) => {
  if (!report.advice) {
    return <Notice tone="caution" message={t('VERDICT_VERSION_DAMAGED')} />
  }
  const { run: { carId, demo }, verdict: { gap }, advice: { offers, from, unread, withheld } } = report

  return (
    <>
      <AppText variant="heading" role="heading">{t('VERDICT_CHANGES')}</AppText>
      {offers.length + unread.length + withheld.length === 0 && (
        <Notice message={gap ? gapText(gap) : t('VERDICT_NO_CHANGES')} />
      )}
      {demo && offers.some(isLive) && <Notice tone="caution" message={t('DEMO_CHANGES')} />}
      {offers.filter(isLive).length > 1 && <AppText variant="caption">{t('VERDICT_APPLY_HELP')}</AppText>}
      {offers.map((offer, index) => (
        <AdviceCard key={offer.advice.key} carId={carId} offer={offer} rank={index + 1} from={from} />
      ))}
      <WithheldAdvice advice={report.advice} />
      {unread.length > 0 && (
        <Notice message={t('VERDICT_UNREAD', { tabs: tabsText(unread) })}>
          <ShootPages carId={carId} pages={unread} />
        </Notice>
      )}
    </>
  )
}

export default RankedChanges
