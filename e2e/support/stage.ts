import type { Browser, BrowserContextOptions } from 'playwright-core'
import { launchChromium, newPhone, webExport } from '../../__scripts/browser'
import { type ReaderProcess, startReader } from '../../__scripts/readerProcess'

/** Gives a test file the real reader, the web build and a Chromium. Any uncaught error in a page fails its test. */
export const setUpStage = () => {
  let reader: ReaderProcess
  let browser: Browser
  const pageErrors: string[] = []

  beforeAll(async () => {
    reader = await startReader({ webDir: webExport() })
    browser = await launchChromium()
  })

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()))
    expect(pageErrors.splice(0)).toEqual([])
  })

  afterAll(async () => {
    await browser?.close()
    await reader?.stop()
  })

  /** Opens a fresh install. `requests` collects every address that it asks for. */
  const install = async (options?: BrowserContextOptions) => {
    const page = await newPhone(browser, options)
    const requests: string[] = []
    page.context().on('request', (request) => requests.push(request.url()))
    page.on('pageerror', (error) => pageErrors.push(error.message))
    await page.goto(reader.url)
    return { page, requests, url: reader.url }
  }

  return { install }
}
