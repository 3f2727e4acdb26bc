import AppText from '@/components/ui/AppText'
import ChoiceRow from '@/components/ui/ChoiceRow'
import Field from '@/components/ui/Field'
import Panel from '@/components/ui/Panel'
import { colors } from '@/config/theme.config'
import type { CarChoosing } from '@/hooks/useCarChoice'
import { t } from '@/lang/i18n'
import { percentOf } from '@/utils/fieldText'

/** Longer than any name in the game's lists. */
const NAME_MAX_LENGTH = 100

interface CarPanelProps {
  choosing: CarChoosing
  /** Whether there was a photo to match. */
  matched: boolean
  strict: boolean
}

/** The best three matches, or a name of the player's own. */
const CarPanel = ({
  choosing: { candidates, chosen, typedName, identity, choose, type },
  matched,
  strict,
}: CarPanelProps) => {
  const error = strict && !identity ? t('CAR_NEEDED') : undefined

  return (
    <Panel heading={t('CAR_HEADING')}>
      {candidates.map((candidate) => (
        <ChoiceRow
          key={candidate.carId}
          label={candidate.label}
          detail={t('CAR_MATCH', { percent: percentOf(candidate.score) })}
          checked={candidate === chosen}
          onPress={() => choose(candidate)}
        />
      ))}
      {candidates.length > 0 && (
        <ChoiceRow label={t('CAR_OTHER')} checked={typedName !== undefined} onPress={() => type()} />
      )}
      {typedName === undefined
        ? (
            error && (
              <AppText variant="caption" role="alert" color={colors.error}>
                {error}
              </AppText>
            )
          )
        : (
            <Field
              label={t('FIELD_NAME')}
              value={typedName}
              placeholder={t('CAR_NAME_EXAMPLE')}
              help={matched && candidates.length === 0 ? t('CAR_NO_MATCH') : undefined}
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
