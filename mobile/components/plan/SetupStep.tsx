import { useState } from 'react'
import { type SliderKey, SLIDERS } from '@ctc/contract'
import { type PlanEvent, sliderRange, textKey } from '@ctc/tuning'
import { useNavigation } from '@react-navigation/native'
import AppText from '@/components/ui/AppText'
import EmptyState from '@/components/ui/EmptyState'
import Notice from '@/components/ui/Notice'
import type { PlanActions } from '@/hooks/useCarPlan'
import type { SetupTabs } from '@/hooks/useSetupTabs'
import { t } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'
import { tabsText } from '@/utils/runText'
import { styleText } from '@/utils/styleText'
import ChangeList from './ChangeList'
import KeepPrompt from './KeepPrompt'
import OwnPanel from './OwnPanel'
import PinRangePrompt from './PinRangePrompt'
import PlanNotes from './PlanNotes'
import type { RowAction } from './RowButton'

interface SetupStepProps extends CarPlan {
  tabs: SetupTabs
  actions: PlanActions
}

const SetupStep = (props: SetupStepProps) => {
  const { car, setup, plan, view, context: { unitSystem }, tabs: { open, left, select }, actions } = props
  const { parts, notes } = view.tune
  const navigation = useNavigation()
  const [asking, setAsking] = useState<{ action: RowAction, field: SliderKey }>()
  const missingParts = parts.filter(({ kind, state }) => kind === 'required' && state === 'open')
  const partsNotice = missingParts.length > 0 && (
    <Notice tone="caution" message={t('SETUP_PARTS_MISSING', { count: missingParts.length })} />
  )

  if (!open) {
    return (
      <>
        {partsNotice}
        <EmptyState icon="check" title={t('SETUP_NOTHING')} message={t('SETUP_NOTHING_HELP')} />
      </>
    )
  }

  const close = () => setAsking(undefined)

  const answer = (event: PlanEvent) => {
    close()
    return actions.replan(event)
  }

  const act = (action: RowAction, field: SliderKey) => {
    // The tab stays open, though it may be left with nothing to set.
    select(open.page)
    if (action === 'release') {
      return actions.replan({ type: 'released', fields: [field] })
    }
    if (action === 'shoot') {
      close()
      return navigation.navigate('Capture', { carId: car.id, pages: [SLIDERS[field].page] })
    }
    setAsking({ action, field })
  }

  const prompt = ({ action, field }: NonNullable<typeof asking>) => {
    const { unit } = sliderRange(view.setup, field, unitSystem)
    return action === 'keep' || !unit
      ? (
          <KeepPrompt
            field={field}
            plan={plan}
            unitSystem={unitSystem}
            onKeep={(value) => answer({ type: 'kept', values: { [field]: value } })}
            onCancel={close}
          />
        )
      : (
          <PinRangePrompt
            field={field}
            unit={unit}
            setup={view.setup}
            onPin={(ends) => answer({ type: 'pinned', field, ends })}
            onShoot={() => void act('shoot', field)}
            onCancel={close}
          />
        )
  }

  const targetName = view.requestSources.includes('putBack') ? t('SETUP_PUTTING_BACK') : styleText(setup, unitSystem)
  const path = t('SETUP_GAME_PATH', { page: t(textKey('PAGE', open.page)), count: open.changes.length })
  const done = open.status === 'set' ? 'SETUP_TAB_SET' : 'SETUP_TAB_UNTOUCHED'

  return (
    <>
      {open.status === 'toSet'
        ? <AppText variant="caption">{`${targetName} · ${path}`}</AppText>
        : <Notice tone="success" message={t(left.length > 0 ? done : 'SETUP_ALL_SET')} />}
      {view.notPutBack.length > 0 && (
        <Notice tone="caution" message={t('SETUP_OWN_STAYS', { tabs: tabsText(view.notPutBack) })} />
      )}
      <PlanNotes carId={car.id} notes={notes.filter(({ topic }) => topic === open.page)} />
      <ChangeList tab={open} onAction={act} />
      <OwnPanel {...props} tab={open} onAction={act} />
      <PlanNotes
        carId={car.id}
        notes={notes.filter(({ topic, pages }) => topic === 'parts' && pages?.includes(open.page))}
      />
      {partsNotice}
      {asking && prompt(asking)}
    </>
  )
}

export default SetupStep
