import {
  fromSi,
  GEAR_KEYS,
  type PageType,
  SLIDER_KEYS,
  type SliderKey,
  SLIDERS,
  toSi,
} from '@ctc/contract'
import { clamp, omit, pick } from 'es-toolkit'
import { type Change, mergeReadouts, type PartKey } from '../src'
import { PARTS } from '../src/parts/catalog'
import { gameCar, type GameCar, shoot, trueRange } from './game'

export const menuOf = (part: PartKey) => PARTS[part].slot ?? part
const areRivals = (a: PartKey, b: PartKey) => menuOf(a) === menuOf(b)

export const resets = (part: PartKey, field: SliderKey) =>
  [PARTS[part].unlocks, PARTS[part].resets, PARTS[part].locks].some((fields) => fields?.includes(field))

/**
 * The game's side of one car: its true padlocks and sliders, as parts go on and come off. A slider has a setting for
 * each set of the parts that reset it, so a part starts at values of its own and taking it off brings the old ones
 * back.
 */
export class Garage {
  ticked: PartKey[] = []
  /** Parts that the player told the app of only by photos. */
  bought: PartKey[] = []
  private moved = new Map<string, number | undefined>()
  private hasKnownTires: boolean

  constructor(public bare: GameCar, public gears: number) {
    this.hasKnownTires = bare.tires !== undefined
  }

  get parts(): PartKey[] {
    return [...this.bought.filter((part) => !this.ticked.some((other) => areRivals(part, other))), ...this.ticked]
  }

  private keyOf = (field: SliderKey) => SLIDERS[field].page === 'tires' && this.hasKnownTires
    ? `${field},${this.bare.tires}`
    : [field, ...this.parts.filter((part) => resets(part, field)).sort()].join()

  private fact = (name: string) => this.parts.map((part) => PARTS[part][name]).findLast(Boolean)

  get car(): GameCar {
    const { bare, parts } = this
    const isLocked = (field: SliderKey) => parts.some((part) => PARTS[part].locks?.includes(field))
      || (bare.locked.includes(field) && !parts.some((part) => PARTS[part].unlocks?.includes(field)))
    const car = gameCar(
      {
        ...bare.figures,
        drivetrain: this.fact('drivetrain') ?? bare.figures.drivetrain,
        // Nothing could tell the app when an unticked part went on, unless it moves a figure.
        piValue: 500 + parts.filter((part) => !PARTS[part].keepsPi || this.bought.includes(part)).join('').length,
      },
      {
        ...omit(bare, ['figures', 'settings']),
        springs: this.fact('springKind') ?? bare.springs,
        locked: SLIDER_KEYS.filter(isLocked),
      },
    )
    const gears = this.fact('gearCount') ?? this.gears
    GEAR_KEYS.forEach((gear, index) => {
      car.settings[gear] = index < gears ? Number((3.6 * 0.82 ** index).toFixed(2)) : undefined
    })
    for (const field of SLIDER_KEYS.filter((each) => car.settings[each] !== undefined)) {
      const key = this.keyOf(field)
      // No part starts where the bare car stood, so a value that outlives a part is found out.
      const start = key === field || SLIDERS[field].quantity ? car.settings[field] : car.settings[field] + 1
      car.settings[field] = this.moved.get(key) ?? start
    }
    return car
  }

  /** A slider as the game prints it, unrounded. */
  printed(field: SliderKey, car = this.car) {
    const unit = car.units[SLIDERS[field].quantity]
    return unit && car.settings[field] !== undefined ? fromSi(car.settings[field], unit) : car.settings[field]
  }

  /** Moves a slider as far as the game lets it. Gives a function that moves it back. */
  move(field: SliderKey, printed: number, car = this.car) {
    const [key, unit, { min, max }] = [this.keyOf(field), car.units[SLIDERS[field].quantity], trueRange(car, field)]
    const before = this.moved.get(key)
    if (car.settings[field] !== undefined && !car.locked.includes(field)) {
      this.moved.set(key, unit ? toSi(clamp(printed, min, max), unit) : clamp(printed, min, max))
    }
    return () => this.moved.set(key, before)
  }

  /** Does as a row of Setup says. */
  follow({ field, to, unit, position, byKnob, instruction }: Change, car = this.car) {
    const { min, max } = trueRange(car, field)
    const asked = unit ? fromSi(toSi(to, unit), car.units[SLIDERS[field].quantity]) : to
    return this.move(field, instruction ? 4.44 : byKnob ? min + position * (max - min) : asked, car)
  }

  /** Fits a part, or takes it off, without a tick. */
  toggle(part: PartKey) {
    const others = (parts: PartKey[]) => parts.filter((other) => !areRivals(part, other))
    this.bought = [...others(this.bought), ...this.bought.includes(part) ? [] : [part]]
    this.ticked = others(this.ticked)
  }

  /** Saves the setup, as the game can. Gives a function that brings back its parts, and if asked its sliders. */
  save() {
    const [parts, moved] = [pick(this, ['bare', 'ticked', 'bought']), [...this.moved]]
    return (withSliders: boolean) => Object.assign(this, parts, { moved: new Map(withSliders ? moved : []) })
  }

  shots(pages: readonly PageType[]) {
    const { car } = this
    return mergeReadouts(pages.map((page) => shoot(car, page)))
  }
}
