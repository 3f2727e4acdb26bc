import { maxBy, range, sumBy } from 'es-toolkit'
import FFT from 'fft.js'
import { grow, pointBox } from '@/reader/image/box'
import type { Cell } from '@/reader/image/edges'
import type { Photo } from '@/reader/image/photo'
import { scale } from '@/reader/image/projection'
import { lightOf, warp } from '@/reader/image/raster'
import { evenSample } from '@/reader/numbers'

/** A shake is measured on this many squares of text, as if the photo had no more than this many pixels across. */
const TILES = 24
const TILE_PX = 64
const MEASURED_SIDE_PX = 2560
/** A shorter trail does little harm, and a longer one leaves nothing to save. */
const TRAIL_PX = { min: 4, max: 16 }
/** The print itself often makes dips as deep as the first, and hardly ever as deep as the second. */
const DIP = { possible: 0.04, certain: 0.1 }

/** How far the picture moved while the shutter was open, in pixels. */
export interface Trail {
  x: number
  y: number
}

const fft = new FFT(TILE_PX)
const WINDOW = range(TILE_PX).map((at) => Math.sin(Math.PI * (at + 0.5) / TILE_PX) ** 2)

/** The Fourier transform of each row of a tile of complex numbers, as a column. Twice over, it transforms the tile. */
const transformRows = (tile: Float64Array): Float64Array => {
  const turned = new Float64Array(tile.length)
  const line = new Float64Array(2 * TILE_PX)
  for (let row = 0; row < TILE_PX; row++) {
    fft.transform(line, tile.subarray(2 * row * TILE_PX, 2 * (row + 1) * TILE_PX))
    for (let column = 0; column < TILE_PX; column++) {
      turned[2 * (column * TILE_PX + row)] = line[2 * column]
      turned[2 * (column * TILE_PX + row) + 1] = line[2 * column + 1]
    }
  }
  return turned
}

const transform = (reals: Float32Array): Float64Array => {
  const tile = new Float64Array(2 * reals.length)
  reals.forEach((real, at) => tile[2 * at] = real)
  return transformRows(transformRows(tile))
}

/**
 * The transform of the log of the tiles' power. A trail wipes out every wave that fits it a whole number of times, and
 * that ripple in the spectrum makes a dip here, at the trail's own length and direction.
 */
const cepstrumOf = (tiles: Float32Array[]): (lag: Trail) => number => {
  const power = new Float32Array(TILE_PX ** 2)
  for (const light of tiles) {
    const waves = transform(light.map((one, at) => one * WINDOW[at % TILE_PX] * WINDOW[at / TILE_PX | 0]))
    power.forEach((total, at) => power[at] = total + waves[2 * at] ** 2 + waves[2 * at + 1] ** 2)
  }
  const cepstrum = transform(power.map(Math.log))
  return ({ x, y }) => cepstrum[2 * ((y & (TILE_PX - 1)) * TILE_PX + (x & (TILE_PX - 1)))] / power.length
}

/** A photo's likeliest trail, from its cells of text. Unless it is certain, only reading shows that it is real. */
export const findTrail = ({ full, overview }: Photo, text: Cell[]): Trail & { isCertain: boolean } | undefined => {
  const zoom = full.width / overview.width
  const stepPx = Math.max(1, Math.max(full.width, full.height) / MEASURED_SIDE_PX)
  const cepstrum = cepstrumOf(evenSample(text, TILES).map(({ x, y }) => {
    const region = grow(pointBox(Math.round(x * zoom), Math.round(y * zoom)), TILE_PX * stepPx / 2)
    return lightOf(warp(full, scale(1), region, TILE_PX, TILE_PX))
  }))
  const lagsAround = ({ x, y }: Trail, far: number): Trail[] =>
    range(-far, far + 1).flatMap((dx) => range(-far, far + 1).map((dy) => ({ x: x + dx, y: y + dy })))
  const dipAt = (lag: Trail) => Math.max(0, -cepstrum(lag)) ** 2
  const dips = lagsAround({ x: 0, y: 0 }, TRAIL_PX.max)
    .filter(({ x, y }) => y >= 0 && Math.hypot(x, y) >= TRAIL_PX.min)
    .map((lag) => lagsAround(lag, 1))
  const deepest = maxBy(dips, (dip) => sumBy(dip, dipAt)) ?? []
  const depth = sumBy(deepest, dipAt)
  const centre = (axis: keyof Trail) => stepPx * sumBy(deepest, (lag) => lag[axis] * dipAt(lag)) / depth
  const isCertain = depth >= DIP.certain ** 2
  const [x, y] = [centre('x'), centre('y')]
  return isCertain || (depth >= DIP.possible ** 2 && Math.hypot(x, y) >= TRAIL_PX.min) ? { x, y, isCertain } : undefined
}
