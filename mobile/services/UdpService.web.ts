import { demoDrive } from '@ctc/telemetry'
import type { TelemetrySource } from '@/types/listening'
import { replayOf } from './ReplayService'

/** A browser has no UDP. It is given no address either, since expo-network would ask a third-party site for one. */
export const source: TelemetrySource = replayOf(demoDrive)
