import type { SliderKey } from '@ctc/contract'
import { filterSliders } from './sliders'
import type { CarFigures, SetupState } from './types'

/** A car of which only the figures are known. */
export const blankSetup = (car: CarFigures): SetupState => ({
  car,
  values: {},
  sources: {},
  units: {},
  knobs: {},
  unconfirmed: {},
  locked: [],
  setByKnob: [],
  installed: [],
  displaced: {},
  skipped: [],
  measured: { pinned: {}, sightings: {}, panel: {}, retired: [] },
})

/** Drops what is known of these sliders. */
export const forgetSliders = (setup: SetupState, fields: SliderKey[]): SetupState => {
  const stays = (field: SliderKey) => !fields.includes(field)
  return {
    ...setup,
    values: filterSliders(setup.values, stays),
    sources: filterSliders(setup.sources, stays),
    knobs: filterSliders(setup.knobs, stays),
    unconfirmed: filterSliders(setup.unconfirmed, stays),
    setByKnob: setup.setByKnob.filter(stays),
  }
}

/** Drops these sliders' settings, but not the knowledge that they move. */
export const forgetSettings = (setup: SetupState, fields: SliderKey[]): SetupState =>
  ({ ...forgetSliders(setup, fields), sources: setup.sources })

/** Whether parts have been changed since the car's PI, power and weight were read. */
export const hasOldFigures = ({ weighedAs }: SetupState): boolean => weighedAs !== undefined
