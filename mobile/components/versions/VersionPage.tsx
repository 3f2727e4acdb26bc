import { StyleSheet, View } from 'react-native'
import { type SliderKey, slidersOn, type TuningPage } from '@ctc/contract'
import { fieldLabel, settingOf, type Snapshot, textKey } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Panel from '@/components/ui/Panel'
import { t } from '@/lang/i18n'
import { settingText } from '@/utils/settingText'

interface VersionPageProps {
  page: TuningPage
  setup: Snapshot
}

/** Why a slider's value is missing or no fact, or that it was not read like the rest of a version from photos. */
const remarkOn = ({ source, state: { locked, unconfirmed, sources } }: Snapshot, field: SliderKey) => {
  if (locked.includes(field)) {
    return t('VERSION_LOCKED')
  }
  if (unconfirmed[field]) {
    return t('VERSION_UNCONFIRMED')
  }
  return source === 'photo' && sources[field] === 'set' ? t('VERSION_FROM_PLAN') : undefined
}

/** One tab of a version: only what is known of it. */
const VersionPage = ({ page, setup }: VersionPageProps) => {
  const { state } = setup
  const textOf = (field: SliderKey) => settingText(field, settingOf(state, field) ?? state.unconfirmed[field])
  const rows = slidersOn(page)
    .map((field) => ({ field, setting: textOf(field), remark: remarkOn(setup, field) }))
    .filter(({ setting, remark }) => setting ?? remark)

  return (
    rows.length > 0 && (
      <Panel heading={t(textKey('PAGE', page))}>
        {rows.map(({ field, setting, remark }) => (
          <Inline key={field} accessible testID={`setting-${field}`}>
            <AppText style={styles.label}>{fieldLabel(field, t)}</AppText>
            <View style={styles.values}>
              {setting && <AppText variant="heading">{setting}</AppText>}
              {remark && <AppText variant="caption">{remark}</AppText>}
            </View>
          </Inline>
        ))}
      </Panel>
    )
  )
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  values: { alignItems: 'flex-end', flexShrink: 1 },
})

export default VersionPage
