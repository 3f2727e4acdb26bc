import { useState } from 'react'
import ActionButton from '@/components/ui/ActionButton'
import Notice from '@/components/ui/Notice'
import Prompt from '@/components/ui/Prompt'
import { useSaveToPlan } from '@/hooks/useProposal'
import { t } from '@/lang/i18n'
import * as ChallengeService from '@/services/ChallengeService'
import type { LunchDay, Win } from '@/services/ChallengeService'

interface SaveWinProps {
  day: LunchDay
  win: Win
}

/** The button that sends a win's gears to Setup, or the reason why they cannot go there. */
const SaveWin = ({ day: { plan, demo }, win }: SaveWinProps) => {
  const saveToPlan = useSaveToPlan(win.challenge.carId)
  const [asking, setAsking] = useState(false)
  if (ChallengeService.isKeptOut(win, plan)) {
    return <Notice icon="lock" message={t('LUNCH_KEPT')} />
  }

  const save = () => {
    setAsking(false)
    return saveToPlan(() => ChallengeService.saveSetup(win.challenge, win.gearing, win.timeMs, demo))
  }

  return (
    <>
      <ActionButton
        small
        label={t('LUNCH_SAVE')}
        onPress={() => ChallengeService.wouldReplace(win) ? setAsking(true) : save()}
      />
      {asking && (
        <Prompt
          title={t('LUNCH_REPLACE_QUESTION')}
          message={t('LUNCH_REPLACE_DETAIL')}
          confirmLabel={t('LUNCH_REPLACE')}
          onConfirm={save}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  )
}

export default SaveWin
