import { AppState } from 'react-native'
import { encodePacket } from '@ctc/telemetry'
import { act, screen, waitFor } from '@testing-library/react-native'
import { ANDROID_PORT_IN_USE, androidError, bound, refusals, sendDatagram } from '../support/udpSockets'
import {
  addDrivenCar,
  giveAddress,
  listeningOn,
  openLink,
  passPackets,
  PHONE_ADDRESS,
  press,
  receive,
  type,
} from './support'

const [PACKET] = passPackets()

const light = (colour: string) => screen.findByRole('img', { name: `${colour} light` })

const openSetup = async (figures = {}) => {
  await addDrivenCar({ figures })
  await openLink('Telemetry Setup')
}

const moveAppTo = (state: string) =>
  act(async () => {
    AppState.currentState = state as any
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([event, listener]) => event === 'change' && listener(state as any))
  })

test('acceptance 7: packets to port 5300 turn the light green, and it is amber 3 s after they stop', async () => {
  await openSetup()
  await listeningOn(5300)
  await light('Amber')
  expect(screen.getByText(PHONE_ADDRESS)).toBeOnTheScreen()

  const sentMs = performance.now()
  await sendDatagram(encodePacket(PACKET), 5300)
  await light('Green')
  expect(screen.getByText('Connected')).toBeOnTheScreen()

  await light('Amber')
  expect(performance.now() - sentMs).toBeGreaterThanOrEqual(3000)
})

test('one socket listens on every interface, goes on to the dash, and closes on leaving', async () => {
  await openSetup()
  await listeningOn(5300)
  expect([...bound.values()]).toMatchObject([{ address: '0.0.0.0' }])

  await press('Open Live Dash')
  await screen.findByRole('button', { name: 'Start run' })
  await listeningOn(5300)

  await press('Back')
  await waitFor(() => expect(bound.size).toBe(0))
})

test('the socket closes in the background, and a new one listens on return', async () => {
  await openSetup()
  await listeningOn(5300)
  const [before] = bound.keys()

  await moveAppTo('background')
  await moveAppTo('active')
  await waitFor(() => expect([...bound.keys()]).toEqual([before + 1]))
  await sendDatagram(encodePacket(PACKET), 5300)
  await light('Green')
})

test('FH6 is offered port 5301, which takes effect at once', async () => {
  await openSetup()
  await press('Use 5301')
  await listeningOn(5301)

  expect(screen.queryByRole('button', { name: 'Use 5301' })).toBeNull()
})

test('FH5 stays on port 5300', async () => {
  await openSetup({ game: 'fh5', piClass: 'B' })
  await listeningOn(5300)

  expect(screen.queryByRole('button', { name: 'Use 5301' })).toBeNull()
})

test.each([
  ['Android', ANDROID_PORT_IN_USE],
  ['iOS', 'Error in bind() function'],
])('on %s a port in use is named, and works once it is free', async (_, error) => {
  refusals.set(5300, error)
  await openSetup()
  await screen.findByText('Port 5300 is in use')
  await light('Grey')

  refusals.clear()
  await press('Try again')
  await listeningOn(5300)
})

test('any other refusal is told apart, and another port can be typed', async () => {
  refusals.set(5300, androidError('socket failed: EPERM (Operation not permitted)'))
  await openSetup()
  await screen.findByText('Could not listen on port 5300')

  await type('Telemetry port', '6000')
  await listeningOn(6000)
})

test('without Wi-Fi the light is grey and says what to join, until the phone has an address', async () => {
  giveAddress('0.0.0.0')
  await openSetup()
  await screen.findByText('Join the same network as your console')
  await light('Grey')
  expect(screen.queryByText('0.0.0.0')).toBeNull()

  giveAddress(PHONE_ADDRESS)
  await screen.findByText(PHONE_ADDRESS)
  await light('Amber')
})

test('packets of a wrong length are dropped and counted, and the Sled format is explained', async () => {
  await openSetup()
  await listeningOn(5300)
  await receive([new Uint8Array(323), new Uint8Array(0)])
  await screen.findByText('2 unreadable packets dropped')
  await light('Amber')

  await receive([new Uint8Array(232)])
  expect(await screen.findByText(/set Data Out Packet Format to Dash/)).toBeOnTheScreen()
})

test.each([311, 331])('Motorsport\'s %i-byte packets turn the light green', async (length) => {
  await openSetup()
  await listeningOn(5300)
  await sendDatagram(encodePacket(PACKET, length), 5300)

  expect(await light('Green')).toBeOnTheScreen()
})
