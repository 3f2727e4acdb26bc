import { Fragment } from 'react'
import AppText from '@/components/ui/AppText'
import Panel from '@/components/ui/Panel'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import type { LunchDay } from '@/services/ChallengeService'
import { stripText } from '@/utils/runText'
import { formatDay, formatTime } from '@/utils/times'
import SaveWin from './SaveWin'

interface UnsavedWinsProps {
  day: LunchDay
}

const UnsavedWins = ({ day }: UnsavedWinsProps) => {
  const { unitSystem } = usePreferences()

  return day.unsaved.length > 0 && (
    <Panel heading={t('LUNCH_UNSAVED_HEADING', { count: day.unsaved.length })}>
      {day.unsaved.map((win) => (
        <Fragment key={win.challenge.date}>
          <AppText>
            {t('LUNCH_WON_ON', {
              day: formatDay(win.challenge.date),
              strip: stripText(win.challenge.terms.stripM, unitSystem),
              time: formatTime(win.timeMs),
            })}
          </AppText>
          <SaveWin day={day} win={win} />
        </Fragment>
      ))}
    </Panel>
  )
}

export default UnsavedWins
