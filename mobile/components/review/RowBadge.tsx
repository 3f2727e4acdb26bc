import type { ReviewRow } from '@ctc/tuning'
import Tag from '@/components/ui/Tag'
import { t } from '@/lang/i18n'
import { percentOf } from '@/utils/fieldText'

interface RowBadgeProps {
  row: ReviewRow
}

/** How sure the reader is of a field, or why that no longer matters. */
const RowBadge = ({ row: { state, isTyped, confidence, shot, error } }: RowBadgeProps) => {
  const percent = percentOf(confidence ?? 0)
  switch (state) {
    case 'trusted':
      return <Tag tone="success" label={t('CONFIDENCE', { percent })} />
    case 'doubtful':
      // What the player typed is in doubt once a later photo contradicts it, however sure the reader is.
      return (
        <Tag
          tone="caution"
          icon="warning"
          label={isTyped ? t('FIELD_CHECK_AGAIN') : t('CONFIDENCE_LOW', { percent })}
        />
      )
    case 'entered':
      return !error && <Tag tone="success" icon="check" label={t('FIELD_CHECKED')} />
    case 'stock':
      return <Tag tone="accent" label={t('FIELD_STOCK')} />
    case 'locked':
      return <Tag icon="lock" label={t('FIELD_LOCKED')} />
    case 'blank':
      return shot && confidence === undefined && <Tag tone="caution" label={t('FIELD_NOT_READ')} />
  }
}

export default RowBadge
