import type { Request } from 'express'

/** Aborts once the request is answered or its client has left. */
export const endSignalOf = ({ socket, res: response }: Request): AbortSignal => {
  if (socket.destroyed) {
    return AbortSignal.abort()
  }
  const controller = new AbortController()
  const end = () => {
    socket.off('close', end)
    controller.abort()
  }
  response?.once('close', end)
  // A response that waits behind another on the same connection never hears of that connection's end.
  socket.once('close', end)
  return controller.signal
}
