import { StyleSheet, View } from 'react-native'
import { isTrusted } from '@ctc/contract'
import { type CaptureReview, fieldLabel, NEEDED_FIGURES } from '@ctc/tuning'
import PiBadge from '@/components/garage/PiBadge'
import AppText from '@/components/ui/AppText'
import { colors, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import { choicesOf, printedOf } from '@/utils/fieldText'

const SHOWN = [...NEEDED_FIGURES, 'game', 'tires']

interface CarFiguresProps {
  review: CaptureReview
}

/** The figures that were read clearly, large enough to hold beside the TV. */
const CarFigures = ({ review: { others, readout: { fields: { piClass, piValue } } } }: CarFiguresProps) => {
  const rows = others.filter(({ field, confidence, text }) => SHOWN.includes(field) && confidence && text)
  return rows.length > 0 && (
    <View style={styles.grid}>
      {rows.map((row) => (
        <View key={row.field} accessible style={styles.cell}>
          <AppText variant="caption">{fieldLabel(row.field, t)}</AppText>
          <AppText variant={choicesOf(row.field) ? 'heading' : 'title'}>{printedOf(row)}</AppText>
        </View>
      ))}
      {piValue && isTrusted(piValue) && (
        <View accessible style={styles.cell}>
          <AppText variant="caption">{t('FIELD_PI_CLASS')}</AppText>
          <PiBadge car={{ piClass: piClass && isTrusted(piClass) ? piClass.value : null, piValue: piValue.value }} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  cell: { minWidth: '33%', paddingRight: space.sm, alignItems: 'flex-start' },
})

export default CarFigures
