import type { RecordedDatagram } from '@ctc/telemetry'
import type { TelemetrySource } from '@/types/listening'

const TICK_MS = 15

/** A stand-in for the socket. It plays a recording in real time, over and over, from the top at each `listen`. */
export const replayOf = (record: () => RecordedDatagram[]): TelemetrySource => ({
  demo: true,

  listen: (_port, { onDatagram, onState }) => {
    const datagrams = record()
    let startMs = Date.now()
    let next = 0
    const timer = setInterval(() => {
      while (next < datagrams.length && datagrams[next].atMs <= Date.now() - startMs) {
        onDatagram(datagrams[next++].bytes)
      }
      if (next === datagrams.length) {
        startMs = Date.now()
        next = 0
      }
    }, TICK_MS)
    onState('LISTENING')
    return () => {
      clearInterval(timer)
      onState('CLOSED')
    }
  },

  wifiAddress: () => Promise.resolve(undefined),
})
