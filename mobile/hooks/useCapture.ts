import { useState } from 'react'
import { PAGE_TYPES, type PageType } from '@ctc/contract'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import * as DraftService from '@/services/DraftService'
import type { NewShot } from '@/services/DraftService'
import * as PhotoService from '@/services/PhotoService'
import * as PhotoSourceService from '@/services/PhotoSourceService'
import { openPagesFrom, progressOf } from '@/utils/pageProgress'
import { buildSheet } from '@/utils/reviewSheet'
import { pageOf, type ShotProblem } from '@/utils/shotProblems'
import { complain, trySaving } from '@/utils/toasts'
import type { OpenDraft } from './useDraft'

/** The page to shoot is the first open one from `page` on, unless the player chose `page` itself. */
interface Cursor {
  page: PageType
  chosen: boolean
}

const START: Cursor = { page: PAGE_TYPES[0], chosen: false }

const pickedUris = async (): Promise<string[]> => {
  const uris = await PhotoSourceService.pickPhotos().catch((error) => {
    console.warn(error)
    complain(t('PICK_FAILED'))
    return []
  })
  // Browsers and older Android pickers ignore the limit that they are given.
  if (uris.length > PhotoSourceService.MAX_PICKED) {
    complain(t('PICK_TOO_MANY', { count: PhotoSourceService.MAX_PICKED }))
    return []
  }
  return uris
}

/** What Capture shows and does: the page to shoot next, the problem to tell, and every way of adding a shot. */
export const useCapture = (draft: OpenDraft, asked: readonly PageType[]) => {
  const { unitSystem } = usePreferences()
  const [cursor, setCursor] = useState(START)
  const [skipped, setSkipped] = useState<PageType[]>([])
  const [dismissed, setDismissed] = useState<string[]>([])
  const carId = draft.owned?.car.id

  const pages = progressOf(asked, skipped, draft, buildSheet(draft, draft.entries, unitSystem))
  const open = openPagesFrom(pages, cursor.page)
  const aim = cursor.chosen ? cursor.page : open.at(0)
  const hint = aim ?? cursor.page
  const aimedShot = draft.shots.findLast((shot) => pageOf(shot) === aim)
  const problems = draft.problems.filter(({ shot }) => !dismissed.includes(shot.id))

  const moveOn = () => setCursor({ page: hint, chosen: false })

  const add = (shots: NewShot[] | Promise<NewShot[]>) => trySaving(async () => {
    await DraftService.addShots(carId, await shots)
    moveOn()
  })

  const skip = () => {
    setSkipped([...skipped, hint])
    moveOn()
  }

  const pick = async () => {
    const uris = await pickedUris()
    const origin = uris.length > 1 ? 'batch' : 'pick'
    const hints = [hint, ...open.filter((page) => page !== hint)]
    return (
      uris.length > 0 && add(uris.map((sourceUri, index) => ({ origin, sourceUri, hint: hints[index % hints.length] })))
    )
  }

  // Problems of one kind mostly share a cause, such as no network, so one tap clears them all.
  const dismiss = ({ kind }: ShotProblem) =>
    setDismissed([...dismissed, ...problems.filter((each) => each.kind === kind).map(({ shot }) => shot.id)])

  return {
    pages,
    aim,
    retaking: aimedShot !== undefined,
    shownShot: aimedShot ?? draft.shots.at(-1),
    problem: problems.findLast(({ shot }) => pageOf(shot) === aim) ?? problems.at(-1),
    pick,
    addPicture: (sourceUri: string) => add([{ origin: 'camera', hint, sourceUri }]),
    addSamples: () => add(PhotoSourceService.sampleShots()),
    skip: aim && skip,
    choose: (page: PageType) => {
      setCursor({ page, chosen: true })
      setDismissed(dismissed.filter((id) => draft.shots.some((shot) => shot.id === id && pageOf(shot) !== page)))
    },
    dismiss,
    retake: (problem: ShotProblem) => {
      setCursor({ page: pageOf(problem.shot), chosen: true })
      dismiss(problem)
    },
    startOver: async () => {
      await trySaving(() => PhotoService.discardCapture(carId))
      setCursor(START)
      setSkipped([])
    },
  }
}

export type Capture = ReturnType<typeof useCapture>
