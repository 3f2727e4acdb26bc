import { slidersOn, type BySlider, type TuningPage } from '@ctc/contract'
import {
  buildOf, currentSetup, type PlanState, type Proposal, proposalStatus, type ProposalStatus, type SetupState,
  stillHolds,
} from '@ctc/tuning'
import { isEqual, partition, pick, uniq } from 'es-toolkit'
import { asSet } from '../history'
import type { Standing } from '../standing'
import { combineAdvice, isGearing, slidersIn, type Advice } from './advice'
import type { Findings } from './findings'
import { nudged, unreadPages } from './nudges'
import { suitsStyle } from './styleFit'
import { cureFor, isSymptom, type SymptomKey } from './symptoms'

/** A piece of advice as it stands today. */
export interface Offer {
  advice: Advice
  /** `unread` has no numbers until the Gearing tab is shot. */
  status: ProposalStatus | 'unread'
  proposal: Proposal
  /** It would take the place of other gearing advice that is waiting in Setup. */
  replaces: boolean
}

type Withheld = 'OTHER_CAR' | 'OTHER_STRIP' | 'OTHER_STYLE' | 'FH5_BRAKES' | 'WOULD_UNDO' | 'NO_SLIDER'

export interface Offers {
  offers: Offer[]
  /** What the sliders held when the advice was worked out. */
  from: BySlider<number>
  /** All that can still be set, as one. */
  together?: Proposal
  /** The tabs without which some symptom has no cure. */
  unread: TuningPage[]
  /** Why there are not more. */
  withheld: Withheld[]
  /** What the crew chief's changes are for. */
  stripM: number
}

/** What a run or the Dyno Room advised, with the strip that it was timed over and whose driving it came from. */
interface Advised extends Pick<Findings, 'changes' | 'tips'> {
  stripM: number
  standing: Standing
}

const GEARING = slidersOn('gearing')

const gearingOf = (setup: SetupState): BySlider<number> => pick(asSet(setup).values, GEARING)

/** Whether an offer is still to be set in the game. */
export const isLive = ({ status }: Offer): boolean => status === 'open' || status === 'pending'

/** Whether a slider that some advice rests on has since been set, unseen by any shot, to something else. */
const wasSetBlind = (advice: Advice, basis: SetupState, current: SetupState) =>
  [...slidersIn(advice.values), ...isGearing(advice) ? GEARING : []].some((field) => {
    const told = current.unconfirmed[field]
    const isAdvised = field in advice.values && told?.value === advice.values[field]
    return told !== undefined && !isAdvised && !isEqual(told, basis.unconfirmed[field])
  })

/** A whole set of gears was simulated as it stands, so it is never mixed with another gearing change. */
const excludes = (a: Advice, b: Advice) => a !== b && [a.key, b.key].includes('GEAR_SET')

/** Why a symptom came with no change. */
const whyNoCure = (key: SymptomKey, basis: SetupState): Withheld => {
  const cure = cureFor(key, basis)
  if (slidersIn(cure).length === 0) {
    return 'FH5_BRAKES'
  }
  const couldMove = slidersIn(nudged({ setup: asSet(basis), unitSystem: 'imperial' }, cure)).length > 0
  return couldMove ? 'WOULD_UNDO' : 'NO_SLIDER'
}

/** Checks advice that was worked out on `basis` against the car as it is now, and the style that it is tuned for. */
export const offerAdvice = (advised: Advised, basis: SetupState, plan: PlanState): Offers => {
  const { tips, stripM, standing } = advised
  if (standing === 'otherCar') {
    return { offers: [], from: {}, unread: [], withheld: ['OTHER_CAR'], stripM }
  }
  const [changes, unsuited] = partition(advised.changes, (advice) => suitsStyle(advice, stripM, plan.target))
  const current = currentSetup(plan)
  const build = buildOf(basis)
  const isLikeCar = stillHolds('pass', basis, current)
  const propose = (values: BySlider<number>): Proposal =>
    ({ source: 'applied', demo: standing === 'demo', build, values, units: basis.units, from: basis.values })

  const statusOf = (advice: Advice): Offer['status'] => {
    if (slidersIn(advice.values).length === 0) {
      return isLikeCar && isEqual(gearingOf(basis), gearingOf(current)) ? 'unread' : 'outdated'
    }
    const status = proposalStatus(plan, propose(advice.values))
    return status !== 'set' && wasSetBlind(advice, basis, current) ? 'outdated' : status
  }
  const waiting = changes.filter((advice) => isGearing(advice) && statusOf(advice) === 'pending')

  const offers = changes.map((advice): Offer => {
    const status = statusOf(advice)
    if (!isGearing(advice)) {
      return { advice, status, proposal: propose(advice.values), replaces: false }
    }
    // It asks for the whole gearbox, so that no other gears that are waiting in Setup get mixed in.
    const [replaced, kept] = partition(waiting, (other) => excludes(advice, other))
    const gearing = [...kept, advice].reduce((all, { values }) => ({ ...all, ...values }), gearingOf(basis))
    return { advice, status, proposal: propose(gearing), replaces: replaced.length > 0 }
  })
  const live = offers.filter(isLive).map(({ advice, proposal: { values } }) => ({ ...advice, values }))
  const pagesFor = (key: SymptomKey) => isLikeCar ? unreadPages(asSet(current), cureFor(key, current)) : []
  const symptoms = tips.flatMap(({ key }) => isSymptom(key) ? key : [])
  return {
    offers,
    stripM,
    from: asSet(basis).values,
    together: live.length > 0 ? propose(combineAdvice(live)) : undefined,
    unread: uniq(symptoms.flatMap(pagesFor)),
    withheld: uniq([
      ...unsuited.map(({ key }): Withheld => isSymptom(key) ? 'OTHER_STYLE' : 'OTHER_STRIP'),
      ...symptoms.filter((key) => pagesFor(key).length === 0).map((key) => whyNoCure(key, basis)),
    ]),
  }
}
