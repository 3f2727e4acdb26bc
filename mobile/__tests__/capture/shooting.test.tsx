import { openCapture, pick, save, seePage, shoot, typeCar, withFullDisk } from './steps'
import { render, screen, waitFor } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import { strFromU8, unzipSync } from 'fflate'
import * as Linking from 'expo-linking'
import App from '@/App'
import * as StorageService from '@/services/StorageService'
import { openApp, press, settle, type } from '../support/app'
import { firstColumn } from '../support/dumps'
import { rawDatabase, rowCount } from '../support/sqliteEngine'
import { cachedCopies, cachedOriginals, cacheFile, device, emptyCache, keptScenes } from './device'
import { BUSY_MESSAGE, M3, standIn } from './standIn'

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }))

const letOneThrough = async () => standIn.held.shift()()

test('onboarding explains the trial, asks for the camera, and leads to the Garage either way', async () => {
  Object.assign(device, { permission: 'undetermined', answer: 'denied' })
  render(<App />)
  await screen.findByText(/free for 3 days/)
  expect(device.asked).toBe(0)
  await press('Get started')
  await screen.findByText('Snap your first car')
  expect(device.asked).toBe(1)
})

test('acceptance 2: a photographed stats page becomes a car with power, weight and drivetrain', async () => {
  await openCapture()
  await screen.findByText(/Current Car.*Toggle Stats/)
  await shoot('stats')
  await press('Review')
  await screen.findByRole('radio', { name: M3.label, checked: true })
  const { car } = await save()
  expect(car).toMatchObject({
    gameCarName: M3.label,
    listId: M3.carId,
    make: 'BMW',
    model: 'M3',
    year: 2005,
    game: 'fh6',
    piClass: 'B',
    piValue: 554,
  })

  await press('Back')
  await screen.findByText('248 kW · 1549 kg · RWD')
  expect(screen.queryByText('Continue your capture')).toBeNull()
  expect([rowCount('photos'), rowCount('shots'), keptScenes()]).toEqual([1, 0, ['stats']])
})

