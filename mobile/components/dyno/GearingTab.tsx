import { isGearing, isLive } from '@ctc/telemetry'
import LineChart from '@/components/charts/LineChart'
import { measureAxis, seriesOf } from '@/components/charts/series'
import GapPrompt from '@/components/drive/GapPrompt'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Notice from '@/components/ui/Notice'
import Panel from '@/components/ui/Panel'
import ShootPages from '@/components/verdict/ShootPages'
import WithheldAdvice from '@/components/verdict/WithheldAdvice'
import { useApply } from '@/hooks/useProposal'
import { t } from '@/lang/i18n'
import { stripText } from '@/utils/runText'
import GearingTable from './GearingTable'
import type { TabProps } from './tabProps'

const GearingTab = ({ carId, room: { race, gap, advice, stripM }, unitSystem }: TabProps) => {
  const apply = useApply(carId)
  if (!race) {
    return <GapPrompt carId={carId} gap={gap} />
  }
  const { current, proposed } = race
  const compared = [
    { label: 'GEARING_CURRENT', pen: 'main', lane: current } as const,
    ...proposed ? [{ label: 'GEARING_PROPOSED', pen: 'other', lane: proposed } as const] : [],
  ]
  const regearing = advice.offers.find((offer) => isGearing(offer.advice))
  const needsShot = !proposed && advice.offers.some(({ status }) => status === 'unread')

  return (
    <>
      <WithheldAdvice advice={advice} />
      {needsShot && <Notice message={t('ADVICE_WHY_unread')}><ShootPages carId={carId} pages={['gearing']} /></Notice>}
      {!proposed && !needsShot && advice.withheld.length === 0 && <Notice tone="success" message={t('GEARING_KEEP')} />}
      <Panel>
        <LineChart
          x={measureAxis('speed', unitSystem)}
          y={{ label: t('AXIS_REVS'), fromZero: false }}
          series={compared.map(({ label, pen, lane }) => seriesOf(label, pen, lane.trace, 'speedMs', 'rpm'))}
        />
      </Panel>
      <Panel>
        <GearingTable
          columns={compared.map(({ label, lane }) => ({ heading: t(label), lane }))}
          unitSystem={unitSystem}
        />
        {regearing && isLive(regearing) && (
          <ActionButton small kind="outline" label={t('GEARING_SET_UP')} onPress={() => apply(regearing.proposal)} />
        )}
      </Panel>
      <AppText variant="caption">{t('DYNO_ESTIMATES', { strip: stripText(stripM, unitSystem) })}</AppText>
    </>
  )
}

export default GearingTab
