import { useEffect, useState } from 'react'
import type { Shot } from '@/database/tables/drafts'
import * as PhotoFileService from '@/services/PhotoFileService'

export type StoredPicture = Pick<Shot, 'localUri'> & Partial<Pick<Shot, 'sourceUri'>>

/** Where a shot's photo can be shown from: the original at first, then the stored copy. */
export const usePhotoUri = ({ sourceUri, localUri }: StoredPicture): string | undefined => {
  const [uris, setUris] = useState<Record<string, string | undefined>>({})

  useEffect(() => {
    if (!sourceUri) {
      PhotoFileService.uriOf(localUri).then((uri) => setUris((known) => ({ ...known, [localUri]: uri })), console.warn)
    }
  }, [sourceUri, localUri])

  return sourceUri ?? uris[localUri]
}
