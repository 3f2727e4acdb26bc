import { useCallback, useEffect, useRef, useState } from 'react'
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
  const loads = useRef({ started: 0, shown: 0 })

  const reload = useCallback(() => {
    const turn = ++loads.current.started
    // A load with long maths can end after a later one.
    const show = (outcome: typeof state) => {
      if (turn > loads.current.shown) {
        loads.current.shown = turn
        setState(outcome)
      }
    }
    load().then(
      (data) => show({ data }),
      (error: unknown) => {
        console.warn(error)
        show({ error })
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
