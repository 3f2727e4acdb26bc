import { setImmediate } from 'node:timers/promises'
import { clamp, intersectionBy } from 'es-toolkit'
import { findBands, removeBands } from '@/reader/image/bands'
import { areaOf, type Box, grow, heightOf, holds, pointBox, widthOf } from '@/reader/image/box'
import { sampleUnshaken } from '@/reader/image/deblur'
import { type Cell, findCells } from '@/reader/image/edges'
import { type Photo, withOverview } from '@/reader/image/photo'
import { boxInPhoto, frameOf, type Plane, samplePlane } from '@/reader/image/plane'
import { chain, invert, project, projectBox, scale, turn } from '@/reader/image/projection'
import { toLinear } from '@/reader/image/raster'
import { findTrail, type Trail } from '@/reader/image/shake'
import { straighten, textAmong } from '@/reader/image/straighten'
import { ALL_PROBES, FIRST_PROBES, isSideways, leadOf, legibilityOf } from '@/reader/legibility'
import { quantile } from '@/reader/numbers'
import { detectText } from '@/reader/ocr/detect'
import type { Models } from '@/reader/ocr/models'
import type { Reading } from '@/reader/ocr/reading'
import { recogniseLine } from '@/reader/ocr/recognise'
import type { Finding, Screen } from '@/reader/screen'

/** Enough for text that is 1.5% of the screen's height. */
const DETECTION_PIXELS = 896 * 496
/** The most that a closer look may take, which bounds the detector's memory. */
const MAX_DETECTION_PIXELS = 1216 * 704
const MAX_DETECTION_ZOOM = 1.5
/** With fewer lines than this, the text may have been too small to detect. */
const ENOUGH_LINES = 12
/** People aim at the screen, so it is then sought in the middle of the frame, less this share on each side. */
const FRAME_MARGIN = 0.2
/** The outermost boxes on each side may be things in the room. */
const STRAYS = 0.04
const TEXT_MARGIN = 0.12
/** Detecting again pays only if the region shrinks to this share of its area. */
const MAX_AREA_SHARE = 0.55
/** Text must read this much better another way to be taken that way. */
const CLEAR_LEAD = 1.2
/** Upside-down words score well below the first, and shaken ones below the second. */
const LEGIBILITY = { upright: 0.88, crisp: 0.97 }
/** With edges under the first, a legible photo was not shaken. Over the second, even a crisp one may have been. */
const EDGE_SPREAD = { sharp: 0.135, smeared: 0.18 }

const zoomFor = (region: Box, pixels: number) => Math.sqrt(pixels / areaOf(region))

/** A screen whose text is yet to be detected. Given a shake's trail, the networks see it with that undone. */
const screenOn = (models: Models, photo: Photo, plane: Plane, signal?: AbortSignal, trail?: Trail): Screen => {
  const { width, height } = photo.full
  const readings = new Map<string, Promise<Reading>>()
  const findings: Finding[] = []
  const whole = (px: number) => Math.max(1, Math.round(px))
  const patch: Screen['patch'] = (region, across, down) => samplePlane(photo, plane, region, whole(across), whole(down))
  const print: Screen['print'] = (region, across, down, isRough) => trail
    ? sampleUnshaken(photo, plane, trail, region, whole(across), whole(down), isRough)
    : patch(region, across, down)
  return {
    bounds: projectBox(invert(plane.toPhoto), frameOf(photo)),
    boxes: [],
    view: plane.view,
    bandDepth: photo.bandDepth ?? 0,
    isShaken: !!trail,
    patch,
    print,
    shows: (box) => {
      const { left, top, right, bottom } = boxInPhoto(plane, box)
      return left >= 0 && top >= 0 && right <= width && bottom <= height
    },
    placeInPhoto: (box) => {
      const { left, top, right, bottom } = boxInPhoto(plane, box)
      const share = (px: number, side: number) => Number(clamp(px / side, 0, 1).toFixed(4))
      return [share(left, width), share(top, height), share(right, width), share(bottom, height)]
    },
    findings,
    note: (finding) => findings.push(finding),
    findText: async (region, zoom, inLinearLight) => {
      signal?.throwIfAborted()
      const sample: Screen['patch'] = inLinearLight ? (...place) => toLinear(print(...place)) : print
      return detectText(models.detector, sample, region, Math.min(zoom, zoomFor(region, MAX_DETECTION_PIXELS)))
    },
    read: async (boxes, look = 'plain') => {
      signal?.throwIfAborted()
      return Promise.all(boxes.map(async (box) => {
        const key = [look, box.left, box.top, box.right, box.bottom].join()
        const reading = readings.get(key) ?? recogniseLine(models, look === 'asTaken' ? patch : print, box, look)
        readings.set(key, reading)
        return { ...await reading, box }
      }))
    },
  }
}

const growBy = (box: Box, share: number) => grow(box, share * widthOf(box), share * heightOf(box))

