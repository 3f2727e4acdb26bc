import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular'
import { Roboto_600SemiBold } from '@expo-google-fonts/roboto/600SemiBold'
import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper'
import { colors, fonts } from './theme.config'

export const FONT_FILES = {
  [fonts.regular]: Roboto_400Regular,
  [fonts.semibold]: Roboto_600SemiBold,
  ...MaterialIcons.font,
}

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: 1.5,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onSurface: colors.text,
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.card },
  },
}
