import { Platform, ScrollView, StyleSheet } from 'react-native'
import * as Linking from 'expo-linking'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import { colors, sizes, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'

const REMEDIES = {
  askable: { message: 'CAMERA_NOT_ASKED', retry: 'CAMERA_ALLOW', settings: false },
  refused: { message: 'CAMERA_NOT_ASKED', retry: 'CAMERA_ALLOW', settings: true },
  blocked: { message: 'CAMERA_BLOCKED', retry: undefined, settings: true },
  broken: { message: 'CAMERA_BROKEN', retry: 'TRY_AGAIN', settings: false },
} as const

interface NoCameraProps {
  cause: keyof typeof REMEDIES
  onRetry: () => unknown
}

/** Takes the picture's place, and says how to get the camera back. */
const NoCamera = ({ cause, onRetry }: NoCameraProps) => {
  const { message, retry, settings } = REMEDIES[cause]
  // A page cannot open the browser's settings.
  const noLink = settings && Platform.OS === 'web'

  return (
    <ScrollView contentContainerStyle={styles.frame}>
      <Icon name="no-photography" color={colors.primary} size={32} />
      <AppText variant="heading" centered>
        {t('CAMERA_OFF')}
      </AppText>
      <AppText color={colors.muted} centered>
        {t(noLink ? 'CAMERA_BLOCKED_IN_BROWSER' : message)}
      </AppText>
      {retry && <ActionButton small kind="outline" label={t(retry)} onPress={onRetry} />}
      {settings && !noLink && (
        <ActionButton
          small
          kind={retry ? 'text' : 'outline'}
          label={t('CAMERA_OPEN_SETTINGS')}
          onPress={Linking.openSettings}
        />
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: sizes.content,
    gap: space.sm,
    padding: space.md,
  },
})

export default NoCamera