/** Where to detect again, if the screen takes up only a small part of the region that was searched. */
const focusWithin = (searched: Box, boxes: Box[]): Box | undefined => {
  if (boxes.length < ENOUGH_LINES) {
    return growBy(searched, -FRAME_MARGIN)
  }
  const edge = (side: keyof Box, share: number) => quantile(boxes.map((box) => box[side]), share)
  const text = {
    left: edge('left', STRAYS),
    top: edge('top', STRAYS),
    right: edge('right', 1 - STRAYS),
    bottom: edge('bottom', 1 - STRAYS),
  }
  const focus = growBy(text, TEXT_MARGIN)
  return areaOf(focus) < MAX_AREA_SHARE * areaOf(searched) ? focus : undefined
}

/** One try at finding the screen: the cells taken to be on it, the plane that they give, and the text on that. */
interface Attempt {
  cells: Cell[]
  plane: Plane
  screen: Screen
}

/** The ways to find a photo's screen among these of its cells. */
const searchOf = (models: Models, photo: Photo, allCells: Cell[], signal?: AbortSignal) => {
  const attempt = async (cells: Cell[], quarters: number, trail?: Trail): Promise<Attempt> => {
    const plane = straighten(photo, cells, quarters)
    const screen = screenOn(models, photo, plane, signal, trail)
    const { content } = plane
    const boxes = content
      ? await screen.findText(content, Math.min(MAX_DETECTION_ZOOM, zoomFor(content, DETECTION_PIXELS)))
      : []
    return { cells, plane, screen: { ...screen, boxes } }
  }

  // In a cluttered room the whole frame has detail, and the screen's text comes out too small.
  const locate = async (quarters: number, trail?: Trail): Promise<Attempt> => {
    const first = await attempt(allCells, quarters, trail)
    const { plane, screen: { boxes } } = first
    const focus = plane.content && focusWithin(plane.content, boxes)
    if (!focus) {
      return first
    }
    const toPlane = invert(chain(scale(photo.overview.width / photo.full.width), plane.toPhoto))
    const inFocus = allCells.filter(({ x, y }) => holds(focus, pointBox(...project(toPlane, x, y))))
    const closer = await attempt(inFocus, quarters, trail)
    const lost = boxes.filter((box) => !holds(focus, box)).length
    return closer.screen.boxes.length >= boxes.length + lost ? closer : first
  }

  return { photo, attempt, locate }
}

/** A first sight of the screen. Any bands are taken out of the photo. */
const firstSight = async (models: Models, photo: Photo, signal?: AbortSignal) => {
  const cells = findCells(photo.overview)
  const search = searchOf(models, photo, cells, signal)
  // Few photos have bands, so they are sought while this thread would only wait for the detector.
  const [found, early] = await Promise.all([search.locate(0), setImmediate().then(() => findBands(photo, cells))])
  const bands = early ?? (found.cells === cells ? undefined : findBands(photo, found.cells))
  if (!bands) {
    return { ...search, found }
  }
  removeBands(photo.full, bands)
  const even = { ...await withOverview(photo.full), bandDepth: bands.depth }
  // The room had no bands, and now has their opposite. So what was blank stays out.
  const kept = intersectionBy(findCells(even.overview), cells, ({ x, y }) => `${x} ${y}`)
  const again = searchOf(models, even, kept, signal)
  return { ...again, found: await again.locate(0) }
}

/**
 * Straightens a photo, turns it upright and detects its text. Once `signal` aborts, the screen refuses further work.
 */
export const openScreen = async (models: Models, taken: Photo, signal?: AbortSignal): Promise<Screen> => {
  const { photo, attempt, locate, found } = await firstSight(models, taken, signal)
  const quarters = isSideways(found.screen.boxes) ? 1 : 0
  const { cells, plane, screen } = quarters ? await attempt(found.cells, quarters) : found
  const glance = await legibilityOf(screen, FIRST_PROBES)
  const isSoft = plane.view.edgeSpread > EDGE_SPREAD[glance < LEGIBILITY.crisp ? 'sharp' : 'smeared']

  // Hard words may be shaken, upside down, or both. Whichever way of looking reads them better is taken.
  const trail = isSoft || glance < LEGIBILITY.upright ? findTrail(photo, textAmong(cells)) : undefined
  const seenOn = (way: Plane, boxes: Box[], undone?: Trail) =>
    ({ ...screenOn(models, photo, way, signal, undone), boxes })
  const isShaken = trail?.isCertain
    || (trail && isSoft && await leadOf(seenOn(plane, screen.boxes, trail), screen) > CLEAR_LEAD)
  const undone = isShaken ? trail : undefined
  const steady = undone ? await locate(quarters, undone) : { cells, screen }
  for (const probes of [FIRST_PROBES, ALL_PROBES]) {
    if (await legibilityOf(steady.screen, probes) >= LEGIBILITY.upright) {
      return steady.screen
    }
  }
  const turnedOver = steady.screen.boxes.map((box) => projectBox(turn(Math.PI), box))
  const lead = await leadOf(seenOn(straighten(photo, steady.cells, quarters + 2), turnedOver, undone), steady.screen)
  return lead > CLEAR_LEAD ? (await attempt(steady.cells, quarters + 2, undone)).screen : steady.screen
}
