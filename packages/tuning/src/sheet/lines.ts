import { GEAR_KEYS, type SliderKey, SLIDERS, type TuningPage } from '@ctc/contract'
import { english, type TextKey, textKey, type Translate } from '../text/english'

/** One line of a tune sheet: a slider, or a front and a rear one side by side. */
export interface SheetLine {
  label: TextKey
  fields: SliderKey[]
  /** Its tab is named for it, so a tight layout can leave its label out. */
  namesTab?: boolean
}

const LINES: SheetLine[] = [
  { label: 'LINE_PRESSURE', fields: ['tirePressureFront', 'tirePressureRear'], namesTab: true },
  { label: 'FIELD_FINAL_DRIVE', fields: ['finalDrive'] },
  ...GEAR_KEYS.map((gear) => ({ label: textKey('FIELD', gear), fields: [gear] })),
  { label: 'LINE_CAMBER', fields: ['camberFront', 'camberRear'] },
  { label: 'LINE_TOE', fields: ['toeFront', 'toeRear'] },
  { label: 'FIELD_CASTER', fields: ['caster'] },
  { label: 'LINE_STIFFNESS', fields: ['antirollFront', 'antirollRear'], namesTab: true },
  { label: 'LINE_STIFFNESS', fields: ['springFront', 'springRear'], namesTab: true },
  { label: 'LINE_HEIGHT', fields: ['rideHeightFront', 'rideHeightRear'] },
  { label: 'LINE_REBOUND', fields: ['reboundFront', 'reboundRear'] },
  { label: 'LINE_BUMP', fields: ['bumpFront', 'bumpRear'] },
  { label: 'LINE_DOWNFORCE', fields: ['aeroFront', 'aeroRear'], namesTab: true },
  { label: 'LINE_BALANCE', fields: ['brakeBalance'] },
  { label: 'LINE_PRESSURE', fields: ['brakePressure'] },
  { label: 'LINE_ACCEL', fields: ['diffFrontAccel', 'diffRearAccel'] },
  { label: 'LINE_DECEL', fields: ['diffFrontDecel', 'diffRearDecel'] },
  { label: 'LINE_CENTER', fields: ['diffCenterBalance'] },
]

/** The lines of a tab that hold any of these sliders, in the game's order. */
export const sheetLines = (page: TuningPage, shown: SliderKey[]): SheetLine[] =>
  LINES.filter(({ fields }) => fields.some((field) => SLIDERS[field].page === page && shown.includes(field)))

/** A knob's place, short enough for a column. */
export const shortKnobText = (position: number, t: Translate = english): string => {
  const percent = Math.round(position * 100)
  if (percent === 0 || percent === 100) {
    return t(percent === 0 ? 'SHEET_KNOB_MIN' : 'SHEET_KNOB_MAX')
  }
  return t('SHEET_KNOB_ALONG', { percent })
}
