import type { PartKey, Tune } from '@ctc/tuning'

/** The needed parts that are neither ticked nor skipped. */
export const partsToFit = ({ parts }: Tune): PartKey[] =>
  parts.filter(({ kind, state }) => kind === 'required' && state === 'open').map(({ part }) => part)
