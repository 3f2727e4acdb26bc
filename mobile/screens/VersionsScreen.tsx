import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { StackActions } from '@react-navigation/native'
import DamagedCard from '@/components/storage/DamagedCard'
import CardList from '@/components/ui/CardList'
import Panel from '@/components/ui/Panel'
import Pending from '@/components/ui/Pending'
import Screen from '@/components/ui/Screen'
import Tappable from '@/components/ui/Tappable'
import VersionSummary from '@/components/versions/VersionSummary'
import { space } from '@/config/theme.config'
import { useStored } from '@/hooks/useStored'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'
import * as PlanService from '@/services/PlanService'
import * as VersionService from '@/services/VersionService'
import { trySaving } from '@/utils/toasts'

const numberText = (version: number) => t('VERSION_NUMBER', { number: version })

const labelOf = ({ version, standing }: VersionService.ListedSetup) =>
  version ? numberText(version) : t(standing === 'toSet' ? 'VERSION_PENDING' : 'VERSION_CURRENT')

const VersionsScreen = ({
  navigation,
  route: {
    params: { carId },
  },
}: ScreenPropsOf<'Versions'>) => {
  const { data, ...loading } = useStored(useCallback(() => VersionService.list(carId), [carId]))

  // A target that is no version yet is shown by Setup.
  const open = async ({ id }: VersionService.ListedSetup) => {
    if (id) {
      navigation.navigate('Version', { carId, setupId: id })
    } else if (await trySaving(() => PlanService.goToStep(carId, 'setup'))) {
      navigation.dispatch(StackActions.popTo('CarPlan', { carId }))
    }
  }

  return (
    <Screen title={t('VERSIONS_TITLE')} body="column">
      {data
        ? (
            <CardList
              data={data.setups}
              keyExtractor={labelOf}
              renderItem={({ item }) => (
                <Tappable label={labelOf(item)} style={styles.slot} onPress={() => open(item)}>
                  <Panel>
                    <VersionSummary setup={item} />
                  </Panel>
                </Tappable>
              )}
              ListFooterComponent={(
                <View style={styles.damaged}>
                  {data.damaged.map(({ id, version }) => (
                    <DamagedCard key={id} thing={{ kind: 'version', id }} name={numberText(version)} />
                  ))}
                </View>
              )}
            />
          )
        : (
            <Pending {...loading} />
          )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  slot: { marginBottom: space.md },
  damaged: { gap: space.md },
})

export default VersionsScreen
