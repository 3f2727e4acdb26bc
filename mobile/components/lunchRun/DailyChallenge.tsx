import { useEffect, useState } from 'react'
import { isWorthSaving } from '@ctc/telemetry'
import { useNavigation } from '@react-navigation/native'
import { isEqual } from 'es-toolkit'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import IconAction from '@/components/ui/IconAction'
import Screen from '@/components/ui/Screen'
import TabStrip from '@/components/ui/TabStrip'
import { useAttempt } from '@/hooks/useAttempt'
import { useGearingForm } from '@/hooks/useGearingForm'
import { t } from '@/lang/i18n'
import * as ChallengeService from '@/services/ChallengeService'
import type { LunchDay } from '@/services/ChallengeService'
import { trySaving } from '@/utils/toasts'
import ChallengeCard from './ChallengeCard'
import GearingEditor from './GearingEditor'
import ResultCard from './ResultCard'
import SavedSetups from './SavedSetups'
import SaveWin from './SaveWin'
import StripControls from './StripControls'
import StripView from './StripView'
import UnsavedWins from './UnsavedWins'

const TABS = ['GEARING', 'STRIP'] as const

interface DailyChallengeProps {
  day: LunchDay
  /** Asks to stay on a date, or with none to follow the phone's again. */
  onHoldDate: (date?: string) => void
}

const DailyChallenge = ({ day, onHoldDate }: DailyChallengeProps) => {
  const { challenge } = day
  const { carId, date, terms, bestGearing } = challenge
  const navigation = useNavigation()
  const [tab, setTab] = useState<typeof TABS[number]>('GEARING')
  const form = useGearingForm(bestGearing ?? terms.gearbox.gearing)
  const attempt = useAttempt(terms, ({ status, timeMs, gearing }) => {
    if (status !== 'TIMED_OUT') {
      void trySaving(() => ChallengeService.recordAttempt(challenge, timeMs, gearing))
    }
  })
  const { outcome } = attempt

  // Midnight takes neither a pass nor its result off the screen.
  const holdsDate = attempt.running || (outcome !== undefined && tab === 'STRIP')
  useEffect(() => onHoldDate(holdsDate ? date : undefined), [holdsDate, date, onHoldDate])

  // Sideways, the controls would cover the gauges. On an iPhone, sliding the throttle to the right would also swipe the
  // screen away.
  useEffect(
    () => navigation.setOptions({ orientation: 'portrait', gestureEnabled: tab !== 'STRIP' }),
    [navigation, tab],
  )

  const hasErrors = Object.keys(form.errors).length > 0
  const open = (wanted: typeof tab) => {
    if (hasErrors) {
      return
    }
    if (wanted !== tab && (attempt.running || (outcome && !isEqual(outcome.gearing, form.gearing)))) {
      attempt.reset()
    }
    setTab(wanted)
  }

  const win = outcome && isWorthSaving(terms, outcome.timeMs) && { ...outcome, challenge }
  const footer = tab === 'GEARING'
    ? (
        <ActionButton
          label={t('LUNCH_TO_STRIP')}
          detail={hasErrors ? t('LUNCH_FIX_GEARING') : undefined}
          onPress={() => open('STRIP')}
        />
      )
    : <StripControls attempt={attempt} gearing={form.gearing} saving={win && <SaveWin day={day} win={win} />} />
  const callOff = attempt.running && <IconAction icon="replay" label={t('LUNCH_CALL_OFF')} onPress={attempt.reset} />
  const tabs = (
    <TabStrip tabs={TABS.map((key) => ({ key, label: t(`LUNCH_TAB_${key}`) }))} selected={tab} onSelect={open} />
  )

  return (
    <Screen title={t('LUNCH_RUN')} actions={callOff} subheader={tabs} scrollKey={tab} footer={footer}>
      {tab === 'GEARING' && (
        <>
          <ChallengeCard day={day} />
          <GearingEditor terms={terms} form={form} />
          <UnsavedWins day={day} />
          <SavedSetups carId={carId} saved={day.saved} />
        </>
      )}
      {tab === 'STRIP' && outcome && (
        <>
          <ResultCard terms={terms} outcome={outcome} />
          <ChallengeCard day={day} />
        </>
      )}
      {tab === 'STRIP' && !outcome && (
        <>
          <StripView terms={terms} gauges={attempt.gauges} />
          <AppText variant="caption">{t('LUNCH_HOW')}</AppText>
        </>
      )}
    </Screen>
  )
}

export default DailyChallenge
