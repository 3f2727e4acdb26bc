import GapPrompt from '@/components/drive/GapPrompt'
import Stat from '@/components/drive/Stat'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Notice from '@/components/ui/Notice'
import Panel from '@/components/ui/Panel'
import { t } from '@/lang/i18n'
import { formatMeasure } from '@/utils/measures'
import DynoChart from './DynoChart'
import type { TabProps } from './tabProps'

const PowerTab = ({ carId, room: { dyno, demo, gearsTunes }, unitSystem }: TabProps) => {
  if (!dyno) {
    return <GapPrompt carId={carId} />
  }
  const { peakPower, peakTorque, sampleCount } = dyno

  return (
    <>
      <Panel>
        <Inline wrap>
          <Stat
            label={t('POWER_PEAK')}
            value={formatMeasure(peakPower.powerKw, 'power', unitSystem)}
            detail={t('POWER_AT_REVS', { rpm: peakPower.rpm })}
          />
          <Stat
            label={t('POWER_PEAK_TORQUE')}
            value={formatMeasure(peakTorque.torqueNm, 'torque', unitSystem)}
            detail={t('POWER_AT_REVS', { rpm: peakTorque.rpm })}
          />
        </Inline>
      </Panel>
      {!demo && !gearsTunes && <Notice message={t('POWER_NEEDS_LIMITER')} />}
      <Panel><DynoChart dyno={dyno} measure="power" /></Panel>
      <Panel><DynoChart dyno={dyno} measure="torque" /></Panel>
      <AppText variant="caption">{t('POWER_METHOD', { count: sampleCount })}</AppText>
    </>
  )
}

export default PowerTab
