import { HAS_REFERENCE } from '../__scripts/reference'

export { referencePath } from '../__scripts/reference'

/** A suite that needs the reference material. Without it, the body never runs and the suite is reported as skipped. */
export const describeWithReference = (title: string, body: () => void) => {
  if (HAS_REFERENCE) {
    describe(title, body)
  } else {
    process.stderr.write(`Skipped, no reference material: ${title}\n`)
    test.skip(title, body)
  }
}
