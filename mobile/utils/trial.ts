import { millisecondsInDay } from 'date-fns/constants'
import type { Entitlement } from '@/database/tables/entitlement'
import { t } from '@/lang/i18n'

export const TRIAL_DAYS = 3

const msLeft = ({ trialStart }: Entitlement): number =>
  TRIAL_DAYS * millisecondsInDay - (Date.now() - trialStart.getTime())

/** The one check behind every locked action. */
export const needsPurchase = (entitlement: Entitlement): boolean => !entitlement.unlocked && msLeft(entitlement) < 0

/** Where the trial stands, in words. A started day counts, and a clock that was set back adds none. */
export const trialStatus = (entitlement: Entitlement): string => {
  if (entitlement.unlocked) {
    return t('PURCHASE_DONE')
  }
  const count = Math.min(TRIAL_DAYS, Math.ceil(msLeft(entitlement) / millisecondsInDay))
  return count > 0 ? t('TRIAL_DAYS_LEFT', { count }) : t('TRIAL_ENDED')
}
