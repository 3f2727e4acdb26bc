import { StyleSheet, View } from 'react-native'
import { colors, radius } from '@/config/theme.config'

const KNOB = 18
const OLD_KNOB = 12
const TRACK = 4

interface SliderPictureProps {
  /** Knob positions, from 0 at the left end to 1. */
  from: number | null
  to: number
}

const percent = (share: number) => `${share * 100}%` as const

/** The game's slider in small: a ring where the knob is, and a disc where it goes. The text beside it says the same. */
const SliderPicture = ({ from, to }: SliderPictureProps) => (
  <View style={styles.frame} aria-hidden>
    <View style={styles.track} />
    {from !== null && (
      <View style={[styles.travel, { left: percent(Math.min(from, to)), width: percent(Math.abs(to - from)) }]} />
    )}
    {from !== null && <View style={[styles.oldKnob, { left: percent(from) }]} />}
    <View style={[styles.knob, { left: percent(to) }]} />
  </View>
)

const disc = (size: number) =>
  ({ position: 'absolute', width: size, height: size, marginLeft: -size / 2, borderRadius: radius.round }) as const

const styles = StyleSheet.create({
  frame: { height: KNOB, marginHorizontal: KNOB / 2, justifyContent: 'center' },
  track: { height: TRACK, borderRadius: radius.round, backgroundColor: colors.border },
  travel: { position: 'absolute', height: TRACK, backgroundColor: colors.primary },
  oldKnob: { ...disc(OLD_KNOB), borderWidth: 2, borderColor: colors.secondary, backgroundColor: colors.card },
  knob: { ...disc(KNOB), backgroundColor: colors.primary },
})

export default SliderPicture
