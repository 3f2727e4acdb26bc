import { scaleLinear } from 'd3-scale'
import Svg, { Circle, Line, Rect } from 'react-native-svg'
import { colors } from '@/config/theme.config'

/** As the game rules its graph, so that the player can count across. */
const COLUMNS = 10
const DOT = 5

interface GearGraphProps {
  /** From first gear up. The lower gears' lines only make the picture look like the game's. */
  ratios: number[]
  /** How far across top gear's line ends. */
  share: number
  width: number
  height: number
}

/** The game's gear graph in small, with top gear's line marked. The text beside it says the same. */
const GearGraph = ({ ratios, share, width, height }: GearGraphProps) => {
  const x = scaleLinear([1, width - DOT])
  const y = scaleLinear([height - 1, DOT])
  const ends = [...ratios.slice(0, -1).map((ratio) => share * ratios[ratios.length - 1] / ratio), share]

  return (
    <Svg width={width} height={height} testID="gear-graph" aria-hidden>
      {x.ticks(COLUMNS).map((at) => <Line key={at} x1={x(at)} x2={x(at)} y1={y(0)} y2={y(1)} stroke={colors.border} />)}
      <Rect x={x(0)} y={y(1)} width={x(1) - x(0)} height={y(0) - y(1)} fill="none" stroke={colors.outline} />
      {ends.map((end, gear) => {
        const [start, isTop] = [ends[gear - 1] ?? 0, gear === ends.length - 1]
        const pen = isTop ? { stroke: colors.primary, strokeWidth: 3 } : { stroke: colors.outline, strokeWidth: 1 }
        return <Line key={gear} x1={x(start)} y1={y(start / end)} x2={x(end)} y2={y(1)} {...pen} />
      })}
      <Circle cx={x(share)} cy={y(1)} r={DOT} fill={colors.primary} />
    </Svg>
  )
}

export default GearGraph
