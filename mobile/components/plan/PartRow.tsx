import { StyleSheet, View } from 'react-native'
import type { PartAdvice } from '@ctc/tuning'
import { compact } from 'es-toolkit'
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

const PartRow = ({ advice, replan }: PartRowProps) => {
  const { part, kind, state, name, benefit, instead, params } = advice
  const isInstalled = state === 'installed'
  const side = kind === 'required' && !isInstalled && SIDE_BUTTONS[state]
  const details = {
    // Upgrades that move the car up a class have a list of their own.
    open: compact([benefit, instead, kind === 'required' && advice.movesUpClass && 'PART_MOVES_UP' as const]),
    installed: ['PARTS_FITTED'],
    skipped: ['PART_SKIPPED'],
  } as const

  return (
    <Inline style={styles.row}>
      <View style={styles.choice}>
        <ChoiceRow
          role="checkbox"
          label={t(name, params)}
          detail={details[state].map((key) => t(key, params)).join(' ')}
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