describe('shooting', () => {
  test('the shutter moves on to the next page while the last is still being read', async () => {
    standIn.slow = true
    await openCapture()
    await shoot('stats')
    await seePage('Stats: waiting')
    await seePage('Gearing: not shot', true)
    await letOneThrough()
    await seePage('Stats: read')
  })

  test('a shot lands under the page that it shows, and the page that was asked for is asked again', async () => {
    await openCapture()
    await shoot('brakes')
    await seePage('Brake: read')
    await seePage('Stats: not shot', true)
    expect(standIn.sent).toEqual([{ scene: 'brakes', pageType: 'stats' }])
  })

  test('Stats and Gearing are all that is asked for, and any other tab can follow', async () => {
    await openCapture()
    await shoot('stats')
    await shoot('gearing')
    await screen.findByText('That\'s enough for a whole tune')
    expect(screen.queryByRole('tab', { selected: true })).toBeNull()
    await shoot('brakes')
    await seePage('Brake: read')
    screen.getByText('That\'s enough for a whole tune')
  })

  test('a slow camera shows that it is busy, and Review waits for its picture', async () => {
    await openCapture()
    await shoot('stats')
    let land
    Object.assign(device, { scene: 'gearing', exposure: new Promise((resolve) => land = resolve) })
    await press('Take photo')
    await screen.findByText('Hold still')
    for (const name of ['Take photo', 'Start sweep', 'Review']) {
      screen.getByRole('button', { name, disabled: true })
    }
    land()
    await press('Review')
    expect((await save()).state.values.finalDrive).toBe(3.62)
  })

  test('the zoom keeps the middle of the picture, whatever the lens', async () => {
    await openCapture()
    await press('Zoom in')
    await settle()
    await press('Zoom in')
    await settle()
    await shoot('stats')
    await seePage('Stats: read')
    expect(device.encoded[0])
      .toMatchObject({ width: 2016, crop: { originX: 1008, originY: 756, width: 2016, height: 1512 } })
  })

  test('the reader’s cause is shown at the shutter, with what to do', async () => {
    await openCapture()
    await shoot('overexposed tires')
    await screen.findByText(/Tires photo: The screen is too bright/)
    await press('Retake')
    await seePage('Tires: doubtful', true)
  })

  test('a doubtful page is marked, and a retake clears it', async () => {
    await openCapture()
    await shoot('blurred stats')
    await press('Stats: doubtful', 'tab')
    await screen.findByText('Retake the Stats page')
    await shoot('stats')
    await seePage('Stats: read')
  })

  test('a photo is shrunk along its longer side, never enlarged, and its original is deleted', async () => {
    await openCapture()
    for (const [scene, page, size] of [
      ['stats', 'Stats', [4032, 3024]],
      ['tires', 'Tires', [3024, 4032]],
      ['brakes', 'Brake', [1280, 720]],
    ] as const) {
      device.size = { width: size[0], height: size[1] }
      await shoot(scene)
      await seePage(`${page}: read`)
    }
    expect(device.encoded.map(({ format, width, height }: any) => `${format} ${width}×${height}`)).toEqual(
      ['2560×1920', '1600×1200', '1920×2560', '1200×1600', '1280×720', '1280×720'].map((size) => `jpeg ${size}`),
    )
    expect([cachedOriginals(), cachedCopies()]).toEqual([[], []])
  })

  test.each([
    ['tires', 'Tires', ['small']],
    ['faint tires', 'Tires', ['small', 'large']],
    ['distant brakes', 'Brake', ['small', 'large']],
  ])('the large copy is sent only when the small one falls short: %s', async (scene, page, sizes) => {
    await openCapture()
    await shoot(scene)
    await seePage(`${page}: read`)
    expect(standIn.sizes).toEqual(sizes)
  })

  test('when the large copy times out the small one counts, and photos then go one at a time', async () => {
    standIn.slow = true
    await openCapture()
    await shoot('faint tires')
    await waitFor(() => expect(standIn.held).toHaveLength(1))
    await letOneThrough()
    await waitFor(() => expect(standIn.held).toHaveLength(1))
    standIn.failure = 'timeout'
    await letOneThrough()
    await seePage('Tires: doubtful')

    await pick('stats', 'brakes')
    await waitFor(() => expect(firstColumn('SELECT id FROM shots WHERE isEncoded')).toHaveLength(3))
    await settle()
    expect(standIn.held).toHaveLength(1)
  })

  test('picked photos upload two at a time, in order, and Save waits for them', async () => {
    standIn.slow = true
    await openCapture()
    await pick('brakes', 'stats', 'tires', 'antiroll')
    await waitFor(() => expect(keptScenes()).toHaveLength(4))
    await press('Review')
    await screen.findByRole('button', { name: 'Reading 4 photos…', disabled: true })
    expect(standIn.sent.map(({ scene }) => scene)).toEqual(['brakes', 'stats'])

    standIn.slow = false
    await letOneThrough()
    await screen.findByRole('button', { name: 'Reading 1 photo…' })
    await letOneThrough()
    expect((await save()).state.values).toMatchObject({
      brakePressure: 100,
      tirePressureRear: 31.5,
      antirollFront: 24.6,
    })
  })

  test('too many picked photos are refused at once', async () => {
    await openCapture()
    await pick(...Array(21).fill('stats'))
    await screen.findByText('Pick at most 20 photos at a time.')
    expect(rowCount('shots')).toBe(0)
  })

  test('a photo too large to decode is refused unopened', async () => {
    device.size = { width: 12_000, height: 9000 }
    await openCapture()
    await pick('stats')
    await screen.findByText(/over 52 megapixels was left out/)
    expect([rowCount('shots'), cachedOriginals()]).toEqual([0, []])
  })

  test.each([
    ['blurred stats', { fields: { weightKg: { value: 1649 } } }],
    ['a far screen', { error: { code: 'UNKNOWN_PAGE', cause: 'tooFar' } }],
  ])('a photo of %s is shared with the reader’s reply, and only when asked', async (scene, reply) => {
    await openCapture()
    await shoot(scene)
    await press('Stats photo: open')
    await screen.findByRole('button', { name: 'Share this photo' })
    expect(device.shared).toEqual([])
    await press('Share this photo')
    await waitFor(() => expect(device.shared).toHaveLength(1))
    const files = unzipSync(await new File(device.shared[0]).bytes())
    expect(strFromU8(files['photo.jpg'])).toBe(scene)
    expect(JSON.parse(strFromU8(files['reply.json']))).toMatchObject(reply)
    await StorageService.removeEverything()
    expect(new File(device.shared[0]).exists).toBe(false)
  })

  test('a frame that was in the cache when the app was killed goes at the next start', async () => {
    const frames = ['Camera', 'ImageManipulator'].map((folder) => new File(cacheFile('the room', folder)))
    await openCapture()
    expect(frames.map(({ exists }) => exists)).toEqual([false, false])
  })

  test('a removed photo takes its values and its file along', async () => {
    await openCapture()
    await shoot('stats')
    await seePage('Stats: read')
    await press('Stats photo: open')
    await press('Remove photo')
    await seePage('Stats: not shot')
    await waitFor(() => expect(keptScenes()).toEqual([]))
  })

  test('starting over asks first, and photos that were still queued are never sent', async () => {
    standIn.slow = true
    await openCapture()
    await pick('stats', 'tires', 'brakes')
    await waitFor(() => expect(keptScenes()).toHaveLength(3))
    await press('Start over')
    await press('Discard')
    await seePage('Stats: not shot', true)
    await letOneThrough()
    await letOneThrough()
    await waitFor(() => expect(keptScenes()).toEqual([]))
    expect([standIn.sent.length, rowCount('shots')]).toEqual([2, 0])
  })
})

