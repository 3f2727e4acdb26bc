import { fork } from 'node:child_process'
import { once } from 'node:events'

/**
 * Left alone, Linux's allocator keeps tens of megabytes for every thread that has held a photo. With these, threads
 * share their small blocks, and large ones go back to the system as soon as they are freed.
 */
export const ALLOCATOR_SETTINGS = { MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '1048576' }

/** They are read only as a process starts. */
export const lacksAllocatorSettings = (): boolean =>
  process.platform === 'linux' && !Object.keys(ALLOCATOR_SETTINGS).every((name) => name in process.env)

/** Runs this command again in a process that has the settings, and ends as that one does. */
export const rerunWithAllocatorSettings = async (script: string): Promise<void> => {
  const child = fork(script, process.argv.slice(2), { env: { ...ALLOCATOR_SETTINGS, ...process.env } })
  const passOn = (signal: NodeJS.Signals) => child.kill(signal)
  process.on('SIGINT', passOn).on('SIGTERM', passOn)
  await once(child, 'exit')
  process.exitCode = child.exitCode ?? 1
}

/** Stops a rerun whose first process was killed outright, which would otherwise keep the port. */
export const stopWithFirstRun = () => {
  process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'))
  process.channel?.unref()
}
