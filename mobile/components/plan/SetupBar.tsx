import { StyleSheet, View } from 'react-native'
import { textKey, tuneOptionsOf } from '@ctc/tuning'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import TabStrip from '@/components/ui/TabStrip'
import { colors, space } from '@/config/theme.config'
import type { SetupTabs } from '@/hooks/useSetupTabs'
import { t } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'
import ShareTune from './ShareTune'
import { targetName } from './targetName'

interface SetupBarProps extends CarPlan {
  tabs: SetupTabs
}

/** The game's tabs or the sheet's name, and the switch between the two views. */
const SetupBar = (props: SetupBarProps) => {
  const { car, plan, context, view, tabs: { all, open, showsSheet, select, toggleSheet } } = props

  return (
    <View style={styles.bar}>
      <View style={styles.lead}>
        {showsSheet
          ? <AppText variant="heading" style={styles.name}>{targetName(props)}</AppText>
          : (
              <TabStrip
                tabs={all.map(({ page, status }) => ({
                  key: page,
                  label: t(textKey('PAGE', page)),
                  icon: status === 'toSet' ? undefined : 'check',
                }))}
                selected={open?.page}
                onSelect={select}
              />
            )}
      </View>
      {showsSheet && (
        <ShareTune {...view} car={car} options={tuneOptionsOf(plan, context)} color={colors.primaryText} />
      )}
      <View style={styles.switch}>
        <ActionButton
          small
          kind="text"
          icon={showsSheet ? 'tab' : 'list-alt'}
          label={t(showsSheet ? 'SHEET_CLOSE' : 'SHEET_OPEN')}
          onPress={toggleSheet}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  lead: { flex: 1 },
  name: { marginLeft: space.md },
  switch: { borderLeftWidth: 1, borderColor: colors.border },
})

export default SetupBar
