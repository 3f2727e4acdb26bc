import { useState } from 'react'
import GarageBanners from '@/components/garage/GarageBanners'
import GarageCard from '@/components/garage/GarageCard'
import DeletePrompt from '@/components/storage/DeletePrompt'
import ActionButton from '@/components/ui/ActionButton'
import CardList from '@/components/ui/CardList'
import EmptyState from '@/components/ui/EmptyState'
import IconAction from '@/components/ui/IconAction'
import Pending from '@/components/ui/Pending'
import Screen from '@/components/ui/Screen'
import type { GarageCar } from '@/database/tables/cars'
import { useStored } from '@/hooks/useStored'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'
import * as GarageService from '@/services/GarageService'
import * as StorageService from '@/services/StorageService'
import { carName } from '@/utils/carText'

const GarageScreen = ({ navigation }: ScreenPropsOf<'Garage'>) => {
  const { data: entries, ...loading } = useStored(GarageService.listEntries)
  const [carToRemove, setCarToRemove] = useState<GarageCar>()

  const frame = {
    title: t('GARAGE_TITLE'),
    actions: <IconAction icon="settings" label={t('SETTINGS_TITLE')} onPress={() => navigation.navigate('Settings')} />,
    footer: (
      <ActionButton icon="photo-camera" label={t('GARAGE_CAPTURE')} onPress={() => navigation.navigate('Capture')} />
    ),
  }

  if (!entries) {
    return <Screen {...frame}><Pending {...loading} /></Screen>
  }

  if (entries.length === 0) {
    return (
      <Screen {...frame}>
        <GarageBanners />
        <EmptyState icon="directions-car" title={t('GARAGE_EMPTY')} message={t('GARAGE_EMPTY_HELP')} />
      </Screen>
    )
  }

  return (
    <Screen {...frame} body="column">
      <CardList
        data={entries}
        keyExtractor={({ car }) => car.id}
        ListHeaderComponent={GarageBanners}
        renderItem={({ item }) => (
          <GarageCard
            listing={item}
            onOpen={() => navigation.navigate('CarPlan', { carId: item.car.id })}
            onRemove={() => setCarToRemove(item.car)}
          />
        )}
      />
      {carToRemove && (
        <DeletePrompt
          title={t('REMOVE_CAR_QUESTION')}
          message={t('REMOVE_CAR_DETAIL', { name: carName(carToRemove) })}
          remove={(onProgress) => StorageService.removeCar(carToRemove.id, onProgress)}
          onClose={() => setCarToRemove(undefined)}
        />
      )}
    </Screen>
  )
}

export default GarageScreen
