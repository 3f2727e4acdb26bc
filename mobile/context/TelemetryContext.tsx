import { createContext, type ReactNode, use, useCallback, useEffect, useMemo, useState } from 'react'
import { type Connection, createConnection, type Datagram, LATE_TIME_MS } from '@ctc/telemetry'
import { useForeground } from '@/hooks/useForeground'
import type { Recording } from '@/services/RecordingService'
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
  /** Ends a run and keeps it. A race's last time is still taken when it comes, whichever screen is open by then. */
  finishRun: (recording: Recording) => void
}

const saveAnd = (next: (runId: string) => Promise<unknown>, recording: Recording) => void trySaving(async () => {
  const runId = await recording.flush()
  if (runId) {
    await next(runId)
  }
})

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
  const [ended, setEnded] = useState<Recording>()

  useEffect(() => void trySaving(VerdictService.finishInterrupted), [])

  const isOpen = (wanted || ended !== undefined) && foreground
  useEffect(() => {
    if (isOpen) {
      const onDatagram = (bytes: Uint8Array) => {
        const nowMs = performance.now()
        const datagram = connection.receive(bytes, nowMs)
        listeners.forEach((listener) => listener(datagram, nowMs))
      }
      return source.listen(port, { onDatagram, onState: setSocket })
    }
  }, [isOpen, port, connection, listeners])

  const subscribe = useCallback((listener: Listener) => {
    listeners.add(listener)
    setWanted(true)
    return () => {
      listeners.delete(listener)
      setWanted(listeners.size > 0)
    }
  }, [listeners])

  const finishRun = useCallback((recording: Recording) => {
    recording.stop()
    saveAnd(VerdictService.finish, recording)
    setEnded(recording)
  }, [])

  useEffect(() => {
    if (!ended) {
      return
    }
    const takeTime: Listener = (datagram, nowMs) => {
      if (ended.push(datagram, nowMs)) {
        saveAnd(VerdictService.sumUpAgain, ended)
      }
    }
    listeners.add(takeTime)
    const timer = setTimeout(() => setEnded(undefined), LATE_TIME_MS)
    return () => {
      listeners.delete(takeTime)
      clearTimeout(timer)
    }
  }, [ended, listeners])

  const value = useMemo(
    () => ({ socket, connection, subscribe, finishRun, reopen: () => setConnection(createConnection()) }),
    [socket, connection, subscribe, finishRun],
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
