import { type Cause, CAUSE_MESSAGES, ReadoutError } from '@ctc/contract'
import { causeOfRefusal, isTextCut } from '@/reader/causes'
import { aspectOf, type Box, onSameLine } from '@/reader/image/box'
import type { Reading } from '@/reader/ocr/reading'
import { likeness } from '@/reader/ocr/words'
import type { Screen } from '@/reader/screen'

const SAME_WORD = 0.8
const MAX_WORD_ASPECT = 8
/** A refusal should not cost more than a reading. */
const MAX_WORDS = 40
const MIN_FOREIGN_WORDS = 3
const OTHER_SCRIPT = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]{2}/u
const MIN_SCRIPT_CONFIDENCE = 0.6

/** Words for power, weight, front, rear, tires, springs and so on, none of which is English too. */
const FOREIGN_WORDS = Object.values({
  german:
    'Leistung Drehmoment Gewicht Hubraum Vorne Hinten Reifen Getriebe Federn Dämpfung Bremse Beschreibung '
    + 'Beschleunigung Zurück Tempo',
  french: 'Puissance Poids Cylindrée Avant Arrière Pneus Ressorts Amortissement Freins Freinage Vitesse Retour',
  spanish:
    'Potencia Peso Cilindrada Delantero Trasero Neumáticos Llantas Muelles Resortes Frenos Frenado Velocidad '
    + 'Aceleración Atrás',
  italian: 'Potenza Coppia Anteriore Posteriore Gomme Molle Freni Frenata Velocità Indietro Descrizione',
  portuguese: 'Dianteira Traseira Molas Freios Frenagem Voltar Descrição',
  polish: 'Moc Masa Przód Tył Opony Sprężyny Hamulce Prędkość Wstecz',
  dutch: 'Vermogen Koppel Achter Banden Veren Remmen Snelheid Terug',
}).flatMap((words) => words.split(' '))

/** The recogniser knows no Cyrillic, and gives it as Latin lookalikes with capitals in mid-word: "MouHocTb". */
const CYRILLIC_LOOKALIKE = /[a-z][HTBMKN]{1,2}[a-z]{0,3}[HTBMKN]|[a-z][HT]b/

/** Forza Motorsport's tuning screens have Horizon's headings, under this title and beside these tabs. */
const MOTORSPORT_WORDS = ['Tune Setup', 'Suspension Geometry', 'Steering Wheel']
/** Horizon's title is shorter, and the other's has its line to itself, but for an icon. */
const TITLE_ASPECT = { min: 3, max: 16 }
/** Horizon's own tabs are nearly all shorter, and so need no reading. */
const MIN_TAB_ASPECT = 6
const MIN_TABS = 6

const isForeign = ({ text, confidence }: Reading) =>
  (OTHER_SCRIPT.test(text) && confidence >= MIN_SCRIPT_CONFIDENCE)
  || CYRILLIC_LOOKALIKE.test(text)
  || FOREIGN_WORDS.some((word) => likeness(text, word) >= SAME_WORD)

const isMotorsport = ({ text }: Reading) => MOTORSPORT_WORDS.some((word) => likeness(text, word) >= SAME_WORD)

const motorsportRefusal = () => new ReadoutError(
  'UNKNOWN_PAGE',
  'This is a Forza Motorsport screen. The tunes are for Forza Horizon 5 and 6, so photograph one of those.',
)

/** A spoiled photo may be of the wrong screen as well, and nothing can tell. */
export const spoiledRefusal = (cause: Cause): ReadoutError => new ReadoutError(
  'UNKNOWN_PAGE',
  `${CAUSE_MESSAGES[cause]} It must show a car's stats or a tab of the Tune menu.`,
  cause,
)

/** Why a screen that is none of the ten pages was refused. Garbled words look foreign, so the pixels come first. */
export const refusalOf = async (screen: Screen): Promise<ReadoutError> => {
  const cause = causeOfRefusal(screen)
  if (cause) {
    return spoiledRefusal(cause)
  }
  const words = await screen.read(
    screen.boxes.filter((box) => aspectOf(box) < MAX_WORD_ASPECT).slice(0, MAX_WORDS),
    'skim',
  )
  if (words.some(isMotorsport)) {
    return motorsportRefusal()
  }
  if (words.filter(isForeign).length >= MIN_FOREIGN_WORDS) {
    return new ReadoutError(
      'UNSUPPORTED_LANGUAGE',
      'The game\'s menus are not in English. Switch the game to English for the photos, or type the values.',
    )
  }
  if (isTextCut(screen)) {
    return spoiledRefusal('cutOff')
  }
  return new ReadoutError(
    'UNKNOWN_PAGE',
    words.length
      ? 'This is not a car\'s stats or a tab of the Tune menu in English. '
      + 'Open one of those, fill the frame with the screen, and try again.'
      : 'No text was found in the photo. Point the camera at the game\'s screen, hold still, and try again.',
  )
}

/** Throws if the title or the tabs above a page's sliders are Forza Motorsport's, whose cars and ranges differ. */
export const refuseMotorsport = async (screen: Screen, sliders: Box) => {
  const above = screen.boxes.filter((box) => box.bottom < sliders.top)
  const isSuspect = (box: Box) => {
    const onItsLine = above.filter((other) => onSameLine(box, other)).length
    return (
      aspectOf(box) < TITLE_ASPECT.max
      && (onItsLine <= 2 ? aspectOf(box) > TITLE_ASPECT.min : onItsLine >= MIN_TABS && aspectOf(box) > MIN_TAB_ASPECT)
    )
  }
  if ((await screen.read(above.filter(isSuspect), 'skim')).some(isMotorsport)) {
    throw motorsportRefusal()
  }
}
