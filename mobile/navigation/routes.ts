import type { PageType } from '@ctc/contract'
import type { RouteProp } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type Routes = {
  Onboarding: undefined
  Garage: undefined
  /** With a car, the shots update it, and `pages` are the ones to ask for. */
  Capture: { carId?: string, pages?: PageType[] } | undefined
  /** `byName` opens it on the name box, for a car with no photo. */
  ReviewReadout: { carId?: string, byName?: boolean } | undefined
  CarPlan: { carId: string }
  Versions: { carId: string }
  Version: { carId: string, setupId: string }
  TelemetrySetup: { carId: string }
  LiveDash: { carId: string }
  RunVerdict: { runId: string }
  DynoRoom: { carId: string }
  LunchRun: { carId: string }
  Paywall: undefined
  Settings: undefined
}

export type AnyRoute = { [Name in keyof Routes]: RouteProp<Routes, Name> }[keyof Routes]

export type ScreenPropsOf<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>
