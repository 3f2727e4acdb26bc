import { attempt, groupBy, mapValues, omit, pickBy, uniq } from 'es-toolkit'
import type { DataStep } from '../format'
import { convertSpeeds, type OldSpeeds } from './speeds'
import { asSettings, type ByField, FIELDS, fieldsOpenedBy, PAGE_FIELDS, quantityIn } from './vocabulary'

/** Format 1 took every value that the player was told to set for a current one. Other keys are carried over. */
interface OldState {
  car: { powerKw: number, drivetrain: string }
  values: ByField<number>
  knobs: ByField<number>
  units: ByField<string>
  locked: string[]
  springKind?: string
  installed: string[]
  skipped: string[]
  build: { pinned: ByField<object>, sightings: object } & OldSpeeds
  flagged: string[]
  beforeTicks?: OldState
}

interface OldChange {
  field: string
  page: string
  to: number | null
  unit?: string
  position: number
  flagged: boolean
  byKnob: boolean
  reason: string
}

interface Origin {
  source: string
  style: string
  stripM: number | null
}

type GameStep
  = | { type: 'install', part: string }
    | { type: 'pin', field: string, ends?: object }
    | { type: 'set', page: string, changes: OldChange[], origin: Origin }

interface GameRecord {
  base: { values: ByField<number> }
  steps: GameStep[]
}

interface OldSetup extends Origin {
  id: string
  carId: string
  /** Five figures and then the ticked parts, joined by slashes. */
  buildKey: string
  /** As shot or proposed, while `state` followed the game. */
  values: string
  knobs: string
  units: string
  state: string
  setAt: number | null
  createdAt: number
  isDriven: number
  isCurrent: number
}

interface OldPlan extends Omit<Origin, 'source'> {
  carId: string
  wanted: string | null
  /** The game held this with the `changes` of `setPages`. */
  base: string
  changes: string
  setPages: string
}

interface OldWanted {
  source: 'applied' | 'lunchRun'
  values: ByField<number>
  units?: ByField<string>
}

type Requests = ByField<object>

const FIGURES_IN_KEY = 5

const parse = <Value>(text: string) => JSON.parse(text) as Value

/** For a look at another row, whose damage must not spread. */
const tryParsing = <Value>(text: string): Value | undefined => attempt(() => parse<Value>(text))[1] ?? undefined

const figuresIn = (buildKey: string) => buildKey.split('/').slice(0, FIGURES_IN_KEY).join('/')

const revisionOf = (history: OldSetup[], buildKey: string): number => {
  const known = uniq([...history.map((setup) => figuresIn(setup.buildKey)), figuresIn(buildKey)])
  return known.indexOf(figuresIn(buildKey))
}

/** What a part took the place of shows in the latest version without it. */
const displacedBy = (part: string, state: OldState, history: OldSetup[]) => {
  const earlier = history.flatMap((setup) => {
    const found = tryParsing<Partial<OldState>>(setup.state)
    return [found?.beforeTicks, found].filter((each) => each?.installed && !each.installed.includes(part))
  })
  const { car = state.car, locked = state.locked, springKind } = earlier.at(-1) ?? {}
  return { drivetrain: part === 'rwdSwap' ? 'FWD' : car.drivetrain, locked, springKind }
}

