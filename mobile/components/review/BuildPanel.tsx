import ChoiceRow from '@/components/ui/ChoiceRow'
import Panel from '@/components/ui/Panel'
import { usePreferences } from '@/context/PreferencesContext'
import type { GarageCar } from '@/database/tables/cars'
import { t } from '@/lang/i18n'
import { distinctName, figuresText } from '@/utils/carText'

interface BuildPanelProps {
  builds: GarageCar[]
  chosenId: string | undefined
  choose: (carId: string | undefined) => void
}

/** Asks whether shots of a model that is in the garage update it. */
const BuildPanel = ({ builds, chosenId, choose }: BuildPanelProps) => {
  const { unitSystem } = usePreferences()
  return (
    <Panel heading={t('BUILD_QUESTION')}>
      <ChoiceRow label={t('BUILD_NEW')} checked={chosenId === undefined} onPress={() => choose(undefined)} />
      {builds.map((car) => (
        <ChoiceRow
          key={car.id}
          label={t('BUILD_UPDATE', { car: distinctName(car, builds) })}
          detail={figuresText(car, unitSystem)}
          checked={car.id === chosenId}
          onPress={() => choose(car.id)}
        />
      ))}
    </Panel>
  )
}

export default BuildPanel
