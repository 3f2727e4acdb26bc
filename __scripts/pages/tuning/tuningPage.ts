import { GEAR_KEYS, type SliderKey, slidersOn, TUNING_PAGES, type TuningPage } from '@ctc/contract'
import { CONTENT, drawButtonHints, drawHeader, drawTabs } from '../chrome'
import type { Look } from '../look'
import { type Box, centreOf, FRAME, inset } from '../pen'
import type { Scene } from '../scene'
import { drawGearGraph, graphHeightOf } from './gearGraph'
import { drawPerformancePanel } from './performancePanel'
import { drawSliderRow, ROW_PADDING, rowColumns } from './sliderRow'
import { DESCRIPTIONS, LOCKED_NOTE, type Section } from './wording'

const COLUMN_GAP = 14
const PANEL_PADDING = 16
const PANEL_TITLE_HEIGHT = 42
const WIDE_GRAPH_WIDTH = 680

const spelled = (look: Look, text: string): string => text.replace('Tire', look.tireWord)

/** Draws a side column with its title, and returns the room left in it. */
const drawSidePanel = ({ pen, look }: Scene, title: string, box: Box): Box => {
  const inner = inset(box, PANEL_PADDING)
  pen.fill(box, look.palette.panel.fill)
  pen.text(title, [inner.x, inner.y + 12], { ink: look.palette.panel.ink, scale: 1.1, bold: true })
  return { ...inner, y: inner.y + PANEL_TITLE_HEIGHT, height: inner.height - PANEL_TITLE_HEIGHT }
}

const drawParagraph = ({ pen, look }: Scene, text: string, box: Box) => {
  const style = { ink: look.palette.panel.ink, scale: 0.82 }
  const lines: string[] = []
  for (const word of text.split(' ')) {
    const longer = `${lines.at(-1)} ${word}`
    if (lines.length > 0 && pen.measure(longer, style) <= box.width) {
      lines[lines.length - 1] = longer
    } else {
      lines.push(word)
    }
  }
  lines.forEach((line, index) => pen.text(line, [box.x, box.y + (index + 0.7) * look.textSize * 1.2], style))
}

const drawSectionHeading = ({ pen, look, build }: Scene, { heading, ends: [low, high], rows }: Section, row: Box) => {
  const { fill, ink } = look.palette.heading
  const { trackStart, trackEnd } = rowColumns(look, row)
  const [, y] = centreOf(row)
  const unit = build.settings[rows[0][0]]?.unit
  const right = row.x + row.width - ROW_PADDING / 2
  pen.fill(row, fill)
  pen.text(spelled(look, heading), [row.x + ROW_PADDING, y], {
    ink,
    bold: true,
    maxWidth: trackStart - row.x - 2.5 * ROW_PADDING,
  })
  pen.text(low, [trackStart, y], { ink, scale: 0.8 })
  pen.text(high, [trackEnd, y], { ink, scale: 0.8, align: 'right' })
  if (unit && look.unitPlace === 'heading') {
    const besideValues = look.valueSide === 'right' ? right : trackStart - ROW_PADDING
    pen.text(unit.toUpperCase(), [besideValues, y], { ink, scale: 0.8, bold: true, align: 'right' })
  }
}

const drawOutline = ({ pen, look }: Scene, { x, y, width, height }: Box) =>
  pen.line([[x, y], [x + width, y], [x + width, y + height], [x, y + height], [x, y]], look.palette.highlight, 4)

/** Draws a page's sections and rows, and returns the room left under them. */
const drawSliders = (scene: Scene, page: TuningPage, selected: SliderKey, column: Box): Box => {
  const { rowHeight, rowGap, palette, wording, hasTrimmings } = scene.look
  let rowCount = 0
  const nextRow = (): Box => ({ ...column, y: column.y + rowCount++ * (rowHeight + rowGap), height: rowHeight })
  for (const section of wording.sections[page]) {
    // A list that lacks its first row is scrolled, or is an axle that the car does not drive.
    if (scene.build.settings[section.rows[0][0]]) {
      drawSectionHeading(scene, section, nextRow())
    }
    for (const [key, label] of section.rows) {
      const setting = scene.build.settings[key]
      if (setting) {
        const row = nextRow()
        drawSliderRow(scene, [key, label], setting, row, key === selected ? palette.selectedRow : palette.row)
        if (key === selected && hasTrimmings) {
          drawOutline(scene, inset(row, 1))
        }
      }
    }
  }
  const y = nextRow().y + COLUMN_GAP
  return { ...column, y, height: column.y + column.height - y }
}

/** Gives the graph a panel of its own in the room under the sliders, if the look puts it there and it fits. */
const drawGraphPanel = ({ pen, look }: Scene, room: Box): Box | undefined => {
  const panel = {
    ...room,
    width: Math.min(room.width, WIDE_GRAPH_WIDTH),
    height: graphHeightOf(look) + 2 * PANEL_PADDING,
  }
  if (!look.graph.underSliders || panel.height > room.height) {
    return undefined
  }
  pen.fill(panel, look.palette.panel.fill)
  return inset(panel, PANEL_PADDING)
}

/** Where the sliders' column starts and ends. */
export const sliderSides = ({ margin, performanceWidth, descriptionWidth }: Look) =>
  ({ left: margin + performanceWidth + COLUMN_GAP, right: FRAME.width - margin - descriptionWidth - COLUMN_GAP })

/** One tab of the Tune menu: Performance, the sliders and Description. */
export const drawTuningPage = (scene: Scene, page: TuningPage) => {
  const { look, build, random } = scene
  const column = (x: number, width: number): Box => ({ x, y: CONTENT.top, width, height: CONTENT.bottom - CONTENT.top })
  const { left, right } = sliderSides(look)
  const selected = random.pick(slidersOn(page).filter((key) => build.settings[key]))

  drawHeader(scene, look.wording.title, build)
  drawTabs(scene, TUNING_PAGES.map((tab) => spelled(look, look.wording.tabs[tab])), TUNING_PAGES.indexOf(page))
  drawButtonHints(scene, ['Apply', 'Back', 'Setup Manager', 'Reset to Default'])
  drawPerformancePanel(scene, drawSidePanel(scene, 'Performance', column(look.margin, look.performanceWidth)))
  const underSliders = drawSliders(scene, page, selected, column(left, right - left))

  const description = drawSidePanel(scene, 'Description', column(right + COLUMN_GAP, look.descriptionWidth))
  drawParagraph(
    scene,
    spelled(look, DESCRIPTIONS[page]) + (build.settings[selected]?.locked ? ` ${LOCKED_NOTE}` : ''),
    description,
  )
  if (page === 'gearing') {
    drawGearGraph(scene, drawGraphPanel(scene, underSliders) ?? description, GEAR_KEYS.indexOf(selected))
  }
}
