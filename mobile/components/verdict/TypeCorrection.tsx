import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { RUN_TYPES, type RunType } from '@ctc/telemetry'
import ActionButton from '@/components/ui/ActionButton'
import ChoiceRow from '@/components/ui/ChoiceRow'
import Prompt from '@/components/ui/Prompt'
import { space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import * as VerdictService from '@/services/VerdictService'
import { typeText } from '@/utils/runText'
import { trySaving } from '@/utils/toasts'

interface TypeCorrectionProps {
  runId: string
  type: RunType
}

/** Lets the player say what kind of run it really was. */
const TypeCorrection = ({ runId, type }: TypeCorrectionProps) => {
  const [chosen, setChosen] = useState<RunType>()

  const confirm = async (corrected: RunType) => {
    if (await trySaving(() => VerdictService.keepAs(runId, corrected))) {
      setChosen(undefined)
    }
  }

  return (
    <>
      <ActionButton
        small
        kind="text"
        label={t('RUN_TYPE_CHANGE')}
        style={styles.button}
        onPress={() => setChosen(type)}
      />
      {chosen && (
        <Prompt
          title={t('RUN_TYPE_QUESTION')}
          confirmLabel={t('RUN_TYPE_CONFIRM')}
          onConfirm={() => confirm(chosen)}
          onCancel={() => setChosen(undefined)}
        >
          <View role="radiogroup">
            {RUN_TYPES.map((option) => (
              <ChoiceRow
                key={option}
                label={typeText(option)}
                checked={option === chosen}
                onPress={() => setChosen(option)}
              />
            ))}
          </View>
        </Prompt>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // It keeps a thumb's size, but takes only a tag's room.
  button: { marginLeft: 'auto', marginRight: -space.md, marginVertical: -space.md },
})

export default TypeCorrection
