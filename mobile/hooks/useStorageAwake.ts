/** A phone keeps its files however long they lie unused. */
export const useStorageAwake = (): void => {}
