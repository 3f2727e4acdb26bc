import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { PAGE_TYPES, type PageType } from '@ctc/contract'
import type { Sweep } from '@ctc/tuning'
import { useIsFocused } from '@react-navigation/native'
import { without } from 'es-toolkit'
import { t } from '@/lang/i18n'
import { ReadFailure } from '@/services/ReaderService'
import * as SweepService from '@/services/SweepService'
import { saveFailureText } from '@/utils/toasts'
import type { CaptureControls } from './useCapture'
import { useChime } from './useChime'
import type { OpenDraft } from './useDraft'
import { useForeground } from './useForeground'
import { CameraFailure, type Shutter } from './useShutter'

interface Progress {
  missing: PageType[]
  /** The newest shot, and how many pages have come in. A better frame of the same page changes only the first. */
  shotId?: string
  ticks: number
  trouble?: Sweep['trouble']
}

const reasonOf = (error: unknown) =>
  error instanceof ReadFailure || error instanceof CameraFailure ? error.message : saveFailureText(error)

/** Runs a sweep into a capture, and tells the player by sound how it goes. */
export const useSweep = (draft: OpenDraft, capture: CaptureControls, shutter: Shutter, onDone: () => void) => {
  const [progress, setProgress] = useState<Progress>()
  const [stoppedFor, setStoppedFor] = useState<string>()
  const [foreground, focused] = [useForeground(), useIsFocused()]
  const running = progress !== undefined

  if (running && !(foreground && focused)) {
    setProgress(undefined)
    setStoppedFor(foreground ? undefined : t('SWEEP_LEFT'))
  }

  const chime = useEffectEvent(useChime())
  const takeStill = useEffectEvent(shutter.takeSilently)
  const store = useEffectEvent(capture.store)
  const expectedPage = useEffectEvent(() => progress?.missing[0] ?? 'stats')

  useEffect(() => {
    if (!running) {
      return
    }
    const stopper = new AbortController()
    const keptIds = new Map<string, string>()
    const update = (change: (before: Progress) => Partial<Progress>) =>
      setProgress((before) => before && { ...before, ...change(before) })

    void SweepService.runSweep({
      signal: stopper.signal,
      takeStill: () => takeStill(),
      expectedPage: () => expectedPage(),
      onTrouble: (trouble) => update(() => ({ trouble })),
      onCatch: async ({ view, readout, isNews }, uri) => {
        const page = readout.pageType
        const [shotId] = await store([{ uri, hint: page, askedPage: page, readout, replaces: keptIds.get(view) }])
        keptIds.set(view, shotId)
        update(({ missing, ticks }) => ({ missing: without(missing, page), shotId, ticks: ticks + Number(isNews) }))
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
  const snag = draft.review.problems.find(({ kind, shot }) =>
    shot === news && (kind === 'ratings' || draft.review.discarded.includes(shot)))
  const finish = useEffectEvent(onDone)
  const toldTicks = useRef(0)

  useEffect(() => {
    if (progress && news && progress.ticks > toldTicks.current) {
      toldTicks.current = progress.ticks
      const verdict = snag ? 'look' : progress.missing.length > 0 ? 'next' : 'done'
      chime(verdict)
      if (verdict === 'done') {
        finish()
      }
    }
  }, [progress, news, snag])

  return {
    progress,
    /** The shot that has just come in. */
    news,
    /** Why the player should not go on from it. */
    snag,
    /** Why the last sweep ended by itself. */
    stoppedFor,
    start: () => {
      const missing = capture.pages.filter(({ status }) => status !== 'read').map(({ page }) => page)
      toldTicks.current = 0
      setStoppedFor(undefined)
      setProgress({ missing: missing.length > 0 ? missing : [...PAGE_TYPES], ticks: 0 })
    },
    stop: () => setProgress(undefined),
    dismiss: () => setStoppedFor(undefined),
  }
}

export type SweepControls = ReturnType<typeof useSweep>
