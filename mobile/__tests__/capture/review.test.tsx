import { openCapture, pick, review, save, seePage, seePlan, shoot, typeCar, withFullDisk } from './steps'
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { ImageManipulator } from 'expo-image-manipulator'
import { DeviceEventEmitter, Dimensions } from 'react-native'
import { colors } from '@/config/theme.config'
import * as DraftService from '@/services/DraftService'
import * as GarageService from '@/services/GarageService'
import * as PlanService from '@/services/PlanService'
import * as StorageService from '@/services/StorageService'
import { openApp, press, type } from '../support/app'
import { addCar, CAR_NAME, VALUES } from '../support/cars'
import { rawDatabase, rowCount } from '../support/sqliteEngine'
import { device, keptScenes } from './device'
import { M3, standIn } from './standIn'

const HIGHLIGHT = { backgroundColor: colors.cautionTint }

const checkOrder = () => screen.getAllByTestId(/^check-/).map(({ props }) => props.testID)

test('acceptance 3: a field read at confidence 0.5 is highlighted and editable', async () => {
  await review('blurred stats')
  const row = screen.getByTestId('check-weightKg')
  expect(row).toHaveStyle(HIGHLIGHT)
  within(row).getByText('50% sure')
  expect(within(row).getByLabelText('Weight')).toHaveDisplayValue('1649')
  expect(checkOrder()).toEqual(['check-weightKg'])

  await type('Weight', '1549')
  expect(screen.getByTestId('check-weightKg')).not.toHaveStyle(HIGHLIGHT)
  expect((await save()).car.weightKg).toBe(1549)
})