describe('a shot of the wrong thing', () => {
  test('a ratings panel gets "press Toggle Stats"', async () => {
    await openCapture()
    await shoot('ratings')
    await screen.findByText(/shows ratings.*press Toggle Stats/)
    await press('Retake')
    await seePage('Stats: doubtful', true)
    await shoot('stats')
    await seePage('Stats: read')
    expect(screen.queryByText(/shows ratings/)).toBeNull()
    await press('Review')
    await screen.findByText('Sport')
  })

  test('a picture that is not the game is named with its own reason, marks no page, and can be removed', async () => {
    await openCapture()
    await pick('stats', 'a cat', 'a dog')
    await screen.findByText('a dog.jpg not read. That is a dog, not the game.')
    expect(screen.queryByRole('tab', { name: /failed/ })).toBeNull()
    await press('Remove')
    await screen.findByText('a cat.jpg not read. That is a cat, not the game.')
    await press('Remove')
    await waitFor(() => expect(keptScenes()).toEqual(['stats']))
  })

  test('of two cars’ stats pages, the first stays in view and can be chosen', async () => {
    await openCapture()
    await shoot('stats')
    await shoot('stats of a Supra')
    await screen.findByText(/Stats photo is of another car, the 2005 BMW M3/)
    await press('Tune that car')
    await screen.findByText(/Stats photo is of another car, the 1998 Toyota Supra RZ/)
    await press('Remove')
    await press('Review')
    expect((await save()).car).toMatchObject({ gameCarName: M3.label, powerKw: 248 })
  })

  test('a tuning page of another car gets a warning, and none of it is saved', async () => {
    await openCapture()
    await shoot('stats')
    await shoot('tires of a Supra')
    await screen.findByText(/Tires photo is of another car, the 1998 Toyota Supra RZ/)
    await press('Review')
    await press('Save car')
    await screen.findByText('Left out: 1 photo (Tires)')
    expect((await save('Yes, save')).state.values).toEqual({})
    await waitFor(() => expect(keptScenes()).toEqual(['stats']))
  })

  test('a file that is no image is named as such, and the others are read', async () => {
    await openCapture()
    await pick('not an image', 'stats', 'tires')
    await seePage('Stats: read')
    await screen.findByText(/not an image.jpg not read. The file cannot be opened as a photo/)
  })
})

describe('style and parts first', () => {
  test('a stock car is saved from its Ratings view, with nothing typed and no tab shot', async () => {
    await openCapture()
    await shoot('stock ratings')
    await screen.findByText(/This car is stock/)
    await press('Review')
    expect(await screen.findAllByText('Stock')).toHaveLength(3)
    expect((await save()).car).toMatchObject({
      gameCarName: M3.label,
      powerKw: 246,
      weightKg: 1570,
      frontWeightPct: 50,
    })
  })
})

