import { type FieldKey, GAMES, isTrusted, type Stock } from '@ctc/contract'
import { pick } from 'es-toolkit'
import { stockIn } from '../setup/figures'
import type { Capture, CarChoice, MergedReadout, ReadShot } from './types'
import { editField } from './merge'
import { SPECS } from './sheets'

type Offer = Partial<Record<FieldKey, string | number>>

/** The listed car's stock facts, if it surely has the PI and the drivetrain that it is sold with. */
export const stockOf = ({ listed, fields: { game, piValue, drivetrain } }: MergedReadout): Stock | undefined =>
  isTrusted(piValue) && isTrusted(drivetrain)
    ? (game ? [game.value] : [...GAMES].reverse())
        .map((each) => listed?.stock?.[each])
        .find((stock) => stock?.piValue === piValue?.value && stock?.drivetrain === drivetrain?.value)
    : undefined

/**
 * All that the lists know of a car that was picked by name, unless a tab's header shows it at another PI. Of a car that
 * both games sell, they know neither the player's game nor, until that is told, the PI.
 */
const offerByName = ({ listed, fields, pages }: MergedReadout, choice: CarChoice, isPiTyped: boolean): Offer => {
  const game = fields.game?.value ?? (listed?.games.length === 1 ? choice.game : undefined)
  const stock = choice.game && stockIn(listed, game ?? choice.game)
  if (!stock || (fields.piValue && !isPiTyped && fields.piValue.value !== stock.piValue)) {
    return {}
  }
  const gearCount = pages.includes('gearing') ? undefined : stock.gears ?? (stock.electric ? 1 : undefined)
  return { ...pick(stock, [...SPECS, 'drivetrain']), game, piValue: game && stock.piValue, gearCount }
}

/**
 * Fills in from the car lists what no photo shows and the player has not typed: for a car that was picked by name, and
 * for a stock car's Ratings view, which has no power or weight. A garage car at its own PI has its own.
 */
export const withStock = (
  readout: MergedReadout,
  stats: ReadShot<unknown>[],
  { owned, choice, edits }: Pick<Capture, 'owned' | 'choice' | 'edits'>,
): MergedReadout => {
  const lacksSpecs = stats.length > 0
    && stats.every((shot) => shot.readout.panel === 'ratings')
    && readout.fields.piValue?.value !== owned?.setup.car.piValue
  const offer: Offer = choice && !owned && stats.length === 0
    ? offerByName(readout, choice, edits.piValue !== undefined)
    : pick((lacksSpecs && stockOf(readout)) || {}, SPECS)
  return (Object.keys(offer) as FieldKey[])
    .filter((field) => !readout.fields[field] && edits[field]?.text === undefined)
    .reduce((filled, field) => editField(filled, field, offer[field]), readout)
}
