import AppText from '@/components/ui/AppText'
import ChoiceRow from '@/components/ui/ChoiceRow'
import Field from '@/components/ui/Field'
import Panel from '@/components/ui/Panel'
import { colors } from '@/config/theme.config'
import type { OpenDraft } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import { percentOf } from '@/utils/fieldText'

/** Longer than any name in the game's lists. */
const NAME_MAX_LENGTH = 100

interface CarPanelProps {
  draft: OpenDraft
  strict: boolean
}

/** The best three matches, or a name of the player's own. */
const CarPanel = ({ draft: { review, stamp, change }, strict }: CarPanelProps) => {
  const { readout: { candidates, listed, fields }, typedName, choice, used } = review
  const error = strict && !listed && !typedName?.trim() ? t('CAR_NEEDED') : undefined
  // A typed name is kept while a listed car is chosen, for a player who changes their mind again.
  const lastName = choice?.typedName ?? fields.name?.value ?? ''
  const type = (name: string) => change({ choice: { typedName: name, ...stamp() } })

  return (
    <Panel heading={t('CAR_HEADING')}>
      {candidates.map((candidate) => (
        <ChoiceRow
          key={candidate.carId}
          label={candidate.label}
          detail={t('CAR_MATCH', { percent: percentOf(candidate.score) })}
          checked={candidate.carId === listed?.carId}
          onPress={() => change({ choice: { listed: candidate, typedName: lastName, ...stamp() } })}
        />
      ))}
      {candidates.length > 0 && (
        <ChoiceRow label={t('CAR_OTHER')} checked={typedName !== undefined} onPress={() => type(lastName)} />
      )}
      {typedName === undefined
        ? error && <AppText variant="caption" role="alert" color={colors.error}>{error}</AppText>
        : (
            <Field
              label={t('FIELD_NAME')}
              value={typedName}
              placeholder={t('CAR_NAME_EXAMPLE')}
              help={used.length > 0 && candidates.length === 0 ? t('CAR_NO_MATCH') : undefined}
              error={error}
              maxLength={NAME_MAX_LENGTH}
              autoCapitalize="words"
              returnKeyType="done"
              onChangeText={type}
            />
          )}
    </Panel>
  )
}

export default CarPanel
