import type { Page } from 'playwright-core'
import { SMALL_PHONE, tap } from '../__scripts/browser'
import { addSampleCar } from '../__scripts/sampleCar'
import { setUpStage } from './support/stage'

const { install } = setUpStage()

/** A half mile with nearly full grip, which good gears win at full throttle. */
const LUNCH_TIME = '2025-02-01T12:00'
const GOOD_GEARS = {
  'Final drive': '3,1',
  '1st': '3.4',
  '2nd': '2.3',
  '3rd': '1.7',
  '4th': '1.35',
  '5th': '1.12',
  '6th': '0.97',
}

const see = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor()

const figure = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true })

const startDemoRun = async (page: Page) => {
  await addSampleCar(page)
  await tap(page, 'Step 4: Drive', 'tab')
  await tap(page, 'Live Dash')
  await see(page, 'Demo drive: a browser gets no telemetry')
  await tap(page, 'Start run')
}

const touchscreenOf = async (page: Page) => {
  const session = await page.context().newCDPSession(page)
  return (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints })
}

const stageAndLaunch = async (page: Page) => {
  const touch = await touchscreenOf(page)
  const { x, y } = await page.getByRole('button', { name: 'Hold to stage' }).boundingBox()
  await touch('touchStart', { x: x + 100, y: y + 20 })
  await see(page, 'Let go to launch')
  await touch('touchEnd')
  await see(page, /^Go!/)
}

const floorTheThrottle = async (page: Page) => {
  const touch = await touchscreenOf(page)
  const { x, y, width } = await page.getByRole('slider', { name: 'Throttle' }).boundingBox()
  await touch('touchStart', { x: x + width / 2, y: y + 20 })
  for (const share of [0.7, 0.9, 1.05, 1.1]) {
    await touch('touchMove', { x: x + width * share, y: y + 20 })
  }
  await touch('touchEnd')
  await see(page, 'Throttle 100%')
}

test('the demo drive gives a dyno curve, and a Lunch Run on it is lost, then won and saved', async () => {
  const { page, requests, url } = await install()
  await startDemoRun(page)
  await see(page, /^Recording (1[4-9]|[2-9]\d) s$/)
  await tap(page, 'Stop run')
  await tap(page, 'Save to this car')
  await see(page, 'Drag')
  await see(page, /^11\.\d\d s$/)

  await tap(page, 'Dyno Room')
  await see(page, /^41\d hp$/)
  const curve = page.getByRole('img', { name: /^Chart of Torque/ }).getByTestId('curve').first()
  expect((await curve.boundingBox()).width).toBeGreaterThan(250)

  await page.clock.setSystemTime(LUNCH_TIME)
  await page.reload()
  await see(page, /^Best 1\/4 mile: 11\.\d\d s$/)
  await tap(page, '2002 Nissan Silvia Spec-R')
  await tap(page, 'Lunch Run')
  await tap(page, 'Go to the strip')
  await stageAndLaunch(page)
  await floorTheThrottle(page)
  await see(page, /^Target missed by \d\.\d\d s$/)
  expect(await page.getByRole('button', { name: 'Save setup' }).count()).toBe(0)

  await tap(page, 'Gearing', 'tab')
  for (const [name, ratio] of Object.entries(GOOD_GEARS)) {
    await page.getByRole('textbox', { name }).fill(ratio)
  }
  await tap(page, 'Go to the strip')
  await floorTheThrottle(page)
  await stageAndLaunch(page)
  await see(page, /^Target (beaten|missed) by/)
  expect(await page.getByText(/^Target \w+ by/).innerText()).toMatch(/beaten/)
  await tap(page, 'Save setup')
  await see(page, /^From the demo drive/)
  expect(await page.getByTestId('change-finalDrive').innerText()).toMatch(/3\.42[\s\S]*3\.10/)
  expect(requests.filter((address) => !address.startsWith(url) && !/^(blob|data):/.test(address))).toEqual([])
})

test('the dash moves, fits a small phone both ways up, and keeps its run through a reload', async () => {
  const { page } = await install({ viewport: SMALL_PHONE })
  await startDemoRun(page)
  await page.waitForFunction(
    (speed: HTMLInputElement) => Number(speed.value) > 60,
    await figure(page, 'Speed').elementHandle(),
  )

  for (const viewport of [SMALL_PHONE, { width: SMALL_PHONE.height, height: SMALL_PHONE.width }]) {
    await page.setViewportSize(viewport)
    await page.waitForFunction((label: HTMLElement) => {
      const { x, y, width, height } = label.getBoundingClientRect()
      return document.elementFromPoint(x + width / 2, y + height - 1) === label
    }, await page.getByText('Drift angle').elementHandle())
  }

  await see(page, /^Recording ([5-9]|\d\d) s$/)
  await page.reload()
  await tap(page, '2002 Nissan Silvia Spec-R')
  await tap(page, 'Step 5: Review', 'tab')
  await tap(page, /^Not saved yet/)
  await tap(page, 'Save to this car')
  await see(page, '0–60 mph')
})
