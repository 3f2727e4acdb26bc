import type { Page } from 'playwright-core'
import { tap } from './browser'

/** Takes a fresh install to the Car Plan of the sample car, whose ten pages go through the real reader. */
export const addSampleCar = async (page: Page): Promise<void> => {
  await tap(page, 'Get started')
  await tap(page, 'Capture')
  await tap(page, 'Try sample photos')
  await tap(page, 'Review')
  await tap(page, 'Save car')
  await page.getByRole('button', { name: /^Next/ }).waitFor()
}
