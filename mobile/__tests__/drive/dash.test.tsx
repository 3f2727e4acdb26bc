import { DEMO_CAR, encodePacket } from '@ctc/telemetry'
import { screen, waitFor } from '@testing-library/react-native'
import * as Haptics from 'expo-haptics'
import * as AppText from '@/components/ui/AppText'
import { read } from '@/database/connection'
import { runs } from '@/database/tables/runs'
import * as RunService from '@/services/RunService'
import { rawDatabase, rowCount } from '../support/sqliteEngine'
import {
  addDrivenCar,
  curvesOf,
  liveText,
  MENU_PACKET,
  openApp,
  openDash,
  passDatagrams,
  passPackets,
  press,
  receive,
  recordOnly,
} from './support'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}))

const QUARTER_MILE_TIME = /^1[12]\.\d\d s$/
const [STANDING] = passPackets()

const moving = (motion) =>
  encodePacket({ ...STANDING, motion: { ...STANDING.motion, speedMs: 26.8, gear: 3, rpm: 5010, ...motion } })

/** Keeps sending until the dash shows a figure, since it falls to rest in silence. */
const showsWhileSending = (bytes: Uint8Array, figures: Record<string, string>) => waitFor(async () => {
  await receive([bytes])
  expect(Object.fromEntries(Object.keys(figures).map((label) => [label, liveText(label)]))).toEqual(figures)
})

const storedRuns = () => read((db) => db.select().from(runs))

const startRun = async () => {
  await addDrivenCar()
  await openDash()
  await press('Start run')
}

test('acceptance 8: stopping a full-throttle pass shows its verdict and plots the dyno curve', async () => {
  await startRun()
  await receive(passDatagrams())
  await press('Stop run')

  await screen.findByRole('heading', { name: 'Run Verdict' })
  expect((await screen.findAllByText(QUARTER_MILE_TIME)).length).toBeGreaterThan(0)
  expect(screen.getByText('Drag')).toBeOnTheScreen()
  expect(screen.getByText('0–60 mph')).toBeOnTheScreen()
  expect(screen.getByText(/The tires spun for/)).toBeOnTheScreen()

  await press('Dyno Room')
  const [engine, wheels] = await curvesOf('Chart of Torque (lb·ft) against Revs (rpm)')
  expect(engine.split('L').length).toBeGreaterThan(10)
  expect(engine + wheels).not.toContain('NaN')
  expect(screen.getByText(/^41\d hp$/)).toBeOnTheScreen()
})

describe('the gauges', () => {
  beforeEach(() => addDrivenCar())

  test('show speed in the player\'s unit, gear, revs, slip and drift angle', async () => {
    await openDash()
    const sliding = moving({ driftDeg: -24, slipRatio: [0, 0, 40, 1.2] })
    await showsWhileSending(sliding, { Speed: '60', Gear: '3', Revs: '5000', 'Tire slip': '2.0', 'Drift angle': '24°' })

    await openDash({ unitSystem: 'metric' })
    await showsWhileSending(sliding, { Speed: '96' })
  })

  test('show no drift angle at walking pace or in reverse', async () => {
    await openDash()
    await showsWhileSending(moving({ speedMs: 4, driftDeg: 30 }), { Speed: '9', 'Drift angle': '–' })
    await showsWhileSending(moving({ speedMs: -9, gear: 0 }), { Gear: 'R', 'Drift angle': '–' })
  })

  test.each([['a menu', [MENU_PACKET]], ['silence', []]])('fall to rest in %s', async (_, after) => {
    await openDash()
    await showsWhileSending(moving({}), { Speed: '60' })
    await receive(after)

    await waitFor(() => expect([liveText('Speed'), liveText('Gear')]).toEqual(['0', 'N']))
  })

  test('follow a backlog to its newest packet, with no render', async () => {
    await openDash()
    await showsWhileSending(moving({}), { Speed: '60' })
    await screen.findByText('Connected')
    const rendered = jest.spyOn(AppText, 'default')

    await receive(passDatagrams({}, { packetsPerS: 168 }))
    await showsWhileSending(moving({ speedMs: 44.7 }), { Speed: '100' })
    expect(rendered).not.toHaveBeenCalled()

    await press('Start run')
    expect(rendered).toHaveBeenCalled()
    rendered.mockRestore()
  })

  test('buzz once for a shift, short of the end of the dial', async () => {
    await openDash()
    jest.mocked(Haptics.impactAsync).mockClear()
    const floored = (rpm: number) => moving({ rpm, throttle: 255, torqueNm: 400 })
    await receive([floored(5000)])
    expect(Haptics.impactAsync).not.toHaveBeenCalled()

    await receive([floored(7300), floored(6500), floored(7300)])
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1)
  })
})

describe('a run', () => {
  test('stops by itself after 5 s in a menu', async () => {
    await startRun()
    await receive([...passDatagrams(), MENU_PACKET])

    await screen.findByRole('heading', { name: 'Splits' })
    expect(screen.getByText('The driving stopped, so the run ended.')).toBeOnTheScreen()
  })

  test('ends at a change of car, and holds only the first car', async () => {
    await startRun()
    await receive([...passDatagrams(), ...passDatagrams({ car: { ...DEMO_CAR.car, ordinal: 7 } })])

    await screen.findByRole('heading', { name: 'Splits' })
    expect(await storedRuns()).toMatchObject([
      { status: 'saved', summary: { car: DEMO_CAR.car, passes: [expect.anything()] } },
    ])
  })

  test('of menus and a standstill is not kept', async () => {
    await startRun()
    await receive([...passDatagrams().slice(0, 40), MENU_PACKET])
    await press('Stop run')

    await screen.findByText(/No driving came in/)
    expect(await storedRuns()).toEqual([])
  })

  test('is saved as it is driven, and leaving the dash keeps all of it', async () => {
    const datagrams = passDatagrams()
    await startRun()
    await receive(datagrams.slice(0, 300))
    await waitFor(() => expect(rowCount('sampleChunks')).toBeGreaterThan(0))
    await receive(datagrams.slice(300))
    await press('Back')
    await press(/: Review$/, 'tab')

    expect(await screen.findByText(QUARTER_MILE_TIME)).toBeOnTheScreen()
  })

  test('that a kill cut short is finished when the app next opens', async () => {
    await recordOnly(await addDrivenCar())
    await openApp()

    expect(await screen.findByText(/^Best 1\/4 mile: 1[12]\.\d\d s$/)).toBeOnTheScreen()
  })

  test('that cannot be stored says so, and is whole once there is room', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation()
    await startRun()
    rawDatabase().exec(
      'CREATE TEMP TRIGGER full BEFORE INSERT ON sampleChunks BEGIN SELECT RAISE(ABORT, \'disk full\'); END',
    )
    await receive(passDatagrams())
    await press('Stop run')
    await screen.findByText(/could not be saved/)

    rawDatabase().exec('DROP TRIGGER full')
    await press('Stop run')
    await screen.findByRole('heading', { name: 'Splits' })
    const [{ id }] = await storedRuns()
    expect((await RunService.load(id)).run.resultTimeMs).toBeGreaterThan(11_000)
    warn.mockRestore()
  })
})
