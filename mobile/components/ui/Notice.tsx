import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space, type Tone, tones } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import AppText from './AppText'
import Icon, { type IconName } from './Icon'
import IconAction from './IconAction'

const ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  accent: 'info-outline',
  success: 'check-circle',
  caution: 'warning',
  error: 'error',
}

interface NoticeProps {
  message: string
  tone?: Tone
  icon?: IconName
  /** Adds a button that closes it. */
  onDismiss?: () => void
  /** Buttons that act on the message. */
  children?: ReactNode
}

const Notice = ({ message, tone = 'accent', icon = ICONS[tone], onDismiss, children }: NoticeProps) => (
  <View style={[styles.frame, { backgroundColor: tones[tone].ground }]} role={tone === 'error' ? 'alert' : undefined}>
    <View style={styles.line}>
      <Icon name={icon} color={tones[tone].color} size={20} />
      <AppText variant="caption" color={tones[tone].color} style={styles.words}>{message}</AppText>
      {onDismiss && (
        <View style={styles.corner}>
          <IconAction icon="close" color={tones[tone].color} label={t('NOTICE_DISMISS')} onPress={onDismiss} />
        </View>
      )}
    </View>
    {children}
  </View>
)

const styles = StyleSheet.create({
  frame: { padding: space.md, gap: space.sm, borderRadius: radius.card },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
  corner: { marginTop: -space.md, marginRight: -space.md, marginLeft: -space.sm },
})

export default Notice
