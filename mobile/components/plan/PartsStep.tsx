import { TIRES, type Tires } from '@ctc/contract'
import { type PartAdvice, textKey } from '@ctc/tuning'
import { groupBy } from 'es-toolkit'
import AppText from '@/components/ui/AppText'
import Chips from '@/components/ui/Chips'
import Notice from '@/components/ui/Notice'
import Panel from '@/components/ui/Panel'
import type { PlanActions } from '@/hooks/useCarPlan'
import { t } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'
import PartList from './PartList'
import PlanNotes from './PlanNotes'

const UPGRADE_LISTS = ['fitted', 'upgrades', 'upAClass'] as const

type ListName = 'required' | typeof UPGRADE_LISTS[number]

interface PartsStepProps extends CarPlan {
  actions: PlanActions
}

/** A needed part keeps its place once it is ticked, so that the list can be ticked from top to bottom. */
const listOf = ({ kind, state, movesUpClass }: PartAdvice): ListName => {
  if (kind === 'required') {
    return kind
  }
  if (state === 'installed') {
    return 'fitted'
  }
  return movesUpClass ? 'upAClass' : 'upgrades'
}

const PartsStep = ({ car, view: { setup, tune: { parts, notes } }, actions: { replan } }: PartsStepProps) => {
  const lists: Partial<Record<ListName, PartAdvice[]>> = groupBy(parts, listOf)

  return (
    <>
      <Panel heading={t('PARTS_TIRES')}>
        <AppText variant="caption">{t('PARTS_TIRES_HELP')}</AppText>
        <Chips
          subject={t('PARTS_TIRES')}
          options={TIRES.map((tires) => ({ value: tires, label: t(textKey('COMPOUND', tires)) }))}
          selected={setup.tires ?? ''}
          onSelect={(tires) => void replan({ type: 'tiresChosen', tires: tires as Tires })}
        />
      </Panel>
      {lists.required
        ? (
            <Panel heading={t('PARTS_REQUIRED')} testID="parts-required">
              <AppText variant="caption">{`${t('SHOP_WAY')} ${t('SHOP_MISSING')}`}</AppText>
              <PartList parts={lists.required} replan={replan} />
            </Panel>
          )
        : <Notice tone="success" message={t('PARTS_NONE_REQUIRED')} />}
      {/* The footer has the note that asks for shots. */}
      <PlanNotes carId={car.id} notes={notes.filter(({ topic, pages }) => topic === 'parts' && !pages)} />
      {UPGRADE_LISTS.map((name) => lists[name] && (
        <Panel key={name} heading={t(textKey('PARTS', name))} testID={`parts-${name}`}>
          <PartList parts={lists[name]} replan={replan} />
        </Panel>
      ))}
      {!lists.required && parts.length > 0 && <AppText variant="caption">{t('SHOP_WAY')}</AppText>}
    </>
  )
}

export default PartsStep
