import type { Reading } from '@/reader/ocr/reading'
import { isOneOf } from '@/reader/ocr/words'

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

const isForeign = ({ text, confidence }: Reading) =>
  (OTHER_SCRIPT.test(text) && confidence >= MIN_SCRIPT_CONFIDENCE)
  || CYRILLIC_LOOKALIKE.test(text)
  || isOneOf(text, FOREIGN_WORDS)

/** Whether some of a screen's words show that the game is not in English. */
export const areForeign = (words: Reading[]): boolean => words.filter(isForeign).length >= MIN_FOREIGN_WORDS