describe('fields', () => {
  test('the missing come before the doubtful, each with its photo one tap away', async () => {
    await review('blurred tires', 'stats with glare')
    expect(checkOrder()).toEqual(['check-frontWeightPct', 'check-powerKw', 'check-tirePressureRear'])
    await press('See the photo of Rear tire pressure')
    await screen.findByRole('heading', { name: 'Tires photo' })
    screen.getByText('Rear tire pressure: 37.5 psi')
  })

  test('clear pages are folded, with each field, its confidence and its padlock one tap away', async () => {
    await review('stats', 'antiroll', 'locked aero')
    screen.getByText('1549 kg')
    expect(screen.queryByText('98%')).toBeNull()
    await press('Aero: Locked')
    screen.getByRole('button', { name: 'Front downforce: locked. Edit' })
    await press('Antiroll Bars: 2 values')
    await press('Front antiroll bar: 24.60, 98% sure. Edit')
    await type('Front antiroll bar', '24,8')
    expect((await save()).state).toMatchObject({
      values: { antirollFront: 24.8, antirollRear: 31.2 },
      locked: ['aeroFront', 'aeroRear'],
    })
  })

  test('a doubtful value is saved only once the player has vouched for it', async () => {
    await review('blurred stats', 'blurred tires')
    await press('Rear tire pressure is right')
    await press('Save car')
    await screen.findByText('Weight: 1649 kg')
    expect(screen.queryByText('Rear tire pressure: 37.5 psi')).toBeNull()
    expect(rowCount('cars')).toBe(0)
    expect((await save('Yes, save')).state).toMatchObject({
      car: { weightKg: 1649 },
      values: { tirePressureRear: 37.5 },
    })
  })

  test('an impossible or missing value is named, and nothing is saved', async () => {
    await review('stats with glare')
    await press('Save car')
    await within(screen.getByTestId('check-frontWeightPct')).findByText('Front weight is needed for a tune.')
    await type('Front weight', '520')
    await within(screen.getByTestId('check-frontWeightPct')).findByText(/Front weight.*20.*80/)
    await press('Save car')
    expect(rowCount('cars')).toBe(0)
  })

  test('half a number is not called impossible while it is being typed', async () => {
    await review('blurred stats')
    fireEvent(screen.getByLabelText('Weight'), 'focus')
    await type('Weight', '15')
    expect(screen.queryByRole('alert')).toBeNull()
    fireEvent(screen.getByLabelText('Weight'), 'blur')
    screen.getByRole('alert')
  })

  test('doubtful values show small crops, for which their photo is opened once', async () => {
    await openCapture()
    await pick('shaken brakes')
    await seePage('Brake: doubtful')
    const manipulate = jest.spyOn(ImageManipulator, 'manipulate')
    await press('Review')
    await waitFor(() => expect(screen.getAllByTestId('crop')).toHaveLength(2))

    expect(manipulate.mock.calls.map(([source]) => typeof source)).toEqual(['string', 'object', 'object'])
    const [middle, corner] = device.encoded.slice(-2).map(({ crop }: any) => crop)
    expect((middle.originX + middle.width / 2) / device.size.width).toBeCloseTo(0.72)
    expect(middle.width / device.size.width).toBeLessThan(0.1)
    expect({ width: corner.originX + corner.width, height: corner.originY + corner.height }).toEqual(device.size)
  })

  test('on a sideways phone, the bars give way to the keyboard', async () => {
    const window = Dimensions.get('window')
    const bars = () => ['Back', 'Save car'].filter((name) => screen.queryByRole('button', { name }))
    const keyboard = (event: string) => act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height: 200 } }))
    await review('blurred stats')
    await keyboard('keyboardDidShow')
    expect(bars()).toHaveLength(2)
    act(() => Dimensions.set({ window: { ...window, width: 844, height: 390 } }))
    expect(bars()).toEqual([])
    await keyboard('keyboardDidHide')
    expect(bars()).toHaveLength(2)
    act(() => Dimensions.set({ window }))
  })

  test('what was typed in an outage gives way to the photo: a value in one tap, and a name by itself', async () => {
    standIn.failure = 'offline'
    await openCapture('imperial')
    await shoot('stats in kg and PS')
    await press('Type it in')
    await type('Car name', 'm3')
    await type('Weight', '1210')
    standIn.failure = undefined
    await press('Retry')
    await screen.findByRole('button', { name: 'Keep my 1210 lb' })
    await press('Use 1210 kg')
    expect((await save()).car).toMatchObject({ weightKg: 1210, gameCarName: M3.label })
  })

  test('figures are checked in the photo’s units, whatever the settings', async () => {
    await openCapture('imperial')
    await pick('stats in kg and PS')
    await press('Review')
    await screen.findByText('337 PS')
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('1210')
    await type('Weight', '1218')
    expect((await save()).car.weightKg).toBe(1218)
  })

  test('two shots of a page that disagree are asked about', async () => {
    await review('stats', 'tires', 'metric tires with no header')
    expect(screen.queryByText(/every value is clear/)).toBeNull()
    await press('Use the photo with Front tire pressure: 1.5 bar')
    expect((await save()).state.values).toEqual({ tirePressureFront: 1.5, tirePressureRear: 1.6 })
  })

  test('a correction replaces a shot, and a retake the correction, whatever the clock says', async () => {
    const setClockBack = (ms: number) => jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() - ms)
    await review('stats', 'blurred tires')
    setClockBack(120_000)
    await type('Rear tire pressure', '35')
    expect(screen.getByTestId('check-tirePressureRear')).not.toHaveStyle(HIGHLIGHT)
    setClockBack(240_000)
    await press('Back')
    await shoot('changed tires')
    await press('Review')
    expect((await save()).state.values.tirePressureRear).toBe(27)
  })

  test('a read figure can be checked in the other unit without changing', async () => {
    await review('blurred stats')
    await press('Weight is in kg. Change unit')
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('3635')
    expect(screen.getByTestId('check-weightKg')).toHaveStyle(HIGHLIGHT)
  })

  test('a misread unit changes on both axles, vouches for no digits, and is refused if they misfit it', async () => {
    await review('stats', 'blurred tires')
    await press('Rear tire pressure is in psi. Change unit')
    await press('Save car')
    await screen.findByLabelText('Front tire pressure')
    expect(screen.getAllByText(/Front tire pressure.*3.8 bar/)).not.toEqual([])
    await press('Rear tire pressure is in bar. Change unit')
    within(screen.getByTestId('check-tirePressureRear')).getByText('50% sure')
  })

  test('nothing is asked for while its photo is still being read', async () => {
    standIn.slow = true
    await openCapture()
    await shoot('stats')
    await press('Review')
    await screen.findByText('Values appear as their photos are read.')
    expect([screen.queryByLabelText('Power'), screen.queryByLabelText('Car name')]).toEqual([null, null])
  })

  test('a corrected PI brings its own class, and stays when a tab is added', async () => {
    await review('stats')
    await press(/^Stats: \d values/)
    await press(/^PI: 554/)
    await type('PI', '654')
    await press('Back')
    await shoot('tires')
    await press('Review')
    expect((await save()).car).toMatchObject({ piClass: 'A', piValue: 654 })
  })

  test('the game is asked for when the photo does not settle it', async () => {
    await review('stats without a badge')
    await press('Save car')
    await within(screen.getByTestId('check-game')).findByRole('alert')
    await press('Game: Horizon 5', 'radio')
    expect((await save()).car.game).toBe('fh5')
  })
})

