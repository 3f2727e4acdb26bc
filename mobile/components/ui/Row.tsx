import { StyleSheet, View, type ViewProps } from 'react-native'
import { space } from '@/config/theme.config'

interface RowProps extends ViewProps {
  /** Pushes the first and last child to the edges. */
  spread?: boolean
  wrap?: boolean
}

const Row = ({ spread, wrap, style, ...rest }: RowProps) => (
  <View style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} {...rest} />
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
})

export default Row
