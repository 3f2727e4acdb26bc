import { TIRES, type Tires } from '@ctc/contract'
import { type PartAdvice, textKey } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Chips from '@/components/ui/Chips'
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

const PartsStep = ({ car, view: { setup, tune: { parts, notes } }, actions }: PartsStepProps) => {
  const rowsOf = (kind: PartAdvice['kind'], movesUp?: boolean) =>
    parts
      .filter((advice) => advice.kind === kind && advice.movesUpClass === (movesUp ?? advice.movesUpClass))
      .map((advice) => <PartRow key={advice.part} advice={advice} replan={actions.replan} />)
  const required = rowsOf('required')
  const [inClass, upAClass] = [rowsOf('upgrade', false), rowsOf('upgrade', true)]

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
      <Panel heading={t('PARTS_TIRES')}>
        <AppText variant="caption">{t(setup.tires ? 'PARTS_TIRES_HELP' : 'PARTS_TIRES_UNKNOWN')}</AppText>
        <Chips
          subject={t('PARTS_TIRES')}
          options={TIRES.map((tires) => ({ value: tires, label: t(textKey('COMPOUND', tires)) }))}
          selected={setup.tires ?? ''}
          onSelect={(tires) => void actions.replan({ type: 'tiresChosen', tires: tires as Tires })}
        />
      </Panel>
      {inClass.length > 0 && <Panel heading={t('PARTS_UPGRADES')}>{inClass}</Panel>}
      {upAClass.length > 0 && <Panel heading={t('PARTS_UP_A_CLASS')} testID="up-a-class">{upAClass}</Panel>}
    </>
  )
}

export default PartsStep
