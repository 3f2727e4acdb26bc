import fs from 'node:fs'
import path from 'node:path'
import { PAGE_TYPES } from '@ctc/contract'
import { strFromU8, unzipSync } from 'fflate'
import type { Page } from 'playwright-core'
import sharp from 'sharp'
import { tap } from '../__scripts/browser'
import { SAMPLE_LABELS } from '../__scripts/pages/sample'
import { addSampleCar } from '../__scripts/sampleCar'
import { describeWithReference, referencePath } from '../__tests__/reference'
import { setUpStage } from './support/stage'

const SAMPLE_CAR = '2002 Nissan Silvia Spec-R'
const SAMPLE_FIGURES = '412 hp · 2612 lb · RWD'

const samplePath = (page: string) => path.join(__dirname, '../mobile/assets/samples', `${page}.png`)

const { install } = setUpStage()

const openCapture = async (page: Page) => {
  await tap(page, 'Get started')
  await tap(page, 'Capture')
}

const pick = async (page: Page, files) => {
  const chooser = page.waitForEvent('filechooser')
  await tap(page, 'Pick from photos')
  await (await chooser).setFiles(files)
}

const seePage = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).waitFor()

const confirmAndSave = async (page: Page, car: string) => {
  await tap(page, 'Review')
  await page.getByRole('radio', { name: car, exact: true, checked: true }).waitFor()
  await tap(page, 'Save car')
}

/** Chooses Handling, and collects current → new from every tab of Setup. */
const handlingChanges = async (page: Page) => {
  await tap(page, 'Handling', 'radio')
  await page.getByRole('radio', { name: 'Handling', exact: true, checked: true }).waitFor()
  await tap(page, /^Step 3/, 'tab')
  await page.getByRole('button', { name: 'Set in game' }).waitFor()
  const changes = {}
  for (const tab of await page.getByRole('tab', { name: /^(?!Step)/ }).all()) {
    const name = await tab.getAttribute('aria-label')
    await tap(page, name, 'tab')
    await page.getByText(`Tune › ${name}`).waitFor()
    for (const card of await page.getByTestId(/^change-/).all()) {
      const field = (await card.getAttribute('data-testid')).replace('change-', '')
      changes[field] = {
        from: await card.getByTestId('from').innerText(),
        to: await card.getByTestId('to').innerText(),
      }
    }
  }
  return changes
}

const expectOnlyTrueChanges = (changes, truth) => {
  expect(Object.keys(changes).length).toBeGreaterThan(5)
  for (const [field, { from, to }] of Object.entries<any>(changes)) {
    expect([field, parseFloat(from)]).toEqual([field, truth[field]])
    expect(to).not.toBe(from)
  }
}

const expectOnlyReaderContacted = (requests: string[], url: string) => {
  const addresses = requests.filter((request) => !request.startsWith('data:')).map((request) => new URL(request))
  expect([...new Set(addresses.map(({ origin }) => origin))]).toEqual([new URL(url).origin])
  expect(addresses.some(({ pathname }) => pathname === '/v1/readout')).toBe(true)
}

test('through the picker: ten pages in any order give the changes, each from its true current value', async () => {
  const { page, requests, url } = await install()
  await openCapture(page)
  await pick(page, [...PAGE_TYPES].sort().map(samplePath))
  await confirmAndSave(page, SAMPLE_CAR)
  const changes = await handlingChanges(page)
  expectOnlyTrueChanges(changes, Object.assign({}, ...Object.values(SAMPLE_LABELS).map(({ fields }) => fields)))

  await page.reload()
  await page.getByText(SAMPLE_FIGURES).waitFor()
  expectOnlyReaderContacted(requests, url)
})

test('the sample photos reach a plan with no game and no camera', async () => {
  const { page, requests } = await install()
  await addSampleCar(page)
  await page.getByRole('heading', { name: SAMPLE_CAR }).waitFor()
  expect(requests.filter((request) => request.endsWith('/v1/readout'))).toHaveLength(PAGE_TYPES.length)
})

test('a large sideways photo with a location is sent upright, smaller and without it', async () => {
  const buffer = await sharp(await sharp(samplePath('tires')).resize(4000).toBuffer())
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer()
  expect(await sharp(buffer).metadata()).toMatchObject({ height: 4000, orientation: 6, exif: expect.anything() })

  const { page } = await install()
  // Chromium keeps a form's files out of the requests that it reports, so the photo is caught on its way in.
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype
    XMLHttpRequest.prototype.send = function (form: FormData) {
      Object.assign(window, { sentPhoto: form.get('photo') })
      send.call(this, form)
    }
  })
  await openCapture(page)
  await pick(page, { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer })
  await seePage(page, 'Tires: read')

  const bytes = await page.evaluate(async () => [...new Uint8Array(await (window as any).sentPhoto.arrayBuffer())])
  const { format, width, height, exif, xmp } = await sharp(Buffer.from(bytes)).metadata()
  expect({ format, width, height, exif, xmp }).toEqual({ format: 'jpeg', width: 1600, height: 900 })
})

