import type { Capture, CapturedShot } from './types'

type Turns = Pick<Capture, 'edits' | 'choice' | 'answers'> & { shots: Pick<CapturedShot, 'takenTurn' | 'readTurn'>[] }

/** The number of whatever happens next in a capture. The clock would not do for that, since it can be set back. */
export const nextTurn = ({ shots, edits, choice, answers }: Turns): number => 1 + Math.max(
  choice?.turn ?? 0,
  ...[...Object.values(edits), ...answers].map(({ turn }) => turn),
  ...shots.map(({ takenTurn, readTurn }) => Math.max(takenTurn, readTurn ?? 0)),
)
