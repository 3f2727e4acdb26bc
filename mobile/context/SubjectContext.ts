import { createContext } from 'react'
import type { StoredThing } from '@/database/errors'

/** The stored thing that a screen is about, which can be deleted if the screen fails for no known cause. */
export const SubjectContext = createContext<StoredThing | undefined>(undefined)
