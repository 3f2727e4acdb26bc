import { useCallback, useState } from 'react'
import CrewChiefTab from '@/components/dyno/CrewChiefTab'
import GearingTab from '@/components/dyno/GearingTab'
import LaunchTab from '@/components/dyno/LaunchTab'
import PassesTab from '@/components/dyno/PassesTab'
import PowerTab from '@/components/dyno/PowerTab'
import RaceTab from '@/components/dyno/RaceTab'
import Notice from '@/components/ui/Notice'
import Pending from '@/components/ui/Pending'
import Screen from '@/components/ui/Screen'
import TabStrip from '@/components/ui/TabStrip'
import { usePreferences } from '@/context/PreferencesContext'
import { useStored } from '@/hooks/useStored'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'
import * as DynoRoomService from '@/services/DynoRoomService'

const TABS = {
  POWER: PowerTab,
  PASSES: PassesTab,
  CREW_CHIEF: CrewChiefTab,
  LAUNCH: LaunchTab,
  RACE: RaceTab,
  GEARING: GearingTab,
}

type TabKey = keyof typeof TABS

const DynoRoomScreen = ({ route: { params: { carId } } }: ScreenPropsOf<'DynoRoom'>) => {
  const { unitSystem } = usePreferences()
  const [selected, select] = useState<TabKey>('POWER')
  const { data: room, ...loading } = useStored(useCallback(() => DynoRoomService.open(carId), [carId]))
  const tabs = (Object.keys(TABS) as TabKey[]).map((key) => ({ key, label: t(`DYNO_TAB_${key}`) }))
  const Tab = TABS[selected]

  return (
    <Screen
      title={t('DYNO_ROOM')}
      scrollKey={selected}
      subheader={<TabStrip tabs={tabs} selected={selected} onSelect={select} />}
    >
      {room?.demo && <Notice tone="caution" icon="info-outline" message={t('DEMO_FIGURES')} />}
      {room ? <Tab carId={carId} room={room} unitSystem={unitSystem} /> : <Pending {...loading} />}
    </Screen>
  )
}

export default DynoRoomScreen
