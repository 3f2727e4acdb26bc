import { StyleSheet, View } from 'react-native'
import type { TimeLoss } from '@ctc/telemetry'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Panel from '@/components/ui/Panel'
import { colors, radius, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import { formatSeconds } from '@/utils/times'

const PHASES = [['LOSS_LAUNCH', 'launchS'], ['LOSS_SHIFTS', 'shiftsS'], ['LOSS_TOP_END', 'topEndS']] as const
/** A full bar is at least this, so that a clean pass does not look like a bad one. */
const MIN_SCALE_S = 0.5
const LABEL_WIDTH = 64

interface TimeLossPanelProps {
  loss: TimeLoss
}

const TimeLossPanel = ({ loss }: TimeLossPanelProps) => {
  const scaleS = Math.max(MIN_SCALE_S, ...PHASES.map(([, phase]) => loss[phase]))

  return (
    <Panel heading={t('LOSS_HEADING')}>
      {PHASES.map(([label, phase]) => (
        <Inline key={phase} accessible>
          <AppText style={styles.label}>{t(label)}</AppText>
          <View style={styles.track}><View style={[styles.bar, { width: `${loss[phase] / scaleS * 100}%` }]} /></View>
          <AppText variant="heading">{formatSeconds(loss[phase])}</AppText>
        </Inline>
      ))}
      <AppText variant="caption">{t('LOSS_HELP', { time: formatSeconds(loss.optimumS) })}</AppText>
    </Panel>
  )
}

const styles = StyleSheet.create({
  label: { minWidth: LABEL_WIDTH },
  track: { flex: 1, height: space.md, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.page },
  bar: { height: '100%', backgroundColor: colors.primary },
})

export default TimeLossPanel
