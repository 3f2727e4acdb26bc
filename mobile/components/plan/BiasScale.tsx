import { StyleSheet, View } from 'react-native'
import { BIAS_STEPS, type BiasKey, biasText, textKey } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import Inline from '@/components/ui/Inline'
import Tappable from '@/components/ui/Tappable'
import { colors, radius, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'

interface BiasScaleProps {
  biasKey: BiasKey
  selected?: number
  /** The selected step gives the same tune as the one before it. */
  isSpent: boolean
  onSelect: (step: number) => unknown
}

/** One of the driver's preferences: five steps in a row, with a caption at each end as on the game's sliders. */
const BiasScale = ({ biasKey, selected = 0, isSpent, onSelect }: BiasScaleProps) => {
  const name = textKey('BIAS', biasKey)
  const chosen = biasText(biasKey, selected, t)

  return (
    <View style={styles.scale}>
      <Inline spread wrap>
        <AppText>{t(name)}</AppText>
        <AppText variant="label" color={colors.primaryText}>{isSpent ? t('BIAS_SPENT', { chosen }) : chosen}</AppText>
      </Inline>
      <View role="radiogroup" aria-label={t(name)} style={styles.steps}>
        {BIAS_STEPS.map((step) => (
          <Tappable
            key={step}
            role="radio"
            label={t('OPTION_OF', { subject: t(name), option: biasText(biasKey, step, t) })}
            aria-checked={step === selected}
            onPress={() => step !== selected && onSelect(step)}
            style={[styles.step, step === selected && styles.checked]}
          >
            {step === selected
              ? <Icon name="radio-button-checked" color={colors.primaryText} />
              : <Icon name="radio-button-unchecked" color={colors.muted} size={16} />}
          </Tappable>
        ))}
      </View>
      <Inline>
        <AppText variant="caption" style={styles.lowEnd}>{t(textKey(name, 'lowEnd'))}</AppText>
        <AppText variant="caption" style={styles.highEnd}>{t(textKey(name, 'highEnd'))}</AppText>
      </Inline>
    </View>
  )
}

const styles = StyleSheet.create({
  scale: { gap: space.xs, marginBottom: space.xs },
  steps: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
  },
  step: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  checked: { backgroundColor: colors.tint },
  lowEnd: { flex: 1 },
  highEnd: { flex: 1, textAlign: 'right' },
})

export default BiasScale
