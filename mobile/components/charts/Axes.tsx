import type { ScaleLinear } from 'd3-scale'
import { G, Line } from 'react-native-svg'
import { colors } from '@/config/theme.config'
import ChartText from './ChartText'

/** The room that one label needs along each axis. */
const TICK_SPACING = { x: 60, y: 34 }
const TICK_LENGTH = 4
const LABEL_OFFSET = { below: 17, left: 6, baseline: 4 }

interface AxesProps {
  xScale: ScaleLinear<number, number>
  yScale: ScaleLinear<number, number>
}

const ticksOf = (scale: ScaleLinear<number, number>, spacing: number) => {
  const [start, end] = scale.range()
  const count = Math.max(2, Math.floor(Math.abs(end - start) / spacing))
  const format = scale.tickFormat(count)
  return scale.ticks(count).map((value) => ({ at: scale(value), label: format(value) }))
}

const Axes = ({ xScale, yScale }: AxesProps) => {
  const [left, right] = xScale.range()
  const [bottom] = yScale.range()

  return (
    <G>
      {ticksOf(yScale, TICK_SPACING.y).map(({ at, label }) => (
        <G key={label}>
          <Line x1={left} x2={right} y1={at} y2={at} stroke={colors.border} />
          <ChartText x={left - LABEL_OFFSET.left} y={at + LABEL_OFFSET.baseline} anchor="end">{label}</ChartText>
        </G>
      ))}
      <Line x1={left} x2={right} y1={bottom} y2={bottom} stroke={colors.outline} />
      {ticksOf(xScale, TICK_SPACING.x).map(({ at, label }) => (
        <G key={label}>
          <Line x1={at} x2={at} y1={bottom} y2={bottom + TICK_LENGTH} stroke={colors.outline} />
          <ChartText x={at} y={bottom + LABEL_OFFSET.below} anchor="middle">{label}</ChartText>
        </G>
      ))}
    </G>
  )
}

export default Axes
