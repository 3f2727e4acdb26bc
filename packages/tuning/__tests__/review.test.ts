import { confirmSetup, errorText, installPart, reviewCapture, snapshotOf } from '../src'
import { gameCar, readout, setupOf } from './game'

const STOCK = { piValue: 551, drivetrain: 'RWD', powerKw: 170, weightKg: 1275, frontWeightPct: 53 }
const listed = (label: string, score = 0.95) => ({ carId: label, label, score, games: ['fh6'], stock: { fh6: STOCK } })
const GR86 = listed('2022 Toyota GR86')
const CIVIC = listed('2023 Honda Civic Type R')
const SUPRA = listed('2020 Toyota GR Supra')

const BADGE = { piValue: 703, piClass: 'S1' }
const FIGURES = { powerKw: 270, weightKg: 1084, frontWeightPct: 53, drivetrain: 'RWD' }
const blurred = (value: number, more = {}) => ({ value, confidence: 0.5, ...more })

/** A page whose header names a car, or with null, has no header. */
const page = (pageType, values, car: any = GR86, more = {}) =>
  readout(pageType, { ...car && BADGE, ...values }, { candidates: car ? [car] : [], ...more })
const stats = (values = {}, car = GR86) => page('stats', { ...FIGURES, ...values }, car, { panel: 'specs' })
const ratings = (values = {}, car = GR86) => page('stats', { drivetrain: 'RWD', ...values }, car, { panel: 'ratings' })
const bars = (antirollFront, antirollRear, car: any = GR86) => page('antiroll', { antirollFront, antirollRear }, car)
const springs = (front: number, unit: string, car: any = GR86) => page('springs', {
  springFront: { value: front, unit, position: front / 1000 },
  springRear: { value: front, unit, position: front / 1000 },
}, car, { locked: ['rideHeightFront', 'rideHeightRear'] })
const WHOLE = { endSeen: true }
const IN_PART = { endSeen: false }
const gearing = (ratios: any[], gearList: object, from = 1) => page('gearing', {
  ...from === 1 && { finalDrive: 3.5 },
  ...Object.fromEntries(ratios.map((ratio, index) => [`gear${from + index}`, ratio])),
}, GR86, { gearList })

/** Reviews readouts or whole shots. Shot "0" is taken and read at turn 10, "1" at turn 20, and so on. */
const review = (given: any[], more: any = {}) => reviewCapture({
  shots: given.map((each, index) => ({
    id: String(index),
    takenTurn: 10 * index + 10,
    readTurn: 10 * index + 10,
    ...each.pageType ? { readout: each } : { readout: null, ...each },
  })),
  edits: {},
  answers: [],
  unitSystem: 'imperial',
  ...more,
})
type Review = ReturnType<typeof review>

const told = ({ problems }: Review) => problems.map(({ kind, shot }) => `${shot.id} ${kind}`)
const valueOf = ({ readout: { fields } }: Review, field: string) => fields[field]?.value
const rowOf = ({ toCheck, others }: Review, field: string) => [...toCheck, ...others].find((row) => row.field === field)
const asked = ({ toCheck }: Review) => toCheck.map(({ field, state }) => `${field} ${state}`)
const answer = (kind: string, shotId: string, turn = 100) =>
  ({ kind, shotId, turn, carName: { text: GR86.label, listId: GR86.carId } })
const choice = (shotId: string, overId: string) => ({ ...answer('disagrees', shotId), overId })
const typed = (values: object, turn: number, more = {}) =>
  Object.fromEntries(Object.entries(values).map(([field, text]) => [field, { text, turn, ...more }]))

const SETUP = setupOf(gameCar({ piValue: 703, piClass: 'S1' }))
const OWNED = { name: { text: GR86.label, listId: GR86.carId }, setup: SETUP }

test('clean shots are clear, and ask nothing', () => {
  expect(review([bars(20, 30), stats()])).toMatchObject({ isClear: true, problems: [], toCheck: [], discarded: [] })
})

