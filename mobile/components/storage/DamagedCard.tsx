import Notice from '@/components/ui/Notice'
import type { StoredThing } from '@/database/errors'
import { t } from '@/lang/i18n'
import DeleteThing from './DeleteThing'

interface DamagedCardProps {
  thing: StoredThing
  /** Whatever is still known of it, such as its name or date. */
  name?: string
}

/** Takes a damaged thing's place in a list. */
const DamagedCard = ({ thing, name }: DamagedCardProps) => (
  <Notice tone="caution" message={[name, t(`DAMAGED_${thing.kind}`)].filter(Boolean).join('\n')}>
    <DeleteThing thing={thing} />
  </Notice>
)

export default DamagedCard
