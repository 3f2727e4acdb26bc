import UnlockOffer from '@/components/unlock/UnlockOffer'
import type { ScreenPropsOf } from '@/navigation/routes'

const PaywallScreen = ({ navigation }: ScreenPropsOf<'Paywall'>) => (
  <UnlockOffer onUnlocked={() => navigation.goBack()} />
)

export default PaywallScreen