test('offline, a photo is kept through a reload and read once the reader is back', async () => {
  const { page } = await install()
  await openCapture(page)
  await page.route('**/v1/readout', (route) => route.abort())
  await pick(page, samplePath('stats'))
  await page.getByText('The reader cannot be reached').waitFor()

  await page.unrouteAll()
  await page.reload()
  await tap(page, 'Continue your capture')
  await seePage(page, 'Stats: read')
  await tap(page, 'Stats photo: open')
  const photo = page.getByAltText(/^The photo/)
  await photo.evaluate((image: HTMLImageElement) => image.decode())
  expect(await photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(
    (await sharp(samplePath('stats')).metadata()).width,
  )
})

test('with the reader down, photos wait on the typed car, and are read after a restart', async () => {
  const { page } = await install()
  await openCapture(page)
  await page.route('**/v1/readout', (route) => route.abort())
  await pick(page, ['stats', 'antiroll'].map(samplePath))
  await tap(page, 'Type it in')
  for (const [label, text] of Object.entries({
    'Car name': 'Silvia',
    Power: '400',
    Weight: '2600',
    'Front weight': '50',
  })) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(text)
  }
  await tap(page, 'Drivetrain: RWD', 'radio')
  await tap(page, 'Game: Horizon 6', 'radio')
  await tap(page, 'Save car')
  await page.getByRole('button', { name: '2 photos wait to be read' }).waitFor()

  await page.unrouteAll()
  await page.reload()
  await tap(page, /^Silvia/)
  await tap(page, 'Review 2 photos of this car')
  await page.getByText('2 pages read, and every value is clear.').waitFor()
  await tap(page, 'Update car')
  await tap(page, /^Step 3/, 'tab')
  await tap(page, 'Antiroll Bars', 'tab')
  const from = await page.getByTestId('change-antirollFront').getByTestId('from').innerText()
  const { fields } = Object.values(SAMPLE_LABELS).find(({ pageType }) => pageType === 'antiroll')
  expect(parseFloat(from)).toBe(fields.antirollFront)
})

test('a photo of no page gets the reader\'s own reason, and can be shared with it', async () => {
  const { page } = await install()
  await openCapture(page)
  const replies = []
  page.on('response', (response) => response.url().endsWith('/v1/readout') && replies.push(response))
  await pick(page, path.join(__dirname, '../mobile/assets/icon.png'))
  await seePage(page, 'Stats: failed')
  const reply = await replies.at(-1).json()
  expect(await page.getByRole('alert').innerText()).toContain(reply.error.message)

  await tap(page, 'icon.png: open')
  const download = page.waitForEvent('download')
  await tap(page, 'Share this photo')
  const files = unzipSync(fs.readFileSync(await (await download).path()))
  expect(JSON.parse(strFromU8(files['reply.json']))).toEqual(reply)
  expect((await sharp(Buffer.from(files['photo.jpg'])).metadata()).format).toBe('jpeg')
})

describeWithReference('a reference car', () => {
  test('a stock car goes from its Ratings view to a tune with nothing typed, and one round of shots', async () => {
    const { page } = await install()
    await openCapture(page)
    await pick(page, referencePath('screens/real/fh6-stats-17.jpg'))
    await page.getByText('This car is stock').waitFor()
    await tap(page, 'Review')
    await page.getByRole('heading', { name: 'Stock figures' }).waitFor()
    await page.getByRole('radio', { name: '2017 Alfa Romeo Giulia Quadrifoglio', checked: true }).waitFor()
    await tap(page, 'Save car')

    await tap(page, 'Handling', 'radio')
    await tap(page, /^Step 2/, 'tab')
    for (const name of [/^Race Spring/, /^Race Diff/]) {
      await tap(page, name, 'checkbox')
      await page.getByRole('checkbox', { name, checked: true }).waitFor()
    }
    await tap(page, 'Fitted all')
    await tap(page, 'Take the shots')
    await page.getByText('In the upgrade shop').waitFor()

    await tap(page, 'Back')
    await tap(page, /^Step 3/, 'tab')
    await tap(page, 'Springs', 'tab')
    expect(parseFloat(await page.getByTestId('change-springFront').getByTestId('to').innerText())).toBeGreaterThan(0)
  })

  test('its ten pages give the right car and only true changes', async () => {
    const labels = JSON.parse(fs.readFileSync(referencePath('screens/drawn/labels.json'), 'utf8'))
    const { year, make, model } = labels[0].car
    const pages = labels.filter(({ car }) => car?.model === model)
    const { page } = await install()
    await openCapture(page)
    await pick(page, pages.map(({ file }) => referencePath('screens/drawn', file)).reverse())
    await confirmAndSave(page, `${year} ${make} ${model}`)
    expectOnlyTrueChanges(await handlingChanges(page), Object.assign({}, ...pages.map(({ fields }) => fields)))
  })
})
