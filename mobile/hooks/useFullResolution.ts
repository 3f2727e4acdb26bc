/** A phone's camera shoots at its full resolution unasked, so only the browser's twin of this hook has work to do. */
export const useFullResolution = (): void => undefined
