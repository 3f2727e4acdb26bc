import fs from 'node:fs'
import path from 'node:path'
import type { Page } from 'playwright-core'
import { execSql, watchDatabase } from '../__scripts/bench/pageDatabase'
import { tap } from '../__scripts/browser'
import schema from '../mobile/database/format2/schema.json'
import { setUpStage } from './support/stage'

const { install } = setUpStage()

const MB = 2 ** 20
const GARAGE = fs.readFileSync(path.join(__dirname, '../mobile/__tests__/formats/1.sql'), 'utf8')

const usedBytes = (page: Page) => page.evaluate(async () => (await navigator.storage.estimate()).usage)

test('a car with 4 MB of driving is deleted with 200 KB to spare, and its space comes back', async () => {
  const { page, url } = await install()
  await watchDatabase(page)
  await page.reload()
  await tap(page, 'Get started')
  await page.getByText('Snap your first car').waitFor()
  await execSql(page, `
    PRAGMA foreign_keys = OFF;
    ${Object.keys(schema.tables).map((name) => `DROP TABLE ${name};`).join('')}
    ${GARAGE}
    WITH RECURSIVE later(position) AS (SELECT 100 UNION SELECT position + 1 FROM later LIMIT 500)
    INSERT INTO sampleChunks (runId, position, samples) SELECT id, position, hex(randomblob(4000)) FROM later, runs`)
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

test('a second tab says that the app is open elsewhere, and opens once the first is closed', async () => {
  const { page, url } = await install()
  await tap(page, 'Get started')
  const second = await page.context().newPage()
  await second.goto(url)
  await second.getByText(/open somewhere else/).waitFor()

  await page.close()
  await tap(second, 'Try again')
  await second.getByText('Snap your first car').waitFor()
})
