import { clamp } from 'es-toolkit'
import { aspectOf, type Box, grow, heightOf } from '@/reader/image/box'
import { CHANNELS, greyOf } from '@/reader/image/raster'
import type { Models } from '@/reader/ocr/models'
import { type Reading, type Step, toReading } from '@/reader/ocr/reading'
import type { Look, Screen } from '@/reader/screen'

const LINE_HEIGHT_PX = 48
const STEP_PX = 8
const MIN_WIDTH_PX = 32
const MAX_WIDTH_PX = 1280
const MIN_PROBABILITY = 0.001
/** Contrast is stretched to the full range, but a blank patch must not turn into noise. */
const MIN_CONTRAST = 40

/** Margins are in box heights; `stretch` widens the text. */
const LOOKS: Record<Look, { marginX: number, marginY: number, stretch: number, polarity: number }> = {
  skim: { marginX: 0.15, marginY: 0.1, stretch: 0.8, polarity: 1 },
  plain: { marginX: 0.25, marginY: 0.1, stretch: 1.15, polarity: 1 },
  second: { marginX: 0.35, marginY: 0.22, stretch: 1.45, polarity: -1 },
  wide: { marginX: 0.25, marginY: -0.1, stretch: 1.55, polarity: 1 },
}

/** The model was trained on Chinese too, and sometimes picks that script's twin of a mark. */
const TWINS: Record<string, string> = { '—': '-', '–': '-', '−': '-', 一: '-', '。': '°', '、': ',', '·': '.' }

const toPlanes = (grey: Float32Array, polarity: number) => {
  let darkest = 255
  let lightest = 0
  for (const value of grey) {
    darkest = Math.min(darkest, value)
    lightest = Math.max(lightest, value)
  }
  const gain = 2 * polarity / Math.max(MIN_CONTRAST, lightest - darkest)
  const plane = grey.map((value) => (value - (darkest + lightest) / 2) * gain)
  const planes = new Float32Array(plane.length * CHANNELS)
  for (let channel = 0; channel < CHANNELS; channel++) {
    planes.set(plane, channel * plane.length)
  }
  return planes
}

const toStep = (chances: Float32Array, alphabet: string[]): Step => {
  const step: Step = []
  for (let index = 0; index < chances.length; index++) {
    if (chances[index] >= MIN_PROBABILITY) {
      step.push([TWINS[alphabet[index]] ?? alphabet[index].normalize('NFKC'), chances[index]])
    }
  }
  return step.length ? step.sort((a, b) => b[1] - a[1]) : [['', 0]]
}

/** Reads the one line of text in a box. */
export const recogniseLine = async (
  { recogniser, alphabet }: Models,
  patch: Screen['patch'],
  box: Box,
  look: Look,
): Promise<Reading> => {
  const { marginX, marginY, stretch, polarity } = LOOKS[look]
  const span = grow(box, marginX * heightOf(box), marginY * heightOf(box))
  const wantedPx = Math.round(aspectOf(span) * stretch * LINE_HEIGHT_PX / STEP_PX) * STEP_PX
  const width = clamp(wantedPx, MIN_WIDTH_PX, MAX_WIDTH_PX)
  const chances = await recogniser.run(
    () => toPlanes(greyOf(patch(span, width, LINE_HEIGHT_PX)), polarity),
    width,
    LINE_HEIGHT_PX,
  )
  const steps = Array.from({ length: chances.length / alphabet.length }, (_, index) =>
    toStep(chances.subarray(index * alphabet.length, (index + 1) * alphabet.length), alphabet))
  return toReading(box, steps, span)
}
