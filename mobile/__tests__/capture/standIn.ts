// The reader's stand-in: a fixed reply for each scene.
import { type Readout, slidersOn } from '@ctc/contract'
import { t } from '@/lang/i18n'
import { type PageReader, reader, ReadFailure } from '@/services/ReaderService'
import { sceneOf } from './device'

const candidate = (year: number, make: string, model: string, score: number) =>
  ({ carId: `${year}-${model}`, label: `${year} ${make} ${model}`, year, make, model, score, games: ['fh6' as const] })

const STOCK_M3 = { piValue: 540, drivetrain: 'RWD' as const, powerKw: 246, weightKg: 1570, frontWeightPct: 50 }
export const M3 = { ...candidate(2005, 'BMW', 'M3', 0.97), stock: { fh6: STOCK_M3 } }
const RIVALS = [candidate(2008, 'BMW', 'M3', 0.62), candidate(1997, 'BMW', 'M3', 0.55)]
const SUPRA = candidate(1998, 'Toyota', 'Supra RZ', 0.98)

const sure = (values: object, unit?: string) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, { value, confidence: 0.98, unit }]))
const doubtful = (value: number, unit?: string) => ({ value, confidence: 0.5, unit })
const reply = (pageType, fields, rest = {}): Readout => ({
  pageType,
  fields,
  locked: [],
  ranges: {},
  candidates: [],
  ...rest,
})

const BADGE = sure({ name: '2005 BMW M3', drivetrain: 'RWD', piClass: 'B', piValue: 554 })
const STATS = { ...BADGE, ...sure({ powerKw: 248, weightKg: 1549, frontWeightPct: 50 }) }
const MATCHED = { candidates: [M3, ...RIVALS] }

export const BUSY_MESSAGE = 'The reader is busy. Try again in a few seconds.'

const REPLIES: Record<string, Readout> = {
  stats: reply('stats', STATS, MATCHED),
  'upgraded stats': reply('stats', { ...STATS, ...sure({ powerKw: 300, piValue: 590 }) }, MATCHED),
  'blurred stats': reply('stats', { ...STATS, weightKg: doubtful(1649) }, MATCHED),
  'stats with glare': reply('stats', { ...STATS, frontWeightPct: undefined, powerKw: doubtful(243) }, MATCHED),
  'stats of no listed car': reply('stats', { ...STATS, ...sure({ name: 'KIT CAR' }) }),
  'stats with a weak match': reply('stats', STATS, { candidates: RIVALS }),
  'stats without a badge': reply('stats', { ...STATS, piClass: undefined, piValue: undefined }, MATCHED),
  'stats in kg and PS': reply(
    'stats',
    {
      ...STATS,
      powerKw: { ...STATS.powerKw, printed: { value: 337, unit: 'PS' } },
      weightKg: { ...doubtful(1210), printed: { value: 1210, unit: 'kg' } },
    },
    MATCHED,
  ),
  'stats of a Supra': reply(
    'stats',
    { ...STATS, ...sure({ name: SUPRA.label, powerKw: 239, piValue: 700, piClass: 'A' }) },
    { candidates: [SUPRA] },
  ),
  ratings: reply('stats', { ...BADGE, ...sure({ tires: 'sport' }) }, { ...MATCHED, panel: 'ratings' }),
  'stock ratings': reply('stats', { ...BADGE, ...sure({ piValue: 540 }) }, { ...MATCHED, panel: 'ratings' }),
  tires: reply('tires', sure({ tirePressureFront: 30, tirePressureRear: 31.5 }, 'psi'), MATCHED),
  'changed tires': reply('tires', sure({ tirePressureFront: 28, tirePressureRear: 27 }, 'psi'), MATCHED),
  'blurred tires': reply('tires', {
    ...sure({ tirePressureFront: 33 }, 'psi'),
    tirePressureRear: { ...doubtful(37.5, 'psi'), box: [0.7, 0.4, 0.74, 0.43] },
  }, MATCHED),
  'faint tires': reply('tires', sure({ tirePressureFront: 33, tirePressureRear: 31.5 }, 'psi'), MATCHED),
  'distant brakes': reply('brakes', sure({ brakeBalance: 50, brakePressure: 100 })),
  'shaken brakes': reply('brakes', {
    brakeBalance: { ...doubtful(50), box: [0.7, 0.4, 0.74, 0.43] },
    brakePressure: { ...doubtful(100), box: [0.96, 0.97, 1, 1] },
  }),
  'top of the gears': reply(
    'gearing',
    sure({ finalDrive: 3.5, gear1: 4.2, gear2: 3.1, gear3: 2.4, gear4: 1.9, gear5: 1.6, gear6: 1.3 }),
    { ...MATCHED, gearList: { endSeen: false } },
  ),
  'end of the gears': reply(
    'gearing',
    sure({ gear4: 1.9, gear5: 1.6, gear6: 1.3, gear7: 1.1, gear8: 1, gear9: 0.9, gear10: 0.8 }),
    { ...MATCHED, gearList: { endSeen: true } },
  ),
  'overexposed tires': reply('tires', sure({ tirePressureFront: 33 }, 'psi'), { ...MATCHED, cause: 'tooBright' }),
  'metric tires with no header': reply('tires', sure({ tirePressureFront: 1.5, tirePressureRear: 1.6 }, 'bar')),
  'tires of a Supra': reply(
    'tires',
    { ...sure({ tirePressureFront: 22, tirePressureRear: 22 }, 'psi'), ...sure({ piValue: 700 }) },
    { candidates: [SUPRA] },
  ),
  gearing: reply('gearing', {
    ...sure({ finalDrive: 3.62, gear1: 4.23, gear2: 2.53, gear3: 1.67, gear4: 1.23, gear5: 1, gear6: 0.83 }),
    ...sure({ topSpeed: 170, topGearSpeed: 185, graphEndSpeed: 190 }, 'mph'),
  }, { gearList: { endSeen: true } }),
  'locked alignment': reply('alignment', {}, { locked: slidersOn('alignment') }),
  'locked springs': reply('springs', {}, { locked: slidersOn('springs') }),
  'locked damping': reply('damping', {}, { locked: slidersOn('damping') }),
  diff: reply('diff', sure({ diffRearAccel: 40, diffRearDecel: 20 })),
  antiroll: reply('antiroll', sure({ antirollFront: 24.6, antirollRear: 31.2 })),
  brakes: reply('brakes', sure({ brakeBalance: 50, brakePressure: 100 })),
  'locked aero': reply('aero', {}, { locked: ['aeroFront', 'aeroRear'] }),
}

