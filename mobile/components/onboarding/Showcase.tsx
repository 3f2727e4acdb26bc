import { StyleSheet, View } from 'react-native'
import SliderPicture from '@/components/SliderPicture'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import Inline from '@/components/ui/Inline'
import Panel from '@/components/ui/Panel'
import { colors, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'

const EXAMPLE = { from: '512.7', to: '655.5', fromKnob: 0.27, toKnob: 0.62 }

/** The promise in one line, over a picture of what a change looks like. */
const Showcase = () => (
  <View style={styles.frame}>
    <AppText variant="figure" role="heading">{t('WELCOME_PROMISE')}</AppText>
    <View aria-hidden>
      <Panel>
        <AppText variant="label">{t('WELCOME_EXAMPLE')}</AppText>
        <Inline wrap>
          <AppText variant="title" color={colors.muted}>{EXAMPLE.from}</AppText>
          <Icon name="arrow-forward" />
          <AppText variant="figure" color={colors.primaryText}>{EXAMPLE.to}</AppText>
        </Inline>
        <SliderPicture from={EXAMPLE.fromKnob} to={EXAMPLE.toKnob} />
      </Panel>
    </View>
  </View>
)

const styles = StyleSheet.create({
  frame: { gap: space.lg },
})

export default Showcase
