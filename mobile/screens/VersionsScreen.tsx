import { useCallback } from 'react'
import { StyleSheet } from 'react-native'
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
import * as SetupService from '@/services/SetupService'

const VersionsScreen = ({ navigation, route: { params: { carId } } }: ScreenPropsOf<'Versions'>) => {
  const { data: versions, ...loading } = useStored(useCallback(() => SetupService.listVersions(carId), [carId]))

  return (
    <Screen title={t('VERSIONS_TITLE')} body="column">
      {versions
        ? (
            <CardList
              data={versions}
              keyExtractor={({ setup }) => setup.id}
              renderItem={({ item: { setup, currentSetupId } }) => (
                <Tappable
                  label={t('VERSION_NUMBER', { number: setup.version })}
                  style={styles.slot}
                  onPress={() => navigation.navigate('Version', { setupId: setup.id })}
                >
                  <Panel>
                    <VersionSummary setup={setup} isCurrent={setup.id === currentSetupId} />
                  </Panel>
                </Tappable>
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
})

export default VersionsScreen
