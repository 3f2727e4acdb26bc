/** Lets the screen draw, and hear a tap, between two pieces of maths. */
export const breathe = (): Promise<void> => new Promise((resolve) => setTimeout(resolve))

/** Runs long maths to its end, with a breath after each of its steps. */
export const inBreaths = async <Result>(steps: Iterator<unknown, Result>): Promise<Result> => {
  let step = steps.next()
  while (!step.done) {
    await breathe()
    step = steps.next()
  }
  return step.value
}
