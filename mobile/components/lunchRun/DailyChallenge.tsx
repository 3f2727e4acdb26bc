import { useEffect, useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import IconAction from '@/components/ui/IconAction'
import Screen from '@/components/ui/Screen'
import TabStrip from '@/components/ui/TabStrip'
import { useAttempt } from '@/hooks/useAttempt'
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

interface DailyChallengeProps {
  day: LunchDay
}

const DailyChallenge = ({ day }: DailyChallengeProps) => {
  const { challenge } = day
  const { terms } = challenge
  const navigation = useNavigation()
  const saveToPlan = useSaveToPlan(challenge.carId)
  const [tab, setTab] = useState<typeof TABS[number]>('GEARING')
  const form = useGearingForm(challenge.bestGearing ?? terms.gearbox.gearing)
  const attempt = useAttempt(terms, ({ status, timeMs, gearing }) => {
    if (status !== 'TIMED_OUT') {
      void trySaving(() => ChallengeService.recordAttempt(challenge, timeMs, gearing))
    }
  })
  const { outcome } = attempt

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
    if (wanted === 'GEARING' && (attempt.running || outcome)) {
      attempt.reset()
    }
    setTab(wanted)
  }

  const save = outcome && outcome.status !== 'TIMED_OUT' && terms.gearbox.open.length > 0
    ? () => saveToPlan(() => ChallengeService.saveSetup(challenge, outcome.gearing))
    : undefined

  const footer = tab === 'GEARING'
    ? <ActionButton label={t('LUNCH_TO_STRIP')} onPress={() => open('STRIP')} />
    : <StripControls attempt={attempt} gearing={form.gearing} onSave={save} />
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
          <SavedSetups saved={day.saved} />
        </>
      )}
      {tab === 'STRIP' && outcome && (
        <>
          <ResultCard terms={terms} outcome={outcome} savable={save !== undefined} />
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
