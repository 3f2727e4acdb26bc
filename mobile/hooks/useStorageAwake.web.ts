import { useEffect } from 'react'
import * as StorageService from '@/services/StorageService'

const EVERY_MS = 3 * 60_000

/** In a private window, Chromium drops a site's files once they have lain unused for about ten minutes. */
export const useStorageAwake = (): void => {
  useEffect(() => {
    const timer = setInterval(() => void StorageService.touch().catch(console.warn), EVERY_MS)
    return () => clearInterval(timer)
  }, [])
}
