import { pathToFileURL } from 'node:url'
import { referencePath } from '../reference'

/** A screenshot as it is, then simulated photos of a TV that are more and more skewed, blurred and glaring. */
export const LEVELS = ['screenshot', 'steady', 'casual', 'rough'] as const
export type Level = typeof LEVELS[number]

const COUNTS = [
  'fields',
  'right',
  'trusted',
  'silentWrong',
  'cars',
  'top1',
  'top3',
  'others',
  'refused',
  'locks',
  'locksSeen',
  'knobs',
  'knobsNear',
  'graphs',
  'graphsNear',
] as const

/** What the scorer counts in a folder. */
export type Tally = Record<typeof COUNTS[number], number>

/** The reference material's scorer. It prints each miss to standard error. */
export interface Scorer {
  score(url: string, folder: string, seed: number, level: Level): Promise<Tally>
  shot(file: string, seed: number, level: Level): Promise<Buffer>
}

/** Loads the scorer from where it lives. */
export const loadScorer = () => import(pathToFileURL(referencePath('tools/score-reader.mjs')).href) as Promise<Scorer>

/** Several runs as one. */
export const sumTallies = (tallies: Tally[]): Tally =>
  Object.fromEntries(COUNTS.map((count) => [count, tallies.reduce((total, tally) => total + tally[count], 0)])) as Tally
