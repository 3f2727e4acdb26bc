import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { PAGE_TYPES, type PageType } from '@ctc/contract'
import type { Sweep } from '@ctc/tuning'
import { useIsFocused } from '@react-navigation/native'
import { t } from '@/lang/i18n'
import * as PhotoService from '@/services/PhotoService'
import { ReadFailure } from '@/services/ReaderService'
import * as SweepService from '@/services/SweepService'
import { pageOf, problemText } from '@/utils/shotText'
import { saveFailureText, trySaving } from '@/utils/toasts'
import type { CaptureControls } from './useCapture'
import { useChime } from './useChime'
import { nameInGarage, type OpenDraft, type Shot } from './useDraft'
import { useForeground } from './useForeground'
import { CameraFailure, type Shutter } from './useShutter'

interface Progress {
  /** The shots from before it began, and those of them that it is to take again. */
  olderIds: string[]
  retakenIds: string[]
  /** The newest shot, and how many pages have come in. A better frame of the same page changes only the first. */
  shotId?: string
  ticks: number
  trouble?: Sweep['trouble']
}

const reasonOf = (error: unknown) =>
  error instanceof ReadFailure || error instanceof CameraFailure ? error.message : saveFailureText(error)

const idsOf = (shots: Shot[]) => shots.map(({ id }) => id)

/** The pages that Review has no shot of to use. */
const missingPages = ({ review: { used, problems } }: OpenDraft, { retakenIds }: Progress) => {
  const lacking = [...retakenIds, ...problems.filter(({ kind }) => kind === 'ratings').map(({ shot }) => shot.id)]
  return PAGE_TYPES.filter((page) => used.every((shot) => pageOf(shot) !== page || lacking.includes(shot.id)))
}

/** Why the player should not go on from a shot. */
const snagOf = (news: Shot, draft: OpenDraft): string | undefined => {
  const { problems, discarded, toCheck } = draft.review
  const problem = problems.find(({ kind, shot }) => shot === news && (kind === 'ratings' || discarded.includes(shot)))
  if (problem) {
    return problemText([problem], draft)
  }
  const isCut = toCheck.some(({ field, state, shot }) => shot === news && field === 'gearCount' && state === 'doubtful')
  return isCut ? t('SWEEP_MORE_GEARS') : undefined
}

/** The sweep's own shots of cars that were only passed on the way to this one's page. */
const passedBy = ({ review: { problems } }: OpenDraft, { olderIds }: Progress, missing: PageType[]) => problems
  .filter(({ kind }) => kind === 'otherCar')
  .map(({ shot }) => shot)
  .filter((shot) => !olderIds.includes(shot.id) && !missing.includes(shot.hint))

/** Runs a sweep into a capture, and tells the player by sound how it goes. */
export const useSweep = (draft: OpenDraft, capture: CaptureControls, shutter: Shutter, onDone: () => void) => {
  const [progress, setProgress] = useState<Progress>()
  const [stoppedFor, setStoppedFor] = useState<string>()
  const [foreground, focused] = [useForeground(), useIsFocused()]
  const running = progress !== undefined
  const missing = progress ? missingPages(draft, progress) : []

  if (running && !(foreground && focused)) {
    setProgress(undefined)
    setStoppedFor(foreground ? undefined : t('SWEEP_LEFT'))
  }

  // Its notice would hide what a later shot has to say.
  const [shotCount, setShotCount] = useState(draft.shots.length)
  if (shotCount !== draft.shots.length) {
    setShotCount(draft.shots.length)
    setStoppedFor(undefined)
  }

  const chime = useEffectEvent(useChime())
  const takeStill = useEffectEvent(shutter.takeSilently)
  const store = useEffectEvent(capture.store)
  const expectedPage = useEffectEvent(() => missing.at(0) ?? 'stats')
  const ownName = useEffectEvent(() => draft.owned && nameInGarage(draft.owned.car))

  useEffect(() => {
    if (!running) {
      return
    }
    const stopper = new AbortController()
    const keptIds = new Map<string, string>()
    const update = (change: (before: Progress) => Partial<Progress>) =>
      setProgress((before) => before && { ...before, ...change(before) })

    void SweepService.runSweep({
      ownName: ownName(),
      signal: stopper.signal,
      takeStill: () => takeStill(),
      expectedPage: () => expectedPage(),
      onTrouble: (trouble) => update(() => ({ trouble })),
      onCatch: async ({ slot, readout, isNews }, uri) => {
        const page = readout.pageType
        update(() => ({ shotId: undefined }))
        const [shotId] = await store([{ uri, hint: page, askedPage: page, readout, replaces: keptIds.get(slot) }])
        keptIds.set(slot, shotId)
        update(({ ticks }) => ({ shotId, ticks: ticks + Number(isNews) }))
      },
    }).then(() => t('SWEEP_IDLE'), reasonOf).then((reason) => {
      if (!stopper.signal.aborted) {
        chime('look')
        setProgress(undefined)
        setStoppedFor(reason)
      }
    })
    return () => stopper.abort()
  }, [running])

  // Only Review's rules can tell whether the newest page is of use, so its sound waits for them.
  const news = draft.shots.find(({ id }) => id === progress?.shotId)
  const snag = news && snagOf(news, draft)
  const verdict = snag ? 'look' : missing.length > 0 ? 'next' : 'done'
  const tidings = news && `${progress?.ticks} ${verdict}`
  const told = useRef<string>(undefined)
  const tell = useEffectEvent(() => {
    chime(verdict)
    const passed = progress && !snag ? passedBy(draft, progress, missing) : []
    if (passed.length > 0) {
      void trySaving(() => PhotoService.removeShots(idsOf(passed)))
    }
    if (verdict === 'done') {
      onDone()
    }
  })

  useEffect(() => {
    if (tidings && tidings !== told.current) {
      told.current = tidings
      tell()
    }
  }, [tidings])

  return {
    progress: progress && { ...progress, missing },
    /** The shot that has just come in. */
    news,
    snag,
    /** Why the last sweep ended by itself. */
    stoppedFor,
    start: () => {
      const open = capture.pages.filter(({ status }) => status !== 'read')
      const retaken = draft.shots.filter((shot) => open.length === 0 || open.some(({ page }) => page === pageOf(shot)))
      told.current = undefined
      setStoppedFor(undefined)
      setProgress({ olderIds: idsOf(draft.shots), retakenIds: idsOf(retaken), ticks: 0 })
    },
    stop: () => setProgress(undefined),
    dismiss: () => setStoppedFor(undefined),
  }
}

export type SweepControls = ReturnType<typeof useSweep>
