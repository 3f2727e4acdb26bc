import { attempt, omit } from 'es-toolkit'
import type { DataStep } from '../format'
import { type OldSummary, recheckProof, type SavedGears } from './proofs'
import type { ByField } from './vocabulary'

/** A run with the setup that it was driven on, which also gave it its style. */
interface OldRun {
  id: string
  carId: string
  status: string
  style: string
  stripM: number | null
}

interface OldChallenge {
  carId: string
  buildKey: string
  terms: string
  bestMs: number | null
  savedGearing: string | null
  savedSetupId: string | null
  provenRunId: string | null
}

interface OldTerms {
  date: string
  stripM: number
  targetMs: number
  gearbox: { gearing: ByField<number>, open: string[], measured: boolean, undriven: string[] }
}

interface OldProof {
  id: string
  summary: string
  state: string
}

const parse = <Value>(text: string) => JSON.parse(text) as Value

/** Format 1 kept no time with a save, so the day's best stands for it. */
const savedPassOf = (row: OldChallenge, { stripM, targetMs, gearbox }: OldTerms, savedAtMs = 0) => {
  const values = attempt(() => parse<ByField<number> | null>(row.savedGearing ?? ''))[1]
  const virtualMs = row.bestMs ?? targetMs
  return values && { gearing: { ...gearbox.gearing, ...values }, values, stripM, virtualMs, savedAtMs }
}

const provenMsOf = (saved: SavedGears, { summary, state }: OldProof) => attempt(() =>
  recheckProof(saved, parse<OldSummary>(summary), parse<{ values: ByField<number> }>(state).values))[1]

/** Runs, dyno curves and challenges. The plans' step has already put a build id in each `buildKey`. */
export const upgradeRuns: DataStep = async (old) => {
  const runs = await old.getAllAsync<OldRun>(`
    SELECT runs.id, runs.carId, status, style, stripM
    FROM runs JOIN setups ON setups.id = setupId ORDER BY startedAt`)
  const proofs = await old.getAllAsync<OldProof>(`
    SELECT runs.id, summary, state FROM runs JOIN setups ON setups.id = setupId
    WHERE runs.id IN (SELECT provenRunId FROM challenges)`)
  const saves = await old.getAllAsync<{ id: string, createdAt: number }>(
    'SELECT id, createdAt FROM setups WHERE id IN (SELECT savedSetupId FROM challenges)',
  )
  const byId = new Map(runs.map((run) => [run.id, run]))
  const latestOf = new Map(runs.filter(({ status }) => status === 'saved').map(({ carId, id }) => [carId, id]))

  return {
    runs: ({ id }: OldRun) => ({ style: byId.get(id)?.style, stripM: byId.get(id)?.stripM }),
    dynoCurves: ({ buildKey }: { buildKey: string }) => ({ buildId: buildKey }),
    challenges: (row: OldChallenge) => {
      const terms = parse<OldTerms>(row.terms)
      const saved = savedPassOf(row, terms, saves.find(({ id }) => id === row.savedSetupId)?.createdAt)
      const proof = proofs.find(({ id }) => id === row.provenRunId)
      const provenMs = (saved && proof && provenMsOf(saved, proof)) ?? null
      const latest = latestOf.get(row.carId)
      return {
        buildId: row.buildKey,
        terms: { ...omit(terms, ['date']), gearbox: omit(terms.gearbox, ['measured', 'undriven']) },
        // Which runs it came from was not kept, so it lasts as long as the latest.
        runIds: latest ? [latest] : null,
        saved,
        provenMs,
        provenRunId: provenMs ? row.provenRunId : null,
      }
    },
  }
}
