import { StyleSheet, View } from 'react-native'
import { type Change, knobText } from '@ctc/tuning'
import SliderPicture from '@/components/SliderPicture'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import { colors, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import { digitsOf, restsOnGuess, spokenChange } from '@/utils/changeText'
import SliderRow, { type SliderRowProps } from './SliderRow'

interface ChangeRowProps extends Pick<SliderRowProps, 'label' | 'isOwn' | 'isDense' | 'onPress'> {
  change: Change
}

/** One slider: current → new. Where no number is known, the new side is a place for the knob. */
const ChangeRow = ({ change, ...row }: ChangeRowProps) => {
  const { from, to, suffix } = digitsOf(change)

  return (
    <SliderRow
      {...row}
      spoken={spokenChange(change)}
      isGuess={restsOnGuess(change)}
      testID={`change-${change.field}`}
      below={!to && <View style={styles.knob}><SliderPicture from={change.fromPosition} to={change.position} /></View>}
    >
      {from && (
        <>
          <AppText variant={row.isDense ? 'caption' : 'heading'} color={colors.muted} testID="from">{from}</AppText>
          <Icon name="arrow-forward" size={row.isDense ? 14 : 20} />
        </>
      )}
      <AppText variant={to ? 'figure' : 'title'} color={colors.primaryText} testID="to" style={styles.target}>
        {to ?? knobText(change.position, t)}
      </AppText>
      {suffix && <AppText variant="caption">{suffix}</AppText>}
    </SliderRow>
  )
}

const styles = StyleSheet.create({
  target: { flexShrink: 1 },
  knob: { paddingVertical: space.xs },
})

export default ChangeRow
