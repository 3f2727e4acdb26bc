import RenameAction from '@/components/RenameAction'
import { colors } from '@/config/theme.config'
import type { GarageCar } from '@/database/tables/cars'
import { t } from '@/lang/i18n'
import * as GarageService from '@/services/GarageService'
import { carName } from '@/utils/carText'

interface RenameCarProps {
  car: GarageCar
}

const RenameCar = ({ car }: RenameCarProps) => (
  <RenameAction
    color={colors.muted}
    label={t('RENAME_NAMED', { name: carName(car) })}
    title={t('RENAME_TITLE')}
    name={carName(car)}
    usualName={car.gameCarName}
    save={(name) => GarageService.rename(car.id, name)}
  />
)

export default RenameCar
