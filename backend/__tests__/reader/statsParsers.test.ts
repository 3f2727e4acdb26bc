import { type FieldKey, type Readout, TRUSTED_CONFIDENCE } from '@ctc/contract'
import { readHeader } from '@/reader/header'
import { readBadge } from '@/reader/header/badge'
import { readStats } from '@/reader/stats'
import { type FakeLine, fakeReading, fakeScreen } from './fakeScreen'
import {
  badge,
  card,
  cardBox,
  header,
  line,
  outlinedScreen,
  panel,
  RATINGS,
  type Rows,
  SPECS,
  table,
} from './statsScreens'

const M3 = {
  powerKw: 248.3,
  weightKg: 1549,
  frontWeightPct: 50,
  drivetrain: 'RWD',
  piClass: 'B',
  piValue: 554,
  game: 'fh6',
}
const OTHER_CAR = header('S2 898', '1998 Subaru Impreza 22B-STi Version')

const read = (lines: FakeLine[]) => readStats(fakeScreen(lines))

/** The values that the player is not asked to check. */
const trusted = (readout?: Pick<Readout, 'fields'>): Partial<Record<FieldKey, unknown>> =>
  Object.fromEntries(
    Object.entries(readout?.fields ?? {})
      .filter(([, field]) => field.confidence >= TRUSTED_CONFIDENCE)
      .map(([key, field]) => [key, field.value]),
  )

const specsWith = (values: Record<string, string>): Rows =>
  SPECS.map(([label, value]) => [label, values[label] ?? value])