test('the missing come before the doubtful, and only for the pages that were shot', () => {
  const result = review([
    stats({ weightKg: undefined, frontWeightPct: blurred(52) }),
    page('diff', { diffRearAccel: blurred(35) }),
    page('aero', {}, GR86, { locked: ['aeroFront', 'aeroRear'] }),
  ])
  expect(asked(result)).toEqual([
    'weightKg blank',
    'diffRearDecel blank',
    'frontWeightPct doubtful',
    'diffRearAccel doubtful',
  ])
  expect([result.isClear, result.readout.unread]).toEqual([false, ['diffRearDecel']])
})

test('a spring that no car of that weight has is in doubt, until the player has checked it', () => {
  const rateOf = (lbIn: number, edits = {}) => rowOf(review([stats(), springs(lbIn, 'lb/in')], { edits }), 'springRear')
  expect([51.2, 125, 1400, 5127].map((lbIn) => rateOf(lbIn).state))
    .toEqual(['doubtful', 'trusted', 'trusted', 'doubtful'])
  expect(rateOf(51.2, typed({ springRear: '51.2' }, 99, { unit: 'lb/in' })).state).toBe('entered')
})

test('a row that was not read does not keep the garage car’s old value', () => {
  const { values } = confirmSetup(review([bars(undefined, 35)], { owned: OWNED }).readout, SETUP)
  expect([SETUP.values.antirollFront, values.antirollFront]).toEqual([expect.any(Number), undefined])
})

