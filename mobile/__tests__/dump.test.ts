import fs from 'node:fs'
import path from 'node:path'
import { toSi } from '@ctc/contract'
import * as ChallengeService from '@/services/ChallengeService'
import * as FeelService from '@/services/FeelService'
import * as GarageService from '@/services/GarageService'
import * as PlanService from '@/services/PlanService'
import { addDrivenCar, addRun, addTypedCar, passDatagrams, setTabs } from './drive/support'
import { firstColumn, restoreDump, tableNames, upgrade } from './support/dumps'
import { rawDatabase } from './support/sqliteEngine'

const HEADING
  = 'The garage of format 1 after its upgrade, and two more cars with every kind of step, request and version.'

const storedFormat = () => firstColumn('PRAGMA user_version')[0]
const schema = () => firstColumn('SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY type DESC, name')

const insertsOf = (table: string): string[] => {
  const values = firstColumn(`SELECT name FROM pragma_table_info('${table}')`).map((name) => `quote("${name}")`)
  return firstColumn(`SELECT ${values.join(' || \',\' || ')} FROM "${table}" ORDER BY rowid`)
    .map((row) => `INSERT INTO "${table}" VALUES(${row})`)
}

const fillGarage = async () => {
  const driven = await addDrivenCar({ name: '2005 BMW M3' })
  const send = (event) => PlanService.dispatch(driven, event)
  await GarageService.rename(driven, 'Strip M3')
  await send({ type: 'styleChosen', style: 'dragCustom', stripM: 400 })
  await send({ type: 'partTicked', part: 'dragTires' })
  await send({ type: 'pinned', field: 'aeroFront', ends: { min: toSi(100, 'lb'), max: toSi(166, 'lb') } })
  await send({ type: 'kept', values: { antirollFront: { value: 5 } } })
  await setTabs(driven, 'tires', 'springs')
  await addRun(driven, passDatagrams({ gripG: 1.1 }))
  await FeelService.take(driven, (await FeelService.list(driven)).find(({ fixes }) => fixes.length > 0))
  const { challenge } = await ChallengeService.open({ carId: driven, date: '2030-05-17' })
  await ChallengeService.saveSetup(challenge, { ...challenge.terms.gearbox.gearing, finalDrive: 3.9 }, 11_500)

  const typed = await addTypedCar()
  await PlanService.dispatch(typed, { type: 'partSkipped', part: 'rearBar' })
  await PlanService.dispatch(typed, { type: 'tiresChosen', tires: 'sport' })
  await setTabs(typed, 'gearing', 'antiroll')
  // Samples are large, and are not read again once their run has a summary. Those of format 1 show their shape.
  rawDatabase().exec(`DELETE FROM sampleChunks WHERE runId IN (SELECT id FROM runs WHERE carId = '${driven}')`)
}

beforeEach(async () => {
  restoreDump(1)
  await upgrade()
})

if (process.env.CTC_WRITE_DUMP) {
  test('writes the dump of this format', async () => {
    await fillGarage()
    const statements = ['BEGIN TRANSACTION', ...schema(), ...tableNames().flatMap(insertsOf), 'COMMIT']
    fs.writeFileSync(
      path.join(__dirname, `formats/${storedFormat()}.sql`),
      `-- ${HEADING}\n${statements.join(';\n')};\nPRAGMA user_version = ${storedFormat()};\n`,
    )
  })
}

test('this format has a dump, with the tables that an upgrade builds', () => {
  const upgraded = schema()
  restoreDump(storedFormat())

  expect(schema()).toEqual(upgraded)
})

test('every plan in that dump opens, with all its versions', async () => {
  restoreDump(storedFormat())
  const plans = await Promise.all(firstColumn('SELECT id FROM cars ORDER BY rowid').map(PlanService.load))

  expect(plans.map(({ damaged }) => damaged)).toEqual([[], [], []])
  expect(plans[1].view.tune.values).toMatchObject({ antirollFront: 5, finalDrive: 3.9 })
})
