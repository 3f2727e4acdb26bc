import { useEffect, useRef, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { colors, sizes, space } from '@/config/theme.config'
import AppText from './AppText'
import Icon, { type IconName } from './Icon'
import Tappable from './Tappable'

interface TabStripProps<Key extends string> {
  tabs: { key: Key, label: string, icon?: IconName }[]
  selected: Key | undefined
  onSelect: (key: Key) => unknown
}

/** A row of tabs that scrolls sideways and keeps the selected one in view. */
const TabStrip = <Key extends string>({ tabs, selected, onSelect }: TabStripProps<Key>) => {
  const strip = useRef<ScrollView>(null)
  const [offsets, setOffsets] = useState<Partial<Record<Key, number>>>({})
  const offset = selected && offsets[selected]

  useEffect(() => {
    if (offset !== undefined) {
      strip.current?.scrollTo({ x: offset - sizes.touch * 2 })
    }
  }, [offset])

  return (
    <ScrollView ref={strip} horizontal role="tablist" showsHorizontalScrollIndicator={false} style={styles.strip}>
      {tabs.map(({ key, label, icon }) => {
        const color = key === selected ? colors.primaryText : colors.muted
        return (
          <Tappable
            key={key}
            role="tab"
            label={label}
            aria-selected={key === selected}
            onPress={() => onSelect(key)}
            onLayout={({ nativeEvent: { layout } }) => setOffsets((known) => ({ ...known, [key]: layout.x }))}
            style={[styles.tab, key === selected && styles.selected]}
          >
            {icon && <Icon name={icon} color={color} size={16} />}
            <AppText variant="label" color={color}>{label}</AppText>
          </Tappable>
        )
      })}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
})

export default TabStrip