describe('the car', () => {
  test('the top three are offered, and another than the first can be chosen', async () => {
    await review('stats')
    screen.getByRole('radio', { name: '1997 BMW M3' })
    await press('2008 BMW M3', 'radio')
    expect((await save()).car).toMatchObject({ gameCarName: '2008 BMW M3', year: 2008 })
  })

  test('a weak match is not chosen for the player', async () => {
    await review('stats with a weak match')
    await press('Save car')
    await screen.findAllByText('Choose the car, or type its name.')
    await press('None of these', 'radio')
    await type('Car name', ' Bobby\'s "M3"; DROP TABLE cars ')
    expect((await save()).car).toMatchObject({ gameCarName: 'Bobby\'s "M3"; DROP TABLE cars', listId: null })
  })

  test('with no match, the name that was read is there to correct', async () => {
    await review('stats of no listed car')
    expect(screen.getByLabelText('Car name')).toHaveDisplayValue('KIT CAR')
  })

  test('“None of these” searches the lists, and the figures stay the photo’s', async () => {
    await review('stats')
    await press('None of these', 'radio')
    await type('Car name', 'gr86')
    await press('2022 Toyota GR86', 'radio')
    expect((await save()).car).toMatchObject({ model: 'GR86', powerKw: 248, piValue: 554 })
  })

  test('picked by name, it has its stock figures, class and gearbox, and they can be corrected', async () => {
    await openApp({ unitSystem: 'metric' })
    await press('Add a car by name')
    await type('Car name', 'never')
    await press('2021 Rimac Nevera', 'radio')
    screen.getByRole('button', { name: 'Number of gears: 1, stock. Edit' })
    await press(/^Weight: .* kg, stock/)
    await type('Weight', '1900')
    await press('Game: Horizon 6', 'radio')
    const { car, state } = await save()
    expect(car).toMatchObject({ game: 'fh6', drivetrain: 'AWD', weightKg: 1900, piClass: expect.any(String) })
    expect([car.powerKw > 1000, state.gearCount, standIn.sent]).toEqual([true, 1, []])
  })

  test('a name that is typed out and not picked is still that car', async () => {
    await openCapture()
    await press('Type it in')
    await typeCar('rimac nevera')
    expect((await save()).state).toMatchObject({ car: { powerKw: 300 }, stock: { electric: true } })
  })

  test('by name, its game is asked for, and so are photos left from before', async () => {
    await review('tires of a Supra')
    await openApp()
    await press('Add a car by name')
    await press('Discard')
    await type('Car name', 'gr86')
    await press('2022 Toyota GR86', 'radio')
    await press('Save car')
    await within(screen.getByTestId('check-game')).findByRole('alert')
    await press('Game: Horizon 5', 'radio')
    expect((await save()).state).toMatchObject({ car: { game: 'fh5', piValue: expect.any(Number) } })
    expect(rowCount('photos')).toBe(0)
  })
})

