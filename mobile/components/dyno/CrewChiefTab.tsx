import GapPrompt from '@/components/drive/GapPrompt'
import AppText from '@/components/ui/AppText'
import EmptyState from '@/components/ui/EmptyState'
import AdviceCard from '@/components/verdict/AdviceCard'
import { t } from '@/lang/i18n'
import { stripText } from '@/utils/runText'
import type { TabProps } from './tabProps'

const CrewChiefTab = ({ carId, room: { gap, crewChief, setup, stripM }, unitSystem }: TabProps) => {
  const strip = stripText(stripM, unitSystem)
  if (gap) {
    return <GapPrompt carId={carId} gap={gap} />
  }
  if (crewChief.length === 0) {
    return <EmptyState icon="check" title={t('CREW_CHIEF_NONE')} message={t('CREW_CHIEF_NONE_HELP', { strip })} />
  }

  return (
    <>
      <AppText variant="caption">{t('DYNO_ESTIMATES', { strip })}</AppText>
      {crewChief.map((advice, index) => (
        <AdviceCard key={advice.key} applicable advice={advice} rank={index + 1} setup={setup} />
      ))}
    </>
  )
}

export default CrewChiefTab
