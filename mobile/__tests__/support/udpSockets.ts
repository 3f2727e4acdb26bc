// Takes the place of react-native-udp's native module only, so its JavaScript runs over real sockets.
// Whatever port and address the app asks for, it gets a free port on loopback.
import dgram from 'node:dgram'
import { DeviceEventEmitter, NativeModules } from 'react-native'

const LOOPBACK = '127.0.0.1'

/** The sockets that are bound now, by the library's id. */
export const bound = new Map<number, { port: number, address: string, socket: dgram.Socket }>()

/** The error for each port that cannot be bound: an object on Android, a string on iOS. */
export const refusals = new Map<number, unknown>()

export const androidError = (message: string) => ({ code: 'socketAlreadyBoundError', message })

export const ANDROID_PORT_IN_USE = androidError('bind failed: EADDRINUSE (Address already in use)')

const emit = (id: number, bytes: Uint8Array) =>
  DeviceEventEmitter.emit(`udp-${id}-data`, {
    data: Buffer.from(bytes).toString('base64'),
    address: LOOPBACK,
    port: 0,
    ts: '0',
  })

NativeModules.UdpSockets = {
  createSocket: () => undefined,

  bind: (id, port, address, _options, done) => {
    const isHeld = [...bound.values()].some((other) => other.port === port)
    const error = isHeld ? ANDROID_PORT_IN_USE : refusals.get(port)
    if (error) {
      setTimeout(() => done(error))
      return
    }
    const socket = dgram.createSocket('udp4').on('message', (bytes) => emit(id, bytes)).unref()
    socket.bind(0, LOOPBACK, () => {
      bound.set(id, { port, address, socket })
      done(null, { address, port })
    })
  },

  // Slow, as it can be on a phone, so that a bind that does not wait for it fails.
  close: (id, done) => setTimeout(() => {
    bound.get(id)?.socket.close()
    bound.delete(id)
    done()
  }, 30),
}

export const library = jest.requireActual('react-native-udp')

// In development it logs every step.
library.Socket.prototype._debug = () => undefined

/** Sends one real datagram to the socket that the app bound for a port. */
export const sendDatagram = (bytes: Uint8Array, port: number) => new Promise<void>((resolve) => {
  const { socket } = [...bound.values()].find((listener) => listener.port === port)
  const sender = dgram.createSocket('udp4')
  sender.bind(0, LOOPBACK, () => sender.send(bytes, socket.address().port, LOOPBACK, () => sender.close(resolve)))
})

/** Hands datagrams to the library all at once, which a real socket's buffer would not hold. */
export const flood = (datagrams: Uint8Array[]) =>
  bound.forEach((_, id) => datagrams.forEach((bytes) => emit(id, bytes)))
