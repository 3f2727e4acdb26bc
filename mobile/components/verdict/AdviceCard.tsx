import type { BySlider } from '@ctc/contract'
import { isSymptom, type Offer } from '@ctc/telemetry'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Panel from '@/components/ui/Panel'
import Tag from '@/components/ui/Tag'
import { useApply } from '@/hooks/useProposal'
import { t } from '@/lang/i18n'
import { formatSeconds } from '@/utils/times'
import ShootPages from './ShootPages'
import SliderMoves, { SliderMove } from './SliderMoves'

const STATUS_TAGS = {
  pending: { tone: 'accent', icon: 'schedule' },
  set: { tone: 'success', icon: 'check-circle' },
  outdated: { tone: 'caution', icon: 'history' },
  kept: { tone: 'neutral', icon: 'lock' },
} as const

interface AdviceCardProps {
  carId: string
  offer: Offer
  rank: number
  /** What the sliders held when it was worked out. */
  from: BySlider<number>
}

/** One ranked change, with the values that it moves, where it stands, and the button that sets it up. */
const AdviceCard = ({ carId, offer: { advice, status, proposal, replaces }, rank, from }: AdviceCardProps) => {
  const { key, values, scaled, gainS } = advice
  const apply = useApply(carId)
  const title = t(`ADVICE_${key}`)
  const action = t(status === 'pending' ? 'ADVICE_OPEN_SETUP' : replaces ? 'ADVICE_SET_UP_INSTEAD' : 'ADVICE_SET_UP')
  const tag = status === 'open' || status === 'unread' ? undefined : status

  return (
    <Panel testID="advice" heading={t('ADVICE_RANKED', { rank, change: title })}>
      {(tag || gainS !== undefined) && (
        <Inline wrap>
          {tag && <Tag {...STATUS_TAGS[tag]} label={t(`ADVICE_STATUS_${tag}`)} />}
          {gainS !== undefined && status !== 'outdated' && (
            <Tag tone="success" icon="timer" label={t('ADVICE_GAIN', { time: formatSeconds(gainS) })} />
          )}
        </Inline>
      )}
      <SliderMoves from={from} to={values} units={proposal.units} />
      {scaled && <SliderMove field={scaled.field} to={t('ADVICE_TIMES', { factor: scaled.factor.toFixed(2) })} />}
      {isSymptom(key) && <AppText variant="caption">{t(`CURE_${key}`)}</AppText>}
      {(status === 'outdated' || status === 'kept' || status === 'unread') && (
        <AppText variant="caption">{t(`ADVICE_WHY_${status}`)}</AppText>
      )}
      {status === 'unread' && <ShootPages carId={carId} pages={['gearing']} />}
      {(status === 'open' || status === 'pending') && (
        <ActionButton
          small
          kind="outline"
          label={action}
          spokenLabel={`${action}: ${title}`}
          onPress={() => apply(proposal)}
        />
      )}
    </Panel>
  )
}

export default AdviceCard
