import type { PageType } from '@ctc/contract'
import { textKey } from '@ctc/tuning'
import { t, type TextKey } from '@/lang/i18n'

/** Each page's name where room is tight, and how to reach it in the game. */
export const PAGE_TEXT: Record<PageType, { short: TextKey, hint: TextKey }> = {
  stats: { short: 'SHORT_STATS', hint: 'HINT_STATS' },
  tires: { short: 'SHORT_TIRES', hint: 'HINT_TIRES' },
  gearing: { short: 'SHORT_GEARING', hint: 'HINT_GEARING' },
  alignment: { short: 'SHORT_ALIGNMENT', hint: 'HINT_ALIGNMENT' },
  antiroll: { short: 'SHORT_ANTIROLL', hint: 'HINT_ANTIROLL' },
  springs: { short: 'SHORT_SPRINGS', hint: 'HINT_SPRINGS' },
  damping: { short: 'SHORT_DAMPING', hint: 'HINT_DAMPING' },
  aero: { short: 'SHORT_AERO', hint: 'HINT_AERO' },
  brakes: { short: 'SHORT_BRAKES', hint: 'HINT_BRAKES' },
  diff: { short: 'SHORT_DIFF', hint: 'HINT_DIFF' },
}

/** A page's name as the game has it. */
export const pageName = (page: PageType): string => t(textKey('PAGE', page))
