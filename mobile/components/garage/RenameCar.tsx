import { useState } from 'react'
import Field from '@/components/ui/Field'
import IconAction from '@/components/ui/IconAction'
import Prompt from '@/components/ui/Prompt'
import { colors } from '@/config/theme.config'
import type { GarageCar } from '@/database/tables/cars'
import { t } from '@/lang/i18n'
import * as GarageService from '@/services/GarageService'
import { carName } from '@/utils/carText'
import { trySaving } from '@/utils/toasts'

/** Two lines of the top bar. */
const LONGEST_NAME = 60

interface RenameCarProps {
  car: GarageCar
}

/** A button that asks for the player's own name for a car. */
const RenameCar = ({ car }: RenameCarProps) => {
  const [name, setName] = useState<string>()

  const save = async (text: string) => {
    if (await trySaving(() => GarageService.rename(car.id, text))) {
      setName(undefined)
    }
  }

  return (
    <>
      <IconAction
        icon="edit"
        color={colors.muted}
        label={t('RENAME_NAMED', { name: carName(car) })}
        onPress={() => setName(carName(car))}
      />
      {name !== undefined && (
        <Prompt
          title={t('RENAME_TITLE')}
          confirmLabel={t('RENAME_SAVE')}
          onConfirm={() => save(name)}
          onCancel={() => setName(undefined)}
        >
          <Field
            autoFocus
            selectTextOnFocus
            label={t('RENAME_LABEL')}
            help={t('RENAME_HELP', { name: car.gameCarName })}
            maxLength={LONGEST_NAME}
            returnKeyType="done"
            value={name}
            onChangeText={setName}
            onSubmitEditing={() => void save(name)}
          />
        </Prompt>
      )}
    </>
  )
}

export default RenameCar
