import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { type SliderKey, SLIDERS } from '@ctc/contract'
import type { Note } from '@ctc/tuning'
import { uniq } from 'es-toolkit'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Notice from '@/components/ui/Notice'
import Tag from '@/components/ui/Tag'
import { space } from '@/config/theme.config'
import type { PlanActions } from '@/hooks/useCarPlan'
import type { Reveal } from '@/hooks/useReveal'
import type { SetupTabs } from '@/hooks/useSetupTabs'
import { t } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'
import { restsOnGuess } from '@/utils/changeText'
import { tabsText } from '@/utils/runText'
import ChangeList from './ChangeList'
import ChangeSheet from './ChangeSheet'
import PlanNotes from './PlanNotes'
import SetupStatus from './SetupStatus'
import SliderPrompt from './SliderPrompt'

interface SetupStepProps extends CarPlan {
  tabs: SetupTabs
  actions: PlanActions
  onRowsLayout: Reveal['onBlockLayout']
}

const SetupStep = (props: SetupStepProps) => {
  const { car, view, tabs: { all, open, showsSheet, isFirstView, select }, onRowsLayout } = props
  const [openField, setOpenField] = useState<SliderKey>()
  const shown = all.filter((tab) => showsSheet || tab === open)
  const changes = shown.flatMap((tab) => tab.changes)
  const guessed = uniq(changes.filter(restsOnGuess).map(({ field }) => SLIDERS[field].section)).join(', ')
  const demoPages = shown.filter(({ sources }) => sources.includes('demo')).map(({ page }) => page)

  // A note on a tab that has nothing to show goes with the last one.
  const belongsHere = ({ topic }: Note) => {
    const home = all.find(({ page }) => page === topic) ?? all.at(-1)
    return topic !== 'parts' && (!home || shown.includes(home))
  }

  const openRow = (field: SliderKey) => {
    // The tab stays open, though it may be left with nothing to set.
    select(open?.page)
    setOpenField(field)
  }

  return (
    <>
      <View testID="setup-rows" style={styles.rows} onLayout={onRowsLayout}>
        <SetupStatus {...props} />
        {demoPages.length > 0 && <Notice tone="caution" message={t('SETUP_DEMO', { tabs: tabsText(demoPages) })} />}
        {showsSheet && changes.length > 0 && <ChangeSheet view={view} />}
        {!showsSheet && open && <ChangeList {...props} tab={open} onOpen={openRow} />}
      </View>
      {guessed !== '' && <Inline><Tag tone="caution" icon="flag" label={t('FLAG_RANGES', { guessed })} /></Inline>}
      {changes.some(({ nearest, byKnob }) => nearest && !byKnob) && (
        <AppText variant="caption">{t('CHANGE_NEAREST')}</AppText>
      )}
      <PlanNotes carId={car.id} notes={view.tune.notes.filter(belongsHere)} />
      {isFirstView && !showsSheet && open?.status === 'toSet' && <AppText variant="caption">{t('TUNING_WAY')}</AppText>}
      {openField && <SliderPrompt {...props} field={openField} onClose={() => setOpenField(undefined)} />}
    </>
  )
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
})

export default SetupStep
