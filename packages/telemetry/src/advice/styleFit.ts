import { stripLengthM, type TuneStyle } from '@ctc/tuning'
import type { Advice } from './advice'
import { complaintsFor } from './feel'
import { isSymptom } from './symptoms'

/** What one style cures, another is tuned for. Locked brakes, bottoming and the limiter are faults in any. */
const MATTERS_OF_STYLE: Advice['key'][] = [
  'UNDERSTEER', 'OVERSTEER', 'EXIT_SPIN', 'SPINS', 'SHALLOW_SLIDES', 'SHORT_SLIDES', 'LIMITER_IN_SLIDES',
]

/** Whether a change serves a style. The crew chief's buy time over `stripM` at the cost of everything else. */
export const suitsStyle = (
  { key }: Advice,
  stripM: number,
  { style, customStripM }: { style: TuneStyle, customStripM: number },
): boolean => isSymptom(key)
  ? !MATTERS_OF_STYLE.includes(key) || complaintsFor(style).some((complaint) => complaint === key)
  : stripLengthM(style, customStripM) === stripM
