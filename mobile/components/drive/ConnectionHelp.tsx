import ActionButton from '@/components/ui/ActionButton'
import Notice from '@/components/ui/Notice'
import { useTelemetry } from '@/context/TelemetryContext'
import type { Link } from '@/hooks/useConnection'
import { t } from '@/lang/i18n'

interface ConnectionHelpProps {
  state: Link['state']
}

/** What to do about a connection that cannot work as it is. */
const ConnectionHelp = ({ state }: ConnectionHelpProps) => {
  const { reopen } = useTelemetry()

  if (state === 'WRONG_FORMAT') {
    return <Notice tone="caution" message={t('LINK_WRONG_FORMAT_HELP')} />
  }
  return (state === 'PORT_IN_USE' || state === 'FAILED') && (
    <Notice tone="error" message={t(`LINK_${state}_HELP`)}>
      <ActionButton small kind="outline" label={t('TRY_AGAIN')} onPress={reopen} />
    </Notice>
  )
}

export default ConnectionHelp
