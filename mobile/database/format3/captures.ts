import { attempt, mapValues } from 'es-toolkit'
import type { DataStep } from '../format'

interface OldStamp {
  atMs: number
  /** Of a choice: the candidate of some shot. */
  listId?: string
}

type OldDraft = Record<'edits' | 'choice' | 'answers', string>

const parsed = <T>(json: string): T | null => attempt(() => JSON.parse(json) as T)[1]

const restamped = ({ atMs, ...rest }: OldStamp) => ({ ...rest, turn: atMs })

/** Captures in progress: times become turns, which count on from there, and a choice holds its listed car. */
export const upgradeCaptures: DataStep = async (old) => {
  const candidates = (await old.getAllAsync<{ readout: string }>('SELECT readout FROM shots'))
    .flatMap(({ readout }) => parsed<{ candidates?: { carId: string }[] }>(readout)?.candidates ?? [])
  const withListed = ({ listId, ...choice }: OldStamp) =>
    ({ ...restamped(choice), listed: candidates.find(({ carId }) => carId === listId) })

  return {
    drafts: (draft: OldDraft) => {
      const choice = parsed<OldStamp>(draft.choice)
      return {
        edits: mapValues(JSON.parse(draft.edits) as Record<string, OldStamp>, restamped),
        choice: choice && withListed(choice),
        answers: parsed<OldStamp[]>(draft.answers)?.map(restamped),
      }
    },
    shots: (shot: Record<'takenAtMs' | 'readAtMs', number>) => ({ takenTurn: shot.takenAtMs, readTurn: shot.readAtMs }),
  }
}
