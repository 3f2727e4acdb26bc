import type { ReactNode } from 'react'
import { hasOldFigures, type RefitItem, type SetupState, textKey } from '@ctc/tuning'
import { compact } from 'es-toolkit'
import AppText from '@/components/ui/AppText'
import Panel from '@/components/ui/Panel'
import { colors } from '@/config/theme.config'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import { figuresText } from '@/utils/carText'
import { piText } from '@/utils/versionText'

interface RefitListProps {
  items: RefitItem[]
  /** The version's. */
  state: SetupState
  children?: ReactNode
}

const itemText = (item: RefitItem, { car: { drivetrain }, gearCount = 0, tires = 'street' }: SetupState) =>
  'part' in item
    ? t(item.isOn ? 'REFIT_ON' : 'REFIT_OFF', { part: t(textKey('PART', item.part)) })
    : t(`REFIT_${item.trait}`, { drivetrain, gearCount, tires: t(textKey('COMPOUND', tires)) })

/** What to do in the game's shop for a version. Its figures stand for the parts that the app cannot name. */
const RefitList = ({ items, state, children }: RefitListProps) => {
  const { unitSystem } = usePreferences()
  const lines = items.map((item) => itemText(item, state))
  const figures = compact([piText(state), figuresText(state.car, unitSystem)]).join(' · ')

  return (
    <Panel heading={t('REFIT_HEADING')} testID="refit">
      {children}
      {lines.map((line) => <AppText key={line} variant="heading" color={colors.primary}>{line}</AppText>)}
      {!hasOldFigures(state) && <AppText>{t('REFIT_FIGURES', { figures })}</AppText>}
    </Panel>
  )
}

export default RefitList
