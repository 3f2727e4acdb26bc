import { type ReactNode, use } from 'react'
import { useNavigation, useRoute } from '@react-navigation/native'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import DeleteThing from '@/components/storage/DeleteThing'
import ActionButton from '@/components/ui/ActionButton'
import EmptyState from '@/components/ui/EmptyState'
import Screen from '@/components/ui/Screen'
import { SubjectContext } from '@/context/SubjectContext'
import type { StoredThing } from '@/database/errors'
import { t } from '@/lang/i18n'
import { draftIdOf } from '@/services/DraftService'
import type { AnyRoute } from './routes'

const subjectOf = (route: AnyRoute): StoredThing | undefined => {
  switch (route.name) {
    case 'Capture':
    case 'ReviewReadout':
      return { kind: 'capture', id: draftIdOf(route.params?.carId) }
    case 'CarPlan':
      return { kind: 'plan', id: route.params.carId }
    case 'Version':
      return { kind: 'version', id: route.params.setupId }
    case 'RunVerdict':
      return { kind: 'run', id: route.params.runId }
  }
}

const FailedScreen = ({ resetErrorBoundary }: FallbackProps) => {
  const navigation = useNavigation()
  const route = useRoute()
  const subject = use(SubjectContext)

  return (
    <Screen title={t('WELCOME_TITLE')}>
      <EmptyState icon="broken-image" title={t('SCREEN_FAILED')} message={t('SCREEN_FAILED_HELP')}>
        <ActionButton label={t('TRY_AGAIN')} onPress={() => resetErrorBoundary()} />
        {subject && <DeleteThing thing={subject} onDeleted={resetErrorBoundary} />}
        {route.name === 'Garage' && (
          <ActionButton kind="outline" label={t('SETTINGS_TITLE')} onPress={() => navigation.navigate('Settings')} />
        )}
      </EmptyState>
    </Screen>
  )
}

/** Keeps a screen that throws from taking the app with it, and offers to delete what that screen is about. */
const ScreenBoundary = ({ children }: { children: ReactNode }) => (
  <SubjectContext value={subjectOf(useRoute<AnyRoute>())}>
    <ErrorBoundary FallbackComponent={FailedScreen}>{children}</ErrorBoundary>
  </SubjectContext>
)

export default ScreenBoundary
