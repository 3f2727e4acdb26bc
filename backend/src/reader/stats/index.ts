import { setImmediate } from 'node:timers/promises'
import type { Readout } from '@ctc/contract'
import { toField } from '@/reader/field'
import { holds } from '@/reader/image/box'
import { areForeign } from '@/reader/language'
import type { Screen } from '@/reader/screen'
import { findOutlinedBeside } from '@/reader/stats/card'
import { findPanel } from '@/reader/stats/findPanel'
import { readSpecs } from '@/reader/stats/specs'
import { findSubject } from '@/reader/stats/subject'
import { readTags } from '@/reader/stats/tags'

/** Reads a screen that has a car's stats panel, or gives nothing if it has none. */
export const readStats = async (screen: Screen): Promise<Readout | undefined> => {
  const panel = await findPanel(screen)
  if (!panel) {
    return undefined
  }
  screen.note({ kind: 'heading', box: panel.box, text: panel.mode })
  const [specs, tags, outlinedBeside] = await Promise.all([
    readSpecs(screen, panel),
    readTags(screen, panel),
    // A turn later the lines above are with the recognisers, so this search of the pixels overlaps with their work.
    setImmediate().then(() => findOutlinedBeside(screen, panel)),
  ])
  const figures = {
    ...specs,
    ...tags.drivetrain && { drivetrain: toField(screen, tags.drivetrain) },
    ...tags.tires && { tires: toField(screen, tags.tires) },
  }
  const car = await findSubject({ screen, panel, figures, outlinedBeside, ...tags })
  // Figures and units are the same in many languages, but the drivetrain is a word.
  const labels = tags.drivetrain ? [] : await screen.read(screen.boxes.filter((box) => holds(panel.box, box)), 'skim')
  const cause = areForeign(labels) && 'language'
  return { pageType: 'stats', ...car, locked: [], ranges: {}, panel: panel.mode, ...cause && { cause } }
}
