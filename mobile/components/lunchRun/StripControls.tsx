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
  /** Only for a winning pass with gearing to save. */
  onSave?: () => unknown
}

/** The footer at the strip: the throttle and the line lock, and after a pass what to do with it. */
const StripControls = ({
  attempt: { outcome, running, throttle, setThrottle, launch, reset },
  gearing,
  onSave,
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
      {onSave && <ActionButton small label={t('LUNCH_SAVE')} onPress={onSave} />}
      <ActionButton kind={onSave ? 'outline' : 'primary'} icon="replay" label={t('LUNCH_AGAIN')} onPress={reset} />
    </>
  )
}

const styles = StyleSheet.create({
  // In the button's place and of its size, so that the throttle stays under the thumb.
  cue: { minHeight: sizes.button, justifyContent: 'center' },
})

export default StripControls
