import { convertUnit, DEFAULT_FIGURE_UNITS, type FieldKey, FIGURE_UNIT_SIZES } from '@ctc/contract'
import {
  BIAS_KEYS,
  biasKeysOf,
  biasText,
  type CarFigures,
  type Change,
  english,
  fieldLabel,
  formatValue,
  type PartAdvice,
  targetText,
  textKey,
  type Tune,
  type TuneOptions,
} from '@ctc/tuning'
import { partition } from 'es-toolkit'
import type { GatheredCar } from '@/terminal/gatherCar'
import { isAllButFinalDrive, tuneNotes } from '@/terminal/tuneNotes'

const ALL_BUT_FINAL_DRIVE = 'Nothing to change, but only the gear graph can check the final drive. See the notes.'
const UNUSED_BIAS = 'not used by this style'

type MarkDoubt = (text: string, ...fields: FieldKey[]) => string

/** Drag, dirt and drift gears end below it. */
const topSpeedLine = ({ gearing: { topSpeedKmh, isEstimate }, units: { speed } }: Tune): string =>
  `Top speed, where the gears allow it: about ${Math.round(convertUnit(topSpeedKmh, 'km/h', speed))} ${speed}`
  + (isEstimate ? ' (an estimate)' : '')

/** Beside mph a figure leads as such a game prints it. The car file's own unit is always there. */
const figureText = (car: CarFigures, field: 'powerKw' | 'weightKg', { units }: Tune): string => {
  const [metric, imperial] = [DEFAULT_FIGURE_UNITS.metric[field], DEFAULT_FIGURE_UNITS.imperial[field]]
    .map((unit) => `${Math.round(car[field] / FIGURE_UNIT_SIZES[unit])} ${unit}`)
  return units.speed === 'mph' ? `${imperial} / ${metric}` : metric
}

const biasLines = ({ style, bias = {} }: TuneOptions): string[] => BIAS_KEYS.filter((key) => bias[key]).map((key) =>
  `${english(textKey('BIAS', key))}: ${biasKeysOf(style).includes(key) ? biasText(key, bias[key]) : UNUSED_BIAS}`)

const heading = ({ label, setup: { car } }: GatheredCar, options: TuneOptions, tune: Tune, mark: MarkDoubt): string => {
  const { style, stripM } = options
  const figures = [
    mark(figureText(car, 'powerKw', tune), 'powerKw'),
    mark(figureText(car, 'weightKg', tune), 'weightKg'),
    mark(`${car.frontWeightPct}% front`, 'frontWeightPct'),
    mark(car.drivetrain, 'drivetrain'),
    ...car.piClass && car.piValue ? [mark(`${car.piClass} ${car.piValue}`, 'piClass', 'piValue')] : [],
    mark(car.game.toUpperCase(), 'game'),
  ]
  const styleLine = `Style: ${english(textKey('STYLE', style))}${stripM ? `, ${stripM} m` : ''}`
  return [label, figures.join(', '), styleLine, ...biasLines(options), topSpeedLine(tune)].join('\n')
}

/** Each page is a block of rows. A reason follows the rows that share it, so the table fits a narrow terminal. */
const changeTable = (changes: Change[], mark: MarkDoubt): string => {
  const currentText = ({ field, from, unit }: Change) =>
    from === null ? 'unknown' : mark(formatValue(field, from, unit), field)
  const labelWidth = Math.max(...changes.map(({ field }) => fieldLabel(field).length))
  const currentWidth = Math.max(...changes.map((change) => currentText(change).length))

  return changes
    .flatMap((change, index) => {
      const startsPage = change.page !== changes[index - 1]?.page
      const endsReason = change.reason !== changes[index + 1]?.reason
      return [
        ...(startsPage ? ['', english(textKey('PAGE', change.page))] : []),
        `  ${fieldLabel(change.field).padEnd(labelWidth)}  ${currentText(change).padStart(currentWidth)}  →  `
        + `${targetText(change)}`,
        ...(endsReason ? [`      ${english(change.reason)}`] : []),
      ]
    })
    .join('\n')
    .trimStart()
}

const list = (title: string, lines: string[]): string[] =>
  lines.length === 0 ? [] : [[title, ...lines.map((line) => `  - ${line}`)].join('\n')]

const partLine = ({ name, benefit, instead, params, kind, movesUpClass }: PartAdvice): string => [
  `    - ${english(name, params)}.`,
  english(benefit, params),
  ...instead ? [english(instead)] : [],
  ...movesUpClass && kind === 'required' ? ['Raises PI.'] : [],
].join(' ')

/** Under the shop's own sections. */
const partList = (title: string, parts: PartAdvice[], intro: string[] = []): string[] => {
  const lines = parts.flatMap((advice, index) => [
    ...advice.section === parts[index - 1]?.section ? [] : [`  ${english(textKey('SECTION', advice.section))}`],
    partLine(advice),
  ])
  return parts.length === 0 ? [] : [[title, ...intro.map((line) => `  ${line}`), ...lines].join('\n')]
}

/** The tune for a person to read. Warnings come last, where a terminal leaves them in view. */
export const tuneText = (car: GatheredCar, options: TuneOptions, tune: Tune): string => {
  const { changes, parts } = tune
  const isSet = isAllButFinalDrive(tune)
  const [required, upgrades] = partition(parts, ({ kind }) => kind === 'required')
  const [upAClass, inClass] = partition(upgrades, ({ movesUpClass }) => movesUpClass)
  const mark: MarkDoubt = (text, ...fields) =>
    fields.some((field) => car.doubtful.includes(field)) ? `${text} (?)` : text
  return [
    heading(car, options, tune, mark),
    ...partList('Required parts', required, [english('SHOP_WAY'), english('SHOP_MISSING')]),
    isSet ? ALL_BUT_FINAL_DRIVE : changeTable(changes, mark) || 'Nothing to change.',
    ...partList('Upgrades', inClass),
    ...partList('Upgrades that move the car up a class', upAClass),
    ...list('Notes', tuneNotes(car.setup, tune, isSet)),
    ...list('Check before you use this tune', car.warnings),
  ].join('\n\n')
}
