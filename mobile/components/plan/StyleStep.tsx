import { textKey, type TuneStyle } from '@ctc/tuning'
import PiBadge from '@/components/garage/PiBadge'
import AppText from '@/components/ui/AppText'
import ChoiceRow from '@/components/ui/ChoiceRow'
import Notice from '@/components/ui/Notice'
import Panel from '@/components/ui/Panel'
import Row from '@/components/ui/Row'
import { usePreferences } from '@/context/PreferencesContext'
import type { PlanActions } from '@/hooks/useCarPlan'
import { t, type TextKey } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'
import { figuresText } from '@/utils/carText'
import StripField from './StripField'

const GROUPS: { heading: TextKey, styles: TuneStyle[] }[] = [
  { heading: 'STYLES_ROAD', styles: ['balanced', 'handling', 'topSpeed'] },
  { heading: 'STYLES_DRAG', styles: ['dragQuarter', 'dragHalf', 'dragMile', 'dragCustom'] },
  { heading: 'STYLES_DRIFT', styles: ['drift', 'compDrift'] },
  { heading: 'STYLES_DIRT', styles: ['rally', 'crossCountry'] },
]

const WANTED_NOTICES = { applied: 'WANTED_APPLIED', lunchRun: 'WANTED_LUNCH_RUN' } as const

/** Where a custom strip starts before the player types its length. */
const FIRST_STRIP_M = 1000

interface StyleStepProps extends CarPlan {
  actions: PlanActions
}

const StyleStep = ({ car, plan, actions }: StyleStepProps) => {
  const { unitSystem } = usePreferences()
  const choose = (style: TuneStyle) =>
    actions.chooseStyle(style, style === 'dragCustom' ? (plan.stripM ?? FIRST_STRIP_M) : null)

  return (
    <>
      <Row wrap>
        <PiBadge car={car} />
        <AppText variant="caption">
          {`${figuresText(car, unitSystem)} · ${t('CAR_FRONT_WEIGHT', { percent: car.frontWeightPct })}`}
        </AppText>
      </Row>
      {plan.wanted && <Notice message={t(WANTED_NOTICES[plan.wanted.source])} />}
      {GROUPS.map(({ heading, styles }) => (
        <Panel key={heading} heading={t(heading)}>
          {styles.map((style) => (
            <ChoiceRow
              key={style}
              label={t(textKey('STYLE', style))}
              detail={t(textKey('STYLE_HINT', style))}
              checked={style === plan.style}
              onPress={() => choose(style)}
            />
          ))}
          {styles.includes(plan.style) && plan.stripM !== null && (
            <StripField stripM={plan.stripM} onChange={(stripM) => actions.chooseStyle(plan.style, stripM)} />
          )}
        </Panel>
      ))}
    </>
  )
}

export default StyleStep