describe('the panel alone', () => {
  test('gives its figures and names no car', async () => {
    const readout = await read(panel())
    expect(trusted(readout)).toEqual(M3)
    expect(readout).toMatchObject({ pageType: 'stats', panel: 'specs', candidates: [] })
  })

  test('has no power or weight in ratings mode', async () => {
    const readout = await read(panel(RATINGS, 'A 728', 'AWD'))
    expect(readout?.panel).toBe('ratings')
    expect(trusted(readout)).toEqual({ drivetrain: 'AWD', piClass: 'A', piValue: 728, game: 'fh5' })
  })

  test.each([
    ['Power', '248 kW', 248],
    ['Power', '338 PS', 248.6],
    ['Power', '333 BHP', 248.3],
    ['Power', '1,136 hp', 847.1],
    ['Power', '1.136 HP', 847.1],
    ['Weight', '1,549 kg', 1549],
    ['Weight', '1.549 KG', 1549],
    ['Weight', '1 549 kg', 1549],
    ['Weight', '1549kg', 1549],
    ['Weight', '946 kg', 946],
    ['Weight', '3,415 LBS', 1549],
    ['Weight', '3,4151b', 1549],
    ['Weight', '34151b', 1549],
    ['Weight', '2,391b', 1084.5],
    ['Weight', '3,O15 Ib', 1367.6],
  ])('reads %s of "%s"', async (label, text, value) => {
    expect(
      trusted(await read(panel(specsWith({ Torque: '700 N.m', [label]: text }))))[
        label === 'Power' ? 'powerKw' : 'weightKg'
      ],
    ).toBe(value)
  })

  test.each<[string, Rows]>([
    ['in capitals', SPECS.map(([label, value]) => [label.toUpperCase(), value.toUpperCase()])],
    ['with a label missed', SPECS.map(([label, value]) => [label === 'Weight' ? '' : label, value])],
    ['with every label missed', SPECS.map(([, value]) => ['', value])],
    [
      'in German',
      SPECS.map(([, value], row) => [['Leistung', 'Drehmoment', 'Gewicht', 'Vorne', 'Hubraum'][row], value]),
    ],
  ])('reads the same %s', async (_, rows) => {
    expect(trusted(await read(panel(rows)))).toEqual(M3)
  })

  test('reads values that start in line, and tags beyond their ends', async () => {
    const rows = SPECS.flatMap(([label, value], row) => [
      line(label, 200, 515 + row * 40),
      line(value, 420, 515 + row * 40),
    ])
    expect(trusted(await read([...rows, ...badge('B 554', 200, 825), line('RWD', 620, 825)]))).toEqual(M3)
  })

  test('takes no other row\'s value for one that is hidden', async () => {
    const readout = await read([...panel(specsWith({ Weight: '' })), line('2,000 kg', 520, 595)])
    expect(readout?.fields.weightKg).toBeUndefined()
    expect(trusted(readout).powerKw).toBe(248.3)
  })

  test.each<[string, FieldKey, FakeLine[]]>([
    ['power that has lost a digit, by the torque', 'powerKw', panel(specsWith({ Power: '33 hp' }))],
    ['power of two digits with no torque to check it', 'powerKw', panel(specsWith({ Power: '76 hp', Torque: '' }))],
    ['weight that has lost a digit', 'weightKg', panel(specsWith({ Weight: '341 lb' }))],
    ['weight that does not fit PWR', 'weightKg', panel([...SPECS, ['PWR', '0.15 hp/lb']])],
    ['a PI that its class does not allow', 'piValue', panel(SPECS, 'B 854')],
    [
      'a PI that the selected card contradicts',
      'piValue',
      [...panel(), ...card(cardBox(0, 0), 'M3', '2005 BMW', 'B 564')],
    ],
  ])('doubts %s', async (_, key, lines) => {
    const readout = await readStats(outlinedScreen(lines, cardBox(0, 0)))
    expect(readout?.fields[key]?.confidence).toBeLessThan(TRUSTED_CONFIDENCE)
  })

  test('doubts a figure whose start may be outside the photo', async () => {
    const readout = await readStats({ ...fakeScreen(panel()), shows: ({ left }) => left > 335 })
    expect(Object.keys(trusted(readout))).toEqual(expect.arrayContaining(['powerKw', 'frontWeightPct']))
    expect(trusted(readout).weightKg).toBeUndefined()
  })

  test('takes no price for a PI, and no part for the drivetrain', async () => {
    const readout = await read([...table(SPECS), line('CR 950', 220, 800), line('AWD Drivetrain', 220, 860)])
    expect(Object.keys(readout!.fields)).toEqual(['powerKw', 'weightKg', 'frontWeightPct'])
  })

  test('gives power and weight as they were printed', async () => {
    const { fields } = (await read(panel(specsWith({ Power: '338 PS' }))))!
    expect(fields.powerKw?.printed).toEqual({ value: 338, unit: 'PS' })
    expect(fields.weightKg?.printed).toEqual({ value: 3415, unit: 'lb' })
  })

  test.each([
    ['Sport Tires', 'sport'],
    ['SLICK TYRES', 'slick'],
    ['Semi-Slick Tires', 'semiSlick'],
    ['OOffroad Tires', 'offroad'],
    ['Drag Tires', 'drag'],
    ['Drift Tires', 'drift'],
    ['Hover Tires', undefined],
  ])('reads the compound in "%s"', async (text, tires) => {
    expect(trusted(await read([...panel(RATINGS), line(text, 245, 772)])).tires).toBe(tires)
  })

  test('leaves the game open when both have the class', async () => {
    expect((await read(panel(SPECS, 'D 354')))?.fields.game).toBeUndefined()
  })
})

