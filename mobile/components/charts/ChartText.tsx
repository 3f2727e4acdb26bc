import { Text } from 'react-native-svg'
import { colors, fonts } from '@/config/theme.config'

const FONT_SIZE = 12

interface ChartTextProps {
  x: number
  /** The baseline. */
  y: number
  anchor: 'middle' | 'end'
  children: string
}

const ChartText = ({ x, y, anchor, children }: ChartTextProps) => (
  <Text x={x} y={y} textAnchor={anchor} fill={colors.muted} fontFamily={fonts.regular} fontSize={FONT_SIZE}>
    {children}
  </Text>
)

export default ChartText
