import { GAMES, isTrusted, SLIDERS, type Stock } from '@ctc/contract'
import type { CaptureReview, MergedReadout } from './types'
import { slidersShown } from './sheets'

/** The listed car's stock facts, if it surely has the PI and the drivetrain that it is sold with. */
export const stockOf = ({ listed, fields: { game, piValue, drivetrain } }: MergedReadout): Stock | undefined =>
  isTrusted(piValue) && isTrusted(drivetrain)
    ? (game ? [game.value] : [...GAMES].reverse())
        .map((each) => listed?.stock?.[each])
        .find((stock) => stock?.piValue === piValue?.value && stock?.drivetrain === drivetrain?.value)
    : undefined

/** Whether a car still lacks the parts that open its tabs. Tire pressure needs no part, so it says nothing. */
export const partsFirstOf = (readout: MergedReadout): CaptureReview['partsFirst'] => {
  if (stockOf(readout)) {
    return 'stock'
  }
  const isOpen = slidersShown(readout).some((field) => readout.fields[field] && SLIDERS[field].page !== 'tires')
  return readout.locked.length > 0 && !isOpen ? 'padlocks' : undefined
}
