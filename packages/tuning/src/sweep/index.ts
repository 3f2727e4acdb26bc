export { isComplete } from './completeness'
export { type Catch, type Frame, NEW_SWEEP, seeFrame, type Sweep, wantsDetail } from './sweep'
export { tally } from './tally'
