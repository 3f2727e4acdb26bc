import { useEffect, useState } from 'react'
import * as PhotoFileService from '@/services/PhotoFileService'

export interface StoredPicture {
  localUri: string
}

/** Where a kept photo can be shown from. */
export const usePhotoUri = ({ localUri }: StoredPicture): string | undefined => {
  const [uris, setUris] = useState<Record<string, string | undefined>>({})

  useEffect(() => {
    PhotoFileService.uriOf(localUri).then((uri) => setUris((known) => ({ ...known, [localUri]: uri })), console.warn)
  }, [localUri])

  return uris[localUri]
}
