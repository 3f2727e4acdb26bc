import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { textKey } from '@ctc/tuning'
import { compact } from 'es-toolkit'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import RecordLine from '@/components/drive/RecordLine'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import IconAction from '@/components/ui/IconAction'
import Inline from '@/components/ui/Inline'
import Panel from '@/components/ui/Panel'
import Tag from '@/components/ui/Tag'
import Tappable from '@/components/ui/Tappable'
import { colors, radius, space } from '@/config/theme.config'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import type { GarageListing } from '@/services/GarageService'
import { figuresText } from '@/utils/carText'
import PiBadge from './PiBadge'
import RenameCar from './RenameCar'

interface GarageCardProps {
  listing: GarageListing
  name: string
  /** Its shots that are not saved to it yet. */
  waitingShots: number
  onOpen: () => void
  onRemove: () => void
}

const renderBin = () => (
  <View style={styles.bin}><Icon name="delete" color={colors.onColor} /></View>
)

const GarageCard = ({ listing, name, waitingShots, onOpen, onRemove }: GarageCardProps) => {
  const { car, style, areFiguresOld, record } = listing
  const { unitSystem } = usePreferences()
  const swipeable = useRef<SwipeableMethods>(null)
  const figures = figuresText(car, unitSystem)
  const styleName = t(textKey('STYLE', style))
  const waiting = waitingShots > 0 && t('GARAGE_WAITING', { count: waitingShots })

  // The card springs back at once: the dialog decides, and the list reuses cards for other cars.
  const askToRemove = () => {
    swipeable.current?.close()
    onRemove()
  }

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderBin}
      overshootRight={false}
      onSwipeableOpen={askToRemove}
      containerStyle={styles.slot}
    >
      <Panel style={styles.card}>
        <Tappable
          label={name}
          accessibilityHint={compact([figures, styleName, waiting]).join(', ')}
          onPress={onOpen}
          style={styles.summary}
        >
          <AppText variant="heading">{name}</AppText>
          {!name.includes(car.gameCarName) && <AppText variant="caption">{car.gameCarName}</AppText>}
          <AppText variant="caption">{figures}</AppText>
          {areFiguresOld && <AppText variant="caption">{t('CAR_OLD_FIGURES')}</AppText>}
          <Inline wrap>
            <PiBadge car={car} />
            <Tag tone="accent" label={styleName} />
            {waiting && <Tag tone="caution" icon="photo-camera" label={waiting} />}
          </Inline>
          <RecordLine record={record} />
        </Tappable>
        <View>
          <RenameCar key={car.id} car={car} />
          <IconAction
            icon="delete-outline"
            color={colors.muted}
            label={t('REMOVE_CAR_NAMED', { name })}
            onPress={onRemove}
          />
        </View>
      </Panel>
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  slot: { marginBottom: space.md, borderRadius: radius.card },
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: 0, gap: 0 },
  summary: { flex: 1, padding: space.md, paddingRight: 0, gap: space.sm - 2 },
  bin: { width: 96, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.error },
})

export default GarageCard
