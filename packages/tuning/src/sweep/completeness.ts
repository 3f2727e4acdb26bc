import { DRIVETRAINS, type FieldKey, isTrusted, isTrustedMatch, type Readout, slidersOn } from '@ctc/contract'
import { intersection, isSubset } from 'es-toolkit'
import { slidersOf } from '../model/sliders'
import { gearCountIn, slidersShown, SPECS } from '../shots/sheets'

/** The fields and padlocks that need no second look. */
export const settledIn = ({ fields, locked }: Readout): FieldKey[] =>
  [...(Object.keys(fields) as FieldKey[]).filter((field) => isTrusted(fields[field])), ...locked]

/** Each set of rows that would make up the whole page. */
const layoutsOf = (readout: Readout): FieldKey[][] => {
  const { pageType, panel } = readout
  if (pageType === 'stats') {
    return [['name', 'drivetrain', 'piValue', ...panel === 'ratings' ? [] : SPECS]]
  }
  const gearCount = gearCountIn(readout)?.value ?? 1
  const speeds: FieldKey[] = pageType === 'gearing' ? ['topSpeed', 'topGearSpeed', 'graphEndSpeed'] : []
  return DRIVETRAINS.map((each) => [...intersection(slidersOn(pageType), slidersOf(each, gearCount)), ...speeds])
}

/** Whether a readout leaves nothing for a better picture to add. */
export const isComplete = (readout: Readout): boolean => {
  const { pageType, fields, cause, unread, candidates } = readout
  const settled = settledIn(readout)
  // Where a slider's ends vary from car to car, its knob is all that places them.
  const lacksKnob = (pageType === 'springs' || pageType === 'aero')
    && slidersOn(pageType).some((field) => fields[field] && fields[field].position === undefined)
  return !cause && !unread?.length && !lacksKnob
    && [...Object.values(fields), gearCountIn(readout)].every((reading) => !reading || isTrusted(reading))
    && (pageType !== 'stats' || isTrustedMatch(candidates[0]))
    && layoutsOf(readout).some((layout) => isSubset(settled, layout) && isSubset(layout, slidersShown(readout)))
}
