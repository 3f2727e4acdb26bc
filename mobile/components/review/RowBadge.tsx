import Tag from '@/components/ui/Tag'
import { t } from '@/lang/i18n'
import { percentOf } from '@/utils/fieldText'
import type { SheetRow } from '@/utils/sheetRows'

interface RowBadgeProps {
  row: SheetRow
}

/** How sure the reader is of a field, or why that no longer matters. */
const RowBadge = ({ row: { state, confidence, shot, error } }: RowBadgeProps) => {
  const percent = percentOf(confidence ?? 0)
  switch (state) {
    case 'trusted':
      return <Tag tone="success" label={t('CONFIDENCE', { percent })} />
    case 'doubtful':
      return <Tag tone="caution" icon="warning" label={t('CONFIDENCE_LOW', { percent })} />
    case 'entered':
      return !error && <Tag tone="success" icon="check" label={t('FIELD_CHECKED')} />
    case 'locked':
      return <Tag icon="lock" label={t('FIELD_LOCKED')} />
    case 'blank':
      return shot && confidence === undefined && <Tag tone="caution" label={t('FIELD_NOT_READ')} />
  }
}

export default RowBadge
