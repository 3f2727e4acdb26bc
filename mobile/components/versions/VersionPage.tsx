import { StyleSheet, View } from 'react-native'
import { type SliderKey, slidersOn, type TuningPage } from '@ctc/contract'
import { fieldLabel, settingOf, type SetupState, textKey } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Panel from '@/components/ui/Panel'
import { t } from '@/lang/i18n'
import { settingText } from '@/utils/settingText'

interface VersionPageProps {
  page: TuningPage
  state: SetupState
}

/** Why a slider has no value to show, or how its value is known where no shot has shown it. */
const remarkOn = ({ locked, unconfirmed, sources }: SetupState, field: SliderKey) => {
  if (locked.includes(field)) {
    return t('VERSION_LOCKED')
  }
  if (unconfirmed[field]) {
    return t('VERSION_UNCONFIRMED')
  }
  return sources[field] === 'set' ? t('VERSION_FROM_PLAN') : undefined
}

/** One tab of a version: only what is known of it. */
const VersionPage = ({ page, state }: VersionPageProps) => {
  const rows = slidersOn(page)
    .map((field) => ({ field, setting: settingText(field, settingOf(state, field)), remark: remarkOn(state, field) }))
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
