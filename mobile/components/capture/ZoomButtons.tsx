import { StyleSheet, View } from 'react-native'
import IconAction from '@/components/ui/IconAction'
import { colors, radius } from '@/config/theme.config'
import { t } from '@/lang/i18n'

interface ZoomButtonsProps {
  onIn: () => void
  onOut: () => void
}

/** Zoom for one thumb, since a pinch takes the hand that holds the controller. */
const ZoomButtons = ({ onIn, onOut }: ZoomButtonsProps) => (
  <View style={styles.pill}>
    <IconAction repeatable icon="zoom-out" label={t('ZOOM_OUT')} onPress={onOut} />
    <IconAction repeatable icon="zoom-in" label={t('ZOOM_IN')} onPress={onIn} />
  </View>
)

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', borderRadius: radius.round, backgroundColor: colors.text },
})

export default ZoomButtons
