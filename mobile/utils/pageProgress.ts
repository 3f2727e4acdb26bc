import { PAGE_TYPES, type PageType } from '@ctc/contract'
import type { OpenDraft } from '@/hooks/useDraft'
import type { ReviewSheet } from './reviewSheet'
import { isUnanswered } from './sheetRows'
import { isPlaced, pageOf } from './shotProblems'

export type PageStatus = 'open' | 'skipped' | 'waiting' | 'read' | 'doubtful' | 'failed'

export interface PageProgress {
  page: PageType
  status: PageStatus
}

const statusOf = (
  page: PageType,
  { merged, waiting, problems }: OpenDraft,
  { toCheck }: ReviewSheet,
): PageStatus | undefined => {
  const problem = problems.findLast(({ shot }) => pageOf(shot) === page)
  const isRead = merged.pages.includes(page)
  if (waiting.some(({ hint }) => hint === page)) {
    return 'waiting'
  }
  if (problem && (!isRead || isPlaced(problem.shot))) {
    return problem.kind === 'failed' ? 'failed' : 'doubtful'
  }
  if (isRead) {
    // No retake would tell the game, so that question is no fault of the shot.
    return toCheck.some((row) => row.page === page && row.field !== 'game' && isUnanswered(row)) ? 'doubtful' : 'read'
  }
  return undefined
}

/** How far each page is, for those that were asked for and any other that was shot. */
export const progressOf = (
  asked: readonly PageType[],
  skipped: PageType[],
  draft: OpenDraft,
  sheet: ReviewSheet,
): PageProgress[] =>
  PAGE_TYPES.filter((page) => asked.includes(page) || draft.shots.some((shot) => pageOf(shot) === page)).map(
    (page) => ({ page, status: statusOf(page, draft, sheet) ?? (skipped.includes(page) ? 'skipped' : 'open') }),
  )

/** The pages that are still to shoot, from one page on and then round from the first. */
export const openPagesFrom = (pages: PageProgress[], from: PageType): PageType[] => {
  const open = pages.filter(({ status }) => status === 'open').map(({ page }) => page)
  const isAhead = (page: PageType) => PAGE_TYPES.indexOf(page) >= PAGE_TYPES.indexOf(from)
  return [...open.filter(isAhead), ...open.filter((page) => !isAhead(page))]
}
