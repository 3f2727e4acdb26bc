// Takes the README's picture from the web build, with the sample car.
import path from 'node:path'
import type { Page } from 'playwright-core'
import sharp from 'sharp'
import { launchChromium, newPhone, PHONE, tap, webExport } from './browser'
import { startReader } from './readerProcess'

const TARGET = path.join(__dirname, '../docs/screens.png')
const SCALE = 2
const GAP = 32
const WIDTH = 1600
const SETTLE_MS = 800

const takeTour = async (page: Page): Promise<Buffer[]> => {
  const shots: Buffer[] = []
  const shootAt = async (text: string | RegExp) => {
    await page.getByText(text).filter({ visible: true }).first().waitFor()
    await page.waitForTimeout(SETTLE_MS)
    shots.push(await page.screenshot())
  }
  const tapEach = async (...names: string[]) => {
    for (const name of names) {
      await tap(page, name)
    }
  }

  await tapEach('Get started', 'Capture', 'Try sample photos', 'Review')
  await shootAt(/every value is clear/i)
  await tap(page, 'Save car')
  await tap(page, 'Handling', 'radio')
  await tapEach('Next', 'Next', 'Set in game')
  await shootAt('8 tabs left')
  await tap(page, 'Sheet')
  await shootAt('All set in game')
  await tapEach('Next', 'Live Dash', 'Start run')
  await page.getByText('Recording 15 s').waitFor()
  await tapEach('Stop run', 'Save to this car', 'Dyno Room')
  await shootAt('Peak power')
  return shots
}

const sideBySide = (shots: Buffer[]): Promise<Buffer> =>
  sharp(shots, { join: { across: shots.length, shim: GAP, background: '#0000' } })
    .png()
    .toBuffer()

const main = async () => {
  const [reader, browser] = await Promise.all([startReader({ webDir: webExport() }), launchChromium()])
  try {
    const page = await newPhone(browser, { viewport: PHONE, deviceScaleFactor: SCALE })
    await page.goto(reader.url)
    await sharp(await sideBySide(await takeTour(page))).resize(WIDTH).png({ palette: true }).toFile(TARGET)
  } finally {
    await Promise.all([browser.close(), reader.stop()])
  }
}

void main()
