import { useMemo } from 'react'
import { searchCars } from '@ctc/cars'
import { type Candidate, type Game, isTrustedMatch, piClassOf, type UnitSystem } from '@ctc/contract'
import { compact } from 'es-toolkit'
import ChoiceRow from '@/components/ui/ChoiceRow'
import Field from '@/components/ui/Field'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import { printedOf } from '@/utils/fieldText'
import { formatMeasure } from '@/utils/measures'

/** Longer than any name in the game's lists. */
const NAME_MAX_LENGTH = 100

const MOST_SUGGESTIONS = 6

const gameOf = ({ games }: Candidate, usual: Game): Game => games.includes(usual) ? usual : games[0]

/** What tells one stock car from its namesakes. */
const stockText = (car: Candidate, usual: Game, unitSystem: UnitSystem): string => {
  const game = gameOf(car, usual)
  const { piValue, powerKw, drivetrain } = car.stock?.[game] ?? {}
  return compact([
    piValue && `${piClassOf(game, piValue)} ${piValue}`,
    powerKw && formatMeasure(powerKw, 'power', unitSystem),
    drivetrain,
    game !== usual && printedOf({ field: 'game', text: game }),
  ]).join(' · ')
}

interface CarSearchProps {
  text: string
  /** The one that the player most likely has. */
  game: Game
  /** Cars that are on offer already. */
  besides: Candidate[]
  help: string | undefined
  error: string | undefined
  autoFocus: boolean | undefined
  onType: (text: string) => void
  onPick: (car: Candidate, game: Game) => void
}

/** The name box, with the listed cars that its text may mean. */
const CarSearch = ({ text, game, besides, onType, onPick, ...field }: CarSearchProps) => {
  const { unitSystem } = usePreferences()
  const found = useMemo(() => searchCars(text, { game, limit: MOST_SUGGESTIONS }), [text, game])
  const pick = (car?: Candidate) => car && onPick(car, gameOf(car, game))

  return (
    <>
      <Field
        label={t('FIELD_NAME')}
        value={text}
        placeholder={t('CAR_NAME_EXAMPLE')}
        maxLength={NAME_MAX_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={onType}
        onSubmitEditing={() => pick(found.find(isTrustedMatch))}
        {...field}
      />
      {found.filter(({ carId }) => !besides.some((other) => other.carId === carId)).map((car) => (
        <ChoiceRow
          key={car.carId}
          label={car.label}
          detail={stockText(car, game, unitSystem)}
          checked={false}
          onPress={() => pick(car)}
        />
      ))}
    </>
  )
}

export default CarSearch
