import type { CarName } from '../build'
import { drawPiBadge } from '../chrome'
import { type Box, centreOf, inset, type Point, type TextStyle } from '../pen'
import type { Scene } from '../scene'

const CARD = { fill: '#ffffff', ink: '#16141c', faintInk: '#8e8e94' }
const BODY_COLOURS = ['#c8242c', '#1e56b0', '#e0a81c', '#2a2c30', '#a8adb4', '#1c8a5a']
const RARITIES = [['COMMON', '#2a9e2a'], ['RARE', '#0aa0d0'], ['EPIC', '#b03ce0'], ['LEGENDARY', '#e88410']]
/** A coupé from the side, in shares of its length from its middle. */
const BODY_OUTLINE: Point[] = [
  [-0.5, 0.1],
  [-0.49, -0.01],
  [-0.2, -0.05],
  [-0.06, -0.16],
  [0.2, -0.16],
  [0.36, -0.06],
  [0.5, -0.04],
  [0.5, 0.1],
]
const SCROLL_GAP = 60

/** The lists hold no rarity, so the year stands in for it. */
export const rarityOf = (car: CarName) => RARITIES[car.year % RARITIES.length]

/** A car from the side, in any colour. */
export const drawCarPicture = ({ pen, random }: Scene, [x, y]: Point, length: number) => {
  pen.polygon(BODY_OUTLINE.map(([along, down]) => [x + along * length, y + down * length]), random.pick(BODY_COLOURS))
  for (const along of [-0.3, 0.3]) {
    pen.disc([x + along * length, y + 0.1 * length], 0.08 * length, '#18181a')
    pen.disc([x + along * length, y + 0.1 * length], 0.04 * length, '#b8b8bc')
  }
}

/** A name too long for its card scrolls while the card is selected, and is cut short otherwise. */
const drawName = ({ pen, random }: Scene, name: string, line: Box, style: TextStyle, scrolls: boolean) => {
  const width = pen.measure(name, style)
  const [centreX, y] = centreOf(line)
  if (width <= line.width) {
    pen.text(name, [centreX, y], { ...style, align: 'center' })
  } else if (scrolls) {
    const x = line.x - random.real(0, width)
    pen.clipped(line, () => [x, x + width + SCROLL_GAP].forEach((start) => pen.text(name, [start, y], style)))
  } else {
    pen.text(`${name.slice(0, Math.floor((name.length * line.width) / width) - 2)}...`, [line.x, y], {
      ...style,
      maxWidth: line.width,
    })
  }
}

/** One car of the garage. FH6 prints MODEL over YEAR MAKE with a PI; FH5 prints MODEL YEAR over MAKE. */
export const drawCard = (
  scene: Scene,
  { car, piValue }: { car: CarName, piValue: number },
  box: Box,
  selected: boolean,
) => {
  const { pen, look, build } = scene
  const inner = inset(box, 10)
  const isFh6 = build.game === 'fh6'
  const [title, subtitle] = isFh6 ? [car.model, `${car.year} ${car.make}`] : [`${car.model} ${car.year}`, car.make]
  const [rarity, rarityColour] = rarityOf(car)
  const foot = { ...inner, y: inner.y + inner.height - 28, height: 28 }
  const [centreX, centreY] = centreOf(box)

  if (selected) {
    pen.fill(inset(box, -7), look.palette.highlight, 10)
    pen.fill(inset(box, -3), CARD.ink, 8)
  }
  pen.fill(box, CARD.fill, 6)
  drawName(scene, title.toUpperCase(), { ...inner, height: 30 }, { ink: CARD.ink, bold: true }, selected)
  drawName(
    scene,
    subtitle.toUpperCase(),
    { ...inner, y: inner.y + 28, height: 26 },
    { ink: isFh6 ? CARD.faintInk : CARD.ink, scale: 0.85 },
    false,
  )
  drawCarPicture(scene, [centreX, centreY + 14], box.width * 0.7)
  pen.fill(foot, rarityColour)
  pen.text(rarity, [foot.x + 8, centreOf(foot)[1]], { ink: CARD.fill, scale: 0.7, bold: true })
  if (isFh6) {
    drawPiBadge(scene, piValue, { ...foot, x: foot.x + foot.width - 84, width: 84 }, 0.75)
  }
}
