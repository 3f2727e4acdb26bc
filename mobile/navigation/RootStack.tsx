import type { PropsWithChildren } from 'react'
import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { usePreferences } from '@/context/PreferencesContext'
import CaptureScreen from '@/screens/CaptureScreen'
import CarPlanScreen from '@/screens/CarPlanScreen'
import DynoRoomScreen from '@/screens/DynoRoomScreen'
import GarageScreen from '@/screens/GarageScreen'
import LiveDashScreen from '@/screens/LiveDashScreen'
import LunchRunScreen from '@/screens/LunchRunScreen'
import OnboardingScreen from '@/screens/OnboardingScreen'
import PaywallScreen from '@/screens/PaywallScreen'
import PreferencesScreen from '@/screens/PreferencesScreen'
import ReviewReadoutScreen from '@/screens/ReviewReadoutScreen'
import RunVerdictScreen from '@/screens/RunVerdictScreen'
import TelemetrySetupScreen from '@/screens/TelemetrySetupScreen'
import VersionScreen from '@/screens/VersionScreen'
import VersionsScreen from '@/screens/VersionsScreen'
import PaidScreen from './PaidScreen'
import type { Routes } from './routes'
import ScreenBoundary from './ScreenBoundary'

const Stack = createNativeStackNavigator<Routes>()

const freeLayout = ({ children }: PropsWithChildren) => <ScreenBoundary>{children}</ScreenBoundary>
const paidLayout = ({ children }: PropsWithChildren) => freeLayout({ children: <PaidScreen>{children}</PaidScreen> })

const RootStack = () => {
  const { onboarded } = usePreferences()

  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={freeLayout}>
        {!onboarded && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        <Stack.Screen name="Garage" component={GarageScreen} />
        <Stack.Screen name="CarPlan" component={CarPlanScreen} />
        <Stack.Screen name="Versions" component={VersionsScreen} />
        <Stack.Screen name="Version" component={VersionScreen} />
        <Stack.Screen name="RunVerdict" component={RunVerdictScreen} />
        <Stack.Screen name="DynoRoom" component={DynoRoomScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Settings" component={PreferencesScreen} />
        <Stack.Group screenLayout={paidLayout}>
          <Stack.Screen name="Capture" component={CaptureScreen} />
          <Stack.Screen name="ReviewReadout" component={ReviewReadoutScreen} />
          <Stack.Screen name="TelemetrySetup" component={TelemetrySetupScreen} />
          <Stack.Screen name="LiveDash" component={LiveDashScreen} />
          {/* iOS 26 goes back on a swipe from anywhere, which would take the throttle's drag. The edge still works. */}
          <Stack.Screen name="LunchRun" component={LunchRunScreen} options={{ fullScreenGestureEnabled: false }} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}

export default RootStack
