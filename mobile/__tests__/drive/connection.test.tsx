import { AppState, Platform } from 'react-native'
import { encodePacket } from '@ctc/telemetry'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { rawDatabase, rowCount } from '../support/sqliteEngine'
import { androidError, bound, holdPort, refusals, sendDatagram } from '../support/udpSockets'
import {
  addDrivenCar,
  giveAddress,
  listeningOn,
  openDash,
  openLink,
  passDatagrams,
  passPackets,
  PHONE_ADDRESS,
  press,
  receive,
  sendAll,
  type,
} from './support'

const [PACKET] = passPackets()

const light = (colour: string) => screen.findByRole('img', { name: `${colour} light` })

const openSetup = async (figures = {}) => {
  await addDrivenCar({ figures })
  await openLink('Telemetry Setup')
}

const enterPort = async (text: string) => {
  await type('Telemetry port', text)
  fireEvent(screen.getByLabelText('Telemetry port'), 'submitEditing')
}

const moveAppTo = (state: string) =>
  void act(() => {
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

  moveAppTo('background')
  moveAppTo('active')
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

test('a new port is bound once, on Done, and the old one can be taken again at once', async () => {
  await openSetup()
  await listeningOn(5300)
  const [first] = bound.keys()
  await type('Telemetry port', '6000')
  await enterPort('60001')
  await listeningOn(60001)
  expect([...bound.keys()]).toEqual([first + 1])
  await sendDatagram(encodePacket(PACKET), 60001)
  await light('Green')

  await enterPort('5300')
  await enterPort('60001')
  await enterPort('5300')
  await listeningOn(5300)
  await sendDatagram(encodePacket(PACKET), 5300)
  await light('Green')
})

test.each(['android', 'ios'] as const)('on %s a port in use is named, and works once it is free', async (system) => {
  const release = await holdPort(6000)
  await openSetup()
  await listeningOn(5300)
  const platform = jest.replaceProperty(Platform, 'OS', system)
  await enterPort('6000')
  await screen.findByText('Port 6000 is in use')
  platform.restore()
  await light('Grey')

  release()
  await press('Try again')
  await listeningOn(6000)
  await sendDatagram(encodePacket(PACKET), 6000)
  await light('Green')
})

describe('a run over a real socket', () => {
  const PASS = passDatagrams()
  const storedRuns = () => rawDatabase().exec('SELECT status, resultTimeMs FROM runs')[0].values

  afterEach(() => {
    jest.mocked(performance.now).mockImplementation(Date.now)
    moveAppTo('active')
  })

  const drive = async (datagrams: Uint8Array[]) => {
    await addDrivenCar()
    await openDash()
    await press('Start run')
    await screen.findByText('Drive to begin')
    await sendAll(datagrams)
  }
  const driveAndLeave = async (datagrams: Uint8Array[]) => {
    await drive(datagrams)
    moveAppTo('background')
    await waitFor(() => expect(bound.size).toBe(0))
  }

  test('goes on over a new socket after a moment in the background', async () => {
    const half = Math.floor(PASS.length / 2)
    await driveAndLeave(PASS.slice(0, half))
    moveAppTo('active')
    await waitFor(() => expect(bound.size).toBe(1))
    await sendAll(PASS.slice(half))
    await press('Stop run')

    await screen.findByText('0–60 mph')
    expect(storedRuns()).toEqual([['saved', expect.closeTo(11_700, -3)]])
  })

  test('has its verdict waiting after long in the background', async () => {
    await driveAndLeave(PASS)
    await waitFor(() => expect(rowCount('sampleChunks')).toBeGreaterThan(0))
    jest.mocked(performance.now).mockImplementation(() => Date.now() + 60_000)
    moveAppTo('active')

    await screen.findByText('0–60 mph')
    expect(storedRuns()).toEqual([['saved', expect.closeTo(11_700, -3)]])
  })

  test('goes on through a change of port', async () => {
    await drive(PASS.slice(0, 400))
    await press('Telemetry Setup')
    await enterPort('6000')
    await waitFor(() => expect([...bound.values()]).toMatchObject([{ port: 6000 }]))
    await sendAll(PASS.slice(400), 6000)
    await press('Back')
    await press('Stop run')

    await screen.findByText('0–60 mph')
    expect(storedRuns()).toEqual([['saved', expect.closeTo(11_700, -3)]])
  })

  const sendLateTime = () => {
    const last = passPackets().at(-1)
    const motion = { ...last.motion, lastLapS: 15.91 }
    return sendAll([encodePacket({ ...last, timestampMs: last.timestampMs + 9000, lapsDone: 1, motion })])
  }

  test('stops 5 s after a sprint, and its verdict takes the time that comes later', async () => {
    await drive(PASS)
    jest.mocked(performance.now).mockReturnValue(Date.now() + 5000)
    await screen.findByText('0–60 mph')
    await sendLateTime()

    await screen.findAllByText('15.91 s')
    expect(storedRuns()).toEqual([['saved', 15_910]])
  })

  test('takes that time after the dash was left, too', async () => {
    await drive(PASS)
    jest.mocked(performance.now).mockReturnValue(Date.now())
    await press('Back')
    await waitFor(() => expect(storedRuns()[0][0]).toBe('saved'))
    await sendLateTime()

    await waitFor(() => expect(storedRuns()).toEqual([['saved', 15_910]]))
  })
})

test('any other refusal is told apart, and another port can be typed', async () => {
  refusals.set(5300, androidError('socket failed: EPERM (Operation not permitted)'))
  await openSetup()
  await screen.findByText('Could not listen on port 5300')

  await enterPort('6000')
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

test('the address of a cable is not offered to the game', async () => {
  giveAddress('169.254.12.7')
  await openSetup()
  await screen.findByText('Join the same network as your console')

  expect(screen.queryByText(/169\.254/)).toBeNull()
  expect(screen.getByText(/unplug any cable/)).toBeOnTheScreen()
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
