import { CONTENT, drawButtonHints, drawHeader, drawPlate, drawTabs } from '../chrome'
import { listedCars } from '../listedCars'
import { formatNumber, type Look } from '../look'
import { type Box, centreOf, FRAME, inset } from '../pen'
import type { Scene } from '../scene'
import { drawCard, drawCarPicture, rarityOf } from './card'
import { drawFigures, powerToWeightRow, type Preview, ratingRows, specRows } from './figures'

const PANEL_WIDTH = 290
const CARD_WIDTH = 310
const CARD_GAP = 12
const CARD_ROWS = { fh5: 2, fh6: 3 }
const CARD_COLUMNS = 5
const TAB_COUNT = 6
const PRICE_PAINT = { fill: '#ffe81c', ink: '#16141c' }
const CONTENT_HEIGHT = CONTENT.bottom - CONTENT.top

const anyOtherCar = ({ build, random }: Scene) => ({
  car: random.pick(listedCars(build.game)),
  piValue: random.integer(100, 998),
})

const drawPrice = (scene: Scene, box: Box) =>
  drawPlate(scene, `CR ${formatNumber(scene.look, scene.random.integer(5, 900) * 1000)}`, box, PRICE_PAINT, 1.2)

const drawGaragePanel = (scene: Scene) => {
  const { pen, look } = scene
  const band = (top: number, height: number): Box => ({
    x: look.margin,
    y: CONTENT.top + top,
    width: PANEL_WIDTH,
    height,
  })
  pen.fill(band(0, CONTENT_HEIGHT), look.palette.panel.fill)
  pen.disc(centreOf(band(0, 210)), 64, look.palette.accent)
  pen.disc(centreOf(band(0, 210)), 48, look.palette.panel.fill)
  drawPlate(scene, rarityOf(scene.build.car)[0], band(210, 54), look.palette.heading)
  drawFigures(scene, look.statsScreen === 'ratings' ? ratingRows(scene) : specRows(scene), inset(band(264, 426), 12))
  drawPrice(scene, band(CONTENT_HEIGHT - 62, 62))
}

/** The selected card is the first, beside the panel. The rest are its neighbours in the list, as in a sorted garage. */
const drawCards = (scene: Scene) => {
  const { look, build, random } = scene
  const cars = listedCars(build.game)
  const firstOfMake = cars.findIndex(({ make }) => make === build.car.make)
  const rows = CARD_ROWS[build.game]
  const pitchY = (CONTENT_HEIGHT + CARD_GAP) / rows
  for (let index = rows * CARD_COLUMNS - 1; index >= 0; index--) {
    const x = look.margin + PANEL_WIDTH + CARD_GAP + Math.floor(index / rows) * (CARD_WIDTH + CARD_GAP)
    const box = { x, y: CONTENT.top + (index % rows) * pitchY, width: CARD_WIDTH, height: pitchY - CARD_GAP }
    const neighbour = { car: cars[(firstOfMake + index) % cars.length], piValue: random.integer(100, 998) }
    drawCard(scene, index === 0 ? build : neighbour, box, index === 0)
  }
}

const drawGarage = (scene: Scene) => {
  const { look, build } = scene
  const isCurrent = look.statsScreen === 'currentCar'
  const makes = [...new Set(listedCars(build.game).map(({ make }) => make))]
  const firstTab = Math.max(0, makes.indexOf(build.car.make) - 1)
  const tabs = isCurrent
    ? ['Current Car', ...makes.slice(0, TAB_COUNT - 1)]
    : makes.slice(firstTab, firstTab + TAB_COUNT)
  drawHeader(scene, build.game === 'fh6' ? 'My Cars' : 'Car Select', isCurrent ? build : anyOtherCar(scene))
  drawTabs(scene, tabs, isCurrent ? 0 : tabs.indexOf(build.car.make))
  drawGaragePanel(scene)
  drawCards(scene)
  drawButtonHints(scene, ['Select', 'Back', 'Sort', 'Toggle Stats'])
}

/** The shop, with an arrow beside each figure that its highlighted part would change. */
export const drawUpgradeShop = (scene: Scene, preview?: Preview) => {
  const { pen, look, build } = scene
  const panel = {
    x: FRAME.width - look.margin - look.descriptionWidth,
    y: CONTENT.top,
    width: look.descriptionWidth,
    height: 350,
  }
  drawHeader(scene, 'Upgrade Shop', build)
  drawTabs(
    scene,
    [
      'Engine',
      'Platform and Handling',
      'Drivetrain',
      `${look.tireWord}s and Rims`,
      'Aero and Appearance',
      'Conversion',
    ],
    1,
  )
  drawCarPicture(scene, [760, 520], 900)
  for (const [index, part] of ['Brakes', 'Springs and Dampers', 'Front Antiroll Bars', 'Weight Reduction'].entries()) {
    drawPlate(
      scene,
      part,
      { x: look.margin + index * 330, y: CONTENT.bottom - 150, width: 318, height: 150 },
      look.palette.row,
    )
  }
  pen.fill(panel, look.palette.panel.fill)
  drawFigures(scene, [...specRows(scene), powerToWeightRow(scene)], inset(panel, 18), preview)
  drawButtonHints(scene, ['Select', 'Back', 'Basket', 'Toggle Stats'])
}

const drawAuction = (scene: Scene) => {
  const { pen, look, build } = scene
  const { panel } = look.palette
  const band = (top: number, height: number): Box => ({ x: look.margin, y: CONTENT.top - 50 + top, width: 460, height })
  const name = inset(band(0, 110), 18)
  drawHeader(scene, 'Auction Details', anyOtherCar(scene))
  drawCarPicture(scene, [1240, 600], 1000)
  pen.fill(band(0, 420), panel.fill)
  pen.text(build.car.model.toUpperCase(), [name.x, name.y + 18], {
    ink: panel.ink,
    scale: 1.25,
    bold: true,
    maxWidth: name.width,
  })
  pen.text(`${build.car.year} ${build.car.make.toUpperCase()}`, [name.x, name.y + 56], {
    ink: look.palette.track,
    scale: 1.1,
    bold: true,
    maxWidth: name.width,
  })
  drawFigures(scene, specRows(scene), inset(band(100, 320), 18))
  drawPrice(scene, band(432, 62))
  drawButtonHints(scene, ['Place Bid', 'Back', 'Change Camera', 'Auction Options'])
}

const SCREENS: Record<Look['statsScreen'], (scene: Scene) => void> = {
  garage: drawGarage,
  ratings: drawGarage,
  currentCar: drawGarage,
  upgradeShop: drawUpgradeShop,
  auction: drawAuction,
}

/** The look's kind of screen that shows a car's figures. */
export const drawStatsPage = (scene: Scene) => SCREENS[scene.look.statsScreen](scene)
