import { hasOldFigures, textKey } from '@ctc/tuning'
import { format } from 'date-fns'
import { compact } from 'es-toolkit'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Tag from '@/components/ui/Tag'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import type { ListedSetup } from '@/services/VersionService'
import { figuresText } from '@/utils/carText'
import { versionName } from '@/utils/versionText'

interface VersionSummaryProps {
  setup: ListedSetup
}

const VersionSummary = ({ setup }: VersionSummaryProps) => {
  const { version, name, source, isPartial, isTyped, standing, state, createdAt } = setup
  const { unitSystem } = usePreferences()
  const origin = isTyped ? 'VERSION_TYPED' : textKey('VERSION', source)
  const lines = [
    [
      name && versionName({ ...setup, name: null }, unitSystem),
      hasOldFigures(state) ? state.car.drivetrain : figuresText(state.car, unitSystem),
      state.tires && t('VERSION_TIRES', { tires: t(textKey('COMPOUND', state.tires)) }),
    ],
    [
      version && t('VERSION_NUMBER', { number: version }),
      t(isPartial ? 'VERSION_PARTIAL' : origin),
      createdAt && format(createdAt, 'PP'),
    ],
  ].map((words) => compact(words).join(' · '))

  return (
    <>
      <Inline spread wrap>
        <AppText variant="heading">{versionName(setup, unitSystem)}</AppText>
        {standing === 'inGame' && <Tag tone="success" icon="check" label={t('VERSION_CURRENT')} />}
        {standing === 'toSet' && <Tag label={t('VERSION_PENDING')} />}
      </Inline>
      <AppText variant="caption">{lines.join('\n')}</AppText>
    </>
  )
}

export default VersionSummary
