// Takes the place of react-native-udp's native module only, so its JavaScript runs over real sockets.
// Whatever port and address the app asks for, it gets a free port on loopback, or the one that is in its way.
import dgram from 'node:dgram'
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'

const LOOPBACK = '127.0.0.1'

/** The sockets that are bound now, by the library's id. */
export const bound = new Map<number, { port: number, address: string, socket: dgram.Socket }>()

/** The error for each port that the system forbids. */
export const refusals = new Map<number, unknown>()

/** The sockets of other apps, by the port that they hold. */
const held = new Map<number, dgram.Socket>()

export const androidError = (message: string) => ({ code: 'socketAlreadyBoundError', message })

const portInUse = () => Platform.OS === 'android'
  ? androidError('bind failed: EADDRINUSE (Address already in use)')
  : 'Error in bind() function'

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
    if (refusals.has(port)) {
      setTimeout(() => done(refusals.get(port)))
      return
    }
    const holder = held.get(port) ?? [...bound.values()].find((other) => other.port === port)?.socket
    const socket = dgram.createSocket('udp4').on('message', (bytes) => emit(id, bytes)).unref()
    socket.on('error', () => socket.close(() => done(portInUse())))
    socket.bind(holder?.address().port ?? 0, LOOPBACK, () => {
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

/** Holds a port as another app would. Resolves to a function that lets it go. */
export const holdPort = async (port: number) => {
  const socket = dgram.createSocket('udp4').unref()
  await new Promise<void>((resolve) => socket.bind(0, LOOPBACK, resolve))
  held.set(port, socket)
  return () => {
    held.delete(port)
    socket.close()
  }
}

/** Sends one real datagram to the socket that the app bound for a port, and resolves once it has arrived. */
export const sendDatagram = (bytes: Uint8Array, port: number) => new Promise<void>((resolve) => {
  const { socket } = [...bound.values()].find((listener) => listener.port === port)
  const sender = dgram.createSocket('udp4')
  socket.once('message', () => sender.close(resolve))
  sender.bind(0, LOOPBACK, () => sender.send(bytes, socket.address().port, LOOPBACK))
})

/** Hands datagrams to the library all at once, which a real socket's buffer would not hold. */
export const flood = (datagrams: Uint8Array[]) =>
  bound.forEach((_, id) => datagrams.forEach((bytes) => emit(id, bytes)))
