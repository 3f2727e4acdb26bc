import { ActivityIndicator, StyleSheet, View } from 'react-native'
import AppText from '@/components/ui/AppText'
import Icon, { type IconName } from '@/components/ui/Icon'
import Tappable from '@/components/ui/Tappable'
import { colors, radius, space } from '@/config/theme.config'
import type { Shutter } from '@/hooks/useShutter'
import type { SweepControls } from '@/hooks/useSweep'
import { t } from '@/lang/i18n'

const SHUTTER_SIZE = 72

interface SideButtonProps {
  icon: IconName
  word: string
  label: string
  disabled?: boolean
  onPress: () => unknown
}

const SideButton = ({ icon, word, ...button }: SideButtonProps) => (
  <Tappable style={styles.side} {...button}>
    <Icon name={icon} color={colors.text} />
    <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>{word}</AppText>
  </Tappable>
)

interface RoundButtonProps {
  /** With none, it is busy. */
  icon?: IconName
  label: string
  disabled?: boolean
  onPress: () => unknown
}

const RoundButton = ({ icon, ...button }: RoundButtonProps) => (
  <Tappable aria-busy={!icon} style={styles.ring} {...button}>
    <View style={styles.disc}>
      {icon
        ? <Icon name={icon} color={colors.onColor} size={32} />
        : <ActivityIndicator color={colors.onColor} size="large" aria-hidden />}
    </View>
  </Tappable>
)

interface ShutterBarProps {
  shutter: Shutter
  sweep: SweepControls
  onPick: () => unknown
}

const ShutterBar = ({ shutter: { state, busy, shoot }, sweep, onPick }: ShutterBarProps) => {
  const disabled = busy || state === 'starting'
  const start = t('SWEEP_START')

  return (
    <View>
      <View style={styles.bar}>
        {sweep.progress
          ? <RoundButton icon="stop" label={t('SWEEP_STOP')} onPress={sweep.stop} />
          : (
              <>
                <SideButton icon="photo-library" word={t('PICK_SHORT')} label={t('PICK_PHOTOS')} onPress={onPick} />
                <RoundButton
                  icon={busy ? undefined : 'photo-camera'}
                  label={t('SHUTTER')}
                  disabled={disabled}
                  onPress={shoot}
                />
                <SideButton icon="burst-mode" word={start} label={start} disabled={disabled} onPress={sweep.start} />
              </>
            )}
      </View>
      <AppText variant="caption" centered style={styles.note}>
        {t(sweep.progress ? 'SWEEP_SENDING' : 'SWEEP_SENDS')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  side: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radius.round,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  note: { marginTop: space.xs, fontSize: 12, lineHeight: 16 },
})

export default ShutterBar
