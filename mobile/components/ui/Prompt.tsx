import { type ReactNode, useLayoutEffect } from 'react'
import { type GestureResponderEvent, Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native'
import { Dialog, Portal } from 'react-native-paper'
import { colors, sizes, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import ActionButton from './ActionButton'
import AppText from './AppText'
import { acceptTap } from './doubleTap'

interface PromptProps {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
  /** While the action runs there is nothing to press, and no way to close it. */
  busy?: boolean
  /** Fields or choices under the message. They render outside the navigator, so they take props rather than hooks. */
  children?: ReactNode
  onConfirm: () => unknown
  onCancel: () => unknown
  /** For a tap outside it, where that must not do what the cancel button does. */
  onDismiss?: () => unknown
}

/** A dialog that asks before acting. It is open for as long as it is rendered. */
const Prompt = ({
  title,
  message,
  confirmLabel,
  cancelLabel = t('DIALOG_CANCEL'),
  destructive,
  busy,
  children,
  onConfirm,
  onCancel,
  onDismiss = onCancel,
}: PromptProps) => {
  // KeyboardAvoidingView knows nothing of a keyboard that was open before it, so the dialog would open underneath.
  useLayoutEffect(() => Keyboard.dismiss(), [])

  return (
    <Portal>
      <KeyboardAvoidingView behavior="height" style={StyleSheet.absoluteFill}>
        <Dialog
          visible
          dismissable={!busy}
          onDismiss={(event?: GestureResponderEvent) => acceptTap({ label: cancelLabel }, event) && onDismiss()}
          style={styles.dialog}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText variant="title" role="heading">{title}</AppText>
            {message && <AppText>{message}</AppText>}
            {children}
          </ScrollView>
          {!busy && (
            <Dialog.Actions style={styles.actions}>
              <ActionButton small kind="text" label={cancelLabel} onPress={onCancel} />
              <ActionButton small kind={destructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
            </Dialog.Actions>
          )}
        </Dialog>
      </KeyboardAvoidingView>
    </Portal>
  )
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '90%', maxWidth: sizes.content, maxHeight: '90%', marginHorizontal: 0 },
  content: { paddingHorizontal: space.xl, paddingBottom: space.lg, gap: space.md },
  actions: {
    flexWrap: 'wrap',
    paddingTop: space.md,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
})

export default Prompt
