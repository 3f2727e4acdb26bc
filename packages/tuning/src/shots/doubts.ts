import { DOUBTED_CONFIDENCE, type FieldKey, type Fields, isTrusted, toSi } from '@ctc/contract'
import { mapValues } from 'es-toolkit'
import type { SetupState } from '../model/types'
import { springRule } from '../ranges/springRule'
import { differencesSeen } from '../setup/traits'
import type { FieldEdits, MergedReadout } from './types'
import { hasText } from './edits'
import { withReading } from './merge'

/** How far past the weight rule's ends a spring may be. Factory suspension has been seen 14% over the top. */
const SPRING_SLACK = { min: 0.9, max: 1.25 }

/** A list that was seen in part does not shorten the garage car's gearbox, unless the player says so. */
export const withKnownGearbox = (merged: MergedReadout, owned: SetupState | undefined): MergedReadout => {
  const gears = differencesSeen(merged, owned).find(({ trait, isSure }) => trait === 'gearCount' && !isSure)
  return Number(gears?.was) > Number(gears?.is)
    ? withReading(merged, 'gearCount', { value: owned?.gearCount })
    : merged
}

/** A photo of Springs has no weight in it, so only here can a rate that no such car has be doubted. */
export const withLikelySprings = (
  readout: MergedReadout,
  edits: FieldEdits,
  owned: SetupState | undefined,
): MergedReadout => {
  const { fields } = readout
  const weightKg = isTrusted(fields.weightKg) ? fields.weightKg?.value : owned?.car.weightKg
  return (['springFront', 'springRear'] as const).reduce((checked, field) => {
    const reading = fields[field]
    if (!weightKg || !reading?.unit || !isTrusted(reading) || hasText(edits[field])) {
      return checked
    }
    const rate = toSi(reading.value, reading.unit)
    const isLikely = rate >= SPRING_SLACK.min * springRule('rally', 'springFront', weightKg).min
      && rate <= SPRING_SLACK.max * springRule('race', field, weightKg).max
    return isLikely ? checked : withReading(checked, field, { confidence: DOUBTED_CONFIDENCE })
  }, readout)
}

/** A value and its knob together place a slider's ends, which a misread value would put anywhere. */
export const withoutDoubtfulKnobs = (fields: Fields): Fields =>
  mapValues(fields, (reading) =>
    isTrusted(reading) ? reading : reading && { ...reading, position: undefined },
  ) as Fields

/** A readout whose unsure figures and hardware the player has been told of, and so stand as they were shown. */
export const withBuildAccepted = (readout: MergedReadout): MergedReadout =>
  differencesSeen(readout).reduce((sure, { trait }) => withReading(sure, trait as FieldKey, { confidence: 1 }), readout)
