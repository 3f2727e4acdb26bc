import { useEffect, useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { isEqual } from 'es-toolkit'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import IconAction from '@/components/ui/IconAction'
import Prompt from '@/components/ui/Prompt'
import Screen from '@/components/ui/Screen'
import TabStrip from '@/components/ui/TabStrip'
import { type Outcome, useAttempt } from '@/hooks/useAttempt'
import { useGearingForm } from '@/hooks/useGearingForm'
import { useSaveToPlan } from '@/hooks/useProposal'
import { t } from '@/lang/i18n'
import * as ChallengeService from '@/services/ChallengeService'
import type { LunchDay } from '@/services/ChallengeService'
import { complain, trySaving } from '@/utils/toasts'
import ChallengeCard from './ChallengeCard'
import GearingEditor from './GearingEditor'
import ResultCard from './ResultCard'
import SavedSetups from './SavedSetups'
import StripControls from './StripControls'
import StripView from './StripView'

const TABS = ['GEARING', 'STRIP'] as const

type PlayedPass = Pick<Outcome, 'gearing' | 'timeMs'>

interface DailyChallengeProps {
  day: LunchDay
  /** The phone's date, which is past the challenge's once midnight has come. */
  today: string
  /** Asks to stay on a date, or with none to follow the phone's again. */
  onHoldDate: (date?: string) => void
}

const DailyChallenge = ({ day, today, onHoldDate }: DailyChallengeProps) => {
  const { challenge } = day
  const { carId, date, terms, bestMs, bestGearing } = challenge
  const navigation = useNavigation()
  const saveToPlan = useSaveToPlan(carId)
  const [tab, setTab] = useState<typeof TABS[number]>('GEARING')
  const [finishedOn, setFinishedOn] = useState(date)
  const [replacing, setReplacing] = useState<PlayedPass>()
  const form = useGearingForm(bestGearing ?? terms.gearbox.gearing)
  const attempt = useAttempt(terms, ({ status, timeMs, gearing }) => {
    setFinishedOn(today)
    if (status !== 'TIMED_OUT') {
      void trySaving(() => ChallengeService.recordAttempt(challenge, timeMs, gearing))
    }
  })
  const { outcome } = attempt

  // A pass that midnight falls in is finished, and its result shown, before the new day begins.
  const holdsDate = attempt.running || (outcome !== undefined && tab === 'STRIP' && finishedOn !== date)
  useEffect(() => onHoldDate(holdsDate ? date : undefined), [holdsDate, date, onHoldDate])

  // Sideways, the controls would cover the gauges. On an iPhone, sliding the throttle to the right would also swipe the
  // screen away.
  useEffect(
    () => navigation.setOptions({ orientation: 'portrait', gestureEnabled: tab !== 'STRIP' }),
    [navigation, tab],
  )

  const open = (wanted: typeof tab) => {
    if (Object.keys(form.errors).length > 0) {
      complain(t('LUNCH_FIX_GEARING'))
      return
    }
    if (wanted !== tab && (attempt.running || (outcome && !isEqual(outcome.gearing, form.gearing)))) {
      attempt.reset()
    }
    setTab(wanted)
  }

  const save = ({ gearing, timeMs }: PlayedPass) => {
    setReplacing(undefined)
    return saveToPlan(() => ChallengeService.saveSetup(challenge, gearing, timeMs))
  }
  const hasGearsToSave = terms.gearbox.open.length > 0
  // The day starts on poor gears on purpose, so only a winning pass is worth setting in the game.
  const saverOf = (pass: PlayedPass) => hasGearsToSave && pass.timeMs <= terms.targetMs
    ? () => ChallengeService.wouldReplace(challenge, pass.gearing) ? setReplacing(pass) : save(pass)
    : undefined
  const saveOutcome = outcome && outcome.status !== 'TIMED_OUT' ? saverOf(outcome) : undefined
  const saveBest = bestMs && bestGearing && !isEqual(bestGearing, challenge.saved?.gearing)
    ? saverOf({ gearing: bestGearing, timeMs: bestMs })
    : undefined

  const footer = tab === 'GEARING'
    ? <ActionButton label={t('LUNCH_TO_STRIP')} onPress={() => open('STRIP')} />
    : <StripControls attempt={attempt} gearing={form.gearing} onSave={saveOutcome} />
  const callOff = attempt.running && <IconAction icon="replay" label={t('LUNCH_CALL_OFF')} onPress={attempt.reset} />
  const tabs = (
    <TabStrip tabs={TABS.map((key) => ({ key, label: t(`LUNCH_TAB_${key}`) }))} selected={tab} onSelect={open} />
  )

  return (
    <Screen title={t('LUNCH_RUN')} actions={callOff} subheader={tabs} scrollKey={tab} footer={footer}>
      {tab === 'GEARING' && (
        <>
          <ChallengeCard day={day} onSaveBest={saveBest} />
          <GearingEditor terms={terms} form={form} />
          <SavedSetups carId={carId} saved={day.saved} />
        </>
      )}
      {tab === 'STRIP' && outcome && (
        <>
          <ResultCard terms={terms} outcome={outcome} hasGearsToSave={hasGearsToSave} />
          <ChallengeCard day={day} />
        </>
      )}
      {tab === 'STRIP' && !outcome && (
        <>
          <StripView terms={terms} gauges={attempt.gauges} />
          <AppText variant="caption">{t('LUNCH_HOW')}</AppText>
        </>
      )}
      {replacing && (
        <Prompt
          title={t('LUNCH_REPLACE_QUESTION')}
          message={t('LUNCH_REPLACE_DETAIL')}
          confirmLabel={t('LUNCH_REPLACE')}
          onConfirm={() => save(replacing)}
          onCancel={() => setReplacing(undefined)}
        />
      )}
    </Screen>
  )
}

export default DailyChallenge
