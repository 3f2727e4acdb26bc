import { useRef, useState } from 'react'
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native'
import { space } from '@/config/theme.config'

/** Each screenful starts with the end of the last, so that a row which was cut in two is seen whole. */
const SCREENFUL = 0.75

export type Reveal = ReturnType<typeof useReveal>

/**
 * Knows whether all of a screen's first block has been in view, and scrolls on to the rest. It starts again when
 * `scrollKey` changes, as the screen does.
 */
export const useReveal = (scrollKey: string) => {
  const scroll = useRef<ScrollView>(null)
  const [viewHeight, setViewHeight] = useState(Infinity)
  const [blockHeight, setBlockHeight] = useState(0)
  const [furthest, setFurthest] = useState({ scrollKey, y: 0 })
  if (furthest.scrollKey !== scrollKey) {
    setFurthest({ scrollKey, y: 0 })
  }
  // The block starts under the page's padding, and its last few points are only its border.
  const hidesMore = space.md + blockHeight - space.xs > furthest.y + viewHeight

  return {
    hidesMore,
    showMore: () => {
      const y = furthest.y + viewHeight * SCREENFUL
      scroll.current?.scrollTo({ y })
      setFurthest({ scrollKey, y })
    },
    onBlockLayout: ({ nativeEvent }: LayoutChangeEvent) => setBlockHeight(nativeEvent.layout.height),
    scrollProps: {
      ref: scroll,
      scrollEventThrottle: 50,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => setViewHeight(nativeEvent.layout.height),
      onScroll: ({ nativeEvent: { contentOffset: { y } } }: NativeSyntheticEvent<NativeScrollEvent>) => {
        if (hidesMore && y > furthest.y) {
          setFurthest({ scrollKey, y })
        }
      },
    },
  }
}
