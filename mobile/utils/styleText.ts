import type { UnitSystem } from '@ctc/contract'
import { stripLengthM, textKey, type TuneStyle } from '@ctc/tuning'
import { t } from '@/lang/i18n'
import { formatMeasure } from './measures'

/** A custom strip is typed in metres, so they stay beside an imperial length. */
const customStripText = (stripM: number, unitSystem: UnitSystem): string => {
  const length = formatMeasure(stripM, 'distance', unitSystem)
  return unitSystem === 'metric' ? length : `${length} (${formatMeasure(stripM, 'distance', 'metric')})`
}

/** A style's name, with the length of a custom strip. */
export const styleText = (
  { style, stripM }: { style: TuneStyle, stripM: number | null },
  unitSystem: UnitSystem,
): string =>
  [t(textKey('STYLE', style)), ...stripM === null ? [] : [customStripText(stripM, unitSystem)]].join(', ')

/** What a style is for, with its strip in the player's units. */
export const styleHint = (style: TuneStyle, unitSystem: UnitSystem): string => {
  const length = formatMeasure(stripLengthM(style) ?? 0, 'distance', unitSystem)
  // A no-break space keeps the number with its unit.
  return t(textKey('STYLE_HINT', style), { length: length.replace(' ', '\u00a0') })
}
