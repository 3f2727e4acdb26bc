import { slidersOn, type BySlider, type TuningPage } from '@ctc/contract'
import {
  buildIdOf, currentSetup, type PlanState, type Proposal, proposalStatus, type ProposalStatus, type SetupState,
} from '@ctc/tuning'
import { isEqual, pick, uniq } from 'es-toolkit'
import { asSet } from '../history'
import { combineAdvice, isGearing, slidersIn, type Advice } from './advice'
import type { Findings } from './findings'
import { unreadPages } from './nudges'
import { cureFor, isSymptom } from './symptoms'

/** A piece of advice as it stands today. */
export interface Offer {
  advice: Advice
  /** `unread` has no numbers until the Gearing tab is shot. */
  status: ProposalStatus | 'unread'
  proposal: Proposal
  /** It would take the place of other gearing advice that is waiting in Setup. */
  replaces: boolean
}

export interface Offers {
  offers: Offer[]
  /** What the sliders held when the advice was worked out. */
  from: BySlider<number>
  /** All that can still be set, as one. */
  together?: Proposal
  /** The tabs without which some symptom has no cure. */
  unread: TuningPage[]
}

const gearingOf = (setup: SetupState) => pick(asSet(setup).values, slidersOn('gearing'))

/** Whether an offer is still to be set in the game. */
export const isLive = ({ status }: Offer): boolean => status === 'open' || status === 'pending'

/** Checks advice that was worked out on `basis` against the car as it is now. */
export const offerAdvice = (
  { changes, tips }: Pick<Findings, 'changes' | 'tips'>,
  basis: SetupState,
  plan: PlanState,
): Offers => {
  const current = currentSetup(plan)
  const buildId = buildIdOf(basis)
  const isSameBuild = buildId === buildIdOf(current)
  const propose = (values: BySlider<number>): Proposal =>
    ({ source: 'applied', buildId, values, units: basis.units, from: basis.values })

  const statusOf = (advice: Advice): Offer['status'] => {
    if (slidersIn(advice.values).length > 0) {
      return proposalStatus(plan, propose(advice.values))
    }
    return isSameBuild && isEqual(gearingOf(basis), gearingOf(current)) ? 'unread' : 'outdated'
  }
  const waiting = changes.filter((advice) => isGearing(advice) && statusOf(advice) === 'pending')
  // A whole set of gears was simulated as it stands, so it is never mixed with another gearing change.
  const excludes = (a: Advice, b: Advice) => a !== b && isGearing(a) && [a.key, b.key].includes('GEAR_SET')
  const whole = (values: BySlider<number>) => ({ ...gearingOf(basis), ...values })

  const offers = changes.map((advice) => {
    const replaces = waiting.some((other) => excludes(advice, other))
    const proposal = propose(replaces ? whole(advice.values) : advice.values)
    return { advice, status: statusOf(advice), proposal, replaces }
  })
  const live = offers.filter(isLive)
  const values = combineAdvice(live.map(({ advice }) => advice))
  const symptoms = isSameBuild ? tips.flatMap(({ key }) => isSymptom(key) ? key : []) : []
  return {
    offers,
    from: asSet(basis).values,
    together: live.length > 0
      ? propose(live.find(({ advice }) => isGearing(advice))?.replaces ? whole(values) : values)
      : undefined,
    unread: uniq(symptoms.flatMap((key) => unreadPages(asSet(current), cureFor(key, current)))),
  }
}
