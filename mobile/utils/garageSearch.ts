import { textKey } from '@ctc/tuning'
import { deburr } from 'es-toolkit'
import { t } from '@/lang/i18n'
import type { GarageListing } from '@/services/GarageService'

const wordsOf = (text: string): string[] => deburr(text).toLowerCase().split(/[\s\-.,'’#()/]+/)

/**
 * Whether each typed word starts a word on the car's card. It may run on into the next, so that "mx5" finds an MX-5,
 * and may start at a number, so that "86" finds a GR86.
 */
export const matchesSearch = ({ car, style }: GarageListing, search: string): boolean => {
  const card = [car.nickname, car.gameCarName, car.piClass, car.piValue, car.drivetrain, t(textKey('STYLE', style))]
  const words = wordsOf(card.join(' ').replace(/\d+/g, ' $&'))
  return wordsOf(search).every((typed) => words.some((_, index) => words.slice(index).join('').startsWith(typed)))
}