describe('another car', () => {
  test.each([
    ['a sure name', CIVIC],
    ['another year of the model', listed('2018 Toyota GR86')],
    ['a name without its year', { ...CIVIC, score: 0.45 }],
  ])('is told by %s, even at the same PI', (_, other) => {
    const result = review([stats(), bars(20, 30, other)])
    expect([told(result), valueOf(result, 'antirollFront'), result.isClear]).toEqual([['1 otherCar'], undefined, false])
    expect(result.discarded.map(({ id }) => id)).toEqual(['1'])
  })

  const M4 = listed('2014 BMW M4 Coupé')
  const headed = (name: any, car: any = null) => page('antiroll', { ...BADGE, name, antirollFront: 20 }, car)

  test.each([
    ['is in no list', headed('2026 Zenvo Aurora')],
    ['is unlisted and unclear', headed({ value: '2026 Zenvo Aurora', confidence: 0.1 }, listed('Zenvo', 0.1))],
    ['shares the make', headed('2025 BMW M5', listed('2018 BMW M5', 0.45))],
    ['is most like this car’s, but was read clearly', headed('2014 BMW M5 Coupe', { ...M4, score: 0.6 })],
    ['is one digit off, and unclear', headed({ value: '2014 BMW M5 Coupe', confidence: 0.57 }, { ...M4, score: 0.6 })],
    ['is off in its first letter, as a cut one can be', headed('2014 BMW Z4 COUPE', { ...M4, score: 0.64 })],
    ['shares year and make, unclearly', headed({ value: '2014 BMW Aurora', confidence: 0.69 }, { ...M4, score: 0.31 })],
    ['goes on where this car’s ends', headed('2014 BMW M4 Coupe Forza Edition', { ...M4, score: 0.3 })],
  ])('is told by a name that %s', (_, shot) => {
    expect(told(review([stats({}, M4), shot]))).toEqual(['1 otherCar'])
  })

  test.each([
    ['shortened', headed('BMW M4', listed('2021 BMW M4', 0.45))],
    ['caught while it scrolled', headed('2014 BMW OUPE M4')],
    ['read without its spaces', headed('BMWM4 COU')],
    ['cut through a letter', headed({ value: 'BMW M4 COUPI', confidence: 0.1 }, { ...M4, score: 0.66 })],
    ['run into part of its year', headed('201BMW M4 COUPE', { ...M4, score: 0.58 })],
    ['read with a zero for an O', headed('2014 BMW M4 C0UPE')],
    ['ended by its year', headed('BMW M4COUPE2014')],
  ])('is not assumed from a name that is %s', (_, shot) => {
    expect(told(review([stats({}, M4), shot]))).toEqual([])
  })

  test('is told between two unlisted cars of one make', () => {
    const aurora = stats({ name: '2026 ZENVO AURORA' }, null)
    expect(told(review([aurora, headed('2026 Zenvo Aurora'), headed('2026 Zenvo Borealis')]))).toEqual(['2 otherCar'])
  })

  describe('is suspected of a page with no name', () => {
    const inPounds = stats({ weightKg: { value: 1084, printed: { value: 2390, unit: 'lb' } } })
    const nameless = (unit: string) =>
      page('springs', { springFront: { value: 119.4, unit: 'kgf/mm' }, rideHeightFront: { value: 10, unit } }, null)

    test('that is metric beside imperial ones, until the player says otherwise', () => {
      const result = review([inPounds, nameless('cm')])
      expect([told(result), valueOf(result, 'springFront')]).toEqual([['1 unnamed'], undefined])
      const inMph = page('gearing', { topSpeed: { value: 160, unit: 'mph' } })
      expect(told(review([nameless('cm'), inMph]))).toEqual(['0 unnamed'])
      const answered = review([inPounds, nameless('cm')], { answers: [answer('unnamed', '1')] })
      expect([told(answered), valueOf(answered, 'springFront')]).toEqual([[], 119.4])
    })

    test('that is metric beside a garage car whose springs were never shot', () => {
      const setup = { ...SETUP, values: {}, units: { speed: 'mph' } }
      expect(told(review([nameless('cm')], { owned: { ...OWNED, setup } }))).toEqual(['0 unnamed'])
    })

    test('but not for its spring unit, which the game sets apart', () => {
      expect(told(review([inPounds, nameless('in')]))).toEqual([])
      expect(told(review([inPounds, springs(119.4, 'kgf/mm', null)]))).toEqual([])
    })
  })

  test('cannot overwrite the garage car, even as a stats page', () => {
    const result = review([stats({ drivetrain: 'FWD' }, CIVIC)], { owned: OWNED })
    expect([told(result), result.readout.pages]).toEqual([['0 otherCar'], []])
  })

  test('of two stats pages, the one that more shots name holds, until the player chooses', () => {
    const shots = [stats(), bars(20, 30), stats({ powerKw: 358 }, CIVIC)]
    expect([told(review(shots)), valueOf(review(shots), 'powerKw')]).toEqual([['2 otherCar'], 270])
    const chosen = review(shots, { answers: [answer('otherCar', '2')] })
    expect([told(chosen), valueOf(chosen, 'powerKw')]).toEqual([['0 otherCar', '1 otherCar'], 358])
    expect(told(review([stats(), stats({}, CIVIC)]))).toEqual(['0 otherCar'])
  })

  test('"same car" holds only for the car that it was said of', () => {
    const shots = [stats(), bars(20, 30, SUPRA), stats({}, CIVIC)]
    const same = answer('otherCar', '1')
    expect(valueOf(review(shots.slice(0, 2), { answers: [same] }), 'antirollFront')).toBe(20)
    expect(valueOf(review(shots, { answers: [same, answer('otherCar', '2', 200)] }), 'antirollFront')).toBeUndefined()
  })

  test('a typed-in car asks about every car that its name does not plainly mean', () => {
    const shots = [stats({}, SUPRA), bars(20, 30), springs(500, 'lb/in', CIVIC)]
    const owned = (text: string) => ({ name: { text }, setup: SETUP })
    expect(told(review(shots, { owned: owned('Project car') }))).toEqual(['0 otherCar', '1 otherCar', '2 otherCar'])
    expect(told(review(shots, { owned: owned('toyota gr86') }))).toEqual(['0 otherCar', '2 otherCar'])
    const answered = review(shots, { owned: owned('Project car'), answers: [answer('otherCar', '1')] })
    expect([told(answered), answered.readout.listed]).toEqual([['0 otherCar', '2 otherCar'], GR86])
  })

  test('a differential of another drivetrain is left out', () => {
    expect(told(review([stats(), page('diff', { diffFrontAccel: 30, diffRearAccel: 50 }, null)]))).toEqual([
      '1 otherDrivetrain',
    ])
  })
})

