import { GEAR_KEYS, type SliderKey, type TuningPage } from '@ctc/contract'
import { distance } from 'fastest-levenshtein'
import type { Box } from '@/reader/image/box'
import type { Reading } from '@/reader/ocr/reading'
import { likeness, skeletonOf } from '@/reader/ocr/words'
import type { Screen } from '@/reader/screen'

/** From this likeness up, text is taken to be the word. */
export const ALIKE = 0.65
/** A skim drops letters of a narrow font, but leaves the word at least this like itself. */
const NEARLY_ALIKE = 0.4
/** What each letter of a longer wording costs, so that "Rebound Damping" is nearly "Rebound" and a sentence is not. */
const EXTRA_LETTER = 0.012

/** A heading and the rows under it, each known by the words that tell it from the others. */
export interface Section {
  page: TuningPage
  names: string[]
  rows: { key: SliderKey, names: string[] }[]
  /** Whether its rows' labels are on no other page, so that they need no heading. */
  standsAlone?: boolean
}

const section = (page: TuningPage, names: string, rows: Partial<Record<SliderKey, string>>): Section => ({
  page,
  names: names.split('|'),
  rows: Object.entries(rows).map(([key, words]) => ({ key: key as SliderKey, names: words.split('|') })),
  standsAlone: page === 'gearing' || page === 'brakes',
})

const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th', '6th', '7th', '8th', '9th', '10th']
const GEARS = Object.fromEntries(GEAR_KEYS.map((key, index) => [key, `${ORDINALS[index]}|gear ${index + 1}`]))
const [ACCEL, DECEL] = ['acceleration|accel', 'deceleration|decel']

/** In the order that players describe, which only breaks ties. */
export const SECTIONS: Section[] = [
  section('tires', 'tire pressure|tyre pressure|pressure|tires|tyres', {
    tirePressureFront: 'front',
    tirePressureRear: 'rear',
  }),
  section('gearing', 'forward gears|gears|gearing|ratios', { finalDrive: 'final drive|final', ...GEARS }),
  section('alignment', 'camber', { camberFront: 'front', camberRear: 'rear' }),
  section('alignment', 'toe', { toeFront: 'front', toeRear: 'rear' }),
  section('alignment', 'caster', { caster: 'angle|caster|front' }),
  section('antiroll', 'antiroll bars|antiroll|roll bars|sway bars', { antirollFront: 'front', antirollRear: 'rear' }),
  section('springs', 'springs|spring', { springFront: 'front', springRear: 'rear' }),
  section('springs', 'ride height|height', { rideHeightFront: 'front', rideHeightRear: 'rear' }),
  section('damping', 'rebound', { reboundFront: 'front', reboundRear: 'rear' }),
  section('damping', 'bump|compression', { bumpFront: 'front', bumpRear: 'rear' }),
  section('aero', 'downforce|aero', { aeroFront: 'front', aeroRear: 'rear' }),
  section('brakes', 'braking force|brake|brake balance|balance', { brakeBalance: 'balance|bias' }),
  section('brakes', 'braking force|brake|brake pressure|pressure', { brakePressure: 'pressure' }),
  section('diff', 'front', { diffFrontAccel: ACCEL, diffFrontDecel: DECEL }),
  section('diff', 'rear', { diffRearAccel: ACCEL, diffRearDecel: DECEL }),
  section('diff', 'center|centre', { diffCenterBalance: 'balance|bias' }),
]

/** The count of gears and of driven axles varies, so two pages can lose rows with no sign of it. */
export const hasFixedRows = (page: TuningPage): boolean => page !== 'gearing' && page !== 'diff'

/** What each tab's title starts with. */
export const TAB_NAMES: Record<TuningPage, string[]> = {
  tires: ['tires', 'tyres'],
  gearing: ['gear'],
  alignment: ['alignment'],
  antiroll: ['antiroll'],
  springs: ['springs'],
  damping: ['damping', 'dampers'],
  aero: ['aero'],
  brakes: ['brake'],
  diff: ['differential', 'diff'],
}

/** Lines of the Performance and stats panels that are like a slider's words. */
const PANEL_LINES = [
  'Weight',
  'Braking Distance',
  'Acceleration & Speed',
  'Mech. Balance',
  'Aero Balance',
  'Aero Efficiency',
]

const VOCABULARY = [...new Set(SECTIONS.flatMap(({ names, rows }) => [...names, ...rows.flatMap((row) => row.names)]))]

/** How like the nearest of these names a label is, whole or by how it starts or ends. */
export const likenessTo = (text: string, names: string[]): number => {
  const read = skeletonOf(text)
  return Math.max(...names.map(skeletonOf).map((name) => {
    const whole = 1 - distance(read, name) / Math.max(read.length, name.length)
    const slips = Math.min(distance(read.slice(0, name.length), name), distance(read.slice(-name.length), name))
    // A short name turns up by chance in longer text, so there a slip counts for more.
    const part = 1 - slips / (name.length - 2) - EXTRA_LETTER * (read.length - name.length)
    return read.length > name.length ? Math.max(whole, part) : whole
  }))
}

/** How like the nearest heading or row's label, on any page, some text is. */
export const labelLikeness = (text: string): number => {
  const alike = likenessTo(text, VOCABULARY)
  return PANEL_LINES.some((line) => likeness(text, line) >= Math.max(ALIKE, alike)) ? 0 : alike
}

/** Whether the text is a heading or a row's label on some page. */
export const isLabel = (text: string): boolean => labelLikeness(text) >= ALIKE

/** Whether the text is this slider's own label. */
export const namesRow = (text: string, key: SliderKey): boolean =>
  SECTIONS.some(({ rows }) => rows.some((row) => row.key === key && likenessTo(text, row.names) >= ALIKE))

/** Skims boxes for known words, and looks properly at those that only come near one. */
export const skimFor = async (screen: Screen, boxes: Box[], likenessOf: (text: string) => number): Promise<Reading[]> =>
  Promise.all((await screen.read(boxes, 'skim')).map(async (skimmed) => {
    const alike = likenessOf(skimmed.text)
    return alike >= NEARLY_ALIKE && alike < ALIKE ? (await screen.read([skimmed.box]))[0] : skimmed
  }))
