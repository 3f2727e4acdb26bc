import { aspectOf, type Box, heightOf, widthOf } from '@/reader/image/box'
import { frameOf, type Photo, samplePhoto } from '@/reader/image/photo'
import { chain, invert, projectBox, turn } from '@/reader/image/projection'
import { type Plane, straighten } from '@/reader/image/straighten'
import { detectText } from '@/reader/ocr/detect'
import type { Models } from '@/reader/ocr/models'
import type { Reading } from '@/reader/ocr/reading'
import { recogniseLine } from '@/reader/ocr/recognise'
import type { Screen } from '@/reader/screen'

/** Enough for text that is 1.5% of the screen's height. */
const DETECTION_PIXELS = 960 * 544
/** The most that a closer look may take, which bounds the detector's memory. */
const MAX_DETECTION_PIXELS = 1216 * 704
const MAX_DETECTION_ZOOM = 1.5
const WORD_ASPECT = 2
/** A few words show that a photo is upright. Turning it over takes more, and a clear lead. */
const FIRST_PROBES = 3
const ALL_PROBES = 10
const CLEAR_LEAD = 0.05
/** Upright words score above this, and upside-down ones well below. */
const LEGIBLE = 0.88

const zoomFor = (region: Box, pixels: number) => Math.sqrt(pixels / (widthOf(region) * heightOf(region)))

/** A screen whose text is yet to be detected. */
const viewOf = (models: Models, photo: Photo, { toPhoto }: Plane, signal?: AbortSignal): Screen => {
  const readings = new Map<string, Promise<Reading>>()
  const patch: Screen['patch'] = (region, width, height) =>
    samplePhoto(photo, toPhoto, region, Math.max(1, Math.round(width)), Math.max(1, Math.round(height)))
  return {
    bounds: projectBox(invert(toPhoto), frameOf(photo)),
    boxes: [],
    patch,
    shows: (box) => {
      const { left, top, right, bottom } = projectBox(toPhoto, box)
      return left >= 0 && top >= 0 && right <= photo.full.width && bottom <= photo.full.height
    },
    findText: async (region, zoom) => {
      signal?.throwIfAborted()
      return detectText(models.detector, patch, region, Math.min(zoom, zoomFor(region, MAX_DETECTION_PIXELS)))
    },
    read: async (boxes, look = 'plain') => {
      signal?.throwIfAborted()
      return Promise.all(boxes.map(async (box) => {
        const key = [look, box.left, box.top, box.right, box.bottom].join()
        const reading = readings.get(key) ?? recogniseLine(models, patch, box, look)
        readings.set(key, reading)
        return { ...await reading, box }
      }))
    },
  }
}

const turned = ({ toPhoto, content }: Plane, quarters: number): Plane => ({
  toPhoto: chain(toPhoto, turn(quarters * Math.PI / 2)),
  content: content && projectBox(turn(-quarters * Math.PI / 2), content),
})

const isSideways = (boxes: Box[]) =>
  boxes.filter((box) => aspectOf(box) < 1 / WORD_ASPECT).length > boxes.filter((box) => aspectOf(box) > WORD_ASPECT).length

/** The mean probability of the characters of some words of middling length. The shortest boxes are often icons. */
const legibilityOf = async (screen: Screen, probes: number): Promise<number> => {
  const words = screen.boxes.filter((box) => aspectOf(box) > WORD_ASPECT).sort((a, b) => aspectOf(a) - aspectOf(b))
  const readings = await screen.read(words.slice(words.length / 3).slice(0, probes), 'skim')
  const characters = readings.flatMap((reading) => reading.characters)
  return characters.reduce((sum, { probability }) => sum + probability, 0) / Math.max(probes, characters.length)
}

/** Straightens a photo, turns it upright and detects its text. Once `signal` aborts, the screen refuses further work. */
export const openScreen = async (models: Models, photo: Photo, signal?: AbortSignal): Promise<Screen> => {
  const detect = async (plane: Plane): Promise<Screen> => {
    const view = viewOf(models, photo, plane, signal)
    const { content } = plane
    return content ? { ...view, boxes: await view.findText(content, Math.min(MAX_DETECTION_ZOOM, zoomFor(content, DETECTION_PIXELS))) } : view
  }
  let plane = straighten(photo)
  let screen = await detect(plane)
  if (isSideways(screen.boxes)) {
    plane = turned(plane, 1)
    screen = await detect(plane)
  }
  if (await legibilityOf(screen, FIRST_PROBES) >= LEGIBLE) {
    return screen
  }
  const flipped = { ...viewOf(models, photo, turned(plane, 2), signal), boxes: screen.boxes.map((box) => projectBox(turn(Math.PI), box)) }
  const [asItIs, turnedOver] = await Promise.all([legibilityOf(screen, ALL_PROBES), legibilityOf(flipped, ALL_PROBES)])
  return turnedOver > asItIs + CLEAR_LEAD ? detect(turned(plane, 2)) : screen
}