describe('another build', () => {
  test('pages at another PI than the stats are left out, until the player says otherwise', () => {
    const shots = [page('aero', { aeroFront: 100, piValue: 650 }), stats()]
    expect([told(review(shots)), valueOf(review(shots), 'aeroFront')]).toEqual([['0 otherBuild'], undefined])
    const answered = review(shots, { answers: [answer('otherBuild', '0')] })
    expect([told(answered), valueOf(answered, 'aeroFront'), valueOf(answered, 'piValue')]).toEqual([[], 100, 703])
  })

  test('a garage car’s page at a new PI is used, and asks for Stats', () => {
    const tab = page('antiroll', { antirollFront: 20, antirollRear: 30, piValue: 750 })
    expect([told(review([tab], { owned: OWNED })), valueOf(review([tab], { owned: OWNED }), 'antirollFront')]).toEqual([
      ['0 newBuild'],
      20,
    ])
    expect(review([tab, stats({ piValue: 750 })], { owned: OWNED }).isClear).toBe(true)
  })

  test('a shot is out of date once its page has been set since', () => {
    const shots = [bars(20, 30), stats()].map((each) => ({ readout: each, carWas: snapshotOf(SETUP) }))
    const setup = { ...SETUP, values: { ...SETUP.values, antirollFront: 11 } }
    expect(told(review(shots, { owned: OWNED }))).toEqual([])
    expect(told(review(shots, { owned: { ...OWNED, setup } }))).toEqual(['0 outdated'])
  })
})

describe('two shots of a page', () => {
  const [named, nameless] = [springs(512.7, 'lb/in'), springs(119.4, 'kgf/mm', null)]

  test('a retake that names the car replaces the shot before, whose knobs still count', () => {
    const result = review([stats(), named, springs(900, 'lb/in')])
    expect([result.isClear, valueOf(result, 'springFront')]).toEqual([true, 900])
    expect(result.readout.earlier.springFront).toHaveLength(1)
  })

  test.each([
    [[named, nameless], '2', '1'],
    [[nameless, named], '1', '2'],
  ])('one with no header that disagrees is asked about', (shots, id, overId) => {
    const open = review([stats(), ...shots])
    expect([told(open), valueOf(open, 'springFront'), open.readout.earlier]).toEqual([[`${id} disagrees`], 512.7, {}])
    const chosen = review([stats(), ...shots], { answers: [choice(id, overId)] })
    expect([told(chosen), valueOf(chosen, 'springFront'), chosen.readout.earlier]).toEqual([[], 119.4, {}])
  })

  test('the same values in other units agree', () => {
    expect(review([stats(), named, springs(91.6, 'kgf/mm', null)]).isClear).toBe(true)
  })

  test('a garage car asks about a page with no name and other units or figures', () => {
    expect(told(review([nameless], { owned: OWNED }))).toEqual(['0 unnamed'])
    expect(told(review([stats({ drivetrain: 'FWD' }, null)], { owned: OWNED }))).toEqual(['0 unnamed'])
    expect(told(review([bars(20, 30, null)], { owned: OWNED }))).toEqual([])
  })

  test('picked at once, they are asked about, since their order says nothing', () => {
    const shots = [stats(), bars(20, 30), bars(25, 30)].map((each) => ({ readout: each, takenTurn: 1 }))
    expect(told(review(shots))).toEqual(['1 disagrees'])
    const chosen = review(shots, { answers: [choice('1', '2')] })
    expect([chosen.isClear, valueOf(chosen, 'antirollFront')]).toEqual([true, 20])
  })

  test('picked at once, a blurred one whose knob is elsewhere is not overruled unasked', () => {
    const pair = (position: number) => [bars(blurred(48, { position }), 30), bars({ value: 20, position: 0.3 }, 30)]
      .map((each) => ({ readout: each, takenTurn: 1 }))
    expect([told(review(pair(0.7))), told(review(pair(0.3)))]).toEqual([['0 disagrees'], []])
  })

  test('an answer does not settle a shot that comes after it', () => {
    const shots = [bars(20, 30, null), bars(25, 30, null), bars(27, 30, null)]
    expect(told(review(shots, { answers: [choice('0', '1')] }))).toEqual(['0 disagrees'])
  })

  test.each([
    ['blurred on a changed page', bars(blurred(28), 35), 'antirollFront doubtful', 28],
    ['missing on a changed page', bars(undefined, 35), 'antirollFront blank', undefined],
    ['blurred on a page that looks the same', bars(blurred(28), 30), 'antirollFront doubtful', 28],
    ['missing on a page that looks the same', bars(undefined, 30), 'antirollFront doubtful', 20],
  ])('a value that is %s is in doubt', (_, retake, row, value) => {
    const result = review([stats(), bars(20, 30), retake])
    expect([asked(result), valueOf(result, 'antirollFront'), result.isClear]).toEqual([[row], value, false])
  })

  test('a blurred value that repeats a sure one is sure, and one whose knob has not moved is offered as it was', () => {
    expect(review([stats(), bars(20, 30), bars(blurred(20), 30)]).isClear).toBe(true)
    const box = [0.1, 0.2, 0.3, 0.4]
    const result = review([
      stats(),
      bars({ value: 20, position: 0.3 }, 30),
      bars(blurred(28, { position: 0.3, box }), 30),
    ])
    expect(result.toCheck).toMatchObject([{ text: '20.00', state: 'doubtful', box, shot: { id: '2' } }])
  })

  test('a doubtful value places no slider ends, until the player has checked it', () => {
    const shots = [stats(), page('springs', { springFront: blurred(10, { unit: 'lb/in', position: 0.6 }) })]
    expect(review(shots).readout.fields.springFront.position).toBeUndefined()
    expect(
      review(shots, { edits: typed({ springFront: '905.5' }, 99, { unit: 'lb/in' }) }).readout.fields.springFront
        .position,
    ).toBe(0.6)
  })
})

