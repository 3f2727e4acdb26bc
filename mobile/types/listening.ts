/** Whether datagrams can arrive, and if not, why. */
export type SocketState = 'CLOSED' | 'LISTENING' | 'PORT_IN_USE' | 'FAILED'

export interface SocketHandlers {
  onDatagram: (bytes: Uint8Array) => void
  onState: (state: SocketState) => void
}

/** Where telemetry comes from: a UDP socket on a phone, a recording anywhere else. */
export interface TelemetrySource {
  /** True where the driving is not the player's own. */
  demo: boolean
  /** Delivers datagrams until the returned function is called. */
  listen: (port: number, handlers: SocketHandlers) => () => void
  /** The address that the game must send to. Undefined without Wi-Fi. */
  wifiAddress: () => Promise<string | undefined>
}
