import type { PartAdvice } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Notice from '@/components/ui/Notice'
import Panel from '@/components/ui/Panel'
import type { PlanActions } from '@/hooks/useCarPlan'
import { t } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'
import PartRow from './PartRow'
import PlanNotes from './PlanNotes'

interface PartsStepProps extends CarPlan {
  actions: PlanActions
}

const PartsStep = ({ car, view: { tune: { parts, notes } }, actions }: PartsStepProps) => {
  const rowsOf = (kind: PartAdvice['kind']) =>
    parts
      .filter((advice) => advice.kind === kind)
      .map((advice) => <PartRow key={advice.part} advice={advice} replan={actions.replan} />)
  const required = rowsOf('required')
  const upgrades = rowsOf('upgrade')

  return (
    <>
      {required.length > 0
        ? (
            <Panel heading={t('PARTS_REQUIRED')}>
              <AppText variant="caption">{t('PARTS_REQUIRED_HELP')}</AppText>
              {required}
            </Panel>
          )
        : <Notice tone="success" message={t('PARTS_NONE_REQUIRED')} />}
      <PlanNotes carId={car.id} notes={notes.filter(({ topic }) => topic === 'parts')} />
      {upgrades.length > 0 && <Panel heading={t('PARTS_UPGRADES')}>{upgrades}</Panel>}
    </>
  )
}

export default PartsStep