describe('when reading fails', () => {
  test.each([
    ['timeout', 'The connection may be slow'],
    [503, BUSY_MESSAGE],
    ['offline', 'cannot be reached'],
  ] as const)('%s: the cause is named, the photos are kept, and one Retry reads them all', async (failure, cause) => {
    standIn.failure = failure
    await openCapture()
    await shoot('stats')
    await seePage('Stats: failed')
    await shoot('tires')
    await seePage('Gearing: failed')
    await screen.findByText(cause, { exact: false })

    standIn.failure = undefined
    await press('Retry')
    await seePage('Stats: read')
    await seePage('Tires: read')
    expect(keptScenes()).toEqual(['stats', 'tires'])
  })

  test('its values can be typed from the photo instead', async () => {
    await openCapture()
    await shoot('stats')
    await seePage('Stats: read')
    standIn.failure = 'timeout'
    await press('Tires: not shot', 'tab')
    await seePage('Tires: not shot', true)
    await shoot('tires')
    await seePage('Tires: failed')
    await press('Type it in')
    await screen.findByRole('button', { name: 'See the photo of Front tire pressure' })
    await type('Front tire pressure', '2,1')
    expect((await save()).state).toMatchObject({ values: { tirePressureFront: 2.1 }, units: { pressure: 'bar' } })
    expect([rowCount('photos'), rowCount('shots')]).toEqual([1, 1])
  })

  test('a failure stays when another page is shot under the same hint', async () => {
    standIn.failure = 'offline'
    await openCapture()
    await shoot('tires')
    await press('Stats: failed', 'tab')
    standIn.failure = undefined
    await shoot('stats')
    await seePage('Stats: read')
    await press('Review')
    await screen.findByText('248 kW')
    expect(screen.queryByText(/every value is clear/)).toBeNull()
    await press('Retry')
    await screen.findByText('2 pages read, and every value is clear.')
  })

  test('a refused photo keeps the aim on its page, and goes once that is shot again', async () => {
    await openCapture()
    await shoot('a cat')
    await seePage('Stats: failed', true)
    await pick('stats')
    await seePage('Stats: read')
    expect([screen.queryByText(/not read/), rowCount('shots')]).toEqual([null, 1])
  })

  test('a reader that hangs can be left at once for the fields', async () => {
    standIn.slow = true
    await openCapture()
    await pick('stats', 'tires', 'brakes')
    await press('Review')
    await press('Type it in')
    expect([screen.getByLabelText('Power'), screen.getByLabelText('Car name')]).toHaveLength(2)
    screen.getByRole('button', { name: 'Save car', disabled: false })
  })

  test('unread photos wait on the saved car, are read after a restart, and then pass through Review', async () => {
    standIn.failure = 'offline'
    await openCapture()
    await pick('stats', 'tires', 'brakes')
    await screen.findByText(/3 photos not read/)
    await press('Type it in')
    await typeCar('Project car')
    await save()
    await screen.findByRole('button', { name: '3 photos wait to be read' })
    await press('New shots of this car')
    await screen.findByText(/3 photos from .* are waiting here/)
    await press('Close modal')
    await waitFor(() => expect(screen.queryByText(/are waiting here/)).toBeNull())

    standIn.failure = undefined
    await openApp()
    await waitFor(() => expect(firstColumn('SELECT id FROM shots WHERE readout IS NULL')).toEqual([]))
    await press(/^Project car/)
    await press('Review 3 photos of this car')
    await screen.findByText(/2 photos are of a 2005 BMW M3. Is “Project car” the same car\?/)
    await press('Same car')
    const { car, state } = await save('Update car')
    expect([car.powerKw, state.values.tirePressureRear, state.values.brakePressure]).toEqual([248, 31.5, 100])
    expect([rowCount('photos'), rowCount('shots')]).toEqual([3, 0])
  })

  test('a photo that is read after its retake was saved is out of date', async () => {
    standIn.failure = 'offline'
    await openCapture()
    await shoot('tires')
    await seePage('Stats: failed')
    standIn.failure = undefined
    await pick('stats', 'changed tires')
    await press('Review')
    await save()
    await press('1 photo waits to be read')
    await press('Retry')
    await screen.findByText(/Tires photo is from before that page last changed/)
  })

  test('failed photos are sent again unasked', async () => {
    // Shortens the pause. The testing library would take a spy for Jest's fake timers.
    const { setTimeout } = globalThis
    globalThis.setTimeout = ((work, delayMs, ...rest) =>
      setTimeout(work, delayMs === 15_000 ? 1 : delayMs, ...rest)) as any
    try {
      standIn.slow = true
      await openCapture()
      await shoot('stats')
      await waitFor(() => expect(standIn.held).toHaveLength(1))
      standIn.failure = 'offline'
      await letOneThrough()
      await waitFor(() => expect(standIn.held).toHaveLength(1))
      await seePage('Stats: failed')
      standIn.failure = undefined
      await letOneThrough()
      await seePage('Stats: read')
    } finally {
      globalThis.setTimeout = setTimeout
    }
  })
})

