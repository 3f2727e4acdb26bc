import { textKey } from '@ctc/tuning'
import { format } from 'date-fns'
import AppText from '@/components/ui/AppText'
import Row from '@/components/ui/Row'
import Tag from '@/components/ui/Tag'
import type { Setup } from '@/database/tables/setups'
import { t } from '@/lang/i18n'

const SOURCES = {
  photo: 'VERSION_PHOTO',
  generated: 'VERSION_GENERATED',
  applied: 'VERSION_APPLIED',
  lunchRun: 'VERSION_LUNCH_RUN',
} as const

interface VersionSummaryProps {
  setup: Setup
  isCurrent: boolean
}

const VersionSummary = ({
  setup: { version, source, style, stripM, setAt, createdAt },
  isCurrent,
}: VersionSummaryProps) => (
  <>
    <Row spread wrap>
      <AppText variant="heading">{t(SOURCES[source], { style: t(textKey('STYLE', style)) })}</AppText>
      {isCurrent && <Tag tone="success" icon="check" label={t('VERSION_CURRENT')} />}
      {!setAt && <Tag label={t('VERSION_PENDING')} />}
    </Row>
    <AppText variant="caption">
      {[t('VERSION_NUMBER', { number: version }), stripM && `${stripM} m`, format(createdAt, 'PPp')]
        .filter(Boolean)
        .join(' · ')}
    </AppText>
  </>
)

export default VersionSummary
