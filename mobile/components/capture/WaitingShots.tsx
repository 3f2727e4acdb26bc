import { StyleSheet } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import LinkRow from '@/components/ui/LinkRow'
import Panel from '@/components/ui/Panel'
import { useStored } from '@/hooks/useStored'
import { t } from '@/lang/i18n'
import * as DraftService from '@/services/DraftService'

interface WaitingShotsProps {
  carId: string
}

/** Tells of a garage car's shots that are not saved to it yet, and opens them in Review. */
const WaitingShots = ({ carId }: WaitingShotsProps) => {
  const navigation = useNavigation()
  const draft = useStored(DraftService.listUnfinished).data?.find((each) => each.carId === carId)
  if (!draft?.shotCount) {
    return null
  }

  const { shotCount, readCount } = draft
  const isRead = readCount > 0
  return (
    <Panel style={styles.panel}>
      <LinkRow
        icon={isRead ? 'fact-check' : 'hourglass-top'}
        label={t(isRead ? 'WAITING_READ' : 'WAITING_UNREAD', { count: shotCount })}
        detail={t(isRead ? 'WAITING_READ_HELP' : 'WAITING_UNREAD_HELP')}
        onPress={() => navigation.navigate('ReviewReadout', { carId })}
      />
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 0 },
})

export default WaitingShots
