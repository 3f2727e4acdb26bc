import { useEffect, useState } from 'react'
import { millisecondsInSecond } from 'date-fns/constants'
import Tag from '@/components/ui/Tag'
import { t } from '@/lang/i18n'
import type { Recording } from '@/services/RecordingService'

const CHECK_EVERY_MS = 250

interface RunClockProps {
  recording: Recording
}

/** Shows that a run is being recorded, and how much of it there is. */
const RunClock = ({ recording }: RunClockProps) => {
  const [seconds, setSeconds] = useState<number>()

  useEffect(() => {
    const timer = setInterval(() => {
      const drivenMs = recording.drivenMs()
      setSeconds(drivenMs === undefined ? undefined : Math.floor(drivenMs / millisecondsInSecond))
    }, CHECK_EVERY_MS)
    return () => clearInterval(timer)
  }, [recording])

  return seconds === undefined
    ? <Tag tone="caution" icon="hourglass-empty" label={t('RUN_ARMED')} />
    : <Tag tone="error" icon="fiber-manual-record" label={t('RUN_RECORDING', { seconds })} />
}

export default RunClock
