import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Gearing } from '@ctc/tuning'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import { sizes } from '@/config/theme.config'
import type { Attempt } from '@/hooks/useAttempt'
import { t } from '@/lang/i18n'
import StageButton from './StageButton'
import ThrottleSlider from './ThrottleSlider'

interface StripControlsProps {
  attempt: Attempt
  gearing: Gearing
  /** The way to save a winning pass. */
  saving?: ReactNode
}

/** The footer at the strip: the throttle and the line lock, and after a pass what to do with it. */
const StripControls = ({
  attempt: { outcome, running, throttle, setThrottle, launch, reset },
  gearing,
  saving,
}: StripControlsProps) => {
  if (!outcome) {
    return (
      <>
        <ThrottleSlider throttle={throttle} onChange={setThrottle} />
        {running
          ? <View style={styles.cue}><AppText variant="heading" centered>{t('LUNCH_GO')}</AppText></View>
          : <StageButton onLaunch={() => launch(gearing)} />}
      </>
    )
  }

  return (
    <>
      {saving}
      <ActionButton kind={saving ? 'outline' : 'primary'} icon="replay" label={t('LUNCH_AGAIN')} onPress={reset} />
    </>
  )
}

const styles = StyleSheet.create({
  // In the button's place and of its size, so that the throttle stays under the thumb.
  cue: { minHeight: sizes.button, justifyContent: 'center' },
})

export default StripControls
