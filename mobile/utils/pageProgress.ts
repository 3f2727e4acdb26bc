import { PAGE_TYPES, type PageType } from '@ctc/contract'
import { isUnanswered } from '@ctc/tuning'
import type { OpenDraft } from '@/hooks/useDraft'
import { pageOf } from './shotText'

export type PageStatus = 'open' | 'skipped' | 'waiting' | 'read' | 'doubtful' | 'failed'

export interface PageProgress {
  page: PageType
  status: PageStatus
}

const statusOf = (page: PageType, { review: { waiting, problems, used, toCheck }, skipped }: OpenDraft): PageStatus => {
  const onPage = problems.filter(({ shot }) => pageOf(shot) === page)
  if (waiting.some(({ hint }) => hint === page)) {
    return 'waiting'
  }
  if (onPage.length > 0) {
    return onPage.some(({ shot }) => !shot.readout) ? 'failed' : 'doubtful'
  }
  if (used.some((shot) => pageOf(shot) === page)) {
    // No retake would tell the game, so that question is no fault of the shot.
    return toCheck.some((row) => row.page === page && row.field !== 'game' && isUnanswered(row)) ? 'doubtful' : 'read'
  }
  return skipped.includes(page) ? 'skipped' : 'open'
}

/** How far each page is, for those that were asked for and any other that was shot. */
export const progressOf = (asked: readonly PageType[], draft: OpenDraft): PageProgress[] =>
  PAGE_TYPES
    .filter((page) => asked.includes(page) || draft.shots.some((shot) => pageOf(shot) === page))
    .map((page) => ({ page, status: statusOf(page, draft) }))

/** The pages that are still to shoot, from one page on and then round from the first. */
export const openPagesFrom = (pages: PageProgress[], from: PageType): PageType[] => {
  const open = pages.filter(({ status }) => status === 'open').map(({ page }) => page)
  const isAhead = (page: PageType) => PAGE_TYPES.indexOf(page) >= PAGE_TYPES.indexOf(from)
  return [...open.filter(isAhead), ...open.filter((page) => !isAhead(page))]
}
