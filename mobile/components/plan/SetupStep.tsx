import { useState } from 'react'
import { type Change, type SetupState, textKey } from '@ctc/tuning'
import { useNavigation } from '@react-navigation/native'
import AppText from '@/components/ui/AppText'
import EmptyState from '@/components/ui/EmptyState'
import Notice from '@/components/ui/Notice'
import type { PlanActions } from '@/hooks/useCarPlan'
import type { SetupTabs } from '@/hooks/useSetupTabs'
import { t } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'
import ChangeList from './ChangeList'
import PinRangePrompt from './PinRangePrompt'
import PlanNotes from './PlanNotes'

interface SetupStepProps extends CarPlan {
  tabs: SetupTabs
  actions: PlanActions
}

const SetupStep = ({ plan, parts, setup, tabs: { open, left, isOpenSet }, actions }: SetupStepProps) => {
  const navigation = useNavigation()
  const [pinning, setPinning] = useState<Change>()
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

  const changes = plan.changes.filter(({ page }) => page === open)

  const pin = (state: SetupState) => {
    setPinning(undefined)
    return actions.revise(() => state)
  }

  const shootAgain = () => {
    setPinning(undefined)
    navigation.navigate('Capture', { carId: plan.carId, pages: [open] })
  }

  return (
    <>
      {isOpenSet
        ? (
            <Notice tone="success" message={t(left.length > 0 ? 'SETUP_TAB_SET' : 'SETUP_ALL_SET')} />
          )
        : (
            <AppText variant="caption">
              {t('SETUP_GAME_PATH', { page: t(textKey('PAGE', open)), count: changes.length })}
            </AppText>
          )}
      <PlanNotes carId={plan.carId} notes={plan.notes.filter(({ topic }) => topic === open)} />
      <ChangeList changes={changes} onPin={setPinning} />
      <PlanNotes carId={plan.carId} notes={plan.notes.filter(({ pages }) => pages?.includes(open))} />
      {partsNotice}
      {pinning?.unit && (
        <PinRangePrompt
          field={pinning.field}
          unit={pinning.unit}
          state={setup.state}
          onPinned={pin}
          onShoot={shootAgain}
          onCancel={() => setPinning(undefined)}
        />
      )}
    </>
  )
}

export default SetupStep
