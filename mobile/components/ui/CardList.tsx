import { Platform, StyleSheet } from 'react-native'
import { useIsFocused } from '@react-navigation/native'
import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { Freeze } from 'react-freeze'
import { space } from '@/config/theme.config'

/** A screen's long list, which draws only the cards in view. */
const CardList = <Item extends object>(props: FlashListProps<Item>) => {
  // In a browser a covered screen's cards measure as zero, and the list would draw them all to fill itself.
  const isHidden = !useIsFocused() && Platform.OS === 'web'

  return (
    <Freeze freeze={isHidden}>
      {/* Holding the visible cards in place would leave a new first card above the view. */}
      <FlashList contentContainerStyle={styles.list} maintainVisibleContentPosition={{ disabled: true }} {...props} />
    </Freeze>
  )
}

const styles = StyleSheet.create({
  list: { padding: space.md },
})

export default CardList