describe('the gearbox', () => {
  const TEN = [4.2, 3.1, 2.4, 1.9, 1.6, 1.3, 1.1, 1, 0.9, 0.8]
  const SIX = TEN.slice(0, 6)
  const UNREAD = ['gear7', 'gear8', 'gear9', 'gear10']
  const owning = (setup) => ({ owned: { ...OWNED, setup } })
  const TEN_SPEED = confirmSetup(review([gearing(TEN, WHOLE)]).readout, SETUP)
  const countOf = (result: Review) => `${valueOf(result, 'gearCount')} ${rowOf(result, 'gearCount').state}`

  test.each([
    ['its end is seen', gearing(SIX, WHOLE), '6 trusted'],
    ['the graph agrees', gearing(SIX, { endSeen: false, graphLines: 6 }), '6 trusted'],
    ['it ends, and a tall gear is off the graph', gearing(SIX, { endSeen: true, graphLines: 5 }), '6 trusted'],
    ['no gearbox is longer', gearing(TEN, IN_PART), '10 trusted'],
    ['its last rows have labels alone', { ...gearing(SIX, WHOLE), unread: ['gear7'] }, '7 trusted'],
    ['nothing shows its end', gearing(SIX, IN_PART), '6 doubtful'],
    ['the graph has more lines', gearing(SIX, { endSeen: true, graphLines: 8 }), '8 doubtful'],
  ])('when %s', (_, shot, count) => {
    expect(countOf(review([stats(), shot]))).toBe(count)
  })

  test('the player’s count settles it, and its further gears are asked for', () => {
    const shots = [stats(), gearing(SIX, IN_PART)]
    expect(review(shots).isClear).toBe(false)
    expect(review(shots, { edits: typed({ gearCount: '6' }, 99) }).isClear).toBe(true)
    expect(review(shots, { edits: typed({ gearCount: '10' }, 99) }).readout.unread).toEqual(UNREAD)
    expect(rowOf(review(shots, { edits: typed({ gearCount: '5' }, 99) }), 'gear6').error).toBeDefined()
    const retaken = review([...shots, gearing(TEN, WHOLE)], { edits: typed({ gearCount: '6' }, 25) })
    expect(countOf(retaken)).toBe('10 trusted')
  })

  test.each([
    ['ticked', installPart(SETUP, 'tenSpeed'), SIX],
    ['known, and retaken with a doubtful digit', TEN_SPEED, [blurred(4.7), ...SIX.slice(1)]],
  ])('a ten-speed that was %s is not shortened by a shot of six gears', (_, setup, ratios) => {
    const result = review([gearing(ratios, IN_PART)], owning(setup))
    expect([countOf(result), result.isClear, result.readout.unread]).toEqual(['10 doubtful', false, UNREAD])
  })

  test('a last gear that a retake lacks is dropped only if the list plainly ends above it', () => {
    const after = (retake) => review([stats(), gearing([4, 3, 2, 1], WHOLE), retake])
    expect(asked(after(gearing([4, 3, 2], IN_PART)))).toEqual(['gear4 doubtful'])
    expect(asked(after(gearing([3.5, 2.5, 2], IN_PART)))).toEqual(['gear4 blank', 'gearCount doubtful'])
    const shorter = after(gearing([4, 3, 2], WHOLE))
    expect([countOf(shorter), valueOf(shorter, 'gear4'), shorter.isClear]).toEqual(['3 trusted', undefined, true])
  })

  test('the halves of a list that scrolls join in any order, unless the gears changed in between', () => {
    const [top, bottom] = [gearing([4, 3, 2], IN_PART), gearing([2, 1.5, 1], WHOLE, 3)]
    for (const shots of [[top, bottom], [bottom, top], [top, bottom, top]]) {
      expect([review([stats(), ...shots]).isClear, countOf(review(shots))]).toEqual([true, '5 trusted'])
    }
    expect(asked(review([stats(), top, gearing([2.2, 1.5, 1], WHOLE, 3)]))).toContain('gear1 doubtful')
  })

  test('typed gears must fall, and say nothing of how many there are', () => {
    const errors = (values: object, more = {}) =>
      review([], { edits: typed(values, 1), ...more }).others.flatMap(({ error }) => error ? errorText(error) : [])
    expect(errors({ gear1: '1.0', gear2: '2.5', gear5: '4.0' })).toEqual([
      'Number of gears is missing.',
      '2nd gear must be lower than the gear before it, which is 1.00.',
      '5th gear must be lower than the gear before it, which is 2.50.',
    ])
    expect(errors({ gearCount: '6', gear1: '3', gear2: '2' })).toEqual([])
    expect(errors({ gear3: '1.9' }, { owned: OWNED })).toEqual([])
    expect(errors({ gear3: '2.9' }, { owned: OWNED })).toEqual([expect.stringMatching(/^3rd gear must be lower/)])
  })
})