describe('from the Garage, shots of a model that is already owned', () => {
  test('update it, or add a new build', async () => {
    await addCar({ candidate: M3 })
    await review('upgraded stats')
    await press(`Update my ${CAR_NAME}`, 'radio')
    expect((await save('Update car')).car.powerKw).toBe(300)

    await review('stats')
    await save()
    expect((await GarageService.listCars()).map(({ powerKw }) => powerKw)).toEqual([248, 300])
  })

  test('need no figures if they are tabs alone', async () => {
    await addCar({ candidate: M3 })
    await openCapture()
    await pick('changed tires')
    await press('Review')
    expect((await save('Update car')).state.values).toEqual({ ...VALUES, tirePressureFront: 28, tirePressureRear: 27 })
    expect([rowCount('cars'), rowCount('shots')]).toEqual([1, 0])
  })

  test('cannot undo a tab that was set after they were taken', async () => {
    const carId = await addCar({ candidate: M3 })
    await review('stats', 'changed tires')
    await act(() => PlanService.dispatch(carId, { type: 'tabSet', page: 'tires' }))
    await press(`Update my ${CAR_NAME}`, 'radio')
    await screen.findByText(/Tires photo is from before that page last changed/)
  })

  test('get that car’s questions: six gears of its ten-speed leave it a ten-speed', async () => {
    const carId = await addCar({ candidate: M3 })
    await PlanService.dispatch(carId, { type: 'partTicked', part: 'tenSpeed' })
    await review('stats', 'top of the gears')
    await press(`Update my ${CAR_NAME}`, 'radio')
    await press('Update car')
    await screen.findByText('Number of gears: 10')
    expect((await save('Yes, save')).state).toMatchObject({ gearCount: 10, installed: ['tenSpeed'] })
  })
})

test('a count of gears that the player vouches for is the car’s', async () => {
  await review('stats', 'top of the gears')
  await press('Save car')
  expect((await save('Yes, save')).state.gearCount).toBe(6)
})

test('a car can be entered wholly by hand, offline, in the units that its game prints', async () => {
  await openCapture('imperial')
  await press('Type it in')
  await type('Car name', 'Project car')
  await type('Power', '400')
  await type('Weight', '1200')
  await press('Weight is in lb. Change unit')
  await type('Front weight', '52,5')
  await press('Drivetrain: FWD', 'radio')
  await press('Game: Horizon 6', 'radio')

  await press('Type in Springs')
  await press('Front springs is in lb/in. Change unit')
  await type('Rear springs', '95,5')
  await press('Type in Alignment')
  await type('Front camber', '1,5')
  await press('Change the sign of Front camber')
  await press('Type in Differential')
  await type('Front acceleration', '30')
  expect(screen.queryByLabelText('Rear acceleration')).toBeNull()

  const { car, state } = await save()
  expect(car).toMatchObject({
    gameCarName: 'Project car',
    powerKw: 298.3,
    weightKg: 1200,
    frontWeightPct: 52.5,
    drivetrain: 'FWD',
  })
  expect(state.values).toEqual({ springRear: 95.5, camberFront: -1.5, diffFrontAccel: 30 })
  expect(state.units).toEqual({ springRate: 'kgf/mm' })
  expect(standIn.sent).toEqual([])
})

test('a failed Gearing photo asks how many gears there are, and then for each', async () => {
  await review('stats')
  await press('Back')
  standIn.failure = 'offline'
  await press('Gearing: not shot', 'tab')
  await shoot('gearing')
  await seePage('Gearing: failed')
  await press('Type it in')
  await press('Number of gears: 7', 'radio')
  await type('7th gear', '0.8')
  expect(screen.queryByLabelText('8th gear')).toBeNull()
})

test('what a refused tab leaves open is not among the car’s figures', async () => {
  await openCapture()
  await press('Tires: not shot', 'tab')
  await shoot('a cat')
  await press('Type it in')
  await screen.findByRole('heading', { name: 'Its figures' })
  screen.getByRole('heading', { name: '2 values to check' })
})

test('typed gears that rise, or come without their count, are refused by name', async () => {
  await review('stats')
  await press('Type in other pages')
  await press('Type in Gearing')
  await type('1st gear', '1.0')
  await type('2nd gear', '2.5')
  await type('5th gear', '4.0')
  await press('Save car')
  await screen.findAllByText(/2nd gear must be lower/)
  screen.getAllByText(/Number of gears is missing/)
  expect(rowCount('cars')).toBe(0)
})

describe('a typed car that was abandoned', () => {
  const abandon = async () => {
    await openCapture()
    await press('Type it in')
    await typeCar('Project car')
    await press('Back')
  }

  test('does not carry over into the photos of another', async () => {
    await abandon()
    await shoot('stats with a weak match')
    await press('Start fresh')
    await press('Review')
    await press('2008 BMW M3', 'radio')
    expect((await save()).car).toMatchObject({ gameCarName: '2008 BMW M3', powerKw: 248 })
  })

  test('is asked about when Capture is next opened', async () => {
    await abandon()
    await openCapture()
    await screen.findByText(/You began typing in Project car/)
  })
})

