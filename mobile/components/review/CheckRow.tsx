import { type ComponentProps, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { fieldLabel, isUnanswered, type ReviewRow } from '@ctc/tuning'
import PhotoViewer from '@/components/capture/PhotoViewer'
import SharePhoto from '@/components/capture/SharePhoto'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import { colors, radius, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import { printedOf, rowText } from '@/utils/fieldText'
import { shotTitle } from '@/utils/shotText'
import FieldEditor, { type FieldEditorProps } from './FieldEditor'
import ValueCrop from './ValueCrop'

type ButtonProps = ComponentProps<typeof ActionButton>

/** A missing or doubtful field, highlighted until it is answered, with the part of the photo that it was read from. */
const CheckRow = (editor: FieldEditorProps) => {
  const [viewing, setViewing] = useState(false)
  const { row, editing } = editor
  const field = fieldLabel(row.field, t)
  const shot = row.field === 'game' || row.state === 'stock' ? undefined : row.shot

  const accept = (value: ReviewRow) => {
    setViewing(false)
    editing.type(value, value.text)
  }
  const answerButton = (value: ReviewRow, button: Pick<ButtonProps, 'label' | 'spokenLabel' | 'kind' | 'icon'>) =>
    <ActionButton small onPress={() => accept(value)} style={styles.button} {...button} />
  const inPhoto = row.photoShows && { ...row, ...row.photoShows }
  const answers = row.state === 'doubtful' && (inPhoto
    ? (
        <>
          {answerButton(inPhoto, { label: t('ACCEPT_PHOTO', { value: printedOf(inPhoto) }) })}
          {answerButton(row, { label: t('ACCEPT_TYPED', { value: printedOf(row) }), kind: 'outline' })}
        </>
      )
    : answerButton(row, { label: t('ACCEPT'), spokenLabel: t('ACCEPT_NAMED', { field }), icon: 'check' }))

  return (
    <View testID={`check-${row.field}`} style={[styles.frame, isUnanswered(row) && styles.unanswered]}>
      <FieldEditor {...editor} />
      {row.field === 'gearCount' && row.state === 'doubtful' && !row.isTyped && (
        <AppText variant="caption">{t('GEARS_UNSURE')}</AppText>
      )}
      {(shot ?? answers) && (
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
          {answers}
        </Inline>
      )}
      {viewing && shot && (
        <PhotoViewer shot={shot} title={shotTitle(shot)} onClose={() => setViewing(false)}>
          <AppText variant="heading" style={styles.caption}>
            {row.text ? rowText(row) : t('FIELD_FIND', { field })}
          </AppText>
          {answers}
          <SharePhoto shot={shot} />
        </PhotoViewer>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    gap: space.sm,
    marginVertical: space.xs,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  unanswered: { borderColor: colors.amber, backgroundColor: colors.cautionTint },
  button: { flexGrow: 1 },
  caption: { flexGrow: 1, flexShrink: 1 },
})

export default CheckRow