describe('unread shots', () => {
  const failed = { askedPage: 'antiroll', failure: { message: 'Down.', isFinal: false } }

  test('a failure stays whatever is shot after it, and its shot is kept', () => {
    const result = review([stats(), failed, bars(20, 30)])
    expect([told(result), result.discarded, result.isClear]).toEqual([['1 failed'], [], false])
  })

  test('a failed page asks for its fields, and a picked photo of no known page for none', () => {
    expect(asked(review([stats(), failed]))).toEqual(['antirollFront blank', 'antirollRear blank'])
    const refused = review([stats(), { failure: { message: 'Not the game.', isFinal: true } }])
    expect([told(refused), asked(refused), refused.discarded.length]).toEqual([['1 refused'], [], 1])
  })

  test('nothing is clear while one is waited for', () => {
    expect(review([stats(), {}])).toMatchObject({ isClear: false, waiting: [{ id: '1' }] })
  })

  test('the reader’s cause is told for as long as a value of that shot is open', () => {
    const poor = { ...bars(undefined, 30), cause: 'tooBright' }
    expect(review([stats(), poor]).problems).toMatchObject([{ kind: 'poorPhoto', cause: 'tooBright' }])
    expect(told(review([stats(), poor, bars(20, 30)]))).toEqual([])
    expect(told(review([stats(), poor], { edits: typed({ antirollFront: '20' }, 99) }))).toEqual([])
  })
})

