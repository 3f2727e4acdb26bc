import fs from 'node:fs'
import { gunzipSync } from 'node:zlib'
import { decodeRecording } from '@ctc/telemetry'
import { screen, waitForElementToBeRemoved } from '@testing-library/react-native'
import * as VerdictService from '@/services/VerdictService'
import { describeWithReference, referencePath } from '../../../__tests__/reference'
import { addDrivenCar, addRun, DYNO_TABS, openStep, press } from './support'

const BROKEN_TEXT = /NaN|Infinity|undefined|missing "|%\{/

const RECORDINGS = [
  'fh5-drag-launch-control', 'fh5-drag-three-launches', 'fh5-awd-drift', 'fh5-menus-car-change', 'fh5-partial-race',
  'fh6-race-start-pause', 'fh6-wheelspin-slides-menus', 'fh4-rwd-drift-topspeed', 'fm7-lap-laguna-seca',
]

describeWithReference('a real recording', () => {
  test.each(RECORDINGS)('%s gets a verdict as every type, and fills or explains every tab', async (name) => {
    const recording = decodeRecording(gunzipSync(fs.readFileSync(referencePath('captures', `${name}.fdo.gz`))))
    const runId = await addRun(await addDrivenCar({ values: {} }), recording.map(({ bytes }) => bytes))
    await VerdictService.keepAs(runId, 'free')
    await openStep('Review')
    await press('Open verdict')

    for (const type of ['Lap', 'Drift', 'Free drive', 'Drag']) {
      await press('Change type')
      await press(type, 'radio')
      await press('Judge again')
      await waitForElementToBeRemoved(() => screen.queryByText('Judge again'))
      await screen.findByText(type)
      expect(screen.queryByText(BROKEN_TEXT)).toBeNull()
    }
    await press('Dyno Room')
    for (const tab of DYNO_TABS) {
      await press(tab, 'tab')
      await screen.findAllByText(/\d|full throttle/)
      expect(screen.queryByText(BROKEN_TEXT)).toBeNull()
    }
  })
})
