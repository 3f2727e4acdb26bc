import type { Readout } from '@ctc/contract'
import { toField } from '@/reader/header/identity'
import type { Screen } from '@/reader/screen'
import { readSpecs } from '@/reader/stats/specs'
import { findPanel } from '@/reader/stats/findPanel'
import { findSubject } from '@/reader/stats/subject'
import { readTags } from '@/reader/stats/tags'

/** Reads a screen that has a car's stats panel, or gives nothing if it has none. */
export const readStats = async (screen: Screen): Promise<Readout | undefined> => {
  const panel = await findPanel(screen)
  if (!panel) {
    return undefined
  }
  const [specs, { badge, drivetrain }] = await Promise.all([readSpecs(screen, panel), readTags(screen, panel)])
  const figures = { ...specs, ...(drivetrain && { drivetrain: toField(drivetrain) }) }
  return {
    pageType: 'stats',
    ...(await findSubject({ screen, panel, figures, badge })),
    locked: [],
    ranges: {},
    panel: panel.mode,
  }
}
