import { StyleSheet, View, type ViewProps } from 'react-native'
import { space } from '@/config/theme.config'

interface InlineProps extends ViewProps {
  /** Pushes the first and last child to the edges. */
  spread?: boolean
  wrap?: boolean
}

/** Lays its children out side by side. */
const Inline = ({ spread, wrap, style, ...rest }: InlineProps) => (
  <View style={[styles.line, spread && styles.spread, wrap && styles.wrap, style]} {...rest} />
)

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
})

export default Inline
