import { StyleSheet, View } from 'react-native'
import { SLIDERS, type SliderKey, slidersOn, type TuningPage } from '@ctc/contract'
import { fieldLabel, formatValue, knobText, type SetupState, textKey } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Panel from '@/components/ui/Panel'
import Row from '@/components/ui/Row'
import type { Setup } from '@/database/tables/setups'
import { t } from '@/lang/i18n'

interface VersionPageProps {
  page: TuningPage
  setup: Setup
  isCurrent: boolean
}

const settingText = (
  { values, knobs, units }: Pick<SetupState, 'values' | 'knobs' | 'units'>,
  field: SliderKey,
): string | undefined => {
  const { quantity } = SLIDERS[field]
  if (values[field] !== undefined) {
    return formatValue(field, values[field], quantity && units[quantity], t)
  }
  return knobs[field] === undefined ? undefined : knobText(knobs[field], t)
}

/** One tab's values in a version. For the current version it also shows where the game still differs. */
const VersionPage = ({ page, setup, isCurrent }: VersionPageProps) => {
  const rows = slidersOn(page)
    .map((field) => ({
      field,
      setting: settingText(setup, field),
      inGame: isCurrent ? settingText(setup.state, field) : undefined,
    }))
    .filter(({ setting }) => setting !== undefined)

  return (
    rows.length > 0 && (
      <Panel heading={t(textKey('PAGE', page))}>
        {rows.map(({ field, setting, inGame }) => (
          <Row key={field} accessible>
            <AppText style={styles.label}>{fieldLabel(field, t)}</AppText>
            <View style={styles.values}>
              <AppText variant="heading">{setting}</AppText>
              {inGame && inGame !== setting && (
                <AppText variant="caption">{t('VERSION_IN_GAME', { value: inGame })}</AppText>
              )}
            </View>
          </Row>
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
