import { StyleSheet } from 'react-native'
import { differencesOf, fieldLabel, type ReadShot } from '@ctc/tuning'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import type { Shot } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import { rowText } from '@/utils/fieldText'
import Thumbnail from './Thumbnail'

interface RivalShotsProps {
  shots: [ReadShot<Shot>, ReadShot<Shot>]
  onChoose: (shot: Shot, over: Shot) => void
}

/** Two shots of one page, each with a value that tells it from the other. */
const RivalShots = ({ shots, onChoose }: RivalShotsProps) => {
  const shown = differencesOf(shots[0].readout, shots[1].readout)
  return shots.map((shot, index) => {
    const { field, text } = shown[index]
    const value = text
      ? rowText(shown[index])
      : t('FIELD_IS', { field: fieldLabel(field, t), value: t('FIELD_LOCKED') })
    return (
      <Inline key={shot.id}>
        <Thumbnail shot={shot} />
        <AppText variant="label" style={styles.value}>{value}</AppText>
        <ActionButton
          small
          kind="outline"
          label={t('SHOT_USE')}
          spokenLabel={t('SHOT_USE_NAMED', { value })}
          onPress={() => onChoose(shot, shots[1 - index])}
        />
      </Inline>
    )
  })
}

const styles = StyleSheet.create({
  value: { flex: 1 },
})

export default RivalShots
