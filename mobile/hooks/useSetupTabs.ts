import { useState } from 'react'
import type { TuningPage } from '@ctc/contract'
import { usePreferences } from '@/context/PreferencesContext'
import type { CarPlan } from '@/services/PlanService'

export type SetupTabs = ReturnType<typeof useSetupTabs>

/** Setup's tabs, and which one is open: the player's pick, else the first that is not set, with advice coming first. */
export const useSetupTabs = ({ view: { tabs }, plan: { target } }: CarPlan) => {
  const { showsSheet, update } = usePreferences()
  const [lastPick, setPick] = useState<{ page?: TuningPage, firstPage?: TuningPage, targetKey: string }>()
  // Another target is gone through from its first tab.
  const targetKey = JSON.stringify(target)
  const pick = lastPick?.targetKey === targetKey ? lastPick : undefined
  const left = tabs.filter(({ status }) => status === 'toSet')
  const open = tabs.find(({ page }) => page === pick?.page)
    ?? left.find(({ changes }) => changes.some(({ field }) => target.requested[field]))
    ?? left.at(0)
    ?? tabs.at(-1)
  const firstPage = pick?.firstPage ?? open?.page
  const select = (page: TuningPage | undefined) => setPick({ page, firstPage, targetKey })

  return {
    all: tabs,
    left,
    open,
    showsSheet,
    /** What holds for the whole tune is said here alone: on the sheet, or on the tab that Setup opened with. */
    isFirstView: showsSheet || open?.page === firstPage,
    /** Changes whenever other values come on screen. */
    viewKey: `${showsSheet ? 'sheet' : open?.page} ${targetKey}`,
    select,
    toggleSheet: () => update({ showsSheet: !showsSheet }),
    /** Opens the next tab that is not set, or else the first such. The last one stays open, with its Undo. */
    advance: () => {
      const others = left.filter((tab) => tab !== open)
      select((others.find((tab) => open && tabs.indexOf(tab) > tabs.indexOf(open)) ?? others.at(0) ?? open)?.page)
    },
  }
}
