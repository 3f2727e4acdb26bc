import { tap } from '../__scripts/browser'
import { setUpStage } from './support/stage'

const { install } = setUpStage()

test('a stock car reaches the tune in at most 8 taps and a few letters, offline', async () => {
  const { page } = await install()
  await tap(page, 'Get started')
  await page.getByText('Snap your first car').waitFor()
  await page.context().setOffline(true)
  const counts = await page.evaluateHandle(() => {
    const counted = { taps: 0 }
    addEventListener('pointerdown', () => counted.taps++, true)
    return counted
  })

  await tap(page, 'Add a car by name')
  await page.locator('[aria-label="Car name"]:focus').waitFor()
  await page.keyboard.type('gr86')
  await tap(page, '2022 Toyota GR86', 'radio')
  await page.getByRole('button', { name: 'Power: 228 hp, stock. Edit' }).waitFor()
  await tap(page, 'Game: Horizon 6', 'radio')
  await tap(page, 'Save car')
  await tap(page, 'Handling', 'radio')
  await tap(page, 'Next')
  await tap(page, 'Next')
  await page.getByTestId('to').first().waitFor()
  expect(await counts.jsonValue()).toEqual({ taps: 7 })
})
