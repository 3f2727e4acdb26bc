import { StyleSheet } from 'react-native'
import { colors } from '@/config/theme.config'
import Icon, { type IconName } from './Icon'
import Tappable from './Tappable'

interface IconActionProps {
  icon: IconName
  label: string
  /** White by default, for the top bar. */
  color?: string
  disabled?: boolean
  repeatable?: boolean
  onPress: () => unknown
}

const IconAction = ({ icon, color = colors.onColor, ...rest }: IconActionProps) => (
  <Tappable style={styles.frame} {...rest}>
    <Icon name={icon} color={color} />
  </Tappable>
)

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
})

export default IconAction
