import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import { uniq } from 'es-toolkit'
import type { GarageCar } from '@/database/tables/cars'
import { t } from '@/lang/i18n'
import type { Routes } from '@/navigation/routes'
import type { NamedModel } from '@/services/GarageService'
import * as ReviewService from '@/services/ReviewService'
import { rowError, rowText } from '@/utils/fieldText'
import { pageName } from '@/utils/pageText'
import { complain, trySaving } from '@/utils/toasts'
import type { OpenDraft } from './useDraft'

/** What the player is asked between pressing Save and the save. */
export type SaveQuestion
  = | { kind: 'unchecked', lines: string[], answer: () => Promise<unknown> }
    | { kind: 'build', builds: GarageCar[], answer: (carId: string | undefined) => Promise<unknown> }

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

/** Saves a reviewed capture and opens the car's plan. A clean one takes one press. */
export const useReviewSave = (draft: OpenDraft) => {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>()
  const [refused, setRefused] = useState(false)
  const [question, setQuestion] = useState<SaveQuestion>()
  const [saved, setSaved] = useState(false)
  const { owned, review } = draft
  const ownedId = owned?.car.id

  const store = (identity: NamedModel, intoId: string | undefined) =>
    trySaving(async () => {
      setQuestion(undefined)
      const carId = await ReviewService.saveCapture(ownedId, { carId: intoId, identity }, review)
      setSaved(true)
      if (ownedId) {
        navigation.popTo('CarPlan', { carId })
      } else {
        navigation.reset({ index: 1, routes: [{ name: 'Garage' }, { name: 'CarPlan', params: { carId } }] })
      }
    })

  const askWhichBuild = (identity: NamedModel) =>
    trySaving(async () => {
      const builds = ownedId ? [] : await ReviewService.findBuilds(identity)
      return builds.length > 0
        ? setQuestion({ kind: 'build', builds, answer: (carId) => store(identity, carId) })
        : store(identity, ownedId)
    })

  const refuse = (reason: string) => {
    setRefused(true)
    complain(reason)
  }

  const save = () => {
    const { readout: { listed, pages }, typedName, toCheck, others } = review
    const name = owned?.car.gameCarName ?? listed?.label ?? typedName?.trim()
    const error = [...toCheck, ...others].map(rowError).find(Boolean)
    if (!name || error) {
      return refuse(error ?? t('CAR_NEEDED'))
    }
    if (pages.length === 0) {
      return refuse(t('NOTHING_TO_SAVE'))
    }
    const [lines, identity] = [openPoints(draft), { name, candidate: listed }]
    return lines.length > 0
      ? setQuestion({ kind: 'unchecked', lines, answer: () => askWhichBuild(identity) })
      : askWhichBuild(identity)
  }

  return { save, refused, saved, question, cancel: () => setQuestion(undefined) }
}
