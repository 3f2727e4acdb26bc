import { droveWaitingGears } from '../src'
import { DEMO_GEARING, geared, passOf, runOf, setupOf, TALL_GEARING } from './drives'

const SHORTER = { ...DEMO_GEARING, finalDrive: 3.9 }

test.each([
  ['the waiting gears', DEMO_GEARING, TALL_GEARING, TALL_GEARING, true],
  ['their spacing, where the final drive has no number', {}, { ...DEMO_GEARING, finalDrive: null }, SHORTER, true],
  ['the waiting final drive over hidden gears', { finalDrive: 3.42 }, { finalDrive: 3.9 }, SHORTER, true],
  ['the gears on record', DEMO_GEARING, TALL_GEARING, DEMO_GEARING, false],
  ['no gear that differs', DEMO_GEARING, { gear6: 0.7 }, DEMO_GEARING, false],
  ['yet other gears', DEMO_GEARING, TALL_GEARING, SHORTER, false],
])('a run that measured %s', (_, onRecord, waiting, driven, isAsked) => {
  const setup = setupOf(onRecord)
  const view: any = { setup, tune: { changes: Object.entries(waiting).map(([field, to]) => ({ field, to })) } }
  expect(droveWaitingGears(runOf(passOf(geared(driven)), setup), [runOf(passOf(), setup)], view)).toBe(isAsked)
})
