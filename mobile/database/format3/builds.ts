import { attempt, findKey, mapValues, omit, omitBy, pick, pickBy } from 'es-toolkit'
import type { DataStep } from '../format'

type Table<Value = unknown> = Record<string, Value>

interface Rated {
  game: 'fh5' | 'fh6'
  piValue?: number | null
}

/** Format 2 named a build by a counter and its ticks, and called its measurements the `build`. */
interface OldState {
  car: Rated & { powerKw: number, weightKg: number, drivetrain: string }
  values: Table
  knobs: Table
  unconfirmed: Table
  tires?: string
  installed: string[]
  displaced: Table<{ locked: string[] }>
  reshoot: string[]
  revision: number
  build: object
}

interface OldStep {
  type: string
  part?: string
  page?: string
  /** Of a `forget` step, which made these sliders unknown. */
  fields?: string[]
  changes?: { field: string }[]
  origin?: object
}

interface OldGame {
  base: OldState
  steps: OldStep[]
}

interface OldSetting {
  reason?: string
  buildId?: string
  needsPart?: boolean
}

interface OnBuild {
  carId: string
  buildId: string
}

interface OldSetup extends OnBuild {
  id: string
  version: number
  source: string
  state: string
}

/** Format 2 did not record the build that old figures were read on. No car is this one, so they stay old. */
const UNKNOWN_BUILD = { weightKg: 0 }

const CLASS_CAPS = {
  fh5: { D: 500, C: 600, B: 700, A: 800, S1: 900, S2: 998, X: 999 },
  fh6: { D: 400, C: 500, B: 600, A: 700, S1: 800, S2: 900, R: 998, X: 999 },
}

/** Format 2 kept a car's class through a change of game. */
const classOf = ({ game, piValue }: Rated) =>
  piValue ? { piClass: findKey(CLASS_CAPS[game], (cap) => piValue <= cap) } : {}

const parse = <Value>(text: string) => JSON.parse(text) as Value

const convertState = (old: OldState) => ({
  ...omit(old, ['reshoot', 'revision', 'build']),
  car: { ...old.car, ...classOf(old.car) },
  ...old.reshoot.includes('stats') && { weighedAs: UNKNOWN_BUILD },
  displaced: mapValues(old.displaced, ({ locked, ...kinds }) =>
    ({ ...kinds, ...Object.fromEntries(locked.map((field) => [field, false])) })),
  measured: { ...old.build, retired: [] },
})

/** What a `forget` step forgot is taken out of all that came before it. */
const convertGame = ({ base, steps }: OldGame) => {
  const forgottenFrom = (index: number) => steps.slice(index).flatMap(({ fields = [] }) => fields)
  const { values, knobs, unconfirmed } = base
  const settings = mapValues({ values, knobs, unconfirmed }, (each) => omit(each, forgottenFrom(0)))
  return {
    base: convertState({ ...base, ...settings }),
    steps: steps.flatMap((step, index): object[] => {
      const changes = step.changes?.filter(({ field }) => !forgottenFrom(index).includes(field))
      if (step.type === 'forget' || changes?.length === 0) {
        return []
      }
      return [changes ? { type: 'set', changes, origin: { ...step.origin, bias: null } } : step]
    }),
  }
}

/** A fix by feel was an own value with a reason. */
const isFelt = ({ reason }: OldSetting) => reason !== undefined
const feltIn = (own: Table<OldSetting>) =>
  mapValues(pickBy(own, isFelt), (setting) => ({ ...setting, source: 'feel', on: {} }))

/** Builds become values. Runs stay on their versions, and each curve goes to a version of its build. */
export const upgradeBuilds: DataStep = async (old) => {
  const setups = await old.getAllAsync<OldSetup>('SELECT * FROM setups WHERE json_valid(state) ORDER BY version DESC')
  const versionOn = ({ carId, buildId }: OnBuild) =>
    setups.find((setup) => setup.carId === carId && setup.buildId === buildId)
  const worked = await old.getAllAsync<{ carId: string, at: number }>(`
    SELECT carId, max(at) AS at
    FROM (SELECT carId, createdAt AS at FROM setups UNION ALL SELECT carId, startedAt FROM runs) GROUP BY carId`)

  /** A request was for one build: its figures, and those of the plan's parts that its id lists. */
  const traitsOf = (build: OnBuild, { base, steps }: OldGame) => {
    const state = attempt(() => parse<Partial<OldState>>(versionOn(build)?.state ?? ''))[1]
    const ticked = build.buildId.split('/').slice(1)
    const parts = [...ticked, ...base.installed, ...steps.flatMap(({ part }) => part ?? [])]
    return {
      ...state?.car && pick(state.car, ['powerKw', 'weightKg', 'drivetrain']),
      tires: state?.tires,
      ...Object.fromEntries(parts.map((part) => [part, ticked.includes(part)])),
    }
  }

  return {
    cars: (car: Rated & { id: string }) =>
      ({ ...classOf(car), workedAt: worked.find(({ carId }) => carId === car.id)?.at }),
    setups: ({ version, source, state }: OldSetup) => state === 'deleted'
      ? { isDeleted: true }
      : { state: convertState(parse(state)), ...version === 1 && source === 'photo' && { style: null } },
    plans: (plan: Table<string>) => {
      const [game, own] = [parse<OldGame>(plan.game), parse<Table<OldSetting>>(plan.own)]
      const requested = mapValues(parse<Table<OldSetting>>(plan.requested), ({ buildId, ...setting }) => ({
        ...omit(setting, ['needsPart']),
        on: buildId === undefined ? {} : traitsOf({ carId: plan.carId, buildId }, game),
      }))
      return { game: convertGame(game), requested: { ...requested, ...feltIn(own) }, own: omitBy(own, isFelt) }
    },
    feelFixes: ({ fixes }: { fixes: string | null }) => ({
      fixes: parse<{ replaced: Table<OldSetting> }[]>(fixes ?? '[]')
        .map((fix) => ({ ...fix, replaced: feltIn(fix.replaced) })),
    }),
    dynoCurves: (curve: OnBuild) => {
      const version = versionOn(curve)
      return version && { setupId: version.id }
    },
  }
}
