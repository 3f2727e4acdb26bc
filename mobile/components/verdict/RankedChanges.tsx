import { isLive, isSymptom } from '@ctc/telemetry'
import AppText from '@/components/ui/AppText'
import Notice from '@/components/ui/Notice'
import { t } from '@/lang/i18n'
import type { JudgedReport } from '@/services/RunService'
import { gapText, tabsText } from '@/utils/runText'
import AdviceCard from './AdviceCard'
import ShootPages from './ShootPages'

interface RankedChangesProps {
  report: JudgedReport
}

const whyNone = ({ verdict: { gap, tips } }: JudgedReport) =>
  gap ? gapText(gap) : t(tips.some(({ key }) => isSymptom(key)) ? 'VERDICT_NO_CURE' : 'VERDICT_NO_CHANGES')

const RankedChanges = ({ report }: RankedChangesProps) => {
  if (!report.advice) {
    return <Notice tone="caution" message={t('VERDICT_VERSION_DAMAGED')} />
  }
  const { run: { carId, demo }, advice: { offers, from, unread } } = report

  return (
    <>
      <AppText variant="heading" role="heading">{t('VERDICT_CHANGES')}</AppText>
      {offers.length + unread.length === 0 && <Notice message={whyNone(report)} />}
      {demo && offers.some(isLive) && <Notice tone="caution" message={t('DEMO_CHANGES')} />}
      {offers.filter(isLive).length > 1 && <AppText variant="caption">{t('VERDICT_APPLY_HELP')}</AppText>}
      {offers.map((offer, index) => (
        <AdviceCard key={offer.advice.key} carId={carId} offer={offer} rank={index + 1} from={from} />
      ))}
      {unread.length > 0 && (
        <Notice message={t('VERDICT_UNREAD', { tabs: tabsText(unread) })}>
          <ShootPages carId={carId} pages={unread} />
        </Notice>
      )}
    </>
  )
}

export default RankedChanges
