import type { ReactNode } from 'react'
import type { UnitSystem } from '@ctc/contract'
import type { RunSummary, Verdict } from '@ctc/telemetry'
import DeltaTag from '@/components/drive/DeltaTag'
import Stat from '@/components/drive/Stat'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Tag from '@/components/ui/Tag'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import type { JudgedReport } from '@/services/RunService'
import { formatMeasure } from '@/utils/measures'
import { drivenText, markOf, stripText, typeText } from '@/utils/runText'
import { formatTime } from '@/utils/times'

interface RunHeadlineProps {
  report: JudgedReport
  /** Stands beside the type. */
  children?: ReactNode
}

const mainFigure = ({ type, result }: Verdict, { maxDriftDeg, topSpeedMs }: RunSummary, unitSystem: UnitSystem) => {
  if (result) {
    return {
      label: type === 'lap' ? t('VERDICT_BEST_LAP') : stripText(result.distanceM, unitSystem),
      value: formatTime(result.timeMs),
    }
  }
  return type === 'drift'
    ? { label: t('VERDICT_MAX_ANGLE'), value: t('DEGREES', { angle: Math.round(maxDriftDeg) }) }
    : { label: t('VERDICT_TOP_SPEED'), value: formatMeasure(topSpeedMs, 'speed', unitSystem) }
}

/** A run's one figure, its type, and how its setup compares with the one before. */
const RunHeadline = ({ report, children }: RunHeadlineProps) => {
  const { run, verdict, summary, setup, record } = report
  const { unitSystem } = usePreferences()
  const mark = markOf(report)
  const change = record?.change

  return (
    <>
      <Inline>
        <Tag tone="accent" label={typeText(verdict.type)} />
        {mark && <Tag tone="caution" label={mark} />}
        {children}
      </Inline>
      <Stat main {...mainFigure(verdict, summary, unitSystem)} />
      <AppText variant="caption">{drivenText(run.startedAt, setup, unitSystem)}</AppText>
      {change && (
        <Inline wrap>
          <AppText variant="caption">
            {t('RECORD_COMPARED', { after: formatTime(change.afterMs), before: formatTime(change.beforeMs) })}
          </AppText>
          <DeltaTag {...change} />
        </Inline>
      )}
    </>
  )
}

export default RunHeadline
