import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { BySlider, SliderKey } from '@ctc/contract'
import { slidersIn } from '@ctc/telemetry'
import { fieldLabel, formatValue, type Units, withUnits } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import Inline from '@/components/ui/Inline'
import { colors } from '@/config/theme.config'
import { t } from '@/lang/i18n'

const ARROW_SIZE = 16

interface SliderMoveProps {
  field: SliderKey
  from?: string
  to: string
}

/** One slider, with where it stood if that is known, and where it goes. */
export const SliderMove = ({ field, from, to }: SliderMoveProps) => (
  <Inline accessible wrap style={styles.line}>
    <AppText style={styles.field}>{fieldLabel(field, t)}</AppText>
    <Inline>
      {from && <AppText color={colors.muted}>{from}</AppText>}
      <Icon name="arrow-forward" size={ARROW_SIZE} />
      <AppText variant="heading" color={colors.primaryText}>{to}</AppText>
    </Inline>
  </Inline>
)

interface SliderMovesProps {
  from: BySlider<number>
  to: BySlider<number>
  units: Units
}

const SliderMoves = ({ from, to, units }: SliderMovesProps): ReactNode =>
  slidersIn(to).map((field) => {
    const text = (value?: number) =>
      value === undefined ? '' : formatValue(field, value, withUnits(to, units)[field]?.unit, t)
    return <SliderMove key={field} field={field} from={text(from[field]) || undefined} to={text(to[field])} />
  })

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  field: { flexGrow: 1 },
})

export default SliderMoves
