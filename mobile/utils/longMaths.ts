/** Lets the screen draw, and hear a tap, between two pieces of maths. */
export const yieldToScreen = (): Promise<void> => new Promise((resolve) => setTimeout(resolve))

/** Runs long maths to its end, yielding to the screen after each of its steps. */
export const runInSteps = async <Result>(steps: Iterator<unknown, Result>): Promise<Result> => {
  let step = steps.next()
  while (!step.done) {
    await yieldToScreen()
    step = steps.next()
  }
  return step.value
}