/** What a scene looks like in the small copy, where that loses something. */
const IN_SMALL = { 'faint tires': 'blurred tires', 'distant brakes': 'a far screen' }

const FAILURES = {
  timeout: () => t('READ_TIMED_OUT', { seconds: 20 }),
  503: () => BUSY_MESSAGE,
  offline: () => t('READ_UNREACHABLE'),
}

const freshStandIn = () => ({
  failure: undefined as keyof typeof FAILURES | undefined,
  /** While set, replies wait in `held` until the test lets each go. */
  slow: false,
  held: [] as (() => void)[],
  sent: [] as { scene: string, pageType: string }[],
  sizes: [] as string[],
})

export const standIn = freshStandIn()

const readPage: PageReader['readPage'] = async (image: any, pageType) => {
  const size = image.uri.includes('/small/') ? 'small' : 'large'
  const scene = (size === 'small' && IN_SMALL[sceneOf(image.uri)]) || sceneOf(image.uri)
  standIn.sizes.push(size)
  standIn.sent.push({ scene, pageType })
  if (standIn.slow) {
    await new Promise<void>((resolve) => standIn.held.push(resolve))
  }
  if (standIn.failure) {
    throw new ReadFailure(FAILURES[standIn.failure](), standIn.failure === 'timeout' ? 'timedOut' : 'failed')
  }
  if (!REPLIES[scene]) {
    const message = `That is ${scene}, not the game.`
    const cause = scene === 'a far screen' ? 'tooFar' : undefined
    throw new ReadFailure(message, 'refused', { error: { code: 'UNKNOWN_PAGE', message, cause } })
  }
  return REPLIES[scene]
}

beforeEach(() => {
  Object.assign(standIn, freshStandIn())
  jest.spyOn(reader, 'readPage').mockImplementation(readPage)
})

afterEach(() => jest.restoreAllMocks())
