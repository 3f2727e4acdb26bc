import { useReducer } from 'react'
import type { FieldKey } from '@ctc/contract'

const NONE: FieldKey[] = []

/** The one-line rows that the player has tapped to edit, and the way to add one, which never changes. */
export const useOpenedFields = () => useReducer((opened, field: FieldKey) => [...opened, field], NONE)
