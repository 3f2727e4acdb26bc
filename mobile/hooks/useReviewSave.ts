import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import type { GarageCar } from '@/database/tables/cars'
import { t } from '@/lang/i18n'
import type { Routes } from '@/navigation/routes'
import type { NamedModel } from '@/services/GarageService'
import * as ReviewService from '@/services/ReviewService'
import type { ReviewSheet } from '@/utils/reviewSheet'
import { rowText } from '@/utils/sheetRows'
import { complain, trySaving } from '@/utils/toasts'
import { oddGearCount } from '@/utils/typedGears'
import type { OpenDraft } from './useDraft'

/** What the player is asked between pressing Save and the save. */
export type SaveQuestion
  = | { kind: 'unchecked', lines: string[], answer: () => Promise<unknown> }
    | { kind: 'build', builds: GarageCar[], answer: (carId: string | undefined) => Promise<unknown> }

/** Saves a reviewed capture and opens the car's plan. A clean one takes one press. */
export const useReviewSave = (
  draft: OpenDraft,
  { readout, toCheck, others }: ReviewSheet,
  identity: NamedModel | undefined,
) => {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>()
  const [refused, setRefused] = useState(false)
  const [question, setQuestion] = useState<SaveQuestion>()
  const [saved, setSaved] = useState(false)
  const ownedId = draft.owned?.car.id

  const store = (car: NamedModel, intoId: string | undefined) =>
    trySaving(async () => {
      setQuestion(undefined)
      const carId = await ReviewService.saveCapture(
        ownedId,
        { carId: intoId, identity: car, readout },
        draft.usable,
      )
      setSaved(true)
      if (ownedId) {
        navigation.popTo('CarPlan', { carId })
      } else {
        navigation.reset({ index: 1, routes: [{ name: 'Garage' }, { name: 'CarPlan', params: { carId } }] })
      }
    })

  const askWhichBuild = (car: NamedModel) =>
    trySaving(async () => {
      const builds = ownedId ? [] : await ReviewService.findBuilds(car)
      return builds.length > 0
        ? setQuestion({ kind: 'build', builds, answer: (carId) => store(car, carId) })
        : store(car, ownedId)
    })

  const refuse = (reason: string) => {
    setRefused(true)
    complain(reason)
  }

  const save = () => {
    const error = [...toCheck, ...others].find((row) => row.error)?.error
    if (!identity || error) {
      return refuse(error ?? t('CAR_NEEDED'))
    }
    if (readout.pages.length === 0) {
      return refuse(t('NOTHING_TO_SAVE'))
    }
    const count = oddGearCount(draft.merged, readout, draft.owned?.setup.state)
    const lines = [
      ...toCheck.filter(({ state }) => state === 'doubtful').map(rowText),
      ...(count ? [t('GEAR_COUNT', { count })] : []),
    ]
    return lines.length > 0
      ? setQuestion({ kind: 'unchecked', lines, answer: () => askWhichBuild(identity) })
      : askWhichBuild(identity)
  }

  return { save, refused, saved, question, cancel: () => setQuestion(undefined) }
}
