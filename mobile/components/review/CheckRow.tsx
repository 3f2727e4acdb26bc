import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { fieldLabel, isUnanswered } from '@ctc/tuning'
import PhotoViewer from '@/components/capture/PhotoViewer'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import { colors, radius, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import { rowText } from '@/utils/fieldText'
import { shotTitle } from '@/utils/shotText'
import FieldEditor, { type FieldEditorProps } from './FieldEditor'
import ValueCrop from './ValueCrop'

/** A missing or doubtful field, highlighted until it is answered, with the part of the photo that it was read from. */
const CheckRow = (editor: FieldEditorProps) => {
  const [viewing, setViewing] = useState(false)
  const { row, editing } = editor
  const field = fieldLabel(row.field, t)
  const shot = row.field === 'game' || row.state === 'stock' ? undefined : row.shot

  const accept = () => {
    setViewing(false)
    editing.type(row, row.text)
  }
  const acceptButton = row.state === 'doubtful' && (
    <ActionButton
      small
      icon="check"
      label={t('ACCEPT')}
      spokenLabel={t('ACCEPT_NAMED', { field })}
      onPress={accept}
      style={styles.button}
    />
  )

  return (
    <View testID={`check-${row.field}`} style={[styles.frame, isUnanswered(row) && styles.unanswered]}>
      <FieldEditor {...editor} />
      {row.field === 'gearCount' && row.state === 'doubtful' && !row.isTyped && (
        <AppText variant="caption">{t('GEARS_UNSURE')}</AppText>
      )}
      {(shot ?? acceptButton) && (
        <Inline wrap>
          {shot && row.box && (
            <ValueCrop
              shot={shot}
              box={row.box}
              label={t('SEE_PHOTO_NAMED', { field })}
              onPress={() => setViewing(true)}
            />
          )}
          {shot && !row.box && (
            <ActionButton
              small
              kind="outline"
              icon="image"
              label={t('SEE_PHOTO')}
              spokenLabel={t('SEE_PHOTO_NAMED', { field })}
              onPress={() => setViewing(true)}
              style={styles.button}
            />
          )}
          {acceptButton}
        </Inline>
      )}
      {viewing && shot && (
        <PhotoViewer shot={shot} title={shotTitle(shot)} onClose={() => setViewing(false)}>
          <AppText variant="heading" style={styles.caption}>
            {row.text ? rowText(row) : t('FIELD_FIND', { field })}
          </AppText>
          {acceptButton}
        </PhotoViewer>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { gap: space.sm, padding: space.sm, borderWidth: 1, borderColor: colors.border, borderRadius: radius.card },
  unanswered: { borderColor: colors.amber, backgroundColor: colors.cautionTint },
  button: { flexGrow: 1 },
  caption: { flexGrow: 1, flexShrink: 1 },
})

export default CheckRow
