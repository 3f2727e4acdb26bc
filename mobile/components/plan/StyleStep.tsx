import { StyleSheet } from 'react-native'
import { biasKeysOf, hasOldFigures, isBiasSpent, textKey, type TuneStyle } from '@ctc/tuning'
import PiBadge from '@/components/garage/PiBadge'
import RenameCar from '@/components/garage/RenameCar'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import ChoiceRow from '@/components/ui/ChoiceRow'
import Inline from '@/components/ui/Inline'
import Notice from '@/components/ui/Notice'
import Panel from '@/components/ui/Panel'
import type { PlanActions } from '@/hooks/useCarPlan'
import { t, type TextKey } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'
import { figuresText } from '@/utils/carText'
import { styleHint } from '@/utils/styleText'
import BiasScale from './BiasScale'

const GROUPS: { heading: TextKey, styles: TuneStyle[] }[] = [
  { heading: 'STYLES_ROAD', styles: ['balanced', 'handling', 'topSpeed'] },
  { heading: 'STYLES_DRAG', styles: ['dragQuarter', 'dragHalf', 'dragMile', 'dragCustom'] },
  { heading: 'STYLES_DRIFT', styles: ['drift', 'compDrift'] },
  { heading: 'STYLES_DIRT', styles: ['rally', 'crossCountry'] },
]

interface StyleStepProps extends CarPlan {
  actions: PlanActions
}

const StyleStep = ({ car, plan, view, context, actions }: StyleStepProps) => (
  <>
    <Inline>
      <PiBadge car={car} />
      <AppText variant="caption" style={styles.figures}>
        {`${figuresText(car, context.unitSystem)} · ${t('CAR_FRONT_WEIGHT', { percent: car.frontWeightPct })}`}
      </AppText>
      <RenameCar car={car} />
    </Inline>
    {hasOldFigures(view.setup) && <AppText variant="caption">{t('CAR_OLD_FIGURES')}</AppText>}
    {view.requestSources.length > 0 && (
      <Notice message={view.requestSources.map((source) => t(textKey('REQUESTED', source))).join(' ')}>
        <ActionButton
          small
          kind="outline"
          label={t('REQUESTED_DROP')}
          onPress={() => actions.replan({ type: 'requestsDropped' })}
        />
      </Notice>
    )}
    {GROUPS.map((group) => (
      <Panel key={group.heading} heading={t(group.heading)}>
        {group.styles.map((style) => (
          <ChoiceRow
            key={style}
            label={t(textKey('STYLE', style))}
            detail={styleHint(style, context.unitSystem)}
            checked={style === plan.target.style}
            onPress={() => style !== plan.target.style && actions.replan({ type: 'styleChosen', style })}
          />
        ))}
      </Panel>
    ))}
    {biasKeysOf(plan.target.style).length > 0 && (
      <Panel heading={t('BIAS_HEADING')}>
        {biasKeysOf(plan.target.style).map((key) => (
          <BiasScale
            key={key}
            biasKey={key}
            selected={plan.target.bias[key]}
            isSpent={isBiasSpent(plan, view, context, key)}
            onSelect={(step) => actions.replan({ type: 'biasChosen', bias: { [key]: step } })}
          />
        ))}
      </Panel>
    )}
  </>
)

const styles = StyleSheet.create({
  figures: { flex: 1 },
})

export default StyleStep
