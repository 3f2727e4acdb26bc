import type { UnitSystem } from '@ctc/contract'
import { hasOldFigures, type SetupState, type Snapshot } from '@ctc/tuning'
import { compact } from 'es-toolkit'
import { t } from '@/lang/i18n'
import { styleText } from './styleText'

/** A build's class and PI, unless parts have changed since they were read. */
export const piText = (state: SetupState): string =>
  hasOldFigures(state) ? '' : compact([state.car.piClass, state.car.piValue]).join(' ')

/** The player's name for a version, or else its style and PI. */
export const versionName = (
  { name, style, stripM, state }: Snapshot & { name?: string | null },
  unitSystem: UnitSystem,
): string =>
  name ?? compact([style ? styleText({ style, stripM }, unitSystem) : t('VERSION_UNTUNED'), piText(state)]).join(' · ')
