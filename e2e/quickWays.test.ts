import { PAGE_TYPES } from '@ctc/contract'
import type { Page } from 'playwright-core'
import { tap } from '../__scripts/browser'
import { faceTv, seeSettledPicture, tickOf } from '../__scripts/fakeCamera'
import { SAMPLE_LABELS } from '../__scripts/pages/sample'
import { setUpStage } from './support/stage'

const { install } = setUpStage()

// Which frames a sweep catches depends on the machine's pace, and a run of spoiled ones rightly costs a question.
jest.retryTimes(1, { logErrorsBeforeRetry: true })

/** From the Garage on, counts what the player does and hears. */
const openGarage = async () => {
  const { page } = await install({ permissions: ['camera'] })
  const show = await faceTv(page)
  await page.evaluate(() => {
    const counts = { pointerdown: 0, keydown: 0, chimes: 0 }
    Object.assign(window, { counts })
    for (const type of ['pointerdown', 'keydown']) {
      addEventListener(type, () => counts[type]++, true)
    }
    const rungOut = new Set()
    const { play } = HTMLMediaElement.prototype
    HTMLAudioElement.prototype.play = function () {
      // The app lets go of a sound at its last time update, before any "ended" event.
      this.addEventListener('timeupdate', () => this.ended && (counts.chimes = rungOut.add(this).size), true)
      return play.call(this)
    }
  })
  return { page, show }
}

/** Goes from Review to the tune's first values, and gives the counts and the photos that the app holds. */
const finish = async (page: Page) => {
  await tap(page, 'Save car')
  await tap(page, 'Handling', 'radio')
  await tap(page, 'Next')
  await tap(page, 'Next')
  await page.getByTestId('to').first().waitFor()
  return page.evaluate(async () =>
    ({ ...(window as any).counts, photos: (await (await caches.open('photos')).keys()).length }))
}

const currentValuesOn = async (page: Page, tab: string) => {
  await tap(page, tab, 'tab')
  await page.getByText(`Tune › ${tab}`).waitFor()
  const values = {}
  for (const row of await page.getByTestId(/^change-/).all()) {
    const field = (await row.getAttribute('data-testid')).replace('change-', '')
    values[field] = parseFloat(await row.getByTestId('from').innerText())
  }
  return values
}

const expectTrueValues = async (page: Page, tabs: Record<string, string>) => {
  for (const [pageType, tab] of Object.entries(tabs)) {
    const values = await currentValuesOn(page, tab)
    expect(values).not.toEqual({})
    expect(SAMPLE_LABELS[pageType].fields).toMatchObject(values)
  }
}

test('two shots reach the tune in at most 8 taps, with nothing typed', async () => {
  const { page, show } = await openGarage()
  await tap(page, 'Capture')
  for (const pageType of ['stats', 'gearing'] as const) {
    await show(pageType, { flickers: false })
    await seeSettledPicture(page)
    await tap(page, 'Take photo')
    await page.locator(tickOf(pageType)).waitFor()
  }
  await page.getByText('That\'s enough for a whole tune').waitFor()
  await tap(page, 'Review')
  expect(await finish(page)).toEqual({ pointerdown: 8, keydown: 0, chimes: 0, photos: 2 })
  await expectTrueValues(page, { gearing: 'Gearing' })
})

test('a sweep through fades, flicker and a wandering hand reaches the tune in at most 7 taps', async () => {
  const { page, show } = await openGarage()
  await show('other')
  await tap(page, 'Capture')
  await seeSettledPicture(page)
  await tap(page, 'Start sweep')
  await page.waitForResponse((response) => response.status() === 422)
  for (const pageType of PAGE_TYPES) {
    await show(pageType)
    await page.locator(tickOf(pageType)).waitFor({ state: 'attached' })
  }
  await page.waitForFunction('counts.chimes >= 10')
  expect(await finish(page)).toEqual({ pointerdown: 6, keydown: 0, chimes: 10, photos: 10 })
  await expectTrueValues(page, { gearing: 'Gearing', alignment: 'Alignment', damping: 'Damping', diff: 'Differential' })
})
