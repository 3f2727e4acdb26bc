import { clamp } from 'es-toolkit'
import { aspectOf, type Box, grow, heightOf, widthOf } from '@/reader/image/box'
import { refocusing } from '@/reader/image/deblur'
import { CHANNELS, lightOf, type Raster } from '@/reader/image/raster'
import { clampFast, smooth } from '@/reader/numbers'
import type { Models } from '@/reader/ocr/models'
import { type Reading, type Step, toReading } from '@/reader/ocr/reading'
import type { Look, Screen } from '@/reader/screen'

const STEP_PX = 8
const STROKE_PX = 4
const MIN_WIDTH_PX = 32
const MAX_WIDTH_PX = 1280
/** Contrast is stretched, but a blank patch must not turn into noise. */
const MIN_CONTRAST = 0.025

interface Treatment {
  /** The line's height in pixels. Time follows its area. */
  rows: 32 | 48
  /** In box heights. */
  marginX: number
  marginY: number
  /** Widens the text. */
  stretch: number
  /** The share of the network's range that the print spans. A negative one inverts it. */
  contrast: number
  /** Only for the later looks, since it can invent strokes. */
  sharpening: number
  /** How much blur to undo. */
  defocus?: number
  /** Undoes a shake the other way, so that a digit which one way invents is disputed. */
  isRough?: boolean
}

const LOOKS: Record<Look, Treatment> = {
  skim: { rows: 32, marginX: 0.15, marginY: 0.05, stretch: 1.5, contrast: 0.8, sharpening: 0 },
  plain: { rows: 48, marginX: 0.2, marginY: 0.05, stretch: 1.3, contrast: 0.8, sharpening: 0 },
  second: { rows: 48, marginX: 0.3, marginY: 0.18, stretch: 1.45, contrast: -1, sharpening: 1.5, isRough: true },
  wide: { rows: 48, marginX: 0.2, marginY: -0.05, stretch: 1.6, contrast: 0.8, sharpening: 1 },
  asTaken: { rows: 48, marginX: 0.3, marginY: 0.18, stretch: 1.3, contrast: 0.8, sharpening: 0 },
  soft: { rows: 48, marginX: 0.3, marginY: 0.2, stretch: 1.25, contrast: 1, sharpening: 0, defocus: 5 },
  softer: { rows: 48, marginX: 0.3, marginY: 0.2, stretch: 1.25, contrast: 1, sharpening: 0, defocus: 8 },
}

/** The model was trained on Chinese too, and sometimes picks that script's twin of a mark. */
const TWINS: Record<string, string> = { '—': '-', '–': '-', '−': '-', 一: '-', '。': '°', '、': ',', '·': '.' }

/** An unsharp mask about as wide as a stroke, which brings back a blurred point or minus. */
const sharpened = (grey: Float32Array, width: number, amount: number): Float32Array => {
  const across = smooth(grey, STROKE_PX)
  const around = (at: number, rows: number) => across[at + rows * width] ?? across[at]
  return grey.map((value, at) =>
    value + amount * (value - (around(at, -STROKE_PX) + across[at] + around(at, STROKE_PX)) / 3))
}

/**
 * Stretches the contrast of what lies inside the margins, which may take in the edge of a darker or brighter bar.
 * The network is shown light and not levels, in which blur would fatten pale print and thin dark print.
 */
const toPlanes = (patch: Raster, inset: { x: number, y: number }, look: Look) => {
  const { contrast, sharpening } = LOOKS[look]
  const grey = sharpening ? sharpened(lightOf(patch), patch.width, sharpening) : lightOf(patch)
  let darkest = 1
  let lightest = 0
  for (let y = inset.y; y < patch.height - inset.y; y++) {
    for (let at = y * patch.width + inset.x; at < (y + 1) * patch.width - inset.x; at++) {
      darkest = Math.min(darkest, grey[at])
      lightest = Math.max(lightest, grey[at])
    }
  }
  const gain = 2 / Math.max(MIN_CONTRAST, lightest - darkest)
  const planes = new Float32Array(grey.length * CHANNELS)
  for (let at = 0; at < grey.length; at++) {
    planes[at] = contrast * clampFast((grey[at] - (darkest + lightest) / 2) * gain, -1, 1)
  }
  for (let channel = 1; channel < CHANNELS; channel++) {
    planes.copyWithin(channel * grey.length, 0, grey.length)
  }
  return planes
}

const toSteps = (chances: Float32Array, alphabet: string[], count: number): Step[] => {
  const steps = Array.from({ length: count }, (): Step => [])
  for (let at = 0; at < chances.length; at += 2) {
    const character = alphabet[chances[at] % alphabet.length]
    steps[Math.floor(chances[at] / alphabet.length)].push([
      TWINS[character] ?? character.normalize('NFKC'),
      chances[at + 1],
    ])
  }
  return steps.map((step) => step.length ? step.sort((a, b) => b[1] - a[1]) : [['', 0]])
}

/** Reads the one line of text in a box. */
export const recogniseLine = async (
  { recogniser, alphabet }: Models,
  print: Screen['print'],
  box: Box,
  look: Look,
): Promise<Reading> => {
  const { rows, marginX, marginY, stretch, defocus, isRough } = LOOKS[look]
  const span = grow(box, marginX * heightOf(box), marginY * heightOf(box))
  const wantedPx = Math.round(aspectOf(span) * stretch * rows / STEP_PX) * STEP_PX
  const width = clamp(wantedPx, MIN_WIDTH_PX, MAX_WIDTH_PX)
  const inset = {
    x: Math.round(width * (box.left - span.left) / widthOf(span)),
    y: Math.round(rows * Math.max(0, box.top - span.top) / heightOf(span)),
  }
  const sample: Screen['print'] = defocus ? refocusing(print, defocus) : print
  const draw = () => toPlanes(sample(span, width, rows, isRough), inset, look)
  const chances = await recogniser.run(draw, width, rows)
  return toReading(box, toSteps(chances, alphabet, width / STEP_PX), span)
}
