import { createContext, type ReactNode, use, useCallback, useEffect, useMemo, useState } from 'react'
import Pending from '@/components/ui/Pending'
import type { Entitlement } from '@/database/tables/entitlement'
import { t } from '@/lang/i18n'
import { billing } from '@/services/BillingService'
import { announce, complain } from '@/utils/toasts'

interface UnlockValue {
  entitlement: Entitlement
  /** Each tells the player how it went, and resolves to whether the app is now unlocked. */
  purchase: () => Promise<boolean>
  restore: () => Promise<boolean>
}

const UnlockContext = createContext<UnlockValue | undefined>(undefined)

export const UnlockProvider = ({ children }: { children: ReactNode }) => {
  const [entitlement, setEntitlement] = useState<Entitlement>()
  const [loadError, setLoadError] = useState<unknown>()

  const load = useCallback(() => {
    billing.getEntitlement().then(setEntitlement, (error) => {
      console.warn(error)
      setLoadError(error)
    })
  }, [])

  useEffect(load, [load])

  const value = useMemo(() => {
    const settle = async (request: Promise<Entitlement>, refusal: string) => {
      const outcome = await request.catch(() => undefined)
      if (!outcome?.unlocked) {
        complain(refusal)
        return false
      }
      setEntitlement(outcome)
      announce(t('PURCHASE_DONE'))
      return true
    }
    return entitlement && {
      entitlement,
      purchase: () => settle(billing.purchaseUnlock(), t('PURCHASE_NOT_MADE')),
      restore: () => settle(billing.restore(), t('NOTHING_TO_RESTORE')),
    }
  }, [entitlement])

  return value ? <UnlockContext value={value}>{children}</UnlockContext> : <Pending error={loadError} reload={load} />
}

/** The trial and the purchase. */
export const useUnlock = (): UnlockValue => {
  const value = use(UnlockContext)
  if (!value) {
    throw new Error('useUnlock needs an UnlockProvider')
  }
  return value
}
