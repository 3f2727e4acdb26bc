import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { colors, sizes } from '@/config/theme.config'

export type IconName = keyof typeof MaterialIcons.glyphMap

interface IconProps {
  name: IconName
  color?: string
  size?: number
}

/** Hidden from screen readers: the words beside it, or its button's label, carry the meaning. */
const Icon = ({ name, color = colors.muted, size = sizes.icon }: IconProps) => (
  <MaterialIcons name={name} color={color} size={size} aria-hidden />
)

export default Icon
