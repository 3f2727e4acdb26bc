// A careless player beside a game that holds the truth. Every value that the game ever shows is unique, so a saved
// value says which car, and which moment, it came from.
import type { FieldKey, PageType, Readout } from '@ctc/contract'
import fc from 'fast-check'
import { type Capture, type CapturedShot, type CaptureReview, reviewCapture } from '../src'
import { readout } from './game'

const CARS = ['2022 Toyota GR86', '2023 Honda Civic Type R', '2018 Honda Civic Type R']
const PAGES = {
  stats: ['powerKw', 'weightKg'],
  antiroll: ['antirollFront', 'antirollRear'],
  damping: ['reboundFront', 'reboundRear', 'bumpFront', 'bumpRear'],
} satisfies Partial<Record<PageType, FieldKey[]>>
type Page = keyof typeof PAGES

interface PlayedShot extends CapturedShot {
  car: number
  build: number
  page: Page
  /** When the game looked like this, which for a picked photo is before it was added. */
  moment: number
  truth: Record<string, number>
  reply: Readout
}

const anyCar = fc.constantFrom(0, 0, 0, 1, 2)
const anyPage = fc.constantFrom<Page>('stats', 'antiroll', 'damping')
const anyIndex = fc.nat(20)
const anyAction = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('shoot'),
      car: anyCar,
      page: anyPage,
      changesFirst: fc.constantFrom('nothing', 'nothing', 'one', 'all'),
      index: anyIndex,
      hasHeader: fc.constantFrom(true, true, false),
      looks: fc.array(fc.constantFrom('clear', 'clear', 'clear', 'clear', 'misread', 'missing'), {
        minLength: 4,
        maxLength: 4,
      }),
      fate: fc.constantFrom('read', 'read', 'read', 'read', 'read', 'failed', 'refused', 'waiting'),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constantFrom('type', 'answer', 'remove', 'readLate'), index: anyIndex }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constantFrom('upgrade', 'pickTwo'), car: anyCar, page: anyPage, index: anyIndex }),
  },
)

const startSession = () => {
  let now = 0
  let serial = 0
  const nextValue = (field: string) => {
    serial++
    return PAGES.stats.some((figure) => figure === field) ? 200 + 3 * serial : Number((1 + serial / 100).toFixed(2))
  }
  const freshValues = () => Object.fromEntries(Object.values(PAGES).flat().map((field) => [field, nextValue(field)]))
  // Every car starts at the class cap.
  const game = CARS.map(() => ({ build: 0, values: freshValues() }))
  const capture: Capture<PlayedShot> = { shots: [], edits: {}, answers: [], unitSystem: 'metric' }
  const typedAt: { car: number, field: string, value: number, moment: number }[] = []

  const photograph = (car: number, page: Page, hasHeader = true, looks: string[] = []): PlayedShot => {
    const { build, values } = game[car]
    const fields = PAGES[page].map((field, index) => {
      const seen = { misread: { value: nextValue(field), confidence: 0.5 }, missing: undefined }
      return [field, looks[index] in seen ? seen[looks[index]] : values[field]]
    })
    const rest = page === 'stats' && { frontWeightPct: 50, drivetrain: 'RWD', game: 'fh6' }
    const candidates = [{ carId: CARS[car], label: CARS[car], score: 0.95, year: 2020, make: '', model: '', games: [] }]
    const reply = readout(
      page,
      { ...Object.fromEntries(fields), ...rest, ...(hasHeader && { piValue: 700 + build }) },
      hasHeader ? { candidates } : {},
    )
    now++
    return {
      id: `shot ${now}`,
      car,
      build,
      page,
      truth: { ...values },
      reply,
      readout: reply,
      moment: now,
      takenTurn: now,
      readTurn: now,
    }
  }
  const change = (car: number, fields: string[]) =>
    fields.forEach((field) => (game[car].values[field] = nextValue(field)))
  const oneOf = <T>(items: T[], index: number): T | undefined => items[index % items.length]

  const act = (
    { type, car, page, index, changesFirst, hasHeader, looks, fate }: any,
    review: CaptureReview<PlayedShot>,
  ) => {
    const stamp = { turn: ++now, carName: review.carName }
    const inHand = CARS.indexOf(review.carName?.listId)
    if (type === 'shoot') {
      const moved = { nothing: [], one: [oneOf(PAGES[page], index)], all: PAGES[page] }[changesFirst]
      change(car, page === 'stats' ? [] : moved)
      const failure = fate === 'waiting' ? undefined : { message: fate, isFinal: fate === 'refused' }
      capture.shots.push({
        ...photograph(car, page, hasHeader, looks),
        ...(fate !== 'read' && { readout: null, readTurn: null, askedPage: page, failure }),
      })
    } else if (type === 'upgrade') {
      game[car] = { build: game[car].build + 1, values: freshValues() }
    } else if (type === 'pickTwo' && page !== 'stats') {
      const before = photograph(car, page)
      change(car, [oneOf(PAGES[page], index)])
      const pair = [before, photograph(car, page)].map((shot) => ({ ...shot, takenTurn: now, readTurn: now }))
      capture.shots.push(...index % 2 ? pair.reverse() : pair)
    } else if (type === 'type' && inHand >= 0) {
      const field = oneOf(Object.values(PAGES).flat(), index)
      const value = game[inHand].values[field]
      capture.edits[field] = { text: String(value), ...stamp }
      typedAt.push({ car: inHand, field, value, moment: now })
    } else if (type === 'remove') {
      capture.shots = capture.shots.filter((shot) => shot !== oneOf(capture.shots, index))
    } else if (type === 'readLate') {
      const shot = oneOf(capture.shots.filter((each) => !each.readout && !each.failure?.isFinal), index)
      Object.assign(shot ?? {}, { readout: shot?.reply, readTurn: now })
    } else if (type === 'answer') {
      // The player answers truthfully.
      const problem = oneOf(review.problems, index)
      const ours
        = problem?.kind === 'disagrees' ? [problem.shot, problem.rival].filter((shot) => shot.car === inHand) : []
      const shot
        = problem?.kind === 'otherCar' && problem.shot.page === 'stats'
          ? problem.shot
          : ours.sort((a, b) => a.moment - b.moment).at(-1)
      const over
        = problem?.kind === 'disagrees' ? [problem.shot, problem.rival].find((each) => each !== shot) : undefined
      capture.answers.push(...(shot ? [{ kind: problem.kind, shotId: shot.id, overId: over?.id, ...stamp }] : []))
    }
  }
  return { capture, typedAt, act }
}

