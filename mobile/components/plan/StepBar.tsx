import { StyleSheet, View } from 'react-native'
import { textKey } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Tappable from '@/components/ui/Tappable'
import { colors, radius, space } from '@/config/theme.config'
import { PLAN_STEPS, type PlanStep } from '@/database/tables/plans'
import { t } from '@/lang/i18n'

interface StepBarProps {
  current: PlanStep
  onSelect: (step: PlanStep) => unknown
}

const StepBar = ({ current, onSelect }: StepBarProps) => (
  <View role="tablist" style={styles.bar}>
    {PLAN_STEPS.map((step, index) => (
      <Tappable
        key={step}
        role="tab"
        label={t('PLAN_STEP_LABEL', { number: index + 1, name: t(textKey('PLAN', step)) })}
        aria-selected={step === current}
        onPress={() => onSelect(step)}
        style={styles.step}
      >
        <View style={[styles.segment, index <= PLAN_STEPS.indexOf(current) && styles.reached]} />
        <AppText
          variant={step === current ? 'label' : 'caption'}
          color={step === current ? colors.primaryText : colors.muted}
          numberOfLines={1}
          adjustsFontSizeToFit
          centered
        >
          {t(textKey('PLAN', step))}
        </AppText>
      </Tappable>
    ))}
  </View>
)

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.md, paddingTop: space.xs },
  step: { flex: 1, justifyContent: 'center', gap: space.xs },
  segment: { height: 4, borderRadius: radius.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
})

export default StepBar
