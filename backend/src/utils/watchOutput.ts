/**
 * Lets a command finish in good order when its output cannot be written, and fail if its result was lost.
 * Left alone, the error would either be swallowed or end the process while the networks run, which aborts it.
 */
export const watchOutput = () => {
  process.stderr.on('error', () => {})
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    process.exitCode = 1
    // A reader such as `head` leaves on purpose, and needs no message.
    if (error.code !== 'EPIPE') {
      console.error(`Cannot write to standard output: ${error.message}.`)
    }
  })
}