describe('edits', () => {
  test('a figure is shown and typed in the unit that the photo prints', () => {
    const shots = [stats({
      weightKg: blurred(1210, { printed: { value: 1210, unit: 'kg' } }),
      powerKw: { value: 358.2, printed: { value: 487, unit: 'PS' } },
    })]
    expect([rowOf(review(shots), 'weightKg'), rowOf(review(shots), 'powerKw')]).toMatchObject([
      { text: '1210', unit: 'kg' },
      { text: '487', unit: 'PS' },
    ])
    expect(valueOf(review(shots, { edits: typed({ weightKg: '1218' }, 99, { unit: 'kg' }) }), 'weightKg')).toBe(1218)
  })

  test('a value with more decimals than usual keeps them', () => {
    expect(
      rowOf(review([page('tires', { tirePressureFront: blurred(2.07, { unit: 'bar' }) })]), 'tirePressureFront').text,
    ).toBe('2.07')
  })

  test.each([703, 708])('a corrected PI stays when a tab that reads %i is added', (piValue) => {
    const result = review([stats(), page('antiroll', { antirollFront: 20, antirollRear: 30, piValue })], {
      edits: typed({ piValue: '708' }, 15),
    })
    expect([valueOf(result, 'piValue'), valueOf(result, 'antirollFront'), result.isClear]).toEqual([708, 20, true])
  })

  test('a retake’s sure reading replaces an edit, and a blurred one puts it in doubt', () => {
    const after = (retake) =>
      review([stats(), bars(blurred(28), 30), retake], { edits: typed({ antirollFront: '20' }, 25) })
    expect(rowOf(after(bars(22, 30)), 'antirollFront')).toMatchObject({ text: '22.00', state: 'trusted' })
    expect(rowOf(after(bars(blurred(41), 35)), 'antirollFront')).toMatchObject({ text: '20', state: 'doubtful' })
  })

  test('a shot that is read late questions what was typed from it', () => {
    const result = review([{ readout: stats(), readTurn: 99 }], {
      edits: typed({ weightKg: '1048', powerKw: '270' }, 50),
    })
    expect(asked(result)).toEqual(['weightKg doubtful'])
  })

  test('the same digits in another unit are another value, and the photo’s is offered', () => {
    const inKg = stats({ weightKg: { value: 1218, printed: { value: 1218, unit: 'kg' } } })
    const result = review([{ readout: inKg, readTurn: 99 }], { edits: typed({ weightKg: '1218' }, 50, { unit: 'lb' }) })
    expect(result.toCheck).toMatchObject([{ unit: 'lb', state: 'doubtful', photoShows: { text: '1218', unit: 'kg' } }])
  })

  test.each([
    ['part of its name', { typedName: 'civic' }, CIVIC],
    ['another listed car', { typedName: 'su', listed: SUPRA, game: 'fh6' }, CIVIC],
    ['a name of their own', { typedName: 'Daily' }, undefined],
    ['“none of these”, with the match in view', { typedName: 'civic', carName: review([stats({}, CIVIC)]).carName }],
  ])('a sure match that is read after the player gave %s', (...[, given, chosen]) => {
    const result = review([{ readout: stats({}, CIVIC), readTurn: 99 }], { choice: { ...given, turn: 50 } })
    expect(result.readout.listed).toBe(chosen)
  })

  test('what was typed before any shot is left out, until the player says that it is the same car', () => {
    const before = { edits: typed({ antirollFront: '12' }, 1), choice: { typedName: 'Project car', turn: 1 } }
    const fresh = review([stats()], before)
    expect([told(fresh), valueOf(fresh, 'antirollFront'), fresh.readout.listed]).toEqual([
      ['0 typedBefore'],
      undefined,
      GR86,
    ])
    expect(told(review([stats({}, null)], before))).toEqual(['0 typedBefore'])
    const same = review([stats()], { ...before, answers: [answer('typedBefore', '0')] })
    expect([told(same), valueOf(same, 'antirollFront'), same.typedName]).toEqual([[], 12, 'Project car'])
  })

  test('a correction stays with the car that it was made for', () => {
    const edits = typed({ weightKg: '1100' }, 99, { carName: review([stats()]).carName })
    expect(valueOf(review([stats({ weightKg: 1218 }, CIVIC)], { edits }), 'weightKg')).toBe(1218)
  })

  test('another game brings its own class', () => {
    expect(valueOf(review([stats()], { edits: typed({ game: 'fh5' }, 99) }), 'piClass')).toBe('A')
  })
})

