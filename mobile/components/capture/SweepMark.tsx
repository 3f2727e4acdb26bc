import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import { colors, space } from '@/config/theme.config'
import type { SweepControls } from '@/hooks/useSweep'
import { pageName } from '@/utils/pageText'

/** Gone before the next page can come in, so that one tick is never taken for the next. */
const TICK_MS = 1000
const TICK_SIZE = 112

interface SweepMarkProps {
  sweep: SweepControls
}

/** What shows from the couch: a green tick as a page comes in, and an amber frame while something is wrong. */
const SweepMark = ({ sweep: { progress, news, snag } }: SweepMarkProps) => {
  const [isFresh, setIsFresh] = useState(true)

  useEffect(() => {
    const timer = setTimeout(() => setIsFresh(false), TICK_MS)
    return () => clearTimeout(timer)
  }, [])

  if (snag ?? progress?.trouble) {
    return <View style={[styles.cover, styles.fault]} />
  }
  return isFresh && news && (
    <View testID="sweep-tick" style={[styles.cover, styles.tick]}>
      <Icon name="check" color={colors.onColor} size={TICK_SIZE} />
      <AppText variant="figure" color={colors.onColor}>{pageName(news.hint)}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  tick: { alignItems: 'center', justifyContent: 'center', opacity: 0.85, backgroundColor: colors.success },
  fault: { borderWidth: space.md, borderColor: colors.amber },
})

export default SweepMark
