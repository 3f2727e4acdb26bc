import type { GestureResponderEvent } from 'react-native'
import { DOUBLE_TAP_DRIFT, DOUBLE_TAP_MS } from '@/config/touch.config'

interface TappedControl {
  label: string
  repeatable?: boolean
}

let lastTap: (TappedControl & { x: number, y: number, atMs: number }) | undefined

/**
 * Whether a tap counts. The second half of a double tap does not, wherever it lands: the first may have put another
 * button, or another screen, under the finger. Keys and screen readers press at no point, and always count.
 */
export const acceptTap = (control: TappedControl, event?: GestureResponderEvent): boolean => {
  // A browser hands over a key press bare, with no `nativeEvent`.
  if (event?.nativeEvent?.pageX === undefined) {
    return true
  }
  // The touch's own time, since the first tap's work may have kept the second waiting.
  const { pageX: x, pageY: y, timestamp: atMs = event.timeStamp } = event.nativeEvent

  if (lastTap && Math.abs(atMs - lastTap.atMs) < DOUBLE_TAP_MS) {
    const isDoubled = control.label === lastTap.label
      ? !lastTap.repeatable
      : Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_DRIFT
    if (isDoubled) {
      return false
    }
  }
  lastTap = { ...control, x, y, atMs }
  return true
}
