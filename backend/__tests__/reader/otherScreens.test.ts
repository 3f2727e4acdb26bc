import sharp from 'sharp'
import { createReader, type Reader } from '@/reader'
import { drawPlate } from '../../../__scripts/pages/chrome'
import { FRAME, Pen, type Point } from '../../../__scripts/pages/pen'
import { SAMPLE_BUILD, SAMPLE_LOOK } from '../../../__scripts/pages/sample'
import { seeded } from '../../../__scripts/pages/seeded'
import { drawFigures } from '../../../__scripts/pages/stats/figures'
import { READING_TIMEOUT_MS } from './expectPage'

jest.setTimeout(READING_TIMEOUT_MS)

let reader: Reader
beforeAll(async () => {
  reader = await createReader({ threads: 2 })
})
afterAll(() => reader.close())

const look = { ...SAMPLE_LOOK, screenHeightPx: 720 }
const WHITE = { ink: '#fff' }

const drawn = (draw: (pen: Pen) => void) => {
  const pen = new Pen(look)
  pen.fade(FRAME, ['#4a6a8a', '#20201c'])
  draw(pen)
  return pen.toPng()
}

const CORNERS: Point[] = [[140, 240], [1380, 240], [140, 640], [1380, 640]]

test.each([
  [['Camber', 'Slip Angle', 'Speed', 'Wear']],
  [['Tire Temp', 'Pressure', 'Camber', 'Rear Left']],
])('the telemetry overlay is refused, with ruled lines of %j at each tire', async (labels) => {
  const overlay = await drawn((pen) => CORNERS.forEach(([x, top]) => labels.forEach((label, row) => {
    const y = top + 56 * row
    pen.text(label, [x, y], WHITE)
    pen.line([[x + 150, y], [x + 320, y]], '#ccc', 3)
    pen.text(`${row ? '' : '-'}1.${row + 2}°`, [x + 400, y], { ...WHITE, align: 'right' })
  })))
  await expect(reader.read(overlay)).rejects.toMatchObject({ code: 'UNKNOWN_PAGE', photoCause: undefined })
})

test('a sharp list of settings that runs off the frame is simply another screen', async () => {
  const settings = await drawn((pen) => ['Convoy Privacy', 'Lens Effects', 'Data Out', 'Horizon Promo Icon', 'Units']
    .forEach((label, row) => pen.text(label, [0, 300 + 60 * row], WHITE)))
  await expect(reader.read(settings)).rejects.toMatchObject({ code: 'UNKNOWN_PAGE', photoCause: undefined })
})

test('a loading screen\'s soft picture does not make it a blurred photo', async () => {
  const picture = await drawn((pen) => CORNERS.forEach(([x, y]) => pen.fill({ x, y, width: 400, height: 250 }, '#eee')))
  const tip = new Pen(look)
  tip.text('Loading', [200, 980], WHITE)
  tip.text('Barn finds are marked on the map', [1100, 980], WHITE)
  const screen = sharp(await sharp(picture).blur(6).toBuffer()).composite([{ input: await tip.toPng() }])
  await expect(reader.read(await screen.toBuffer())).rejects.toMatchObject({ photoCause: undefined })
})

test('a German panel gives its figures, and the language as the reason that it has no drivetrain', async () => {
  const panel = await drawn((pen) => {
    const scene = { pen, look, build: SAMPLE_BUILD, random: seeded(1) }
    const rows = { Leistung: '331 kW', Drehmoment: '472 N·m', Gewicht: '1.382 kg', Vorne: '51%', Hubraum: '3,25 l' }
    drawFigures(scene, Object.entries(rows), { x: 50, y: 540, width: 330, height: 400 })
    drawPlate(scene, 'HECKANTRIEB', { x: 180, y: 900, width: 204, height: 42 }, look.palette.row, 0.8)
  })
  expect(await reader.read(panel, 'stats')).toMatchObject({ fields: { weightKg: { value: 1382 } }, cause: 'language' })
})
