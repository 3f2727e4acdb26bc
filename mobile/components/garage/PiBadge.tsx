import { StyleSheet, View } from 'react-native'
import AppText from '@/components/ui/AppText'
import { colors, radius, space } from '@/config/theme.config'
import type { GarageCar } from '@/database/tables/cars'

interface PiBadgeProps {
  car: Pick<GarageCar, 'piClass' | 'piValue'>
}

const PiBadge = ({ car: { piClass, piValue } }: PiBadgeProps) =>
  (piClass ?? piValue) !== null && (
    <View style={styles.badge}>
      {piClass !== null && (
        <AppText variant="label" color={colors.onColor} style={[styles.cell, styles.letter]}>
          {piClass}
        </AppText>
      )}
      {piValue !== null && (
        <AppText variant="label" style={styles.cell}>
          {piValue}
        </AppText>
      )}
    </View>
  )

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.text,
    borderRadius: radius.card,
  },
  cell: { paddingHorizontal: space.sm - 2, paddingVertical: 1 },
  letter: { backgroundColor: colors.text },
})

export default PiBadge
