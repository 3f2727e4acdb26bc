import { StyleSheet, View } from 'react-native'
import { type PartAdvice, textKey } from '@ctc/tuning'
import { groupBy } from 'es-toolkit'
import AppText from '@/components/ui/AppText'
import { colors, space } from '@/config/theme.config'
import type { PlanActions } from '@/hooks/useCarPlan'
import { t } from '@/lang/i18n'
import PartRow from './PartRow'

interface PartListProps {
  /** In the shop's order. */
  parts: PartAdvice[]
  replan: PlanActions['replan']
}

/** Parts under the names of the shop's sections. */
const PartList = ({ parts, replan }: PartListProps) =>
  Object.values(groupBy(parts, ({ section }) => section)).map((group) => (
    <View key={group[0].section} style={styles.section}>
      <AppText variant="label" role="heading" color={colors.primaryText}>
        {t(textKey('SECTION', group[0].section))}
      </AppText>
      {group.map((advice) => <PartRow key={advice.part} advice={advice} replan={replan} />)}
    </View>
  ))

const styles = StyleSheet.create({
  section: { gap: space.xs },
})

export default PartList
