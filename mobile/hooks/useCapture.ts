import { useState } from 'react'
import { PAGE_TYPES, type PageType } from '@ctc/contract'
import { type ShotProblem, snapshotOf } from '@ctc/tuning'
import { union } from 'es-toolkit'
import { t } from '@/lang/i18n'
import * as PhotoService from '@/services/PhotoService'
import * as PhotoSourceService from '@/services/PhotoSourceService'
import * as ShotService from '@/services/ShotService'
import type { NewShot } from '@/services/ShotService'
import { openPagesFrom, progressOf } from '@/utils/pageProgress'
import { groupProblems, pageOf, type ProblemGroup } from '@/utils/shotText'
import { complain, trySaving } from '@/utils/toasts'
import type { OpenDraft, Shot } from './useDraft'

/** The page to shoot is the first open one from `page` on, unless the player chose `page` itself. */
interface Cursor {
  page: PageType
  chosen: boolean
}

const START: Cursor = { page: PAGE_TYPES[0], chosen: false }

/** With fewer tabs than this left to shoot, going to the parts first saves nothing worth a notice. */
const TABS_WORTH_SAVING = 3

const pickedPhotos = async () => {
  const picked = await PhotoSourceService.pickPhotos().catch((error) => {
    console.warn(error)
    complain(t('PICK_FAILED'))
    return []
  })
  // Browsers and older Android pickers ignore the limit that they are given.
  if (picked.length > PhotoSourceService.MAX_PICKED) {
    complain(t('PICK_TOO_MANY', { count: PhotoSourceService.MAX_PICKED }))
    return []
  }
  return picked
}

const isSame = (a: ShotProblem<Shot>, b: ShotProblem<Shot>) => a.kind === b.kind && a.shot.id === b.shot.id

/** What Capture shows and does: the page to shoot next, the problem to tell, and every way of adding a shot. */
export const useCapture = (draft: OpenDraft, asked: readonly PageType[]) => {
  const { owned, review, shots } = draft
  const [cursor, setCursor] = useState(START)
  const [dismissed, setDismissed] = useState<ShotProblem<Shot>[]>([])
  const [declinedParts, setDeclinedParts] = useState(false)

  const pages = progressOf(asked, draft)
  const open = openPagesFrom(pages, cursor.page)
  const aim = cursor.chosen ? cursor.page : open.at(0)
  const hint = aim ?? cursor.page
  const aimedShot = aim && shots.findLast((shot) => pageOf(shot) === aim)
  const groups = groupProblems(review.problems)
    .filter((group) => !group.every((problem) => dismissed.some((other) => isSame(problem, other))))

  const moveOn = () => setCursor({ page: hint, chosen: false })

  const add = (added: NewShot[] | Promise<NewShot[]>) => trySaving(async () => {
    await ShotService.addShots(owned?.car.id, await added, owned && snapshotOf(owned.setup.state))
    moveOn()
  })

  const skip = () => {
    draft.change({ skipped: union(draft.skipped, [hint]) })
    moveOn()
  }

  const pick = async () => {
    const picked = await pickedPhotos()
    const hints = union([hint], open)
    const askedPage = picked.length === 1 ? hint : null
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
    partsFirst: !declinedParts && open.length >= TABS_WORTH_SAVING ? review.partsFirst : undefined,
    declineParts: () => setDeclinedParts(true),
    pick,
    addPicture: (uri: string) => add([{ uri, hint, askedPage: hint }]),
    addSamples: () => add(PhotoSourceService.sampleShots()),
    skip: aim && skip,
    choose: (page: PageType) => {
      setCursor({ page, chosen: true })
      setDismissed(dismissed.filter(({ shot }) => pageOf(shot) !== page))
    },
    dismiss,
    /** Aims at the page that would settle a problem. A photo that the reader refused is of no more use. */
    retake: (group: ProblemGroup) => {
      const [{ kind, shot }] = group
      setCursor({ page: kind === 'newBuild' ? 'stats' : pageOf(shot) ?? hint, chosen: true })
      dismiss(group)
      return kind === 'refused' && trySaving(() => PhotoService.removeShots([shot.id]))
    },
    startOver: async () => {
      await draft.discard()
      setCursor(START)
      setDeclinedParts(false)
    },
  }
}

export type CaptureControls = ReturnType<typeof useCapture>