describe('a car that is picked by name', () => {
  const stock = { fh5: { ...STOCK, piValue: 648, gears: 6 }, fh6: { ...STOCK, electric: true } }
  const IN_BOTH = { ...GR86, games: ['fh5', 'fh6'], stock }
  const picked = { choice: { typedName: 'gr', listed: IN_BOTH, game: 'fh6', turn: 1 } }
  const figuresOf = (result: Review) => result.toCheck.map(({ text, state }) => `${text} ${state}`)

  test('has its stock figures, game, PI and gearbox, marked as stock', () => {
    expect(figuresOf(review([], { choice: { ...picked.choice, listed: { ...GR86, stock } } })))
      .toEqual(['228 stock', '2811 stock', '53 stock', 'RWD stock', 'fh6 stock', '551 stock', '1 stock'])
  })

  test('is asked for its game if both sell it, and has no PI until then', () => {
    expect([rowOf(review([], picked), 'game'), rowOf(review([], picked), 'piValue')])
      .toMatchObject([{ state: 'blank', required: true }, { state: 'blank' }])
  })

  test('keeps its stock figures when a tab shows it at its stock PI', () => {
    const tab = page('antiroll', { antirollFront: 20, antirollRear: 30, piValue: 551, piClass: 'B' })
    expect(figuresOf(review([tab], picked))).toEqual(['228 stock', '2811 stock', '53 stock', 'RWD stock', '1 stock'])
  })

  test('takes corrections, and the other game’s PI with that game', () => {
    expect(figuresOf(review([], { ...picked, edits: typed({ powerKw: '300', game: 'fh5' }, 2) })))
      .toEqual(['300 entered', '2811 stock', '53 stock', 'RWD stock', 'fh5 entered', '648 stock', '6 stock'])
  })

  test('gives way to a photo, and fills no gap in one that shows it built', () => {
    expect(asked(review([stats({ weightKg: undefined })], picked))).toEqual(['weightKg blank'])
    const choice = { ...picked.choice, turn: 99, carName: review([stats()]).carName }
    expect(valueOf(review([bars(20, 30)], { choice }), 'weightKg')).toBeUndefined()
  })
})

describe('the Ratings view', () => {
  const AT_STOCK = { piValue: 551, piClass: 'B' }

  test('is enough for a stock car, whose figures are marked as stock', () => {
    const result = review([ratings(AT_STOCK)])
    expect(asked(result)).toEqual(['powerKw stock', 'weightKg stock', 'frontWeightPct stock'])
    expect(result).toMatchObject({ problems: [], isClear: false, isStock: true })
    expect(valueOf(result, 'weightKg')).toBe(1275)
    expect(valueOf(review([ratings(AT_STOCK)], { edits: typed({ weightKg: '1200' }, 99) }), 'weightKg')).toBe(1200)
  })

  test.each([
    ['another PI', ratings({ ...AT_STOCK, piValue: 552 })],
    ['a doubtful PI', ratings({ ...AT_STOCK, piValue: blurred(551) })],
    ['another drivetrain', ratings({ ...AT_STOCK, drivetrain: 'AWD' })],
    ['a weak match', ratings(AT_STOCK, { ...GR86, score: 0.6 })],
  ])('gives no stock figures with %s', (_, shot) => {
    expect([told(review([shot])), valueOf(review([shot]), 'weightKg')]).toEqual([['0 ratings'], undefined])
  })

  test('gives none once the player says that it is another car', () => {
    expect(
      valueOf(review([ratings(AT_STOCK)], { choice: { typedName: 'Kit car', turn: 99 } }), 'weightKg'),
    ).toBeUndefined()
  })

  test('gives a built car its tire compound, in either order with Specs', () => {
    for (const shots of [
      [ratings({ tires: 'slick' }), stats()],
      [stats(), ratings({ tires: 'slick' })],
    ]) {
      expect([review(shots).isClear, valueOf(review(shots), 'tires'), valueOf(review(shots), 'powerKw')]).toEqual([
        true,
        'slick',
        270,
      ])
    }
  })

  test('asks nothing more of a garage car at its own PI', () => {
    expect(review([ratings({ tires: 'slick' })], { owned: OWNED }).isClear).toBe(true)
  })
})
