import { CAUSE_MESSAGES, type PageType } from '@ctc/contract'
import type { ShotProblem } from '@ctc/tuning'
import { groupBy } from 'es-toolkit'
import type { OpenDraft, Shot } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import { carName } from './carText'
import { pageName } from './pageText'

/** Problems that share a cause, and so share a notice and an answer. */
export type ProblemGroup = [ShotProblem<Shot>, ...ShotProblem<Shot>[]]

/** The page that a shot shows, or until it is read, the page that it was shot for. */
export const pageOf = ({ readout, askedPage }: Shot): PageType | undefined =>
  readout?.pageType ?? askedPage ?? undefined

/** What to call a shot. Until it is read, a picked photo goes by its file's name, since it may be of anything. */
export const shotTitle = (shot: Shot): string => {
  const page = pageOf(shot)
  const title = page ? t('PHOTO_OF_PAGE', { page: pageName(page) }) : t('PHOTO_PICKED')
  return shot.readout ? title : shot.fileName ?? title
}

const causeOf = (problem: ShotProblem<Shot>): string | number => {
  switch (problem.kind) {
    case 'failed':
    case 'outdated':
      return ''
    case 'otherCar':
      return problem.carName.text
    case 'otherBuild':
      return problem.piValue
    default:
      return problem.shot.id
  }
}

/** Gathers the problems that one answer or one Retry settles. */
export const groupProblems = (problems: ShotProblem<Shot>[]): ProblemGroup[] =>
  Object.values(groupBy(problems, (problem) => `${problem.kind} ${causeOf(problem)}`)) as ProblemGroup[]

/** Whether a group holds a stats page, whose figures make it the car if the player says so. */
export const holdsStats = (group: ProblemGroup): boolean => group.some(({ shot }) => pageOf(shot) === 'stats')

const otherCarKey = (group: ProblemGroup, { owned, review }: OpenDraft) => {
  if (owned) {
    return owned.car.listId ? 'PROBLEM_OTHER_CAR' : 'PROBLEM_TYPED_CAR'
  }
  // A stats panel describes the selected card, which is often not the car being driven.
  const isOutvoted = review.used
    .filter((shot) => shot.readout.candidates.length > 0)
    .every((shot) => pageOf(shot) === 'stats')
  return isOutvoted && !holdsStats(group) ? 'PROBLEM_NOT_AS_STATS' : 'PROBLEM_OTHER_CAR'
}

/** What is wrong with a group's shots, and what to do. */
export const problemText = (group: ProblemGroup, draft: OpenDraft): string => {
  const [problem] = group
  const words = { title: shotTitle(problem.shot), count: group.length }
  switch (problem.kind) {
    case 'failed':
    case 'refused':
      return t('PROBLEM_UNREAD', { ...words, cause: problem.message })
    case 'otherCar':
      return t(otherCarKey(group, draft), {
        ...words,
        car: problem.carName.text,
        own: draft.owned ? carName(draft.owned.car) : '',
      })
    case 'otherBuild':
      return t('PROBLEM_OTHER_BUILD', {
        ...words,
        pi: problem.piValue,
        ownPi: draft.review.readout.fields.piValue?.value ?? '',
      })
    case 'newBuild':
      return t('PROBLEM_NEW_BUILD', { ...words, pi: problem.piValue, ownPi: draft.owned?.car.piValue ?? '' })
    case 'typedBefore':
      return t('PROBLEM_TYPED_BEFORE')
    case 'poorPhoto':
      return t('PROBLEM_POOR_PHOTO', { ...words, cause: CAUSE_MESSAGES[problem.cause] })
    case 'otherDrivetrain':
      return t('PROBLEM_OTHER_DRIVETRAIN', words)
    case 'unnamed':
      return t('PROBLEM_UNNAMED', words)
    case 'outdated':
      return t('PROBLEM_OUTDATED', words)
    case 'disagrees':
      return t('PROBLEM_DISAGREES', words)
    case 'ratings':
      return t('PROBLEM_RATINGS')
  }
}
