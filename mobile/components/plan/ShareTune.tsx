import { type SharedTune, sharedText } from '@ctc/tuning'
import IconAction from '@/components/ui/IconAction'
import type { GarageCar } from '@/database/tables/cars'
import { t } from '@/lang/i18n'
import * as ShareService from '@/services/ShareService'
import { announce, complain } from '@/utils/toasts'

interface ShareTuneProps extends Omit<SharedTune, 'name'> {
  car: GarageCar
  color?: string
}

const ShareTune = ({ car: { nickname, gameCarName }, color, ...tune }: ShareTuneProps) => {
  const share = async () => {
    const name = nickname ? `${nickname} (${gameCarName})` : gameCarName
    try {
      if (await ShareService.shareText(sharedText({ name, ...tune }, t)) === 'copied') {
        announce(t('SHARE_COPIED'))
      }
    } catch (error) {
      console.warn(error)
      complain(t('SHARE_TUNE_FAILED'))
    }
  }

  return <IconAction icon="share" color={color} label={t('SHARE_TUNE')} onPress={share} />
}

export default ShareTune
