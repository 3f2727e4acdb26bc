import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/ui/AppText'
import Panel from '@/components/ui/Panel'
import { colors, radius, space } from '@/config/theme.config'

const BADGE_SIZE = 28

interface GuideStepProps {
  number: number
  title: string
  children: ReactNode
}

const GuideStep = ({ number, title, children }: GuideStepProps) => (
  <Panel style={styles.step}>
    <View style={styles.badge}>
      <AppText variant="label" color={colors.primaryText} allowFontScaling={false}>
        {number}
      </AppText>
    </View>
    <View style={styles.words}>
      <AppText variant="heading" role="heading">{title}</AppText>
      {children}
    </View>
  </Panel>
)

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  words: { flex: 1, gap: space.xs, paddingTop: 3 },
})

export default GuideStep
