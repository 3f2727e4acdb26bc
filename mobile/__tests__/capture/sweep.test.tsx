import { openCapture, save, seePage, shoot } from './steps'
import { screen, waitFor } from '@testing-library/react-native'
import { delay } from 'es-toolkit'
import { AppState } from 'react-native'
import { runSweep } from '@/services/SweepService'
import { openApp, press } from '../support/app'
import { addCar, CAR_NAME } from '../support/cars'
import { cachedCopies, cacheFile, cachedOriginals, device, keptScenes } from './device'
import { M3, standIn } from './standIn'

const twice = (...scenes: string[]) => scenes.flatMap((scene) => [scene, scene])

const sweep = async (...film: string[]) => {
  await openCapture()
  Object.assign(device, { film, scene: 'the room' })
  await press('Start sweep')
}

const expectStoppedWith = async (...scenes: string[]) => {
  await delay(600)
  const taken = device.taken.length
  await delay(600)
  expect([device.taken.length, keptScenes(), cachedOriginals(), cachedCopies()]).toEqual([taken, scenes, [], []])
}

test('ten pages come in silently, each with a chime, and lead to Review; no other frame is kept', async () => {
  const tabs = ['tires', 'gearing', 'locked alignment', 'antiroll', 'locked springs', 'locked damping', 'locked aero']
  const pages = ['stats', ...tabs, 'brakes', 'diff']
  await sweep('a cat', 'changed tires', ...twice(...pages))
  await screen.findByRole('button', { name: 'Save car' })
  await expectStoppedWith(...pages)
  expect(device.sounds).toEqual([...Array(9).fill('next'), 'done'])
  expect(new Set(device.taken.flatMap(Object.values))).toEqual(new Set([false]))
  expect((await save()).state.values).toMatchObject({ tirePressureFront: 30, gear6: 0.83, diffRearAccel: 40 })
})

test('a better frame replaces a doubtful page, and the player can stop sooner', async () => {
  await sweep(...twice('blurred stats', 'blurred stats', 'stats'))
  await seePage('Stats: read')
  await press('Stop sweep')
  await expectStoppedWith('stats')
  expect(device.sounds).toEqual(['next'])
})

test('a page that reads only large comes in, and one that will not read shows its cause', async () => {
  await sweep(...Array(4).fill('distant brakes'))
  device.scene = 'a far screen'
  await seePage('Brake: read')
  await screen.findByText(/The screen is too small/)
})

test.each([
  [['ratings'], /press Toggle Stats until Power and Weight show, then/],
  [['stats', 'tires of a Supra'], /of another car/],
])('%s gets the other sound, and the reason', async (scenes, reason) => {
  await sweep(...twice(...scenes))
  await screen.findByText(reason)
  await waitFor(() => expect(device.sounds.at(-1)).toBe('look'))
})

test('a page stays asked for until it shows the figures of the car, and what was passed on the way goes', async () => {
  await sweep(...twice('ratings', 'tires'))
  await waitFor(() => expect(device.sounds).toEqual(['look', 'next']))
  screen.getByText('Show the Stats page')
  device.film = twice('stats of a Supra', 'tires of a Supra')
  await screen.findByText('Show the Gearing page')
  await press('Stop sweep')
  await expectStoppedWith('stats of a Supra', 'tires of a Supra')
})

test('started again, it carries on, and asks for the rest of a ten-speed', async () => {
  await sweep(...twice('stats'))
  await screen.findByText('Show the Tires page')
  await press('Stop sweep')
  await press('Start sweep')
  await screen.findByText('Show the Tires page')
  device.scene = 'top of the gears'
  await screen.findByText(/scroll down to the last/)
  device.scene = 'end of the gears'
  await waitFor(() => expect(device.sounds.slice(-2)).toEqual(['look', 'next']))
  await press('Review')
  expect((await save()).state).toMatchObject({ gearCount: 10, values: { gear1: 4.2, gear10: 0.8 } })
})

test('from a car’s plan, another car’s card does not cost it its own', async () => {
  await addCar({ candidate: M3 })
  await openApp()
  await press(new RegExp(`^${CAR_NAME}`))
  await press('New shots of this car')
  Object.assign(device, { film: twice('upgraded stats', 'stats of a Supra', 'tires'), scene: 'the room' })
  await press('Start sweep')
  await waitFor(() => expect(keptScenes()).toEqual(['upgraded stats', 'tires']))
  await press('Review')
  expect([(await save('Update car')).car.powerKw, device.sounds]).toEqual([300, ['next', 'look', 'next']])
})

test('one request is in flight, and a reply after Stop is dropped', async () => {
  standIn.slow = true
  await sweep(...twice('stats'))
  await waitFor(() => expect(device.taken).toHaveLength(2))
  await delay(600)
  expect([standIn.held.length, device.taken.length]).toEqual([1, 2])
  standIn.held.shift()()
  await waitFor(() => expect(standIn.held).toHaveLength(1))
  await press('Stop sweep')
  await screen.findByRole('button', { name: 'Start sweep' })
  standIn.held.shift()()
  await expectStoppedWith()
})

describe('it stops, says why and keeps its pages', () => {
  afterEach(() => Object.assign(AppState, { currentState: 'active' }))

  test.each([
    ['The reader cannot be reached', () => Object.assign(standIn, { failure: 'offline' })],
    ['The camera took no picture', () => Object.assign(device, { exposure: { then: (_, fail) => fail() } })],
    ['No new page came for a minute', () => jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 60_000)],
    ['It does not run in the background', () => {
      Object.assign(AppState, { currentState: 'background' })
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background'))
    }],
  ])('%s', async (reason, cause) => {
    await sweep(...twice('stats'))
    await seePage('Stats: read')
    await waitFor(() => expect(device.sounds).toEqual(['next']))
    cause()
    await screen.findByText(reason, { exact: false })
    await expectStoppedWith('stats')
  })
})

test('why it stopped gives way to the next shot’s news', async () => {
  standIn.failure = 'offline'
  await sweep()
  await screen.findByText(/The sweep has stopped/)
  standIn.failure = undefined
  await shoot('ratings')
  await screen.findByText(/shows ratings/)
})

test('with an instant camera and reader, a minute stays under the default limit of 300 requests', async () => {
  jest.useFakeTimers()
  try {
    const takeStill = async () => ({ uri: cacheFile('the room') })
    const { signal } = new AbortController()
    const run = runSweep({ signal, takeStill, expectedPage: () => 'stats', onCatch: jest.fn(), onTrouble: jest.fn() })
    await jest.advanceTimersByTimeAsync(61_000)
    await run
    expect(standIn.sent.length).toBeGreaterThan(200)
    expect(standIn.sent.length).toBeLessThan(300)
  } finally {
    jest.useRealTimers()
  }
})
