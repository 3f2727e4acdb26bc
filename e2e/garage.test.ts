import type { Page } from 'playwright-core'
import { SMALL_PHONE, tap } from '../__scripts/browser'
import { addSampleCar } from '../__scripts/sampleCar'
import { DOUBLE_TAP_MS } from '../mobile/config/touch.config'
import { setUpStage } from './support/stage'

const { install } = setUpStage()

const CAR = '2002 Nissan Silvia Spec-R'

const swipeLeft = async (page: Page, name: string) => {
  const box = await page.getByRole('button', { name, exact: true }).boundingBox()
  const touch = await page.context().newCDPSession(page)
  const at = (share: number) => [{ x: box.x + box.width * share, y: box.y + box.height / 2 }]
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0.9) })
  for (let share = 0.85; share > 0.2; share -= 0.05) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(share) })
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

/** Controls on the screen in front that are too small for a thumb or have no label. */
const poorControls = (page: Page) =>
  page
    .locator('[role=button], [role=tab], [role=radio], [role=checkbox], input')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(
          (control: HTMLElement) =>
            Math.min(control.offsetWidth, control.offsetHeight) < 44 || !control.getAttribute('aria-label'),
        )
        .map((control) => control.outerHTML.slice(0, 200)),
    )

test('a whole tune is set tab by tab on a small phone, then the car is swiped away', async () => {
  const { page } = await install({ viewport: SMALL_PHONE })
  await addSampleCar(page)
  await tap(page, 'Rally', 'radio')
  expect(await poorControls(page)).toEqual([])
  await tap(page, 'Next')
  await page.getByText('Needed for this tune').waitFor()
  expect(await poorControls(page)).toEqual([])
  await tap(page, 'Fitted all')
  await page.getByRole('button', { name: 'Take the shots' }).waitFor()
  await tap(page, 'Next')

  const tabs = parseInt(await page.getByText(/tabs left$/).textContent())
  for (let left = tabs; left > 0; left--) {
    await page.getByText(new RegExp(`^${left} tabs? left$`)).waitFor()
    expect(await poorControls(page)).toEqual([])
    await page.waitForTimeout(DOUBLE_TAP_MS)
    while (await page.getByText('more below').isVisible()) {
      await tap(page, 'Set in game')
    }
    await tap(page, 'Set in game')
  }
  await page.getByText(/^Every tab is set/).waitFor()

  await page.reload()
  await tap(page, CAR)
  await page.getByText(/^Every tab is set/).waitFor()
  await tap(page, 'Back')

  await swipeLeft(page, CAR)
  await page.getByText('Delete this car?').waitFor()
  expect(await page.getByRole('button', { name: 'Next' }).count()).toBe(0)
  await tap(page, 'Delete')
  await page.getByText('Snap your first car').waitFor()
})

test('a double tap sets one tab, and on the last Next stops at the Garage', async () => {
  const { page } = await install()
  const touch = await page.context().newCDPSession(page)
  // The touches carry their own times, so they are 250 ms apart however busy the machine is.
  const doubleTap = async (name: string, between: () => Promise<unknown>) => {
    await page.waitForTimeout(DOUBLE_TAP_MS)
    const box = await page.getByRole('button', { name, exact: true }).boundingBox()
    const first = Date.now() / 1000
    const tapAt = async (timestamp: number) => {
      const touchPoints = [{ x: box.x + box.width / 2, y: box.y + box.height / 2 }]
      await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp })
      await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp })
    }
    await tapAt(first)
    await between()
    await tapAt(first + 0.25)
    await page.waitForTimeout(2 * DOUBLE_TAP_MS)
  }
  await addSampleCar(page)
  await tap(page, 'Step 3: Setup', 'tab')
  const tabs = parseInt(await page.getByText(/tabs left$/).textContent())
  const oneIsSet = () => page.getByText(`${tabs - 1} tabs left`).waitFor()
  await doubleTap('Set in game', oneIsSet)
  await oneIsSet()

  await tap(page, 'Step 5: Review', 'tab')
  await page.getByRole('tab', { name: 'Step 5: Review', selected: true }).waitFor()
  const garage = () => page.getByRole('heading', { name: 'Garage' }).waitFor()
  await doubleTap('Next', garage)
  await garage()
})

test('a tap on a tire compound moves none of them', async () => {
  const { page } = await install({ viewport: SMALL_PHONE })
  await addSampleCar(page)
  await tap(page, 'Step 2: Parts', 'tab')
  const placesAfterTap = async (compound: string) => {
    const name = `Tires on the car: ${compound}`
    await tap(page, name, 'radio')
    await page.getByRole('radio', { name, checked: true }).waitFor()
    return page.getByRole('radio').evaluateAll((chips: HTMLElement[]) =>
      chips.map((chip) => [chip.offsetLeft, chip.offsetTop, chip.offsetWidth]))
  }

  expect(await placesAfterTap('Snow')).toEqual(await placesAfterTap('Semi-slick'))
})
