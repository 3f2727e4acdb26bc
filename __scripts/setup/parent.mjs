const CHECK_EVERY_MS = 500

/** npm passes a signal only to the shell that runs its script, which would leave a server behind with the port. */
export const stopWithParent = () => {
  const parentPid = process.ppid
  const timer = setInterval(() => {
    if (process.ppid !== parentPid) {
      clearInterval(timer)
      process.kill(process.pid, 'SIGTERM')
    }
  }, CHECK_EVERY_MS).unref()
}
