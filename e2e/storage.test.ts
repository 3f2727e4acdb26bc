import type { Page } from 'playwright-core'
import { execSql, watchDatabase } from '../__scripts/bench/pageDatabase'
import { tap } from '../__scripts/browser'
import { addSampleCar } from '../__scripts/sampleCar'
import { setUpStage } from './support/stage'

const { install } = setUpStage()

const MB = 2 ** 20

const usedBytes = (page: Page) => page.evaluate(async () => (await navigator.storage.estimate()).usage)

test('a car with 4 MB of driving is deleted with 200 KB to spare, and its space comes back', async () => {
  const { page, url } = await install()
  await watchDatabase(page)
  await page.reload()
  await addSampleCar(page)
  await tap(page, 'Step 4: Drive', 'tab')
  await tap(page, 'Live Dash')
  await tap(page, 'Start run')
  await page.getByText(/^Recording [2-9]/).waitFor()
  await tap(page, 'Stop run')
  await page.getByRole('heading', { name: 'Run Verdict' }).waitFor()
  await execSql(page, `
    WITH RECURSIVE later(position) AS (SELECT 100 UNION SELECT position + 1 FROM later LIMIT 500)
    INSERT INTO sampleChunks (runId, position, samples) SELECT id, position, hex(randomblob(4000)) FROM later, runs;
    DELETE FROM photos`)
  // Without its photos, which would make room by themselves.
  await page.evaluate(() => caches.delete('photos'))
  await page.reload()
  await page.getByRole('button', { name: /^Delete 2002/ }).waitFor()
  const full = await usedBytes(page)
  expect(full).toBeGreaterThan(4e6)
  const browser = await page.context().newCDPSession(page)
  await browser.send('Storage.overrideQuotaForOrigin', { origin: url, quotaSize: full + 0.2 * MB })
  await page.reload()
  await page.getByRole('button', { name: /^Delete 2002/ }).waitFor()
  await expect(execSql(page, 'DELETE FROM cars')).rejects.toThrow(/I\/O error/)

  await tap(page, /^Delete 2002/)
  await tap(page, 'Delete')
  await page.getByRole('progressbar', { name: 'Deleting' }).waitFor()
  await page.getByText('Snap your first car').waitFor()
  expect(await usedBytes(page)).toBeLessThan(0.5 * MB)
})
