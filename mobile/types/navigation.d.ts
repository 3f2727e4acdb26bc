import type { Routes } from '@/navigation/routes'

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation finds the routes by merging this interface.
    interface RootParamList extends Routes {}
  }
}
