import { useEffect, useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import GarageBanners from '@/components/garage/GarageBanners'
import GarageCard from '@/components/garage/GarageCard'
import SearchBox from '@/components/garage/SearchBox'
import DeletePrompt from '@/components/storage/DeletePrompt'
import ActionButton from '@/components/ui/ActionButton'
import CardList from '@/components/ui/CardList'
import EmptyState from '@/components/ui/EmptyState'
import IconAction from '@/components/ui/IconAction'
import Inline from '@/components/ui/Inline'
import Pending from '@/components/ui/Pending'
import Screen from '@/components/ui/Screen'
import type { GarageCar } from '@/database/tables/cars'
import { useStored } from '@/hooks/useStored'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'
import * as DraftService from '@/services/DraftService'
import * as GarageService from '@/services/GarageService'
import * as StorageService from '@/services/StorageService'
import { distinctName } from '@/utils/carText'
import { matchesSearch } from '@/utils/garageSearch'

/** The plainest card with its margin, and the top bar with the footer. */
const CARD_HEIGHT = 140
const BARS_HEIGHT = 132

const GarageScreen = ({ navigation }: ScreenPropsOf<'Garage'>) => {
  const { data: entries, ...loading } = useStored(GarageService.listEntries)
  const [carToRemove, setCarToRemove] = useState<GarageCar>()
  const drafts = useStored(DraftService.listUnfinished).data ?? []
  const [search, setSearch] = useState('')
  const { height, fontScale } = useWindowDimensions()
  const banners = <GarageBanners hasCapture={drafts.some(({ carId }) => !carId)} />

  // A search that was left behind would hide a car that has been added since.
  useEffect(() => navigation.addListener('focus', () => setSearch('')), [navigation])

  const frame = {
    title: t('GARAGE_TITLE'),
    actions: <IconAction icon="settings" label={t('SETTINGS_TITLE')} onPress={() => navigation.navigate('Settings')} />,
    footer: (
      <Inline wrap>
        <ActionButton
          kind="outline"
          label={t('CAR_BY_NAME')}
          spokenLabel={t('CAR_BY_NAME_SPOKEN')}
          onPress={() => navigation.navigate('ReviewReadout', { byName: true })}
          style={styles.minor}
        />
        <ActionButton
          icon="photo-camera"
          label={t('GARAGE_CAPTURE')}
          onPress={() => navigation.navigate('Capture')}
          style={styles.main}
        />
      </Inline>
    ),
  }

  if (!entries) {
    return <Screen {...frame}><Pending {...loading} /></Screen>
  }

  if (entries.length === 0) {
    return (
      <Screen {...frame}>
        {banners}
        <EmptyState icon="directions-car" title={t('GARAGE_EMPTY')} message={t('GARAGE_EMPTY_HELP')} />
      </Screen>
    )
  }

  const cars = entries.map(({ car }) => car)
  const found = search === '' ? entries : entries.filter((listing) => matchesSearch(listing, search))
  const outgrowsScreen = entries.length * CARD_HEIGHT * fontScale > height - BARS_HEIGHT

  return (
    <Screen
      {...frame}
      body="column"
      subheader={(outgrowsScreen || search !== '') && <SearchBox text={search} onChange={setSearch} />}
    >
      <CardList
        // A search starts at the top, however far the whole list was scrolled.
        key={search === '' ? 'all' : 'found'}
        data={found}
        keyExtractor={({ car }) => car.id}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={search === '' ? banners : undefined}
        ListEmptyComponent={<EmptyState icon="search" title={t('GARAGE_NO_MATCH')} message={t('GARAGE_SEARCH_HELP')} />}
        renderItem={({ item }) => (
          <GarageCard
            listing={item}
            name={distinctName(item.car, cars)}
            waitingShots={drafts.find(({ carId }) => carId === item.car.id)?.shotCount ?? 0}
            onOpen={() => navigation.navigate('CarPlan', { carId: item.car.id })}
            onRemove={() => setCarToRemove(item.car)}
          />
        )}
      />
      {carToRemove && (
        <DeletePrompt
          title={t('REMOVE_CAR_QUESTION')}
          message={t('REMOVE_CAR_DETAIL', { name: distinctName(carToRemove, cars) })}
          remove={(onProgress) => StorageService.removeCar(carToRemove.id, onProgress)}
          onClose={() => setCarToRemove(undefined)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  minor: { flexGrow: 1 },
  main: { flexGrow: 4 },
})

export default GarageScreen
