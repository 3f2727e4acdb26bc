import { useEffect, useEffectEvent, useState } from 'react'
import { MAX_RUN_MS, type StopReason } from '@ctc/telemetry'
import { useNavigation } from '@react-navigation/native'
import { millisecondsInMinute } from 'date-fns/constants'
import { useTelemetry } from '@/context/TelemetryContext'
import { t } from '@/lang/i18n'
import * as RecordingService from '@/services/RecordingService'
import type { Recording } from '@/services/RecordingService'
import { source } from '@/services/UdpService'
import { announce, complain, trySaving } from '@/utils/toasts'

/** A killed app loses at most this much of its run. */
const SAVE_EVERY_MS = 1000

interface RunRecorder {
  recording?: Recording
  start: () => void
  /** Leads to the verdict. */
  stop: () => Promise<void>
}

/** Start and Stop for a car's runs. Leaving the screen ends a run and keeps it. */
export const useRunRecorder = (carId: string): RunRecorder => {
  const navigation = useNavigation()
  const { subscribe, reopen, finishRun } = useTelemetry()
  const [recording, setRecording] = useState<Recording>()

  const start = () => {
    if (source.demo) {
      reopen()
    }
    setRecording(RecordingService.start(carId, source.demo))
  }

  // If the save fails the run stays open, with its samples in memory, so that Stop can be pressed again.
  const end = async (reason?: StopReason) => void await trySaving(async () => {
    recording?.stop()
    const runId = await recording?.flush()
    setRecording(undefined)
    if (!runId) {
      complain(t('RUN_EMPTY'))
      return
    }
    if (reason) {
      announce(t(`RUN_ENDED_${reason}`, { minutes: MAX_RUN_MS / millisecondsInMinute }))
    }
    navigation.navigate('RunVerdict', { runId })
  })
  const endByItself = useEffectEvent(end)

  useEffect(() => {
    if (!recording) {
      return
    }
    const unsubscribe = subscribe(recording.push)
    const timer = setInterval(() => {
      const reason = recording.stopReason(performance.now())
      if (reason) {
        clearInterval(timer)
        void endByItself(reason)
      } else {
        void trySaving(recording.flush)
      }
    }, SAVE_EVERY_MS)

    return () => {
      unsubscribe()
      clearInterval(timer)
      finishRun(recording)
    }
  }, [recording, subscribe, finishRun])

  return { recording, start, stop: () => end() }
}
