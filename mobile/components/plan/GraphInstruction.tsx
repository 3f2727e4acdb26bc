import { StyleSheet } from 'react-native'
import { type Change, gearRatios, targetText, type Tune } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import { colors } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import GearGraph from './GearGraph'

interface GraphInstructionProps {
  change: Change
  tune: Tune
  small?: boolean
}

/** A final drive that has no number: what to do, beside the graph to match. */
const GraphInstruction = ({ change, tune: { values, gearing: { graphShare } }, small }: GraphInstructionProps) => (
  <Inline>
    <AppText variant={small ? 'label' : 'heading'} color={colors.primaryText} testID="to" style={styles.words}>
      {targetText(change, t)}
    </AppText>
    {graphShare !== undefined && (
      <GearGraph ratios={gearRatios(values)} share={graphShare} width={small ? 90 : 130} height={small ? 54 : 88} />
    )}
  </Inline>
)

const styles = StyleSheet.create({
  words: { flex: 1 },
})

export default GraphInstruction
