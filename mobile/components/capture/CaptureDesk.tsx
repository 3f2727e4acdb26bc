import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import ActionButton from '@/components/ui/ActionButton'
import { colors, sizes, space } from '@/config/theme.config'
import { useCameraAccess } from '@/hooks/useCameraAccess'
import type { CaptureControls } from '@/hooks/useCapture'
import type { OpenDraft } from '@/hooks/useDraft'
import type { Shutter } from '@/hooks/useShutter'
import type { SweepControls } from '@/hooks/useSweep'
import { t } from '@/lang/i18n'
import * as DraftService from '@/services/DraftService'
import Guidance from './Guidance'
import NoCamera from './NoCamera'
import PageStrip from './PageStrip'
import ShutterBar from './ShutterBar'
import SweepMark from './SweepMark'
import Thumbnail from './Thumbnail'
import Viewfinder from './Viewfinder'

const PAGES_PER_ROW = { upright: 5, sideways: 10 }
const RAIL_WIDTH = 296
const ROOMY_HEIGHT = 640

interface CaptureDeskProps {
  draft: OpenDraft
  capture: CaptureControls
  shutter: Shutter
  sweep: SweepControls
  onReview: () => void
}

/** The pages, the picture and the shutter, which is under the thumb whichever way the phone is held. */
const CaptureDesk = ({ draft, capture, shutter, sweep, onReview }: CaptureDeskProps) => {
  const { width, height } = useWindowDimensions()
  const access = useCameraAccess()
  const sideways = width > height
  const roomy = height >= ROOMY_HEIGHT
  // On a small phone, a problem's notice takes the strip's room and leaves the picture its own.
  const crowded = !roomy && !sideways && capture.problems && !sweep.progress
  const aim = sweep.progress ? sweep.progress.missing.at(0) : capture.aim
  const obstacle
    = access.state === 'granted' ? shutter.state === 'broken' && 'broken' : access.state !== 'checking' && access.state

  // Leaving closes the camera, and would lose a picture that is still being taken.
  const leave = { disabled: shutter.busy, onPress: onReview, style: styles.grow }
  const ways = DraftService.holdsWork(draft)
    ? <ActionButton small={!roomy} kind={aim ? 'outline' : 'primary'} label={t('CAPTURE_REVIEW')} {...leave} />
    : !sweep.progress && (
        <>
          {!draft.owned && (
            <ActionButton small kind="text" label={t('TRY_SAMPLES')} onPress={capture.addSamples} style={styles.grow} />
          )}
          <ActionButton small kind="text" label={t('TYPE_IT_IN')} {...leave} />
        </>
      )

  const guidance = (
    <ScrollView style={!sideways && styles.guidance} aria-live="polite">
      <Guidance draft={draft} capture={capture} sweep={sweep} taking={shutter.busy} onReview={onReview} />
    </ScrollView>
  )

  return (
    <View style={styles.fill}>
      {!crowded && (
        <PageStrip
          pages={capture.pages}
          aim={aim}
          perRow={PAGES_PER_ROW[sideways ? 'sideways' : 'upright']}
          onSelect={capture.choose}
        />
      )}
      {!sideways && guidance}
      <View style={[styles.fill, sideways && styles.sideBySide]}>
        <View style={styles.fill}>
          {obstacle && <NoCamera cause={obstacle} onRetry={obstacle === 'broken' ? shutter.restart : access.ask} />}
          {!obstacle && access.state === 'granted' && <Viewfinder shutter={shutter} sweeping={!!sweep.progress} />}
          {sweep.progress
            ? <SweepMark key={sweep.progress.ticks} sweep={sweep} />
            : capture.shownShot && <View style={styles.corner}><Thumbnail shot={capture.shownShot} /></View>}
        </View>
        <View style={sideways && styles.rail}>
          {sideways && guidance}
          <View style={styles.controls}>
            {obstacle
              ? <ActionButton kind={aim ? 'primary' : 'outline'} label={t('PICK_PHOTOS')} onPress={capture.pick} />
              : <ShutterBar shutter={shutter} sweep={sweep} onPick={capture.pick} />}
            <View style={[styles.ways, roomy && styles.tallWays]}>{ways}</View>
          </View>
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  // Beside the picture and never over it, so that the player can aim while it shows.
  guidance: { flexGrow: 0, maxHeight: '36%' },
  corner: { position: 'absolute', left: space.sm, top: space.sm },
  rail: { width: RAIL_WIDTH, backgroundColor: colors.tint },
  controls: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm, backgroundColor: colors.card },
  ways: { minHeight: sizes.touch, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center' },
  // As tall as the Review button, so the shutter does not move after the first shot.
  tallWays: { minHeight: sizes.button },
})

export default CaptureDesk
