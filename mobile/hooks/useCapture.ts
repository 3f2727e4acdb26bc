import { useState } from 'react'
import type { PageType } from '@ctc/contract'
import { type ShotProblem, snapshotOf } from '@ctc/tuning'
import { difference, union } from 'es-toolkit'
import { t } from '@/lang/i18n'
import * as PhotoFileService from '@/services/PhotoFileService'
import * as PhotoService from '@/services/PhotoService'
import * as PhotoSourceService from '@/services/PhotoSourceService'
import * as ShotService from '@/services/ShotService'
import type { NewShot, Picture } from '@/services/ShotService'
import { progressOf } from '@/utils/pageProgress'
import { groupProblems, pageOf, type ProblemGroup } from '@/utils/shotText'
import { complain, trySaving } from '@/utils/toasts'
import type { OpenDraft, Shot } from './useDraft'

const pickedPhotos = async () => {
  const { MAX_MEGAPIXELS, MAX_PICKED } = PhotoSourceService
  const picked = await PhotoSourceService.pickPhotos().catch((error) => {
    console.warn(error)
    complain(t('PICK_FAILED'))
    return []
  })
  // Browsers and older Android pickers ignore the limit that they are given.
  const areTooMany = picked.length > MAX_PICKED
  const refused = picked.filter(({ megapixels }) => areTooMany || megapixels > MAX_MEGAPIXELS)
  if (refused.length > 0) {
    complain(areTooMany
      ? t('PICK_TOO_MANY', { count: MAX_PICKED })
      : t('PICK_TOO_LARGE', { count: refused.length, megapixels: MAX_MEGAPIXELS }))
    refused.forEach(({ uri }) => PhotoFileService.dropTemporary(uri))
  }
  return difference(picked, refused)
}

const isSame = (a: ShotProblem<Shot>, b: ShotProblem<Shot>) => a.kind === b.kind && a.shot.id === b.shot.id

/** What Capture shows and does: the page to shoot next, the problem to tell, and every way of adding a shot. */
export const useCapture = (draft: OpenDraft, asked: readonly PageType[]) => {
  const { owned, review, shots } = draft
  const [chosen, setChosen] = useState<PageType>()
  const [dismissed, setDismissed] = useState<ShotProblem<Shot>[]>([])

  const pages = progressOf(asked, draft)
  const open = pages.filter(({ status }) => status === 'open').map(({ page }) => page)
  const groups = groupProblems(review.problems)
    .filter((group) => !group.every((problem) => dismissed.some((other) => isSame(problem, other))))
  // A photo that only waits for the reader may yet serve, but these never will.
  const spoiled = pages.find(({ page, status }) => (status === 'failed' || status === 'doubtful')
    && groups.some(([{ kind, shot }]) => (kind === 'refused' || kind === 'ratings') && pageOf(shot) === page))
  const aim = chosen ?? spoiled?.page ?? open.find((page) => asked.includes(page))
  const hint = aim ?? open.at(0) ?? 'stats'
  const aimedShot = aim && shots.findLast((shot) => pageOf(shot) === aim)

  const store = async (added: NewShot[]) => {
    const refused = review.problems.filter(({ kind }) => kind === 'refused').map(({ shot }) => shot)
    // A photo that the reader refused is of no use once its page is shot again.
    const retakes = added.map((shot) => ({
      ...shot,
      replaces: shot.replaces ?? refused.find(({ askedPage }) => askedPage && askedPage === shot.askedPage)?.id,
    }))
    const ids = await ShotService.addShots(owned?.car.id, retakes, owned && snapshotOf(owned.setup.state))
    setChosen(undefined)
    return ids
  }

  const add = (added: NewShot[] | Promise<NewShot[]>) => trySaving(async () => store(await added))

  const pick = async () => {
    const picked = await pickedPhotos()
    const hints = union([hint], open)
    const askedPage = picked.length === 1 ? aim ?? null : null
    return picked.length > 0
      && add(picked.map((photo, index) => ({ ...photo, hint: hints[index % hints.length], askedPage })))
  }

  const dismiss = (group: ProblemGroup) => setDismissed([...dismissed, ...group])

  return {
    pages,
    aim,
    retaking: aimedShot !== undefined,
    shownShot: aimedShot ?? shots.at(-1),
    problems: groups.findLast((group) => aim && group.some(({ shot }) => pageOf(shot) === aim)) ?? groups.at(-1),
    store,
    pick,
    addPicture: (picture: Picture) => add([{ ...picture, hint, askedPage: aim ?? null }]),
    addSamples: () => add(PhotoSourceService.sampleShots()),
    choose: (page: PageType) => {
      setChosen(page)
      setDismissed(dismissed.filter(({ shot }) => pageOf(shot) !== page))
    },
    dismiss,
    /** Aims at the page that would settle a problem. A photo that the reader refused is of no more use. */
    retake: (group: ProblemGroup) => {
      const [{ kind, shot }] = group
      setChosen(kind === 'newBuild' ? 'stats' : pageOf(shot))
      dismiss(group)
      return kind === 'refused' && trySaving(() => PhotoService.removeShots([shot.id]))
    },
    startOver: async () => {
      await draft.discard()
      setChosen(undefined)
    },
  }
}

export type CaptureControls = ReturnType<typeof useCapture>
