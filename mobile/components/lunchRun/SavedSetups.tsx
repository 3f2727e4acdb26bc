import { format, parseISO } from 'date-fns'
import AppText from '@/components/ui/AppText'
import Panel from '@/components/ui/Panel'
import Row from '@/components/ui/Row'
import Tag from '@/components/ui/Tag'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import type { SavedSetup } from '@/services/ChallengeService'
import { stripText } from '@/utils/runText'

interface SavedSetupsProps {
  saved: SavedSetup[]
}

const SavedSetups = ({ saved }: SavedSetupsProps) => {
  const { unitSystem } = usePreferences()

  return (
    saved.length > 0 && (
      <Panel heading={t('LUNCH_SAVED_HEADING')}>
        {saved.map(({ date, stripM, provenRunId }) => (
          <Row key={date} accessible spread wrap>
            <AppText>
              {t('LUNCH_SAVED_ON', { day: format(parseISO(date), 'MMM d'), strip: stripText(stripM, unitSystem) })}
            </AppText>
            {provenRunId
              ? (
                  <Tag tone="success" icon="verified" label={t('LUNCH_PROVEN')} />
                )
              : (
                  <Tag label={t('LUNCH_UNPROVEN')} />
                )}
          </Row>
        ))}
      </Panel>
    )
  )
}

export default SavedSetups