const isNamed = ({ reply }: PlayedShot) => reply.candidates.length > 0

const expectNoShotLost = ({ shots, answers }: Capture<PlayedShot>, review: CaptureReview<PlayedShot>) => {
  for (const shot of shots) {
    const isUsed = review.used.some((each) => each === shot)
    const isShown = review.waiting.includes(shot) || review.problems.some((problem) => problem.shot === shot)
    const wasTurnedDown = answers.some(({ overId }) => overId === shot.id)
    expect(isUsed || isShown || wasTurnedDown).toBe(true)
    expect(review.isClear && isShown).toBe(false)
    // A shot that may yet be read outlives the save.
    expect(!shot.readout && !shot.failure?.isFinal && review.discarded.includes(shot)).toBe(false)
  }
}

/** Checks each value that would be saved without a look. Gives how many there were. */
const expectLatestOrTold = (
  { capture, typedAt }: ReturnType<typeof startSession>,
  review: CaptureReview<PlayedShot>,
): number => {
  const car = CARS.indexOf(review.carName?.listId)
  const read = capture.shots.filter((shot) => shot.readout)
  const sure = [...review.toCheck, ...review.others].filter(({ field, page, state }) =>
    car >= 0 && PAGES[page]?.includes(field) && (state === 'trusted' || state === 'entered'))
  let checked = 0
  for (const { field, page } of sure) {
    const value = review.readout.fields[field].value
    const latest = [
      ...read
        .filter((shot) => shot.car === car && shot.page === page)
        .map(({ truth, moment }) => ({ value: truth[field], moment })),
      ...typedAt.filter(
        (each) => each.car === car && each.field === field && each.moment === capture.edits[field].turn,
      ),
    ]
      .sort((a, b) => a.moment - b.moment)
      .at(-1)
    const isTold = review.problems.some(
      (problem) =>
        problem.shot.page === page && problem.shot.car === car && ['disagrees', 'otherBuild'].includes(problem.kind),
    )
    // Nothing can show that a page with no header is another car's, but a shot that contradicts it.
    const stray = review.used.find((shot) => !isNamed(shot) && shot.car !== car && shot.truth[field] === value)
    const isContradicted = stray && review.used.some((shot) => shot.car === car && PAGES[page].some((each) =>
      [shot, stray].every(({ reply }) => reply.fields[each]?.confidence === 1)))
    if (!isTold && (!stray || isContradicted)) {
      expect({ field, value }).toEqual({ field, value: latest?.value })
      checked++
    }
  }
  return checked
}

test('every saved value is that car’s latest or the player was told, and no shot is dropped unseen', () => {
  const seen = { values: 0, clear: 0, kinds: new Set<string>() }
  fc.assert(fc.property(fc.array(anyAction, { minLength: 6, maxLength: 14 }), (actions) => {
    const session = startSession()
    let review = reviewCapture(session.capture)
    for (const action of actions) {
      session.act(action, review)
      review = reviewCapture(session.capture)
      expectNoShotLost(session.capture, review)
      seen.values += expectLatestOrTold(session, review)
      seen.clear += Number(review.isClear)
      review.problems.forEach(({ kind }) => seen.kinds.add(kind))
    }
  }), { seed: 13, numRuns: 300 })

  // A review that doubted everything would pass the checks above.
  expect(seen.values).toBeGreaterThan(3000)
  expect(seen.clear).toBeGreaterThan(30)
  expect([...seen.kinds].sort()).toEqual(['disagrees', 'failed', 'otherBuild', 'otherCar', 'refused'])
})
