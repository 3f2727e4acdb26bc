import type { SliderKey } from '@ctc/contract'
import { fieldLabel, textKey } from '@ctc/tuning'
import ActionButton from '@/components/ui/ActionButton'
import type { IconName } from '@/components/ui/Icon'
import { t } from '@/lang/i18n'

/** What the player can do to one slider in Setup. */
export type RowAction = 'keep' | 'release' | 'pin' | 'editPin' | 'shoot'

const ICONS: Partial<Record<RowAction, IconName>> = { pin: 'push-pin', shoot: 'photo-camera' }

interface RowButtonProps {
  action: RowAction
  field: SliderKey
  onPress: () => unknown
}

const RowButton = ({ action, field, onPress }: RowButtonProps) => (
  <ActionButton
    small
    kind="text"
    icon={ICONS[action]}
    label={t(textKey('SLIDER', action))}
    spokenLabel={t(textKey('SLIDER_SPOKEN', action), { field: fieldLabel(field, t) })}
    onPress={onPress}
  />
)

export default RowButton
