import { StyleSheet } from 'react-native'
import Svg, { Line } from 'react-native-svg'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import { space } from '@/config/theme.config'
import { PENS, type Series } from './series'

const SWATCH = { width: 26, height: 8 }

interface LegendProps {
  series: Series[]
}

const Legend = ({ series }: LegendProps) => (
  <Inline wrap style={styles.legend}>
    {series.map(({ label, pen }) => (
      <Inline key={label}>
        <Svg {...SWATCH}><Line x2={SWATCH.width} y1={SWATCH.height / 2} y2={SWATCH.height / 2} {...PENS[pen]} /></Svg>
        <AppText variant="caption">{label}</AppText>
      </Inline>
    ))}
  </Inline>
)

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: space.lg, rowGap: 0 },
})

export default Legend
