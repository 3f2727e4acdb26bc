import type { ComponentPropsWithRef, ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { colors, sizes, space } from '@/config/theme.config'
import { useKeyboardCramp } from '@/hooks/useKeyboardCramp'
import TopBar from './TopBar'

interface ScreenProps {
  title: string
  /** Icon buttons at the right of the top bar. */
  actions?: ReactNode
  /** Stays under the top bar while the content scrolls. */
  subheader?: ReactNode
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode
  /** `column` suits content that scrolls by itself; `full` drops the width limit and padding as well. */
  body?: 'scroll' | 'column' | 'full'
  /** The scroll starts from the top again when this changes. */
  scrollKey?: string
  scrollProps?: ComponentPropsWithRef<typeof ScrollView>
  children: ReactNode
}

const Screen = (props: ScreenProps) => {
  const { title, actions, subheader, footer, body = 'scroll', scrollKey, scrollProps, children } = props
  const navigation = useNavigation()
  const { key } = useRoute()
  const isFirst = useNavigationState((state) => state.routes[0].key === key)
  const isCramped = useKeyboardCramp()

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {!isCramped && (
        <TopBar title={title} actions={actions} onBack={isFirst ? undefined : () => navigation.goBack()} />
      )}
      <SafeAreaView edges={footer ? ['left', 'right'] : ['left', 'right', 'bottom']} style={styles.fill}>
        {subheader && (
          <View style={styles.subheader}>
            <View style={styles.column}>{subheader}</View>
          </View>
        )}
        {body === 'scroll'
          ? (
              <ScrollView
                key={scrollKey}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.column, styles.content]}
                {...scrollProps}
              >
                {children}
              </ScrollView>
            )
          : (
              <View style={[styles.fill, body === 'column' && styles.column]}>{children}</View>
            )}
      </SafeAreaView>
      {footer && !isCramped && (
        <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.footer}>
          <View style={[styles.column, styles.buttons]}>{footer}</View>
        </SafeAreaView>
      )}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  content: { flexGrow: 1, padding: space.md, gap: space.md },
  subheader: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  buttons: { padding: space.md, gap: space.sm },
})

export default Screen
