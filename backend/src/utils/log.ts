import { createLogger, format, transports } from 'winston'

/** The server's log. Nothing that a client sent goes into it: no photo, text, file name or address. */
export const log = createLogger({
  format: format.combine(
    format.timestamp(),
    format.printf(({ timestamp, level, message }) => `${String(timestamp)} ${level} ${String(message)}`),
  ),
  transports: [new transports.Console({ stderrLevels: ['error', 'warn'] })],
})
