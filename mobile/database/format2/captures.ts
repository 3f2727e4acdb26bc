import { mapValues } from 'es-toolkit'
import * as PhotoFileService from '@/services/PhotoFileService'
import type { DataStep } from '../format'

interface OldDraft {
  entries: string
  choice: string | null
}

/** Power and weight were typed in the units of `unitSystem`. */
interface OldEntry {
  unit?: string
  unitSystem: 'metric' | 'imperial'
}

interface OldShot {
  origin: 'camera' | 'pick' | 'batch' | 'sample'
  hint: string
  /** The original's place in the cache, until it had been re-encoded as `localUri`. */
  sourceUri: string | null
  localUri: string
  takenAt: number
  readAt: number | null
}

const FIGURE_UNITS = {
  metric: { powerKw: 'kW', weightKg: 'kg' },
  imperial: { powerKw: 'hp', weightKg: 'lb' },
}

const originalOf = ({ localUri }: OldShot) => `original-${localUri}`

/** Captures in progress: edits get their own units, and originals leave the cache. */
export const upgradeCaptures: DataStep = async (old) => {
  for (const shot of await old.getAllAsync<OldShot>('SELECT * FROM shots WHERE sourceUri IS NOT NULL')) {
    // If the cache has been emptied, the shot stays, and Capture says that its file cannot be opened.
    await PhotoFileService.copyIn(String(shot.sourceUri), originalOf(shot)).catch(console.warn)
  }

  return {
    drafts: ({ entries, choice }: OldDraft) => ({
      edits: mapValues(JSON.parse(entries) as Record<string, OldEntry>, ({ unitSystem, ...entry }, field) =>
        field === 'powerKw' || field === 'weightKg' ? { ...entry, unit: FIGURE_UNITS[unitSystem][field] } : entry),
      choice: choice && { ...JSON.parse(choice) as object, atMs: Date.now() },
    }),
    shots: (shot: OldShot) => ({
      askedPage: shot.origin === 'batch' ? null : shot.hint,
      localUri: shot.sourceUri ? originalOf(shot) : shot.localUri,
      isEncoded: shot.sourceUri ? 0 : 1,
      takenAtMs: shot.takenAt,
      readAtMs: shot.readAt,
    }),
  }
}
