import { pickBy } from 'es-toolkit'
import type { SetupState } from '../model/types'
import { type RESTS_ON, stillHolds } from '../setup/restsOn'
import type { EngineFacts } from '../simulator/carModel'

const KIND_OF: Record<keyof EngineFacts, keyof typeof RESTS_ON> = {
  limiterRpm: 'curve',
  peakTorqueRpm: 'curve',
  peakPowerRpm: 'curve',
  speedPerRatioMs: 'curve',
  speedPerFinalDriveMs: 'topGear',
  launchGripG: 'pass',
  model: 'pass',
}

/** What runs measured on any of a car's builds, oldest first, as far as it is true of the car now. */
export const engineFactsFor = (
  setup: SetupState,
  measured: { state: SetupState, facts: EngineFacts }[],
): EngineFacts | undefined => {
  const holding = measured.reduce<EngineFacts>((all, { state, facts }) => ({
    ...all,
    ...pickBy(facts, (value, fact) => value !== undefined && stillHolds(KIND_OF[fact], state, setup)),
  }), {})
  const { model } = holding
  const { weightKg } = setup.car
  return Object.keys(holding).length === 0
    ? undefined
    : { ...holding, model: model && { ...model, weightKg, dragPerM: model.dragPerM * (model.weightKg / weightKg) } }
}
