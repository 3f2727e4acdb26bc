import { useCallback, useEffect, useState } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { onWrite } from '@/database/connection'

export interface Stored<T> {
  /** Undefined until the first load ends. */
  data: T | undefined
  failed: boolean
  reload: () => void
}

/**
 * Stored data for a screen, loaded again after every save and on coming back. `load` must keep its identity between
 * renders.
 */
export const useStored = <T>(load: () => Promise<T>): Stored<T> => {
  const [state, setState] = useState<{ data?: T, failed: boolean }>({ failed: false })
  const focused = useIsFocused()

  // The database answers in order, so the last load started is the last to land.
  const reload = useCallback(() => {
    load().then(
      (data) => setState({ data, failed: false }),
      (error) => {
        console.warn(error)
        setState(({ data }) => ({ data, failed: true }))
      },
    )
  }, [load])

  useEffect(() => {
    if (focused) {
      reload()
      return onWrite(reload)
    }
  }, [focused, reload])

  return { data: state.data, failed: state.failed, reload }
}
