import { createContext, type ReactNode, use, useCallback, useEffect, useMemo, useState } from 'react'
import { type Connection, createConnection, type Datagram } from '@ctc/telemetry'
import { useForeground } from '@/hooks/useForeground'
import * as VerdictService from '@/services/VerdictService'
import { source } from '@/services/UdpService'
import type { SocketState } from '@/types/listening'
import { trySaving } from '@/utils/toasts'
import { usePreferences } from './PreferencesContext'

type Listener = (datagram: Datagram, nowMs: number) => void

interface TelemetryValue {
  socket: SocketState
  connection: Connection
  /** The socket is open while anyone is subscribed, until the returned function is called. */
  subscribe: (listener: Listener) => () => void
  /** Makes a new socket, and counts from nothing. */
  reopen: () => void
}

const TelemetryContext = createContext<TelemetryValue | undefined>(undefined)

/**
 * Holds the app's one socket, and finishes any run that a kill cut short. Datagrams go straight to the listeners, never
 * through React's state.
 */
export const TelemetryProvider = ({ children }: { children: ReactNode }) => {
  const { port } = usePreferences()
  const foreground = useForeground()
  const [listeners] = useState(() => new Set<Listener>())
  const [wanted, setWanted] = useState(false)
  const [socket, setSocket] = useState<SocketState>('CLOSED')
  const [connection, setConnection] = useState(createConnection)

  useEffect(() => void trySaving(VerdictService.finishInterrupted), [])

  useEffect(() => {
    if (wanted && foreground) {
      const onDatagram = (bytes: Uint8Array) => {
        const nowMs = performance.now()
        const datagram = connection.receive(bytes, nowMs)
        listeners.forEach((listener) => listener(datagram, nowMs))
      }
      return source.listen(port, { onDatagram, onState: setSocket })
    }
  }, [wanted, foreground, port, connection, listeners])

  const subscribe = useCallback((listener: Listener) => {
    listeners.add(listener)
    setWanted(true)
    return () => {
      listeners.delete(listener)
      setWanted(listeners.size > 0)
    }
  }, [listeners])

  const value = useMemo(
    () => ({ socket, connection, subscribe, reopen: () => setConnection(createConnection()) }),
    [socket, connection, subscribe],
  )

  return <TelemetryContext value={value}>{children}</TelemetryContext>
}

/** The game's telemetry. */
export const useTelemetry = (): TelemetryValue => {
  const value = use(TelemetryContext)
  if (!value) {
    throw new Error('useTelemetry needs a TelemetryProvider')
  }
  return value
}
