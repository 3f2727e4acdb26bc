import { type RequestSource, textKey } from '@ctc/tuning'
import Prompt from '@/components/ui/Prompt'
import { t } from '@/lang/i18n'

interface DropQuestionProps {
  sources: RequestSource[]
  onAnswer: (drops: boolean) => unknown
}

/** Asks before another style or taste replaces requests that are still to set. */
const DropQuestion = ({ sources, onAnswer }: DropQuestionProps) => (
  <Prompt
    title={t('DROP_QUESTION')}
    message={[...sources.map((source) => t(textKey('REQUESTED', source))), t('DROP_DETAIL')].join(' ')}
    confirmLabel={t('DROP_CONFIRM')}
    cancelLabel={t('DROP_CANCEL')}
    onConfirm={() => onAnswer(true)}
    onCancel={() => onAnswer(false)}
  />
)

export default DropQuestion