describe('without a camera', () => {
  test('denied permission offers the picker and the settings link', async () => {
    device.permission = 'denied'
    await openCapture()
    await press('Open settings')
    expect(Linking.openSettings).toHaveBeenCalled()
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull()
    await pick('stats')
    await seePage('Stats: read')
  })

  test('permission that was never answered can be asked for', async () => {
    device.permission = 'undetermined'
    await openCapture()
    await press('Allow camera')
    await shoot('stats')
    await seePage('Stats: read')
  })

  test('a camera that will not start can be tried again', async () => {
    device.cameraStarts = false
    await openCapture()
    await screen.findByText(/It would not start/)
    device.cameraStarts = true
    await press('Try again')
    await screen.findByRole('button', { name: 'Take photo', disabled: false })
  })
})

describe('keeping a capture', () => {
  test('it survives the app being killed, and only what was unread is sent again', async () => {
    await openCapture()
    await shoot('stats')
    await seePage('Stats: read')
    standIn.slow = true
    await shoot('tires')
    await waitFor(() => expect(standIn.held).toHaveLength(1))

    standIn.slow = false
    await openApp()
    await press('Continue your capture')
    await seePage('Tires: read')
    expect(standIn.sent.map(({ scene }) => scene)).toEqual(['stats', 'tires', 'tires'])
  })

  test('a shot that is still to be re-encoded outlives the cache', async () => {
    await openCapture()
    await withFullDisk('UPDATE OF isEncoded ON shots', async () => {
      await shoot('stats')
      await seePage('Stats: failed')
    })
    emptyCache()
    await openCapture()
    await seePage('Stats: read')
    await waitFor(() => expect(keptScenes()).toEqual(['stats']))
  })

  test('a photo that the app died on is opened again only on Retry', async () => {
    standIn.failure = 'offline'
    await openCapture()
    await shoot('stats')
    await seePage('Stats: failed')
    rawDatabase().exec('UPDATE shots SET isEncoded = 0, isOpening = 1')
    standIn.failure = undefined
    device.encoded = []
    await openCapture()
    await screen.findByText(/The app closed while opening it/)
    expect(device.encoded).toEqual([])
    await press('Retry')
    await seePage('Stats: read')
  })

  test('shots from days ago are not carried on with unasked', async () => {
    await openCapture()
    await shoot('stats')
    await seePage('Stats: read')
    rawDatabase().exec('UPDATE shots SET takenAtMs = takenAtMs - 2 * 86400000')
    await openCapture()
    await screen.findByText(/1 photo from 2 days ago is waiting/)
    await press('Keep')
    await seePage('Stats: read')
  })

  test('a shot that cannot be stored says so, and the same page is asked for', async () => {
    await openCapture()
    await withFullDisk('INSERT ON shots', async () => {
      await press('Take photo')
      await screen.findByText(/could not be saved/)
    })
    await seePage('Stats: not shot', true)
  })

  test('a readout that cannot be stored fails the shot, and Retry recovers it', async () => {
    await openCapture()
    await withFullDisk('UPDATE OF readout ON shots', async () => {
      await shoot('stats')
      await screen.findByText(/Stats photo not read.*could not be saved/)
    })
    await press('Retry')
    await seePage('Stats: read')
  })
})
