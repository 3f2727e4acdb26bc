import { useCallback, useState } from 'react'
import type { ConnectionStatus } from '@ctc/telemetry'
import { useFocusEffect } from '@react-navigation/native'
import { useTelemetry } from '@/context/TelemetryContext'
import { source } from '@/services/UdpService'
import type { SocketState } from '@/types/listening'

const LIGHT_EVERY_MS = 200
/** Asked for again and again, since joining a Wi-Fi without internet raises no event. */
const ADDRESS_EVERY_MS = 2000

export interface Link extends Pick<ConnectionStatus, 'light' | 'dropped'> {
  state: ConnectionStatus['state'] | Exclude<SocketState, 'CLOSED' | 'LISTENING'>
  /** The phone's own, on Wi-Fi. */
  address?: string
}

const repeat = (work: () => void, everyMs: number) => {
  work()
  const timer = setInterval(work, everyMs)
  return () => clearInterval(timer)
}

/** Listens while the screen is in front, and tells how that is going. It renders only when the answer changes. */
export const useConnection = (): Link => {
  const { socket, connection, subscribe } = useTelemetry()
  /** Null until the phone has answered. */
  const [address, setAddress] = useState<string | undefined | null>(null)
  const [state, setState] = useState<ConnectionStatus['state']>('IDLE')
  const [light, setLight] = useState<Link['light']>('GREY')
  const [dropped, setDropped] = useState(0)

  useFocusEffect(useCallback(() => subscribe(() => undefined), [subscribe]))

  useFocusEffect(useCallback(() => repeat(() => void source.wifiAddress().then(setAddress), ADDRESS_EVERY_MS), []))

  useFocusEffect(
    useCallback(
      () =>
        repeat(() => {
          const network = {
            listening: socket === 'LISTENING' && address !== null,
            hasWifi: source.demo || address !== undefined,
          }
          const status = connection.status(network, performance.now())
          setState(status.state)
          setLight(status.light)
          setDropped(status.dropped)
        }, LIGHT_EVERY_MS),
      [connection, socket, address],
    ),
  )

  return {
    state: socket === 'PORT_IN_USE' || socket === 'FAILED' ? socket : state,
    light,
    dropped,
    address: address ?? undefined,
  }
}
