import { PAGE_TYPES, type PageType, scaleOf } from '@ctc/contract'
import { mapValues } from 'es-toolkit'
import type { Page } from 'playwright-core'
import { PHONE, SMALL_PHONE, tap } from '../__scripts/browser'
import { drawPage } from '../__scripts/pages/drawPage'
import { SAMPLE_BUILD, SAMPLE_LOOK } from '../__scripts/pages/sample'
import { setUpStage } from './support/stage'

const { install } = setUpStage()

/** What is left of the usual phone by its status bar and home bar, which a browser lacks. */
const WITHIN_INSETS = { ...PHONE, height: PHONE.height - 47 - 34 }

const MORE_SLIDERS = {
  gear1: 4.17, gear2: 2.95, gear3: 2.31, gear4: 1.88, gear5: 1.58,
  gear6: 1.33, gear7: 1.13, gear8: 0.99, gear9: 0.88, gear10: 0.8,
  diffFrontAccel: 30, diffFrontDecel: 10, diffCenterBalance: 50,
}

/** The car with the most sliders there are. */
const TEN_SPEED_AWD = {
  ...SAMPLE_BUILD,
  drivetrain: 'AWD',
  settings: {
    ...SAMPLE_BUILD.settings,
    ...mapValues(MORE_SLIDERS, (value, field) => ({ value, range: scaleOf(field).range, locked: false })),
  },
}

const addCar = async (build, pageTypes: readonly PageType[]) => {
  const { page } = await install({ viewport: WITHIN_INSETS, permissions: ['clipboard-read', 'clipboard-write'] })
  const files = await Promise.all(pageTypes.map(async (type) =>
    ({ name: `${type}.png`, mimeType: 'image/png', buffer: await drawPage(build, SAMPLE_LOOK, type) })))
  await tap(page, 'Get started')
  await tap(page, 'Capture')
  const chooser = page.waitForEvent('filechooser')
  await tap(page, 'Pick from photos')
  await (await chooser).setFiles(files)
  await tap(page, 'Review')
  await tap(page, 'Save car')
  return page
}

const openSetup = async (page: Page, style: string) => {
  await tap(page, /^Step 1/, 'tab')
  await tap(page, style, 'radio')
  await page.getByRole('radio', { name: style, exact: true, checked: true }).waitFor()
  await tap(page, /^Step 3/, 'tab')
  await page.getByTestId('setup-rows').waitFor()
}

/** The rows that are not wholly on the screen, or whose text spills out of them. */
const hiddenRows = (page: Page) => page.getByTestId('setup-rows').evaluate((block) => {
  const view = block.parentElement.parentElement.getBoundingClientRect()
  return [...block.querySelectorAll<HTMLElement>('[data-testid^=change-]')]
    .filter((row) => {
      const { top, bottom } = row.getBoundingClientRect()
      return top < view.top - 1 || bottom > view.bottom + 1 || row.scrollWidth > row.clientWidth + 1
    })
    .map((row) => row.dataset.testid)
})

const hiddenOnAnyTab = async (page: Page) => {
  const hidden = []
  const tabs = await page.getByRole('tab', { name: /^(?!Step)/ }).all()
  expect(tabs.length).toBeGreaterThan(6)
  for (const tab of tabs) {
    const name = await tab.getAttribute('aria-label')
    await tab.press('Enter')
    await page.getByText(`Tune › ${name}`).waitFor()
    hidden.push(...await hiddenRows(page))
  }
  return hidden
}

test('from one photo no row is hidden on any tab or on the sheet, whose text goes to the clipboard', async () => {
  const page = await addCar(SAMPLE_BUILD, ['stats'])
  await openSetup(page, 'Handling')
  expect(await hiddenOnAnyTab(page)).toEqual([])

  await tap(page, 'Sheet')
  await page.getByTestId('gear-graph').waitFor()
  expect(await hiddenRows(page)).toEqual([])

  await tap(page, 'Share as text')
  await page.getByText('The tune is on the clipboard.').waitFor()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/Silvia.*Handling.*TIRES +F +R/s)
})

test('ten gears and three diffs hide no row either', async () => {
  const page = await addCar(TEN_SPEED_AWD, PAGE_TYPES)
  await openSetup(page, 'Handling')
  expect(await hiddenOnAnyTab(page)).toEqual([])
  await page.setViewportSize(PHONE)
  await tap(page, 'Sheet')
  await page.getByTestId('change-gear9').waitFor()
  expect(await hiddenRows(page)).toEqual([])
})

test('nor does a ten-speed drag car with no photo, and on a small phone Set in game shows the rest first', async () => {
  const { page } = await install({ viewport: WITHIN_INSETS })
  await tap(page, 'Get started')
  await tap(page, 'Add a car by name')
  await page.getByLabel('Car name', { exact: true }).fill('mustang rtr spec 5')
  await tap(page, '2018 Ford Mustang RTR Spec 5', 'radio')
  await tap(page, 'Game: Horizon 6', 'radio')
  await tap(page, 'Save car')
  await openSetup(page, 'Quarter mile')
  expect(await hiddenOnAnyTab(page)).toEqual([])

  await page.setViewportSize(SMALL_PHONE)
  await tap(page, 'Gearing', 'tab')
  const more = page.getByText('more below')
  await more.waitFor()
  let unseen = await hiddenRows(page)
  expect(unseen).toContain('change-gear10')
  while (await more.isVisible()) {
    await page.evaluate(() => {
      window.scrolled = new Promise((resolve) => document.addEventListener('scrollend', () => resolve(true), true))
    })
    await tap(page, 'Set in game')
    await page.evaluate(() => window.scrolled)
    unseen = (await hiddenRows(page)).filter((row) => unseen.includes(row))
  }
  expect(unseen).toEqual([])
  await page.getByText('Tune › Gearing').waitFor()
  await tap(page, 'Set in game')
  await page.getByText('Tune › Alignment').waitFor()
})
