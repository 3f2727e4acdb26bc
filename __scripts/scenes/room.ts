import type { Random } from 'random-js'
import { chain, type Projection, turn } from '@/reader/image/projection'
import { CHANNELS, type Raster } from '@/reader/image/raster'
import { clampFast } from '@/reader/numbers'
import type { Bands, Conditions } from './conditions'

/** Light is kept in 16 bits, with the screen's white here and room above it for glare. */
export const WHITE = 2 ** 15
/** In screen widths, as are all lengths here. */
const BEZEL = 0.012
const SHELF_GAP = 0.1
const BOOK_WIDTH = 0.13
/** What an LCD lets through where it should be black. */
const BLACK_LEVEL = 0.004
const WALL_TINT = [1, 0.85, 0.68]

const LINEAR = Float32Array.from({ length: 256 }, (_, level) => (level / 255) ** 2.2 + BLACK_LEVEL)

/** Turns a direction from the camera's axes into the screen's: x across it, y down it and z into it. */
const orientationOf = ({ yawDeg, pitchDeg, rollDeg }: Conditions): Projection => {
  const [yaw, pitch, roll] = [yawDeg, pitchDeg, rollDeg].map((degrees) => degrees * Math.PI / 180)
  const { cos, sin } = Math
  return chain(
    [cos(yaw), 0, sin(yaw), 0, 1, 0, -sin(yaw), 0, cos(yaw)],
    [1, 0, 0, 0, cos(pitch), -sin(pitch), 0, sin(pitch), cos(pitch)],
    turn(roll),
  )
}

/** The share of the screen's light that reaches a place on the sensor, which is given in screen heights. */
const throughBands = ({ depth, period, hardness, thinness, slope }: Bands, across: number, down: number): number => {
  const wave = hardness * (Math.sin(2 * Math.PI * (down + slope * across) / period) - thinness) + thinness
  return (1 - depth * (1 + clampFast(wave, -1, 1)) / 2) ** 2.2
}

/** Follows the ray through each pixel of a pinhole camera to the screen or the wall, and gives the light from there. */
export const traceRoom = (screen: Raster, conditions: Conditions, width: number, height: number, random: Random) => {
  const { focal, fill, aim, bend, roomLight, glare, moire, bands } = conditions
  const [a, b, c, d, e, f, g, h, i] = orientationOf(conditions)
  const distance = focal / fill
  const [eyeX, eyeY, eyeZ] = [aim[0] - distance * c, aim[1] - distance * f, -distance * i]
  const halfHeight = screen.height / screen.width / 2
  const screenHeight = 2 * halfHeight * fill
  const lamp = { x: random.real(-0.5, 0.5), y: random.real(-halfHeight, halfHeight), size: random.real(0.005, 0.04) }
  const fringe = { x: random.real(200, 900), y: random.real(-400, 400), twist: random.real(-400, 400) }
  const cast = [random.real(0.85, 1.05), 1, random.real(0.95, 1.2)]
  const books = Array.from({ length: 16 }, () => random.real(0.15, 0.6))
  const stride = screen.width * CHANNELS
  const { data } = screen
  const light = new Uint16Array(width * height * CHANNELS)

  const lightFromScreen = (x: number, y: number, to: number, lit: number) => {
    const column = (x + 0.5) * (screen.width - 1)
    const row = (y + halfHeight) / (2 * halfHeight) * (screen.height - 1)
    const partX = column - (column | 0)
    const partY = row - (row | 0)
    const shine = glare / (1 + ((x - lamp.x) ** 2 + (y - lamp.y) ** 2) / lamp.size) ** 2
    const ripple = moire * Math.sin(fringe.x * x + fringe.y * y + fringe.twist * x * y)
    for (let channel = 0, at = (row | 0) * stride + (column | 0) * CHANNELS; channel < CHANNELS; channel++, at++) {
      const upper = LINEAR[data[at]] * (1 - partX) + LINEAR[data[at + CHANNELS]] * partX
      const lower = LINEAR[data[at + stride]] * (1 - partX) + LINEAR[data[at + stride + CHANNELS]] * partX
      const tint = lit * cast[channel] * (channel === 1 ? 1 - ripple : 1 + ripple)
      light[to + channel] = WHITE * ((upper * (1 - partY) + lower * partY) * tint + shine)
    }
  }

  const lightFromRoom = (x: number, y: number, to: number) => {
    const isBezel = Math.abs(x) < 0.5 + BEZEL && Math.abs(y) < halfHeight + BEZEL
    const shade = isBezel ? 0.05 : y > halfHeight + SHELF_GAP ? books[Math.floor(x / BOOK_WIDTH) & 15] : 1
    for (let channel = 0; channel < CHANNELS; channel++) {
      light[to + channel] = WHITE * roomLight * shade * WALL_TINT[channel]
    }
  }

  for (let row = 0, to = 0; row < height; row++) {
    const down = (row - height / 2) / width
    for (let column = 0; column < width; column++, to += CHANNELS) {
      const across = (column - width / 2) / width
      const rayX = a * across + b * down + c * focal
      const rayY = d * across + e * down + f * focal
      const rayZ = g * across + h * down + i * focal
      const toWall = -eyeZ / rayZ
      // A curved screen is the parabola z = -bend x² / 2. This form of the root holds for a flat one too.
      const slope = rayZ + bend * eyeX * rayX
      const offset = eyeZ + bend * eyeX * eyeX / 2
      const toScreen = -2 * offset / (slope + Math.sqrt(slope * slope - 2 * bend * rayX * rayX * offset))
      const x = eyeX + toScreen * rayX
      const y = eyeY + toScreen * rayY
      if (Math.abs(x) < 0.5 && Math.abs(y) < halfHeight) {
        lightFromScreen(x, y, to, bands ? throughBands(bands, across / screenHeight, down / screenHeight) : 1)
      } else if (Math.abs(x) < 0.5 + BEZEL) {
        lightFromRoom(x, y, to)
      } else {
        lightFromRoom(eyeX + toWall * rayX, eyeY + toWall * rayY, to)
      }
    }
  }
  return light
}
