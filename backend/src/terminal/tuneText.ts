import { convertUnit, type FieldKey } from '@ctc/contract'
import {
  type Change,
  english,
  fieldLabel,
  formatValue,
  noteText,
  type PartAdvice,
  targetText,
  textKey,
  type Tune,
  type TuneOptions,
} from '@ctc/tuning'
import { partition } from 'es-toolkit'
import type { GatheredCar } from '@/terminal/gatherCar'

type MarkDoubt = (text: string, ...fields: FieldKey[]) => string

const heading = ({ label, setup: { car } }: GatheredCar, { style, stripM }: TuneOptions, mark: MarkDoubt): string => {
  const figures = [
    mark(`${Math.round(car.powerKw)} kW`, 'powerKw'),
    mark(`${Math.round(car.weightKg)} kg`, 'weightKg'),
    mark(`${car.frontWeightPct}% front`, 'frontWeightPct'),
    mark(car.drivetrain, 'drivetrain'),
    ...car.piClass && car.piValue ? [mark(`${car.piClass} ${car.piValue}`, 'piClass', 'piValue')] : [],
    mark(car.game.toUpperCase(), 'game'),
  ]
  return [label, figures.join(', '), `Style: ${english(textKey('STYLE', style))}${stripM ? `, ${stripM} m` : ''}`].join(
    '\n',
  )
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

const partLines = (parts: PartAdvice[]): string[] => parts.map(({ name, benefit, params, kind, movesUpClass }) =>
  `${english(name, params)}. ${english(benefit, params)}${movesUpClass && kind === 'required' ? ' Raises PI.' : ''}`)

const topSpeedLine = ({ gearing: { topSpeedKmh, isEstimate }, units: { speed } }: Tune): string =>
  `Top speed with this tune: about ${Math.round(convertUnit(topSpeedKmh, 'km/h', speed))} ${speed}`
  + (isEstimate ? ' (an estimate)' : '')

/** The tune for a person to read. Warnings come last, where a terminal leaves them in view. */
export const tuneText = (car: GatheredCar, options: TuneOptions, tune: Tune): string => {
  const { changes, parts, notes } = tune
  const [required, upgrades] = partition(parts, ({ kind }) => kind === 'required')
  const [upAClass, inClass] = partition(upgrades, ({ movesUpClass }) => movesUpClass)
  const mark: MarkDoubt = (text, ...fields) =>
    fields.some((field) => car.doubtful.includes(field)) ? `${text} (?)` : text
  return [
    `${heading(car, options, mark)}\n${topSpeedLine(tune)}`,
    ...list('Required parts', partLines(required)),
    changes.length === 0 ? 'Nothing to change.' : changeTable(changes, mark),
    ...list('Upgrades', partLines(inClass)),
    ...list('Upgrades that move the car up a class', partLines(upAClass)),
    ...list('Notes', notes.map((note) => noteText(note))),
    ...list('Check before you use this tune', car.warnings),
  ].join('\n\n')
}
