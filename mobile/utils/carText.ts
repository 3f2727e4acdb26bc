import type { UnitSystem } from '@ctc/contract'
import type { GarageCar } from '@/database/tables/cars'
import { t } from '@/lang/i18n'
import { formatMeasure } from './measures'

type Figures = Pick<GarageCar, 'powerKw' | 'weightKg' | 'drivetrain'>

/** Power, weight and drivetrain on one line, which is what tells two builds of a model apart. */
export const figuresText = ({ powerKw, weightKg, drivetrain }: Figures, unitSystem: UnitSystem): string =>
  t('CAR_FIGURES', {
    power: formatMeasure(powerKw, 'power', unitSystem),
    weight: formatMeasure(weightKg, 'weight', unitSystem),
    drivetrain,
  })

/** What the player calls a car: their own name for it, or else the game's. */
export const carName = ({ nickname, gameCarName }: GarageCar): string => nickname ?? gameCarName

/** The same, with a number from the second car of that name on, in the order that they came into the garage. */
export const distinctName = (car: GarageCar, garage: GarageCar[]): string => {
  const name = carName(car)
  const earlier = garage.filter((other) => carName(other) === name && other.createdAt < car.createdAt)
  return earlier.length > 0 ? t('CAR_NUMBERED', { name, number: earlier.length + 1 }) : name
}
