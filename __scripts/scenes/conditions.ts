import type { Random } from 'random-js'

/** Dark bands along the sensor's rows. */
export interface Bands {
  /** The share of a pixel's level that they take away. They take about twice that of its light. */
  depth: number
  /** In screen heights. */
  period: number
  /** 1 for a sine wave, and more for steeper edges. */
  hardness: number
  /** From −1 to 1. Above 0, they are narrower than the gaps between them. */
  thinness: number
  slope: number
}

/** Where the phone is held, how the room is lit, and what the camera does with it. Light is linear. */
export interface Conditions {
  /** The photo's width. It is 4:3. */
  widthPx: number
  /** The share of the photo's width that the screen would take up from straight ahead. */
  fill: number
  /** The lens's focal length, in photo widths. A phone's main camera has about 0.75. */
  focal: number
  yawDeg: number
  pitchDeg: number
  rollDeg: number
  /** The point that the camera is aimed at, from the screen's centre, in screen widths. */
  aim: [x: number, y: number]
  /** The angle through which a curved screen bends from side to side, in radians. */
  bend: number
  /** The wall's brightness, where the screen's white is 1. */
  roomLight: number
  /** The screen's white as the sensor takes it. Above 1, pale colours burn out. */
  exposure: number
  /** The share of light that the lens scatters into a halo. */
  halo: number
  /** The brightness of a lamp's reflection. */
  glare: number
  moire: number
  defocusPx: number
  /** How far the picture moves while the shutter is open. */
  shakePx: number
  /** The noise at full brightness. */
  grain: number
  /** How many times the phone enlarges what the sensor saw. */
  digitalZoom: number
  /** What a flickering backlight lays over the screen. */
  bands?: Bands
}

/** The small picture that the app tries first. */
const SMALL = { widthPx: 1600, defocusPx: 0.6 }

const eitherWay = (random: Random, least: number, most: number) => random.real(least, most) * random.pick([-1, 1])

/** From the couch, with the lights on. Every other scene is a change to this one. */
const couch = (random: Random): Conditions => ({
  widthPx: 2560,
  fill: random.real(0.5, 0.75),
  focal: random.real(0.72, 0.8),
  yawDeg: eitherWay(random, 0, 12),
  pitchDeg: eitherWay(random, 0, 8),
  rollDeg: eitherWay(random, 0, 4),
  aim: [eitherWay(random, 0, 0.05), eitherWay(random, 0, 0.05)],
  bend: 0,
  roomLight: random.real(0.05, 0.3),
  exposure: random.real(0.8, 1.2),
  halo: 0,
  glare: random.real(0, 0.06),
  moire: random.real(0, 0.12),
  defocusPx: random.real(0.6, 1.1),
  shakePx: 0,
  grain: 0.015,
  digitalZoom: 1,
})

const CHANGES = {
  steady: (random) => ({
    ...SMALL,
    fill: random.real(0.8, 0.88),
    yawDeg: eitherWay(random, 0, 4),
    pitchDeg: eitherWay(random, 0, 3),
    rollDeg: eitherWay(random, 0, 2),
    aim: [0, 0],
  }),
  couch: () => ({}),
  sideSeat: (random) => ({ yawDeg: eitherWay(random, 25, 35), fill: random.real(0.5, 0.7) }),
  darkRoom: (random) => ({
    roomLight: random.real(0.002, 0.015),
    exposure: random.real(1.5, 2.4),
    halo: 0.03,
    glare: 0,
    grain: 0.03,
  }),
  shaken: (random) => ({ shakePx: random.real(4, 9), moire: 0 }),
  zoomed: (random) => {
    const digitalZoom = random.real(2, 3)
    return { digitalZoom, focal: 0.75 * digitalZoom, fill: random.real(0.7, 0.88), moire: 0, defocusPx: 0.65 }
  },
  // From an 1800R monitor of 27 inches to a 1000R one of 32.
  curved: (random) => ({ bend: random.real(0.33, 0.7), fill: random.real(0.65, 0.8) }),
  // From one text height to a quarter of the screen.
  flicker: (random) => ({
    ...SMALL,
    fill: random.real(0.7, 0.88),
    bands: {
      depth: random.real(0.1, 0.4),
      period: 0.02 * 12.5 ** random.real(0, 1),
      hardness: random.pick([1, 1, 3, 8]),
      thinness: random.real(0, 0.6),
      slope: eitherWay(random, 0, 0.03),
    },
  }),
} satisfies Record<string, (random: Random) => Partial<Conditions>>

export type SceneName = keyof typeof CHANGES
export const SCENE_NAMES = Object.keys(CHANGES) as SceneName[]

/** One of the many photos that a player might take in a scene. */
export const conditionsOf = (scene: SceneName, random: Random): Conditions =>
  ({ ...couch(random), ...CHANGES[scene](random) })
