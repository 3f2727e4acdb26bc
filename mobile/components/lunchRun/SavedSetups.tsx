import { useNavigation } from '@react-navigation/native'
import { compact } from 'es-toolkit'
import LinkRow from '@/components/ui/LinkRow'
import Panel from '@/components/ui/Panel'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import type { SavedSetup } from '@/services/ChallengeService'
import { markOf, stripText } from '@/utils/runText'
import { formatDay, formatTime } from '@/utils/times'

interface SavedSetupsProps {
  carId: string
  saved: SavedSetup[]
}

const proofText = ({ virtualMs, provenRunId, provenMs }: SavedSetup) => provenRunId && provenMs
  ? t('LUNCH_PROVEN', { real: formatTime(provenMs), virtual: formatTime(virtualMs) })
  : t('LUNCH_UNPROVEN', { virtual: formatTime(virtualMs) })

/** Each opens its version, from where it can be put back. */
const SavedSetups = ({ carId, saved }: SavedSetupsProps) => {
  const navigation = useNavigation()
  const { unitSystem } = usePreferences()

  return saved.length > 0 && (
    <Panel heading={t('LUNCH_SAVED_HEADING')}>
      {saved.map((setup) => (
        <LinkRow
          key={setup.date}
          icon={setup.provenRunId ? 'verified' : 'schedule'}
          label={t('LUNCH_SAVED_ON', {
            day: formatDay(setup.date),
            strip: stripText(setup.stripM, unitSystem),
          })}
          detail={compact([proofText(setup), markOf(setup)]).join(' · ')}
          onPress={() => setup.savedSetupId
            ? navigation.navigate('Version', { carId, setupId: setup.savedSetupId })
            : navigation.navigate('Versions', { carId })}
        />
      ))}
    </Panel>
  )
}

export default SavedSetups
