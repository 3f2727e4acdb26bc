import { execFileSync } from 'node:child_process'
import path from 'node:path'
import { type Browser, type BrowserContextOptions, chromium, type Page } from 'playwright-core'
import which from 'which'
import { DOUBLE_TAP_MS } from '../mobile/config/touch.config'

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome']

/** Chromium's own background traffic has no place in a test that watches the network. */
const QUIET = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
]

const PATIENCE_MS = 90_000

export const PHONE = { width: 390, height: 844 }
export const SMALL_PHONE = { width: 320, height: 568 }

/** The folder of an up-to-date web export. `CTC_WEB_DIR` names one that is already built. */
export const webExport = (): string =>
  process.env.CTC_WEB_DIR
  ?? execFileSync(process.execPath, [path.join(__dirname, 'exportWeb.mjs')], { encoding: 'utf8' })
    .trim()
    .split('\n')
    .at(-1)
    ?? ''

/** Starts the Chromium that is on PATH, headless. */
export const launchChromium = (): Promise<Browser> => {
  const executablePath = CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath) {
    throw new Error(`Install Chromium: none of ${CHROMIUM_NAMES.join(', ')} is on PATH.`)
  }
  return chromium.launch({ executablePath, args: QUIET })
}

/** A fresh install of the app on a phone-sized touch screen, not yet opened. */
export const newPhone = async (browser: Browser, options: BrowserContextOptions = {}): Promise<Page> => {
  const context = await browser.newContext({ viewport: PHONE, hasTouch: true, locale: 'en-US', ...options })
  context.setDefaultTimeout(PATIENCE_MS)
  return context.newPage()
}

const lastTapMs = new WeakMap<Page, number>()

/** Taps a control by its label, on the screen in front, and never so soon after another that it is a double tap. */
export const tap = async (
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> => {
  await page.waitForTimeout(Math.max(0, (lastTapMs.get(page) ?? -Infinity) + DOUBLE_TAP_MS - performance.now()))
  await page.getByRole(role, { name, exact: true }).click()
  lastTapMs.set(page, performance.now())
}
