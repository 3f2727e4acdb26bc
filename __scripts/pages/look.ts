import type { Random } from 'random-js'
import { type Palette, PALETTES } from './palettes'
import { randomWording, type Wording } from './tuning/wording'

/** Each is an `@fontsource` package, so that a page is the same on every machine. */
export const FONTS = ['barlow', 'barlow-condensed', 'titillium-web', 'archivo-narrow', 'oswald', 'lato'] as const

const STATS_SCREENS = ['garage', 'garage', 'garage', 'ratings', 'currentCar', 'upgradeShop', 'auction'] as const
const SIDES = ['left', 'right'] as const
const SCREEN_HEIGHTS_PX = [720, 900, 1080, 1080, 1440, 2160]

/** All that is unknown or a player's setting in how the pages are drawn. Lengths are on a 1920 × 1080 frame. */
export interface Look {
  screenHeightPx: number
  font: typeof FONTS[number]
  textSize: number
  capitals: boolean
  boldValues: boolean
  palette: Palette
  decimalMark: '.' | ','
  thousandsMark: ',' | '.' | ' ' | ''
  tireWord: 'Tire' | 'Tyre'
  statsScreen: typeof STATS_SCREENS[number]
  margin: number
  performanceWidth: number
  descriptionWidth: number
  rowHeight: number
  rowGap: number
  valueSide: typeof SIDES[number]
  padlockSide: typeof SIDES[number]
  unitPlace: 'heading' | 'value'
  /** `share` is of the row's width, and `valueGap` lies between the track and the room for the value. */
  track: { share: number, thickness: number, filled: boolean, valueGap: number }
  /** Without a knob, the track is always filled. */
  knob: 'ring' | 'disc' | 'bar' | 'none'
  marksDefault: boolean
  graph: {
    height: number
    lineWidth: number
    /** The axis numbers on solid bands, as in the older games. */
    banded: boolean
    selectedColour: string
    limiterColour: string
    /** Under the sliders where they leave room, and not under the description. */
    underSliders: boolean
  }
  wording: Wording
  padlock: 'solid' | 'keyhole' | 'ringed'
  /** Small hollow markers on some tracks, LB and RB on the tab strip, and an outline around the selected row. */
  hasTrimmings: boolean
  /** Whether the graph's speed axis has a number at its middle, as well as at its end. */
  numbersMidAxis: boolean
}

const randomNumberMarks = (random: Random): Pick<Look, 'decimalMark' | 'thousandsMark'> => random.bool(0.65)
  ? { decimalMark: '.', thousandsMark: random.pick([',', ',', ',', ''] as const) }
  : { decimalMark: ',', thousandsMark: random.pick(['.', ' '] as const) }

/** A look that a person could read, and that players' descriptions of the game allow. */
export const randomLook = (random: Random): Look => ({
  screenHeightPx: random.pick(SCREEN_HEIGHTS_PX),
  font: random.pick(FONTS),
  textSize: random.integer(22, 28),
  capitals: random.bool(0.4),
  boldValues: random.bool(),
  palette: random.pick(Object.values(PALETTES)),
  ...randomNumberMarks(random),
  tireWord: random.bool(0.7) ? 'Tire' : 'Tyre',
  statsScreen: random.pick(STATS_SCREENS),
  margin: random.integer(50, 120),
  performanceWidth: random.integer(330, 410),
  descriptionWidth: random.integer(380, 470),
  rowHeight: random.integer(46, 58),
  rowGap: random.integer(0, 5),
  valueSide: random.bool(0.7) ? 'right' : 'left',
  padlockSide: random.pick(SIDES),
  unitPlace: random.bool(0.75) ? 'heading' : 'value',
  track: {
    share: random.real(0.36, 0.48),
    thickness: random.integer(4, 10),
    filled: random.bool(),
    valueGap: random.integer(16, 36),
  },
  knob: random.pick(['ring', 'ring', 'disc', 'none', 'bar'] as const),
  marksDefault: random.bool(0.75),
  graph: {
    height: random.integer(190, 290),
    lineWidth: random.real(3, 5),
    banded: random.bool(0.25),
    selectedColour: random.pick(['#fa1e5a', '#fa1e5a', '#e0b400', '#19b4e0']),
    limiterColour: random.pick(['#fa1e5a', '#fa1e5a', '#e02020', '#ff7a1a']),
    underSliders: random.bool(0.4),
  },
  wording: randomWording(random),
  padlock: random.pick(['solid', 'solid', 'keyhole', 'ringed'] as const),
  hasTrimmings: random.bool(),
  numbersMidAxis: random.bool(0.7),
})

/** A number with the look's decimal and thousands marks. */
export const formatNumber = (look: Look, value: number, decimals = 0): string => value
  .toLocaleString('en-US', { minimumFractionDigits: decimals, maximumFractionDigits: decimals })
  .replace(/[,.]/g, (mark) => mark === '.' ? look.decimalMark : look.thousandsMark)
