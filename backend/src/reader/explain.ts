import { escape } from 'es-toolkit'
import sharp from 'sharp'
import { type Box, enclose, grow, heightOf, widthOf } from '@/reader/image/box'
import { CHANNELS } from '@/reader/image/raster'
import type { Finding, Screen } from '@/reader/screen'

const LONG_SIDE_PX = 1920
const MARGIN = 0.03
const LEGEND_PX = 40
const LABEL_PX = 15

type Kind = Finding['kind'] | 'text'

const COLOURS: Record<Kind, string> = {
  text: '#9a9a9a',
  heading: '#ffd21f',
  row: '#3d8bff',
  track: '#19d3e8',
  knob: '#ff4df0',
  value: '#35e65a',
  padlock: '#ff9a1f',
  unread: '#ff3030',
}

const label = (text: string, x: number, y: number, colour: string) =>
  `<text x="${x}" y="${y}" font-family="sans-serif" font-size="${LABEL_PX}" font-weight="bold" fill="${colour}" `
  + `stroke="black" stroke-width="4" paint-order="stroke">${escape(text.replace(/\p{C}/gu, ''))}</text>`

/** The straightened photo as a PNG, with every line of text that was detected and all that the parsers found. */
export const drawFindings = (screen: Screen): Promise<Buffer> => {
  const marks = [...screen.boxes.map((box) => ({ kind: 'text' as const, box, text: '' })), ...screen.findings]
  const seen = marks.length ? enclose(marks.map(({ box }) => box)) : screen.bounds
  const region = grow(seen, MARGIN * widthOf(seen))
  const zoom = LONG_SIDE_PX / Math.max(widthOf(region), heightOf(region))
  const { width, height, data } = screen.patch(region, widthOf(region) * zoom, heightOf(region) * zoom)

  const outline = ({ kind, box, text }: { kind: Kind, box: Box, text?: string }) => {
    const [x, y] = [(box.left - region.left) * zoom, (box.top - region.top) * zoom]
    return `<rect x="${x}" y="${y}" width="${widthOf(box) * zoom}" height="${heightOf(box) * zoom}" fill="none" `
      + `stroke="${COLOURS[kind]}" stroke-width="${kind === 'text' ? 1 : 3}"/>`
      + label(text ?? '', x, y, COLOURS[kind])
  }
  const legend = Object.entries(COLOURS).map(([kind, colour], index, all) =>
    label(kind, (index + 0.2) * width / all.length, height + (LEGEND_PX + LABEL_PX) / 2, colour))
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height + LEGEND_PX}">`
    + `${[...marks.map(outline), ...legend].join('')}</svg>`
  return sharp(data, { raw: { width, height, channels: CHANNELS } })
    .extend({ bottom: LEGEND_PX })
    .composite([{ input: Buffer.from(overlay) }])
    .png()
    .toBuffer()
}
