import { maxBy, round } from 'es-toolkit'
import { measureDyno, type DynoPoint } from './double/dyno'
import { createConnection } from './live/connection'
import { isSameCar, type TelemetryCar } from './live/packet'
import type { RecordedDatagram } from './live/recording'
import type { Sample } from './live/sample'
import { createSampler } from './live/sampler'
import { summariseRun, type RunSummary } from './run/summary'

export interface RecordingAnalysis {
  /** Those that were read, menus included, and those that were not. */
  packets: number
  dropped: number
  durationMs: number
  maxDriftDeg: number
  /** Left out if the drive never met it. */
  limiterRpm?: number
  /** The game's own times, for the laps and sprints that were recorded whole. */
  lapsMs: number[]
  dyno: DynoPoint[]
  wheelDyno: DynoPoint[]
}

/** A whole recording as one run, however long its menus. Of several cars it takes the one driven most. */
export const readRecording = (
  datagrams: RecordedDatagram[],
): { packets: number, dropped: number, summary?: RunSummary } => {
  const connection = createConnection()
  const drives: { car: TelemetryCar, sample: ReturnType<typeof createSampler>, samples: Sample[] }[] = []
  for (const { bytes, atMs } of datagrams) {
    const datagram = connection.receive(bytes, atMs)
    if (datagram.kind === 'DRIVING') {
      const { car } = datagram.packet
      let drive = drives.find((known) => isSameCar(known.car, car))
      if (!drive) {
        drive = { car, sample: createSampler(), samples: [] }
        drives.push(drive)
      }
      drive.samples.push(...drive.sample(datagram.packet))
    }
  }
  const { packets, dropped } = connection.status({ listening: false, hasWifi: false }, 0)
  const longest = maxBy(drives, ({ samples }) => samples.length)
  return { packets, dropped, summary: longest && summariseRun(longest.samples, longest.car) }
}

/** The app's analysis of a recording, in brief. */
export const analyseRecording = (datagrams: RecordedDatagram[], weightKg: number): RecordingAnalysis => {
  const { summary, ...counts } = readRecording(datagrams)
  const dyno = summary && measureDyno([summary], weightKg)
  const limiterRpm = summary?.readings.limiterRpm
  return {
    ...counts,
    durationMs: summary?.durationMs ?? 0,
    maxDriftDeg: round(summary?.maxDriftDeg ?? 0, 1),
    limiterRpm: limiterRpm && Math.round(limiterRpm),
    lapsMs: summary?.laps.map(({ timeMs }) => timeMs) ?? [],
    dyno: dyno?.engine ?? [],
    wheelDyno: dyno?.wheels ?? [],
  }
}
