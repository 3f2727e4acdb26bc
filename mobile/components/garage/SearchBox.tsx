import { StyleSheet, TextInput } from 'react-native'
import Icon from '@/components/ui/Icon'
import IconAction from '@/components/ui/IconAction'
import Inline from '@/components/ui/Inline'
import { colors, radius, sizes, space, typography } from '@/config/theme.config'
import { t } from '@/lang/i18n'

interface SearchBoxProps {
  text: string
  onChange: (text: string) => void
}

const SearchBox = ({ text, onChange }: SearchBoxProps) => (
  <Inline style={styles.box}>
    <Icon name="search" />
    <TextInput
      aria-label={t('GARAGE_SEARCH')}
      placeholder={t('GARAGE_SEARCH')}
      placeholderTextColor={colors.muted}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={text}
      onChangeText={onChange}
      style={styles.input}
    />
    {text !== '' && (
      <IconAction icon="clear" color={colors.muted} label={t('GARAGE_SEARCH_CLEAR')} onPress={() => onChange('')} />
    )}
  </Inline>
)

const styles = StyleSheet.create({
  box: {
    marginHorizontal: space.md,
    marginVertical: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
})

export default SearchBox
