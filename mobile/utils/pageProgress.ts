import { PAGE_TYPES, type PageType } from '@ctc/contract'
import { isUnanswered } from '@ctc/tuning'
import type { OpenDraft } from '@/hooks/useDraft'
import { pageOf } from './shotText'

export type PageStatus = 'open' | 'waiting' | 'read' | 'doubtful' | 'failed'

export interface PageProgress {
  page: PageType
  status: PageStatus
  /** Any other page is only on offer. */
  isAsked: boolean
}

const statusOf = (page: PageType, { review: { waiting, problems, used, toCheck }, shots }: OpenDraft): PageStatus => {
  const lastUsed = Math.max(...used.filter((shot) => pageOf(shot) === page).map((shot) => shots.indexOf(shot)))
  // A good shot makes up for the failures before it.
  const onPage = problems
    .filter(({ shot }) => pageOf(shot) === page && (shot.readout ?? shots.indexOf(shot) > lastUsed))
  if (waiting.some(({ hint }) => hint === page)) {
    return 'waiting'
  }
  if (onPage.length > 0) {
    return onPage.some(({ shot }) => !shot.readout) ? 'failed' : 'doubtful'
  }
  if (lastUsed >= 0) {
    // No retake would tell the game, so that question is no fault of the shot.
    return toCheck.some((row) => row.page === page && row.field !== 'game' && isUnanswered(row)) ? 'doubtful' : 'read'
  }
  return 'open'
}

/** How far each of the ten pages is. */
export const progressOf = (asked: readonly PageType[], draft: OpenDraft): PageProgress[] =>
  PAGE_TYPES.map((page) => ({ page, status: statusOf(page, draft), isAsked: asked.includes(page) }))
