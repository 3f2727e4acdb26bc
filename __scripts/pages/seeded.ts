import { MersenneTwister19937, Random } from 'random-js'

/** A source of chance that these whole numbers settle. */
export const seeded = (...seeds: number[]): Random => new Random(MersenneTwister19937.seedWithArray(seeds))