describe('the car that a panel describes', () => {
  const grid = (pis: (string | undefined)[]) => [
    ...card(cardBox(0, 0), 'M5', '2003 BMW', pis[0]),
    ...card(cardBox(0, 1), 'M3', '1997 BMW', pis[1]),
    ...card(cardBox(2, 2), 'M3', '2005 BMW', pis[2]),
  ]

  test.each([
    ['lime', [200, 255, 0]],
    ['pink', [255, 0, 150]],
    ['blue', [30, 90, 255]],
  ])('is on the card with a %s outline, wherever that is', async (_, colour) => {
    const screen = outlinedScreen(
      [...OTHER_CAR, ...panel(), ...grid(['B 554', 'B 554', 'B 554'])],
      cardBox(2, 2),
      colour,
    )
    expect(trusted(await readStats(screen))).toEqual({ ...M3, name: '2005 BMW M3' })
  })

  test('is on the one card with the same PI, when no outline shows', async () => {
    expect(trusted(await read([...OTHER_CAR, ...panel(), ...grid(['B 580', 'B 549', 'B 554'])])).name).toBe(
      '2005 BMW M3',
    )
  })

  test('is only a suggestion when nothing tells the cards apart', async () => {
    const readout = await read([...OTHER_CAR, ...panel(), ...grid([])])
    expect(readout?.candidates[0].label).toBe('2003 BMW M5')
    expect(readout?.candidates[0].score).toBeLessThan(TRUSTED_CONFIDENCE)
    expect(trusted(readout).name).toBeUndefined()
  })

  test('is not chosen by a PI that is in doubt', async () => {
    const screen = outlinedScreen([...panel(SPECS, 'S2 549'), ...grid(['B 580', 'B 549', 'B 554'])], cardBox(2, 2))
    const readout = await readStats(screen)
    expect(readout?.candidates[0].label).toBe('2005 BMW M3')
    expect(trusted(readout).name).toBeUndefined()
  })

  test('is not chosen by a stray PI that nothing ties to the panel', async () => {
    const readout = await read([...table(SPECS), ...badge('B 549', 200, 825), ...grid(['B 580', 'B 549', 'B 554'])])
    expect(readout?.fields.piValue?.value).toBe(549)
    expect(Object.keys(trusted(readout))).toEqual(['powerKw', 'weightKg', 'frontWeightPct'])
  })

  test('bears out a PI that has no drivetrain beside it', async () => {
    const lines = [...table(SPECS), ...badge('B 554', 200, 825), ...grid(['B 580', 'B 549', 'B 554'])]
    expect(trusted(await readStats(outlinedScreen(lines, cardBox(2, 2))))).toMatchObject({
      name: '2005 BMW M3',
      piValue: 554,
    })
  })

  test('has a previewed PI when the shop\'s header has another', async () => {
    const readout = await read([...header('B 540', '2005 BMW M3'), ...panel([...SPECS, ['PWR', '0.10 hp/lb']])])
    expect(readout?.fields.piValue).toMatchObject({ value: 554, confidence: 0.5, cause: 'preview' })
  })

  test('is the edition that the banner names', async () => {
    const lines = [
      ...panel(),
      line('FORZA EDITION', 325, 460, 0.5),
      ...card(cardBox(0, 0), 'MUSTANG GT 2+2', '1968 FORD'),
    ]
    expect(trusted(await readStats(outlinedScreen(lines, cardBox(0, 0)))).name).toBe(
      '1968 Ford Mustang GT 2+2 Fastback Forza Edition',
    )
  })

  test('is in FH5 when its card has that game\'s form', async () => {
    const lines = [...panel(RATINGS, 'D 100'), ...card(cardBox(0, 1), 'TRIDENT 1965', 'PEEL')]
    expect(trusted(await readStats(outlinedScreen(lines, cardBox(0, 1))))).toMatchObject({
      name: '1965 Peel Trident',
      game: 'fh5',
    })
  })

  test('keeps its printed name when it is in neither list', async () => {
    const readout = await readStats(
      outlinedScreen([...panel(), ...card(cardBox(0, 0), 'MODEL S PLAID', '2021 TESLA', 'B 554')], cardBox(0, 0)),
    )
    expect(trusted(readout).name).toBe('2021 TESLA MODEL S PLAID')
    expect(readout?.candidates.filter(({ score }) => score >= 0.7)).toEqual([])
  })

  test('is named over the rows in an auction', async () => {
    const top = [
      line('BMW M3 \'05', 200, 330),
      line('2005 BMW', 200, 366),
      line('COMMON', 200, 415),
      ...badge('B 554', 300, 415),
    ]
    expect(trusted(await read([...OTHER_CAR, ...top, ...table([['Drivetrain', 'RWD'], ...SPECS], 475)]))).toEqual({
      ...M3,
      name: '2005 BMW M3',
    })
  })

  test.each<[string, FakeLine[]]>([
    ['by its PWR row', panel([...SPECS, ['PWR', '0.10 hp/lb']])],
    [
      'by its title, with the PI in the header only',
      [line('Custom Upgrade', 130, 130), ...table(SPECS), line('RWD', 330, 825)],
    ],
  ])('is the header\'s in the upgrade shop, known %s', async (_, lines) => {
    expect(trusted(await read([...header('B 554', '2005 BMW M3'), ...lines]))).toEqual({ ...M3, name: '2005 BMW M3' })
  })

  test('is never a header with another PI', async () => {
    expect((await read([...OTHER_CAR, ...panel()]))?.candidates).toEqual([])
  })
})

