import { DEMO_CAR, DEMO_PLAN, drivePass, encodePacket, parseDatagram } from '@ctc/telemetry'
import { mergeReadouts } from '@ctc/tuning'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { mapValues } from 'es-toolkit'
import { getIpAddressAsync } from 'expo-network'
import * as GarageService from '@/services/GarageService'
import * as PlanService from '@/services/PlanService'
import * as RecordingService from '@/services/RecordingService'
import * as VerdictService from '@/services/VerdictService'
import { openApp, press } from '../support/app'
import { addCar, CAR_NAME, FIGURES, VALUES } from '../support/cars'
import { bound, flood, refusals, sendDatagram } from '../support/udpSockets'

jest.mock('expo-network', () => ({ getIpAddressAsync: jest.fn() }))

// From here, so that the app loads after this mock.
export { openApp, press, settle, type } from '../support/app'

export const PHONE_ADDRESS = '192.168.1.23'
export const DYNO_TABS = ['Power', 'Passes', 'Crew chief', 'Launch', 'Race', 'Gearing']
export const MENU_PACKET = new Uint8Array(324)

export const giveAddress = (address: string) => jest.mocked(getIpAddressAsync).mockResolvedValue(address)

beforeEach(() => {
  refusals.clear()
  giveAddress(PHONE_ADDRESS)
})

const SILVIA = { powerKw: 307, weightKg: 1185, frontWeightPct: 54, piClass: 'A', piValue: 684 }

/** Stores the car that the test drives are made in. */
export const addDrivenCar = ({ figures = {}, ...rest }: any = {}) =>
  addCar({ figures: { ...SILVIA, ...figures }, values: { ...VALUES, finalDrive: 3.42 }, ...rest })

/** Stores the same car from its figures alone, with no tuning page shot. */
export const addTypedCar = () => GarageService.saveReadout({
  identity: { name: CAR_NAME },
  readout: mergeReadouts([{
    pageType: 'stats',
    fields: mapValues({ ...FIGURES, ...SILVIA }, (value) => ({ value, confidence: 1 })),
    locked: [],
    ranges: {},
    candidates: [],
  }]),
})

/** Puts a car on the style that the crew chief advises for. */
export const forTheQuarter = async (adding: Promise<string>) => {
  await PlanService.dispatch(await adding, { type: 'styleChosen', style: 'dragQuarter' })
  return adding
}

export const setTabs = async (carId: string, ...pages) => {
  for (const page of pages) {
    await PlanService.dispatch(carId, { type: 'tabSet', page })
  }
}

/** What Setup asks for, by slider. */
export const toSet = async (carId: string) =>
  Object.fromEntries((await PlanService.load(carId)).view.tune.changes.map(({ field, to }) => [field, to]))

/** The packets of a standing pass, with anything about the car or the driving changed. */
export const passPackets = (rig = {}, plan = {}) => drivePass({ ...DEMO_CAR, ...rig }, { ...DEMO_PLAN, ...plan })

export const passDatagrams = (rig = {}, plan = {}) => passPackets(rig, plan).map((packet) => encodePacket(packet))

/** Stores a drive's samples, and leaves the run as a killed app would. */
export const recordOnly = (carId: string, datagrams = passDatagrams(), demo = false) => {
  const recording = RecordingService.start(carId, demo)
  datagrams.forEach((bytes) => recording.push(parseDatagram(bytes), 0))
  return recording.flush()
}

/** Stores a finished run without going through the dash. */
export const addRun = async (...drive: Parameters<typeof recordOnly>) => {
  const runId = await recordOnly(...drive)
  await VerdictService.finish(runId)
  return runId
}

/** Starts the app and opens a step of the car's plan. */
export const openStep = async (step: 'Drive' | 'Review', preferences = {}) => {
  await openApp({ unitSystem: 'imperial', ...preferences })
  await press(CAR_NAME)
  await press(new RegExp(`: ${step}$`), 'tab')
}

/** Starts the app and follows one of the Drive step's links. */
export const openLink = async (link: string, preferences = {}) => {
  await openStep('Drive', preferences)
  await press(link)
  await screen.findByRole('heading', { name: link })
}

/** Waits until the app has one socket, on this port. */
export const listeningOn = async (port: number) => {
  await screen.findByText(`Waiting for the game on port ${port}`)
  await waitFor(() => expect([...bound.values()].map((socket) => socket.port)).toEqual([port]))
}

export const openDash = async (preferences = {}) => {
  await openLink('Live Dash', preferences)
  await listeningOn(5300)
}

export const receive = async (datagrams: Uint8Array[]) => flood(datagrams)

/** Sends datagrams one by one over a real loopback socket. */
export const sendAll = async (datagrams: Uint8Array[], port = 5300) => {
  for (const bytes of datagrams) {
    await sendDatagram(bytes, port)
  }
}

/** The lines of the chart with this label, once it has been given a width. */
export const curvesOf = async (label: string) => {
  const chart = await screen.findByRole('img', { name: label })
  fireEvent(
    chart.find(({ props }) => props.testID === 'plot'),
    'layout',
    { nativeEvent: { layout: { width: 340 } } },
  )
  return chart
    .findAll(({ type, props }) => typeof type === 'string' && props.testID === 'curve')
    .map(({ props }) => props.d as string)
}

/** What a figure that Reanimated drives is showing. */
export const liveText = (label: string) => screen.getByLabelText(label).props.jestAnimatedProps.value.text
