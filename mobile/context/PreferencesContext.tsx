import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react'
import * as PreferencesService from '@/services/PreferencesService'
import type { Preferences } from '@/services/PreferencesService'
import { trySaving } from '@/utils/toasts'

interface PreferencesValue extends Preferences {
  update: (changed: Partial<Preferences>) => Promise<boolean>
}

const PreferencesContext = createContext<PreferencesValue | undefined>(undefined)

export const PreferencesProvider = ({ children }: { children: ReactNode }) => {
  const [preferences, setPreferences] = useState<Preferences>()

  useEffect(() => {
    PreferencesService.load().then(setPreferences, () => setPreferences(PreferencesService.defaults()))
  }, [])

  const value = useMemo(() => preferences && {
    ...preferences,
    update: (changed: Partial<Preferences>) => {
      const next = { ...preferences, ...changed }
      setPreferences(next)
      return trySaving(() => PreferencesService.save(next))
    },
  }, [preferences])

  return value && <PreferencesContext value={value}>{children}</PreferencesContext>
}

/** The player's units, telemetry port and view of Setup. */
export const usePreferences = (): PreferencesValue => {
  const value = use(PreferencesContext)
  if (!value) {
    throw new Error('usePreferences needs a PreferencesProvider')
  }
  return value
}
