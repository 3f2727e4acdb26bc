import { ScrollView, StyleSheet, View } from 'react-native'
import ActionButton from '@/components/ui/ActionButton'
import Notice from '@/components/ui/Notice'
import { sizes, space } from '@/config/theme.config'
import { useShotQueue } from '@/context/ShotQueueContext'
import type { CaptureControls } from '@/hooks/useCapture'
import type { OpenDraft } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import ProblemNotice from './ProblemNotice'
import Thumbnail from './Thumbnail'

interface StageOverlayProps {
  capture: CaptureControls
  draft: OpenDraft
  onReview: () => void
}

/**
 * What lies over the picture, so that it keeps its size while the player aims: a shot's problem, the offer to choose
 * parts first, or else the last shot.
 */
const StageOverlay = ({ capture, draft, onReview }: StageOverlayProps) => {
  const { stopWaiting } = useShotQueue()
  const { problems, partsFirst, shownShot } = capture

  if (!problems && !partsFirst) {
    return shownShot && <View style={styles.corner}><Thumbnail shot={shownShot} /></View>
  }

  const onType = () => {
    stopWaiting(draft.review.waiting.map(({ id }) => id))
    onReview()
  }

  return (
    <ScrollView style={styles.sheet} contentContainerStyle={styles.notice} aria-live="polite">
      {problems
        ? (
            <ProblemNotice
              group={problems}
              draft={draft}
              shutter={{
                onType,
                onRetake: () => capture.retake(problems),
                onDismiss: () => capture.dismiss(problems),
              }}
            />
          )
        : (
            <Notice
              icon="build"
              message={t(partsFirst === 'stock' ? 'PARTS_FIRST_STOCK' : 'PARTS_FIRST_PADLOCKS')}
              onDismiss={capture.declineParts}
            >
              <ActionButton small label={t('PARTS_FIRST')} onPress={onReview} />
            </Notice>
          )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', left: space.sm, top: space.sm },
  sheet: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '100%' },
  notice: { width: '100%', maxWidth: sizes.content, alignSelf: 'center', padding: space.xs },
})

export default StageOverlay
