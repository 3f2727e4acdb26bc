import type { BySlider, UnitSystem } from '@ctc/contract'
import { type Change, changesTo, generateTune, type PartAdvice } from '@ctc/tuning'
import { and, eq, isNull } from 'drizzle-orm'
import type { Database } from '@/database/connection'
import { type Plan, plans } from '@/database/tables/plans'
import { partRecs, type Setup, setups } from '@/database/tables/setups'
import * as DynoService from './DynoService'
import * as SetupService from './SetupService'

/** What the player is after. The rest of a plan follows from this and the current setup. */
export type Intent = Pick<Plan, 'step' | 'style' | 'stripM' | 'wanted'>

export const FIRST_INTENT: Intent = { step: 'style', style: 'balanced', stripM: null, wanted: null }

const bySlider = (changes: Change[], pick: (change: Change) => number | null): BySlider<number> =>
  Object.fromEntries(changes.filter((change) => pick(change) !== null).map((change) => [change.field, pick(change)]))

/** The tune for an intent, and the changes that lead to it from the current setup. */
export const draft = async (
  db: Database,
  current: Setup,
  { style, stripM, wanted }: Intent,
  unitSystem: UnitSystem,
) => {
  const engine = await DynoService.engineFactsOf(db, current.carId, current.buildKey)
  const tune = generateTune(current.state, { style, stripM: stripM ?? undefined, unitSystem, engine })
  if (!wanted) {
    return tune
  }
  const changes = changesTo(current.state, wanted, unitSystem)
  const values = { ...current.state.values, ...bySlider(changes, ({ to }) => to) }
  return { ...tune, changes, values, notes: tune.notes.filter(({ topic }) => topic === 'parts') }
}

/** Replaces a version's list of parts. */
export const storeParts = async (db: Database, setupId: string, parts: PartAdvice[]): Promise<void> => {
  await db.delete(partRecs).where(eq(partRecs.setupId, setupId))
  if (parts.length > 0) {
    await db.insert(partRecs).values(parts.map((part) => ({ ...part, id: undefined, setupId })))
  }
}

/**
 * A generated version that was never set is only a preview, so browsing styles leaves no trail. Its plan goes with it.
 */
export const dropPreview = (db: Database, carId: string) =>
  db.delete(setups).where(and(eq(setups.carId, carId), eq(setups.source, 'generated'), isNull(setups.setAt)))

/** Plans afresh from the current setup. Resolves to the id of the version that the plan leads to. */
export const replan = async (db: Database, current: Setup, intent: Intent, unitSystem: UnitSystem): Promise<string> => {
  const { carId, state, buildKey } = current
  const { step, style, stripM, wanted } = intent
  const { values, units, ranges, changes, parts, notes } = await draft(db, current, intent, unitSystem)
  const source = wanted?.source ?? 'generated'
  await dropPreview(db, carId)

  const isInGame = changes.length === 0
  const isCurrentVersion
    = isInGame && current.style === style && current.stripM === stripM && (!wanted || current.source === source)
  const knobs = bySlider(changes, ({ byKnob, position }) => (byKnob ? position : null))
  const version = isCurrentVersion
    ? current
    : await SetupService.addVersion(db, {
        carId,
        source,
        style,
        stripM,
        buildKey,
        values,
        knobs,
        units,
        ranges,
        state,
        setAt: null,
      })
  if (isInGame && !isCurrentVersion) {
    await SetupService.makeCurrent(db, version, state)
  }

  await storeParts(db, version.id, parts)
  const plan = { carId, step, style, stripM, wanted, setupId: version.id, base: state, changes, notes, setPages: [] }
  await db.insert(plans).values(plan).onConflictDoUpdate({ target: plans.carId, set: plan })
  return version.id
}
