import { openCapture, pick, review, save, seePage, seePlan, shoot, typeCar, withFullDisk } from './steps'
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'
import { colors } from '@/config/theme.config'
import * as DraftService from '@/services/DraftService'
import * as GarageService from '@/services/GarageService'
import * as StorageService from '@/services/StorageService'
import { openApp, press, type } from '../support/app'
import { addCar, CAR_NAME, VALUES } from '../support/cars'
import { rawDatabase, rowCount } from '../support/sqliteEngine'
import { keptScenes } from './device'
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

  test('a sure field shows its confidence and can be edited too, and a padlock shows as one', async () => {
    await review('stats', 'antiroll', 'locked aero')
    screen.getByRole('button', { name: 'Front downforce: locked. Edit' })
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

  test('a doubtful value shows its own crop of the photo', async () => {
    await review('stats', 'blurred tires')
    const { width, height, left, top } = StyleSheet.flatten((await screen.findByTestId('crop')).props.style)
    const frame = StyleSheet.flatten(
      screen.getByRole('button', { name: 'See the photo of Rear tire pressure' }).props.style,
    )
    expect(left + 0.72 * width).toBeCloseTo(frame.width / 2)
    expect(top + 0.415 * height).toBeCloseTo(frame.height / 2)
    expect(0.04 * width).toBeGreaterThan(frame.width / 3)
  })

  test('figures are checked in the photo’s units, whatever the settings', async () => {
    await openCapture('imperial')
    await pick('stats in kg and PS')
    await press('Review')
    await screen.findByRole('button', { name: /^Power: 337 PS/ })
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

  test('a model that is already owned is added as a new build, or updates the old one', async () => {
    await addCar({ candidate: M3 })
    await review('upgraded stats')
    await press('Save car')
    await press(`Update my ${CAR_NAME}`, 'radio')
    expect((await save('Save')).car.powerKw).toBe(300)
    expect(rowCount('cars')).toBe(1)

    await review('stats')
    await press('Save car')
    await save('Save')
    expect((await GarageService.listCars()).map(({ powerKw }) => powerKw)).toEqual([248, 300])
  })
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

test('typed gears that rise, or come without their count, are refused by name', async () => {
  await review('stats')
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
    await review('tires')
    await StorageService.removeCar(car.id)
    expect(keptScenes()).toEqual(['tires'])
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

  test('only the pages that the plan needs are asked for', async () => {
    await addCar({ candidate: M3 })
    await openApp()
    await press(new RegExp(`^${CAR_NAME}`))
    await press(/^Step 3/, 'tab')
    await press(/^Aero/, 'tab')
    await press('Pin the range of Front downforce')
    await press('Take a second shot')
    await seePage('Aero: not shot', true)
    expect(screen.getAllByRole('tab')).toHaveLength(1)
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
