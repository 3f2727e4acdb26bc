import type { BySlider, Game, SliderKey } from '@ctc/contract'
import type { Recipe } from '../styles/recipe'
import { isTextKey, type TextKey, textKey } from '../text/english'

type Family = Recipe['family']

/** The first pattern that matches a slider's key names its topic. */
const TOPICS = [
  [/^tirePressure/, 'pressure'],
  [/^finalDrive/, 'finalDrive'],
  [/^gear1$/, 'firstGear'],
  [/^camber/, 'camber'],
  [/^toe/, 'toe'],
  [/^caster/, 'caster'],
  [/^antiroll/, 'bars'],
  [/^spring/, 'springs'],
  [/^rideHeight/, 'height'],
  [/^rebound/, 'rebound'],
  [/^bump/, 'bump'],
  [/^aero/, 'aero'],
  [/^brakeBalance/, 'brakeBalance'],
  [/^brakePressure/, 'brakePressure'],
  [/Accel$/, 'accel'],
  [/Decel$/, 'decel'],
  [/^diffCenter/, 'center'],
] as const

/** The family's own line where it has one, else the general one. */
const lineFor = (family: Family, field: SliderKey): TextKey => {
  const topic = TOPICS.find(([pattern]) => pattern.test(field))?.[1] ?? 'gears'
  const ofFamily = textKey(textKey('REASON', family), topic)
  return isTextKey(ofFamily) ? ofFamily : textKey('REASON', topic)
}

const lines: Partial<Record<Family, BySlider<TextKey>>> = {}

/** Why a slider gets its value. Top gear has the final drive's reason, since the two set one speed. */
export const reasonFor = (field: SliderKey, family: Family, game: Game, topGear: SliderKey): TextKey => {
  if (field === 'brakeBalance' && game === 'fh5') {
    return 'REASON_FH5_BRAKE_BALANCE'
  }
  const slider = field === topGear ? 'finalDrive' : field
  const known = lines[family] ??= {}
  return known[slider] ??= lineFor(family, slider)
}
