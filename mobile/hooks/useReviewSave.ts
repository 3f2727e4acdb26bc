import { useState } from 'react'
import { searchCars } from '@ctc/cars'
import { isTrustedMatch } from '@ctc/contract'
import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import { uniq } from 'es-toolkit'
import { t } from '@/lang/i18n'
import type { Routes } from '@/navigation/routes'
import type { NamedModel } from '@/services/GarageService'
import * as ReviewService from '@/services/ReviewService'
import { rowError, rowText } from '@/utils/fieldText'
import { pageName } from '@/utils/pageText'
import { complain, trySaving } from '@/utils/toasts'
import type { OpenDraft } from './useDraft'

/** What a save would settle without the player's word. */
const openPoints = ({ review: { toCheck, problems, discarded } }: OpenDraft): string[] => {
  const leftOut = problems
    .filter(({ kind, shot }) => kind === 'disagrees' || discarded.includes(shot))
    .flatMap(({ shot }) => shot.readout?.pageType ?? [])
  return [
    ...toCheck.filter(({ state }) => state === 'doubtful').map(rowText),
    ...(leftOut.length > 0
      ? [t('PHOTOS_LEFT_OUT', { count: leftOut.length, pages: uniq(leftOut).map(pageName).join(', ') })]
      : []),
  ]
}

/** A name that can mean only one listed car is that car, unless the player turned the photo's matches down. */
const identityOf = ({ owned, review }: OpenDraft): NamedModel => {
  const { readout: { listed, candidates, fields }, typedName } = review
  const name = owned?.car.gameCarName ?? listed?.label ?? typedName?.trim() ?? ''
  const meant = typedName && candidates.length === 0 ? searchCars(name, { game: fields.game?.value }) : []
  return { name, candidate: listed ?? meant.find(isTrustedMatch) }
}

/** Saves the reviewed capture of `draftCarId`, and opens the car's plan. A clean one takes one press. */
export const useReviewSave = (draft: OpenDraft, draftCarId: string | undefined) => {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>()
  const [refused, setRefused] = useState(false)
  const [unchecked, setUnchecked] = useState<string[]>([])
  const [saved, setSaved] = useState(false)
  const { owned, review } = draft
  const cancel = () => setUnchecked([])

  const store = () => trySaving(async () => {
    cancel()
    const into = { carId: owned?.car.id, identity: identityOf(draft) }
    const carId = await ReviewService.saveCapture(draftCarId, into, review)
    setSaved(true)
    if (draftCarId) {
      navigation.popTo('CarPlan', { carId })
    } else {
      navigation.reset({ index: 1, routes: [{ name: 'Garage' }, { name: 'CarPlan', params: { carId } }] })
    }
  })

  const refuse = (reason: string) => {
    setRefused(true)
    complain(reason)
  }

  const save = () => {
    const error = [...review.toCheck, ...review.others].map(rowError).find(Boolean)
    if (!identityOf(draft).name) {
      return refuse(t('CAR_NEEDED'))
    }
    if (error || (owned && review.readout.pages.length === 0)) {
      return refuse(error ?? t('NOTHING_TO_SAVE'))
    }
    const lines = openPoints(draft)
    return lines.length > 0 ? setUnchecked(lines) : store()
  }

  return { save, refused, saved, unchecked, saveAnyway: store, cancel }
}
