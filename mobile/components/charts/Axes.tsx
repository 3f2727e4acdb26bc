import type { ScaleLinear } from 'd3-scale'
import { G, Line } from 'react-native-svg'
import { colors } from '@/config/theme.config'
import ChartText from './ChartText'

export const Y_TICKS = 5
/** The room that one label needs along the bottom. */
const X_TICK_SPACING = 48
const TICK_LENGTH = 4
const LABEL_OFFSET = { below: 17, left: 6, baseline: 4 }

interface AxesProps {
  xScale: ScaleLinear<number, number>
  yScale: ScaleLinear<number, number>
}

const ticksOf = (scale: ScaleLinear<number, number>, count: number) => {
  const format = scale.tickFormat(count)
  return scale.ticks(count).map((value) => ({ at: scale(value), label: format(value) }))
}

const Axes = ({ xScale, yScale }: AxesProps) => {
  const [left, right] = xScale.range()
  const [bottom] = yScale.range()

  return (
    <G>
      {ticksOf(yScale, Y_TICKS).map(({ at, label }) => (
        <G key={label}>
          <Line x1={left} x2={right} y1={at} y2={at} stroke={colors.border} />
          <ChartText x={left - LABEL_OFFSET.left} y={at + LABEL_OFFSET.baseline} anchor="end">{label}</ChartText>
        </G>
      ))}
      <Line x1={left} x2={right} y1={bottom} y2={bottom} stroke={colors.outline} />
      {ticksOf(xScale, Math.floor((right - left) / X_TICK_SPACING)).map(({ at, label }) => (
        <G key={label}>
          <Line x1={at} x2={at} y1={bottom} y2={bottom + TICK_LENGTH} stroke={colors.outline} />
          <ChartText x={at} y={bottom + LABEL_OFFSET.below} anchor="middle">{label}</ChartText>
        </G>
      ))}
    </G>
  )
}

export default Axes
