import { render, screen, waitFor } from '@testing-library/react-native'
import App from '@/App'
import * as DraftService from '@/services/DraftService'
import * as PlanService from '@/services/PlanService'
import { openApp, press, type } from './support/app'
import { addCar, CAR_NAME } from './support/cars'
import { rawDatabase, rowCount } from './support/sqliteEngine'

test('acceptance 1: a fresh install opens an empty Garage with Capture and 3 trial days', async () => {
  render(<App />)
  await press('Get started')

  expect(await screen.findByText('Snap your first car')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Capture' })).toBeOnTheScreen()
  expect(screen.getByText('Free trial: 3 days left')).toBeOnTheScreen()
})

test('a card shows the name, class, figures and style, in the player\'s units', async () => {
  await addCar()
  await openApp({ unitSystem: 'imperial' })

  const card = await screen.findByRole('button', { name: CAR_NAME })
  expect(card).toHaveTextContent(/333 hp · 3415 lb · RWD.*B.*554.*Balanced/)
})

test('two builds of one model are two cards', async () => {
  await addCar()
  await addCar({ figures: { powerKw: 500, drivetrain: 'AWD' } })
  await openApp({ unitSystem: 'metric' })

  expect(await screen.findByText('500 kW · 1549 kg · AWD')).toBeOnTheScreen()
  expect(screen.getByText('248 kW · 1549 kg · RWD')).toBeOnTheScreen()
})

test('a name stays text, whatever it holds', async () => {
  const name = '\'); DROP TABLE cars; -- <b>%{power}</b> $&'
  await addCar({ name })
  await openApp()
  await press(`Delete ${name}`)

  expect(await screen.findByText(`${name} goes for good, with its tunes, runs and photos.`)).toBeOnTheScreen()
})

test('deleting asks first, and takes only that car\'s rows', async () => {
  await addCar()
  await addCar({ name: '1998 Toyota Supra RZ' })
  await openApp()

  await press(`Delete ${CAR_NAME}`)
  await press('Cancel')
  expect(rowCount('cars')).toBe(2)

  await press(`Delete ${CAR_NAME}`)
  await press('Delete')
  await waitFor(() => expect(screen.queryByText(CAR_NAME)).toBeNull())
  expect(screen.getByText('1998 Toyota Supra RZ')).toBeOnTheScreen()
  expect(['cars', 'plans', 'setups'].map(rowCount)).toEqual([1, 1, 1])
})

test('a Garage that cannot be read says so, and opens on a retry', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  await addCar()
  rawDatabase().exec('ALTER TABLE plans RENAME TO hidden')
  await openApp()
  await screen.findByText('Could not open your data')

  rawDatabase().exec('ALTER TABLE hidden RENAME TO plans')
  await press('Try again')
  expect(await screen.findByText(CAR_NAME)).toBeOnTheScreen()
})

test('a car is renamed, keeps its name through new shots, and gets the game\'s back for a blank', async () => {
  const carId = await addCar()
  await openApp()
  await press(`Rename ${CAR_NAME}`)
  await type('Name', '  Dirt M3 ')
  await press('Save name')
  await addCar({ carId })
  expect(await screen.findByRole('button', { name: 'Dirt M3' })).toHaveTextContent(/Dirt M3.*2005 BMW M3/)

  await press('Rename Dirt M3')
  await type('Name', ' ')
  await press('Save name')
  expect(await screen.findByRole('button', { name: CAR_NAME })).toBeOnTheScreen()
})

test('a card says when its figures are from before a part, and an odd plan costs no other card', async () => {
  const carId = await addCar()
  await PlanService.dispatch(carId, { type: 'partTicked', part: 'weightReduction' })
  const oddId = await addCar({ name: 'Odd plan' })
  rawDatabase().run(`UPDATE plans SET game = json_set(game, '$.steps', json('[{"type":"x"}]')) WHERE carId = ?`, [
    oddId,
  ])
  await openApp()

  expect(await screen.findByRole('button', { name: CAR_NAME })).toHaveTextContent(/from before the parts changed/)
  expect(screen.getByRole('button', { name: 'Odd plan' })).not.toHaveTextContent(/from before/)
})

test('a second build of a model has a name of its own, on its card and its plan, until it is renamed', async () => {
  await addCar()
  await addCar()
  await openApp()
  await press(`${CAR_NAME} (build 2)`)
  await screen.findByRole('heading', { name: `${CAR_NAME} (build 2)` })

  await press(`Rename ${CAR_NAME}`)
  await type('Name', 'Dirt M3')
  await press('Save name')
  await screen.findByRole('heading', { name: 'Dirt M3' })
})

test('a search box comes once the cars outgrow the screen, and finds them as people type', async () => {
  const [MIATA, GR86, LAMBO] = ['1994 Mazda MX-5 Miata', '2022 Toyota GR86', '2020 Lamborghini Huracán EVO']
  await addCar({ name: MIATA })
  await addCar({ name: GR86 })
  await addCar({ name: LAMBO, figures: { drivetrain: 'AWD', piClass: 'S1', piValue: 780 } })
  await openApp()
  await screen.findByText(MIATA)
  expect(screen.queryByLabelText('Search your cars')).toBeNull()

  for (const name of ['Beat', 'Civic', 'Focus']) {
    await addCar({ name })
  }
  for (const [typed, name] of [['mx5', MIATA], ['GR 86 ', GR86], ['evo huracan', LAMBO], ['s1 awd', LAMBO]]) {
    await type('Search your cars', typed)
    expect(screen.getByRole('button', { name: /^Delete/ })).toHaveAccessibleName(`Delete ${name}`)
  }
  await type('Search your cars', 'ferrari')
  await screen.findByText('No such car')
  await press('Clear the search')
  await screen.findByText('Focus')
})

test('the car last worked on comes first, and a card counts its own waiting photos', async () => {
  const carId = await addCar()
  await addCar({ name: 'Newer' })
  const order = () => screen.getAllByRole('button', { name: /^Delete/ }).map(({ props }) => props.accessibilityLabel)
  await openApp()
  await screen.findByText('Newer')
  expect(order()).toEqual(['Delete Newer', `Delete ${CAR_NAME}`])

  await PlanService.dispatch(carId, { type: 'tabSet', page: 'tires' })
  jest.spyOn(DraftService, 'listUnfinished').mockResolvedValue([{ carId, shotCount: 2, readCount: 0 }])
  await openApp()
  await screen.findByText('2 photos waiting')
  expect(order()).toEqual([`Delete ${CAR_NAME}`, 'Delete Newer'])
  expect(screen.getByRole('button', { name: CAR_NAME })).toHaveTextContent(/2 photos waiting/)
})
