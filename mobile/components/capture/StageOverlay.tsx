import { ScrollView, StyleSheet, View } from 'react-native'
import ActionButton from '@/components/ui/ActionButton'
import IconAction from '@/components/ui/IconAction'
import { colors, sizes, space } from '@/config/theme.config'
import type { Shot } from '@/database/tables/drafts'
import type { Capture } from '@/hooks/useCapture'
import { t } from '@/lang/i18n'
import ProblemNotice from './ProblemNotice'
import Thumbnail from './Thumbnail'

interface StageOverlayProps {
  capture: Capture
  shots: Shot[]
  onType: () => void
}

/** What lies over the picture, so that it keeps its size while the player aims: the last shot, or a shot's problem. */
const StageOverlay = ({ capture: { problem, shownShot, retake, dismiss }, shots, onType }: StageOverlayProps) => {
  if (!problem) {
    return shownShot && <View style={styles.corner}><Thumbnail shot={shownShot} /></View>
  }
  return (
    <ScrollView style={styles.sheet} contentContainerStyle={styles.problem} aria-live="polite">
      <ProblemNotice problem={problem} shots={shots}>
        {problem.kind === 'failed'
          ? (
              <>
                <ActionButton small kind="outline" label={t('TYPE_IT_IN')} onPress={onType} />
                <IconAction
                  icon="photo-camera"
                  color={colors.primaryText}
                  label={t('SHOT_RETAKE')}
                  onPress={() => retake(problem)}
                />
              </>
            )
          : (
              <ActionButton small label={t('SHOT_RETAKE')} onPress={() => retake(problem)} />
            )}
        <IconAction icon="close" color={colors.text} label={t('PROBLEM_DISMISS')} onPress={() => dismiss(problem)} />
      </ProblemNotice>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', left: space.sm, top: space.sm },
  sheet: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '100%' },
  problem: { width: '100%', maxWidth: sizes.content, alignSelf: 'center', padding: space.xs },
})

export default StageOverlay
