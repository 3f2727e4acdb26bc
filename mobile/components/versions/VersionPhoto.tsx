import { useState } from 'react'
import { Image, StyleSheet } from 'react-native'
import { textKey } from '@ctc/tuning'
import PhotoViewer from '@/components/capture/PhotoViewer'
import AppText from '@/components/ui/AppText'
import Tappable from '@/components/ui/Tappable'
import { colors, radius } from '@/config/theme.config'
import type { Photo } from '@/database/tables/photos'
import { usePhotoUri } from '@/hooks/usePhotoUri'
import { t } from '@/lang/i18n'

interface VersionPhotoProps {
  photo: Photo
}

/** A photo that a version was read from, in small, which opens it. */
const VersionPhoto = ({ photo }: VersionPhotoProps) => {
  const uri = usePhotoUri(photo)
  const [isOpen, setOpen] = useState(false)
  const title = t(textKey('PAGE', photo.pageType))

  return (
    <>
      <Tappable label={t('PHOTO_OPEN', { title })} onPress={() => setOpen(true)} style={styles.frame}>
        <Image source={uri ? { uri } : undefined} resizeMethod="resize" style={styles.image} />
        <AppText variant="caption" centered numberOfLines={1}>{title}</AppText>
      </Tappable>
      {isOpen && <PhotoViewer shot={photo} title={title} onClose={() => setOpen(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  frame: { width: '31%' },
  image: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.card, backgroundColor: colors.text },
})

export default VersionPhoto
