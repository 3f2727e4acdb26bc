/** What the app uses of Hermes beyond ES2022. */
interface Array<T> {
  findLast(predicate: (value: T, index: number) => unknown): T | undefined
}
