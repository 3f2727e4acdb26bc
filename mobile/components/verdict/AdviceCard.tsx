import { StyleSheet } from 'react-native'
import type { Advice } from '@ctc/telemetry'
import { changesTo, fieldLabel, formatValue } from '@ctc/tuning'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import Panel from '@/components/ui/Panel'
import Row from '@/components/ui/Row'
import Tag from '@/components/ui/Tag'
import { colors } from '@/config/theme.config'
import { usePreferences } from '@/context/PreferencesContext'
import type { CarSetup } from '@/services/SetupService'
import { useApply } from '@/hooks/useProposal'
import { t } from '@/lang/i18n'
import { formatSeconds } from '@/utils/times'

const ARROW_SIZE = 16

interface AdviceCardProps {
  advice: Advice
  rank: number
  /** The one that it was advised for. */
  setup: CarSetup
  applicable: boolean
}

/** One ranked change, with the values that it moves and the button that sets it up. */
const AdviceCard = ({ advice: { key, values, gainS }, rank, setup, applicable }: AdviceCardProps) => {
  const { unitSystem } = usePreferences()
  const apply = useApply(setup)
  const title = t(`ADVICE_${key}`)

  return (
    <Panel testID="advice" heading={t('ADVICE_RANKED', { rank, change: title })}>
      {gainS !== undefined && (
        <Row>
          <Tag tone="success" icon="timer" label={t('ADVICE_GAIN', { time: formatSeconds(gainS) })} />
        </Row>
      )}
      {changesTo(setup.state, { values }, unitSystem).map(({ field, from, to, unit }) => (
        <Row key={field} accessible wrap style={styles.line}>
          <AppText style={styles.field}>{fieldLabel(field, t)}</AppText>
          <Row>
            {from !== null && <AppText color={colors.muted}>{formatValue(field, from, unit, t)}</AppText>}
            <Icon name="arrow-forward" size={ARROW_SIZE} />
            {to !== null && (
              <AppText variant="heading" color={colors.primaryText}>
                {formatValue(field, to, unit, t)}
              </AppText>
            )}
          </Row>
        </Row>
      ))}
      {applicable && (
        <ActionButton
          small
          kind="outline"
          label={t('ADVICE_SET_UP')}
          spokenLabel={t('ADVICE_SET_UP_NAMED', { change: title })}
          onPress={() => apply(values)}
        />
      )}
    </Panel>
  )
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  field: { flexGrow: 1 },
})

export default AdviceCard
