/** Lets the screen draw, and hear a tap, between two pieces of maths. */
export const breathe = (): Promise<void> => new Promise((resolve) => setTimeout(resolve))
