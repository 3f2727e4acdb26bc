import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { PassChart } from '@ctc/telemetry'
import GoDrive from '@/components/drive/GoDrive'
import AppText from '@/components/ui/AppText'
import IconAction from '@/components/ui/IconAction'
import Panel from '@/components/ui/Panel'
import { colors, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import { stripText } from '@/utils/runText'
import { formatMoment, formatSeconds } from '@/utils/times'
import type { TabProps } from './tabProps'

interface PassPickerProps extends TabProps {
  children: (pass: PassChart) => ReactNode
}

/** Steps through the drag passes, starting at the latest. */
const PassPicker = ({ carId, room: { passes, stripM }, unitSystem, children }: PassPickerProps) => {
  const [wanted, setWanted] = useState(0)
  if (passes.length === 0) {
    return (
      <GoDrive
        carId={carId}
        title={t('GAP_NO_PASS_TITLE')}
        message={t('GAP_NO_PASS', { strip: stripText(stripM, unitSystem) })}
      />
    )
  }
  const back = Math.min(wanted, passes.length - 1)
  const { startedAt, isOtherBuild, chart } = passes[back]
  const pass = chart()

  return (
    <>
      <Panel style={styles.picker}>
        <IconAction
          repeatable
          icon="chevron-left"
          color={colors.primary}
          label={t('PASS_OLDER')}
          disabled={back === passes.length - 1}
          onPress={() => setWanted(back + 1)}
        />
        <View style={styles.words} aria-live="polite">
          <AppText variant="heading" centered>
            {t('PASS_RESULT', { strip: stripText(pass.distanceM, unitSystem), time: formatSeconds(pass.timeS) })}
          </AppText>
          <AppText variant="caption" centered>
            {t('PASS_PLACE', {
              when: formatMoment(startedAt),
              number: passes.length - back,
              total: passes.length,
            })}
          </AppText>
          {isOtherBuild && <AppText variant="label" color={colors.caution} centered>{t('MARK_otherBuild')}</AppText>}
        </View>
        <IconAction
          repeatable
          icon="chevron-right"
          color={colors.primary}
          label={t('PASS_NEWER')}
          disabled={back === 0}
          onPress={() => setWanted(back - 1)}
        />
      </Panel>
      {children(pass)}
    </>
  )
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 0, paddingVertical: space.sm, gap: 0 },
  words: { flex: 1 },
})

export default PassPicker
