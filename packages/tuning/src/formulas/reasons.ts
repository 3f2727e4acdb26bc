import { type BySlider, GEAR_KEYS, type SliderKey } from '@ctc/contract'
import type { CarFigures } from '../model/types'
import type { Recipe } from '../styles/recipe'
import { isTextKey, type TextKey, textKey } from '../text/english'
import { BALANCE_SLIDERS } from './balanceModel'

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

/** What decides the wording: the style's family, and for drag whether the front wheels pull. */
type Voice = Recipe['family'] | 'fwdDrag'

/** The most particular line that there is. */
const lineFor = (voice: Voice, field: SliderKey): TextKey => {
  const topic = TOPICS.find(([pattern]) => pattern.test(field))?.[1] ?? 'gears'
  const voices: Voice[] = voice === 'fwdDrag' ? [voice, 'drag'] : [voice]
  return voices.map((each): string => textKey(textKey('REASON', each), topic)).find(isTextKey)
    ?? textKey('REASON', topic)
}

const lines: Partial<Record<Voice, BySlider<TextKey>>> = {}

/**
 * Why each slider gets its value. The last gear in use has the final drive's reason, since the two set one speed.
 */
export const reasonsOf = ({ family }: Recipe, car: CarFigures, gearsUsed: number, isTrimmed: boolean) => {
  const voice = family === 'drag' && car.drivetrain === 'FWD' ? 'fwdDrag' : family
  const known = lines[voice] ??= {}
  return (field: SliderKey): TextKey => {
    const gear = GEAR_KEYS.indexOf(field) + 1
    if (gear > gearsUsed) {
      return 'REASON_SPARE_GEAR'
    }
    if (isTrimmed && BALANCE_SLIDERS.some((slider) => slider === field)) {
      return 'REASON_TRIMMED_BARS'
    }
    const slider = gear === gearsUsed ? 'finalDrive' : field
    return known[slider] ??= lineFor(voice, slider)
  }
}
