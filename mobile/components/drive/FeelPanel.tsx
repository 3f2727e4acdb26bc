import { useCallback, useState } from 'react'
import type { Complaint, FeelAnswer } from '@ctc/telemetry'
import { textKey } from '@ctc/tuning'
import { useNavigation } from '@react-navigation/native'
import AppText from '@/components/ui/AppText'
import type { IconName } from '@/components/ui/Icon'
import LinkRow from '@/components/ui/LinkRow'
import Panel from '@/components/ui/Panel'
import Pending from '@/components/ui/Pending'
import Prompt from '@/components/ui/Prompt'
import SliderMoves from '@/components/verdict/SliderMoves'
import { useSaveToPlan } from '@/hooks/useProposal'
import { useStored } from '@/hooks/useStored'
import { t } from '@/lang/i18n'
import * as FeelService from '@/services/FeelService'
import * as PlanService from '@/services/PlanService'
import { tabsText } from '@/utils/runText'
import { trySaving } from '@/utils/toasts'

const ICONS: Record<Complaint, IconName> = {
  ENTRY_PUSH: 'turn-slight-right',
  UNDERSTEER: 'turn-slight-right',
  EXIT_PUSH: 'turn-slight-right',
  ENTRY_LOOSE: 'u-turn-right',
  OVERSTEER: 'u-turn-right',
  EXIT_SPIN: 'u-turn-right',
  LAUNCH_SPIN: 'autorenew',
  LAUNCH_BOG: 'trending-down',
  OUT_OF_GEARS: 'speed',
  BOTTOMS: 'vertical-align-bottom',
  NERVOUS: 'waves',
  SHALLOW_SLIDES: 'turn-slight-right',
  SPINS: 'autorenew',
  SHORT_SLIDES: 'straight',
  LIMITER_IN_SLIDES: 'speed',
}

interface FeelPanelProps {
  carId: string
}

/** Fixes without telemetry: the player names what they felt, sees the change, and takes it to Setup. */
const FeelPanel = ({ carId }: FeelPanelProps) => {
  const navigation = useNavigation()
  const saveToPlan = useSaveToPlan(carId)
  const { data: answers, ...loading } = useStored(useCallback(() => FeelService.list(carId), [carId]))
  const [chosen, choose] = useState<Complaint>()
  if (!answers) {
    return <Pending {...loading} />
  }

  const offerFor = (answer: FeelAnswer) => {
    const { kind, fix, unread } = answer
    if (kind !== 'none') {
      return {
        message: t(kind === 'cancels' || kind === 'kept' ? textKey('FEEL', kind) : `CURE_${fix.complaint}`),
        confirmLabel: t(`FEEL_TAKE_${kind}`),
        act: () => saveToPlan(() => FeelService.take(carId, answer)),
      }
    }
    return unread.length > 0
      ? {
          message: t('FEEL_UNREAD', { tabs: tabsText(unread) }),
          confirmLabel: t(unread.length > 1 ? 'ADVICE_SHOOT_TABS' : 'ADVICE_SHOOT_TAB'),
          act: () => navigation.navigate('Capture', { carId, pages: unread }),
        }
      : {
          message: t('FEEL_NONE'),
          confirmLabel: t('FEEL_OPEN_PARTS'),
          act: () => trySaving(() => PlanService.goToStep(carId, 'parts')),
        }
  }
  const answer = answers.find(({ fix }) => fix.complaint === chosen)
  const offer = answer && offerFor(answer)

  return (
    <Panel heading={t('FEEL_HEADING')}>
      <AppText variant="caption">{t('FEEL_HELP')}</AppText>
      {answers.map(({ kind, fix: { complaint } }) => (
        <LinkRow
          key={complaint}
          icon={ICONS[complaint]}
          label={t(`FELT_${complaint}`)}
          detail={kind === 'waiting' ? t('ADVICE_STATUS_pending') : undefined}
          onPress={() => choose(complaint)}
        />
      ))}
      {answer && offer && (
        <Prompt
          title={t(`FELT_${answer.fix.complaint}`)}
          message={offer.message}
          confirmLabel={offer.confirmLabel}
          onConfirm={() => {
            choose(undefined)
            return offer.act()
          }}
          onCancel={() => choose(undefined)}
        >
          {answer.kind !== 'cancels' && <SliderMoves {...answer.fix} />}
        </Prompt>
      )}
    </Panel>
  )
}

export default FeelPanel
