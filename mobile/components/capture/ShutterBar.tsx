import { StyleSheet, View } from 'react-native'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Icon, { type IconName } from '@/components/ui/Icon'
import Tappable from '@/components/ui/Tappable'
import { colors, radius, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'

const SHUTTER_SIZE = 80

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

interface ShutterBarProps {
  /** Undefined while the camera cannot shoot, which makes picking the main button. */
  onShoot: (() => unknown) | undefined
  starting: boolean
  onPick: () => unknown
  /** Undefined when no page is left to skip. */
  onSkip: (() => unknown) | undefined
}

const ShutterBar = ({ onShoot, starting, onPick, onSkip }: ShutterBarProps) => (
  <View style={styles.bar}>
    {onShoot
      ? (
          <>
            <SideButton icon="photo-library" word={t('PICK_SHORT')} label={t('PICK_PHOTOS')} onPress={onPick} />
            <Tappable label={t('SHUTTER')} disabled={starting} onPress={onShoot} style={styles.ring}>
              <View style={styles.disc}>
                <Icon name="photo-camera" color={colors.onColor} size={32} />
              </View>
            </Tappable>
          </>
        )
      : (
          <ActionButton
            kind={onSkip ? 'primary' : 'outline'}
            label={t('PICK_PHOTOS')}
            onPress={onPick}
            style={styles.pick}
          />
        )}
    <SideButton
      icon="redo"
      word={t('SKIP_SHORT')}
      label={t('SKIP_PAGE')}
      disabled={!onSkip}
      onPress={() => onSkip?.()}
    />
  </View>
)

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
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
  pick: { flex: 4 },
})

export default ShutterBar
