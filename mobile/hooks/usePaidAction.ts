import { useNavigation } from '@react-navigation/native'
import { useUnlock } from '@/context/UnlockContext'
import { needsPurchase } from '@/utils/trial'

/** Gives a function that runs an action, or opens the Paywall instead once the trial is over. */
export const usePaidAction = () => {
  const navigation = useNavigation()
  const { entitlement } = useUnlock()
  return (action: () => unknown): unknown => needsPurchase(entitlement) ? navigation.navigate('Paywall') : action()
}
