import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { compact } from 'es-toolkit'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import Inline from '@/components/ui/Inline'
import Tag from '@/components/ui/Tag'
import Tappable from '@/components/ui/Tappable'
import { colors, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'

export interface SliderRowProps {
  label: string
  spoken: string
  isOwn: boolean
  isGuess?: boolean
  /** No higher than a thumb needs, for a tab with many rows. */
  isDense?: boolean
  testID: string
  /** At the right of the label. */
  children?: ReactNode
  below?: ReactNode
  onPress: () => unknown
}

/** The frame of a row in Setup. A tap opens its reason and what can be done to it. */
const SliderRow = ({ label, spoken, isOwn, isGuess, isDense, testID, children, below, onPress }: SliderRowProps) => (
  <Tappable
    label={spoken}
    accessibilityHint={compact([isOwn && t('OWN_TAG'), isGuess && t('FLAG_RANGE')]).join(', ')}
    testID={testID}
    onPress={onPress}
    style={[styles.row, !isDense && styles.roomy]}
  >
    <Inline wrap style={styles.line}>
      <AppText>{label}</AppText>
      {isGuess && <Icon name="flag" color={colors.caution} size={16} />}
      {isOwn && <Tag tone="accent" label={t('OWN_TAG')} />}
      <Inline style={[styles.line, styles.values]}>{children}</Inline>
    </Inline>
    {below}
  </Tappable>
)

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingHorizontal: space.md, borderTopWidth: 1, borderColor: colors.border },
  roomy: { paddingVertical: space.sm },
  line: { rowGap: 0, columnGap: space.xs },
  values: { flexShrink: 1, marginLeft: 'auto' },
})

export default SliderRow
