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
import { stripText, typeText } from '@/utils/runText'
import { formatMoment, formatTime } from '@/utils/times'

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
const RunHeadline = ({ report: { run, verdict, summary, setup, record }, children }: RunHeadlineProps) => {
  const { unitSystem } = usePreferences()

  return (
    <>
      <Inline>
        <Tag tone="accent" label={typeText(verdict.type)} />
        {run.demo && <Tag tone="caution" label={t('DEMO_TAG')} />}
        {children}
      </Inline>
      <Stat main {...mainFigure(verdict, summary, unitSystem)} />
      {record?.deltaMs !== undefined && (
        <Inline wrap>
          <AppText variant="caption">{t('RECORD_LAST_CHANGE')}</AppText>
          <DeltaTag deltaMs={record.deltaMs} />
        </Inline>
      )}
      <AppText variant="caption">
        {t('VERDICT_DRIVEN', { when: formatMoment(run.startedAt), version: setup.version })}
      </AppText>
    </>
  )
}

export default RunHeadline
