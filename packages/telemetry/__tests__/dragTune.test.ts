import fs from 'node:fs'
import { gunzipSync } from 'node:zlib'
import { GEAR_KEYS } from '@ctc/contract'
import { bestGearing, generateTune, parseCar, setupFromTyped, timeGearing } from '@ctc/tuning'
import { describeWithReference, referencePath } from '../../../__tests__/reference'
import { decodeRecording, measureEngine } from '../src'
import { readRecording } from '../src/analysis'
import { mergeEngineBins } from '../src/double/dyno'
import { measureModel } from '../src/double/model'
import { historyOf, QUARTER_M } from './drives'

describeWithReference('a ten-speed’s quarter-mile tune on a recorded engine', () => {
  test.each([
    'fh4-pull-crashes',
    'fh5-awd-drift',
    'fh5-drag-three-launches',
    'fh5-dyno-sweeps',
    'fh5-rwd-launch-wheelspin',
  ])('%s comes within 0.1 s of the best gearbox, at either game’s shift time', (name) => {
    const summary = readRecording(
      decodeRecording(gunzipSync(fs.readFileSync(referencePath('captures', `${name}.fdo.gz`)))),
    ).summary!
    const bins = mergeEngineBins([summary])
    const model = measureModel(bins, [summary], 1400)
    const powerKw = Math.max(...bins.map((bin) => bin.powerKw))
    const car = { powerKw, weightKg: 1400, frontWeightPct: 52, drivetrain: summary.car.drivetrain, gears: 10 }

    for (const [game, shiftS] of [['fh5', 0.135], ['fh6', 0.025]] as const) {
      const setup = setupFromTyped(parseCar({ ...car, game }))
      const engine = measureEngine(historyOf([summary], setup))
      const { values: gearing } = generateTune(setup, { style: 'dragQuarter', unitSystem: 'metric', engine })
      const course = { model, shiftS, stripM: QUARTER_M }
      const best = bestGearing(course, { gearing, open: ['finalDrive', ...GEAR_KEYS] })
      expect(timeGearing(course, gearing).timeS - best.timeS).toBeLessThan(0.1)
    }
  })
})
