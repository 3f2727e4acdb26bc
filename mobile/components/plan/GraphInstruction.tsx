import { StyleSheet } from 'react-native'
import { type Change, gearRatios, targetText, type Tune } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import { colors } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import GearGraph from './GearGraph'

/** The graph is as large as the rows around it allow. */
const GRAPH_SIZES = {
  sheet: { width: 90, height: 54 },
  underGears: { width: 130, height: 88 },
  alone: { width: 270, height: 160 },
}

interface GraphInstructionProps {
  change: Change
  tune: Tune
  place: keyof typeof GRAPH_SIZES
}

/** A final drive that has no number: what to do, and the graph to match. */
const GraphInstruction = ({ change, tune: { values, gearing: { graphShare } }, place }: GraphInstructionProps) => (
  <Inline wrap style={styles.frame}>
    <AppText
      variant={place === 'sheet' ? 'label' : 'heading'}
      color={colors.primaryText}
      testID="to"
      style={styles.words}
    >
      {targetText(change, t)}
    </AppText>
    {graphShare !== undefined && <GearGraph ratios={gearRatios(values)} share={graphShare} {...GRAPH_SIZES[place]} />}
  </Inline>
)

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  words: { flexGrow: 1, flexBasis: '48%' },
})

export default GraphInstruction
