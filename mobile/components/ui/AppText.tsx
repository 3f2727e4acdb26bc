import { Text, type TextProps } from 'react-native'
import { colors, typography } from '@/config/theme.config'

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography
  color?: string
  centered?: boolean
}

const AppText = ({ variant = 'body', color, centered, style, ...rest }: AppTextProps) => (
  <Text
    style={[
      typography[variant],
      { color: color ?? (variant === 'caption' ? colors.muted : colors.text) },
      centered && { textAlign: 'center' },
      style,
    ]}
    {...rest}
  />
)

export default AppText
