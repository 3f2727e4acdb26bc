import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import ActionButton from '@/components/ui/ActionButton'
import Notice from '@/components/ui/Notice'
import Row from '@/components/ui/Row'
import { useShotQueue } from '@/context/ShotQueueContext'
import type { Shot } from '@/database/tables/drafts'
import { t } from '@/lang/i18n'
import type { ShotProblem } from '@/utils/shotProblems'

interface ProblemNoticeProps {
  problem: ShotProblem
  /** Retry takes every failed one along, since they mostly share a cause. */
  shots: Shot[]
  /** Further buttons. */
  children: ReactNode
}

const ProblemNotice = ({ problem: { kind, message }, shots, children }: ProblemNoticeProps) => {
  const { retry } = useShotQueue()
  return (
    <Notice tone={kind === 'failed' ? 'error' : 'caution'} message={message}>
      <Row wrap style={styles.buttons}>
        {kind === 'failed' && <ActionButton small label={t('SHOT_RETRY')} onPress={() => retry(shots)} />}
        {children}
      </Row>
    </Notice>
  )
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'flex-end' },
})

export default ProblemNotice
