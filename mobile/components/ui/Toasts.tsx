import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'
import { radius, sizes, space, type Tone, tones } from '@/config/theme.config'
import Notice from './Notice'

// The library's own layout cuts a message at one line.
const layoutIn = (tone: Tone) => ({ text1 }: ToastConfigParams<unknown>) => (
  <View style={[styles.toast, { borderColor: tones[tone].color }]} aria-live="polite">
    <Notice tone={tone} message={text1 ?? ''} />
  </View>
)

const LAYOUTS = { success: layoutIn('success'), error: layoutIn('error') }

const Toasts = () => <Toast config={LAYOUTS} topOffset={useSafeAreaInsets().top + sizes.topBar + space.sm} />

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: sizes.content, borderWidth: 1, borderRadius: radius.card },
})

export default Toasts
