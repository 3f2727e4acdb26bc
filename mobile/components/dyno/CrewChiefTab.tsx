import GapPrompt from '@/components/drive/GapPrompt'
import AppText from '@/components/ui/AppText'
import EmptyState from '@/components/ui/EmptyState'
import AdviceCard from '@/components/verdict/AdviceCard'
import WithheldAdvice from '@/components/verdict/WithheldAdvice'
import { t } from '@/lang/i18n'
import { stripText } from '@/utils/runText'
import type { TabProps } from './tabProps'

const CrewChiefTab = ({ carId, room: { gap, advice, stripM }, unitSystem }: TabProps) => {
  const { offers, from, withheld } = advice
  const strip = stripText(stripM, unitSystem)
  if (gap) {
    return <GapPrompt carId={carId} gap={gap} />
  }
  if (withheld.length > 0) {
    return <WithheldAdvice advice={advice} />
  }
  if (offers.length === 0) {
    return <EmptyState icon="check" title={t('CREW_CHIEF_NONE')} message={t('CREW_CHIEF_NONE_HELP', { strip })} />
  }

  return (
    <>
      <AppText variant="caption">{t('DYNO_ESTIMATES', { strip })}</AppText>
      {offers.map((offer, index) => (
        <AdviceCard key={offer.advice.key} carId={carId} offer={offer} rank={index + 1} from={from} />
      ))}
    </>
  )
}

export default CrewChiefTab
