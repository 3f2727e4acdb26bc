import { useCallback, useState } from 'react'
import { createDash, DASH_AT_REST, type DashValues } from '@ctc/telemetry'
import { useFocusEffect } from '@react-navigation/native'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { useTelemetry } from '@/context/TelemetryContext'
import { buzz } from '@/utils/haptics'

/** The gauges fall to rest after this much silence. Wi-Fi itself stalls for up to 300 ms. */
const STALE_MS = 1000
/** Bouncing off the limiter flickers the light, which should buzz once. */
const BUZZ_GAP_MS = 600

/**
 * What the dash shows, moved once a frame however fast the packets come, and with no render. It buzzes when it is time
 * to shift.
 */
export const useGauges = (): SharedValue<DashValues> => {
  const { subscribe } = useTelemetry()
  const gauges = useSharedValue(DASH_AT_REST)
  const [readDash] = useState(createDash)

  useFocusEffect(useCallback(() => {
    let latest = DASH_AT_REST
    let shown: DashValues | undefined
    let heardMs = -Infinity
    let litMs = -Infinity

    const unsubscribe = subscribe((datagram, nowMs) => {
      const values = readDash(datagram)
      heardMs = values === latest ? heardMs : nowMs
      latest = values
      if (values.shiftLight && datagram.kind === 'DRIVING') {
        if (nowMs - litMs > BUZZ_GAP_MS) {
          buzz('shift')
        }
        litMs = nowMs
      }
    })

    const draw = () => {
      const values = performance.now() - heardMs < STALE_MS ? latest : DASH_AT_REST
      if (values !== shown) {
        shown = values
        gauges.set(values)
      }
      frame = requestAnimationFrame(draw)
    }
    let frame = requestAnimationFrame(draw)

    return () => {
      unsubscribe()
      cancelAnimationFrame(frame)
    }
  }, [subscribe, readDash, gauges]))

  return gauges
}
