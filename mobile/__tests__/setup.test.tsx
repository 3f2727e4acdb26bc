import { Share } from 'react-native'
import { buildOf } from '@ctc/tuning'
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import * as PlanService from '@/services/PlanService'
import { openApp, press, settle } from './support/app'
import { CAR_NAME, VALUES } from './support/cars'
import { choose, currentValues, goTo, isAt, openPlan, openTab, shownFields } from './support/plan'

const LOCKED_BARS = { locked: ['antirollFront', 'antirollRear'] }

test('the sheet holds every change and is remembered, and Undo takes back only what All set marked', async () => {
  const carId = await openPlan()
  const { changes } = (await PlanService.load(carId)).view.tune
  await goTo('Setup')
  await press('Set in game')
  await screen.findByText('8 tabs left')
  const withTiresSet = await currentValues(carId)
  await press('Sheet')

  await openApp()
  await press(CAR_NAME)
  await isAt('Setup')
  expect(shownFields()).toEqual(changes.map(({ field }) => field))
  await press('All set in game')
  await screen.findByText(/^Every tab is set/)
  expect((await PlanService.load(carId)).view.tune.changes).toEqual([])

  await press('Undo')
  await screen.findByRole('button', { name: 'All set in game' })
  expect(await currentValues(carId)).toEqual(withTiresSet)
})

test('the sheet shares every value, also those that are set already, and a version shares its own', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  const carId = await openPlan()
  await PlanService.dispatch(carId, { type: 'allSet' })
  await goTo('Setup')
  await press('Sheet')
  await press('Share as text')

  const { caster } = await currentValues(carId)
  expect(share.mock.calls[0][0].message).toMatch(new RegExp(`${CAR_NAME}.*Balanced.*B 554.*Caster +${caster}`, 's'))

  await press('Setup versions')
  await press(/Version 1/)
  await press('Share as text')
  expect(share.mock.calls[1][0].message).toMatch(/Pressure +36\.0 psi +24\.0 psi/)
})

test('while rows are below the screen, Set in game shows them and records nothing, on each tab anew', async () => {
  const carId = await openPlan()
  await goTo('Setup')
  const rows = screen.getByTestId('setup-rows')
  fireEvent(rows.parent.parent, 'layout', { nativeEvent: { layout: { height: 200 } } })
  fireEvent(rows, 'layout', { nativeEvent: { layout: { height: 400 } } })

  await press('Set in game')
  await press('Set in game')
  await settle()
  expect(await currentValues(carId)).toEqual(VALUES)
  expect(screen.queryByText('more below')).toBeNull()

  await press('Set in game')
  await screen.findByText('8 tabs left')
  await screen.findByText('more below')
})

test('missing parts are named on the first tab alone, and at the end in place of "go and drive"', async () => {
  const carId = await openPlan(LOCKED_BARS)
  await goTo('Setup')
  expect(screen.getByText(/^2 parts are not ticked/)).toBeOnTheScreen()
  await press('Set in game')
  await screen.findByRole('tab', { name: 'Gearing', selected: true })
  expect(screen.queryByText(/not ticked/)).toBeNull()

  await PlanService.dispatch(carId, { type: 'allSet' })
  await screen.findByText(/still lacks 2 needed parts/)
  expect(screen.queryByText(/go and drive/i)).toBeNull()
})

test('Fitted all ticks the needed parts but a skipped one, and gives way to Take the shots', async () => {
  const carId = await openPlan({ locked: [...LOCKED_BARS.locked, 'diffRearAccel', 'diffRearDecel'] })
  await goTo('Parts')
  const headings = within(screen.getByTestId('parts-required')).getAllByRole('heading')
  expect(headings.slice(1).map(({ props }) => props.children)).toEqual(['Platform and Handling', 'Drivetrain'])
  await press(/^Skip Race Rear/)
  await screen.findByText(/^Skipped/)
  await press('Fitted all')

  await screen.findByRole('button', { name: 'Take the shots' })
  expect([...(await PlanService.load(carId)).view.setup.installed].sort()).toEqual(['frontBar', 'raceDiff'])
})

test('at the top of a class, a ticked upgrade is listed as fitted', async () => {
  await openPlan({ figures: { piValue: 600 } })
  await goTo('Parts')
  await press('Race Weight Reduction', 'checkbox')

  expect(await screen.findByTestId('parts-fitted')).toHaveTextContent(/Race Weight Reduction/)
  expect(screen.getAllByText('Race Weight Reduction')).toHaveLength(1)
})

test('the end of a track is no guess, and Next names the step that it leads to', async () => {
  await openPlan()
  await choose('Handling')
  await goTo('Setup')
  await openTab('Aero')
  expect(screen.getByText('Downforce: range is a guess')).toBeOnTheScreen()
  await goTo('Style')
  await choose('Top speed')
  await goTo('Setup')
  await openTab('Aero')

  expect(screen.getByTestId('change-aeroFront')).toHaveTextContent(/all the way left/)
  expect(screen.queryByText(/range is a guess/)).toBeNull()
  expect(screen.getByRole('button', { name: 'Next' })).toHaveTextContent('Next: Drive')
})

test('advice from the demo drive is marked on its own tab', async () => {
  const carId = await openPlan()
  const build = buildOf((await PlanService.load(carId)).view.setup)
  await PlanService.propose(carId, { source: 'applied', demo: true, build, values: { finalDrive: 3.1 }, units: {} })

  await screen.findByText(/^From the demo drive/)
  await openTab('Tires')
  await waitFor(() => expect(screen.queryByText(/^From the demo drive/)).toBeNull())
})

test('a kept gear that has to move is not called the player\'s own', async () => {
  const carId = await openPlan()
  await PlanService.dispatch(carId, { type: 'kept', values: { gear2: { value: 2.5 }, gear6: { value: 0.5 } } })
  await PlanService.dispatch(carId, { type: 'partTicked', part: 'tenSpeed' })
  await goTo('Setup')
  await openTab('Gearing')

  expect(screen.getByTestId('change-gear2')).toHaveTextContent(/Yours.*2\.50/)
  expect(screen.getByTestId('change-gear6')).toHaveTextContent(/^6th( gear)?0\.52$/)
  await press(/^6th gear/)
  await screen.findByText(/The nearest to your own value/)
})

test('a step of taste that can move nothing says so', async () => {
  const carId = await openPlan()
  await choose('Stiffness: Stiff')
  expect(screen.queryByText(/goes no further/)).toBeNull()
  await PlanService.dispatch(carId, { type: 'kept', values: { springFront: {}, springRear: {} } })
  await screen.findByText('Stiff: this car goes no further')
})
