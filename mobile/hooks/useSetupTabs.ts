import { useState } from 'react'
import type { TuningPage } from '@ctc/contract'
import { pickBy } from 'es-toolkit'
import type { CarPlan } from '@/services/PlanService'

export type SetupTabs = ReturnType<typeof useSetupTabs>

/** Setup's tabs, and which one is open: the player's pick, else the first that is not set, with advice coming first. */
export const useSetupTabs = ({ view: { tabs }, plan: { target, own } }: CarPlan) => {
  const [pick, setPick] = useState<{ page: TuningPage | undefined, targetKey: string }>()
  // Another target is gone through from its first tab.
  const advised = { ...target.requested, ...pickBy(own, (fixed) => fixed?.reason !== undefined) }
  const targetKey = JSON.stringify([target, advised])
  const left = tabs.filter(({ status }) => status === 'toSet')
  const picked = tabs.find(({ page }) => page === pick?.page && targetKey === pick.targetKey)
  const open
    = picked ?? left.find(({ changes }) => changes.some(({ field }) => advised[field])) ?? left.at(0) ?? tabs.at(-1)
  const select = (page: TuningPage | undefined) => setPick({ page, targetKey })

  return {
    all: tabs,
    left,
    open,
    select,
    /** Opens the next tab that is not set, or else the first such. The last one stays open, with its Undo. */
    advance: () => {
      const others = left.filter((tab) => tab !== open)
      select((others.find((tab) => open && tabs.indexOf(tab) > tabs.indexOf(open)) ?? others.at(0) ?? open)?.page)
    },
  }
}
