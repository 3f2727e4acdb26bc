import { findPanel } from '@/reader/stats/findPanel'
import { fakeScreen } from './fakeScreen'
import { panel, RATINGS } from './statsScreens'

test('one rating whose box ends out of line does not stretch the panel over the selected card', async () => {
  const lines = panel(RATINGS)
  lines.find(({ text }) => text === '4.7')!.box.right += 20

  const found = await findPanel(fakeScreen(lines))
  expect(found!.box.right).toBeCloseTo(450)
})
