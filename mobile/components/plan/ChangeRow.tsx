import { StyleSheet, View } from 'react-native'
import { type Change, fieldLabel, formatValue, knobText, targetText } from '@ctc/tuning'
import SliderPicture from '@/components/SliderPicture'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Tag from '@/components/ui/Tag'
import { colors, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'

interface ChangeRowProps {
  change: Change
  onPin: () => void
}

/** One slider: current → new. Where its range is a guess, the new side is a place for the knob. */
const ChangeRow = ({ change, onPin }: ChangeRowProps) => {
  const { field, unit, byKnob, nearest } = change
  const [from, to] = [change.from, change.to].map((value) =>
    value === null ? undefined : formatValue(field, value, unit, t),
  )
  const label = fieldLabel(field, t)
  const spoken = t(from ? 'CHANGE_SPOKEN' : 'CHANGE_SPOKEN_UNREAD', {
    field: label,
    from: from ?? '',
    to: targetText(change, t),
  })
  // The digits get the large type, and their unit or "(out)" follows in small.
  const [digits, ...suffix] = to?.split(' ') ?? []
  const [lead, aside] = byKnob
    ? [knobText(change.position, t), to && t('CHANGE_ABOUT', { value: to })]
    : [digits, [...suffix, ...nearest ? [t('CHANGE_NEAREST')] : []].join(' ')]

  return (
    <View testID={`change-${field}`} style={styles.change}>
      <Row spread wrap accessible role="group" aria-label={spoken} style={styles.line}>
        <AppText variant="label">{label}</AppText>
        <Row wrap style={styles.values}>
          <AppText variant={from ? 'heading' : 'caption'} color={colors.muted} testID="from">
            {from ?? t('CHANGE_SET_TO')}
          </AppText>
          {from && <Icon name="arrow-forward" size={20} />}
          <AppText variant={byKnob ? 'title' : 'figure'} color={colors.primaryText} testID="to">{lead}</AppText>
          {!!aside && <AppText variant="caption">{aside}</AppText>}
        </Row>
      </Row>
      <SliderPicture from={change.fromPosition} to={change.position} />
      {change.flagged && (
        <Row spread wrap style={styles.line}>
          <Tag tone="caution" icon="flag" label={t(byKnob ? 'FLAG_RANGE' : 'FLAG_GEARING')} />
          {byKnob && (
            <ActionButton
              small
              kind="text"
              icon="push-pin"
              label={t('PIN_RANGE')}
              spokenLabel={t('PIN_RANGE_NAMED', { field: label })}
              onPress={onPin}
            />
          )}
        </Row>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  change: { gap: 2 },
  line: { rowGap: 0 },
  values: { flexShrink: 1, rowGap: 0, columnGap: space.xs },
})

export default ChangeRow
