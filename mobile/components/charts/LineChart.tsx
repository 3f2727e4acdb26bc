import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { scaleLinear } from 'd3-scale'
import { line } from 'd3-shape'
import Svg, { G, Line, Path } from 'react-native-svg'
import AppText from '@/components/ui/AppText'
import { colors, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import Axes, { Y_TICKS } from './Axes'
import ChartText from './ChartText'
import Legend from './Legend'
import { type Axis, type Marker, PENS, type Series } from './series'

const HEIGHT = 180
/** Room for the tick labels, and above the plot for the markers' labels. */
const MARGIN = { top: 18, right: 16, bottom: 22, left: 42 }
const MARKER_LABEL_RISE = 6

interface LineChartProps {
  x: Axis
  y: Axis
  series: Series[]
  markers?: Marker[]
}

const scaleFor = (values: number[], { fromZero = true }: Axis, range: number[]) => {
  const lowest = values.reduce((low, value) => Math.min(low, value), fromZero ? 0 : Infinity)
  const highest = values.reduce((high, value) => Math.max(high, value), lowest)
  return scaleLinear([lowest, highest], range)
}

/** The app's one chart. Points are in stored units, and each axis converts them to the player's. */
const LineChart = ({ x, y, series: offered, markers = [] }: LineChartProps) => {
  const [width, setWidth] = useState(0)
  const series = offered.filter(({ points }) => points.length > 0)
  const lines = series.map(({ points }) =>
    points.map(([across, up]): [number, number] => [across / (x.size ?? 1), up / (y.size ?? 1)]),
  )
  const xScale = scaleFor(
    lines.flat().map(([across]) => across),
    x,
    [MARGIN.left, width - MARGIN.right],
  )
  const yScale = scaleFor(
    lines.flat().map(([, up]) => up),
    y,
    [HEIGHT - MARGIN.bottom, MARGIN.top],
  ).nice(Y_TICKS)
  const toPath = line(
    ([across]) => xScale(across),
    ([, up]) => yScale(up),
  ).digits(1)

  return (
    <View style={styles.frame}>
      <View accessible role="img" aria-label={t('CHART_OF', { y: y.label, x: x.label })}>
        <AppText variant="label">{y.label}</AppText>
        <View style={styles.plot} testID="plot" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && (
            <Svg width={width} height={HEIGHT}>
              <Axes xScale={xScale} yScale={yScale} />
              {markers.map(({ at, label }, index) => (
                <G key={index} transform={`translate(${xScale(at / (x.size ?? 1))} 0)`}>
                  <Line y1={MARGIN.top} y2={HEIGHT - MARGIN.bottom} stroke={colors.outline} strokeDasharray="2 3" />
                  <ChartText x={0} y={MARGIN.top - MARKER_LABEL_RISE} anchor="middle">{label}</ChartText>
                </G>
              ))}
              {series.map(({ pen }, index) => (
                <Path key={index} testID="curve" d={toPath(lines[index]) ?? ''} {...PENS[pen]} />
              ))}
            </Svg>
          )}
        </View>
        <AppText variant="caption" centered>{x.label}</AppText>
      </View>
      {offered.length > 1 && <Legend series={series} />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  plot: { height: HEIGHT },
})

export default LineChart
