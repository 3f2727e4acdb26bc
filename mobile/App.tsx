import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import Toasts from '@/components/ui/Toasts'
import { FONT_FILES, paperTheme } from '@/config/paper.config'
import { PreferencesProvider } from '@/context/PreferencesContext'
import { TelemetryProvider } from '@/context/TelemetryContext'
import { ShotQueueProvider } from '@/context/ShotQueueContext'
import { UnlockProvider } from '@/context/UnlockContext'
import { useStorageAwake } from '@/hooks/useStorageAwake'
import RootStack from '@/navigation/RootStack'

void SplashScreen.preventAutoHideAsync()

const App = () => {
  useStorageAwake()
  const [fontsLoaded, fontError] = useFonts(FONT_FILES)
  const ready = fontsLoaded || fontError !== null

  useEffect(() => {
    if (ready) {
      void SplashScreen.hideAsync()
    }
  }, [ready])

  return ready && (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="light" />
          <PreferencesProvider>
            <UnlockProvider>
              <TelemetryProvider>
                <ShotQueueProvider>
                  <RootStack />
                </ShotQueueProvider>
              </TelemetryProvider>
            </UnlockProvider>
          </PreferencesProvider>
        </PaperProvider>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
})

export default App
