import { StyleSheet, View } from 'react-native'
import { type Change, fieldLabel, formatValue, knobText, targetText } from '@ctc/tuning'
import SliderPicture from '@/components/SliderPicture'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import Inline from '@/components/ui/Inline'
import Tag from '@/components/ui/Tag'
import { colors, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import RowButton, { type RowAction } from './RowButton'

interface ChangeRowProps {
  change: Change
  isOwn: boolean
  onAction: (action: RowAction) => unknown
}

/** One slider: current → new. Where its range is a guess, the new side is a place for the knob. */
const ChangeRow = ({ change, isOwn, onAction }: ChangeRowProps) => {
  const { field, unit, byKnob, rangeIsGuess, nearest, instruction } = change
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
  // A number that was asked for on a slider of unknown ends has no place on the track.
  const hasPicture = !instruction && (byKnob || !rangeIsGuess || change.position > 0)
  const button = (action: RowAction) => <RowButton action={action} field={field} onPress={() => onAction(action)} />

  return (
    <View testID={`change-${field}`}>
      <Inline spread wrap accessible role="group" aria-label={spoken} style={styles.line}>
        <AppText variant="label">{label}</AppText>
        {instruction
          ? <AppText variant="heading" color={colors.primaryText} testID="to">{targetText(change, t)}</AppText>
          : (
              <Inline wrap style={styles.values}>
                <AppText variant={from ? 'heading' : 'caption'} color={colors.muted} testID="from">
                  {from ?? t('CHANGE_SET_TO')}
                </AppText>
                {from && <Icon name="arrow-forward" size={20} />}
                <AppText variant={byKnob ? 'title' : 'figure'} color={colors.primaryText} testID="to">{lead}</AppText>
                {!!aside && <AppText variant="caption">{aside}</AppText>}
              </Inline>
            )}
      </Inline>
      <Inline>
        <View style={styles.picture}>
          {hasPicture && <SliderPicture from={change.fromPosition} to={change.position} />}
          {instruction && <Inline>{button('shoot')}</Inline>}
        </View>
        {isOwn && <Tag tone="accent" icon="person" label={t('OWN_TAG')} />}
        {button(isOwn ? 'release' : 'keep')}
      </Inline>
      {rangeIsGuess && (
        <Inline spread wrap style={styles.line}>
          <Tag tone="caution" icon="flag" label={t('FLAG_RANGE')} />
          {button('pin')}
        </Inline>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  values: { flexShrink: 1, rowGap: 0, columnGap: space.xs },
  picture: { flex: 1 },
})

export default ChangeRow
