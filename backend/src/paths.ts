import path from 'node:path'

// This file and the packed bundle both sit one folder below backend/, so the same paths serve both.
export const CAR_LISTS_DIR = path.join(__dirname, '../assets/cars')
export const SAMPLES_DIR = path.join(__dirname, '../../mobile/assets/samples')

/** Only the bundle has this file, since a thread cannot start from TypeScript. */
export const READER_THREAD_FILE = path.join(__dirname, '../dist/readerThread.js')
export const NETWORK_WORKER_FILE = path.join(__dirname, '../src/reader/ocr/networkWorker.mjs')
