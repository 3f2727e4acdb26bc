import type { Routes } from '@/navigation/routes'

declare global {
  namespace ReactNavigation {
    // React Navigation finds the routes by merging this interface.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
