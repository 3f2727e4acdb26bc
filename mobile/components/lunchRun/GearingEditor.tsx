import { StyleSheet, View } from 'react-native'
import { GEAR_KEYS } from '@ctc/contract'
import { type Challenge, gearSpeedsOf } from '@ctc/telemetry'
import { fieldLabel, overallRatios } from '@ctc/tuning'
import NumberField from '@/components/NumberField'
import AppText from '@/components/ui/AppText'
import Notice from '@/components/ui/Notice'
import Panel from '@/components/ui/Panel'
import { space } from '@/config/theme.config'
import { usePreferences } from '@/context/PreferencesContext'
import type { GearingForm } from '@/hooks/useGearingForm'
import { t } from '@/lang/i18n'
import { formatMeasure } from '@/utils/measures'

interface GearingEditorProps {
  terms: Challenge
  form: GearingForm
}

const GearingEditor = ({ terms: { model, gearbox: { open } }, form }: GearingEditorProps) => {
  const { unitSystem } = usePreferences()
  const endSpeeds = new Map(gearSpeedsOf(model, overallRatios(form.gearing)).map((speedMs, index) =>
    [GEAR_KEYS[index], t('GEAR_REACH', { speed: formatMeasure(speedMs, 'speed', unitSystem) })]))
  if (open.length === 0) {
    return <Notice message={t('LUNCH_GEARS_LOCKED')} />
  }

  return (
    <Panel heading={t('LUNCH_TAB_GEARING')}>
      <AppText variant="caption">{t('LUNCH_GEARING_HELP')}</AppText>
      <View style={styles.grid}>
        {open.map((key) => (
          <View key={key} style={[styles.cell, key === 'finalDrive' && styles.wide]}>
            <NumberField
              label={fieldLabel(key, t)}
              help={endSpeeds.get(key)}
              error={form.errors[key]}
              value={form.textOf(key)}
              onChangeText={(text) => form.type(key, text)}
            />
          </View>
        ))}
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: `${100 / 3}%`, padding: space.xs },
  wide: { width: '100%' },
})

export default GearingEditor
