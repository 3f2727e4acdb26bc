import { useState } from 'react'
import { TUNING_PAGES, type TuningPage } from '@ctc/contract'
import type { Plan } from '@/database/tables/plans'

export type SetupTabs = ReturnType<typeof useSetupTabs>

/** The game's tabs that have changes, and which one is open: the player's pick, else the first that is not set. */
export const useSetupTabs = ({ changes, setPages, style }: Plan) => {
  const [pick, setPick] = useState<{ page: TuningPage | undefined, style: Plan['style'] }>()
  const pages = TUNING_PAGES.filter((page) => changes.some((change) => change.page === page))
  const left = pages.filter((page) => !setPages.includes(page))
  const picked = pages.find((page) => page === pick?.page && style === pick.style)
  const open = picked ?? left.at(0) ?? pages.at(-1)

  return {
    pages,
    left,
    open,
    isOpenSet: !left.some((page) => page === open),
    select: (page: TuningPage) => setPick({ page, style }),
    /** Opens the next tab that is not set, or else the first such. */
    advance: () => setPick({ page: left[left.findIndex((page) => page === open) + 1], style }),
  }
}