describe('keeping a review', () => {
  test('a damaged capture costs only itself, and can be deleted', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    await addCar()
    await review('stats')
    rawDatabase().exec('UPDATE drafts SET edits = \'{"weightKg":\'')
    await openApp()
    await screen.findByRole('button', { name: new RegExp(`^${CAR_NAME}`) })
    await press('Continue your capture')
    await screen.findByText(/damaged/)
    await StorageService.remove({ kind: 'capture', id: 'new' })
    await seePage('Stats: not shot')
  })

  test('edits and the chosen car survive the app being killed', async () => {
    await review('blurred stats')
    await type('Weight', '1555')
    await press('2008 BMW M3', 'radio')
    await DraftService.loadDraft(undefined)

    await openCapture()
    await press('Review')
    expect((await save()).car).toMatchObject({ gameCarName: '2008 BMW M3', weightKg: 1555 })
  })

  test('a save that fails half-way stores nothing, loses nothing, and can be repeated', async () => {
    await review('blurred stats')
    await type('Weight', '1555')
    await withFullDisk('INSERT ON photos', async () => {
      await press('Save car')
      await screen.findByText(/could not be saved/)
    })
    expect([rowCount('cars'), rowCount('setups'), rowCount('shots'), keptScenes()]).toEqual([
      0,
      0,
      1,
      ['blurred stats'],
    ])
    expect((await save()).car.weightKg).toBe(1555)
  })

  test('a car\'s photo files go when the car goes, and those of a capture in progress stay', async () => {
    await review('stats')
    const { car } = await save()
    await review('brakes')
    await StorageService.removeCar(car.id)
    expect(keptScenes()).toEqual(['brakes'])
    await StorageService.removeEverything()
    expect(keptScenes()).toEqual([])
  })
})

describe('new shots of a garage car', () => {
  const openItsCapture = async () => {
    await openApp()
    await press(new RegExp(`^${CAR_NAME}`))
    await press('New shots of this car')
  }

  test('they need no stats page, change only what they show, and return to the plan', async () => {
    await addCar({ candidate: M3 })
    await openItsCapture()
    await pick('changed tires')
    await press('Review')
    const { state } = await save('Update car')
    expect(state.values).toEqual({ ...VALUES, tirePressureFront: 28, tirePressureRear: 27 })
    expect([rowCount('cars'), rowCount('photos')]).toEqual([1, 1])
  })

  test('the page that the plan needs is asked for', async () => {
    await addCar({ candidate: M3 })
    await openApp()
    await press(new RegExp(`^${CAR_NAME}`))
    await press(/^Step 3/, 'tab')
    await press(/^Aero/, 'tab')
    await press(/^Front downforce:/)
    await press('Pin range')
    await press('Take a second shot')
    await seePage('Aero: not shot', true)
  })

  test('one typed gear leaves the others as they are', async () => {
    await addCar({ candidate: M3 })
    await openItsCapture()
    await press('Type it in')
    await press('Type in Gearing')
    await type('1st gear', '3,9')
    expect((await save('Update car')).state).toMatchObject({ gearCount: 6, values: { ...VALUES, gear1: 3.9 } })
  })

  test('they and a new car\'s capture neither mix nor displace each other', async () => {
    await addCar({ candidate: M3 })
    await review('brakes')
    await openItsCapture()
    await seePage('Brake: not shot')
    await shoot('changed tires')
    await press('Review')
    expect((await save('Update car')).state.values.brakePressure).toBe(VALUES.brakePressure)

    await openCapture()
    await seePage('Brake: read')
    await seePage('Tires: not shot')
  })

  test('a page of another car is never saved to it', async () => {
    await addCar({ candidate: M3 })
    await openItsCapture()
    await shoot('tires of a Supra')
    await press('Review')
    await press('Update car')
    await screen.findByText(/nothing of this car to save/)
    expect(rowCount('photos')).toBe(0)
  })

  test('shots left from an earlier visit are asked about, since the plan may have changed the car', async () => {
    await addCar({ candidate: M3 })
    await openItsCapture()
    await shoot('tires')
    await seePage('Tires: read')
    await press('Back')
    await seePlan()
    await press('New shots of this car')
    await press('Discard')
    await seePage('Tires: not shot')
    await waitFor(() => expect(keptScenes()).toEqual([]))
  })
})
