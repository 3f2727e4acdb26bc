import { parseDatagram, type Datagram } from './packet'

/** The port that most Data Out tools use. */
export const DEFAULT_PORT = 5300

/** After this long without a packet the light leaves green. */
const SILENCE_MS = 3000

const LIGHTS = { IDLE: 'GREY', NO_WIFI: 'GREY', WAITING: 'AMBER', WRONG_FORMAT: 'AMBER', RECEIVING: 'GREEN' } as const

export interface ConnectionStatus {
  state: keyof typeof LIGHTS
  light: typeof LIGHTS[keyof typeof LIGHTS]
  packets: number
  dropped: number
}

export interface Connection {
  /** Parses and counts one datagram. */
  receive: (bytes: Uint8Array, nowMs: number) => Datagram
  status: (network: { listening: boolean, hasWifi: boolean }, nowMs: number) => ConnectionStatus
}

/** Keeps the counts and the light of one socket. Arriving packets overrule a report that there is no Wi-Fi. */
export const createConnection = (): Connection => {
  let packets = 0
  let dropped = 0
  let lastPacketMs = -Infinity
  let lastSledMs = -Infinity

  const stateAt = (listening: boolean, hasWifi: boolean, nowMs: number): ConnectionStatus['state'] => {
    if (listening && nowMs - lastPacketMs < SILENCE_MS) {
      return 'RECEIVING'
    }
    if (listening && nowMs - lastSledMs < SILENCE_MS) {
      return 'WRONG_FORMAT'
    }
    if (!hasWifi) {
      return 'NO_WIFI'
    }
    return listening ? 'WAITING' : 'IDLE'
  }

  return {
    receive: (bytes, nowMs) => {
      const datagram = parseDatagram(bytes)
      if (datagram.kind === 'DRIVING' || datagram.kind === 'MENU') {
        packets++
        lastPacketMs = nowMs
      } else {
        dropped++
        lastSledMs = datagram.kind === 'SLED' ? nowMs : lastSledMs
      }
      return datagram
    },
    status: ({ listening, hasWifi }, nowMs) => {
      const state = stateAt(listening, hasWifi, nowMs)
      return { state, light: LIGHTS[state], packets, dropped }
    },
  }
}
