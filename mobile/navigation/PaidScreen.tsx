import { type ReactNode, useCallback, useState } from 'react'
import { useFocusEffect } from '@react-navigation/native'
import UnlockOffer from '@/components/unlock/UnlockOffer'
import { useUnlock } from '@/context/UnlockContext'
import { needsPurchase } from '@/utils/trial'

interface PaidScreenProps {
  children: ReactNode
}

/**
 * Shows the Paywall in a screen's place. It checks on each arrival, so a trial that ends mid-run cuts nothing short.
 */
const PaidScreen = ({ children }: PaidScreenProps) => {
  const { entitlement } = useUnlock()
  const [locked, setLocked] = useState(() => needsPurchase(entitlement))
  useFocusEffect(useCallback(() => setLocked(needsPurchase(entitlement)), [entitlement]))
  return locked ? <UnlockOffer /> : children
}

export default PaidScreen
