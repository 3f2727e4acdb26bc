import { clamp } from 'es-toolkit'
import { aspectOf, type Box, heightOf, holds, pointBox, widthOf } from '@/reader/image/box'
import { frameOf, type Photo, samplePhoto } from '@/reader/image/photo'
import { chain, invert, project, projectBox, turn } from '@/reader/image/projection'
import { type Plane, straighten } from '@/reader/image/straighten'
import { detectText } from '@/reader/ocr/detect'
import { focusWithin } from '@/reader/ocr/focus'
import type { Models } from '@/reader/ocr/models'
import type { Reading } from '@/reader/ocr/reading'
import { recogniseLine } from '@/reader/ocr/recognise'
import type { Finding, Screen } from '@/reader/screen'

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
  const findings: Finding[] = []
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
    placeInPhoto: (box) => {
      const { left, top, right, bottom } = projectBox(toPhoto, box)
      const { width, height } = photo.full
      const share = (px: number, side: number) => Number(clamp(px / side, 0, 1).toFixed(4))
      return [share(left, width), share(top, height), share(right, width), share(bottom, height)]
    },
    findings,
    note: (finding) => findings.push(finding),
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
  boxes.filter((box) => aspectOf(box) < 1 / WORD_ASPECT).length
  > boxes.filter((box) => aspectOf(box) > WORD_ASPECT).length

/** The mean probability of the characters of some words of middling length. The shortest boxes are often icons. */
const legibilityOf = async (screen: Screen, probes: number): Promise<number> => {
  const words = screen.boxes.filter((box) => aspectOf(box) > WORD_ASPECT).sort((a, b) => aspectOf(a) - aspectOf(b))
  const readings = await screen.read(words.slice(words.length / 3).slice(0, probes), 'skim')
  const characters = readings.flatMap((reading) => reading.characters)
  return characters.reduce((sum, { probability }) => sum + probability, 0) / Math.max(probes, characters.length)
}

/** A plane, and the text found on it. */
interface Sighting {
  plane: Plane
  screen: Screen
}

type Sight = (plane: Plane) => Promise<Sighting>

/** In a cluttered room the whole frame has detail, and the screen's text comes out too small. */
const closeIn = async (first: Sighting, photo: Photo, sight: Sight): Promise<Sighting> => {
  const { plane, screen } = first
  const focus = plane.content && focusWithin(plane.content, screen.boxes)
  if (!focus) {
    return first
  }
  const toPlane = invert(plane.toPhoto)
  const closer = await sight(straighten(photo, (x, y) => holds(focus, pointBox(...project(toPlane, x, y)))))
  const lost = screen.boxes.filter((box) => !holds(focus, box)).length
  return closer.screen.boxes.length >= screen.boxes.length + lost ? closer : first
}

const isUpsideDown = async (screen: Screen, turnedOver: Screen): Promise<boolean> => {
  if (await legibilityOf(screen, FIRST_PROBES) >= LEGIBLE) {
    return false
  }
  const flipped = { ...turnedOver, boxes: screen.boxes.map((box) => projectBox(turn(Math.PI), box)) }
  const [asItIs, otherWayUp] = await Promise.all([legibilityOf(screen, ALL_PROBES), legibilityOf(flipped, ALL_PROBES)])
  return otherWayUp > asItIs + CLEAR_LEAD
}

/**
 * Straightens a photo, turns it upright and detects its text. Once `signal` aborts, the screen refuses further work.
 */
export const openScreen = async (models: Models, photo: Photo, signal?: AbortSignal): Promise<Screen> => {
  const sight: Sight = async (plane) => {
    const view = viewOf(models, photo, plane, signal)
    const { content } = plane
    const boxes = content
      ? await view.findText(content, Math.min(MAX_DETECTION_ZOOM, zoomFor(content, DETECTION_PIXELS)))
      : []
    return { plane, screen: { ...view, boxes } }
  }
  const found = await closeIn(await sight(straighten(photo)), photo, sight)
  const { plane, screen } = isSideways(found.screen.boxes) ? await sight(turned(found.plane, 1)) : found
  const halfTurned = turned(plane, 2)
  return (await isUpsideDown(screen, viewOf(models, photo, halfTurned, signal)))
    ? (await sight(halfTurned)).screen
    : screen
}