/** A value stays current only where a shot, typing or a ticked part had shown that its slider moves. */
const convertState = (old: OldState, buildKey: string, history: OldSetup[]) => {
  const shots = history
    .filter(({ source }) => source === 'photo')
    .map(({ values }) => tryParsing<ByField<number>>(values))
  const fields = FIELDS.filter((field) => (old.values[field] ?? old.knobs[field]) !== undefined)
  const wasShot = (field: string) => shots.some((values) => !values || values[field] !== undefined)
  const sourceOf = (field: string) =>
    shots.some((values) => values && field in values && values[field] === old.values[field]) ? 'read' : 'set'
  const opened = fieldsOpenedBy(old.installed)
  const isFact = (field: string) => opened.includes(field) || (fields.includes(field) && wasShot(field))
  const told = asSettings(old.values, old.units)
  return {
    ...omit(old, ['flagged', 'beforeTicks']),
    values: pickBy(old.values, (_, field) => isFact(field)),
    knobs: pickBy(old.knobs, (_, field) => isFact(field)),
    sources: Object.fromEntries(fields.filter(isFact).map((field) => [field, sourceOf(field)])),
    build: {
      pinned: old.build.pinned,
      sightings: old.build.sightings,
      panel: convertSpeeds(old.build, old.car.powerKw),
    },
    unconfirmed: Object.fromEntries(
      fields.filter((field) => !isFact(field)).map((field) => [field, told[field] ?? { position: old.knobs[field] }]),
    ),
    setByKnob: old.flagged.filter(isFact),
    displaced: Object.fromEntries(old.installed.map((part) => [part, displacedBy(part, old, history)])),
    revision: revisionOf(history, buildKey),
  }
}

/** What a version stands for: what a run was driven on, what was shot, what was set, or else what was asked for. */
const stateOfVersion = (setup: OldSetup): OldState => {
  const state = parse<OldState>(setup.state)
  const [values, knobs] = [parse<ByField<number>>(setup.values), parse<ByField<number>>(setup.knobs)]
  if (setup.source === 'photo' && !setup.isDriven) {
    return { ...state.beforeTicks ?? state, values, knobs }
  }
  if (setup.setAt !== null) {
    return state
  }
  const byKnob = FIELDS.filter((field) => field in knobs)
  const units = { ...parse<ByField<string>>(setup.units), ...state.units }
  return { ...state, values: omit(values, byKnob), knobs, units, flagged: uniq([...state.flagged, ...byKnob]) }
}

const convertSetup = (setup: OldSetup, history: OldSetup[]) => {
  // It was only the preview of a style, which the plan now works out each time.
  if (setup.source === 'generated' && setup.setAt === null) {
    return undefined
  }
  const state = convertState(stateOfVersion(setup), setup.buildKey, history)
  const wanted = parse<ByField<number>>(setup.values)
  const isPartial
    = setup.source === 'generated'
      && FIELDS.some(
        (field) => field in state.values && state.values[field] !== (wanted[field] ?? state.values[field]),
      )
  return { state, buildId: [state.revision, ...[...state.installed].sort()].join('/'), isPartial }
}

const convertChange = (change: OldChange) => ({
  ...change,
  to: change.byKnob && quantityIn(change.field) !== 'springRate' ? null : change.to,
  rangeIsGuess: change.byKnob,
  fits: !change.byKnob,
})

/** The ticks that could still be taken back and the tabs that were set become steps, so that both can be undone. */
const convertGame = (plan: OldPlan, origin: Origin, history: OldSetup[], buildKey: string): GameRecord => {
  const old = parse<OldState>(plan.base)
  const { beforeTicks = old } = old
  const changes = parse<OldChange[]>(plan.changes).map(convertChange)
  const ticks = old.installed.filter((part) => !beforeTicks.installed.includes(part))
  const pins = ticks.length > 0 ? FIELDS.filter((field) => old.build.pinned[field]) : []
  const steps: GameStep[] = [
    ...ticks.map((part) => ({ type: 'install' as const, part })),
    ...pins.map((field) => ({ type: 'pin' as const, field, ends: old.build.pinned[field] })),
    ...parse<string[]>(plan.setPages).map((page) =>
      ({ type: 'set' as const, page, changes: changes.filter((change) => change.page === page), origin })),
  ]
  return { base: convertState({ ...beforeTicks, skipped: old.skipped }, buildKey, history), steps }
}

