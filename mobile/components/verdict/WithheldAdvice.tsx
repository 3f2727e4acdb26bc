import type { ReactNode } from 'react'
import type { Offers } from '@ctc/telemetry'
import Notice from '@/components/ui/Notice'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import { stripText } from '@/utils/runText'

interface WithheldAdviceProps {
  advice: Offers
}

/** Why something that a run showed comes with no change to make. */
const WithheldAdvice = ({ advice: { withheld, stripM } }: WithheldAdviceProps): ReactNode => {
  const { unitSystem } = usePreferences()
  const strip = stripText(stripM, unitSystem)

  return withheld.map((reason) => <Notice key={reason} message={t(`WITHHELD_${reason}`, { strip })} />)
}

export default WithheldAdvice
