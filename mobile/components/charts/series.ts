import type { UnitSystem } from '@ctc/contract'
import { colors } from '@/config/theme.config'
import { t, type TextKey } from '@/lang/i18n'
import { type Measure, shownUnit } from '@/utils/measures'

const PEN = { fill: 'none', strokeWidth: 2.5, strokeLinejoin: 'round' } as const

/** The lines differ in their dashes too, so that colour is not the only difference. */
export const PENS = {
  main: { ...PEN, stroke: colors.primary },
  other: { ...PEN, stroke: colors.blue, strokeWidth: 2, strokeDasharray: '6 4' },
  third: { ...PEN, stroke: colors.success, strokeDasharray: '2 3' },
}

export interface Series {
  label: string
  pen: keyof typeof PENS
  points: [x: number, y: number][]
}

export interface Axis {
  /** Names the unit too. */
  label: string
  /** The shown unit's size in the stored one. */
  size?: number
  fromZero?: boolean
}

/** An upright line across the plot. */
export interface Marker {
  at: number
  label: string
}

/** One line from two fields of some rows. */
export const seriesOf = <Key extends string>(
  label: TextKey,
  pen: Series['pen'],
  rows: Record<NoInfer<Key>, number>[],
  x: Key,
  y: Key,
): Series => ({ label: t(label), pen, points: rows.map((row) => [row[x], row[y]]) })

const AXIS_NAMES = {
  power: 'AXIS_POWER',
  torque: 'AXIS_TORQUE',
  speed: 'AXIS_SPEED',
  distance: 'AXIS_DISTANCE',
} satisfies Partial<Record<Measure, TextKey>>

/** An axis in the player's unit. */
export const measureAxis = (measure: keyof typeof AXIS_NAMES, system: UnitSystem): Axis => {
  const { unit, size } = shownUnit(measure, system)
  return { label: t(AXIS_NAMES[measure], { unit }), size }
}