test.each<[string, Rows]>([
  [
    'the telemetry overlay',
    [
      ['Power', '75 hp'],
      ['Torque', '89 ft.lb'],
      ['Boost', '0.0'],
      ['Throttle', '50%'],
    ],
  ],
  [
    'the Tune menu\'s performance panel',
    [
      ['Braking', '2.4'],
      ['Acceleration', '4.7'],
      ['Speed', '5.3'],
      ['Front', '50%'],
    ],
  ],
  [
    'the Aero tab',
    [
      ['Front', '118 LB'],
      ['Rear', '196 LB'],
      ['Balance', '50%'],
    ],
  ],
])('%s is no stats panel', async (_, rows) => {
  expect(await read(table(rows))).toBeUndefined()
})

test('a PI is in doubt if the reading that found it saw another', async () => {
  const screen = fakeScreen([line('S2 845', 100, 50)])
  const foundAs = async (text: string) => (await readBadge(screen, fakeReading(line(text, 100, 50))))!.piValue
  expect((await foundAs('S2 845')).probability).toBeGreaterThanOrEqual(TRUSTED_CONFIDENCE)
  expect((await foundAs('S2 945')).probability).toBeLessThan(TRUSTED_CONFIDENCE)
})

describe('a tuning page\'s header', () => {
  const sliders = { left: 400, top: 250, right: 1400, bottom: 700 }
  const readLines = (lines: FakeLine[]) => readHeader(fakeScreen(lines), sliders)

  test('gives the car, its class and PI, and the game', async () => {
    const identity = await readLines([line('FPS 160 GPU 64%', 1700, 10), ...OTHER_CAR])
    expect(trusted(identity)).toEqual({
      name: '1998 Subaru Impreza 22B-STi Version',
      piClass: 'S2',
      piValue: 898,
      game: 'fh6',
    })
    expect(identity.candidates[0].games).toEqual(['fh5', 'fh6'])
  })

  test('is not confused by the player\'s name and level before it', async () => {
    const lines = [
      line('175', 60, 55),
      line('Rex_1999xx', 130, 55),
      ...badge('A 728', 400, 55),
      line('1998 TOYOTA SUPRA RZ', 520, 55),
    ]
    expect(trusted(await readLines(lines))).toEqual({
      name: '1998 Toyota Supra RZ',
      piClass: 'A',
      piValue: 728,
      game: 'fh5',
    })
  })

  test('is not a wide badge that resembles a short name', async () => {
    expect(trusted(await readLines([line('S2  968  ', 60, 55), line('2008 Koenigsegg CCGT', 250, 55)])).name).toBe(
      '2008 Koenigsegg CCGT',
    )
  })

  test('has a make whose O was read as a zero, run together with the badge', async () => {
    expect(trusted(await readLines([line('S2 958 2016 D0DGE VIPER ACR', 130, 55)])).name).toBe('2016 Dodge Viper ACR')
  })

  test.each([
    ['left', -1670, 55],
    ['right', 2170, 55],
    ['top', 250, -1025],
  ])('is not that of another screen to the %s', async (_, x, y) => {
    expect((await readLines([line('2005 BMW M3', x, y)])).candidates).toEqual([])
  })

  test('is absent from a close-up', async () => {
    expect(await readLines([line('Tire Pressure', 400, 200), line('2005 BMW M3', 400, 500)])).toEqual({
      fields: {},
      candidates: [],
    })
  })
})
