import { useState } from 'react'
import { type Candidate, TRUSTED_CONFIDENCE } from '@ctc/contract'
import type { CarChoice } from '@/database/tables/drafts'
import * as DraftService from '@/services/DraftService'
import type { NamedModel } from '@/services/GarageService'
import { trySaving } from '@/utils/toasts'
import type { OpenDraft } from './useDraft'

export interface CarChoosing {
  candidates: Candidate[]
  chosen: Candidate | undefined
  /** Undefined unless the name is typed. */
  typedName: string | undefined
  /** Undefined until there is a car or a name. */
  identity: NamedModel | undefined
  choose: (candidate: Candidate) => void
  type: (name?: string) => void
}

/** Which car a capture shows. A sure match starts out chosen, so that saving confirms it. */
export const useCarChoice = ({ merged: { candidates, fields }, choice: stored, owned }: OpenDraft): CarChoosing => {
  const [choice, setChoice] = useState(stored)
  const text = choice?.typedName ?? fields.name?.value ?? ''
  const isTyped = candidates.length === 0 || (choice !== null && !choice.listId)
  const chosen = isTyped
    ? undefined
    : (candidates.find(({ carId }) => carId === choice?.listId)
      ?? candidates.find(({ score }) => score >= TRUSTED_CONFIDENCE))
  const name = owned?.car.gameCarName ?? (isTyped ? text.trim() : chosen?.label)

  const change = (next: CarChoice) => {
    setChoice(next)
    void trySaving(() => DraftService.updateDraft(undefined, { choice: next }))
  }

  return {
    candidates,
    chosen,
    typedName: isTyped ? text : undefined,
    identity: name ? { name, candidate: chosen } : undefined,
    choose: ({ carId }) => change({ listId: carId, typedName: text }),
    type: (typedName = text) => change({ typedName }),
  }
}
