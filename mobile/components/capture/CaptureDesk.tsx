import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import ActionButton from '@/components/ui/ActionButton'
import { colors, sizes, space } from '@/config/theme.config'
import { useCameraAccess } from '@/hooks/useCameraAccess'
import type { CaptureControls } from '@/hooks/useCapture'
import type { OpenDraft } from '@/hooks/useDraft'
import { useShutter } from '@/hooks/useShutter'
import { t } from '@/lang/i18n'
import * as DraftService from '@/services/DraftService'
import AimHint from './AimHint'
import NoCamera from './NoCamera'
import PageStrip from './PageStrip'
import ShutterBar from './ShutterBar'
import StageOverlay from './StageOverlay'
import Viewfinder from './Viewfinder'

const PAGES_PER_ROW = { upright: 5, sideways: 10 }
const RAIL_WIDTH = 296

interface CaptureDeskProps {
  draft: OpenDraft
  capture: CaptureControls
  onReview: () => void
}

/** The pages, the picture and the shutter, which is under the thumb whichever way the phone is held. */
const CaptureDesk = ({ draft, capture, onReview }: CaptureDeskProps) => {
  const { width, height } = useWindowDimensions()
  const access = useCameraAccess()
  const shutter = useShutter(capture.addPicture)
  const sideways = width > height
  const obstacle
    = access.state === 'granted' ? shutter.state === 'broken' && 'broken' : access.state !== 'checking' && access.state

  const ways = DraftService.holdsWork(draft)
    ? (
        <ActionButton
          small={sideways}
          kind={capture.aim ? 'outline' : 'primary'}
          label={t('CAPTURE_REVIEW')}
          onPress={onReview}
          style={styles.grow}
        />
      )
    : (
        <>
          {!draft.owned && (
            <ActionButton small kind="text" label={t('TRY_SAMPLES')} onPress={capture.addSamples} style={styles.grow} />
          )}
          <ActionButton small kind="text" label={t('TYPE_IT_IN')} onPress={onReview} style={styles.grow} />
        </>
      )

  const hint = <AimHint page={capture.aim} again={capture.retaking} />

  return (
    <View style={styles.fill}>
      <PageStrip
        pages={capture.pages}
        aim={capture.aim}
        perRow={PAGES_PER_ROW[sideways ? 'sideways' : 'upright']}
        onSelect={capture.choose}
      />
      {!sideways && hint}
      <View style={[styles.fill, sideways && styles.sideBySide]}>
        <View style={styles.fill}>
          {obstacle && <NoCamera cause={obstacle} onRetry={obstacle === 'broken' ? shutter.restart : access.ask} />}
          {!obstacle && access.state === 'granted' && <Viewfinder cameraProps={shutter.cameraProps} />}
          <StageOverlay capture={capture} draft={draft} onReview={onReview} />
        </View>
        <View style={sideways && styles.rail}>
          {sideways && <ScrollView>{hint}</ScrollView>}
          <View style={styles.controls}>
            <ShutterBar
              onShoot={obstacle ? undefined : shutter.shoot}
              starting={shutter.state === 'starting'}
              onPick={capture.pick}
              onSkip={capture.skip}
            />
            <View style={[styles.ways, !sideways && styles.tallWays]}>{ways}</View>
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
  rail: { width: RAIL_WIDTH, backgroundColor: colors.tint },
  controls: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm, backgroundColor: colors.card },
  ways: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center' },
  // As tall as the Review button, so the shutter does not move after the first shot.
  tallWays: { minHeight: sizes.button },
})

export default CaptureDesk
