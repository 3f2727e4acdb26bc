import { UNIT_SYSTEMS, UNITS, unitsOf } from '@ctc/contract'
import { fieldLabel, figureUnit } from '@ctc/tuning'
import type { SheetEditing } from '@/hooks/useReviewSheet'
import { t } from '@/lang/i18n'
import { isConverted, plainOptions } from '@/utils/fieldText'
import type { SheetRow } from '@/utils/reviewSheet'
import Chips from './Chips'

interface UnitChipsProps {
  row: SheetRow
  editing: SheetEditing
}

/** The units that the game can print a field in, if there is a choice. */
const UnitChips = ({ row, editing }: UnitChipsProps) => {
  const { field, unit, unitSystem } = row
  const subject = t('UNIT_OF', { field: fieldLabel(field, t) })

  if (isConverted(field)) {
    const options = UNIT_SYSTEMS.map((value) => ({ value, label: figureUnit(field, value).label }))
    return <Chips subject={subject} options={options} selected={unitSystem} onSelect={(system) => editing.setUnitSystem(row, system)} />
  }
  return unit && (
    <Chips subject={subject} options={plainOptions(unitsOf(UNITS[unit].quantity))} selected={unit} onSelect={(chosen) => editing.setUnit(row, chosen)} />
  )
}

export default UnitChips
