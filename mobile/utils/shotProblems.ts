import type { PageType } from '@ctc/contract'
import type { MergedReadout } from '@ctc/tuning'
import type { Shot } from '@/database/tables/drafts'
import { t } from '@/lang/i18n'
import { pageName } from './pageText'

/** By shot, why it could not be read. */
export type Failures = Record<string, string | undefined>

export interface ShotProblem {
  shot: Shot
  kind: 'failed' | 'ratings' | 'otherCar' | 'otherPi'
  message: string
}

/** The page that a shot shows, or until it is read, the page that was asked for. */
export const pageOf = ({ readout, hint }: Shot): PageType => readout?.pageType ?? hint

/** False for an unread photo out of several picked at once, which could be of any page. */
export const isPlaced = ({ readout, origin }: Shot): boolean => readout !== null || origin !== 'batch'

/** What to call a shot. */
export const shotTitle = (shot: Shot): string =>
  isPlaced(shot) ? t('PHOTO_OF_PAGE', { page: pageName(pageOf(shot)) }) : t('PHOTO_PICKED')

/** The shots that went into a merged readout with one kind of mismatch. */
export const mismatched = (shots: Shot[], merged: MergedReadout, kind: 'car' | 'pi'): Shot[] => {
  const read = shots.filter(({ readout }) => readout)
  return merged.mismatches.filter((mismatch) => mismatch.kind === kind).map(({ index }) => read[index])
}

const problemOf = (
  shot: Shot,
  shots: Shot[],
  merged: MergedReadout,
  failure: string | undefined,
): Omit<ShotProblem, 'shot'> | undefined => {
  const page = pageName(pageOf(shot))
  const { readout } = shot
  if (!readout) {
    return failure
      ? { kind: 'failed', message: t('PROBLEM_FAILED', { title: shotTitle(shot), cause: failure }) }
      : undefined
  }
  if (mismatched(shots, merged, 'car').includes(shot)) {
    // A stats panel describes the selected card, which is often not the car being driven.
    const statsMayBeWrong = merged.pages.includes('stats') && readout.pageType !== 'stats'
    return {
      kind: 'otherCar',
      message: t(statsMayBeWrong ? 'PROBLEM_NOT_AS_STATS' : 'PROBLEM_OTHER_CAR', {
        page,
        car: readout.candidates[0].label,
      }),
    }
  }
  if (readout.panel === 'ratings' && merged.ratingsOnly) {
    return { kind: 'ratings', message: t('PROBLEM_RATINGS') }
  }
  if (mismatched(shots, merged, 'pi').includes(shot)) {
    return { kind: 'otherPi', message: t('PROBLEM_OTHER_PI', { page, pi: readout.fields.piValue?.value ?? '' }) }
  }
  return undefined
}

/** What is wrong with the shots, oldest first. A retake answers for the shots of its page before it. */
export const findProblems = (shots: Shot[], merged: MergedReadout, failures: Failures): ShotProblem[] =>
  shots.flatMap((shot, index) => {
    const retaken
      = isPlaced(shot) && shots.slice(index + 1).some((later) => isPlaced(later) && pageOf(later) === pageOf(shot))
    const problem = retaken ? undefined : problemOf(shot, shots, merged, failures[shot.id])
    return problem ? [{ ...problem, shot }] : []
  })
