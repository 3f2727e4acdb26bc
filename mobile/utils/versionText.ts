import type { UnitSystem } from '@ctc/contract'
import { biasKeysOf, biasText, hasOldFigures, type SetupState, type Snapshot } from '@ctc/tuning'
import { compact } from 'es-toolkit'
import { t } from '@/lang/i18n'
import { styleText } from './styleText'

/** A build's class and PI, unless parts have changed since they were read. */
export const piText = (state: SetupState): string =>
  hasOldFigures(state) ? '' : compact([state.car.piClass, state.car.piValue]).join(' ')

/** Its style, and any taste that is off the middle. */
const tuningText = ({ style, stripM, bias }: Snapshot, unitSystem: UnitSystem): string => style
  ? [
      styleText({ style, stripM }, unitSystem),
      ...biasKeysOf(style).flatMap((key) => (bias?.[key] ? biasText(key, bias[key], t) : [])),
    ].join(', ')
  : t('VERSION_UNTUNED')

/** The player's name for a version, or else its style and PI. */
export const versionName = (version: Snapshot & { name?: string | null }, unitSystem: UnitSystem): string =>
  version.name ?? compact([tuningText(version, unitSystem), piText(version.state)]).join(' · ')
