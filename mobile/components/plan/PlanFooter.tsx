import type { ComponentProps } from 'react'
import { StyleSheet } from 'react-native'
import { noteText, partsToFit, textKey } from '@ctc/tuning'
import { useNavigation } from '@react-navigation/native'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import { PLAN_STEPS } from '@/database/tables/plans'
import type { PlanActions } from '@/hooks/useCarPlan'
import type { Reveal } from '@/hooks/useReveal'
import type { SetupTabs } from '@/hooks/useSetupTabs'
import { t } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'

type Button = ComponentProps<typeof ActionButton>

interface PlanFooterProps extends CarPlan {
  tabs: SetupTabs
  reveal: Reveal
  actions: PlanActions
}

const setupButton = ({ view, tabs, reveal, actions: { record } }: PlanFooterProps): Button | undefined => {
  const { open, left, showsSheet } = tabs
  const undo = (onPress: Button['onPress']): Button =>
    ({ kind: 'outline', icon: 'undo', label: t('SETUP_UNDO'), onPress })
  // No value is recorded as set before it has been on screen.
  const mark = (label: string, onPress: Button['onPress']): Button =>
    reveal.hidesMore ? { label, detail: t('SETUP_MORE_BELOW'), onPress: reveal.showMore } : { label, onPress }

  if (showsSheet || !open) {
    if (left.length > 0) {
      return mark(t('SETUP_SET_ALL'), () => record({ type: 'allSet' }))
    }
    return view.canUndo ? undo(() => record({ type: 'allUndone' })) : undefined
  }
  const { page, status } = open
  if (status === 'toSet') {
    return mark(t('SETUP_SET'), async () => {
      // The tab stays on screen until the save has ended.
      tabs.select(page)
      if (await record({ type: 'tabSet', page })) {
        tabs.advance()
      }
    })
  }
  if (status === 'set') {
    return undo(() => record({ type: 'tabUndone', page }))
  }
  return left.length > 0 ? { label: t('SETUP_NEXT_TAB'), onPress: tabs.advance } : undefined
}

/** Next is on every step and names the one after. Beside it is the button for the step's own work. */
const PlanFooter = (props: PlanFooterProps) => {
  const { car, step, view: { tune, refit }, tabs, actions } = props
  const navigation = useNavigation()
  const nextStep = PLAN_STEPS.at(PLAN_STEPS.indexOf(step) + 1)
  const place = t(nextStep ? textKey('PLAN', nextStep) : 'GARAGE_TITLE')
  const parts = partsToFit(tune.parts)
  const shots = step === 'parts' && !refit && parts.length === 0
    ? tune.notes.find(({ topic, pages }) => topic === 'parts' && pages)
    : undefined

  const stepButton = (): Button | undefined => {
    if (refit && (step === 'parts' || step === 'setup')) {
      return { label: t('REFIT_DONE'), onPress: () => actions.record({ type: 'refitted' }) }
    }
    if (step === 'setup') {
      return setupButton(props)
    }
    if (step === 'parts' && parts.length > 0) {
      // It does not lead, or a thumb on its way through the steps would land on it.
      const onPress = () => actions.replan({ type: 'partsTicked', parts })
      return { kind: 'outline', label: t('PARTS_FITTED_ALL'), onPress }
    }
    return shots && {
      label: t('PLAN_SHOOT_PAGES'),
      onPress: () => navigation.navigate('Capture', { carId: car.id, pages: shots.pages }),
    }
  }
  const button = stepButton()
  const nextLeads = !button || (button.kind === 'outline' && (step !== 'setup' || tabs.left.length === 0))

  return (
    <>
      {shots && <AppText variant="caption">{noteText(shots, t)}</AppText>}
      <Inline style={styles.row}>
        {button && <ActionButton {...button} style={nextLeads ? styles.lesser : styles.leading} />}
        <ActionButton
          kind={nextLeads ? 'primary' : 'outline'}
          label={t('PLAN_NEXT_NAMED', { place })}
          spokenLabel={t('PLAN_NEXT')}
          hint={place}
          repeatable={nextStep !== undefined}
          style={nextLeads ? styles.leading : styles.lesser}
          onPress={() => void actions.next()}
        />
      </Inline>
    </>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  leading: { flex: 3 },
  lesser: { flex: 2 },
})

export default PlanFooter
