import { type ReactNode, useState } from 'react'
import { type Game, isTrustedMatch } from '@ctc/contract'
import type { CarChoice } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import ChoiceRow from '@/components/ui/ChoiceRow'
import Panel from '@/components/ui/Panel'
import { colors } from '@/config/theme.config'
import type { OpenDraft } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import { percentOf } from '@/utils/fieldText'
import CarSearch from './CarSearch'

/** A name that fits several listed cars equally well, such as a model without its year, scores above this for each. */
const LIKELY_SCORE = 0.3

interface CarPanelProps {
  draft: OpenDraft
  /** That of the player's newest car. */
  usualGame: Game | undefined
  strict: boolean
  autoFocus: boolean | undefined
  children: ReactNode
}

/** The photo's best matches, a car picked from the lists, or a name of the player's own. */
const CarPanel = ({ draft, usualGame = 'fh6', strict, autoFocus, children }: CarPanelProps) => {
  const { readout: { candidates, listed, fields }, typedName, choice, used } = draft.review
  const [wantsFocus, setWantsFocus] = useState(autoFocus)
  const error = strict && !listed && !typedName?.trim() ? t('CAR_NEEDED') : undefined
  // A typed name is kept while a match is chosen, for a player who changes their mind again.
  const lastName = choice?.game ? '' : choice?.typedName ?? (listed ? '' : fields.name?.value ?? '')
  const choose = (chosen: Partial<CarChoice>) =>
    draft.change({ choice: { typedName: lastName, ...chosen, ...draft.stamp() } })
  const search = () => {
    setWantsFocus(true)
    choose({})
  }
  // Far-fetched matches are noise under a sure one, until the player turns that down.
  const matches = candidates.filter(({ score }) => choice ?? (score >= LIKELY_SCORE || !isTrustedMatch(candidates[0])))
  const help = used.length === 0 ? t('CAR_SEARCH_HELP') : t('CAR_NO_MATCH')

  return (
    <Panel heading={t('CAR_HEADING')}>
      {matches.map((match) => (
        <ChoiceRow
          key={match.carId}
          label={match.label}
          detail={t('CAR_MATCH', { percent: percentOf(match.score) })}
          checked={match.carId === listed?.carId}
          onPress={() => choose({ listed: match })}
        />
      ))}
      {listed && !matches.some(({ carId }) => carId === listed.carId) && (
        <ChoiceRow checked label={listed.label} onPress={() => {}} />
      )}
      {(listed ?? matches.length > 0) && (
        <ChoiceRow
          label={t(matches.length > 0 ? 'CAR_NONE' : 'CAR_OTHER')}
          checked={typedName !== undefined}
          onPress={search}
        />
      )}
      {typedName === undefined
        ? error && <AppText variant="caption" role="alert" color={colors.error}>{error}</AppText>
        : (
            <CarSearch
              text={typedName}
              game={fields.game?.value ?? usualGame}
              besides={matches}
              help={matches.length === 0 && !choice?.typedName ? help : undefined}
              error={error}
              autoFocus={wantsFocus}
              onType={(text) => choose({ typedName: text })}
              onPick={(car, game) => choose({ listed: car, game, typedName: car.label })}
            />
          )}
      {children}
    </Panel>
  )
}

export default CarPanel
