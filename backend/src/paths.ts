import path from 'node:path'

// This file and the packed bundle both sit one folder below backend/, so the same paths serve both.
export const CAR_LISTS_DIR = path.join(__dirname, '../assets/cars')
export const SAMPLES_DIR = path.join(__dirname, '../../mobile/assets/samples')

/** A thread starts from a file of its own, so this one is shipped beside the bundle. */
export const NETWORK_WORKER_FILE = path.join(__dirname, '../src/reader/ocr/networkWorker.mjs')