/** Advice for some gears is for the gearbox that it was worked out with. */
const convertWanted = ({ source, values, units = {} }: OldWanted, { base }: GameRecord, buildId: string): Requests => {
  const gearing = PAGE_FIELDS.gearing.some((field) => field in values) ? PAGE_FIELDS.gearing : []
  const settings = asSettings({ ...pickBy(base.values, (_, field) => gearing.includes(field)), ...values }, units)
  return mapValues(settings, (setting) => ({ ...setting, source, buildId, reason: 'REASON_DRIVEN' }))
}

/** The formulas have changed, so tabs that were set are held as they are. Gears that were an estimate are not. */
const holdSetTabs = ({ steps }: GameRecord, buildId: string): Requests => Object.fromEntries(
  steps
    .filter((step) => step.type === 'set')
    .filter(({ page, changes }) => page !== 'gearing' || !changes.some(({ flagged }) => flagged))
    .flatMap(({ page, changes }) => PAGE_FIELDS[page].map((field) => {
      const { to = null, unit, position, reason } = changes.find((change) => change.field === field) ?? {}
      const setting = to === null ? { position } : { value: to, unit }
      return [field, { ...setting, reason, source: 'generated', buildId, needsPart: true }]
    })),
)

const convertPlan = (plan: OldPlan, history: OldSetup[], buildIdFor: (buildKey: string) => string) => {
  const { buildKey, state } = history.find(({ isCurrent }) => isCurrent) ?? history[history.length - 1]
  const wanted = plan.wanted === null ? undefined : tryParsing<OldWanted>(plan.wanted)
  const origin = { source: wanted?.source ?? 'generated', style: plan.style, stripM: plan.stripM }
  const game = attempt(() => convertGame(plan, origin, history, buildKey))[1]
    ?? { base: convertState(parse<OldState>(state), buildKey, history), steps: [] }
  const buildId = buildIdFor(buildKey)
  const requested = { ...holdSetTabs(game, buildId), ...wanted && convertWanted(wanted, game, buildId) }
  return { game, customStripM: plan.stripM ?? 1000, requested, own: {} }
}

/** Cars' versions, plans and photos. It runs first, since it gives curves and challenges their build ids in place. */
export const upgradePlans: DataStep = async (old) => {
  const setups = await old.getAllAsync<OldSetup>(`
    SELECT *, id IN (SELECT setupId FROM runs) AS isDriven, id IN (SELECT currentSetupId FROM cars) AS isCurrent
    FROM setups ORDER BY version`)
  const byId = new Map(setups.map((setup) => [setup.id, setup]))
  const byCar = groupBy(setups, ({ carId }) => carId)
  const historyOf = (carId: string) => byCar[carId] ?? []
  const buildIdFor = (carId: string) => (buildKey: string) =>
    [revisionOf(historyOf(carId), buildKey), ...buildKey.split('/').slice(FIGURES_IN_KEY)].join('/')

  for (const table of ['dynoCurves', 'challenges']) {
    const rows = await old.getAllAsync<{ id: number, carId: string, buildKey: string }>(
      `SELECT rowid AS id, carId, buildKey FROM ${table}`,
    )
    const ids = Object.fromEntries(rows.map(({ id, carId, buildKey }) => [id, buildIdFor(carId)(buildKey)]))
    await old.runAsync(`UPDATE OR IGNORE ${table} SET buildKey = json_extract(?, '$.' || rowid)`, JSON.stringify(ids))
  }

  return {
    setups: (row: OldSetup) => convertSetup(byId.get(row.id) ?? row, historyOf(row.carId)),
    plans: (plan: OldPlan) => convertPlan(plan, historyOf(plan.carId), buildIdFor(plan.carId)),
    // A photo was read just before its version was saved.
    photos: ({ carId, readAt }: { carId: string, readAt: number | null }) => {
      const shot = historyOf(carId).filter(({ source }) => source === 'photo')
      return { setupId: (shot.find(({ createdAt }) => createdAt >= (readAt ?? Infinity)) ?? shot.at(-1))?.id }
    },
  }
}
