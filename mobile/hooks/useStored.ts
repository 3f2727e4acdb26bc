import { useCallback, useEffect, useState } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { onWrite } from '@/services/StorageService'

export interface Stored<T> {
  /** Undefined until the first load ends, and after one that failed: what was shown before may no longer be true. */
  data: T | undefined
  error: unknown
  reload: () => void
}

/**
 * Stored data for a screen, loaded again after every save and on coming back. `load` must keep its identity between
 * renders.
 */
export const useStored = <T>(load: () => Promise<T>): Stored<T> => {
  const [state, setState] = useState<{ data?: T, error?: unknown }>({})
  const focused = useIsFocused()

  // The database answers in order, so the last load started is the last to land.
  const reload = useCallback(() => {
    load().then(
      (data) => setState({ data }),
      (error: unknown) => {
        console.warn(error)
        setState({ error })
      },
    )
  }, [load])

  useEffect(() => {
    if (focused) {
      reload()
      return onWrite(reload)
    }
  }, [focused, reload])

  return { data: state.data, error: state.error, reload }
}
