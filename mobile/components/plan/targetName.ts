import { t } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'
import { styleText } from '@/utils/styleText'

/** What Setup leads to: a style's tune, or a version that is being put back. */
export const targetName = ({ setup, view, context }: CarPlan): string =>
  view.requestSources.includes('putBack') ? t('SETUP_PUTTING_BACK') : styleText(setup, context.unitSystem)
