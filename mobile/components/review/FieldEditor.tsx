import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { fieldLabel, type ReviewRow, suffixOf } from '@ctc/tuning'
import NumberField from '@/components/NumberField'
import Chips from '@/components/ui/Chips'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import { colors, space } from '@/config/theme.config'
import type { Shot } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import { choicesOf, isSigned, rowError } from '@/utils/fieldText'
import type { RowEditing } from '@/utils/rowEditing'
import RowBadge from './RowBadge'
import UnitButton from './UnitButton'

export interface FieldEditorProps {
  row: ReviewRow<Shot>
  editing: RowEditing
  /** Once a save has been refused, every error shows at once. */
  strict: boolean
  autoFocus?: boolean
}

const FieldEditor = ({ row, editing, strict, autoFocus }: FieldEditorProps) => {
  // Half of a number is often an impossible one, so an error waits until the player has left the field.
  const [typing, setTyping] = useState(false)
  const { field, text, unit } = row
  const label = fieldLabel(field, t)
  const error = strict || (text !== '' && !typing) ? rowError(row) : undefined
  const choices = choicesOf(field)

  if (choices) {
    return (
      <View style={styles.choice}>
        <Inline spread>
          <AppText variant="label">{label}</AppText>
          <RowBadge row={row} />
        </Inline>
        <Chips subject={label} options={choices} selected={text} onSelect={(value) => editing.type(row, value)} />
        {error && <AppText variant="caption" role="alert" color={colors.error}>{error}</AppText>}
      </View>
    )
  }

  const unitProps = unit
    ? { accessory: <UnitButton field={label} unit={unit} onPress={() => editing.changeUnit(row)} /> }
    : { unit: suffixOf(row) }

  return (
    <NumberField
      label={label}
      value={text}
      error={error}
      badge={<RowBadge row={row} />}
      autoFocus={autoFocus}
      signed={isSigned(field)}
      {...unitProps}
      onFocus={() => setTyping(true)}
      onBlur={() => setTyping(false)}
      onChangeText={(typed) => editing.type(row, typed)}
    />
  )
}

const styles = StyleSheet.create({
  choice: { gap: space.xs },
})

export default FieldEditor
