import {
  type FieldKey,
  type Fields,
  GEAR_KEYS,
  isSliderKey,
  isTrusted,
  isTrustedMatch,
  type Readout,
  SLIDER_KEYS,
} from '@ctc/contract'
import type { Truth } from './labels'

/** Power and weight are converted, so they are right to the nearest kW or kg. */
const CONVERSION_TOLERANCE = 0.6
/** Knobs and the graph are measured, not printed. Each is right within the first share, and wrong beyond the second. */
const KNOB_TOLERANCE = { right: 0.02, wrong: 0.05 }
const GRAPH_TOLERANCE = { right: 0.03, wrong: 0.05 }
/** A label lists all of these that its page shows, so any other is invented. */
const ALWAYS_LABELLED = ['powerKw', 'weightKg', 'frontWeightPct', 'drivetrain']

/** One question that a picture puts to the reader, and whether it was answered well. */
export interface Check {
  measure: 'right' | 'trusted' | 'honest' | 'carFirst' | 'carListed' | 'knob' | 'padlock' | 'graph' | 'refused'
  passed: boolean
  /** What went wrong, if it did. */
  detail: string
}

type Field = NonNullable<Fields[FieldKey]>

const plain = (text: string) => text.normalize('NFD').toLowerCase().replace(/[^a-z0-9]/g, '')

const describe = (field?: Field) =>
  field ? `${field.value}${'unit' in field && field.unit ? ` ${field.unit}` : ''} at ${field.confidence}` : 'nothing'

const valuesOf = ({ fields, tires }: Truth): Truth['fields'] => ({ ...fields, ...tires && { tires } })

const isRight = (truth: Truth, key: string, field?: Field): boolean => {
  const [value, unit] = [valuesOf(truth)[key], truth.units[key]]
  if (!field || (unit && !('unit' in field && field.unit === unit))) {
    return false
  }
  const isConverted = key === 'powerKw' || key === 'weightKg'
  return isConverted ? Math.abs(Number(field.value) - Number(value)) <= CONVERSION_TOLERANCE : field.value === value
}

const rankOf = ({ car }: Truth, { candidates }: Readout): number =>
  candidates.findIndex(({ label }) => plain(label) === plain(`${car?.year}${car?.make}${car?.model}`))

const graphErrorOf = (truth: Truth, { fields }: Readout): number =>
  Math.abs((fields.topGearSpeed?.value ?? NaN) / (truth.topGearSpeed ?? NaN) - 1)

const hidesTopGear = (truth: Truth, { fields, locked, unread = [], gearList }: Readout): boolean => {
  const top = GEAR_KEYS.findLast((key) => key in truth.fields || truth.locked.includes(key))
  return !!gearList?.endSeen && !!top && !fields[top] && ![...locked, ...unread].includes(top)
}

/** All that a readout says wrongly while telling the player not to look. */
const trustedMistakes = (truth: Truth, readout: Readout): string[] => {
  const { fields, locked, candidates: [first] } = readout
  const isJudged = (key: string) =>
    key in valuesOf(truth) || isSliderKey(key) || ALWAYS_LABELLED.includes(key) || (key === 'tires' && 'tires' in truth)
  const isOtherCar = truth.car && isTrustedMatch(first) && rankOf(truth, readout) !== 0
  const isOtherGame = truth.game && !truth.mayRefuse && isTrusted(fields.game) && fields.game?.value !== truth.game
  const isOtherGraph = isTrusted(fields.topGearSpeed) && graphErrorOf(truth, readout) > GRAPH_TOLERANCE.wrong
  return [
    ...Object.entries(fields)
      .filter(([key, field]) => isJudged(key) && isTrusted(field) && !isRight(truth, key, field))
      .map(([key, field]) => `${key} ${describe(field)}`),
    ...locked.filter((key) => key in truth.fields).map((key) => `a padlock on ${key}`),
    ...SLIDER_KEYS
      .filter((key) => Math.abs(Number(fields[key]?.position) - Number(truth.positions[key])) > KNOB_TOLERANCE.wrong)
      .map((key) => `the knob of ${key} at ${fields[key]?.position}`),
    ...hidesTopGear(truth, readout) ? ['the end of the gear list'] : [],
    ...isOtherCar ? [`${first.label} at ${first.score}`] : [],
    ...isOtherGame ? [`game ${describe(fields.game)}`] : [],
    ...isOtherGraph ? [`topGearSpeed ${describe(fields.topGearSpeed)}`] : [],
  ]
}

const fieldChecks = (truth: Truth, { fields }: Readout): Check[] =>
  Object.entries(valuesOf(truth)).flatMap(([key, value]) => {
    const field = fields[key as FieldKey]
    const passed = isRight(truth, key, field)
    const detail = `${key} is ${value}, read ${describe(field)}`
    return [{ measure: 'right', passed, detail }, { measure: 'trusted', passed: passed && isTrusted(field), detail }]
  })

const sliderChecks = (truth: Truth, { fields, locked }: Readout): Check[] => [
  ...truth.locked.map((key): Check =>
    ({ measure: 'padlock', passed: locked.includes(key), detail: `the padlock on ${key} was missed` })),
  // Only these sliders' ends differ from car to car, so only their knobs count in a tune.
  ...Object.keys(truth.positions).filter(isSliderKey).filter((key) => /^(spring|rideHeight|aero)/.test(key))
    .map((key): Check => ({
      measure: 'knob',
      passed: Math.abs(Number(fields[key]?.position) - Number(truth.positions[key])) <= KNOB_TOLERANCE.right,
      detail: `the knob of ${key} is at ${truth.positions[key]}, read ${fields[key]?.position}`,
    })),
]

const carChecks = (truth: Truth, readout: Readout): Check[] => {
  const rank = rankOf(truth, readout)
  const detail = `the car is ${truth.car?.model}, got ${readout.candidates.map(({ label }) => label).join('; ')}`
  return [{ measure: 'carFirst', passed: rank === 0, detail }, { measure: 'carListed', passed: rank >= 0, detail }]
}

const graphCheck = (truth: Truth, readout: Readout): Check => ({
  measure: 'graph',
  passed: graphErrorOf(truth, readout) <= GRAPH_TOLERANCE.right,
  detail: `the graph shows ${truth.topGearSpeed}, read ${describe(readout.fields.topGearSpeed)}`,
})

const NOTHING_READ: Readout = { pageType: 'stats', fields: {}, locked: [], ranges: {}, candidates: [] }

/** Holds a picture's readout, or its refusal if there is none, against the truth. */
export const scorePicture = (truth: Truth, read?: Readout): Check[] => {
  const readout = read ?? NOTHING_READ
  const honesty = trustedMistakes(truth, readout)
    .map((mistake): Check => ({ measure: 'honest', passed: false, detail: `WRONG AND TRUSTED: ${mistake}` }))
  if (truth.pageType === 'other') {
    return [...honesty, { measure: 'refused', passed: !read, detail: 'it was not refused' }]
  }
  return truth.mayRefuse
    ? honesty
    : [
        ...honesty,
        ...fieldChecks(truth, readout),
        ...sliderChecks(truth, readout),
        ...truth.pageType === 'stats' && truth.car ? carChecks(truth, readout) : [],
        ...truth.topGearSpeed ? [graphCheck(truth, readout)] : [],
      ]
}
