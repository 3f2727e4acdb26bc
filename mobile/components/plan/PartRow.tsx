import { StyleSheet, View } from 'react-native'
import type { PartAdvice } from '@ctc/tuning'
import ActionButton from '@/components/ui/ActionButton'
import ChoiceRow from '@/components/ui/ChoiceRow'
import Inline from '@/components/ui/Inline'
import type { PlanActions } from '@/hooks/useCarPlan'
import { t } from '@/lang/i18n'

const SIDE_BUTTONS = {
  open: { label: 'PART_SKIP', spoken: 'PART_SKIP_NAMED', event: 'partSkipped' },
  skipped: { label: 'PART_UNSKIP', spoken: 'PART_UNSKIP_NAMED', event: 'partUnskipped' },
} as const

interface PartRowProps {
  advice: PartAdvice
  replan: PlanActions['replan']
}

const PartRow = ({ advice: { part, kind, state, name, benefit, params, movesUpClass }, replan }: PartRowProps) => {
  const isInstalled = state === 'installed'
  const side = kind === 'required' && !isInstalled && SIDE_BUTTONS[state]
  // Upgrades that do so have a list of their own.
  const warning = kind === 'required' && movesUpClass && !isInstalled ? ` ${t('PART_MOVES_UP')}` : ''

  return (
    <Inline style={styles.row}>
      <View style={styles.choice}>
        <ChoiceRow
          role="checkbox"
          label={t(name, params)}
          detail={state === 'skipped' ? t('PART_SKIPPED') : `${t(benefit, params)}${warning}`}
          checked={isInstalled}
          onPress={() => replan({ type: isInstalled ? 'partUnticked' : 'partTicked', part })}
        />
      </View>
      {side && (
        <ActionButton
          small
          kind="text"
          label={t(side.label)}
          spokenLabel={t(side.spoken, { name: t(name, params) })}
          onPress={() => replan({ type: side.event, part })}
        />
      )}
    </Inline>
  )
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  choice: { flex: 1 },
})

export default PartRow
