import { hasOldFigures, textKey } from '@ctc/tuning'
import { format } from 'date-fns'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Tag from '@/components/ui/Tag'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import type { ListedSetup } from '@/services/VersionService'
import { figuresText } from '@/utils/carText'
import { styleText } from '@/utils/styleText'

interface VersionSummaryProps {
  setup: ListedSetup
}

const VersionSummary = ({ setup }: VersionSummaryProps) => {
  const { version, source, isPartial, isTyped, standing, state, createdAt } = setup
  const { unitSystem } = usePreferences()
  const origin = isTyped ? 'VERSION_TYPED' : textKey('VERSION', source)
  const title = t(isPartial ? 'VERSION_PARTIAL' : origin, { style: styleText(setup, unitSystem) })

  return (
    <>
      <Inline spread wrap>
        <AppText variant="heading">{title}</AppText>
        {standing === 'inGame' && <Tag tone="success" icon="check" label={t('VERSION_CURRENT')} />}
        {standing === 'toSet' && <Tag label={t('VERSION_PENDING')} />}
      </Inline>
      {version && createdAt && (
        <AppText variant="caption">
          {`${t('VERSION_NUMBER', { number: version })} · ${format(createdAt, 'PPp')}`}
        </AppText>
      )}
      <AppText variant="caption">{figuresText(state.car, unitSystem)}</AppText>
      {hasOldFigures(state) && <AppText variant="caption">{t('CAR_OLD_FIGURES')}</AppText>}
    </>
  )
}

export default VersionSummary
