import { useState } from 'react'
import { Image, StyleSheet } from 'react-native'
import Tappable from '@/components/ui/Tappable'
import { colors, radius, sizes } from '@/config/theme.config'
import type { Shot } from '@/hooks/useDraft'
import { usePhotoUri } from '@/hooks/usePhotoUri'
import { t } from '@/lang/i18n'
import { shotTitle } from '@/utils/shotText'
import ShotViewer from './ShotViewer'

interface ThumbnailProps {
  shot: Shot
}

/** A shot in small, which opens it. */
const Thumbnail = ({ shot }: ThumbnailProps) => {
  const uri = usePhotoUri(shot)
  const [openId, setOpenId] = useState<string>()

  return (
    <>
      <Tappable
        label={t('PHOTO_OPEN', { title: shotTitle(shot) })}
        onPress={() => setOpenId(shot.id)}
        style={styles.frame}
      >
        {uri && <Image source={{ uri }} resizeMethod="resize" style={styles.image} />}
      </Tappable>
      {openId === shot.id && <ShotViewer shot={shot} onClose={() => setOpenId(undefined)} />}
    </>
  )
}

const styles = StyleSheet.create({
  frame: {
    width: 64,
    height: sizes.touch,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  image: { flex: 1 },
})

export default Thumbnail
