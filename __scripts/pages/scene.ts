import type { Random } from 'random-js'
import type { Build } from './build'
import type { Look } from './look'
import type { Pen } from './pen'

/** What every part of a page is drawn from. `random` settles only what no label records, such as the selected row. */
export interface Scene {
  pen: Pen
  look: Look
  build: Build
  random: Random
}
